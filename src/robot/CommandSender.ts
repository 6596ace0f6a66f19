/** Sends a robot's commands: by Bluetooth if it is connected, and else by Wi-Fi. */
import type { Ack, Action, Command } from '../../protocol/commands';
import { ROLLBACK_MS } from '../../protocol/limits';
import { postCommand } from '../api/routes';
import { codeOf, ignore, Problem, type ProblemCode } from '../utils/problem';
import type { SessionPorts, SessionState } from './sessionTypes';
import { Delivery, type SendCommand } from './settings/Delivery';
import { RobotClock } from './settings/RobotClock';

/** Bluetooth can go silent without disconnecting. The robot runs an id once, so a copy is safe. */
const WIFI_COPY_AFTER_MS = 400;

export class CommandSender {
  readonly robotClock = new RobotClock();
  /** The `act` commands that are under way, each with the function that ends it. */
  private readonly acts = new Map<Delivery, (result: Ack | ProblemCode) => void>();
  private readonly copiedActIds = new Set<string>();

  constructor(
    private readonly robot: SessionState,
    private readonly ports: SessionPorts,
  ) {}

  readonly send: SendCommand = (command, isWanted) => {
    const connection = this.robot.connection.value;
    const backend = this.ports.backend.status.value;
    if (connection) {
      connection.expectReply();
      connection.send(command, isWanted);
      this.ports.clock.after(WIFI_COPY_AFTER_MS, () => isWanted() && this.sendCopy(command));
    } else if (this.robot.link === 'wifi') {
      this.sendByWifi(command, error => this.handleSendFailure(command, codeOf(error)));
    } else if (backend === 'up') {
      this.handleSendFailure(command, 'robot_offline');
    } else {
      this.handleSendFailure(command, backend === 'no_network' ? backend : 'unreachable');
    }
  };

  /** Makes the robot do something once, such as dance. Resolves with its acknowledgement. */
  act(action: Action): Promise<Ack> {
    const { clock } = this.ports;
    return new Promise((resolve, reject) => {
      const end = (result: Ack | ProblemCode): void => {
        cancelTimeout();
        delivery.stop();
        this.acts.delete(delivery);
        if (typeof result === 'string') {
          // Without an outcome from the robot, the command may still have run.
          reject(new Problem(result, [null, 'unconfirmed'].includes(delivery.outcome)));
        } else {
          resolve(result);
        }
      };
      const cancelTimeout = clock.after(ROLLBACK_MS, () => end(delivery.obstacle ?? 'unconfirmed'));
      const delivery: Delivery = new Delivery(
        { type: 'act', action },
        {
          clock,
          send: this.send,
          deadlineAt: at => this.robotClock.stampAt(at),
          onOutcome: ack => end(ack?.result === 'applied' ? ack : delivery.failureReason),
        },
      );
      this.acts.set(delivery, end);
      delivery.send();
    });
  }

  /** Takes an acknowledgement from either link. */
  handleAck(ack: Ack): void {
    const { device, status, settings } = this.robot;
    if (ack.snapshot.binding !== device.value.binding) {
      return;
    }
    this.robotClock.observe(ack, this.ports.clock.now());
    status.markSeen(Date.now());
    settings.handleAck(ack);
    // The other copy may have run before the restart, so the command must not be sent afresh.
    const isInDoubt = ack.result === 'wrong_boot' && this.copiedActIds.has(ack.id);
    const answer = isInDoubt ? { ...ack, result: null } : ack;
    [...this.acts.keys()].forEach(delivery => delivery.handleAck(answer));
  }

  stop(): void {
    [...this.acts.values()].forEach(end => end('cancelled'));
  }

  private sendByWifi(command: Command, onError: (error: unknown) => void): void {
    postCommand(this.ports.backend.call, this.robot.id, command).then(
      ack => this.handleAck(ack),
      onError,
    );
  }

  /** A copy that fails says nothing about the command, which Bluetooth may still deliver. */
  private sendCopy(command: Command): void {
    if (this.robot.link === 'wifi') {
      if (command.type === 'act') {
        this.copiedActIds.add(command.id);
      }
      this.sendByWifi(command, ignore);
    }
  }

  private handleSendFailure(command: Command, reason: ProblemCode): void {
    this.robot.settings.handleSendFailure(command, reason);
    [...this.acts.keys()].forEach(delivery => delivery.handleSendFailure(command, reason));
  }
}
