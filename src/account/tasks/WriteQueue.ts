/**
 * Sends writes to the account one at a time, in order, and repeats each until it is answered.
 * The backend answers a repeated id as it did the first time, and refuses a number that is not
 * above the last, so a request that turns up late changes nothing.
 */
import type { Clock } from '../../../protocol/clock';
import { numberedReply, REQUEST_ID_HEADER, REQUEST_NUMBER_HEADER } from '../../../protocol/http';
import { randomHex } from '../../../protocol/keys';
import type { BackendConnection } from '../../api/BackendConnection';
import { Refusal, type Client } from '../../api/client';
import { getHealth } from '../../api/routes';
import { Observable } from '../../utils/Observable';
import {
  codeOf,
  isConnectivityProblem,
  isUncertain,
  Problem,
  type ProblemCode,
} from '../../utils/problem';
import { unlessAborted, wait } from '../../utils/waiting';
import type { AccountStore } from '../AccountStore';
import type { Task } from './types';

type Ports = {
  clock: Clock;
  foreground: Observable<boolean>;
  backend: BackendConnection;
  store: AccountStore;
};

type Write<Result> = (call: Client) => Promise<Result>;

export class WriteQueue {
  /** The first is being sent. */
  private readonly line = new Observable<Task[]>([]);
  /** Why the first is still unanswered after a repeat. Those behind it then fail unsent. */
  private readonly blockedBy = new Observable<ProblemCode | null>(null);
  /** The control whose last request may yet land. A write that replaces it inherits the doubt. */
  private unansweredKey?: string;
  private lastNumber = 0;

  constructor(private readonly ports: Ports) {}

  /** Rejects only if the write was refused or never sent. */
  async send<Result>(
    task: Task,
    write: Write<Result>,
    { waitsForConnection = false } = {},
  ): Promise<Result> {
    this.line.set([...this.line.value, task]);
    try {
      for (;;) {
        try {
          await this.waitForTurn(task);
          task.report('running');
          return await this.sendUntilAnswered(task, write);
        } catch (error) {
          if (!waitsForConnection || !isConnectivityProblem(codeOf(error))) {
            throw error;
          }
          task.report('waiting', codeOf(error));
          await this.ports.backend.waitToRetry(1, task.signal);
        }
      }
    } finally {
      this.line.set(this.line.value.filter(other => other !== task));
    }
  }

  private async waitForTurn(task: Task): Promise<void> {
    const { line, blockedBy } = this;
    const { clock, backend } = this.ports;
    const { signal } = task;
    const obstacle = (): ProblemCode | null =>
      line.value[0]?.signal.aborted ? null : blockedBy.value;
    const until = (): boolean => line.value[0] === task || !!obstacle();
    await wait(clock, { signal, watching: [line, blockedBy], until });
    if (line.value[0] !== task) {
      throw new Problem(obstacle() ?? 'unreachable');
    }
    // When the backend seems to be down, a harmless request goes first, so that a failure is certain.
    if (backend.status.value !== 'up' && this.unansweredKey !== task.key) {
      const problem = await unlessAborted(
        signal,
        getHealth(backend.call).then(() => null, codeOf),
      );
      if (problem && isConnectivityProblem(problem)) {
        throw new Problem(problem);
      }
    }
  }

  private async sendUntilAnswered<Result>(task: Task, write: Write<Result>): Promise<Result> {
    const { clock, backend, foreground } = this.ports;
    const { key, signal } = task;
    let inDoubt = this.unansweredKey === key;
    let call = this.nextNumberedClient();
    for (let failures = 0; ; failures += 1) {
      this.unansweredKey = key;
      try {
        const result = await unlessAborted(signal, write(call));
        this.unansweredKey = undefined;
        return result;
      } catch (error) {
        const code = codeOf(error);
        const refusal = error instanceof Refusal ? error.body : undefined;
        inDoubt ||= isUncertain(error);
        if (refusal?.lastNumber !== undefined) {
          // An earlier run of the app got further, so the phone's clock has been set back.
          this.lastNumber = refusal.lastNumber;
          call = this.nextNumberedClient();
        } else if (inDoubt && !refusal && !signal.aborted) {
          task.report('unknown', code);
          this.blockedBy.set(failures > 0 ? code : null);
          try {
            await backend.waitToRetry(Math.min(failures - 2, 2), signal);
            // A deletion must not be repeated out of sight.
            await wait(clock, { signal, watching: [foreground], until: () => foreground.value });
          } finally {
            this.blockedBy.set(null);
          }
        } else {
          this.unansweredKey = signal.aborted ? key : undefined;
          throw error;
        }
      }
    }
  }

  private nextNumberedClient(): Client {
    const { backend, store } = this.ports;
    // Starting from the time keeps numbers rising across restarts with nothing stored.
    this.lastNumber = Math.max(this.lastNumber + 1, Date.now());
    const headers = {
      [REQUEST_ID_HEADER]: randomHex(16),
      [REQUEST_NUMBER_HEADER]: String(this.lastNumber),
    };
    return async (method, path, result, body) => {
      const reply = await backend.call(method, path, numberedReply(result), body, { headers });
      store.accept(reply.account);
      return reply.result;
    };
  }
}
