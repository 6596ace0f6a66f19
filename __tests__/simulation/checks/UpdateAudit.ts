/** Promise B for one robot's firmware job: its end is told, and is true. */
import { isRunning } from '../../../protocol/records';
import { jobAsKnown } from '../../../src/account/FirmwareUpdates';
import { taskKey } from '../../../src/account/tasks/types';
import type { News } from '../../../src/account/Toasts';
import type { RobotSession } from '../../../src/robot/RobotSession';
import type { App } from '../world/App';
import { NEW_VERSION } from '../world/household';
import type { World } from '../world/World';
import type { Ledger } from './Ledger';

export class UpdateAudit {
  private result?: News;
  private sawRunning = false;

  constructor(
    private readonly world: World,
    private readonly app: App,
    private readonly ledger: Ledger,
  ) {}

  check(robot: RobotSession): void {
    const job = jobAsKnown(robot);
    if (!job) {
      return;
    }
    const result = this.app.news(robot.id).find(news => news.startsWith('update'));
    const { status } = robot.status.latest.value ?? {};
    const isCardInView = this.app.audit.writes.isOpen(taskKey('update', robot.id));
    if (job.state === 'done' && this.ledger.firmwareVersion !== NEW_VERSION) {
      this.broken('shows an update as done that the robot has not installed');
    } else if (job.state !== 'done' && status?.firmwareVersion === NEW_VERSION) {
      this.broken(`shows an update as ${job.state} beside the version that it installed`);
    } else if (result && (result === 'updateDone') !== (job.state === 'done')) {
      this.broken(`says ${result} of a job that it shows as ${job.state}`);
    } else if (result && isRunning(job)) {
      this.broken(`says ${result} of a job that still runs`);
    } else if (this.sawRunning && !isRunning(job) && !result && !isCardInView) {
      this.broken('saw an update end, and told nothing');
    }
    if (result && result !== this.result) {
      this.world.trace(this.app.name, () => `TELLS ${robot.id} ${result}`);
      this.world.count(result === 'updateDone' ? 'update told as done' : 'update told as failed');
      if (job.error === 'stalled') {
        this.world.count('update stalled');
      } else if (job.state !== robot.device.value.firmwareJob?.state) {
        this.world.count('update confirmed by the robot alone');
      }
    }
    this.result = result;
    this.sawRunning = isRunning(job);
  }

  private broken(what: string): void {
    this.world.violate('B', `${this.app.name} ${what} (${this.ledger.id})`);
  }
}
