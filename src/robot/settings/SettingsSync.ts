/**
 * One robot's settings as the screen shows them: the confirmed snapshot, under the changes that
 * are in flight. Every robot setting goes through here; docs/settings.md has the promises.
 */
import type { Cancel, Clock } from '../../../protocol/clock';
import { isAfter, type Ack, type Command, type Stamp } from '../../../protocol/commands';
import { ROLLBACK_MS } from '../../../protocol/limits';
import {
  fieldOf,
  keysOf,
  supersedes,
  type Field,
  type Patch,
  type Settings,
  type Snapshot,
} from '../../../protocol/settings';
import { dataCell } from '../../utils/Cell';
import type { ProblemCode } from '../../utils/problem';
import { Delivery, TURNED_AWAY, type Outcome, type Send } from './Delivery';
import type { RobotClock } from './RobotClock';

export type SaveState = 'saving' | 'saved' | 'failed';

export type SettingsView = {
  /** Null until the robot has first been heard. */
  values: Settings | null;
  states: Partial<Record<keyof Settings, SaveState>>;
};

export type Failure = { setting: keyof Settings; patch: Patch; reason: ProblemCode };

export type SyncPorts = { clock: Clock; robotClock: RobotClock; send: Send };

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
  phase: 'saving' | 'saved' | 'rolledBack';
  cancelTimer?: Cancel;
};

const SAVED_SHOWN_MS = 4000;
/** After the background, how long a link has to come back and tell what happened. */
export const RESUME_GRACE_MS = 3000;

const holds = (snapshot: Snapshot, patch: Patch): boolean =>
  keysOf(patch).every(key => patch[key] === snapshot[key]);

export class SettingsSync {
  /** Only this is ever stored or uploaded. */
  readonly confirmed = dataCell<Snapshot | null>(null);
  readonly view = dataCell<SettingsView>({ values: null, states: {} });
  readonly failures = dataCell<Partial<Record<Field, Failure>>>({});
  private readonly changes = new Map<Field, Change>();
  private readonly lastDeadlines = new Map<Field, Stamp>();
  private inBackground = false;

  constructor(
    private readonly binding: number,
    private readonly ports: SyncPorts,
  ) {}

  get busy(): boolean {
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
    this.countDown(change, ROLLBACK_MS, () => this.timeUp(change));
    this.publish();
    change.delivery.pursue();
  }

  /**
   * Takes a snapshot from any source. `heldWhenAsked` marks a direct answer from the robot, which
   * cannot be older than what was held when it was asked for: if it seems so, that was wrong.
   */
  absorb(snapshot: Snapshot, heldWhenAsked?: Snapshot | null): void {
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

  hear(ack: Ack): void {
    const change = [...this.changes.values()].find(({ delivery }) => delivery.wrote(ack.id));
    this.absorb(ack.snapshot, change?.base);
    change?.delivery.hear(ack);
  }

  turnedAway(command: Command, reason: ProblemCode): void {
    this.changes.forEach(({ delivery }) => delivery.turnedAway(command, reason));
  }

  linkChanged(): void {
    this.changes.forEach(({ delivery }) => delivery.pursue());
  }

  /** Timers and links both fail in the background, so silence there proves nothing. */
  setInBackground(inBackground: boolean): void {
    this.inBackground = inBackground;
    for (const change of inBackground ? [] : this.changes.values()) {
      if (change.phase === 'saving' && !change.delivery.outcome) {
        const wait = Math.max(this.untilRollback(change), RESUME_GRACE_MS);
        this.countDown(change, wait, () => this.timeUp(change));
        change.delivery.pursue();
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
    const waits = outcome === 'no_answer' || (change.overtakes && TURNED_AWAY.includes(outcome));
    if (outcome === 'applied') {
      change.phase = 'saved';
      this.countDown(change, SAVED_SHOWN_MS, () => {
        this.drop(field);
        this.publish();
      });
    } else if (waits && this.untilRollback(change) > 0) {
      this.countDown(change, this.untilRollback(change), () => this.timeUp(change));
    } else {
      change.cancelTimer?.();
      change.phase = 'rolledBack';
    }
    this.publish();
  }

  private untilRollback({ delivery }: Change): number {
    return delivery.tappedAt + ROLLBACK_MS - this.ports.clock.now();
  }

  private timeUp(change: Change): void {
    if (!this.inBackground || change.delivery.outcome) {
      change.phase = 'rolledBack';
      this.publish();
    }
  }

  private countDown(change: Change, ms: number, then: () => void): void {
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
    const held = holds(confirmed, patch);
    if (phase === 'rolledBack') {
      // The robot has the value after all: no error, but without its acknowledgement no "Saved".
      return landed || (held && confirmed.revision > base.revision) ? undefined : 'failed';
    }
    return phase === 'saving' || held ? phase : undefined;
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
        controls.forEach(control => (states[control] = state));
      } else if (delivery.outcome) {
        this.drop(field);
      }
      if (state === 'saving') {
        Object.assign(values, patch);
      }
      if (state === 'failed') {
        const setting = controls.includes('language') ? 'language' : field;
        failures[field] = {
          setting,
          patch,
          reason: (delivery.outcome as ProblemCode | null) ?? 'no_answer',
        };
      }
    }
    this.view.set({ values, states });
    this.failures.set(failures);
  }
}
