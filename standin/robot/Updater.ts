/** Downloads a firmware image, checks its hash, installs it and restarts. */
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { downloadToken } from '../../protocol/keys';
import type { Install, InstallProgress } from '../../protocol/sockets';
import type { StandInRobot } from './StandInRobot';

// Loopback is too quick to watch, so the stand-in takes this long over each tenth.
const STEP_MS = 150;

export class Updater {
  private jobId?: string;

  constructor(private readonly robot: StandInRobot) {}

  install(order: Install): void {
    if (this.jobId !== order.jobId) {
      this.jobId = order.jobId;
      this.run(order).catch(() => this.tell(order, 'failed', 0, 'download_failed'));
    }
  }

  private async run(order: Install): Promise<void> {
    const { robot } = this;
    this.tell(order, 'downloading', 0);
    const image = await robot.ports.download(order.jobId, downloadToken(robot.memory, order.jobId));
    await this.advance(order, 'downloading', 10, 50);
    if (image.length !== order.size || bytesToHex(sha256(image)) !== order.sha256) {
      return this.tell(order, 'failed', 50, 'bad_hash');
    }
    await this.advance(order, 'installing', 60, 90);

    const { failUpdate, keepOldVersion } = robot.controls;
    robot.adjust({ failUpdate: false, keepOldVersion: false });
    if (failUpdate) {
      return this.tell(order, 'failed', 90, 'install_failed');
    }
    if (!keepOldVersion) {
      robot.remember({ firmwareVersion: order.version });
    }
    robot.restart();
  }

  private async advance(
    order: Install,
    state: InstallProgress['state'],
    from: number,
    to: number,
  ): Promise<void> {
    // A restart replaces the updater and a retry replaces the job: this run must then stop for good.
    const isCurrent = (): boolean => this.robot.updater === this && this.jobId === order.jobId;
    for (let percent = from; percent <= to; percent += 10) {
      this.tell(order, state, percent);
      await new Promise<void>(resume => isCurrent() && this.robot.after(STEP_MS, resume));
    }
  }

  private tell(
    { jobId }: Install,
    state: InstallProgress['state'],
    progressPct: number,
    error?: string,
  ): void {
    this.robot.uplink.send({ type: 'install_progress', jobId, state, progressPct, error });
  }
}
