/** One change that an owner made, and what was seen to become of it. */
import type { Patch, Settings } from '../../../protocol/settings';

export type Control = 'voice' | 'talkativeness';

export const KEYS = {
  voice: ['language', 'voiceId'],
  talkativeness: ['talkativeness'],
} as const satisfies Record<Control, (keyof Settings)[]>;

export const CONTROLS = Object.keys(KEYS) as Control[];

export const controlOf = (patch: Patch): Control =>
  patch.talkativeness === undefined ? 'voice' : 'talkativeness';

export const agree = (control: Control, a?: Patch | null, b?: Patch | null): boolean =>
  KEYS[control].every(key => a?.[key] === b?.[key]);

export const valueOf = (control: Control, values?: Patch | null): string =>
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
  /** The robot's start-up in which it was first stored. */
  storedInBoot?: number;
  /** An `applied` for it has reached the phone. */
  acknowledged?: boolean;
  /** The answers other than `applied` that have reached the phone. */
  answers: Set<string>;
  /** The phone has seen its value on the robot, though perhaps by another hand. */
  seenOnRobot?: boolean;
  errorShown?: boolean;
  ending?: 'saved' | 'rolledBack';
};

export function laterTaps(tap: Tap): Tap[] {
  return tap.next ? [tap.next, ...laterTaps(tap.next)] : [];
}
