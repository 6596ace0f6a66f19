/** A task is something the owner starts and waits for: a write to the account, or a Wi-Fi join. */
import type { account as text } from '../../i18n/en/account';
import type { ProblemCode } from '../../utils/problem';

export type TaskName = keyof typeof text.outcome.done;

/** One key for each control. A later task under a key replaces the earlier. */
export const taskKey = (name: TaskName, ...ids: string[]): string => [name, ...ids].join('/');

export type NamedAccessory = { id: string; name: string };

/** What a toast needs in order to name the task. */
export type TaskLabel = { name: TaskName; robotName?: string; accessory?: NamedAccessory };

/**
 * `waiting`: nothing has been sent, so it can still be cancelled.
 * `unknown`: the reply was lost, and the app is asking again.
 */
type OpenPhase = 'waiting' | 'running' | 'unknown';

export type TaskState = {
  phase: OpenPhase | 'done' | 'failed';
  problem: ProblemCode | null;
  /** What the control shows while the task runs. */
  value?: string | boolean;
};

export type Task = {
  key: string;
  /** Aborted when the task is cancelled or replaced. */
  signal: AbortSignal;
  report: (phase: OpenPhase, problem?: ProblemCode) => void;
};

export type TaskSpec<Result> = {
  key: string;
  label: TaskLabel;
  /** A task with a value shows its success in the control, and needs no toast. */
  value?: TaskState['value'];
  /** Rejects only once the task is known to have failed. */
  perform: (task: Task) => Promise<Result>;
  /** Tells of the success in its own words. */
  announce?: (result: Result) => void;
};
