/** Published firmware. Images live in the database, so that one backup holds everything. */
import { hash } from 'node:crypto';
import { CompiledQuery } from 'kysely';
import { isLaterVersion, needsUpdate } from '../../protocol/records';
import { inBatches } from '../db/inBatches';
import { fromJson, isoTime, type Db, type Release, type Tables } from '../db/tables';
import { Refusal } from '../Refusal';

/** `offeredTo` names serials, or is null for every robot. */
export type StoredRelease = Omit<Tables['firmwareReleases'], 'offeredTo'> & {
  offeredTo: string[] | null;
};

const CHUNK_BYTES = 64 * 1024;
const CHUNKS_PER_WRITE = 8;

// Each read of an account runs this, and building a query costs more than running it.
const ALL_RELEASES = CompiledQuery.raw('select * from firmware_releases');

/** Every release, withdrawn ones too, from the earliest version. */
export async function listReleases(db: Db): Promise<StoredRelease[]> {
  const { rows } = await db.executeQuery<Tables['firmwareReleases']>(ALL_RELEASES);
  return rows
    .map(row => ({ ...row, offeredTo: fromJson<string[]>(row.offeredTo) }))
    .sort((a, b) => (isLaterVersion(a.version, b.version) ? 1 : -1));
}

export async function latestRelease(db: Db): Promise<Release | undefined> {
  return (await listReleases(db)).findLast(release => !release.withdrawnAt);
}

export async function describeRelease(db: Db, version: string): Promise<StoredRelease> {
  const release = (await listReleases(db)).find(one => one.version === version);
  if (!release) {
    throw new Error(`Version ${version} has not been published.`);
  }
  return release;
}

/** A robot that runs a withdrawn version also takes an earlier one that was published since. */
export function updateFor(
  { serial, firmwareVersion }: { serial: string; firmwareVersion: string | null },
  releases: StoredRelease[],
): Release | null {
  const latest = releases.findLast(
    ({ withdrawnAt, offeredTo }) => !withdrawnAt && (offeredTo?.includes(serial) ?? true),
  );
  if (!latest) {
    return null;
  }
  const withdrawnAt = releases.find(({ version }) => version === firmwareVersion)?.withdrawnAt;
  const replacesWithdrawn = withdrawnAt && latest.publishedAt && latest.publishedAt >= withdrawnAt;
  return replacesWithdrawn || needsUpdate(firmwareVersion, latest.version) ? latest : null;
}

async function deleteImage(db: Db, version: string): Promise<void> {
  const chunks = db.selectFrom('firmwareChunks').select('start').where('version', '=', version);
  const starts = (await chunks.execute()).map(({ start }) => start);
  await inBatches(starts, CHUNKS_PER_WRITE, batch =>
    db
      .deleteFrom('firmwareChunks')
      .where('version', '=', version)
      .where('start', 'in', batch)
      .execute(),
  );
}

/** A withdrawn version can be published again, with another image. Run one at a time. */
export async function publishRelease(
  db: Db,
  version: string,
  notes: string,
  image: Buffer,
  serials?: string[],
): Promise<Release> {
  const latest = await latestRelease(db);
  if (latest && !isLaterVersion(version, latest.version)) {
    throw new Error(
      `Version ${version} is not later than the published ${latest.version}. ` +
        'If that one was a mistake, withdraw it first.',
    );
  }
  const release = { version, notes, sha256: hash('sha256', image), size: image.length };
  // It counts as withdrawn until its image is whole, so an interrupted run offers nothing.
  await db
    .insertInto('firmwareReleases')
    .values({ ...release, withdrawnAt: isoTime() })
    .onConflict(withdrawn => withdrawn.doNothing())
    .execute();
  await deleteImage(db, version);
  const chunks = Array.from({ length: Math.ceil(image.length / CHUNK_BYTES) }, (_, n) => {
    const start = n * CHUNK_BYTES;
    return { version, start, data: image.subarray(start, start + CHUNK_BYTES) };
  });
  await inBatches(chunks, CHUNKS_PER_WRITE, batch =>
    db.insertInto('firmwareChunks').values(batch).execute(),
  );
  const offeredTo = serials ? JSON.stringify(serials) : null;
  await db
    .updateTable('firmwareReleases')
    .set({ ...release, offeredTo, publishedAt: isoTime(), withdrawnAt: null })
    .where('version', '=', version)
    .execute();
  return release;
}

/** Offers a release to these robots alone, or to all. */
export async function offerRelease(
  db: Db,
  version: string,
  serials?: string[],
): Promise<StoredRelease> {
  if ((await describeRelease(db, version)).withdrawnAt) {
    throw new Error(`Version ${version} has been withdrawn. Publish it again to offer it.`);
  }
  await db
    .updateTable('firmwareReleases')
    .set({ offeredTo: serials ? JSON.stringify(serials) : null })
    .where('version', '=', version)
    .execute();
  return describeRelease(db, version);
}

/** Its running jobs are marked, not ended: a robot that has the whole image may still install it. */
export async function withdrawRelease(db: Db, version: string): Promise<StoredRelease> {
  await db.transaction().execute(async transaction => {
    await transaction
      .updateTable('firmwareReleases')
      .set({ withdrawnAt: isoTime() })
      .where('version', '=', version)
      .where('withdrawnAt', 'is', null)
      .execute();
    await transaction
      .updateTable('firmwareJobs')
      .set({ error: 'withdrawn', updatedAt: isoTime() })
      .where('targetVersion', '=', version)
      .where('state', 'not in', ['done', 'failed'])
      .execute();
  });
  await deleteImage(db, version);
  return describeRelease(db, version);
}

/** The image from `offset` to the end of its chunk. Rejects once the release is withdrawn. */
export async function readImageAt(db: Db, sha256: string, offset: number): Promise<Buffer> {
  const chunkStart = offset - (offset % CHUNK_BYTES);
  const { data } = await db
    .selectFrom('firmwareReleases')
    .innerJoin('firmwareChunks', 'firmwareChunks.version', 'firmwareReleases.version')
    .select('data')
    .where(chunk => chunk.and({ sha256, start: chunkStart }))
    .where('withdrawnAt', 'is', null)
    .where(chunk => chunk(chunk.fn('length', ['data']), '>', offset - chunkStart))
    .executeTakeFirstOrThrow(() => new Refusal('job_ended'));
  return data.subarray(offset - chunkStart);
}
