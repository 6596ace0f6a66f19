/** What the relay needs from outside. The simulation supplies the same from memory. */
import type { Clock } from '../../protocol/clock';
import type { FirmwareJob } from '../../protocol/records';
import type { Capabilities, Snapshot } from '../../protocol/settings';
import type { Ownership } from '../../protocol/sockets';

export type BoundDevice = { id: string; ownerId: string; binding: number };

export type StoredDevice = BoundDevice & { settings: Snapshot | null; lastSeenAt: string | null };

export type StoredRobot = {
  secret: string;
  binding: number;
  device: BoundDevice | null;
  /** The id of the capabilities that are stored for the device. */
  capabilitiesId: string | null;
};

/** What the backend stores of a robot for the times when it is offline. */
export type DeviceUpdate = {
  settings?: Snapshot;
  capabilities?: Capabilities;
  /** Null if the robot's version was not understood. */
  firmwareVersion?: string | null;
  lastSeenAt?: string;
};

export type DeviceStore = {
  /** Must resolve in the turn of the event loop in which it reads, or a bind could be missed. */
  findRobot: (serial: string) => Promise<StoredRobot | null>;
  /** Called for a connecting robot that holds a ticket, or a later binding than the stored one. */
  recordOwnership: (serial: string, ownership: Ownership) => Promise<void>;
  /** Written a moment later, but seen by every read from now on. */
  updateDevice: (deviceId: string, update: DeviceUpdate) => void;
  listDevices: (ownerId: string) => Promise<StoredDevice[]>;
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
  findUpdate: (installed: string | null) => Promise<Release | null>;
  findRelease: (version: string) => Promise<Release | null>;
};

export type SignedInUser = { userId: string; tokenHash: string };

export type RelayPorts = {
  clock: Clock;
  devices: DeviceStore;
  jobs: JobStore;
  authenticate: (token: string) => Promise<SignedInUser | null>;
  /** `fields` hold names and serials, never what a robot sent. */
  warn: (fields: object, message: string) => void;
  onError: (error: unknown) => void;
};
