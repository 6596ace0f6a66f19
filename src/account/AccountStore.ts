/** The account's devices and accessories: the highest revision that the backend has given. */
import { every, type Clock } from '../../protocol/clock';
import { isRunning, type AccountState, type Device } from '../../protocol/records';
import type { BackendConnection } from '../api/BackendConnection';
import { getAccount } from '../api/routes';
import { observableData, type Observable } from '../utils/Observable';
import { codeOf, type ProblemCode } from '../utils/problem';
import { onAbort } from '../utils/waiting';

const POLL_MS = 5000;

export type LoadState = { loading: boolean; problem: ProblemCode | null };

export class AccountStore {
  /** Null until loaded from the cache or the backend. */
  readonly data: Observable<AccountState | null>;
  readonly loadState = observableData<LoadState>({ loading: false, problem: null });

  constructor(
    private readonly backend: BackendConnection,
    cached: AccountState | null,
  ) {
    this.data = observableData(cached);
    backend.onEvent(event => {
      if (event.type === 'ready' || event.type === 'changed') {
        this.accept(event.account ?? this.data.value);
      }
    });
  }

  get devices(): Device[] {
    return this.data.value?.devices ?? [];
  }

  find(deviceId: string): Device | undefined {
    return this.devices.find(({ id }) => id === deviceId);
  }

  /** Replies and pushes cross, so one with a lower revision is dropped. */
  accept(account: AccountState | null): void {
    if (account && account.revision >= (this.data.value?.revision ?? 0)) {
      this.data.set(account);
      this.loadState.update({ problem: null });
    }
  }

  /** Fetches the account once, and again only for what the live socket is failing to bring. */
  start(clock: Clock): void {
    this.refresh();
    const stop = every(clock, POLL_MS, () => {
      const { loading, problem } = this.loadState.value;
      const isUpdating = this.devices.some(({ firmwareJob: job }) => job && isRunning(job));
      if (!loading && (problem || (isUpdating && this.backend.status.value === 'unreachable'))) {
        this.refresh();
      }
    });
    onAbort(this.backend.signal, stop);
  }

  async refresh(): Promise<void> {
    this.loadState.update({ loading: true });
    const problem = await getAccount(this.backend.call)
      .then(account => this.accept(account))
      .then(() => null, codeOf);
    // An open live socket has already brought whatever there was to fetch.
    const isCurrent = this.backend.status.value === 'up' && !!this.data.value;
    this.loadState.set({ loading: false, problem: isCurrent ? null : problem });
  }
}
