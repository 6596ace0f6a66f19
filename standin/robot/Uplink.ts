/** The robot's socket to the backend, kept up while it has a network. */
import { backoffMs, type Cancel } from '../../protocol/clock';
import { parseJson } from '../../protocol/fields';
import { socketAnswer } from '../../protocol/keys';
import { PROTOCOL_VERSION, REQUEST_MS, SILENCE_MS } from '../../protocol/limits';
import { RobotDownstream, type Peer, type RobotUpstream } from '../../protocol/sockets';
import { CAPABILITIES } from './firmwareData';
import type { StandInRobot } from './StandInRobot';

const MAX_PAUSE_MS = 2000;

export class Uplink {
  private peer?: Peer;
  private greeted = false;
  private failures = 0;
  /** Counts down to the next dial, or to giving up on a silent socket. */
  private cancelTimer?: Cancel;

  constructor(private readonly robot: StandInRobot) {}

  /** Opens or closes the socket to match the robot's network. */
  follow(): void {
    if (!this.robot.wifi.hasInternet) {
      this.hangUp();
    } else if (!this.peer) {
      this.dial();
    }
  }

  hangUp(): void {
    const { peer } = this;
    this.peer = undefined;
    this.greeted = false;
    this.cancelTimer?.();
    peer?.close();
  }

  send(message: RobotUpstream): void {
    if (this.greeted) {
      this.peer?.send(JSON.stringify(message));
    }
  }

  private dial(): void {
    const peer: Peer = this.robot.ports.dial({
      receive: json => this.peer === peer && this.receive(parseJson(RobotDownstream, json)),
      closed: () => this.peer === peer && this.redial(),
    });
    this.peer = peer;
    this.countDown(REQUEST_MS, () => this.redial());
  }

  private redial(): void {
    this.hangUp();
    this.countDown(backoffMs(this.failures++, MAX_PAUSE_MS), () => this.follow());
  }

  private countDown(ms: number, then: () => void): void {
    this.cancelTimer?.();
    this.cancelTimer = this.robot.after(ms, then);
  }

  private receive(message: RobotDownstream | null): void {
    const { robot } = this;
    if (!message || !robot.controls.powered) {
      return;
    }
    this.countDown(SILENCE_MS, () => this.redial());
    switch (message.type) {
      case 'challenge':
        this.greeted = true;
        return this.send({
          type: 'robot_hello',
          protocol: PROTOCOL_VERSION,
          serial: robot.memory.serial,
          answer: socketAnswer(robot.memory, message.challenge),
          ownership: robot.memory.ownership,
          capabilities: CAPABILITIES,
          report: robot.report(),
        });
      case 'ownership':
        this.failures = 0;
        robot.wifi.backendReached();
        if (robot.owner.wasUnbound(message)) {
          this.send({ type: 'reset_done', id: message.id });
          return robot.factoryReset();
        }
        // The backend ignores what arrives while it checks the greeting.
        return this.send(robot.report());
      case 'heartbeat':
        return;
      case 'install':
        return robot.updater.install(message);
      default:
        return robot.receiveCommand(message, this);
    }
  }
}
