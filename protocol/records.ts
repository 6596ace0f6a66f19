/** The records that the backend keeps and the app shows. */
import * as v from 'valibot';
import { Counter, Id, Percent, Serial, text, Timestamp, Version } from './fields';
import { MIN_UPDATE_BATTERY_PCT } from './limits';
import { Capabilities, Snapshot } from './settings';

export const User = v.object({
  id: Id,
  providerSubject: v.string(),
  displayName: v.string(),
  createdAt: Timestamp,
});
export type User = v.InferOutput<typeof User>;

export const BodyColor = v.picklist(['c1', 'c2', 'c3', 'c4']);
export type BodyColor = v.InferOutput<typeof BodyColor>;

export type Link = 'ble' | 'wifi' | 'offline';

/** What the robot says of itself. */
export const RobotStatus = v.object({
  batteryPct: Percent,
  charging: v.picklist(['solar', 'none']),
  micMuted: v.boolean(),
  volume: Percent,
  playback: v.object({
    state: v.picklist(['playing', 'paused', 'stopped']),
    title: v.optional(text(200)),
    artist: v.optional(text(200)),
  }),
  firmwareVersion: Version,
  /** The latest wake-word test, under the id of the command that began it. */
  wakeTest: v.optional(
    v.object({ id: Id, outcome: v.picklist(['listening', 'heard', 'not_heard']) }),
  ),
});
export type RobotStatus = v.InferOutput<typeof RobotStatus>;

/** Only the phone knows its link, so it adds that to the robot's own status. */
export type DeviceStatus = RobotStatus & { deviceId: string; link: Link };

export const FirmwareState = v.picklist(['pending', 'downloading', 'installing', 'done', 'failed']);

export const FirmwareJob = v.object({
  id: Id,
  deviceId: Id,
  targetVersion: Version,
  state: FirmwareState,
  progressPct: Percent,
  error: v.optional(Id),
  createdAt: Timestamp,
});
export type FirmwareJob = v.InferOutput<typeof FirmwareJob>;

export const isRunning = ({ state }: Pick<FirmwareJob, 'state'>): boolean =>
  state !== 'done' && state !== 'failed';

export type UpdateBlocker = 'battery_low' | 'not_on_wifi';

export function updateBlockers(link: Link, batteryPct: number | undefined): UpdateBlocker[] {
  const blockers: UpdateBlocker[] = link === 'wifi' ? [] : ['not_on_wifi'];
  return batteryPct !== undefined && batteryPct < MIN_UPDATE_BATTERY_PCT
    ? ['battery_low', ...blockers]
    : blockers;
}

export function isLaterVersion(version: string, than: string): boolean {
  const rank = (dotted: string): number =>
    dotted.split('.').reduce((sum, part) => sum * 100_000 + Number(part), 0);
  return rank(version) > rank(than);
}

export const Device = v.object({
  id: Id,
  serial: Serial,
  ownerId: Id,
  name: v.string(),
  bodyColor: BodyColor,
  /** Null, like `lastSeenAt` and `capabilities`, until the robot first reaches the backend. */
  firmwareVersion: v.nullable(Version),
  lastSeenAt: v.nullable(Timestamp),
  boundAt: Timestamp,
  binding: Counter,
  fittedAccessoryIds: v.array(Id),
  settings: v.nullable(Snapshot),
  capabilities: v.nullable(Capabilities),
  update: v.nullable(v.object({ version: Version, notes: v.string() })),
  firmwareJob: v.nullable(FirmwareJob),
});
export type Device = v.InferOutput<typeof Device>;

export const AccessoryKind = v.picklist(['hat', 'glasses', 'other']);
export type AccessoryKind = v.InferOutput<typeof AccessoryKind>;

/** `id` is the catalogue item's: an account owns each at most once. */
export const Accessory = v.object({
  id: Id,
  name: v.string(),
  kind: AccessoryKind,
  ownedByUserId: Id,
});
export type Accessory = v.InferOutput<typeof Accessory>;

export const CatalogType = v.picklist(['face', 'dance', 'accessory']);
export type CatalogType = v.InferOutput<typeof CatalogType>;

export const CatalogItem = v.object({
  id: Id,
  type: CatalogType,
  name: v.string(),
  previewUrl: v.string(),
});
export type CatalogItem = v.InferOutput<typeof CatalogItem>;
