/** The rules of firmware jobs. A robot has one at most: a retry replaces the last. */
import { randomUUID } from 'node:crypto';
import type { FastifyBaseLogger } from 'fastify';
import { every, systemClock, type Cancel } from '../../protocol/clock';
import type { Report } from '../../protocol/commands';
import {
  isLaterVersion,
  isRunning,
  needsUpdate,
  updateBlockers,
  type FirmwareJob,
} from '../../protocol/records';
import type { InstallProgress } from '../../protocol/sockets';
import type { Database } from '../db/Database';
import { precompile } from '../db/precompile';
import type { StoredJob } from '../db/tables';
import type { Devices, OwnedDevice } from '../devices/Devices';
import { createJob, listUpdatingDevices, toFirmwareJob, updateJob } from '../firmware/jobStore';
import { listReleases, updateFor } from '../firmware/releases';
import { Refusal } from '../Refusal';
import type { AccountStates } from './AccountStates';
import { KeyedQueue } from './KeyedQueue';
import type { Presences } from './Presences';

type JobServices = {
  db: Database;
  devices: Devices;
  presences: Presences;
  accounts: AccountStates;
  log: FastifyBaseLogger;
  onError: (error: unknown) => void;
};

type JobChange = Partial<Pick<StoredJob, 'state' | 'progressPct' | 'error'>>;

export const STALL_MS = 2 * 60_000;
const STALL_CHECK_MS = 5000;
/** Many jobs are handled in small batches, with room for commands between. */
const JOBS_PER_TURN = 20;

const DONE: JobChange = { state: 'done', progressPct: 100, error: null };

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
  private readonly running = new Map<string, { device: OwnedDevice; advancedAt: number }>();
  private checkingStalls?: Promise<void>;
  private readonly findJob: (deviceId: string) => Promise<StoredJob | undefined>;
  readonly stop: Cancel = every(systemClock, STALL_CHECK_MS, () => this.failStalledJobs());

  constructor(private readonly services: JobServices) {
    const { db, onError } = services;
    const jobs = precompile(
      db,
      db.selectFrom('firmwareJobs').selectAll().where('deviceId', '=', ''),
    );
    this.findJob = async deviceId => (await jobs(deviceId))[0];
    // The time that the backend was down does not count against a job.
    listUpdatingDevices(db).then(
      devices => devices.forEach(one => this.markAdvanced(one)),
      onError,
    );
  }

  /** Asking again while a job runs returns that job, and repeats the order to the robot. */
  start(device: OwnedDevice): Promise<FirmwareJob> {
    return this.queue.run(device.id, async () => {
      await this.failIfStalled(device);
      const earlier = await this.findJob(device.id);
      const job = earlier && isRunning(earlier) ? earlier : await this.create(device);
      await this.sendOrder(job);
      return toFirmwareJob(job);
    });
  }

  handleProgress(device: OwnedDevice, progress: InstallProgress): Promise<void> {
    return this.queue.run(device.id, async () => {
      const job = await this.findJob(device.id);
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
  handleReport(device: OwnedDevice, { boot, status }: Report): Promise<void> {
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
      const job = await this.findJob(device.id);
      if (job && isRunning(job) && job.error === 'withdrawn') {
        await this.sendOrder(job);
      }
    });
  }

  /** Whether a job that began before `heardAt` is still waiting to hear of this version. */
  async isAwaited(deviceId: string, version: string | null, heardAt: string): Promise<boolean> {
    const job = await this.findJob(deviceId);
    return !!job && job.state !== 'done' && job.createdAt <= heardAt && hasTarget(version, job);
  }

  /** Takes a version that a phone heard over Bluetooth. */
  async handleVersion(device: OwnedDevice, version: string | null): Promise<void> {
    await this.queue.run(device.id, () => this.completeIfInstalled(device, version));
  }

  /** Completes even a job that had stalled. Returns the job if it is still not done. */
  private async completeIfInstalled(
    device: OwnedDevice,
    version: string | null,
  ): Promise<StoredJob | null> {
    const job = await this.findJob(device.id);
    if (!job || job.state === 'done') {
      return null;
    }
    if (!hasTarget(version, job)) {
      return job;
    }
    await this.update(device, job, DONE);
    return null;
  }

  private async create(device: OwnedDevice): Promise<StoredJob> {
    const { db, accounts, presences } = this.services;
    const online = presences.findOnline(device.id);
    if (!online) {
      throw new Refusal('not_on_wifi');
    }
    const { report, serial } = online.state;
    const [blocker] = updateBlockers('wifi', report.status.batteryPct);
    if (blocker) {
      throw new Refusal(blocker);
    }
    const { firmwareVersion } = report.status;
    const release = updateFor({ serial, firmwareVersion }, await listReleases(db));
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
    await createJob(db, job);
    this.markAdvanced(device);
    accounts.refresh(device.ownerId);
    return job;
  }

  /** A repeated order can start an install too, so it must pass the same battery gate. */
  private async sendOrder(job: StoredJob): Promise<void> {
    const release = (await listReleases(this.services.db)).find(
      ({ version, withdrawnAt }) => version === job.targetVersion && !withdrawnAt,
    );
    const online = this.services.presences.findOnline(job.deviceId);
    const blockers = updateBlockers('wifi', online?.state.report.status.batteryPct);
    if (!release || job.error === 'withdrawn') {
      online?.connection.send({ type: 'cancel_install', jobId: job.id });
    } else if (isRunning(job) && blockers.length === 0) {
      const { version, sha256, size } = release;
      online?.connection.send({ type: 'install', jobId: job.id, version, sha256, size });
    }
  }

  private async update(device: OwnedDevice, job: StoredJob, change: JobChange): Promise<void> {
    const updated = { ...job, ...change };
    // Before the write, so that a full disk does not turn progress into a stall.
    if (isRunning(updated)) {
      this.markAdvanced(device);
    }
    const { db, accounts, devices, log } = this.services;
    // A change that a power cut loses is found again when the robot reconnects.
    if (!(await updateJob(db.unsynced, updated, job.state))) {
      return;
    }
    accounts.refresh(device.ownerId);
    if (!isRunning(updated)) {
      const { id: jobId, targetVersion: version, state, error } = updated;
      const { serial } = await devices.findDevice(device.ownerId, device.id);
      log.info({ serial, jobId, version, state, error }, 'firmware job ended');
    }
  }

  private markAdvanced(device: OwnedDevice): void {
    this.running.set(device.id, { device, advancedAt: systemClock.now() });
  }

  private isOverdue(deviceId: string): boolean {
    const advancedAt = this.running.get(deviceId)?.advancedAt ?? Infinity;
    return systemClock.now() - advancedAt > STALL_MS;
  }

  private async failIfStalled(device: OwnedDevice): Promise<void> {
    if (this.isOverdue(device.id)) {
      const job = await this.findJob(device.id);
      if (job && isRunning(job)) {
        await this.update(device, job, { state: 'failed', error: 'stalled' });
      }
      this.running.delete(device.id);
    }
  }

  private async forEachOf(
    jobs: { device: OwnedDevice }[],
    work: (device: OwnedDevice) => Promise<void>,
  ): Promise<void> {
    for (const [index, { device }] of jobs.entries()) {
      await this.queue.run(device.id, () => work(device));
      if ((index + 1) % JOBS_PER_TURN === 0) {
        await new Promise<void>(resume => systemClock.after(1, resume));
      }
    }
  }

  private failStalledJobs(): void {
    const overdue = [...this.running.values()].filter(({ device }) => this.isOverdue(device.id));
    this.checkingStalls ??= this.forEachOf(overdue, device => this.failIfStalled(device))
      .catch(this.services.onError)
      .finally(() => {
        this.checkingStalls = undefined;
      });
  }
}
