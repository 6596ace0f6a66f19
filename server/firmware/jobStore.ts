/** The relay's firmware jobs, in the database. */
import { isRunning } from '../../protocol/records';
import type { Database } from '../db/Database';
import { precompile } from '../db/precompile';
import { isoTime, type Db } from '../db/tables';
import { Refusal } from '../Refusal';
import type { JobStore, StoredJob } from '../relay/ports';
import { listReleases, updateFor } from './releases';

export function createJobStore(db: Database): JobStore {
  const jobsByDevice = precompile(
    db,
    db.selectFrom('firmwareJobs').selectAll().where('deviceId', '=', ''),
  );

  return {
    findJob: async deviceId => (await jobsByDevice(deviceId))[0] ?? null,

    createJob: async job => {
      const row = { ...job, updatedAt: isoTime() };
      await db
        .insertInto('firmwareJobs')
        .values(row)
        .onConflict(earlier => earlier.column('deviceId').doUpdateSet(row))
        .execute();
    },

    // A change that a power cut loses is found again when the robot reconnects.
    updateJob: async ({ id, state, progressPct, error }, fromState) => {
      // Progress must not wipe the mark of a withdrawal that came meanwhile.
      const outcome = isRunning({ state }) ? {} : { error };
      const { numUpdatedRows } = await db.unsynced
        .updateTable('firmwareJobs')
        .set({ state, progressPct, ...outcome, updatedAt: isoTime() })
        .where(job => job.and({ id, state: fromState }))
        .executeTakeFirstOrThrow();
      return numUpdatedRows > 0;
    },

    listUpdatingDevices: () =>
      db
        .selectFrom('firmwareJobs')
        .innerJoin('devices', 'devices.id', 'firmwareJobs.deviceId')
        .select(['devices.id', 'ownerId', 'binding'])
        .where('state', 'not in', ['done', 'failed'])
        .execute(),

    findUpdate: async (firmwareVersion, serial) =>
      updateFor({ serial, firmwareVersion }, await listReleases(db)),

    findRelease: async version =>
      (await listReleases(db)).find(one => one.version === version && !one.withdrawnAt) ?? null,
  };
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
