/** Does for a simulated app what BluetoothKeeper and Connection do on a phone. */
import { RobotMessage, type PhoneMessage } from '../../../protocol/bluetooth';
import type { Cancel } from '../../../protocol/clock';
import { parseJson } from '../../../protocol/fields';
import { Reassembler, toPackets } from '../../../protocol/framing';
import { phoneAnswer } from '../../../protocol/keys';
import { PROTOCOL_VERSION } from '../../../protocol/limits';
import type { Snapshot } from '../../../protocol/settings';
import type { BluetoothSession } from '../../../standin/robot/BluetoothSession';
import type { App } from './App';
import { OWNER_KEY } from './household';
import type { Path } from './Path';
import type { Robot } from './Robot';
import type { World } from './World';

type Connection = {
  robotEnd: BluetoothSession;
  mtu: number;
  unlocked: boolean;
  heldWhenAsked?: Snapshot | null;
};

const HANDSHAKE_MS = 4000;
const MTUS = [23, 185, 185, 517];

export class BluetoothLink {
  private connection?: Connection;
  private cancelTimer?: Cancel;

  constructor(
    private readonly world: World,
    private readonly path: Path,
    private readonly robot: Robot,
    private readonly app: App,
  ) {}

  /** Connects soon, if the app is in front by then. */
  seek(): void {
    if (!this.connection) {
      this.countDown(this.world.random.between(100, 2500), () => this.connect());
    }
  }

  close(): void {
    const { connection, world } = this;
    this.connection = undefined;
    if (connection) {
      // What is already in the air can still reach the robot.
      world.after(world.random.between(1, 4000), () => connection.robotEnd.close());
    }
    if (connection?.unlocked && this.app.process.alive) {
      world.trace(this.app.name, () => 'Bluetooth ends');
      this.app.session.bluetoothDown();
    }
    this.seek();
  }

  private connect(): void {
    const { world, path, robot, app } = this;
    if (!app.inFront) {
      return;
    }
    if (!path.up || !robot.process.alive) {
      return this.countDown(3000, () => this.connect());
    }
    const mtu = world.random.pick(MTUS);
    const reassembler = new Reassembler();
    const dropped = (): void => {
      path.onDown.delete(dropped);
      world.after(world.random.between(1, 4000), () =>
        app.process.run(() => this.connection === connection && this.close()),
      );
    };
    const robotEnd = robot.standIn.acceptBluetooth({
      mtu: () => mtu,
      dropped,
      notify: packet => {
        const json = reassembler.push(packet);
        return json === null ? undefined : this.notify(connection, json);
      },
    });
    const connection: Connection = { robotEnd, mtu, unlocked: false };
    this.connection = connection;
    path.onDown.add(dropped);
    this.countDown(HANDSHAKE_MS, () => this.close());
    this.write(connection, { type: 'hello', id: 'hello', protocol: PROTOCOL_VERSION });
  }

  private write({ robotEnd, mtu }: Connection, message: PhoneMessage): void {
    const { ledger, process } = this.robot;
    const packets = toPackets(JSON.stringify(message), mtu);
    const deliver = (arrived: typeof packets): void =>
      process.run(() =>
        ledger.receiving(message, () => arrived.forEach(packet => robotEnd.write(packet))),
      );
    // A lost message is one that breaks off, which leaves the robot with its beginning.
    this.path.carry(
      () => deliver(packets),
      () => deliver(packets.slice(0, -1)),
    );
  }

  private notify(connection: Connection, json: string): void {
    const message = parseJson(RobotMessage, json);
    if (!message) {
      throw new Error(`The app cannot read what the robot sent: ${json}`);
    }
    this.robot.ledger.sending(message);
    this.path.carry(() =>
      this.app.process.run(() => this.connection === connection && this.hear(connection, message)),
    );
  }

  private hear(connection: Connection, message: RobotMessage): void {
    const { session, audit, name } = this.app;
    if (message.type === 'identity' && connection.heldWhenAsked === undefined) {
      connection.heldWhenAsked = session.settings.confirmed.value;
      const answer = phoneAnswer(OWNER_KEY, message.challenge);
      this.write(connection, { type: 'unlock', id: 'key', answer, challenge: message.challenge });
    } else if (message.type === 'unlocked' && !connection.unlocked) {
      this.world.trace(name, () => 'Bluetooth is up');
      this.cancelTimer?.();
      connection.unlocked = true;
      audit.heardSnapshot(message.report.snapshot);
      session.bluetoothUp(
        command => {
          audit.sent(command, 'bluetooth');
          this.write(connection, command);
        },
        message.report,
        message.capabilities,
        connection.heldWhenAsked ?? null,
      );
    } else if (message.type === 'ack' && connection.unlocked) {
      audit.heardAck(message);
      session.hearAck(message);
    } else if (message.type === 'report' && connection.unlocked) {
      audit.heardSnapshot(message.snapshot);
      session.hearReport(message);
    }
  }

  private countDown(ms: number, then: () => void): void {
    this.cancelTimer?.();
    this.cancelTimer = this.app.process.after(ms, then);
  }
}
