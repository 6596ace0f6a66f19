/** Firmware jobs, in the database. */
import { randomUUID } from 'node:crypto';
import { isRunning, type FirmwareJob } from '../../protocol/records';
import { isoTime, type Db, type StoredJob } from '../db/tables';
import { Refusal } from '../Refusal';

export function toFirmwareJob(job: StoredJob): FirmwareJob {
  const { id, deviceId, targetVersion, state, progressPct, error, createdAt } = job;
  return { id, deviceId, targetVersion, state, progressPct, error: error ?? undefined, createdAt };
}

/** Replaces the device's last job. */
export function createJob(
  db: Db,
  deviceId: string,
  targetVersion: string,
  boot: number,
): Promise<StoredJob> {
  const start = {
    state: 'pending',
    progressPct: 0,
    createdAt: isoTime(),
    updatedAt: isoTime(),
  } as const;
  return db
    .replaceInto('firmwareJobs')
    .values({ id: randomUUID(), deviceId, targetVersion, boot, ...start })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateJob(
  db: Db,
  { id, state, progressPct, error }: StoredJob,
): Promise<void> {
  // Progress must not wipe the mark of a withdrawal that came meanwhile.
  const outcome = isRunning({ state }) ? {} : { error };
  await db
    .updateTable('firmwareJobs')
    .set({ state, progressPct, ...outcome, updatedAt: isoTime() })
    .where('id', '=', id)
    .execute();
}

export function listRunningJobs(db: Db): Promise<(StoredJob & { ownerId: string })[]> {
  return db
    .selectFrom('firmwareJobs')
    .innerJoin('devices', 'devices.id', 'firmwareJobs.deviceId')
    .selectAll('firmwareJobs')
    .select('ownerId')
    .where('state', 'not in', ['done', 'failed'])
    .execute();
}

export function ownedJob(db: Db, ownerId: string, jobId: string): Promise<StoredJob> {
  return db
    .selectFrom('firmwareJobs')
    .innerJoin('devices', 'devices.id', 'firmwareJobs.deviceId')
    .selectAll('firmwareJobs')
    .where('firmwareJobs.id', '=', jobId)
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}
