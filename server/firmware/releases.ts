/** Published firmware. Images live in the database, so that one backup holds everything. */
import { hash } from 'node:crypto';
import { isLaterVersion, needsUpdate } from '../../protocol/records';
import { fromJson, isoTime, type Db, type Tables } from '../db/tables';
import type { Release } from '../relay/ports';

export type StoredRelease = Tables['firmwareReleases'];

const CHUNK_BYTES = 64 * 1024;

/** Every release, withdrawn ones too, from the earliest version. */
export async function listReleases(db: Db): Promise<StoredRelease[]> {
  const releases = await db.selectFrom('firmwareReleases').selectAll().execute();
  return releases.sort((a, b) => (isLaterVersion(a.version, b.version) ? 1 : -1));
}

const latestOf = (releases: StoredRelease[]): StoredRelease | null =>
  releases.findLast(release => !release.withdrawnAt) ?? null;

export async function latestRelease(db: Db): Promise<Release | null> {
  return latestOf(await listReleases(db));
}

/** A robot that runs a withdrawn version also takes an earlier one that was published since. */
export function updateFor(
  { serial, firmwareVersion: installed }: { serial: string; firmwareVersion: string | null },
  releases: StoredRelease[],
): Release | null {
  const latest = latestOf(
    releases.filter(({ offeredTo }) => fromJson<string[]>(offeredTo)?.includes(serial) ?? true),
  );
  if (!latest) {
    return null;
  }
  const withdrawnAt = releases.find(({ version }) => version === installed)?.withdrawnAt;
  const replacesWithdrawn = withdrawnAt && latest.publishedAt && latest.publishedAt >= withdrawnAt;
  return replacesWithdrawn || needsUpdate(installed, latest.version) ? latest : null;
}

/** A withdrawn version can be published again, with another image. */
export function publishRelease(
  db: Db,
  version: string,
  notes: string,
  image: Buffer,
): Promise<Release> {
  const release = { version, notes, sha256: hash('sha256', image), size: image.length };
  return db.transaction().execute(async transaction => {
    const latest = await latestRelease(transaction);
    if (latest && !isLaterVersion(version, latest.version)) {
      throw new Error(
        `Version ${version} is not later than the published ${latest.version}. ` +
          'If that one was a mistake, withdraw it first.',
      );
    }
    const row = { ...release, publishedAt: isoTime(), withdrawnAt: null, offeredTo: null };
    await transaction
      .insertInto('firmwareReleases')
      .values(row)
      .onConflict(withdrawn => withdrawn.column('version').doUpdateSet(row))
      .execute();
    for (let start = 0; start < image.length; start += CHUNK_BYTES) {
      const data = image.subarray(start, start + CHUNK_BYTES);
      await transaction.insertInto('firmwareChunks').values({ version, start, data }).execute();
    }
    return release;
  });
}

/** Stops offering a release, deletes its image, and fails the jobs that were installing it. */
export function withdrawRelease(db: Db, version: string): Promise<StoredRelease> {
  return db.transaction().execute(async transaction => {
    const release = await transaction
      .updateTable('firmwareReleases')
      .set(row => ({ withdrawnAt: row.fn.coalesce('withdrawnAt', row.val(isoTime())) }))
      .where('version', '=', version)
      .returningAll()
      .executeTakeFirstOrThrow(() => new Error(`Version ${version} has not been published.`));
    await transaction.deleteFrom('firmwareChunks').where('version', '=', version).execute();
    await transaction
      .updateTable('firmwareJobs')
      .set({ state: 'failed', error: 'withdrawn', updatedAt: isoTime() })
      .where('targetVersion', '=', version)
      .where('state', 'not in', ['done', 'failed'])
      .execute();
    return release;
  });
}

/** The image from `offset` to the end of its chunk. Rejects once the release is withdrawn. */
export async function readImageAt(db: Db, version: string, offset: number): Promise<Buffer> {
  const { start, data } = await db
    .selectFrom('firmwareChunks')
    .select(['start', 'data'])
    .where('version', '=', version)
    .where('start', '<=', offset)
    .orderBy('start', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow(() => new Error(`Version ${version} has been withdrawn.`));
  if (offset >= start + data.length) {
    throw new Error(`The image of version ${version} is shorter than its size.`);
  }
  return data.subarray(offset - start);
}
