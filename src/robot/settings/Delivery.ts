/** The life of one command, from the tap until the robot says what became of it. */
import { backoffMs, type Cancel, type Clock } from '../../../protocol/clock';
import {
  isAfter,
  type Ack,
  type Action,
  type Command,
  type Stamp,
} from '../../../protocol/commands';
import { DEADLINE_MS, HEARTBEAT_MS } from '../../../protocol/limits';
import type { Patch } from '../../../protocol/settings';
import { knownCode, type ProblemCode } from '../../utils/problem';
import { requestId } from '../requestId';

export type Order = { type: 'set'; patch: Patch } | { type: 'act'; action: Action };

export type Outcome = 'applied' | ProblemCode;

/** `wanted` turns false when a command that still waits for the radio is no longer worth sending. */
export type Send = (command: Command, wanted: () => boolean) => void;

export type DeliveryPorts = {
  clock: Clock;
  send: Send;
  /** The deadline for a phone time, or null until the robot's clock has been heard. */
  deadlineAt: (at: number) => Stamp | null;
  onOutcome: (outcome: Outcome) => void;
};

/** Refusals that the backend gives before it passes anything to the robot. */
export const TURNED_AWAY: Outcome[] = ['not_found', 'rate_limited'];

export class Delivery {
  readonly tappedAt: number;
  /** Once set, the command can no longer take effect. */
  outcome: Outcome | null = null;
  private command?: Exclude<Command, { type: 'query' }>;
  private readonly ids: string[] = [];
  private sends = 0;
  private rewritten = false;
  private stopped = false;
  private queries = 0;
  private cancelQuery: Cancel;

  constructor(
    private readonly order: Order,
    private readonly ports: DeliveryPorts,
  ) {
    this.tappedAt = ports.clock.now();
    // From the deadline on, the robot's answer is final.
    this.cancelQuery = ports.clock.after(DEADLINE_MS, () => this.query());
  }

  get id(): string | undefined {
    return this.command?.id;
  }

  get pastDeadline(): boolean {
    return this.ports.clock.now() >= this.tappedAt + DEADLINE_MS;
  }

  /** True also for the command that a rewrite replaced. */
  wrote(id: string): boolean {
    return this.ids.includes(id);
  }

  /** Sends on the best link that there is now. The robot runs an id only once. */
  pursue(): void {
    if (this.stopped) {
      return;
    }
    if (this.pastDeadline) {
      this.queries = 0;
      return this.query();
    }
    // A restart makes the robot forget ids, and unlike a setting an action must not run twice.
    if (this.order.type === 'act' && this.command) {
      return;
    }
    this.command ??= this.write();
    if (this.command) {
      this.sends += 1;
      this.ports.send(this.command, () => !this.stopped);
    }
  }

  hear(ack: Ack): void {
    const { command } = this;
    // It can be overtaken by the answer of a robot that has since restarted and forgotten it.
    if (ack.result === 'applied' && this.wrote(ack.id) && this.outcome !== 'applied') {
      return this.finish('applied');
    }
    if (this.stopped || ack.id !== command?.id) {
      return;
    }
    if (ack.result === 'unknown') {
      // Before the deadline, the command may merely be slower than the question.
      if (!isAfter({ boot: command.boot, uptime: command.deadline }, ack)) {
        this.finish(ack.boot === command.boot ? 'no_answer' : 'unconfirmed');
      }
      return;
    }
    const mistimed = ack.result === 'expired' || ack.result === 'wrong_boot';
    if (mistimed && !this.rewritten && !this.pastDeadline) {
      // The refusal brought a fresh reading of the robot's clock.
      this.rewritten = true;
      this.command = undefined;
      this.sends = 0;
      return this.pursue();
    }
    this.finish(knownCode(ack.result, 'refused'));
  }

  /** The backend's refusal is final only if no other copy of the command is on its way. */
  turnedAway(command: Command, reason: ProblemCode): void {
    if (!this.stopped && command === this.command && this.sends === 1) {
      this.finish(reason);
    }
  }

  stop(): void {
    this.stopped = true;
    this.cancelQuery();
  }

  private write(): Delivery['command'] {
    const deadline = this.ports.deadlineAt(this.tappedAt + DEADLINE_MS);
    if (!deadline) {
      return undefined;
    }
    const id = requestId();
    this.ids.push(id);
    return { ...this.order, id, boot: deadline.boot, deadline: deadline.uptime };
  }

  private query(): void {
    this.cancelQuery();
    if (!this.command) {
      return this.finish('no_answer');
    }
    this.cancelQuery = this.ports.clock.after(backoffMs(2 + this.queries++, HEARTBEAT_MS), () =>
      this.query(),
    );
    this.ports.send({ type: 'query', id: this.command.id }, () => !this.stopped);
  }

  private finish(outcome: Outcome): void {
    this.stop();
    this.outcome = outcome;
    this.ports.onOutcome(outcome);
  }
}
