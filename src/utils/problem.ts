/** Everything that can go wrong for an owner. Each code has its own message. */

export const PROBLEM_CODES = [
  // The phone and the backend
  'no_network',
  'timeout',
  'server_error',
  'unauthorized',
  'rate_limited',
  'not_found',
  'sign_in_failed',
  'invalid_id_token',
  'provider_unreachable',
  'already_bound',
  'device_limit',
  'unknown_serial',
  'invalid_proof',
  'battery_low',
  'not_on_wifi',
  'up_to_date',
  // Bluetooth
  'permission_denied',
  'permission_blocked',
  'bluetooth_off',
  'bluetooth_unsupported',
  'scan_failed',
  'nothing_found',
  'out_of_reach',
  'pairing_refused',
  'stale_pairing',
  'disconnected',
  'robot_silent',
  'incompatible',
  'not_genuine',
  'bad_ticket',
  'bad_key',
  // Joining Wi-Fi
  'wrong_password',
  'network_not_found',
  'no_internet',
  'join_timeout',
  'join_failed',
  // Commands
  'no_answer',
  'unconfirmed',
  'expired',
  'wrong_boot',
  'superseded',
  'invalid',
  'muted',
  'refused',
  // The owner's own doing, and the unforeseen
  'cancelled',
  'unexpected',
] as const;

export type ProblemCode = (typeof PROBLEM_CODES)[number];

export class Problem extends Error {
  constructor(readonly code: ProblemCode) {
    super(code);
  }
}

/** Reads a code from the backend or the robot, either of which may be newer than the app. */
export const knownCode = (code: unknown, otherwise: ProblemCode): ProblemCode =>
  PROBLEM_CODES.find(known => known === code) ?? otherwise;

export const codeOf = (error: unknown): ProblemCode =>
  error instanceof Problem ? error.code : 'unexpected';

/** After either, the request may still have reached the backend. */
export const isUnreachable = (code: ProblemCode): boolean =>
  code === 'no_network' || code === 'timeout';

export const ignore = (): undefined => undefined;
