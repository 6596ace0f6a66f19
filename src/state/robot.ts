/** What is known of one robot. Each hook reads one atom, so a status update redraws no setting. */
import { useRecoilValue } from 'recoil';
import { isLaterVersion, type Link, type RobotStatus } from '../../protocol/records';
import type { Capabilities } from '../../protocol/settings';
import type { WakeTestResult } from '../robot/WakeWordTest';
import type { ProblemCode } from '../utils/problem';
import {
  bluetoothProblemState,
  capabilitiesProgressState,
  capabilitiesState,
  deviceState,
  lastSeenState,
  linkState,
  statusState,
  wakeTestState,
  type DeviceDetails,
  type LastSeen,
} from './atoms';
import { useAccountCallback } from './useAccountCallback';

export function useDevice(deviceId: string): DeviceDetails {
  const device = useRecoilValue(deviceState(deviceId));
  if (!device) {
    throw new Error("useDevice needs the id of one of the account's devices");
  }
  return device;
}

export const useLink = (deviceId: string): Link => useRecoilValue(linkState(deviceId)).link;

export const useIsOffline = (deviceId: string): boolean => useLink(deviceId) === 'offline';

/** True while Bluetooth is connected, whichever link is shown. */
export const useIsNearby = (deviceId: string): boolean =>
  useRecoilValue(linkState(deviceId)).nearby;

/** The newest status heard, which outlives the link. */
export const useStatus = (deviceId: string): RobotStatus | null =>
  useRecoilValue(statusState(deviceId));

/** Null while the robot is offline. */
export function useLiveStatus(deviceId: string): RobotStatus | null {
  const status = useStatus(deviceId);
  return useIsOffline(deviceId) ? null : status;
}

export const useLastSeen = (deviceId: string): LastSeen => useRecoilValue(lastSeenState(deviceId));

export const useCapabilities = (deviceId: string): Capabilities | null =>
  useRecoilValue(capabilitiesState(deviceId));

/** From 0 to 1 while the robot's lists are on their way, and otherwise null. */
export const useCapabilitiesProgress = (deviceId: string): number | null =>
  useRecoilValue(capabilitiesProgressState(deviceId));

export const useWakeTestResult = (deviceId: string): WakeTestResult | null =>
  useRecoilValue(wakeTestState(deviceId));

/** The robot's own word while there is a link, and else the later of the two records. */
export function useFirmwareVersion(deviceId: string): string | null {
  const recorded = useDevice(deviceId).firmwareVersion;
  const status = useStatus(deviceId);
  const offline = useIsOffline(deviceId);
  const reported = status?.firmwareVersion ?? null;
  const recordIsLater = !!recorded && (!reported || isLaterVersion(recorded, reported));
  return !status || (offline && recordIsLater) ? recorded : reported;
}

/** Why Bluetooth cannot reach the active robot, when that is more than distance. */
export function useBluetoothProblem(): { problem: ProblemCode | null; retry: () => void } {
  const retry = useAccountCallback(account => account.connector.retry());
  return { problem: useRecoilValue(bluetoothProblemState), retry };
}
