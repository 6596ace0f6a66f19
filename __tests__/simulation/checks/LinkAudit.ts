/** Promise A for the links: once there is cause to doubt one, it must answer or be given up. */
import type { LiveEvent } from '../../../protocol/sockets';
import type { App } from '../world/App';
import type { World } from '../world/World';

const DOUBT_MS = 5000;
const BLUETOOTH_DOUBT_MS = 6000;
const LONG_ABSENCE_MS = 15_000;
const SLACK_MS = 3;

export class LinkAudit {
  /** On the phone's clock: by then the socket must have answered, or be given up. */
  private doubt?: { until: number; cause: string };
  /** After a long absence, only a new socket's word is current. */
  private outdated = false;
  private leftAt = 0;
  /** By robot, on the phone's clock: the first command that Bluetooth has carried nothing since. */
  private readonly unansweredSince = new Map<string, number>();

  constructor(
    private readonly world: World,
    private readonly app: App,
  ) {}

  left(): void {
    this.leftAt = this.world.now;
  }

  resumed(): void {
    this.unansweredSince.forEach((_, id, since) => since.set(id, this.app.process.now()));
    if (this.world.now - this.leftAt < LONG_ABSENCE_MS) {
      this.beginDoubt('coming back to the front');
    } else {
      this.world.count('resumed after a long absence');
      this.outdated = true;
    }
  }

  requestFailed(): void {
    this.beginDoubt('a failed request');
  }

  heard({ type }: LiveEvent): void {
    if (type === 'ready' || type === 'pong') {
      this.doubt = undefined;
    }
    this.outdated &&= type !== 'ready';
  }

  sentOverBluetooth(deviceId: string): void {
    this.unansweredSince.set(
      deviceId,
      this.unansweredSince.get(deviceId) ?? this.app.process.now(),
    );
  }

  heardOverBluetooth(deviceId: string): void {
    this.unansweredSince.delete(deviceId);
  }

  check(): void {
    this.checkSocket();
    this.checkBluetooth();
  }

  private checkBluetooth(): void {
    const { app } = this;
    this.unansweredSince.forEach((since, deviceId) => {
      const isOverdue = app.process.now() - since > BLUETOOTH_DOUBT_MS + SLACK_MS;
      if (isOverdue && app.isUsable && app.robot(deviceId)?.connection.value) {
        this.world.violate(
          'A',
          `${app.name} still trusts Bluetooth that is silent since a command`,
        );
      }
    });
  }

  private checkSocket(): void {
    const { app, doubt, world } = this;
    const isUp = app.account.backend.status.value === 'up';
    if (!isUp && app.account.sessions.all.value.some(({ link }) => link === 'wifi')) {
      world.violate('A', `${app.name} shows Wi-Fi with no word from the backend`);
    } else if (!isUp && doubt) {
      world.count('doubted socket given up');
      this.doubt = undefined;
    } else if (isUp && this.outdated) {
      world.violate('A', `${app.name} still trusts a socket from before a long absence`);
    } else if (doubt && app.isUsable && app.process.now() > doubt.until + SLACK_MS) {
      world.violate('A', `${app.name} still trusts a socket that is silent since ${doubt.cause}`);
    }
  }

  private beginDoubt(cause: string): void {
    const { account, process } = this.app;
    if (!this.doubt && account.backend.status.value === 'up') {
      this.doubt = { until: process.now() + DOUBT_MS, cause };
      process.after(DOUBT_MS + 2 * SLACK_MS, () => undefined);
    }
  }
}
