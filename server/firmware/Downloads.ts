/** Streams firmware images to robots, holding one chunk in memory for each. */
import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { every, systemClock, type Cancel } from '../../protocol/clock';
import { downloadToken, sameSecret } from '../../protocol/keys';
import { SILENCE_MS } from '../../protocol/limits';
import { MAX_DOWNLOADS_PER_JOB } from '../config';
import type { Db, StoredJob } from '../db/tables';
import { readImageAt } from './releases';

export type DownloadJob = Pick<StoredJob, 'id' | 'state' | 'error'> & {
  sha256: string;
  size: number;
};

/** Both ends are included, as in an HTTP range. */
export type ByteRange = { start: number; end: number };

/** The HTTP response, as far as a download needs it. */
type Response = { destroy: () => void; once: (event: 'close', listener: () => void) => void };
type Download = { response: Response; readAt: number };

const SWEEP_MS = 2500;

export class Downloads {
  private readonly byJob = new Map<string, Set<Download>>();
  readonly stop: Cancel;

  constructor(private readonly db: Db) {
    this.stop = every(systemClock, SWEEP_MS, () => this.dropIdle());
  }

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

  open(job: DownloadJob, range: ByteRange, response: Response): Readable {
    const download = { response, readAt: systemClock.now() };
    const siblings = this.byJob.get(job.id) ?? new Set();
    // The oldest is most likely on a connection that the robot has lost.
    const [oldest] = siblings;
    if (oldest && siblings.size >= MAX_DOWNLOADS_PER_JOB) {
      this.drop(job.id, oldest);
    }
    this.byJob.set(job.id, siblings.add(download));
    const stream = Readable.from(this.chunks(job.sha256, range, download), {
      objectMode: false,
    });
    response.once('close', () => {
      this.remove(job.id, download);
      // After a HEAD request, Fastify would read the rest for nothing.
      stream.destroy();
    });
    return stream;
  }

  private async *chunks(
    sha256: string,
    range: ByteRange,
    download: Download,
  ): AsyncGenerator<Buffer> {
    for (let offset = range.start; offset <= range.end;) {
      const rest = await readImageAt(this.db, sha256, offset);
      download.readAt = systemClock.now();
      yield rest.subarray(0, range.end + 1 - offset);
      offset += rest.length;
      // A fast reader would otherwise keep the event loop to itself.
      await nextTurn();
    }
  }

  private dropIdle(): void {
    const now = systemClock.now();
    for (const [jobId, downloads] of this.byJob) {
      for (const download of downloads) {
        if (now - download.readAt > SILENCE_MS) {
          this.drop(jobId, download);
        }
      }
    }
  }

  private drop(jobId: string, download: Download): void {
    this.remove(jobId, download);
    download.response.destroy();
  }

  private remove(jobId: string, download: Download): void {
    const siblings = this.byJob.get(jobId);
    siblings?.delete(download);
    if (siblings?.size === 0) {
      this.byJob.delete(jobId);
    }
  }
}
