/** Downloads a firmware image, checks its hash, installs it and restarts. */
import { Buffer } from 'buffer';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { Cancel, Clock } from '../../protocol/clock';
import type { Report } from '../../protocol/commands';
import { downloadToken } from '../../protocol/keys';
import type { Install, InstallProgress } from '../../protocol/sockets';
import type { Controls } from './controls';
import type { EndedJob, MemoryHost } from './memory';

/** Gives the image from byte `offset` to its end. */
export type Download = (jobId: string, token: string, offset: number) => Promise<Uint8Array>;

type Host = MemoryHost & {
  readonly timers: Clock;
  readonly ports: { download: Download };
  readonly uplink: { send: (message: InstallProgress | Report) => void };
  report: () => Report;
  adjust: (controls: Partial<Controls>) => void;
  restart: () => void;
};

type Job = {
  order: Install;
  state: 'downloading' | 'installing';
  progressPct: number;
  received: Buffer;
  failedRequests: number;
};

const DOWNLOAD_STEPS = 10;
const DOWNLOADED_PCT = 50;
const INSTALLED_PCT = 90;
const INSTALL_STEP_MS = 150;
const MAX_FAILED_REQUESTS = 3;
const RETRY_MS = 500;

export class Updater {
  private job?: Job;
  /** Cancels whatever the job waits for. Unset while a download is paused. */
  private cancelStep?: Cancel;

  constructor(private readonly robot: Host) {}

  install(order: Install): void {
    const { endedJob } = this.robot.memory;
    if (order.jobId === endedJob?.jobId) {
      this.sendOutcome(endedJob);
      return;
    }
    if (order.jobId !== this.job?.order.jobId) {
      this.stopStep();
      this.job = {
        order,
        state: 'downloading',
        progressPct: 0,
        received: Buffer.alloc(0),
        failedRequests: 0,
      };
    }
    this.resume();
  }

  /** An image that is being written is past stopping. The first firmware knows no such message. */
  cancel(jobId: string): void {
    const { job } = this;
    if (
      job?.order.jobId === jobId &&
      job.state === 'downloading' &&
      this.robot.memory.controls.pagedCapabilities
    ) {
      this.fail(job, 'cancelled');
    }
  }

  /** The network has gone. An install needs none, and goes on. */
  pause(): void {
    if (this.job?.state === 'downloading') {
      this.stopStep();
    }
  }

  resume(): void {
    const { job } = this;
    if (!job) {
      return;
    }
    this.sendProgress(job);
    if (!this.cancelStep) {
      this.request(job);
    }
  }

  private async request(job: Job): Promise<void> {
    const { jobId } = job.order;
    let cancelled = false;
    this.cancelStep = () => {
      cancelled = true;
    };
    const rest = await this.robot.ports
      .download(jobId, downloadToken(this.robot.memory, jobId), job.received.length)
      .catch(() => null);
    if (cancelled) {
      return;
    }
    if (rest) {
      this.receive(job, rest);
    } else if (++job.failedRequests < MAX_FAILED_REQUESTS) {
      this.step(RETRY_MS, () => this.request(job));
    } else {
      this.fail(job, 'download_failed');
    }
  }

  /** Loopback is too quick to watch or to cut, so the reply is taken in piece by piece. */
  private receive(job: Job, rest: Uint8Array): void {
    this.step(this.robot.memory.controls.downloadMs / DOWNLOAD_STEPS, () => {
      const { size } = job.order;
      const piece = rest.subarray(0, Math.ceil(size / DOWNLOAD_STEPS));
      job.received = Buffer.concat([job.received, piece]);
      if (piece.length < rest.length && job.received.length < size) {
        job.progressPct = Math.floor((DOWNLOADED_PCT * job.received.length) / size);
        this.sendProgress(job);
        this.receive(job, rest.subarray(piece.length));
      } else if (
        job.received.length === size &&
        bytesToHex(sha256(job.received)) === job.order.sha256
      ) {
        job.state = 'installing';
        this.write(job, DOWNLOADED_PCT + 10);
      } else {
        this.fail(job, 'bad_hash');
      }
    });
  }

  private write(job: Job, progressPct: number): void {
    job.progressPct = progressPct;
    this.sendProgress(job);
    this.step(INSTALL_STEP_MS, () => {
      if (progressPct < INSTALLED_PCT) {
        this.write(job, progressPct + 10);
      } else {
        this.finish(job);
      }
    });
  }

  private finish(job: Job): void {
    const { robot } = this;
    const { jobId, version } = job.order;
    const { failUpdate, keepOldVersion } = robot.memory.controls;
    robot.adjust({ failUpdate: false, keepOldVersion: false });
    if (failUpdate) {
      this.fail(job, 'install_failed');
      return;
    }
    robot.remember(
      keepOldVersion
        ? { endedJob: { jobId, progressPct: job.progressPct, error: 'old_version' } }
        : { endedJob: { jobId, progressPct: 100 }, firmwareVersion: version },
    );
    robot.restart();
  }

  private fail({ order, progressPct }: Job, error: string): void {
    const endedJob = { jobId: order.jobId, progressPct, error };
    this.stopStep();
    this.job = undefined;
    this.robot.remember({ endedJob });
    this.sendOutcome(endedJob);
  }

  /** Success has no message of its own: a report with the new version says it. */
  private sendOutcome(job: EndedJob): void {
    const { robot } = this;
    robot.uplink.send(
      job.error ? { type: 'install_progress', state: 'failed', ...job } : robot.report(),
    );
  }

  private sendProgress({ order, state, progressPct }: Job): void {
    this.robot.uplink.send({ type: 'install_progress', jobId: order.jobId, state, progressPct });
  }

  private step(ms: number, run: () => void): void {
    this.cancelStep = this.robot.timers.after(ms, run);
  }

  private stopStep(): void {
    this.cancelStep?.();
    this.cancelStep = undefined;
  }
}
