/** Firmware jobs, in the database. */
import { isRunning, type FirmwareJob } from '../../protocol/records';
import { isoTime, type Db, type StoredJob } from '../db/tables';
import { Refusal } from '../Refusal';

export function toFirmwareJob(job: StoredJob): FirmwareJob {
  const { id, deviceId, targetVersion, state, progressPct, error, createdAt } = job;
  return { id, deviceId, targetVersion, state, progressPct, error: error ?? undefined, createdAt };
}

/** Replaces the device's last job. */
export async function createJob(db: Db, job: StoredJob): Promise<void> {
  const row = { ...job, updatedAt: isoTime() };
  await db
    .insertInto('firmwareJobs')
    .values(row)
    .onConflict(earlier => earlier.column('deviceId').doUpdateSet(row))
    .execute();
}

/** Resolves false, and changes nothing, unless the stored job is still in `fromState`. */
export async function updateJob(
  db: Db,
  job: StoredJob,
  fromState: StoredJob['state'],
): Promise<boolean> {
  const { id, state, progressPct, error } = job;
  // Progress must not wipe the mark of a withdrawal that came meanwhile.
  const outcome = isRunning(job) ? {} : { error };
  const { numUpdatedRows } = await db
    .updateTable('firmwareJobs')
    .set({ state, progressPct, ...outcome, updatedAt: isoTime() })
    .where(row => row.and({ id, state: fromState }))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export function listUpdatingDevices(db: Db): Promise<{ id: string; ownerId: string }[]> {
  return db
    .selectFrom('firmwareJobs')
    .innerJoin('devices', 'devices.id', 'firmwareJobs.deviceId')
    .select(['devices.id', 'ownerId'])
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
