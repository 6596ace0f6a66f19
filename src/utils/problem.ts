/** Everything that can go wrong for an owner. The codes are the keys of their messages. */
import { problems } from '../i18n/en/problems';
import { recordError } from './errorLog';

export type ProblemCode = keyof typeof problems.problem;

const PROBLEM_CODES = Object.keys(problems.problem) as ProblemCode[];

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
