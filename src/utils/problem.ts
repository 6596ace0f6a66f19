/** Everything that can go wrong for an owner. Each code has its own message. */
import { recordError } from './errorLog';

export const PROBLEM_CODES = [
  // The phone and the backend
  'no_network',
  'unreachable',
  'timeout',
  'server_error',
  'storage_unavailable',
  'unauthorized',
  'rate_limited',
  'support_limit',
  'pairing_limit',
  'not_found',
  'sign_in_failed',
  'invalid_id_token',
  'provider_unreachable',
  'already_bound',
  'device_limit',
  'unknown_serial',
  'invalid_proof',
  'battery_low',
  'battery_unknown',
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
  'keeps_dropping',
  'disconnected',
  'robot_silent',
  'unreadable',
  'not_genuine',
  'bad_ticket',
  'bad_key',
  'no_key',
  // Joining Wi-Fi
  'wrong_password',
  'network_not_found',
  'no_internet',
  'join_timeout',
  'join_failed',
  // Commands
  'robot_offline',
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
  /** `uncertain` means that the request may have worked, and only its reply is missing. */
  constructor(
    readonly code: ProblemCode,
    readonly uncertain: boolean = false,
  ) {
    super(code);
  }
}

/** Reads a code from the backend or the robot, either of which may be newer than the app. */
export const knownCode = (code: unknown, otherwise: ProblemCode): ProblemCode =>
  PROBLEM_CODES.find(known => known === code) ?? otherwise;

/** Anything but a `Problem` is a bug, so it is recorded for support. */
export function codeOf(error: unknown): ProblemCode {
  if (error instanceof Problem) {
    return error.code;
  }
  recordError(error);
  return 'unexpected';
}

export const isUncertain = (error: unknown): boolean => error instanceof Problem && error.uncertain;

export const isConnectivityProblem = (code: ProblemCode): boolean =>
  code === 'no_network' || code === 'unreachable' || code === 'timeout';

export const ignore = (): undefined => undefined;
