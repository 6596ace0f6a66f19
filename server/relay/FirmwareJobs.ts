/** The rules of firmware jobs. A robot has one at most: a retry replaces the last. */
import { randomUUID } from 'node:crypto';
import { every, type Cancel } from '../../protocol/clock';
import type { Report } from '../../protocol/commands';
import {
  isLaterVersion,
  isRunning,
  needsUpdate,
  updateBlockers,
  type FirmwareJob,
} from '../../protocol/records';
import type { InstallProgress } from '../../protocol/sockets';
import { Refusal } from '../Refusal';
import type { AccountStates } from './AccountStates';
import { KeyedQueue } from './KeyedQueue';
import type { OnlineDevice } from './OnlineDevice';
import type { BoundDevice, RelayPorts, StoredJob } from './ports';

export type FirmwareJobsPorts = Pick<
  RelayPorts,
  'clock' | 'devices' | 'jobs' | 'log' | 'onError'
> & {
  accounts: Pick<AccountStates, 'refresh'>;
  findOnline: (deviceId: string) => OnlineDevice | undefined;
};

type JobChange = Partial<Pick<StoredJob, 'state' | 'progressPct' | 'error'>>;

export const STALL_MS = 2 * 60_000;
const STALL_CHECK_MS = 5000;
/** Many jobs are handled in small batches, with room for commands between. */
const JOBS_PER_TURN = 20;

const DONE: JobChange = { state: 'done', progressPct: 100, error: null };

export function toFirmwareJob(job: StoredJob): FirmwareJob {
  const { id, deviceId, targetVersion, state, progressPct, error, createdAt } = job;
  return { id, deviceId, targetVersion, state, progressPct, error: error ?? undefined, createdAt };
}

/** By semver's order, in which `v1.1.0` and `1.1.0+7` are 1.1.0 too. */
const hasTarget = (version: string | null, { targetVersion }: StoredJob): boolean =>
  version !== null &&
  !needsUpdate(version, targetVersion) &&
  !isLaterVersion(version, targetVersion);

/** Why a job failed whose robot has restarted without the new version. */
function restartError(job: StoredJob, version: string | null): string {
  if (job.state !== 'installing') {
    return 'interrupted';
  }
  return version === null ? 'version_unknown' : 'old_version';
}

export class FirmwareJobs {
  private readonly queue = new KeyedQueue();
  /** When each running job last advanced, by device id, on the monotonic clock. */
  private readonly running = new Map<string, { device: BoundDevice; advancedAt: number }>();
  private checkingStalls?: Promise<void>;
  readonly stop: Cancel;

  constructor(private readonly ports: FirmwareJobsPorts) {
    this.stop = every(ports.clock, STALL_CHECK_MS, () => this.failStalledJobs());
    // The time that the backend was down does not count against a job.
    ports.jobs
      .listUpdatingDevices()
      .then(devices => devices.forEach(device => this.markAdvanced(device)), ports.onError);
  }

  /** Asking again while a job runs returns that job, and repeats the order to the robot. */
  start(device: BoundDevice): Promise<FirmwareJob> {
    return this.queue.run(device.id, async () => {
      await this.failIfStalled(device);
      const earlier = await this.ports.jobs.findJob(device.id);
      const job = earlier && isRunning(earlier) ? earlier : await this.create(device);
      await this.sendOrder(job);
      return toFirmwareJob(job);
    });
  }

  handleProgress(device: BoundDevice, progress: InstallProgress): Promise<void> {
    return this.queue.run(device.id, async () => {
      const job = await this.ports.jobs.findJob(device.id);
      if (job?.id !== progress.jobId || !isRunning(job)) {
        return;
      }
      const state = progress.state ?? job.state;
      const progressPct = progress.progressPct ?? job.progressPct;
      // Saying the same again is no progress, and must not keep a stuck job from failing.
      if (state !== job.state || progressPct !== job.progressPct) {
        // A withdrawal marks the running job, and is the cause when its robot gives up.
        const error = job.error ?? (state === 'failed' ? progress.error : null) ?? null;
        await this.update(device, job, { state, progressPct, error });
      }
    });
  }

  /** Takes the robot's own report, when it connects or changes its version. */
  handleReport(device: BoundDevice, { boot, status }: Report): Promise<void> {
    return this.queue.run(device.id, async () => {
      const job = await this.completeIfInstalled(device, status.firmwareVersion);
      if (job && isRunning(job) && boot > job.boot) {
        const error = restartError(job, status.firmwareVersion);
        await this.update(device, job, { state: 'failed', error });
      } else if (job && (isRunning(job) || job.error === 'stalled')) {
        // The order or its outcome may have been lost with the last socket.
        await this.sendOrder(job);
      }
    });
  }

  /** Tells each robot whose release has been withdrawn to stop. */
  cancelWithdrawn(): Promise<void> {
    return this.forEachOf([...this.running.values()], async device => {
      const job = await this.ports.jobs.findJob(device.id);
      if (job && isRunning(job) && job.error === 'withdrawn') {
        await this.sendOrder(job);
      }
    });
  }

  /** Whether a job that began before `heardAt` is still waiting to hear of this version. */
  async isAwaited(deviceId: string, version: string | null, heardAt: string): Promise<boolean> {
    const job = await this.ports.jobs.findJob(deviceId);
    return !!job && job.state !== 'done' && job.createdAt <= heardAt && hasTarget(version, job);
  }

  /** Takes a version that a phone heard over Bluetooth. */
  async handleVersion(device: BoundDevice, version: string | null): Promise<void> {
    await this.queue.run(device.id, () => this.completeIfInstalled(device, version));
  }

  /** Completes even a job that had stalled. Returns the job if it is still not done. */
  private async completeIfInstalled(
    device: BoundDevice,
    version: string | null,
  ): Promise<StoredJob | null> {
    const job = await this.ports.jobs.findJob(device.id);
    if (!job || job.state === 'done') {
      return null;
    }
    if (!hasTarget(version, job)) {
      return job;
    }
    await this.update(device, job, DONE);
    return null;
  }

  private async create(device: BoundDevice): Promise<StoredJob> {
    const { jobs, accounts, findOnline } = this.ports;
    const online = findOnline(device.id);
    if (!online) {
      throw new Refusal('not_on_wifi');
    }
    const { report, serial } = online.state;
    const [blocker] = updateBlockers('wifi', report.status.batteryPct);
    if (blocker) {
      throw new Refusal(blocker);
    }
    const release = await jobs.findUpdate(report.status.firmwareVersion, serial);
    if (!release) {
      throw new Refusal('up_to_date');
    }
    const job: StoredJob = {
      id: randomUUID(),
      deviceId: device.id,
      targetVersion: release.version,
      state: 'pending',
      progressPct: 0,
      error: null,
      boot: report.boot,
      createdAt: new Date().toISOString(),
    };
    await jobs.createJob(job);
    this.markAdvanced(device);
    accounts.refresh(device.ownerId);
    return job;
  }

  /** A repeated order can start an install too, so it must pass the same battery gate. */
  private async sendOrder(job: StoredJob): Promise<void> {
    const release = await this.ports.jobs.findRelease(job.targetVersion);
    const online = this.ports.findOnline(job.deviceId);
    const blockers = updateBlockers('wifi', online?.state.report.status.batteryPct);
    if (!release || job.error === 'withdrawn') {
      online?.connection.send({ type: 'cancel_install', jobId: job.id });
    } else if (isRunning(job) && blockers.length === 0) {
      const { version, sha256, size } = release;
      online?.connection.send({ type: 'install', jobId: job.id, version, sha256, size });
    }
  }

  private async update(device: BoundDevice, job: StoredJob, change: JobChange): Promise<void> {
    const updated = { ...job, ...change };
    // Before the write, so that a full disk does not turn progress into a stall.
    if (isRunning(updated)) {
      this.markAdvanced(device);
    }
    const { accounts, devices, jobs, log } = this.ports;
    if (!(await jobs.updateJob(updated, job.state))) {
      return;
    }
    accounts.refresh(device.ownerId);
    if (!isRunning(updated)) {
      const { id: jobId, targetVersion: version, state, error } = updated;
      const { serial } = await devices.findDevice(device.ownerId, device.id);
      log({ serial, jobId, version, state, error }, 'firmware job ended');
    }
  }

  private markAdvanced(device: BoundDevice): void {
    this.running.set(device.id, { device, advancedAt: this.ports.clock.now() });
  }

  private isOverdue(deviceId: string): boolean {
    const advancedAt = this.running.get(deviceId)?.advancedAt ?? Infinity;
    return this.ports.clock.now() - advancedAt > STALL_MS;
  }

  private async failIfStalled(device: BoundDevice): Promise<void> {
    if (this.isOverdue(device.id)) {
      const job = await this.ports.jobs.findJob(device.id);
      if (job && isRunning(job)) {
        await this.update(device, job, { state: 'failed', error: 'stalled' });
      }
      this.running.delete(device.id);
    }
  }

  private async forEachOf(
    jobs: { device: BoundDevice }[],
    work: (device: BoundDevice) => Promise<void>,
  ): Promise<void> {
    for (const [index, { device }] of jobs.entries()) {
      await this.queue.run(device.id, () => work(device));
      if ((index + 1) % JOBS_PER_TURN === 0) {
        await new Promise<void>(resume => this.ports.clock.after(1, resume));
      }
    }
  }

  private failStalledJobs(): void {
    const overdue = [...this.running.values()].filter(({ device }) => this.isOverdue(device.id));
    this.checkingStalls ??= this.forEachOf(overdue, device => this.failIfStalled(device))
      .catch(this.ports.onError)
      .finally(() => {
        this.checkingStalls = undefined;
      });
  }
}
