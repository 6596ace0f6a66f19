/** The backend's database in memory. Like the real one, it writes what robots report a second late. */
import type { Clock } from '../../../protocol/clock';
import { isRunning, needsUpdate, type Device } from '../../../protocol/records';
import { toFirmwareJob } from '../../../server/relay/FirmwareJobs';
import type { DeviceStore, DeviceUpdate, JobStore, StoredJob } from '../../../server/relay/ports';
import { BOUND, DEVICE, FACTORY, RELEASE } from './household';
import type { World } from './World';

export type Details = Pick<Device, 'name' | 'bodyColor'>;

const FLUSH_MS = 1000;

export class Store {
  bound = true;
  /** Every state that the owner's edits have left, oldest first. */
  readonly details: Details[] = [{ name: DEVICE.name, bodyColor: DEVICE.bodyColor }];
  /** Every job, oldest first. The backend sees only the last. */
  readonly jobs: StoredJob[] = [];
  /** What a crash leaves. */
  written: DeviceUpdate = {};
  private waiting?: DeviceUpdate;

  constructor(private readonly world: World) {}

  get job(): StoredJob | null {
    return (this.bound && this.jobs.at(-1)) || null;
  }

  get isUpdating(): boolean {
    return !!this.job && isRunning(this.job);
  }

  get devices(): Device[] {
    const { job } = this;
    const device = { ...DEVICE, ...this.details.at(-1), ...this.written, ...this.waiting };
    const { version, notes } = RELEASE;
    if (device.lastSeenAt && device.firmwareVersion !== version) {
      device.update = { version, notes };
    }
    device.firmwareJob = job && toFirmwareJob(job);
    return this.bound ? [device] : [];
  }

  edit(change: Partial<Details>): void {
    this.details.push({ ...(this.details.at(-1) as Details), ...change });
  }

  loseUnwritten(): void {
    if (this.waiting?.settings) {
      this.world.count('backend crash lost a snapshot');
    }
    this.waiting = undefined;
  }

  deviceStore(clock: Clock): DeviceStore {
    return {
      findRobot: async () => ({
        secret: FACTORY.secret,
        binding: DEVICE.binding,
        device: this.bound ? BOUND : null,
        capabilitiesId: this.devices[0]?.capabilities?.id ?? null,
      }),
      recordOwnership: async () => undefined,
      listDevices: async () => this.devices,
      updateDevice: (_deviceId, update) => {
        if (update.settings) {
          this.world.trace('backend', () => `keeps revision ${update.settings?.revision}`);
        }
        if (!this.waiting) {
          clock.after(this.world.random.between(1, FLUSH_MS), () => this.flush());
        }
        this.waiting = { ...this.waiting, ...update };
      },
    };
  }

  jobStore(): JobStore {
    return {
      findJob: async () => this.job,
      createJob: async job => {
        this.world.trace('backend', () => `creates ${job.id}`);
        this.jobs.push(job);
      },
      updateJob: async (job, fromState) => {
        if (this.job?.id !== job.id || this.job.state !== fromState) {
          return false;
        }
        this.world.trace('backend', () => `${job.id} ${job.state} ${job.error ?? job.progressPct}`);
        if (job.error === 'stalled') {
          this.world.count('update stalled');
        }
        this.jobs[this.jobs.length - 1] = job;
        return true;
      },
      listUpdatingDevices: async () => (this.isUpdating ? [BOUND] : []),
      findUpdate: async installed => (needsUpdate(installed, RELEASE.version) ? RELEASE : null),
      findRelease: async () => RELEASE,
    };
  }

  private flush(): void {
    this.written = { ...this.written, ...this.waiting };
    this.waiting = undefined;
  }
}
