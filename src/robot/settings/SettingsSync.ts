/**
 * One robot's settings as the screen shows them: the confirmed snapshot, under the changes that
 * are in flight. Every robot setting goes through here; docs/settings.md has the promises.
 */
import type { Cancel } from '../../../protocol/clock';
import { isAfter, type Ack, type Command, type Stamp } from '../../../protocol/commands';
import { ROLLBACK_MS } from '../../../protocol/limits';
import {
  fieldOf,
  keysOf,
  supersedes,
  type Field,
  type Patch,
  type ReportedSettings,
  type Settings,
  type Snapshot,
} from '../../../protocol/settings';
import { observableData } from '../../utils/Observable';
import type { ProblemCode } from '../../utils/problem';
import { Delivery, type CommandPorts, type Outcome } from './Delivery';

export type SaveState = 'saving' | 'saved' | 'failed';

export type SettingsView = {
  /** Null until the robot has first been heard. */
  values: ReportedSettings | null;
  states: Partial<Record<keyof Settings, SaveState>>;
};

export type Failure = { setting: keyof Settings; patch: Patch; reason: ProblemCode };

type Change = {
  patch: Patch;
  /** The controls that show this change's state. */
  controls: (keyof Settings)[];
  /** What was confirmed at the tap. */
  base: Snapshot;
  /** It replaced a change that was still in flight, and that can land until this one does. */
  overtakes: boolean;
  /** The robot was seen to move to this value, which no later change can make untrue. */
  landed: boolean;
  delivery: Delivery;
  /** `dismissed` is a rollback that no longer shows, while the robot is still being asked. */
  phase: 'saving' | 'saved' | 'rolledBack' | 'dismissed';
  cancelTimer?: Cancel;
};

const SAVED_SHOWN_MS = 4000;
const FAILURE_SHOWN_MS = 60_000;
/** After the background, how long a link has to come back and tell what happened. */
const RESUME_GRACE_MS = 3000;

const holds = (snapshot: Snapshot, patch: Patch): boolean =>
  keysOf(patch).every(key => patch[key] === snapshot[key]);

export class SettingsSync {
  /** Only this is ever stored or uploaded. */
  readonly confirmed = observableData<Snapshot | null>(null);
  readonly view = observableData<SettingsView>({ values: null, states: {} });
  readonly failures = observableData<Partial<Record<Field, Failure>>>({});
  private readonly changes = new Map<Field, Change>();
  private readonly lastDeadlines = new Map<Field, Stamp>();
  private inBackground = false;

  constructor(
    private readonly binding: number,
    private readonly ports: CommandPorts,
  ) {}

  get isSaving(): boolean {
    return [...this.changes.values()].some(change => change.phase === 'saving');
  }

  /** Shows the patch and sends it, both at once. It must hold one field. */
  change(patch: Patch): void {
    const base = this.confirmed.value;
    const shown = this.view.value.values;
    const [field] = keysOf(patch).map(fieldOf);
    if (!base || !field) {
      return;
    }
    const changed = keysOf(patch).filter(key => patch[key] !== shown?.[key]);
    // Retry is sent even if the rollback came to rest on the very value that failed.
    const retriesShown = changed.length === 0 && !!this.failures.value[field];
    if (changed.length === 0 && !retriesShown) {
      return;
    }
    const earlier = this.changes.get(field);
    const overtakes = earlier?.phase === 'saving';
    const carried = earlier && (overtakes || retriesShown) ? earlier.controls : [];
    this.drop(field);
    const change: Change = {
      patch,
      base,
      overtakes,
      landed: false,
      controls: [...new Set([...changed, ...carried])],
      phase: 'saving',
      delivery: new Delivery(
        { type: 'set', patch },
        {
          ...this.ports,
          deadlineAt: at => this.nextDeadline(field, at),
          onOutcome: () => this.settle(field, change),
        },
      ),
    };
    this.changes.set(field, change);
    this.setTimer(change, ROLLBACK_MS, () => this.handleTimeout(change));
    this.publish();
    change.delivery.send();
  }

  /**
   * Takes a snapshot from any source. `heldWhenAsked` marks a direct answer from the robot, which
   * cannot be older than what was held when it was asked for: if it seems so, that was wrong.
   */
  addSnapshot(snapshot: Snapshot, heldWhenAsked?: Snapshot | null): void {
    const held = this.confirmed.value;
    if (supersedes(snapshot, held === heldWhenAsked ? null : held, this.binding)) {
      for (const change of this.changes.values()) {
        const { patch, base, overtakes } = change;
        change.landed ||= !overtakes && !holds(base, patch) && holds(snapshot, patch);
      }
      this.confirmed.set(snapshot);
      this.publish();
    }
  }

  handleAck(ack: Ack): void {
    const change = [...this.changes.values()].find(({ delivery }) => delivery.hasId(ack.id));
    this.addSnapshot(ack.snapshot, change?.base);
    change?.delivery.handleAck(ack);
  }

  handleSendFailure(command: Command, reason: ProblemCode): void {
    this.changes.forEach(({ delivery }) => delivery.handleSendFailure(command, reason));
    this.publish();
  }

  handleRouteChange(): void {
    this.changes.forEach(({ delivery }) => delivery.send());
  }

  /** Timers and links both fail in the background, so silence there proves nothing. */
  setInBackground(inBackground: boolean): void {
    this.inBackground = inBackground;
    for (const change of inBackground ? [] : this.changes.values()) {
      if (change.phase === 'saving' && !change.delivery.outcome) {
        const wait = Math.max(this.untilRollback(change), RESUME_GRACE_MS);
        this.setTimer(change, wait, () => this.handleTimeout(change));
        change.delivery.send();
      } else if (change.phase === 'rolledBack') {
        this.rollBack(change);
      }
    }
  }

  stop(): void {
    [...this.changes.keys()].forEach(field => this.drop(field));
    this.publish();
  }

  /** Each deadline is later than the field's last, so deadlines also order its commands. */
  private nextDeadline(field: Field, at: number): Stamp | null {
    const estimate = this.ports.robotClock.stampAt(at);
    const last = this.lastDeadlines.get(field);
    const deadline =
      estimate && last && !isAfter(estimate, last)
        ? { ...last, uptime: last.uptime + 1 }
        : estimate;
    if (deadline) {
      this.lastDeadlines.set(field, deadline);
    }
    return deadline;
  }

  private settle(field: Field, change: Change): void {
    const outcome = change.delivery.outcome as Outcome;
    // The robot never saw what the backend turned away, so it would still take the earlier change.
    const waits = outcome === 'no_answer' || (change.overtakes && outcome === 'rate_limited');
    if (outcome === 'applied') {
      change.phase = 'saved';
      this.setTimer(change, SAVED_SHOWN_MS, () => {
        this.drop(field);
        this.publish();
      });
    } else if (waits && this.untilRollback(change) > 0) {
      this.setTimer(change, this.untilRollback(change), () => this.handleTimeout(change));
    } else if (change.phase === 'saving') {
      this.rollBack(change);
    }
    this.publish();
  }

  private untilRollback({ delivery }: Change): number {
    return delivery.tappedAt + ROLLBACK_MS - this.ports.clock.now();
  }

  private handleTimeout(change: Change): void {
    if (!this.inBackground || change.delivery.outcome) {
      this.rollBack(change);
      this.publish();
    }
  }

  /** The mark clears once the owner has had a minute in the foreground to see it. */
  private rollBack(change: Change): void {
    change.phase = 'rolledBack';
    this.setTimer(change, FAILURE_SHOWN_MS, () => {
      if (!this.inBackground) {
        change.phase = 'dismissed';
        this.publish();
      }
    });
  }

  private setTimer(change: Change, ms: number, then: () => void): void {
    change.cancelTimer?.();
    change.cancelTimer = this.ports.clock.after(ms, then);
  }

  private drop(field: Field): void {
    const change = this.changes.get(field);
    change?.cancelTimer?.();
    change?.delivery.stop();
    this.changes.delete(field);
  }

  private stateOf(change: Change, confirmed: Snapshot): SaveState | undefined {
    const { phase, patch, base, landed } = change;
    if (phase === 'rolledBack') {
      // The robot has the value after all: no error, but without its acknowledgement no "Saved".
      return landed || (holds(confirmed, patch) && confirmed.revision > base.revision)
        ? undefined
        : 'failed';
    }
    if (phase === 'saved') {
      // A value that cannot be read does not contradict the acknowledgement.
      const stands = keysOf(patch).every(key => (confirmed[key] ?? patch[key]) === patch[key]);
      return stands ? phase : undefined;
    }
    return phase === 'saving' ? phase : undefined;
  }

  private publish(): void {
    const confirmed = this.confirmed.value;
    if (!confirmed) {
      return;
    }
    const { binding: _binding, revision: _revision, ...values } = confirmed;
    const states: SettingsView['states'] = {};
    const failures: Partial<Record<Field, Failure>> = {};
    for (const [field, change] of [...this.changes]) {
      const { patch, controls, delivery } = change;
      const state = this.stateOf(change, confirmed);
      if (state) {
        for (const control of controls) {
          states[control] = state;
        }
      } else if (delivery.outcome) {
        this.drop(field);
      }
      if (state === 'saving') {
        Object.assign(values, patch);
      }
      if (state === 'failed') {
        const setting = controls.includes('language') ? 'language' : field;
        failures[field] = { setting, patch, reason: delivery.failureReason };
      }
    }
    this.view.set({ values, states });
    this.failures.set(failures);
  }
}
