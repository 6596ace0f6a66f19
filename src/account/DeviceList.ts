/** The account's devices and accessories, as the backend last gave them. */
import deepEqual from 'fast-deep-equal';
import { FirmwareState, type Device, type FirmwareJob } from '../../protocol/records';
import type { BackendConnection } from '../api/BackendConnection';
import { getAccessories, getDevices } from '../api/routes';
import { observableData, type Observable } from '../utils/Observable';
import { codeOf, ignore, type ProblemCode } from '../utils/problem';
import type { AccountData } from './AccountCache';

export type LoadState = { loading: boolean; problem: ProblemCode | null };

export type EditableField = 'name' | 'bodyColor' | 'fittedAccessoryIds';

/** A job that stalled can still turn out to be done, so `done` ranks last. */
function progressOf({ state, progressPct }: FirmwareJob): number {
  const stage = state === 'done' ? Infinity : FirmwareState.options.indexOf(state ?? 'failed');
  return stage * 1000 + (progressPct ?? 0);
}

/** Pushes and replies cross, and progress must not run backwards. */
function laterJob(given: FirmwareJob | null, held: FirmwareJob | null): FirmwareJob | null {
  if (!given || !held) {
    return given ?? held;
  }
  const heldIsLater =
    given.id === held.id
      ? held.state !== null && progressOf(held) > progressOf(given)
      : !!held.createdAt && !!given.createdAt && held.createdAt > given.createdAt;
  return heldIsLater ? held : given;
}

export class DeviceList {
  /** Null until loaded from the cache or the backend. */
  readonly data: Observable<AccountData | null>;
  readonly loadState = observableData<LoadState>({ loading: false, problem: null });
  private running?: Promise<ProblemCode | null>;
  private next?: Promise<ProblemCode | null>;
  private failures = 0;
  private retryPending = false;
  private edits = 0;
  private fetchesBegun = 0;
  private shownFetch = 0;

  constructor(
    private readonly backend: BackendConnection,
    cached: AccountData | null,
  ) {
    this.data = observableData(cached);
    backend.onEvent(event => {
      if (event.type === 'ready' || event.type === 'changed') {
        this.refresh();
      } else if (event.type === 'firmware') {
        this.putJob(event.job);
      }
    });
  }

  get devices(): Device[] {
    return this.data.value?.devices ?? [];
  }

  find(deviceId: string): Device | undefined {
    return this.devices.find(({ id }) => id === deviceId);
  }

  /** Resolves after a fetch that began no earlier than this call: null, or why it failed. */
  refresh(): Promise<ProblemCode | null> {
    if (!this.running) {
      this.running = this.load();
      return this.running;
    }
    this.next ??= this.running.then(() => {
      this.next = undefined;
      return this.running ?? this.refresh();
    });
    return this.next;
  }

  /** Makes a test of the list false until one has come that was asked for after now. */
  onNewerList(test: () => boolean): () => boolean {
    const { fetchesBegun } = this;
    return () => this.shownFetch > fetchesBegun && test();
  }

  /** Shows the reply to an edit of one field. A device that has been unbound meanwhile stays gone. */
  editDevice(deviceId: string, field: EditableField, request: Promise<Device>): Promise<void> {
    return this.edit(
      request.then(device => device[field]),
      () => this.find(deviceId)?.[field],
      value => ({
        devices: this.devices.map(held =>
          held.id === deviceId ? { ...held, [field]: value } : held,
        ),
      }),
    );
  }

  editAccessories(request: Promise<AccountData['accessories']>): Promise<void> {
    return this.edit(
      request,
      () => this.data.value?.accessories,
      accessories => ({ accessories }),
    );
  }

  add(device: Device): void {
    const devices = this.find(device.id)
      ? this.devices.map(held => (held.id === device.id ? device : held))
      : [...this.devices, device];
    this.applyEdit({ devices });
  }

  remove(deviceId: string): void {
    this.applyEdit({ devices: this.devices.filter(({ id }) => id !== deviceId) });
  }

  putJob(firmwareJob: FirmwareJob): void {
    if (this.data.value) {
      this.publish({
        devices: this.devices.map(device =>
          device.id === firmwareJob.deviceId ? { ...device, firmwareJob } : device,
        ),
      });
    }
  }

  private async load(): Promise<ProblemCode | null> {
    this.loadState.update({ loading: true });
    const problem = await this.fetch().then(() => null, codeOf);
    this.running = undefined;
    this.failures = problem ? this.failures + 1 : 0;
    this.loadState.set({ loading: !!this.next, problem });
    if (problem) {
      this.retryLater().catch(ignore);
    }
    return problem;
  }

  private async fetch(): Promise<void> {
    const { call } = this.backend;
    for (;;) {
      const { edits } = this;
      this.fetchesBegun += 1;
      const [devices, accessories] = await Promise.all([getDevices(call), getAccessories(call)]);
      // A list from before an edit would undo it.
      if (edits === this.edits) {
        this.shownFetch = this.fetchesBegun;
        this.publish({ devices, accessories });
        return;
      }
    }
  }

  private async retryLater(): Promise<void> {
    if (!this.retryPending) {
      this.retryPending = true;
      await this.backend.waitToRetry(this.failures);
      this.retryPending = false;
      if (this.loadState.value.problem && !this.running) {
        this.refresh();
      }
    }
  }

  /** A list or another reply that crosses this reply may be the later, and only a new list can say. */
  private async edit<T>(
    request: Promise<T>,
    read: () => T | undefined,
    toChange: (reply: T) => Partial<AccountData>,
  ): Promise<void> {
    const { shownFetch } = this;
    const before = read();
    const reply = await request;
    const isUnchanged = (): boolean => deepEqual(read(), before);
    const wasCrossed = shownFetch !== this.shownFetch || !isUnchanged();
    if (wasCrossed && (deepEqual(read(), reply) || (await this.refresh()) === null)) {
      return;
    }
    if (isUnchanged()) {
      this.applyEdit(toChange(reply));
    }
  }

  private applyEdit(change: Partial<AccountData>): void {
    this.edits += 1;
    this.publish(change);
    if (!this.running) {
      this.refresh();
    }
  }

  private publish({
    devices = this.devices,
    accessories = this.data.value?.accessories ?? [],
  }: Partial<AccountData>): void {
    const withLatestJob = (device: Device): Device => ({
      ...device,
      firmwareJob: laterJob(device.firmwareJob, this.find(device.id)?.firmwareJob ?? null),
    });
    this.data.set({ devices: devices.map(withLatestJob), accessories });
  }
}
