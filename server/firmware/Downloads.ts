/** Streams firmware images to robots, holding one chunk in memory for each. */
import type { ServerResponse } from 'node:http';
import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { every, systemClock, type Cancel } from '../../protocol/clock';
import { downloadToken, sameSecret } from '../../protocol/keys';
import { SILENCE_MS } from '../../protocol/limits';
import { MAX_DOWNLOADS_PER_JOB } from '../config';
import type { Db, Release, StoredJob } from '../db/tables';
import { readImageAt } from './releases';

export type DownloadJob = Pick<StoredJob, 'id' | 'state' | 'error'> &
  Pick<Release, 'sha256' | 'size'>;

/** Both ends are included, as in an HTTP range. */
export type ByteRange = { start: number; end: number };

type Download = { jobId: string; response: ServerResponse; readAt: number };

const SWEEP_MS = 2500;

export class Downloads {
  private readonly running = new Set<Download>();
  readonly stop: Cancel = every(systemClock, SWEEP_MS, () =>
    this.drop([...this.running].filter(({ readAt }) => systemClock.now() - readAt > SILENCE_MS)),
  );

  constructor(private readonly db: Db) {}

  /** Null unless the token is that of the job's own robot. */
  async findJob(jobId: string, token: string): Promise<DownloadJob | null> {
    const job = await this.db
      .selectFrom('firmwareJobs')
      .innerJoin('devices', 'devices.id', 'firmwareJobs.deviceId')
      .innerJoin('robots', 'robots.serial', 'devices.serial')
      .innerJoin('firmwareReleases', 'firmwareReleases.version', 'firmwareJobs.targetVersion')
      .select(['firmwareJobs.id', 'state', 'error', 'sha256', 'size'])
      .select(['robots.serial', 'secret'])
      .where('firmwareJobs.id', '=', jobId)
      .executeTakeFirst();
    return job && sameSecret(token, downloadToken(job, jobId)) ? job : null;
  }

  open(job: DownloadJob, { start, end }: ByteRange, response: ServerResponse): Readable {
    const { db, running } = this;
    const download = { jobId: job.id, response, readAt: systemClock.now() };
    running.add(download);
    // The oldest is most likely on a connection that the robot has lost.
    this.drop(
      [...running].filter(({ jobId }) => jobId === job.id).slice(0, -MAX_DOWNLOADS_PER_JOB),
    );

    async function* chunks(): AsyncGenerator<Buffer> {
      for (let offset = start; offset <= end;) {
        const rest = await readImageAt(db, job.sha256, offset);
        download.readAt = systemClock.now();
        yield rest.subarray(0, end + 1 - offset);
        offset += rest.length;
        // A fast reader would otherwise keep the event loop to itself.
        await nextTurn();
      }
    }
    const stream = Readable.from(chunks(), { objectMode: false });
    response.once('close', () => {
      running.delete(download);
      // After a HEAD request, Fastify would read the rest for nothing.
      stream.destroy();
    });
    return stream;
  }

  private drop(downloads: Download[]): void {
    for (const download of downloads) {
      this.running.delete(download);
      download.response.destroy();
    }
  }
}
