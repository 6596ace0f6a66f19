/** What the relay needs from storage. The simulation supplies the same from memory. */
import type { Capabilities, Snapshot } from '../../protocol/settings';
import type { Ownership } from '../../protocol/sockets';

export type BoundDevice = { id: string; ownerId: string; binding: number };

export type StoredDevice = BoundDevice & { settings: Snapshot | null; lastSeenAt: string | null };

/** What the backend remembers of a robot for the times when it is offline. */
export type RobotFacts = {
  settings?: Snapshot;
  capabilities?: Capabilities;
  firmwareVersion?: string;
  lastSeenAt?: string;
};

export type RobotStore = {
  secretOf: (serial: string) => Promise<string | null>;
  /** Takes note of the ticket and binding that a connecting robot holds. */
  admit: (serial: string, ownership: Ownership) => Promise<void>;
  bindingOf: (serial: string) => Promise<{ binding: number; device: BoundDevice | null }>;
  /** Written a moment later, but seen by every read from now on. */
  keep: (deviceId: string, facts: RobotFacts) => void;
  devicesOf: (ownerId: string) => Promise<StoredDevice[]>;
};
