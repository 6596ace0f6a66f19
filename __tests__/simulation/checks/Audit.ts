/**
 * Holds one run of the app to the promises after every event. The audits read only what a screen
 * reads, and judge it by the ledgers, the store and the messages that entered and left the app.
 */
import type { PhoneMessage, RobotMessage } from '../../../protocol/bluetooth';
import type { AccountState } from '../../../protocol/records';
import { ACCOUNT_DELETED, type LiveEvent } from '../../../protocol/sockets';
import type { CachedAccount } from '../../../src/account/AccountCache';
import type { App } from '../world/App';
import type { Backend } from '../world/Backend';
import type { Witness } from '../world/http';
import type { Robot } from '../world/Robot';
import type { Reply, Request } from '../world/Router';
import type { World } from '../world/World';
import { LeavingAudit } from './LeavingAudit';
import { LinkAudit } from './LinkAudit';
import { RevisionAudit } from './RevisionAudit';
import { RobotAudit } from './RobotAudit';
import { WriteAudit } from './WriteAudit';

export class Audit {
  /** By device id. */
  readonly robots: Record<string, RobotAudit> = {};
  readonly link: LinkAudit;
  readonly revision: RevisionAudit;
  readonly writes: WriteAudit;
  readonly leaving: LeavingAudit;

  constructor(
    private readonly world: World,
    private readonly app: App,
    backend: Backend,
    robots: Robot[],
  ) {
    robots.forEach(({ id, ledger }) => (this.robots[id] = new RobotAudit(world, app, ledger)));
    this.link = new LinkAudit(world, app);
    this.revision = new RevisionAudit(world, app);
    this.writes = new WriteAudit(world, app, backend.store);
    this.leaving = new LeavingAudit(world, app, backend, robots);
  }

  launched(cached: CachedAccount): void {
    Object.entries(this.robots).forEach(([id, audit]) => audit.launched(cached.robots.get(id)));
    this.heardAccount(cached.data);
  }

  check(): void {
    const { process } = this.app;
    if (!process.hasRun) {
      return;
    }
    process.hasRun = false;
    for (const id in this.robots) {
      this.robots[id].check();
    }
    this.leaving.check();
    if (!this.leaving.isEnding) {
      this.link.check();
      this.revision.check();
      this.writes.check();
    }
  }

  resumed(): void {
    Object.values(this.robots).forEach(({ settings }) => settings.resumed());
    this.link.resumed();
    this.leaving.resumed();
  }

  sentOverBluetooth(robot: Robot, message: PhoneMessage): void {
    if (message.type === 'set' || message.type === 'query') {
      this.link.sentOverBluetooth(robot.id);
      this.robots[robot.id].settings.sent(message, 'bluetooth');
    } else if (message.type === 'factory_reset') {
      this.leaving.sentReset(robot);
    }
  }

  heardOverBluetooth({ id }: Robot, message: RobotMessage, isTaken: boolean): void {
    this.link.heardOverBluetooth(id);
    if (isTaken) {
      this.robots[id].heardOverBluetooth(message);
    }
  }

  heardLive(event: LiveEvent): void {
    this.world.trace(this.app.name, () => `← live ${event.type}`);
    this.link.heard(event);
    this.heardAccount('account' in event ? event.account : null);
    if (event.type === 'ready') {
      event.robots.forEach(presence => this.robots[presence.deviceId].heardPresence(presence));
    } else if (event.type === 'presence') {
      this.robots[event.presence.deviceId].heardPresence(event.presence);
    }
  }

  socketClosed(code?: number, reason?: string): void {
    this.world.trace(this.app.name, () => `← live closed ${code ?? ''} ${reason ?? ''}`);
    if (reason === ACCOUNT_DELETED) {
      this.leaving.heardOfDeletion();
    }
  }

  requested(request: Request): Witness {
    const { path, body } = request;
    const [, , deviceId, part] = path.split('/');
    const robot: RobotAudit | undefined = this.robots[deviceId];
    const write = this.writes.requested(request);
    robot?.requested(part, body);
    const ended = (reply: Reply): void => {
      const { status, data } = reply;
      robot?.answered(part, body, reply);
      if (write) {
        this.writes.answered(write, reply);
      }
      if (status === 0 || status === 502) {
        this.link.requestFailed();
      } else if (data?.accountDeleted || (status === 200 && write?.kind === 'deleteAccount')) {
        this.leaving.heardOfDeletion();
      } else if (status === 200) {
        this.heardAccount(path === '/account' ? data : data?.account);
      }
    };
    return { write, ended };
  }

  /** A state with a lower revision is rightly dropped, with the settings in it. */
  private heardAccount(account: AccountState | null | undefined): void {
    if (account && this.revision.heard(account)) {
      account.devices.forEach(device => this.robots[device.id].heardRecord(device));
    }
  }
}
