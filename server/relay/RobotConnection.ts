/** One robot's socket: checks who is on it, then matches its replies to what was asked. */
import { randomBytes, timingSafeEqual } from 'node:crypto';
import { systemClock, type Cancel } from '../../protocol/clock';
import type { Report } from '../../protocol/commands';
import { socketAnswer } from '../../protocol/keys';
import { REQUEST_MS, SILENCE_MS } from '../../protocol/limits';
import type { Capabilities, Snapshot } from '../../protocol/settings';
import type { Peer, RobotDownstream, RobotHello, RobotUpstream } from '../../protocol/sockets';
import { MessageBudget } from './MessageBudget';

/** The newest that an authenticated robot has said. */
export type RobotState = {
  serial: string;
  /** Its reset button has been pressed, so its settings are the factory's and not its owner's. */
  wasReset: boolean;
  report: Report;
  reportedAt: number;
  snapshot: Snapshot;
  /** Held only until they are stored. A robot that has no pages sends them in its greeting. */
  capabilities?: Capabilities;
  capabilitiesId?: string;
};

type Request = Extract<RobotDownstream, { id: string }>;
type Reply = Extract<RobotUpstream, { id: string }>;
type Pending = { id: string; resolve: (reply: Reply | null) => void; cancelTimeout: Cancel };

export class RobotConnection {
  open = true;
  /** A challenge allows one greeting. */
  greeted = false;
  authenticated = false;
  heardAt = systemClock.now();
  readonly budget = new MessageBudget();
  private readonly challenge = randomBytes(16).toString('hex');
  private pending: Pending[] = [];

  constructor(readonly peer: Peer) {
    this.send({ type: 'challenge', challenge: this.challenge, paged: true });
  }

  get lastSeenAt(): string {
    return new Date(Date.now() - (systemClock.now() - this.heardAt)).toISOString();
  }

  get pendingCount(): number {
    return this.pending.length;
  }

  authenticate({ serial, answer }: RobotHello, secret: string): boolean {
    const expected = socketAnswer({ serial, secret }, this.challenge);
    this.authenticated = timingSafeEqual(Buffer.from(answer), Buffer.from(expected));
    return this.authenticated;
  }

  send(message: RobotDownstream): void {
    this.peer.send(JSON.stringify(message));
  }

  /** Resolves with the reply that carries the message's id, or null if none comes in time. */
  request(message: Request, timeoutMs: number): Promise<Reply | null> {
    if (!this.open) {
      return Promise.resolve(null);
    }
    return new Promise(resolve => {
      const entry: Pending = {
        id: message.id,
        resolve,
        cancelTimeout: systemClock.after(timeoutMs, () => this.settle(one => one === entry, null)),
      };
      this.pending.push(entry);
      this.budget.allowReplies();
      this.send(message);
    });
  }

  handleReply(reply: Reply): void {
    this.settle(({ id }) => id === reply.id, reply);
  }

  isSilent(now: number): boolean {
    return now - this.heardAt > (this.authenticated ? SILENCE_MS : REQUEST_MS);
  }

  handleClosed(): void {
    this.open = false;
    this.settle(() => true, null);
  }

  private settle(matches: (entry: Pending) => boolean, reply: Reply | null): void {
    const settled = this.pending.filter(matches);
    this.pending = this.pending.filter(entry => !matches(entry));
    for (const { cancelTimeout, resolve } of settled) {
      cancelTimeout();
      resolve(reply);
    }
  }
}
