/** Everything that the screens show, as plain data. Only the bridge writes to these. */
import { atom, atomFamily } from 'recoil';
import type { Accessory, CatalogItem, Device, Link, RobotStatus } from '../../protocol/records';
import type { Capabilities, ReportedSettings, Settings } from '../../protocol/settings';
import type { TaskState } from '../account/tasks/types';
import type { SignedOut } from '../account/AppController';
import type { LoadState } from '../account/AccountStore';
import type { PreferenceValues } from '../account/Preferences';
import type { PairingState } from '../account/setup/Pairing';
import type { Toast } from '../account/Toasts';
import type { BackendStatus } from '../api/BackendConnection';
import type { SaveState } from '../robot/settings/SettingsSync';
import type { WakeTestResult } from '../robot/WakeWordTest';
import type { ProblemCode } from '../utils/problem';
import type { TrafficLine } from '../utils/traffic';

export type AuthState =
  { kind: 'launching' } | SignedOut | { kind: 'signedIn'; displayName: string };

export type DeviceSummary = Pick<Device, 'id' | 'serial' | 'name' | 'fittedAccessoryIds'>;

/** The record without the facts that have a newer source, and an atom of their own. */
export type DeviceDetails = Omit<Device, 'settings' | 'lastSeenAt'>;

/** `nearby` is true while Bluetooth is connected, whichever link is shown. */
export type LinkState = { link: Link; nearby: boolean };

export type LastSeen = { robotAt: number | null; statusAt: number | null };

export type SettingState<K extends keyof Settings = keyof Settings> = {
  /** Null if it is not understood; undefined if the robot lacks it or has not been heard yet. */
  value?: ReportedSettings[K];
  state?: SaveState;
  disabled: boolean;
  /** The robot's firmware has no such setting. */
  lacking?: boolean;
  retryable?: boolean;
};

const single = <T>(key: string, initial: T) => atom<T>({ key, default: initial });
const family = <T>(key: string, initial: T) => atomFamily<T, string>({ key, default: initial });

// The phone
export const authState = single<AuthState>('auth', { kind: 'launching' });
export const foregroundState = single('foreground', true);
export const preferencesState = single<PreferenceValues>('preferences', { notifications: false });
export const drivingBannerState = single('drivingBanner', true);
export const tappedNoticeState = single<string | null>('tappedNotice', null);
export const trafficState = single<TrafficLine[]>('traffic', []);

// The account
export const backendStatusState = single<BackendStatus>('backendStatus', 'connecting');
export const devicesState = single<DeviceSummary[] | null>('devices', null);
export const deviceLoadState = single<LoadState>('deviceLoad', { loading: false, problem: null });
export const activeDeviceIdState = single<string | null>('activeDeviceId', null);
export const accessoriesState = single<Accessory[]>('accessories', []);
export const catalogState = single<CatalogItem[] | null>('catalog', null);
export const bluetoothProblemState = single<ProblemCode | null>('bluetoothProblem', null);
export const toastsState = single<Toast[]>('toasts', []);
export const pairingState = single<PairingState | null>('pairing', null);
/** By the task's key. */
export const taskState = family<TaskState | undefined>('task', undefined);

// Each robot, by device id
export const deviceState = family<DeviceDetails | null>('device', null);
export const linkState = family<LinkState>('link', { link: 'offline', nearby: false });
export const statusState = family<RobotStatus | null>('status', null);
export const lastSeenState = family<LastSeen>('lastSeen', { robotAt: null, statusAt: null });
export const capabilitiesState = family<Capabilities | null>('capabilities', null);
export const capabilitiesProgressState = family<number | null>('capabilitiesProgress', null);
/** By `{device id}/{setting}`, so that a change to one setting redraws no other. */
export const settingState = family<SettingState>('setting', { disabled: true });
export const wakeTestState = family<WakeTestResult | null>('wakeTest', null);
