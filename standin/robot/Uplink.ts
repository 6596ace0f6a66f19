/** The robot's socket to the backend, kept up while it has a network. */
import { backoffMs, type Cancel, type Clock } from '../../protocol/clock';
import type { Report } from '../../protocol/commands';
import { parseJson } from '../../protocol/fields';
import { socketAnswer } from '../../protocol/keys';
import { PROTOCOL_VERSION, REQUEST_MS, SILENCE_MS } from '../../protocol/limits';
import { RobotDownstream, type Dial, type Peer, type RobotUpstream } from '../../protocol/sockets';
import type { LinkHost, RobotLink } from './link';
import type { Memory } from './memory';
import type { OwnerAuth } from './OwnerAuth';
import type { Updater } from './Updater';
import type { Wifi } from './Wifi';

type Message<T extends RobotDownstream['type']> = Extract<RobotDownstream, { type: T }>;

type Host = LinkHost & {
  readonly memory: Memory;
  readonly timers: Clock;
  readonly ports: { dial: Dial };
  readonly owner: Pick<OwnerAuth, 'wasUnbound'>;
  readonly wifi: Pick<Wifi, 'hasInternet' | 'backendReached'>;
  readonly updater: Pick<Updater, 'install' | 'cancel' | 'pause' | 'resume'>;
  report: () => Report;
};

/** Far below the protocol's ceiling, so that the demo recovers at once. */
const MAX_REDIAL_MS = 2000;

export class Uplink implements RobotLink {
  readonly via = 'wifi';
  private peer?: Peer;
  private greeted = false;
  private failures = 0;
  /** Counts down to the next dial, or to giving up on a silent socket. */
  private cancelTimer?: Cancel;

  constructor(private readonly robot: Host) {}

  /** Opens or closes the socket to match the robot's network. */
  syncWithNetwork(): void {
    if (!this.robot.wifi.hasInternet) {
      this.disconnect();
    } else if (!this.peer) {
      this.dial();
    }
  }

  disconnect(): void {
    const { peer } = this;
    this.peer = undefined;
    this.greeted = false;
    this.cancelTimer?.();
    this.robot.updater.pause();
    peer?.close();
  }

  send(message: RobotUpstream): void {
    const json = this.greeted ? this.robot.encode(message, this.via) : undefined;
    if (json !== undefined) {
      this.peer?.send(json);
    }
  }

  private dial(): void {
    const peer: Peer = this.robot.ports.dial({
      receive: json => {
        const message = parseJson(RobotDownstream, json);
        if (message && this.peer === peer && this.robot.memory.controls.powered) {
          this.receive(message);
        }
      },
      closed: () => {
        if (this.peer === peer) {
          this.redial();
        }
      },
    });
    this.peer = peer;
    this.countDown(REQUEST_MS, () => this.redial());
  }

  private redial(): void {
    this.disconnect();
    this.countDown(backoffMs(this.failures++, MAX_REDIAL_MS), () => this.syncWithNetwork());
  }

  private countDown(ms: number, then: () => void): void {
    this.cancelTimer?.();
    this.cancelTimer = this.robot.timers.after(ms, then);
  }

  private receive(message: RobotDownstream): void {
    const { robot } = this;
    this.countDown(SILENCE_MS, () => this.redial());
    switch (message.type) {
      case 'challenge':
        this.greet(message);
        break;
      case 'ownership':
        this.receiveOwnership(message);
        break;
      case 'heartbeat':
        break;
      case 'capabilities':
        robot.sendCapabilities(message, this);
        break;
      case 'install':
        robot.updater.install(message);
        break;
      case 'cancel_install':
        robot.updater.cancel(message.jobId);
        break;
      default:
        robot.receiveCommand(message, this);
    }
  }

  private greet({ challenge }: Message<'challenge'>): void {
    const { memory } = this.robot;
    const hello = {
      type: 'robot_hello',
      protocol: PROTOCOL_VERSION,
      serial: memory.serial,
      answer: socketAnswer(memory, challenge),
      ownership: memory.ownership,
    } as const;
    this.greeted = true;
    this.send(this.robot.greeting(hello));
  }

  private receiveOwnership(message: Message<'ownership'>): void {
    const { robot } = this;
    this.failures = 0;
    robot.wifi.backendReached();
    if (robot.owner.wasUnbound(message)) {
      this.send({ type: 'reset_done', id: message.id });
      robot.factoryReset();
      return;
    }
    // The backend ignores what arrives while it checks the greeting.
    this.send(robot.report());
    robot.updater.resume();
  }
}
