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
import { throwIfAborted, unlessAborted, wait } from '../../utils/waiting';
import type { AccountStore } from '../AccountStore';
import type { Task } from './types';

type Ports = {
  clock: Clock;
  foreground: Observable<boolean>;
  backend: BackendConnection;
  store: AccountStore;
};

export class WriteQueue {
  /** The first is being sent. */
  private readonly line = new Observable<Task[]>([]);
  /** Why the first is still unanswered after a repeat. Those behind it then fail unsent. */
  private readonly blockedBy = new Observable<ProblemCode | null>(null);
  /** The controls with a request that may yet land. A write that replaces one inherits the doubt. */
  private readonly inDoubt = new Set<string>();
  private lastNumber = 0;

  constructor(private readonly ports: Ports) {}

  /** Rejects only if the write was refused or never sent. */
  async send<Result>(
    task: Task,
    write: (call: Client) => Promise<Result>,
    { waitsForConnection = false } = {},
  ): Promise<Result> {
    const { key, signal, report } = task;
    let call: Client | undefined;
    this.line.set([...this.line.value, task]);
    try {
      for (let failures = 0; ; failures += 1) {
        try {
          await this.waitForTurn(task);
          call ??= this.nextNumberedClient();
          return await this.sendOnce(task, write(call));
        } catch (error) {
          throwIfAborted(signal);
          const code = codeOf(error);
          if (error instanceof Refusal && error.body.lastNumber !== undefined) {
            // An earlier run of the app got further, so the phone's clock has been set back.
            this.lastNumber = error.body.lastNumber;
            call = undefined;
          } else if (this.inDoubt.has(key) || (waitsForConnection && isConnectivityProblem(code))) {
            report(this.inDoubt.has(key) ? 'unknown' : 'waiting', code);
            await this.pause(task, failures, code);
          } else {
            throw error;
          }
        }
      }
    } finally {
      this.line.set(this.line.value.filter(other => other !== task));
    }
  }

  private async waitForTurn(task: Task): Promise<void> {
    const { line, blockedBy } = this;
    const { clock, backend } = this.ports;
    const { key, signal } = task;
    const obstacle = (): ProblemCode | null =>
      line.value[0]?.signal.aborted ? null : blockedBy.value;
    const until = (): boolean => line.value[0] === task || !!obstacle();
    await wait(clock, { signal, watching: [line, blockedBy], until });
    if (line.value[0] !== task) {
      throw new Problem(obstacle() ?? 'unreachable');
    }
    // When the backend seems to be down, a harmless request goes first, so that a failure is certain.
    if (backend.status.value !== 'up' && !this.inDoubt.has(key)) {
      const problem = await unlessAborted(signal, getHealth(backend.call)).then(() => null, codeOf);
      if (problem && isConnectivityProblem(problem)) {
        throw new Problem(problem);
      }
    }
    throwIfAborted(signal);
  }

  private async sendOnce<Result>(
    { key, signal, report }: Task,
    reply: Promise<Result>,
  ): Promise<Result> {
    const isRepeat = this.inDoubt.has(key);
    if (!isRepeat) {
      report('running');
    }
    this.inDoubt.add(key);
    try {
      const result = await unlessAborted(signal, reply);
      // Once the backend has taken a number, it refuses every earlier one.
      this.inDoubt.clear();
      return result;
    } catch (error) {
      if (error instanceof Refusal) {
        this.inDoubt.clear();
      } else if (!isRepeat && !isUncertain(error) && !signal.aborted) {
        this.inDoubt.delete(key);
      }
      throw error;
    }
  }

  private async pause(task: Task, failures: number, code: ProblemCode): Promise<void> {
    const { clock, backend, foreground } = this.ports;
    const { signal } = task;
    const blocks = failures > 0 && this.line.value[0] === task;
    if (blocks) {
      this.blockedBy.set(code);
    }
    try {
      await backend.waitToRetry(Math.min(failures - 2, 2), signal);
      // A deletion must not be repeated out of sight.
      await wait(clock, { signal, watching: [foreground], until: () => foreground.value });
    } finally {
      if (blocks) {
        this.blockedBy.set(null);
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
