/** Sends the commands that make a robot do something once, such as skip a track or dance. */
import type { Ack, Action, Command } from '../../protocol/commands';
import { ROLLBACK_MS } from '../../protocol/limits';
import { Problem, type ProblemCode } from '../utils/problem';
import { Delivery, type CommandPorts } from './settings/Delivery';

export class CommandSender {
  private readonly inFlight = new Map<Delivery, (result: Ack | ProblemCode) => void>();

  constructor(private readonly ports: CommandPorts) {}

  /** Resolves with the robot's acknowledgement. */
  send(action: Action): Promise<Ack> {
    const { clock, robotClock, send } = this.ports;
    return new Promise((resolve, reject) => {
      const end = (result: Ack | ProblemCode): void => {
        cancelTimeout();
        delivery.stop();
        this.inFlight.delete(delivery);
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
          send,
          deadlineAt: at => robotClock.stampAt(at),
          onOutcome: ack => end(ack?.result === 'applied' ? ack : delivery.failureReason),
        },
      );
      this.inFlight.set(delivery, end);
      delivery.send();
    });
  }

  handleAck(ack: Ack): void {
    [...this.inFlight.keys()].forEach(delivery => delivery.handleAck(ack));
  }

  handleSendFailure(command: Command, reason: ProblemCode): void {
    [...this.inFlight.keys()].forEach(delivery => delivery.handleSendFailure(command, reason));
  }

  stop(): void {
    [...this.inFlight.values()].forEach(end => end('cancelled'));
  }
}
