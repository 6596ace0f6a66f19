/**
 * Holds one run of the app to the promises after every event. The audits read only what a screen
 * reads, and judge it by the ledger, the store and the messages that entered and left the app.
 */
import type { PhoneMessage, RobotMessage } from '../../../protocol/bluetooth';
import type { Ack, Report } from '../../../protocol/commands';
import type { Device } from '../../../protocol/records';
import type { LiveEvent, Presence } from '../../../protocol/sockets';
import type { CachedAccount } from '../../../src/account/AccountCache';
import type { App } from '../world/App';
import { ROUTES } from '../world/Backend';
import { DEVICE } from '../world/household';
import type { Reply, Witness } from '../world/http';
import type { Store } from '../world/Store';
import type { World } from '../world/World';
import { ActionAudit } from './ActionAudit';
import type { Ledger } from './Ledger';
import { LinkAudit } from './LinkAudit';
import { RecordAudit } from './RecordAudit';
import { SettingsAudit } from './SettingsAudit';
import { StatusAudit } from './StatusAudit';

export class Audit {
  readonly settings: SettingsAudit;
  readonly status: StatusAudit;
  readonly link: LinkAudit;
  readonly record: RecordAudit;
  readonly actions: ActionAudit;

  constructor(
    private readonly world: World,
    private readonly app: App,
    ledger: Ledger,
    store: Store,
  ) {
    this.settings = new SettingsAudit(world, app, ledger);
    this.status = new StatusAudit(world, app, ledger);
    this.link = new LinkAudit(world, app);
    this.record = new RecordAudit(world, app, ledger, store);
    this.actions = new ActionAudit(world, app, ledger, store);
  }

  launched({ robots }: CachedAccount): void {
    const { deviceList, sessions } = this.app.account;
    const cached = robots.get(DEVICE.id);
    this.settings.heardSnapshot(cached?.snapshot);
    this.status.launched(cached);
    // A list that an edit has outdated is rightly dropped, so only those that are taken count.
    let held: Device | undefined;
    const hearRecord = (): void => {
      const [device] = deviceList.devices;
      this.settings.heardSnapshot(device?.settings);
      this.status.toldSeen(device?.lastSeenAt);
      this.actions.recordChanged(held, device);
      held = device;
    };
    hearRecord();
    deviceList.data.subscribe(hearRecord);
    // A presence that came before the first list waits for it.
    sessions.all.subscribe(([robot]) => this.heardPresence(robot?.presence.value));
  }

  check(): void {
    const { process, robot } = this.app;
    if (!process.hasRun) {
      return;
    }
    process.hasRun = false;
    if (robot) {
      this.settings.check(robot);
      this.status.check(robot);
    }
    this.link.check();
    this.record.check();
    this.actions.check();
  }

  left(): void {
    this.link.left();
  }

  resumed(): void {
    this.settings.resumed();
    this.link.resumed();
  }

  sentOverBluetooth(message: PhoneMessage): void {
    if (message.type === 'set' || message.type === 'query') {
      this.link.sentOverBluetooth();
      this.settings.sent(message, 'bluetooth');
    } else if (message.type === 'factory_reset') {
      this.actions.sentReset();
    }
  }

  heardOverBluetooth(message: RobotMessage, isTaken: boolean): void {
    this.link.heardOverBluetooth();
    if (!isTaken) {
      return;
    }
    if (message.type === 'unlocked') {
      this.world.trace(this.app.name, () => 'Bluetooth is up');
      this.heardReport(message.report, 0);
    } else if (message.type === 'report') {
      this.heardReport(message, 0);
    } else if (message.type === 'ack') {
      this.heardAck(message);
    }
  }

  heardLive(event: LiveEvent): void {
    this.world.trace(this.app.name, () => `← live ${event.type}`);
    this.link.heard(event);
    if (event.type === 'ready') {
      event.robots.forEach(presence => this.heardPresence(presence));
    } else if (event.type === 'presence') {
      this.heardPresence(event.presence);
    } else if (event.type === 'firmware') {
      this.record.heardJob(event.job);
    }
  }

  requested(route: string, body: any): Witness {
    const action = this.actions.requested(route, body);
    if (route === ROUTES.command) {
      this.settings.sent(body, 'internet');
    } else if (route === ROUTES.settings) {
      this.world.count('snapshot uploaded');
    } else if (route === ROUTES.robotInfo) {
      this.status.uploaded(body);
    }
    const ended = (reply: Reply): void => {
      const { status, data } = reply;
      action?.ended(reply);
      if (status === 0 || status === 502) {
        this.link.requestFailed();
      } else if (route === ROUTES.command && status === 200) {
        this.heardAck(data);
      } else if (route === ROUTES.command && status === 429) {
        this.settings.turnedAway(body);
      } else if (route.includes('/firmware') && status === 200) {
        this.record.heardJob(data);
      }
    };
    return { landed: action?.landed, ended };
  }

  private heardAck(ack: Ack): void {
    this.status.toldSeen(this.world.wallTime);
    this.settings.heardAck(ack);
  }

  private heardReport(report: Report, ageMs: number): void {
    this.status.heardReport(report, ageMs);
    this.settings.heardSnapshot(report.snapshot);
  }

  private heardPresence(presence: Presence | null | undefined): void {
    if (!presence || !this.app.robot) {
      return;
    }
    const { online, lastReport, snapshot, lastSeenAt } = presence;
    this.world.trace(
      this.app.name,
      () => `is told: robot ${online ? 'online' : 'offline'}, revision ${snapshot?.revision}`,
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
}
