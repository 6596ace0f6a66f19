/** One run of the app: the real `Account`, on ports that lead into the simulated world. */
import type { Dial, PeerEvents } from '../../../protocol/sockets';
import { Account } from '../../../src/account/Account';
import type { AccountCache, CachedAccount } from '../../../src/account/AccountCache';
import type { News } from '../../../src/account/Toasts';
import type { NetworkType } from '../../../src/platform/connectivity';
import type { Secrets } from '../../../src/platform/keychain';
import type { RobotSession } from '../../../src/robot/RobotSession';
import { Observable } from '../../../src/utils/Observable';
import { Audit } from '../checks/Audit';
import type { Backend } from './Backend';
import { httpTransport } from './http';
import type { Phone } from './Phone';
import { Process } from './Process';
import { Radio } from './Radio';
import type { Robot } from './Robot';
import { openSocket } from './socket';
import type { World } from './World';

type Launch = { secrets: Secrets; cache: AccountCache; cached: CachedAccount };

export class App {
  readonly name: string;
  readonly process: Process;
  readonly account: Account;
  readonly audit: Audit;
  readonly network: Observable<NetworkType>;
  private readonly foreground = new Observable(true);
  private readonly radio: Radio;
  private away?: { cancelSuspension: () => void };

  constructor(
    private readonly world: World,
    phone: Phone,
    backend: Backend,
    robots: Robot[],
    { secrets, cache, cached }: Launch,
  ) {
    const process = new Process(world);
    this.name = phone.name;
    this.process = process;
    this.network = new Observable(phone.network);
    const audit = new Audit(world, this, backend, robots);
    this.audit = audit;
    this.radio = new Radio(world, {
      path: phone.radio,
      process,
      robots,
      sent: (robot, message) => audit.sentOverBluetooth(robot, message),
      heard: (robot, message, isTaken) => audit.heardOverBluetooth(robot, message, isTaken),
    });
    const dial: Dial = ({ receive, closed }) => {
      const events: PeerEvents = {
        receive: json => {
          audit.heardLive(JSON.parse(json));
          receive(json);
        },
        closed: (code, reason) => {
          audit.socketClosed(code, reason);
          closed(code, reason);
        },
      };
      return openSocket(world, phone.internet, { process, events }, () => ({
        process: backend.process,
        accept: peer => backend.acceptPhone(phone.name, peer),
      }));
    };

    this.account = new Account(secrets, cached, {
      clock: process,
      transport: httpTransport(world, {
        phone,
        caller: process,
        backend,
        witness: request => audit.requested(request),
      }),
      dial,
      bluetooth: this.radio,
      foreground: this.foreground,
      network: this.network,
      cache,
      saveSecrets: saved => (phone.secrets = saved),
      clearSecrets: () => (phone.secrets = null),
      defaultName: serial => serial,
      notify: () => undefined,
      // The process runs on, so that whatever it still stores or sends is seen.
      onEnded: end => {
        audit.leaving.ended(end);
        phone.app = undefined;
      },
    });
    audit.launched(cached);
    this.account.start();
  }

  /** The robot whose screens show. Null until the account has loaded, and once none is left. */
  get active(): RobotSession | null {
    return this.account.sessions.active.value;
  }

  get inFront(): boolean {
    return this.foreground.value;
  }

  /** The owner can touch the screen. */
  get isUsable(): boolean {
    return this.inFront && !this.process.suspended;
  }

  robot(deviceId: string): RobotSession | undefined {
    return this.account.sessions.find(deviceId);
  }

  /** What the toasts say of the robot with this id or serial. */
  news(about: string): News[] {
    return this.account.toasts.queue.value.flatMap(toast =>
      toast.kind === 'news' && toast.key.endsWith(about) ? toast.news : [],
    );
  }

  leave(): void {
    const { world, process } = this;
    world.trace(this.name, () => 'goes to the background');
    this.audit.link.left();
    process.run(() => this.foreground.set(false));
    const cancelSuspension = process.after(world.random.between(1, 8000), () => {
      world.trace(this.name, () => 'is suspended');
      process.suspend();
    });
    this.away = { cancelSuspension };
  }

  /** The system promises no order between the news that the app is back and its overdue timers. */
  resume(): void {
    const { world, process, away } = this;
    if (!away) {
      return;
    }
    this.away = undefined;
    away.cancelSuspension();
    const comeBack = (): void => {
      world.trace(this.name, () => 'comes to the front');
      this.audit.resumed();
      this.foreground.set(true);
    };
    if (process.suspended && world.random.chance(0.5)) {
      process.runFirst(comeBack);
    } else {
      process.run(comeBack);
    }
    process.wake(world.random.chance(0.3));
  }

  kill(): void {
    this.process.kill();
    this.radio.release();
  }
}
