/** Passes what one run of the app hears of one robot to the audits of that robot. */
import type { RobotMessage } from '../../../protocol/bluetooth';
import type { Ack, Report } from '../../../protocol/commands';
import type { Device } from '../../../protocol/records';
import type { Presence } from '../../../protocol/sockets';
import type { RobotCache } from '../../../src/robot/robotCache';
import type { App } from '../world/App';
import type { Reply } from '../world/Router';
import type { World } from '../world/World';
import type { Ledger } from './Ledger';
import { SettingsAudit } from './SettingsAudit';
import { StatusAudit } from './StatusAudit';
import { UpdateAudit } from './UpdateAudit';

export class RobotAudit {
  readonly settings: SettingsAudit;
  readonly status: StatusAudit;
  private readonly update: UpdateAudit;

  constructor(
    private readonly world: World,
    private readonly app: App,
    private readonly ledger: Ledger,
  ) {
    this.settings = new SettingsAudit(world, app, ledger);
    this.status = new StatusAudit(world, app, ledger);
    this.update = new UpdateAudit(world, app, ledger);
  }

  launched(cached: RobotCache | null | undefined): void {
    this.settings.heardSnapshot(cached?.snapshot);
    this.status.launched(cached);
  }

  check(): void {
    const robot = this.app.robot(this.ledger.id);
    if (robot) {
      this.settings.check(robot);
      this.status.check(robot);
      this.update.check(robot);
    }
  }

  heardRecord({ settings, lastSeenAt }: Device): void {
    this.settings.heardSnapshot(settings);
    this.status.toldSeen(lastSeenAt);
  }

  heardOverBluetooth(message: RobotMessage): void {
    if (message.type === 'unlocked') {
      this.world.trace(this.app.name, () => `Bluetooth to ${this.ledger.id} is up`);
      this.heardReport(message.report, 0);
    } else if (message.type === 'report') {
      this.heardReport(message, 0);
    } else if (message.type === 'ack') {
      this.heardAck(message);
    }
  }

  heardPresence(presence: Presence): void {
    const { id } = this.ledger;
    const { online, lastReport, snapshot, lastSeenAt } = presence;
    this.world.trace(
      this.app.name,
      () => `is told: ${id} ${online ? 'online' : 'offline'}, revision ${snapshot?.revision}`,
    );
    if (lastReport && this.status.isNews(lastReport.report)) {
      this.world.count("offline robot's status from the backend");
    }
    const aged = online ?? lastReport;
    if (aged) {
      this.heardReport(aged.report, aged.ageMs);
    }
    this.status.toldSeen(lastSeenAt);
    this.settings.heardSnapshot(snapshot);
  }

  /** `part` is what follows the device's id in the request's path. */
  requested(part: string | undefined, body: any): void {
    if (part === 'commands') {
      this.settings.sent(body, 'internet');
    } else if (part === 'settings') {
      this.world.count('snapshot uploaded');
    } else if (part === 'robot-info') {
      this.status.uploaded(body);
    }
  }

  answered(part: string | undefined, body: any, { status, data }: Reply): void {
    if (part === 'commands' && status === 200) {
      this.heardAck(data);
    } else if (part === 'commands' && status === 429) {
      this.settings.turnedAway(body);
    }
  }

  private heardAck(ack: Ack): void {
    this.status.toldSeen(this.world.wallTime);
    this.settings.heardAck(ack);
  }

  private heardReport(report: Report, ageMs: number): void {
    this.status.heardReport(report, ageMs);
    this.settings.heardSnapshot(report.snapshot);
  }
}
