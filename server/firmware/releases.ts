/** Published firmware. Images live in the database, so that one backup holds everything. */
import { hash } from 'node:crypto';
import { isLaterVersion } from '../../protocol/records';
import type { Db, Tables } from '../db/tables';

export type Release = Omit<Tables['firmwareReleases'], 'image'>;

export async function latestRelease(db: Db): Promise<Release | null> {
  const releases = await db
    .selectFrom('firmwareReleases')
    .select(['version', 'notes', 'sha256', 'size'])
    .execute();
  return releases.reduce<Release | null>(
    (latest, release) =>
      !latest || isLaterVersion(release.version, latest.version) ? release : latest,
    null,
  );
}

export const updateFor = (installed: string | null, latest: Release | null): Release | null =>
  installed && latest && isLaterVersion(latest.version, installed) ? latest : null;

export async function publishRelease(
  db: Db,
  version: string,
  notes: string,
  image: Buffer,
): Promise<Release> {
  const latest = await latestRelease(db);
  if (latest && !isLaterVersion(version, latest.version)) {
    throw new Error(`Version ${version} is not later than the published ${latest.version}.`);
  }
  const release = { version, notes, sha256: hash('sha256', image), size: image.length };
  await db
    .insertInto('firmwareReleases')
    .values({ ...release, image })
    .execute();
  return release;
}
