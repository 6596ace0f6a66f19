/** The phone's Bluetooth adapter, for one run of the app. */
import type { PhoneMessage, RobotMessage } from '../../../protocol/bluetooth';
import { Reassembler } from '../../../protocol/framing';
import type {
  BluetoothAdapter,
  BluetoothChannel,
  ChannelListener,
  ScanOptions,
} from '../../../src/platform/bluetooth/BluetoothAdapter';
import { Observable } from '../../../src/utils/Observable';
import { Problem } from '../../../src/utils/problem';
import { wait } from '../../../src/utils/waiting';
import type { Path } from './Path';
import type { Process } from './Process';
import type { Robot } from './Robot';
import type { World } from './World';

type Ends = {
  path: Path;
  process: Process;
  robots: Robot[];
  /** For the checks: each message that the app writes, and each that it gets. */
  sent: (robot: Robot, message: PhoneMessage) => void;
  heard: (robot: Robot, message: RobotMessage, isTaken: boolean) => void;
};

const MTUS = [23, 185, 185, 185, 517, 517];
const CONNECT_MS = 8000;
const ADVERTISING_MS = 1500;

/** Gathers packets into whole messages, which are what a path loses, repeats and reorders. */
function gather<T>(onMessage: (message: T, packets: Buffer[]) => void): (packet: Buffer) => void {
  const reassembler = new Reassembler();
  const packets: Buffer[] = [];
  return packet => {
    packets.push(packet);
    const json = reassembler.push(packet);
    if (json !== null) {
      onMessage(JSON.parse(json), packets.splice(0));
    }
  };
}

export class Radio implements BluetoothAdapter {
  readonly state = new Observable('on');
  private readonly channels: BluetoothChannel[] = [];

  constructor(
    private readonly world: World,
    private readonly ends: Ends,
  ) {}

  async ensureReady(): Promise<void> {}

  async scan({ ms, signal, onResult }: ScanOptions): Promise<void> {
    await Promise.all(
      this.ends.robots.map(async robot => {
        if (await this.waitForRobot(robot, ms, signal)) {
          onResult({ peripheralId: robot.id, name: robot.serial, rssi: -50 });
        }
      }),
    );
  }

  async connect(peripheralId: string, signal: AbortSignal): Promise<BluetoothChannel> {
    const robot = this.ends.robots.find(({ id }) => id === peripheralId) as Robot;
    if (!(await this.waitForRobot(robot, CONNECT_MS, signal))) {
      throw new Problem('out_of_reach');
    }
    const channel = this.open(robot);
    this.channels.push(channel);
    return channel;
  }

  /** The system ends a dead app's connections. */
  release(): void {
    this.channels.forEach(channel => channel.close());
  }

  private async waitForRobot(robot: Robot, ms: number, signal: AbortSignal): Promise<boolean> {
    const { path, process } = this.ends;
    for (let left = ms, pause = this.world.random.between(50, ADVERTISING_MS); left > 0;) {
      await wait(process, { signal, ms: pause });
      if (path.up && robot.process.alive) {
        return true;
      }
      left -= pause;
      pause = Math.min(left, 2 * ADVERTISING_MS);
    }
    return false;
  }

  private open(robot: Robot): BluetoothChannel {
    const { world } = this;
    const { path, process, sent, heard } = this.ends;
    const { ledger, process: robotProcess } = robot;
    const mtu = world.random.pick(MTUS);
    let listener: ChannelListener | undefined;
    let unlocked = false;
    let isClosed = false;

    const dropped = (): void => {
      path.onDown.delete(dropped);
      world.after(world.random.between(1, 4000), () =>
        process.run(() => listener?.onClosed(new Problem('disconnected'))),
      );
    };
    const receive = (message: RobotMessage, packets: Buffer[]): void => {
      // The app takes the first `unlocked`, and what follows it.
      const isTaken = message.type === 'unlocked' ? !unlocked : unlocked;
      if (listener) {
        unlocked ||= isTaken;
        heard(robot, message, isTaken);
      }
      packets.forEach(packet => listener?.onPacket(packet));
    };
    const robotEnd = robot.standIn.acceptBluetooth({
      mtu: () => mtu,
      dropped,
      notify: gather<RobotMessage>((message, packets) => {
        ledger.sending(message);
        path.carry(() => process.run(() => receive(message, packets)));
      }),
    });
    const write = gather<PhoneMessage>((message, packets) => {
      const deliver = (arrived: Buffer[]): void =>
        robotProcess.run(() =>
          ledger.receiving(message, () => arrived.forEach(packet => robotEnd.write(packet))),
        );
      sent(robot, message);
      // A lost message is one that breaks off, which leaves the robot with its beginning.
      path.carry(
        () => deliver(packets),
        () => deliver(packets.slice(0, -1)),
      );
    });
    path.onDown.add(dropped);

    return {
      peripheralId: robot.id,
      mtu,
      listen: given => (listener = given),
      write: async packet => write(packet),
      close: () => {
        if (isClosed) {
          return;
        }
        isClosed = true;
        world.trace(path.name, () => `to ${robot.id} is closed`);
        if (listener && robotEnd.silent) {
          world.count('silent Bluetooth closed');
        }
        listener = undefined;
        // What is already in the air can still reach the robot.
        world.after(world.random.between(1, 4000), () => robotEnd.close());
      },
    };
  }
}
