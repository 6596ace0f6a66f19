/** One robot's socket: proves who is on it, then matches its answers to what was asked. */
import { randomBytes } from 'node:crypto';
import type { Cancel, Clock } from '../../protocol/clock';
import type { Report } from '../../protocol/commands';
import { sameSecret, socketAnswer } from '../../protocol/keys';
import { PROTOCOL_VERSION, REQUEST_MS, SILENCE_MS } from '../../protocol/limits';
import type { Capabilities, Snapshot } from '../../protocol/settings';
import type { Peer, RobotDownstream, RobotHello, RobotUpstream } from '../../protocol/sockets';
import type { BoundDevice } from './ports';

export type Answer = Extract<RobotUpstream, { id: string }>;
type Waiter = { id: string; settle: (answer: Answer | null) => void; cancel: Cancel };

/** What is known of the robot once it has proved itself. */
export type LiveRobot = {
  serial: string;
  report: Report;
  reportedAt: number;
  snapshot: Snapshot;
  /** Held only until it is stored with a device. */
  capabilities?: Capabilities;
  device?: BoundDevice;
};

export class RobotSocket {
  robot?: LiveRobot;
  open = true;
  heardAt: number;
  /** When the robot's last-seen time was last stored. */
  keptAt = 0;
  private challenge?: string;
  private waiters: Waiter[] = [];

  constructor(
    readonly peer: Peer,
    private readonly clock: Clock,
  ) {
    this.heardAt = clock.now();
    this.challenge = randomBytes(16).toString('hex');
    this.send({ type: 'challenge', challenge: this.challenge });
  }

  send(message: RobotDownstream): void {
    this.peer.send(JSON.stringify(message));
  }

  /** A challenge allows one try. */
  async verify(
    hello: RobotHello,
    secretOf: (serial: string) => Promise<string | null>,
  ): Promise<boolean> {
    const { challenge } = this;
    this.challenge = undefined;
    if (!challenge || hello.protocol !== PROTOCOL_VERSION) {
      return false;
    }
    const secret = await secretOf(hello.serial);
    return (
      secret !== null &&
      sameSecret(hello.answer, socketAnswer({ serial: hello.serial, secret }, challenge))
    );
  }

  /** Resolves with the answer that carries the message's id, or null if none comes in time. */
  ask(message: Extract<RobotDownstream, { id: string }>, withinMs: number): Promise<Answer | null> {
    return new Promise(settle => {
      const waiter: Waiter = {
        id: message.id,
        settle,
        cancel: this.clock.after(withinMs, () => this.release(other => other === waiter, null)),
      };
      this.waiters.push(waiter);
      this.send(message);
    });
  }

  answered(answer: Answer): void {
    this.release(waiter => waiter.id === answer.id, answer);
  }

  ended(): void {
    this.open = false;
    this.release(() => true, null);
  }

  isSilent(now: number): boolean {
    return now - this.heardAt > (this.robot ? SILENCE_MS : REQUEST_MS);
  }

  private release(chosen: (waiter: Waiter) => boolean, answer: Answer | null): void {
    const due = this.waiters.filter(chosen);
    this.waiters = this.waiters.filter(waiter => !due.includes(waiter));
    for (const waiter of due) {
      waiter.cancel();
      waiter.settle(answer);
    }
  }
}
