/** The rules of firmware jobs. A robot has one at most: a retry replaces the last. */
import type { FastifyBaseLogger } from 'fastify';
import { systemClock, type Cancel } from '../../protocol/clock';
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
import { createJob, listRunningJobs, toFirmwareJob, updateJob } from '../firmware/jobStore';
import { describeRelease, listReleases, updateFor } from '../firmware/releases';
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

const STALL_MS = 2 * 60_000;
const DONE = { state: 'done', progressPct: 100, error: null } as const;

/** Even a job that had stalled. By semver's order, `v1.1.0` and `1.1.0+7` are 1.1.0 too. */
const isCompletedBy = (job: StoredJob, version: string | null): boolean =>
  job.state !== 'done' &&
  version !== null &&
  !needsUpdate(version, job.targetVersion) &&
  !isLaterVersion(version, job.targetVersion);

/** Why a job failed whose robot has restarted without the new version. */
function restartError(job: StoredJob, version: string | null): string {
  if (job.state !== 'installing') {
    return 'interrupted';
  }
  return version === null ? 'version_unknown' : 'old_version';
}

export class FirmwareJobs {
  private readonly queue = new KeyedQueue();
  private readonly stallTimers = new Map<string, Cancel>();
  private readonly jobsOfDevice: (deviceId: string) => Promise<StoredJob[]>;

  constructor(private readonly services: JobServices) {
    const { db, onError } = services;
    this.jobsOfDevice = precompile(
      db,
      db.selectFrom('firmwareJobs').selectAll().where('deviceId', '=', ''),
    );
    // The time that the backend was down does not count, and the jobs must not all stall at once.
    listRunningJobs(db).then(
      jobs =>
        jobs.forEach(({ deviceId: id, ownerId }, n) => this.awaitProgress({ id, ownerId }, n)),
      onError,
    );
  }

  /** Asking again while a job runs returns that job, and repeats the order to the robot. */
  start(device: OwnedDevice): Promise<FirmwareJob> {
    return this.withJob(device, async earlier => {
      const job = earlier && isRunning(earlier) ? earlier : await this.create(device);
      await this.sendOrder(job);
      return toFirmwareJob(job);
    });
  }

  handleProgress(device: OwnedDevice, progress: InstallProgress): Promise<void> {
    return this.withJob(device, async job => {
      if (job?.id !== progress.jobId || !isRunning(job)) {
        return;
      }
      const state = progress.state ?? job.state;
      const progressPct = progress.progressPct ?? job.progressPct;
      // Saying the same again is no progress, and must not keep a stuck job from failing.
      if (state !== job.state || progressPct !== job.progressPct) {
        // Before the write, so that a full disk does not turn progress into a stall.
        this.awaitProgress(device);
        // A withdrawal marks the running job, and is the cause when its robot gives up.
        const error = job.error ?? progress.error ?? null;
        await this.save(device, { ...job, state, progressPct, error });
      }
    });
  }

  /** Takes the robot's own report, when it connects or changes its version. */
  handleReport(device: OwnedDevice, { boot, status }: Report): Promise<void> {
    return this.withJob(device, async job => {
      if (job && isCompletedBy(job, status.firmwareVersion)) {
        await this.save(device, { ...job, ...DONE });
      } else if (job && isRunning(job) && boot > job.boot) {
        const error = restartError(job, status.firmwareVersion);
        await this.save(device, { ...job, state: 'failed', error });
      } else if (job && (isRunning(job) || job.error === 'stalled')) {
        // The order or its outcome may have been lost with the last socket.
        await this.sendOrder(job);
      }
    });
  }

  /** Takes a version that a phone heard over Bluetooth. */
  handleVersion(device: OwnedDevice, version: string | null): Promise<void> {
    return this.withJob(device, async job => {
      if (job && isCompletedBy(job, version)) {
        await this.save(device, { ...job, ...DONE });
      }
    });
  }

  /** Whether a job that began before `heardAt` is still waiting to hear of this version. */
  async isAwaited(deviceId: string, version: string | null, heardAt: string): Promise<boolean> {
    const [job] = await this.jobsOfDevice(deviceId);
    return !!job && isCompletedBy(job, version) && job.createdAt <= heardAt;
  }

  /** Tells each robot whose release has been withdrawn to stop. */
  async cancelWithdrawn(): Promise<void> {
    const jobs = await listRunningJobs(this.services.db);
    jobs.filter(({ error }) => error === 'withdrawn').forEach(job => this.sendCancel(job));
  }

  stop(): void {
    this.stallTimers.forEach(cancel => cancel());
  }

  /** One piece of work at a time for each device, so that none acts on a job that has changed. */
  private withJob<T>(device: OwnedDevice, work: (job?: StoredJob) => Promise<T>): Promise<T> {
    return this.queue.run(device.id, async () => work((await this.jobsOfDevice(device.id))[0]));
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
    const job = await createJob(db, device.id, release.version, report.boot);
    this.awaitProgress(device);
    accounts.refresh(device.ownerId);
    return job;
  }

  /** A repeated order can start an install too, so it must pass the same battery gate. */
  private async sendOrder(job: StoredJob): Promise<void> {
    const { db, presences } = this.services;
    const { version, sha256, size, withdrawnAt } = await describeRelease(db, job.targetVersion);
    const online = presences.findOnline(job.deviceId);
    const blockers = updateBlockers('wifi', online?.state.report.status.batteryPct);
    if (withdrawnAt || job.error === 'withdrawn') {
      this.sendCancel(job);
    } else if (isRunning(job) && blockers.length === 0) {
      online?.connection.send({ type: 'install', jobId: job.id, version, sha256, size });
    }
  }

  private sendCancel({ id: jobId, deviceId }: StoredJob): void {
    this.services.presences
      .findOnline(deviceId)
      ?.connection.send({ type: 'cancel_install', jobId });
  }

  private async save(device: OwnedDevice, job: StoredJob): Promise<void> {
    const { db, accounts, devices, log } = this.services;
    // A change that a power cut loses is found again when the robot reconnects.
    await updateJob(db.unsynced, job);
    accounts.refresh(device.ownerId);
    if (!isRunning(job)) {
      const { id: jobId, targetVersion: version, state, error } = job;
      const { serial } = await devices.findDevice(device.ownerId, device.id);
      log.info({ serial, jobId, version, state, error }, 'firmware job ended');
    }
  }

  /** Fails the device's job if it is still running when the time is up, unless called again. */
  private awaitProgress(device: OwnedDevice, extraMs = 0): void {
    const failIfStalled = async (job?: StoredJob): Promise<void> => {
      if (job && isRunning(job) && !this.stallTimers.has(device.id)) {
        await this.save(device, { ...job, state: 'failed', error: 'stalled' });
      }
    };
    const onTimeUp = (): void => {
      this.stallTimers.delete(device.id);
      this.withJob(device, failIfStalled).catch(error => {
        this.services.onError(error);
        this.awaitProgress(device);
      });
    };
    this.stallTimers.get(device.id)?.();
    this.stallTimers.set(device.id, systemClock.after(STALL_MS + extraMs, onTimeUp));
  }
}
