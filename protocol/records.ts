/** The records that the backend keeps and the app shows. */
import parseVersion from 'semver/functions/parse.js';
import * as v from 'valibot';
import {
  Counter,
  Digest,
  displayText,
  Id,
  lenient,
  listOf,
  Millis,
  namedById,
  orAbsent,
  orNull,
  Percent,
  Serial,
  text,
  Timestamp,
} from './fields';
import { MIN_UPDATE_BATTERY_PCT } from './limits';
import { Snapshot } from './settings';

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

export const Charging = v.picklist(['solar', 'none']);

/** Firmware may call its version anything. */
const VersionText = displayText(64, null);

const Playback = v.object({
  state: orNull(v.picklist(['playing', 'paused', 'stopped'])),
  title: v.optional(displayText(200, undefined)),
  artist: v.optional(displayText(200, undefined)),
});

/** What the robot says of itself. Null is a value that was not understood. */
export const RobotStatus = v.object({
  batteryPct: orNull(Percent),
  charging: orNull(Charging),
  micMuted: orNull(v.boolean()),
  volume: orNull(Percent),
  playback: lenient(Playback, (): v.InferOutput<typeof Playback> => ({ state: null })),
  firmwareVersion: VersionText,
  /** The latest wake-word test, under the id of the command that began it. */
  wakeTest: orAbsent(
    v.object({ id: Id, outcome: orNull(v.picklist(['listening', 'heard', 'not_heard'])) }),
  ),
  /** The network that the robot is on. Here a null `ssid` means that it is on none. */
  wifi: orAbsent(v.object({ ssid: v.nullable(text(32)) })),
});
export type RobotStatus = v.InferOutput<typeof RobotStatus>;

export const FirmwareState = v.picklist(['pending', 'downloading', 'installing', 'done', 'failed']);

export const FirmwareJob = v.object({
  id: Id,
  deviceId: Id,
  targetVersion: VersionText,
  state: orNull(FirmwareState),
  progressPct: orNull(Percent),
  error: orAbsent(Id),
  createdAt: orNull(Timestamp),
});
export type FirmwareJob = v.InferOutput<typeof FirmwareJob>;

export const isRunning = ({ state }: Pick<FirmwareJob, 'state'>): boolean =>
  state === 'pending' || state === 'downloading' || state === 'installing';

export type UpdateBlocker = 'battery_low' | 'battery_unknown' | 'not_on_wifi';

/** `batteryPct` is null if it was not understood, and undefined if there is no report. */
export function updateBlockers(link: Link, batteryPct: number | null | undefined): UpdateBlocker[] {
  const blockers: UpdateBlocker[] = [];
  if (batteryPct === null) {
    blockers.push('battery_unknown');
  } else if (batteryPct !== undefined && batteryPct < MIN_UPDATE_BATTERY_PCT) {
    blockers.push('battery_low');
  }
  if (link !== 'wifi') {
    blockers.push('not_on_wifi');
  }
  return blockers;
}

// Loose, because a published version may have leading zeros.
const semverOf = (version: string | null) => parseVersion(version, { loose: true });

/** False if either cannot be ordered. */
export function isLaterVersion(version: string, than: string): boolean {
  const earlier = semverOf(than);
  return earlier !== null && semverOf(version)?.compare(earlier) === 1;
}

/** A robot whose version cannot be ordered is offered the update, which may be what mends it. */
export function needsUpdate(installed: string | null, offered: string): boolean {
  return installed === null || semverOf(installed) === null || isLaterVersion(offered, installed);
}

const Update = v.object({ version: text(64), notes: lenient(v.string(), () => '') });

/** Only `id`, `serial` and `binding` are strict, so a newer backend cannot hide a robot. */
export const Device = v.pipe(
  v.object({
    id: Id,
    serial: Serial,
    ownerId: orNull(Id),
    name: orNull(v.string()),
    bodyColor: orNull(BodyColor),
    /** Null, like `lastSeenAt` and `capabilitiesHash`, until the backend first hears of the robot. */
    firmwareVersion: orNull(v.nullable(VersionText)),
    lastSeenAt: orNull(v.nullable(Timestamp)),
    boundAt: orNull(Timestamp),
    binding: Counter,
    fittedAccessoryIds: listOf(Id),
    settings: orNull(v.nullable(Snapshot)),
    /** The last confirmed settings from before the robot was set up again, until they are back. */
    settingsToRestore: orNull(v.nullable(Snapshot)),
    /** Names the robot's lists at `GET /capabilities/{hash}`. The backend works it out. */
    capabilitiesHash: orNull(v.nullable(Digest)),
    /** What this robot calls those lists. It means nothing for any other robot. */
    capabilitiesId: orNull(v.nullable(Id)),
    update: orNull(v.nullable(Update)),
    firmwareJob: orNull(v.nullable(FirmwareJob)),
  }),
  v.transform(device => ({ ...device, name: device.name ?? device.serial })),
);
export type Device = v.InferOutput<typeof Device>;

export const AccessoryKind = v.picklist(['hat', 'glasses', 'other']);
export type AccessoryKind = v.InferOutput<typeof AccessoryKind>;

/** `id` is the catalogue item's: an account owns each at most once. */
export const Accessory = v.pipe(
  v.object({
    id: Id,
    name: orNull(v.string()),
    kind: lenient(AccessoryKind, () => 'other' as const),
    ownedByUserId: orNull(Id),
  }),
  v.transform(namedById),
);
export type Accessory = v.InferOutput<typeof Accessory>;

/** Close to the time in milliseconds, so it needs more than 32 bits. */
export const Revision = Millis;

/**
 * Of two states, the one with the higher revision is the later. A device's `settings` and
 * `lastSeenAt` have their own order, and change without it.
 */
export const AccountState = v.object({
  revision: Revision,
  devices: v.array(Device),
  accessories: listOf(Accessory),
});
export type AccountState = v.InferOutput<typeof AccountState>;

export const CatalogType = v.picklist(['face', 'dance', 'accessory']);
export type CatalogType = v.InferOutput<typeof CatalogType>;

export const CatalogItem = v.pipe(
  v.object({
    id: Id,
    type: CatalogType,
    name: orNull(v.string()),
    previewUrl: orNull(v.string()),
  }),
  v.transform(namedById),
);
export type CatalogItem = v.InferOutput<typeof CatalogItem>;
