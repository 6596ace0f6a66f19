/** The database's tables. Times are ISO 8601 text in UTC, which sorts as time does. */
import type { Generated, Kysely } from 'kysely';
import type { BodyColor } from '../../protocol/records';
import type { Release, StoredJob } from '../relay/ports';

export type Tables = {
  users: {
    id: string;
    realm: string;
    providerSubject: string;
    displayName: string;
    createdAt: string;
  };
  sessions: { tokenHash: string; userId: string; expiresAt: string };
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
  };
  /** Apart from `devices`, so that storing a snapshot does not rewrite a long list of voices. */
  deviceCapabilities: { deviceId: string; capabilitiesId: string | null; capabilities: string };
  accessories: { ownedByUserId: string; id: string };
  fittedAccessories: { deviceId: string; ownedByUserId: string; accessoryId: string };
  firmwareReleases: Release & {
    /** Null for a release from format 1. */
    publishedAt: string | null;
    withdrawnAt: string | null;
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
  };
  /** A row for each account or device deleted since the file was last compacted. */
  erasures: { id: Generated<number> };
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
