/** Firmware jobs. A robot has one at most: a retry replaces the last. */
import { randomUUID } from 'node:crypto';
import type { Report } from '../../protocol/commands';
import { oneAtATime } from '../../protocol/oneAtATime';
import { isRunning, updateBlockers, type FirmwareJob } from '../../protocol/records';
import type { InstallProgress } from '../../protocol/sockets';
import { isoTime, type Db, type Tables } from '../db/tables';
import { Refusal } from '../Refusal';
import type { Relay } from '../relay/createRelay';
import type { BoundDevice } from '../relay/ports';
import { latestRelease, updateFor } from './releases';

type JobRow = Tables['firmwareJobs'];
type JobChange = Partial<Pick<JobRow, 'state' | 'progressPct' | 'error'>>;

export const STALL_MS = 2 * 60_000;

export function toJob({ boot: _, updatedAt: __, error, ...job }: JobRow): FirmwareJob {
  return { ...job, error: error ?? undefined };
}

export class FirmwareJobs {
  private readonly inTurn = oneAtATime();

  constructor(
    private readonly db: Db,
    private readonly relay: Relay,
  ) {}

  /** Asking again while a job runs returns that job. */
  start(device: BoundDevice): Promise<FirmwareJob> {
    return this.inTurn(async () => {
      const earlier = await this.jobOf(device.id);
      if (earlier && isRunning(earlier)) {
        return toJob(earlier);
      }
      const report = this.relay.gateway.reportOf(device.id);
      const [blocker] = updateBlockers(report ? 'wifi' : 'offline', report?.status.batteryPct);
      if (blocker || !report) {
        throw new Refusal(blocker ?? 'not_on_wifi');
      }
      const release = updateFor(report.status.firmwareVersion, await latestRelease(this.db));
      if (!release) {
        throw new Refusal('up_to_date');
      }
      const { version, sha256, size } = release;
      const row: JobRow = {
        id: randomUUID(),
        deviceId: device.id,
        targetVersion: version,
        state: 'pending',
        progressPct: 0,
        error: null,
        boot: report.boot,
        createdAt: isoTime(),
        updatedAt: isoTime(),
      };
      await this.db
        .insertInto('firmwareJobs')
        .values(row)
        .onConflict(known => known.column('deviceId').doUpdateSet(row))
        .execute();
      this.relay.feed.publish(device.ownerId, { type: 'firmware', job: toJob(row) });
      this.relay.gateway.install(device.id, {
        type: 'install',
        jobId: row.id,
        version,
        sha256,
        size,
      });
      return toJob(row);
    });
  }

  async get(ownerId: string, jobId: string): Promise<FirmwareJob> {
    const row = await this.db
      .selectFrom('firmwareJobs')
      .innerJoin('devices', 'devices.id', 'firmwareJobs.deviceId')
      .selectAll('firmwareJobs')
      .where('firmwareJobs.id', '=', jobId)
      .where('ownerId', '=', ownerId)
      .executeTakeFirstOrThrow(() => new Refusal('not_found'));
    return toJob(row);
  }

  progressed(
    device: BoundDevice,
    { jobId, state, progressPct, error }: InstallProgress,
  ): Promise<void> {
    return this.inTurn(async () => {
      const job = await this.jobOf(device.id);
      // Saying the same again is no progress, and must not keep a stuck job from failing.
      const moved = job?.state !== state || job.progressPct !== progressPct;
      if (job?.id === jobId && isRunning(job) && moved) {
        await this.change(device.ownerId, job, { state, progressPct, error: error ?? null });
      }
    });
  }

  /** Done means that the robot came back with the new version, even after the job had stalled. */
  robotReturned(device: BoundDevice, { boot, status }: Report): Promise<void> {
    return this.inTurn(async () => {
      const job = await this.jobOf(device.id);
      if (!job || job.state === 'done') {
        return;
      }
      if (status.firmwareVersion === job.targetVersion) {
        await this.change(device.ownerId, job, { state: 'done', progressPct: 100, error: null });
      } else if (isRunning(job) && boot > job.boot) {
        const error = job.state === 'installing' ? 'old_version' : 'interrupted';
        await this.change(device.ownerId, job, { state: 'failed', error });
      }
    });
  }

  failStalled(): Promise<void> {
    return this.inTurn(async () => {
      const stalled = await this.db
        .selectFrom('firmwareJobs')
        .innerJoin('devices', 'devices.id', 'firmwareJobs.deviceId')
        .selectAll('firmwareJobs')
        .select('ownerId')
        .where('state', 'not in', ['done', 'failed'])
        .where('updatedAt', '<', isoTime(-STALL_MS))
        .execute();
      for (const { ownerId, ...job } of stalled) {
        await this.change(ownerId, job, { state: 'failed', error: 'stalled' });
      }
    });
  }

  private jobOf(deviceId: string): Promise<JobRow | undefined> {
    return this.db
      .selectFrom('firmwareJobs')
      .selectAll()
      .where('deviceId', '=', deviceId)
      .executeTakeFirst();
  }

  private async change(ownerId: string, job: JobRow, change: JobChange): Promise<void> {
    await this.db
      .updateTable('firmwareJobs')
      .set({ ...change, updatedAt: isoTime() })
      .where('id', '=', job.id)
      .execute();
    this.relay.feed.publish(ownerId, { type: 'firmware', job: toJob({ ...job, ...change }) });
  }
}
