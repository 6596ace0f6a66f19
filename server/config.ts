/** The backend's settings, their defaults, and its fixed limits. */
import { MAX_CAPABILITIES_BYTES } from '../protocol/limits';

export type BackendConfig = {
  database: string;
  issuer: string;
  clientId: string;
  privacyPolicyUrl?: string;
  /** Scopes account subjects, so that a new issuer cannot sign in as the old one's users. */
  realm: string;
  /** The path that every route is under. */
  prefix: string;
  trustProxy: string;
  requestsPerMinute: number;
  robotConnectsPerMinute: number;
  sessionDays: number;
  logLevel: string;
};

export const DEFAULTS = {
  database: 'smart-companion.db',
  prefix: '',
  trustProxy: 'loopback',
  requestsPerMinute: 1200,
  // Many robots share one address behind a mobile carrier, and all reconnect after a restart.
  robotConnectsPerMinute: 12_000,
  sessionDays: 90,
  logLevel: 'info',
} satisfies Partial<BackendConfig>;

export const MAX_BODY_BYTES = 16 * 1024;
export const MAX_ROBOT_INFO_BYTES = MAX_CAPABILITIES_BYTES + MAX_BODY_BYTES;
export const MAX_SOCKET_MESSAGES_PER_SECOND = 200;
export const MAX_UNSENT_SOCKET_BYTES = 1024 * 1024;
export const MAX_FIRMWARE_BYTES = 64 * 1024 * 1024;
export const MAX_COMMANDS_IN_FLIGHT = 64;
export const MAX_LIVE_SOCKETS_PER_ACCOUNT = 50;
export const MAX_UNAUTHENTICATED_SOCKETS_PER_ADDRESS = 2000;
export const MAX_ROBOT_INFO_PER_MINUTE = 60;
export const MAX_OPEN_PAIRINGS = 100;
export const MAX_SUPPORT_REQUESTS_PER_DAY = 20;
export const MAX_DOWNLOADS_PER_JOB = 4;

/** The WebSocket standard's close code for a message over the limit. */
export const CLOSE_TOO_LONG = 1009;
export const DAY_MS = 86_400_000;
