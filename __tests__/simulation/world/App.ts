/** One run of the app: the real session, socket and toasts, wired as Account and Fleet wire them. */
import type { Ack, Command } from '../../../protocol/commands';
import { HEARTBEAT_MS, ROLLBACK_MS } from '../../../protocol/limits';
import type { Snapshot } from '../../../protocol/settings';
import type { LiveEvent, Presence } from '../../../protocol/sockets';
import { Refusal } from '../../../server/Refusal';
import { toastFailures } from '../../../src/account/toastFailures';
import { Toasts } from '../../../src/account/Toasts';
import { LiveSocket } from '../../../src/api/LiveSocket';
import { RobotSession } from '../../../src/robot/RobotSession';
import { ignore, isUnreachable } from '../../../src/utils/problem';
import { ScreenAudit } from '../checks/ScreenAudit';
import type { Backend } from './Backend';
import { BluetoothLink } from './BluetoothLink';
import { DEVICE } from './household';
import { request } from './http';
import type { Phone } from './Phone';
import { Process } from './Process';
import type { Robot } from './Robot';
import { openSocket } from './socket';
import type { World } from './World';

export class App {
  readonly name: string;
  readonly process: Process;
  readonly session: RobotSession;
  readonly toasts = new Toasts();
  readonly audit: ScreenAudit;
  inFront = true;
  private readonly live: LiveSocket;
  private readonly bluetooth: BluetoothLink;
  private leftAt = 0;

  constructor(
    private readonly world: World,
    private readonly phone: Phone,
    private readonly backend: Backend,
    robot: Robot,
  ) {
    const { storage, internet } = phone;
    const process = new Process(world);
    this.name = phone.name;
    this.process = process;
    this.audit = new ScreenAudit(world, robot.ledger, this);
    [storage.robot?.snapshot, storage.record.settings].forEach(this.audit.heardSnapshot);
    this.session = new RobotSession(storage.record, storage.robot, {
      clock: process,
      relay: command => this.relay(command),
      upload: snapshot => this.upload(snapshot),
      store: cache => (storage.robot = cache),
    });
    this.session.hearPresence(null);
    toastFailures(this.session, this.toasts);

    this.live = new LiveSocket({
      clock: process,
      token: phone.name,
      dial: events =>
        openSocket(world, internet, { process, events }, () => ({
          process: backend.process,
          accept: peer => backend.relay.feed.accept(peer),
        })),
      onEvent: event => this.hear(event),
      onUnauthorized: () => {
        throw new Error('No schedule ends the sign-in');
      },
    });
    this.live.network.watch(network => network !== 'up' && this.session.hearPresence(null));
    this.live.connect();
    this.refresh();
    this.bluetooth = new BluetoothLink(world, phone.radio, robot, this);
    this.bluetooth.seek();
  }

  leave(): void {
    const { world, process } = this;
    world.trace(this.name, () => 'goes to the background');
    this.inFront = false;
    this.leftAt = world.now;
    this.session.settings.setInBackground(true);
    process.after(
      world.random.between(0, ROLLBACK_MS),
      () => this.inFront || this.bluetooth.close(),
    );
    world.after(world.random.between(0, 8000), () => {
      if (!this.inFront && process.alive) {
        world.trace(this.name, () => 'is suspended');
        process.suspend();
      }
    });
  }

  /** The system promises no order between the news that the app is back and its overdue timers. */
  resume(): void {
    const { world, process } = this;
    const moved = (): void => {
      world.trace(this.name, () => 'comes to the front');
      this.inFront = true;
      this.audit.resumed();
      this.session.settings.setInBackground(false);
      this.bluetooth.seek();
      const fresh = this.live.network.value === 'up' && world.now - this.leftAt < HEARTBEAT_MS;
      return fresh ? this.live.probe() : this.live.connect();
    };
    const newsFirst = world.random.chance(0.5);
    process.wake(world.random.chance(0.3), newsFirst ? moved : undefined);
    if (!newsFirst) {
      moved();
    }
  }

  kill(): void {
    this.process.kill();
    this.bluetooth.close();
  }

  private hear(event: LiveEvent): void {
    if (event.type === 'ready') {
      event.robots.forEach(presence => this.hearPresence(presence));
      this.refresh();
    } else if (event.type === 'changed') {
      this.refresh();
    } else if (event.type === 'presence') {
      this.hearPresence(event.presence);
    } else if (event.type === 'pong') {
      this.session.uploadIfAhead();
    }
  }

  private hearPresence(presence: Presence): void {
    const { online, snapshot } = presence;
    this.world.trace(
      this.name,
      () => `is told: robot ${online ? 'online' : 'offline'}, revision ${snapshot?.revision}`,
    );
    [online?.report.snapshot, snapshot].forEach(this.audit.heardSnapshot);
    this.session.hearPresence(presence);
  }

  private refresh(): void {
    this.call(
      async () => this.backend.record,
      record => {
        this.phone.storage.record = record;
        this.audit.heardSnapshot(record.settings);
        this.session.hearRecord(record);
      },
    ).catch(ignore);
  }

  private relay(command: Command): Promise<Ack> {
    const { audit, backend, world, phone } = this;
    audit.sent(command, 'internet');
    const limited = world.random.chance(phone.internet.weather.loss / 3);
    return this.call(
      () =>
        limited
          ? Promise.reject(new Refusal('rate_limited'))
          : backend.relay.gateway.relay(DEVICE.ownerId, DEVICE.id, command),
      ack => audit.heardAck(ack),
      () => audit.turnedAway(command),
    );
  }

  private upload(snapshot: Snapshot): Promise<unknown> {
    this.world.trace(this.name, () => `uploads revision ${snapshot.revision}`);
    this.world.count('snapshot uploaded');
    return this.call(
      () => this.backend.relay.gateway.upload(DEVICE.ownerId, DEVICE.id, snapshot),
      ignore,
    );
  }

  private call<T>(
    handle: () => Promise<T>,
    onReply: (reply: T) => void,
    onLimited?: () => void,
  ): Promise<T> {
    return request({
      path: this.phone.internet,
      caller: this.process,
      server: () => this.backend.process,
      handle,
      onReply,
      onProblem: code =>
        code === 'rate_limited' ? onLimited?.() : isUnreachable(code) && this.live.probe(),
    });
  }
}
