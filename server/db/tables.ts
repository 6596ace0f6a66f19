/** The database's tables. Times are ISO 8601 text in UTC, which sorts as time does. */
import type { Generated, Kysely } from 'kysely';
import type { BodyColor, FirmwareJob } from '../../protocol/records';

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

export type Tables = {
  users: {
    id: string;
    realm: string;
    providerSubject: string;
    displayName: string;
    createdAt: string;
  };
  /** The client id that a realm's subjects were given to. */
  clientIds: { realm: string; clientId: string };
  /** `receipt` is the session's last numbered write and its answer, as JSON. */
  sessions: { tokenHash: string; userId: string; expiresAt: string; receipt: string | null };
  /** The sessions of deleted accounts, so that their phones can be told why they ended. */
  deletedSessions: { tokenHash: string; expiresAt: string };
  /** The nonces of ID tokens that have opened a session. `expiresAt` is in Unix seconds. */
  usedNonces: { nonceHash: string; expiresAt: number };
  robots: { serial: string; secret: string; binding: number; ticketsIssued: number };
  pairings: {
    id: string;
    serial: string;
    sequence: number;
    userId: string;
    binding: number;
    proofHash: string;
    expiresAt: string;
  };
  devices: {
    id: string;
    serial: string;
    ownerId: string;
    binding: number;
    name: string;
    bodyColor: BodyColor;
    boundAt: string;
    firmwareVersion: string | null;
    lastSeenAt: string | null;
    /** A snapshot, as JSON. */
    settings: string | null;
    settingsUpdatedAt: string | null;
    /** The last snapshot from before the robot was set up again, as JSON. */
    settingsToRestore: string | null;
    /** Of the bind's proof, to know a repeat. */
    proofHash: string | null;
    capabilitiesHash: string | null;
    /** The robot's own name for its lists. */
    capabilitiesId: string | null;
  };
  /** Robots with the same wake words, languages and voices share a row. `content` is JSON. */
  capabilityLists: { hash: string; content: string };
  accessories: { ownedByUserId: string; id: string };
  fittedAccessories: { deviceId: string; ownedByUserId: string; accessoryId: string };
  firmwareReleases: Release & {
    /** Null for a release from format 1. */
    publishedAt: string | null;
    withdrawnAt: string | null;
    /** A JSON array of serials, or null for every robot. */
    offeredTo: string | null;
  };
  /** `start` is the offset of `data` in the image. */
  firmwareChunks: { version: string; start: number; data: Buffer };
  firmwareJobs: StoredJob & { updatedAt: string };
  supportRequests: {
    id: string;
    userId: string;
    message: string;
    appVersion: string;
    phoneModel: string;
    createdAt: string;
    contact: string | null;
    requestId: string | null;
    /** A JSON array of strings. */
    errors: string | null;
  };
  /** Filled by triggers, so that the running backend hears of every writer's changes. */
  changes: {
    id: Generated<number>;
    kind: 'session_ended' | 'account_deleted' | 'device_removed' | 'release_changed';
    /** The token's hash, the device's id or the version. */
    subject: string;
    ownerId: string | null;
  };
};

export type Db = Kysely<Tables>;

export const isoTime = (fromNowMs: number = 0): string =>
  new Date(Date.now() + fromNowMs).toISOString();

export const fromJson = <T>(json: string | null): T | null =>
  json === null ? null : (JSON.parse(json) as T);
