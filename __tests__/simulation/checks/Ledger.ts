/** The truth: what the robot wrote to its flash, on which command, and what it reported when. */
import type { Ack, Report, Stamp } from '../../../protocol/commands';
import type { RobotStatus } from '../../../protocol/records';
import type { Settings } from '../../../protocol/settings';
import type { Memory } from '../../../standin/robot/memory';
import type { World } from '../world/World';
import { agree, laterTaps, valueOf, type Tap } from './Tap';

type Message = { type: string; id?: string };

/** Two reports of one millisecond share their stamp. */
type Reported = { madeAt: number; statuses: RobotStatus[] };

const keyOf = ({ boot, uptime }: Stamp): number => boot * 1e7 + uptime;

/** Compares the parts of the status that schedules change. */
export const sameStatus = (a: RobotStatus | undefined, b: RobotStatus): boolean =>
  a?.batteryPct === b.batteryPct &&
  a.micMuted === b.micMuted &&
  a.firmwareVersion === b.firmwareVersion;

export class Ledger {
  /** By revision. */
  readonly history: Settings[];
  readonly tapsById = new Map<string, Tap>();
  firmwareVersion = '';
  wasReset = false;
  /** Once the backend has taken a false snapshot, a phone can hold what the robot never did. */
  forged = false;
  private readonly reports = new Map<number, Reported>();
  private readonly arrived = new Set<string>();
  private readonly storedIds = new Set<string>();
  private cause?: string;

  constructor(
    private readonly world: World,
    readonly id: string,
    first: Memory,
  ) {
    this.history = [first.settings];
  }

  get revision(): number {
    return this.history.length - 1;
  }

  reported(report: Report): Report {
    const made = this.reports.get(keyOf(report)) ?? { madeAt: this.world.wallTime, statuses: [] };
    made.statuses.push(report.status);
    this.reports.set(keyOf(report), made);
    return report;
  }

  reportAt(stamp: Stamp): Reported {
    return this.reports.get(keyOf(stamp)) as Reported;
  }

  nameOf(id: string): string {
    const tap = this.tapsById.get(id);
    return tap ? `${tap.name}${"'".repeat(tap.ids.indexOf(id))}` : 'a recheck';
  }

  /** Whatever the robot stores during `deliver` is this message's doing. */
  receiving({ type, id = '' }: Message, deliver: () => void): void {
    this.cause = type === 'set' ? id : undefined;
    deliver();
    this.cause = undefined;
  }

  sending(message: Message): void {
    if (message.type !== 'ack') {
      return;
    }
    const { id, result, snapshot } = message as Ack;
    this.world.trace(this.id, () => `answers ${this.nameOf(id)}: ${result}`);
    if (result === 'applied' && !(this.storedIds.has(id) && snapshot.revision <= this.revision)) {
      this.world.violate(2, `${this.id} acknowledged ${this.nameOf(id)} before storing it`);
    }
    if (id === this.cause) {
      this.countArrival(id);
    }
  }

  saved({ firmwareVersion, ownership, revision, settings }: Memory): void {
    const { world, cause = '' } = this;
    this.firmwareVersion = firmwareVersion;
    if (ownership.phase === 'free' && !this.wasReset) {
      world.trace(this.id, () => 'resets');
      this.wasReset = true;
    }
    if (this.wasReset || (revision === this.revision && settings === this.history[revision])) {
      return;
    }
    const tap = this.tapsById.get(cause);
    if (!tap || revision !== this.revision + 1 || !agree(tap.control, tap.patch, settings)) {
      world.violate(6, `${this.id} stored a revision ${revision} that nobody asked for`);
      return;
    }
    const { name, control } = tap;
    world.trace(this.id, () => `stores ${valueOf(control, settings)} as revision ${revision}`);
    const later = laterTaps(tap);
    // A rollback also takes back the changes that were in flight under it.
    if ([tap, ...later].some(({ ending }) => ending === 'rolledBack')) {
      world.violate(4, `${this.id} stored ${name} after the control was rolled back`);
    } else if (later.some(({ stored }) => stored)) {
      world.violate(6, `${this.id} stored ${name} over a newer change from the same phone`);
    }
    this.history.push(settings);
    this.storedIds.add(cause);
    tap.stored = true;
  }

  private countArrival(id: string): void {
    const tap = this.tapsById.get(id) as Tap;
    if (this.arrived.has(id)) {
      this.world.count('command reached the robot twice');
      return;
    }
    this.arrived.add(id);
    if (tap.ending === 'rolledBack') {
      this.world.count('command reached the robot after its rollback');
    }
    if (laterTaps(tap).some(({ stored }) => stored)) {
      this.world.count('command reached the robot after a newer one');
    }
  }
}
