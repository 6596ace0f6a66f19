/**
 * Runs an action to a true outcome: done, failed with its cause, or unknown until found out.
 * The outcome shows in the action's form while that is open, and in a toast otherwise.
 */
import type { Cancel } from '../../../protocol/clock';
import type { BackendConnection } from '../../api/BackendConnection';
import { getHealth } from '../../api/routes';
import { Observable } from '../../utils/Observable';
import {
  codeOf,
  isConnectivityProblem,
  isUncertain,
  Problem,
  type ProblemCode,
} from '../../utils/problem';
import { throwIfAborted } from '../../utils/waiting';
import type { DeviceList } from '../DeviceList';
import type { Toasts } from '../Toasts';
import type { ActionSpec, ActionState } from './types';

type Run = {
  spec: ActionSpec;
  control: AbortController;
  /** Resolves when its first request has ended: with the cause, if the reply was lost. */
  firstRequest?: Promise<ProblemCode | null>;
  replyLost: boolean;
};

type Ports = { backend: BackendConnection; deviceList: DeviceList; toasts: Toasts };

export class ActionRunner {
  readonly states = new Observable<Record<string, ActionState | undefined>>({});
  /** The newest run under each key, until its outcome can no longer change. */
  private readonly runs = new Map<string, Run>();
  private readonly openForms = new Set<string>();

  constructor(private readonly ports: Ports) {
    // A request can land long after its time-out, even after the app has called it failed.
    ports.deviceList.data.subscribe(() => {
      for (const run of [...this.runs.values()]) {
        if ((run.replyLost || this.showsProblem(run)) && run.spec.isDone?.()) {
          this.succeed(run);
        }
      }
    });
  }

  /** Resolves true if the action is known to have worked. */
  async run(spec: ActionSpec): Promise<boolean> {
    const earlier = this.runs.get(spec.key);
    earlier?.control.abort();
    const run: Run = { spec, control: new AbortController(), replyLost: false };
    this.runs.set(spec.key, run);
    this.ports.toasts.dismiss(spec.key);
    this.setPhase(run, 'running');

    const request = this.send(run, earlier);
    run.firstRequest = request.then(
      () => null,
      error => (isUncertain(error) ? codeOf(error) : null),
    );
    try {
      await request.catch(error => this.findOut(run, error));
      this.succeed(run);
      return true;
    } catch (error) {
      this.fail(run, error);
      return false;
    }
  }

  /** Until the returned function is called, a form shows this action's outcome. */
  showInForm(key: string): Cancel {
    this.openForms.add(key);
    return () => {
      this.openForms.delete(key);
      if (this.states.value[key]?.phase === 'waiting') {
        // Nothing is queued out of sight.
        this.cancel(key);
      } else {
        this.clearOutcome(key);
      }
    };
  }

  clearOutcome(key: string): void {
    const phase = this.states.value[key]?.phase;
    if (phase === 'done' || phase === 'failed') {
      this.setState(key, undefined);
    }
  }

  /** True while a request under this key has been sent, and could yet prove to have worked. */
  mayHaveWorked(key: string): boolean {
    const run = this.runs.get(key);
    return !!run && (run.replyLost || this.states.value[key]?.phase === 'running');
  }

  cancel(key: string): void {
    this.runs.get(key)?.control.abort();
    this.runs.delete(key);
    this.setState(key, undefined);
  }

  stop(): void {
    [...this.runs.keys()].forEach(key => this.cancel(key));
  }

  private async send(run: Run, earlier: Run | undefined): Promise<unknown> {
    const { spec, control } = run;
    if (spec.route === 'robot') {
      return spec.perform(control.signal);
    }
    // Two requests for one control must not overtake each other, nor add up their time-outs.
    const earlierRequest = earlier?.replyLost ? undefined : earlier?.firstRequest;
    const stuckOn = await earlierRequest;
    if (stuckOn) {
      throw new Problem(stuckOn, true);
    }
    for (let failures = 0; ; failures += 1) {
      try {
        await this.checkBackend(run);
        this.setPhase(run, 'running');
        return await spec.perform(control.signal);
      } catch (error) {
        const wasNotSent = isConnectivityProblem(codeOf(error)) && !isUncertain(error);
        if (!wasNotSent || !this.isWaitingInForm(spec) || spec.isDone?.()) {
          throw error;
        }
        this.setPhase(run, 'waiting', codeOf(error));
        await this.ports.backend.waitToRetry(Math.min(failures, 1), control.signal);
      }
    }
  }

  /** When the backend seems to be down, a harmless request goes first, so that a failure is certain. */
  private async checkBackend(run: Run): Promise<void> {
    const { backend } = this.ports;
    if (backend.status.value !== 'up') {
      const problem = await getHealth(backend.call).then(() => null, codeOf);
      if (problem && isConnectivityProblem(problem)) {
        throw new Problem(problem);
      }
    }
    throwIfAborted(run.control.signal);
  }

  /** Resolves if the action worked after all, and rejects with the cause if it did not. */
  private async findOut(run: Run, error: unknown): Promise<void> {
    const { spec, control } = run;
    const { backend, deviceList } = this.ports;
    if (spec.isDone?.()) {
      return;
    }
    if (!isUncertain(error) || !(spec.isDone ?? spec.askAgain)) {
      throw error;
    }
    throwIfAborted(control.signal);
    run.replyLost = true;
    this.tell(run, 'unknown', codeOf(error));
    for (let failures = 0; ; failures += 1) {
      const ask = this.isWaitingInForm(spec) ? spec.perform : spec.askAgain;
      if (ask) {
        try {
          await ask(control.signal);
          return;
        } catch (again) {
          if (!isUncertain(again) && !isConnectivityProblem(codeOf(again))) {
            throw again;
          }
        }
      } else if ((await deviceList.refresh()) === null) {
        if (spec.isDone?.()) {
          return;
        }
        throw new Problem(codeOf(error));
      }
      await backend.waitToRetry(failures, control.signal);
    }
  }

  private isWaitingInForm({ key, route }: ActionSpec): boolean {
    return route === 'backend-wait' && this.openForms.has(key);
  }

  private showsProblem({ spec: { key } }: Run): boolean {
    return !!this.states.value[key]?.problem || this.ports.toasts.has(key);
  }

  private isCurrent(run: Run): boolean {
    return this.runs.get(run.spec.key) === run;
  }

  private succeed(run: Run): void {
    if (!this.isCurrent(run)) {
      return;
    }
    const { key, label, quiet, announce } = run.spec;
    const { toasts } = this.ports;
    const inForm = this.openForms.has(key);
    const doubtWasShown = toasts.has(key) || this.states.value[key]?.phase !== 'running';
    run.control.abort();
    this.runs.delete(key);
    toasts.dismiss(key);
    this.setState(key, inForm ? { phase: 'done', problem: null } : undefined);
    if (announce) {
      announce();
    } else if (!inForm && (!quiet || doubtWasShown)) {
      toasts.show({ key, kind: 'action', label, outcome: 'done' });
    }
  }

  private fail(run: Run, error: unknown): void {
    const { key, label } = run.spec;
    const reason = codeOf(error);
    const outcome = isUncertain(error) ? 'unknown' : 'failed';
    if (this.isCurrent(run)) {
      if (reason !== 'cancelled') {
        this.tell(run, outcome, reason);
      }
      if (reason === 'cancelled' || outcome === 'unknown' || !this.openForms.has(key)) {
        this.setState(key, undefined);
      }
      if (!run.replyLost && !run.spec.isDone) {
        this.runs.delete(key);
      }
    } else if (label.name === 'command' && reason !== 'cancelled') {
      // A second skip does not make up for the first.
      this.ports.toasts.show({ key, kind: 'action', label, outcome, reason });
    }
  }

  private tell(run: Run, outcome: 'failed' | 'unknown', reason: ProblemCode): void {
    const { key, label } = run.spec;
    this.setPhase(run, outcome, reason);
    if (this.openForms.has(key)) {
      this.ports.toasts.dismiss(key);
    } else {
      this.ports.toasts.show({ key, kind: 'action', label, outcome, reason });
    }
  }

  private setPhase(
    run: Run,
    phase: ActionState['phase'],
    problem: ProblemCode | null = null,
  ): void {
    if (this.isCurrent(run)) {
      this.setState(run.spec.key, { phase, problem, value: run.spec.value });
    }
  }

  private setState(key: string, state: ActionState | undefined): void {
    const { [key]: _replaced, ...others } = this.states.value;
    this.states.set(state ? { ...others, [key]: state } : others);
  }
}
