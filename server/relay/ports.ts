/** What the relay needs from the database and the rest of the backend. */
import type { Clock } from '../../protocol/clock';
import type { AccountState, FirmwareJob } from '../../protocol/records';
import type { Capabilities, Snapshot } from '../../protocol/settings';
import type { Ownership } from '../../protocol/sockets';

export type BoundDevice = { id: string; ownerId: string; binding: number };

export type StoredDevice = BoundDevice & {
  serial: string;
  settings: Snapshot | null;
  settingsUpdatedAt: string | null;
  lastSeenAt: string | null;
};

export type AccountData = Omit<AccountState, 'revision'>;

export type StoredRobot = {
  secret: string;
  /** The highest that is used up. It is above the device's while that is being set up again. */
  binding: number;
  device: BoundDevice | null;
  /** The id of the capabilities that are stored for the device. */
  capabilitiesId: string | null;
};

/** What the backend stores of a robot for the times when it is offline. */
export type DeviceUpdate = {
  settings?: Snapshot;
  /** Null if the robot's version was not understood. */
  firmwareVersion?: string | null;
  lastSeenAt?: string;
};

export type DeviceStore = {
  /** Must resolve in the turn of the event loop in which it reads, or a bind could be missed. */
  findRobot: (serial: string) => Promise<StoredRobot | null>;
  /** Called for a connecting robot that holds a ticket, or a later binding than the stored one. */
  recordOwnership: (serial: string, ownership: Ownership) => Promise<void>;
  /** Refuses a device that is another account's in the same way as one that does not exist. */
  findDevice: (ownerId: string, deviceId: string) => Promise<StoredDevice>;
  /** Refuses if the account has been deleted. */
  readAccount: (ownerId: string) => Promise<AccountData>;
  /** Written a moment later, but seen by every read from now on. */
  saveDeviceSoon: (deviceId: string, update: DeviceUpdate) => void;
  saveDevice: (deviceId: string, update: DeviceUpdate) => Promise<void>;
  saveCapabilities: (deviceId: string, capabilities: Capabilities) => Promise<void>;
};

export type Release = { version: string; notes: string; sha256: string; size: number };

export type StoredJob = {
  id: string;
  deviceId: string;
  targetVersion: string;
  state: NonNullable<FirmwareJob['state']>;
  progressPct: number;
  error: string | null;
  /** The robot's start-up count when the job began. */
  boot: number;
  createdAt: string;
};

export type JobStore = {
  findJob: (deviceId: string) => Promise<StoredJob | null>;
  /** Replaces the device's last job. */
  createJob: (job: StoredJob) => Promise<void>;
  /** Resolves false, and changes nothing, unless the stored job is still in `fromState`. */
  updateJob: (job: StoredJob, fromState: StoredJob['state']) => Promise<boolean>;
  listUpdatingDevices: () => Promise<BoundDevice[]>;
  /** The release to offer to a robot that has this version. */
  findUpdate: (installed: string | null, serial: string) => Promise<Release | null>;
  findRelease: (version: string) => Promise<Release | null>;
};

export type SignedInUser = { userId: string; tokenHash: string };

export type RelayPorts = {
  clock: Clock;
  devices: DeviceStore;
  jobs: JobStore;
  /** Refuses a token that has no session. */
  authenticate: (token: string) => Promise<SignedInUser>;
  /** `fields` hold names and serials, never what a robot sent. */
  log: (fields: object, message: string) => void;
  warn: (fields: object, message: string) => void;
  onError: (error: unknown) => void;
};
