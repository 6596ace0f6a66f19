/** Promises A and B for the device's record: its name, its colour and its firmware job. */
import { isRunning, type Device, type FirmwareJob } from '../../../protocol/records';
import type { News } from '../../../src/account/Toasts';
import type { App } from '../world/App';
import { RELEASE } from '../world/household';
import type { Details, Store } from '../world/Store';
import type { World } from '../world/World';
import type { Ledger } from './Ledger';

const STAGES = ['pending', 'downloading', 'installing', 'failed', 'done'];
const FIELDS = ['name', 'bodyColor'] as const;

export class RecordAudit {
  /** For each field, the earliest of the store's states that the screen can be showing. */
  private readonly shownEdit: Record<keyof Details, number> = { name: 0, bodyColor: 0 };
  private newestJob: FirmwareJob | null = null;
  private shown?: Device;
  private result?: News;
  private wasRemoved = false;
  private sawRunning = false;

  constructor(
    private readonly world: World,
    private readonly app: App,
    private readonly ledger: Ledger,
    private readonly store: Store,
  ) {}

  heardJob(job: FirmwareJob): void {
    if (this.app.robot && this.rank(job) > this.rank(this.newestJob)) {
      this.newestJob = job;
    } else if (this.rank(job) < this.rank(this.newestJob)) {
      this.world.count('stale job reached a phone');
    }
  }

  check(): void {
    const device = this.app.robot?.device.value;
    if (!device) {
      this.wasRemoved ||= !!this.shown;
      if (this.wasRemoved && this.store.bound) {
        this.broken('A', 'has dropped a robot that is still bound');
      }
      return;
    }
    if (this.wasRemoved) {
      this.broken('A', 'shows an unbound robot again');
    }
    if (device !== this.shown) {
      this.shown = device;
      FIELDS.forEach(field => this.checkField(field, device[field]));
    }
    if (device.firmwareJob ?? this.newestJob) {
      this.checkJob(device.firmwareJob);
    }
  }

  private checkField(field: keyof Details, value: string | null): void {
    const edit = this.store.details.findIndex(
      (details, index) => index >= this.shownEdit[field] && details[field] === value,
    );
    if (edit < 0) {
      this.broken('A', `has gone back to the ${field} ${value}`);
    }
    this.shownEdit[field] = edit;
  }

  private checkJob(job: FirmwareJob | null): void {
    if (!job || this.rank(job) < this.rank(this.newestJob)) {
      this.broken('A', `shows ${job?.id} as ${job?.state}, though later word of it has come`);
      return;
    }
    this.newestJob = job;
    const result = this.readResult();
    const { status } = this.app.robot?.status.latest.value ?? {};
    const real = this.store.jobs.find(({ id }) => id === job.id);
    if (job.state === 'done' && this.ledger.firmwareVersion !== RELEASE.version) {
      this.broken('B', 'shows an update as done that the robot has not installed');
    } else if (job.state !== 'done' && status?.firmwareVersion === RELEASE.version) {
      this.broken('A', `shows an update as ${job.state} beside the version that it installed`);
    } else if (result && result !== (job.state === 'done' ? 'updateDone' : 'updateFailed')) {
      this.broken('B', `says ${result} of a job that it shows as ${job.state}`);
    } else if (result && isRunning(job)) {
      this.broken('B', `says ${result} of a job that still runs`);
    } else if (this.sawRunning && !isRunning(job) && !result) {
      this.broken('B', 'saw an update end, and told nothing');
    }
    if (result && result !== this.result) {
      this.world.trace(this.app.name, () => `TELLS ${result}`);
      this.world.count(result === 'updateDone' ? 'update told as done' : 'update told as failed');
      if (result === 'updateDone' && real?.state !== 'done') {
        this.world.count('update confirmed over Bluetooth alone');
      }
    }
    this.result = result;
    this.sawRunning = isRunning(job);
  }

  private readResult(): News | undefined {
    for (const toast of this.app.account.toasts.queue.value) {
      if (toast.kind === 'news' && toast.news.startsWith('update')) {
        return toast.news;
      }
    }
  }

  private rank(job: FirmwareJob | null): number {
    if (!job) {
      return -1;
    }
    const order = this.store.jobs.findIndex(({ id }) => id === job.id);
    return order * 10_000 + STAGES.indexOf(job.state ?? '') * 1000 + (job.progressPct ?? 0);
  }

  private broken(promise: 'A' | 'B', what: string): void {
    this.world.violate(promise, `${this.app.name} ${what}`);
  }
}
