/** Hands firmware images to robots. */
import { downloadToken, sameSecret } from '../../protocol/keys';
import type { Db } from '../db/tables';
import { Refusal } from '../Refusal';

export class Downloads {
  // A release never changes, so robots that download it together can share one copy.
  private last?: { version: string; image: Buffer };

  constructor(private readonly db: Db) {}

  /** The image of a job, for the one robot that can sign for it. */
  async imageFor(jobId: string, token: string): Promise<Buffer> {
    const job = await this.db
      .selectFrom('firmwareJobs')
      .innerJoin('devices', 'devices.id', 'firmwareJobs.deviceId')
      .innerJoin('robots', 'robots.serial', 'devices.serial')
      .select(['robots.serial', 'secret', 'targetVersion'])
      .where('firmwareJobs.id', '=', jobId)
      .executeTakeFirst();
    if (!job || !sameSecret(token, downloadToken(job, jobId))) {
      throw new Refusal('unauthorized', "This download needs the robot's own token.");
    }
    if (this.last?.version !== job.targetVersion) {
      this.last = await this.db
        .selectFrom('firmwareReleases')
        .select(['version', 'image'])
        .where('version', '=', job.targetVersion)
        .executeTakeFirstOrThrow();
    }
    return this.last.image;
  }
}
