/** One run of the app: the real `Account`, on ports that lead into the simulated world. */
import type { Dial } from '../../../protocol/sockets';
import { Account } from '../../../src/account/Account';
import type { AccountCache, CachedAccount } from '../../../src/account/AccountCache';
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

export class App {
  readonly name: string;
  readonly process: Process;
  readonly account: Account;
  readonly audit: Audit;
  readonly hasNetwork: Observable<boolean>;
  private readonly foreground = new Observable(true);
  private readonly radio: Radio;
  private away?: { cancelSuspension: () => void };

  constructor(
    private readonly world: World,
    phone: Phone,
    backend: Backend,
    robot: Robot,
    { cache, cached }: { cache: AccountCache; cached: CachedAccount },
  ) {
    const process = new Process(world);
    this.name = phone.name;
    this.process = process;
    this.hasNetwork = new Observable(phone.hasNetwork);
    const audit = new Audit(world, this, robot.ledger, backend.store);
    this.audit = audit;
    this.radio = new Radio(world, {
      path: phone.radio,
      process,
      robot,
      sent: message => audit.sentOverBluetooth(message),
      heard: (message, isTaken) => audit.heardOverBluetooth(message, isTaken),
    });
    const dial: Dial = ({ receive, closed }) => {
      const hear = (json: string): void => {
        audit.heardLive(JSON.parse(json));
        receive(json);
      };
      return openSocket(
        world,
        phone.internet,
        { process, events: { receive: hear, closed } },
        () => ({
          process: backend.process,
          accept: peer => backend.relay.phones.accept(peer),
        }),
      );
    };

    this.account = new Account(phone.secrets, cached, {
      clock: process,
      transport: httpTransport(world, {
        phone,
        caller: process,
        backend,
        witness: (route, body) => audit.requested(route, body),
      }),
      dial,
      bluetooth: this.radio,
      foreground: this.foreground,
      hasNetwork: this.hasNetwork,
      cache,
      saveSecrets: secrets => (phone.secrets = secrets),
      defaultName: serial => serial,
      notify: () => undefined,
      onEnded: () => {
        throw new Error('No schedule ends the sign-in');
      },
    });
    audit.launched(cached);
    this.account.start();
  }

  /** Undefined until the device list has loaded, and after an unbind. */
  get robot(): RobotSession | undefined {
    return this.account.sessions.all.value[0];
  }

  get inFront(): boolean {
    return this.foreground.value;
  }

  /** The owner can touch the screen. */
  get isUsable(): boolean {
    return this.inFront && !this.process.suspended;
  }

  leave(): void {
    const { world, process } = this;
    world.trace(this.name, () => 'goes to the background');
    this.audit.left();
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
