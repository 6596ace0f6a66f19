/** Every limit and time-out that app, backend and robot must agree on. */

export const PROTOCOL_VERSION = 1;

export const MAX_DEVICES = 10;
export const MAX_NAME_LENGTH = 24;
export const MAX_SSID_BYTES = 32;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 63;
export const MAX_SUPPORT_LENGTH = 2000;
export const MAX_MESSAGE_BYTES = 8192;
export const MAX_VOICES = 1000;
export const MAX_VOICE_ID_LENGTH = 128;
export const MAX_LANGUAGES = 300;
export const MAX_WAKE_WORDS = 50;
/** Enough for a page to each entry. */
export const MAX_CAPABILITY_PAGES = 1400;
/** All the pages together, as JSON. */
export const MAX_CAPABILITIES_BYTES = 1024 * 1024;
/** How many phones a robot must accept at once over Bluetooth. */
export const MIN_ROBOT_CONNECTIONS = 3;
export const MIN_UPDATE_BATTERY_PCT = 30;

export const SCAN_MS = 20_000;
export const JOIN_MS = 60_000;
export const REQUEST_MS = 10_000;
export const TICKET_MS = 10 * 60_000;
export const WAKE_TEST_MS = 10_000;

/** A change with no acknowledgement this long after the tap is rolled back. */
export const ROLLBACK_MS = 5000;
/** The robot refuses a command this long after the tap, so it cannot land after its rollback. */
export const DEADLINE_MS = 4500;

export const HEARTBEAT_MS = 15_000;
/** Two missed heartbeats and a margin: a socket this quiet is dead. */
export const SILENCE_MS = 35_000;
