/** Tracks each task, and tells its outcome: in its form while that is open, and else in a toast. */
import deepEqual from 'fast-deep-equal';
import type { Cancel } from '../../../protocol/clock';
import { Observable } from '../../utils/Observable';
import { codeOf, type ProblemCode } from '../../utils/problem';
import type { Toasts } from '../Toasts';
import type { TaskLabel, TaskSpec, TaskState } from './types';

export class Tasks {
  readonly states = new Observable<Record<string, TaskState | undefined>>({});
  readonly openForms = new Set<string>();
  private readonly unsettled = new Map<string, { label: TaskLabel; control: AbortController }>();

  constructor(private readonly toasts: Toasts) {}

  /** Resolves true if it worked. */
  async run<Result>(spec: TaskSpec<Result>): Promise<boolean> {
    const { key, label, value } = spec;
    const control = new AbortController();
    const { signal } = control;
    this.unsettled.get(key)?.control.abort();
    this.unsettled.set(key, { label, control });
    const report = (phase: TaskState['phase'], problem?: ProblemCode): void => {
      const state = { phase, problem: problem ?? null, value };
      if (phase === 'waiting' && !this.openForms.has(key)) {
        // Nothing waits out of sight.
        report('failed', problem);
        control.abort();
      } else if (!signal.aborted && !deepEqual(state, this.states.value[key])) {
        this.tell(key, state);
      }
    };
    this.toasts.dismiss(key);
    report('running');
    try {
      const result = await spec.perform({ key, signal, report });
      if (!signal.aborted) {
        this.succeed(spec, result);
      }
      return true;
    } catch (error) {
      report('failed', codeOf(error));
      return false;
    }
  }

  /** Until the returned function is called, a form shows this task's state. */
  showInForm(key: string): Cancel {
    this.openForms.add(key);
    if (this.states.value[key]?.phase === 'unknown') {
      this.toasts.dismiss(key);
    }
    return () => {
      this.openForms.delete(key);
      const state = this.states.value[key];
      if (state?.phase === 'waiting') {
        this.cancel(key);
      } else if (state?.phase === 'unknown') {
        this.tell(key, state);
      } else {
        this.clearOutcome(key);
      }
    };
  }

  clearOutcome(key: string): void {
    if (!this.unsettled.has(key)) {
      this.setState(key, undefined);
    }
  }

  /** For a task whose outcome is known already: a request that is out may end, but no more is done. */
  windUp(key: string): Promise<void> {
    return new Promise<void>(resolve => {
      const check = (): void => {
        if (this.states.value[key]?.phase !== 'running') {
          unsubscribe();
          resolve();
        }
      };
      const unsubscribe = this.states.subscribe(check);
      check();
    }).then(() => this.cancel(key));
  }

  cancel(key: string): void {
    this.unsettled.get(key)?.control.abort();
    this.unsettled.delete(key);
    this.setState(key, undefined);
    this.toasts.dismiss(key);
  }

  cancelAll(exceptKey?: string): void {
    [...this.unsettled.keys()].filter(key => key !== exceptKey).forEach(key => this.cancel(key));
  }

  private succeed<Result>({ key, label, value, announce }: TaskSpec<Result>, result: Result): void {
    const inForm = this.openForms.has(key);
    const wasInDoubt = this.states.value[key]?.phase === 'unknown';
    this.unsettled.delete(key);
    this.toasts.dismiss(key);
    this.setState(key, inForm ? { phase: 'done', problem: null } : undefined);
    if (announce) {
      announce(result);
    } else if (!inForm && (value === undefined || wasInDoubt)) {
      this.toasts.show({ key, kind: 'task', label, outcome: 'done' });
    }
  }

  private tell(key: string, state: TaskState): void {
    const { phase, problem: reason } = state;
    const label = this.unsettled.get(key)?.label;
    const inForm = this.openForms.has(key);
    if (phase === 'failed') {
      this.unsettled.delete(key);
    }
    this.setState(key, phase === 'failed' && !inForm ? undefined : state);
    if (label && reason && !inForm && (phase === 'failed' || phase === 'unknown')) {
      this.toasts.show({ key, kind: 'task', label, outcome: phase, reason });
    }
  }

  private setState(key: string, state: TaskState | undefined): void {
    const { [key]: _replaced, ...others } = this.states.value;
    this.states.set(state ? { ...others, [key]: state } : others);
  }
}
