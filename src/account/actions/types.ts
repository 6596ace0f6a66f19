/** The owner's actions other than settings: what each is, and how far it has come. */
import type { ProblemCode } from '../../utils/problem';

export type ActionName =
  | 'bind'
  | 'unbind'
  | 'wifi'
  | 'rename'
  | 'color'
  | 'fit'
  | 'own'
  | 'update'
  | 'support'
  | 'deleteAccount'
  | 'command';

/** One key for each control. A later action under a key replaces the earlier. */
export const actionKey = (name: ActionName, ...ids: string[]): string => [name, ...ids].join('/');

export type NamedAccessory = { id: string; name: string };

/** What a toast needs in order to name the action. */
export type ActionLabel = {
  name: ActionName;
  robotName?: string;
  accessory?: NamedAccessory;
};

export type ActionState = {
  /**
   * `waiting`: nothing has been sent, so it can still be cancelled.
   * `unknown`: the reply was lost, and the app is finding out.
   */
  phase: 'waiting' | 'running' | 'unknown' | 'done' | 'failed';
  problem: ProblemCode | null;
  /** What the control shows while the action runs. */
  value?: string | boolean;
};

export type ActionSpec = {
  key: string;
  label: ActionLabel;
  value?: ActionState['value'];
  /**
   * `robot` goes to the robot, and the others to the backend. `backend-wait` waits for a
   * connection for as long as its form is open, and must be safe to repeat.
   */
  route: 'robot' | 'backend' | 'backend-wait';
  perform: (signal: AbortSignal) => Promise<unknown>;
  /** Whether the device list shows that it worked. That overrules a lost reply or a failure. */
  isDone?: () => boolean;
  /** After a lost reply: a request that is safe to repeat, and ends as the first one did. */
  askAgain?: (signal: AbortSignal) => Promise<unknown>;
  /** Its success shows in the control or on the robot, and needs no toast. */
  quiet?: boolean;
  /** Tells of the success in its own words. */
  announce?: () => void;
};
