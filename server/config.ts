/** The backend's settings and their defaults. */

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
export const MAX_SOCKET_MESSAGES_PER_SECOND = 200;
export const MAX_UNSENT_SOCKET_BYTES = 1024 * 1024;
export const MAX_FIRMWARE_BYTES = 64 * 1024 * 1024;
