/** One change that an owner made, and what was seen to become of it. */
import type { Patch, ReportedSettings, Settings } from '../../../protocol/settings';

export type Control = 'voice' | 'talkativeness';

type Values = ReportedSettings | null;

export const KEYS = {
  voice: ['language', 'voiceId'],
  talkativeness: ['talkativeness'],
} as const satisfies Record<Control, (keyof Settings)[]>;

export const CONTROLS = Object.keys(KEYS) as Control[];

export const controlOf = (patch: Patch): Control =>
  patch.talkativeness === undefined ? 'voice' : 'talkativeness';

export const agree = (control: Control, a?: Values, b?: Values): boolean =>
  KEYS[control].every(key => a?.[key] === b?.[key]);

export const valueOf = (control: Control, values?: Values): string =>
  KEYS[control].map(key => values?.[key]).join('/');

export type Tap = {
  name: string;
  control: Control;
  patch: Patch;
  /** On the phone's clock. */
  at: number;
  /** The highest revision that had reached the phone. */
  baseRevision: number;
  /** Neither the robot nor a change in flight had this value, so seeing it there is evidence. */
  alone: boolean;
  /** The next tap on the same control in the same run of the app. */
  next?: Tap;
  /** The ids of its commands, oldest first. */
  ids: string[];
  links: Set<string>;
  /** On the phone's clock: when the app last sent or asked about it, and when it rolled back. */
  lastSentAt: number;
  endedAt?: number;
  /** The robot has written it to its flash. */
  stored?: boolean;
  /** An `applied` for it has reached the phone. */
  acknowledged?: boolean;
  /** The answers other than `applied` that have reached the phone. */
  answers: Set<string>;
  /** The phone has seen its value on the robot, though perhaps by another hand. */
  seenOnRobot?: boolean;
  errorShown?: boolean;
  /** Its error has been shown for long enough. */
  lapsed?: boolean;
  ending?: 'saved' | 'rolledBack';
};

export function laterTaps(tap: Tap): Tap[] {
  return tap.next ? [tap.next, ...laterTaps(tap.next)] : [];
}
