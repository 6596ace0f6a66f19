/** The life of one command, from the tap until the robot says what became of it. */
import { backoffMs, type Cancel, type Clock } from '../../../protocol/clock';
import {
  isAfter,
  type Ack,
  type Action,
  type Command,
  type Stamp,
} from '../../../protocol/commands';
import { DEADLINE_MS, HEARTBEAT_MS, ROLLBACK_MS } from '../../../protocol/limits';
import type { Patch } from '../../../protocol/settings';
import type { ProblemCode } from '../../utils/problem';
import { requestId } from '../requestId';
import type { RobotClock } from './RobotClock';

type CommandBody = { type: 'set'; patch: Patch } | { type: 'act'; action: Action };

export type Outcome = 'applied' | ProblemCode;

/** `isWanted` turns false when a command that still waits for the radio is no longer worth sending. */
export type SendCommand = (command: Command, isWanted: () => boolean) => void;

export type CommandPorts = { clock: Clock; robotClock: RobotClock; send: SendCommand };

type DeliveryPorts = {
  clock: Clock;
  send: SendCommand;
  /** The deadline for a phone time, or null until the robot's clock has been heard. */
  deadlineAt: (at: number) => Stamp | null;
  /** Given the acknowledgement that settled it, if one did. */
  onOutcome: (ack?: Ack) => void;
};

const ROBOT_REFUSALS: ProblemCode[] = ['expired', 'wrong_boot', 'superseded', 'invalid', 'muted'];

export class Delivery {
  readonly tappedAt: number;
  /** Once set, the command can no longer take effect. */
  outcome: Outcome | null = null;
  /** What kept the command or its answer from getting through, if the phone saw anything. */
  obstacle: ProblemCode | null = null;
  private command?: Exclude<Command, { type: 'query' }>;
  private readonly ids: string[] = [];
  private sends = 0;
  private rewritten = false;
  private stopped = false;
  private queries = 0;
  private cancelQuery: Cancel;

  constructor(
    private readonly body: CommandBody,
    private readonly ports: DeliveryPorts,
  ) {
    this.tappedAt = ports.clock.now();
    // From the deadline on, the robot's answer is final.
    this.cancelQuery = ports.clock.after(DEADLINE_MS, () => this.query());
  }

  get failureReason(): ProblemCode {
    const { outcome, obstacle } = this;
    const isSilence = outcome === null || outcome === 'applied' || outcome === 'no_answer';
    return isSilence ? (obstacle ?? 'no_answer') : outcome;
  }

  private get pastDeadline(): boolean {
    return this.ports.clock.now() >= this.tappedAt + DEADLINE_MS;
  }

  /** True also for the command that a rewrite replaced. */
  hasId(id: string): boolean {
    return this.ids.includes(id);
  }

  /** Sends on the best link that there is now. The robot runs an id only once. */
  send(): void {
    if (this.stopped) {
      return;
    }
    if (this.pastDeadline) {
      this.queries = 0;
      this.query();
      return;
    }
    // A restart makes the robot forget ids, and unlike a setting an action must not run twice.
    if (this.body.type === 'act' && this.command) {
      return;
    }
    this.command ??= this.buildCommand();
    if (this.command) {
      this.sends += 1;
      this.obstacle = null;
      this.ports.send(this.command, () => !this.stopped);
    }
  }

  handleAck(ack: Ack): void {
    const { command } = this;
    // This counts even after `unknown`, which a robot that restarted since may have sent first.
    if (ack.result === 'applied' && this.hasId(ack.id) && this.outcome !== 'applied') {
      this.finish('applied', ack);
      return;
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
      this.send();
      return;
    }
    const otherwise = ack.result === null ? 'unconfirmed' : 'refused';
    this.finish(ROBOT_REFUSALS.find(code => code === ack.result) ?? otherwise);
  }

  handleSendFailure(command: Command, reason: ProblemCode): void {
    if (this.stopped || command.id !== this.command?.id) {
      return;
    }
    // What stops a question after the rollback is not why the command failed.
    const isLateQuery =
      command.type === 'query' && this.ports.clock.now() >= this.tappedAt + ROLLBACK_MS;
    if (reason !== 'no_answer' && !isLateQuery) {
      this.obstacle ??= reason;
    }
    // The backend's refusal is final only if no other copy of the command is on its way.
    if (reason === 'rate_limited' && command === this.command && this.sends === 1) {
      this.finish(reason);
    }
  }

  stop(): void {
    this.stopped = true;
    this.cancelQuery();
  }

  private buildCommand(): Delivery['command'] {
    const deadline = this.ports.deadlineAt(this.tappedAt + DEADLINE_MS);
    if (!deadline) {
      return undefined;
    }
    const id = requestId();
    this.ids.push(id);
    return { ...this.body, id, boot: deadline.boot, deadline: deadline.uptime };
  }

  private query(): void {
    this.cancelQuery();
    if (!this.command) {
      this.finish('no_answer');
      return;
    }
    this.cancelQuery = this.ports.clock.after(backoffMs(2 + this.queries++, HEARTBEAT_MS), () =>
      this.query(),
    );
    this.ports.send({ type: 'query', id: this.command.id }, () => !this.stopped);
  }

  private finish(outcome: Outcome, ack?: Ack): void {
    this.stop();
    this.outcome = outcome;
    this.ports.onOutcome(ack);
  }
}
