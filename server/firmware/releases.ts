/** Published firmware. Images live in the database, so that one backup holds everything. */
import { hash } from 'node:crypto';
import { downloadToken, sameSecret } from '../../protocol/keys';
import { isLaterVersion } from '../../protocol/records';
import type { Db, Tables } from '../db/tables';
import { Refusal } from '../Refusal';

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

/** The image of a job, for the one robot that can sign for it. */
export async function imageFor(db: Db, jobId: string, token: string): Promise<Buffer> {
  const job = await db
    .selectFrom('firmwareJobs')
    .innerJoin('devices', 'devices.id', 'firmwareJobs.deviceId')
    .innerJoin('robots', 'robots.serial', 'devices.serial')
    .select(['robots.serial', 'secret', 'targetVersion'])
    .where('firmwareJobs.id', '=', jobId)
    .executeTakeFirst();
  if (!job || !sameSecret(token, downloadToken(job, jobId))) {
    throw new Refusal('unauthorized', "This download needs the robot's own token.");
  }
  const { image } = await db
    .selectFrom('firmwareReleases')
    .select('image')
    .where('version', '=', job.targetVersion)
    .executeTakeFirstOrThrow();
  return image;
}
