/** The database's tables. Times are ISO 8601 text in UTC, which sorts as time does. */
import type { Generated, Kysely } from 'kysely';
import type { BodyColor, FirmwareJob } from '../../protocol/records';

export type Tables = {
  users: {
    id: string;
    realm: string;
    providerSubject: string;
    displayName: string;
    createdAt: string;
  };
  sessions: { tokenHash: string; userId: string; expiresAt: string };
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
    /** JSON, like `capabilities`. */
    settings: string | null;
    settingsUpdatedAt: string | null;
    capabilities: string | null;
  };
  accessories: { ownedByUserId: string; id: string };
  fittedAccessories: { deviceId: string; ownedByUserId: string; accessoryId: string };
  firmwareReleases: { version: string; notes: string; sha256: string; size: number; image: Buffer };
  firmwareJobs: {
    id: string;
    deviceId: string;
    targetVersion: string;
    state: FirmwareJob['state'];
    progressPct: number;
    error: string | null;
    /** The robot's start-up count when the job began. */
    boot: number;
    createdAt: string;
    updatedAt: string;
  };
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
  /** Filled by triggers, so that the running backend hears of every writer's changes. */
  changes: {
    id: Generated<number>;
    kind: 'session_ended' | 'device_removed';
    subject: string;
    ownerId: string | null;
  };
};

export type Db = Kysely<Tables>;

export const isoTime = (fromNowMs: number = 0): string =>
  new Date(Date.now() + fromNowMs).toISOString();
