/** Promises 1 to 6, for voice, language and talkativeness. */
import type { Ack, Command } from '../../../protocol/commands';
import type { Patch, Snapshot } from '../../../protocol/settings';
import type { RobotSession } from '../../../src/robot/RobotSession';
import type { App } from '../world/App';
import type { PromiseName, World } from '../world/World';
import type { Ledger } from './Ledger';
import { agree, controlOf, CONTROLS, valueOf, type Control, type Tap } from './Tap';
import { readControl, type Shown } from './readControl';

// Written out, so that changing the product's constants cannot move the promises.
const ROLLBACK_MS = 5000;
const GRACE_MS = 3000;
const ERROR_SHOWN_MS = 60_000;
const ASK_EVERY_MS = 15_000;
/** Timers fire on whole milliseconds of true time. */
const SLACK_MS = 3;

/** No copy of the command can succeed after these. The others may be tried again, or awaited. */
const FINAL_REFUSALS = ['superseded', 'invalid'];
const REFUSALS = [...FINAL_REFUSALS, 'expired', 'wrong_boot', 'rate_limited'];

export class SettingsAudit {
  readonly newest: Partial<Record<Control, Tap>> = {};
  heardRevision = -1;
  /** On the phone's clock. */
  private resumedAt = 0;
  private offlineAt = 0;
  private isOffline = true;
  private readonly traced: Partial<Record<Control, string>> = {};

  constructor(
    private readonly world: World,
    private readonly app: App,
    private readonly ledger: Ledger,
  ) {}

  /** `press` is what the screen does on the tap. Nothing else runs before the checks. */
  tap(patch: Patch, press: () => void): void {
    const { world, app } = this;
    const control = controlOf(patch);
    const earlier = this.newest[control];
    const overtakes = !!earlier && !earlier.ending;
    const tap: Tap = {
      name: `${app.name}${++world.taps}`,
      control,
      patch,
      at: app.process.now(),
      baseRevision: this.heardRevision,
      alone: !overtakes && !agree(control, this.ledger.history[this.heardRevision], patch),
      lastSentAt: app.process.now(),
      ids: [],
      links: new Set(),
      answers: new Set(),
    };
    world.trace(
      app.name,
      () => `taps ${tap.name}: ${this.ledger.id} ${control} ${valueOf(control, patch)}`,
    );
    world.count(overtakes ? 'tap over a change in flight' : 'tap');
    if (earlier) {
      earlier.next = tap;
    }
    this.newest[control] = tap;
    press();
    const { state, values } = readControl(app, this.ledger.id, control);
    if (state !== 'saving' || !agree(control, values, patch)) {
      this.broken(1, tap, 'did not show in the frame of its tap');
    }
    this.lookAgainIn(ROLLBACK_MS);
  }

  resumed(): void {
    this.resumedAt = this.app.process.now();
    if (Object.values(this.newest).some(tap => !tap.ending)) {
      this.world.count('resumed with a change in flight');
      this.lookAgainIn(GRACE_MS);
    }
  }

  sent(command: Command, link: 'bluetooth' | 'internet'): void {
    const { world, ledger } = this;
    if (command.type === 'set') {
      const control = controlOf(command.patch);
      const tap = this.newest[control];
      if (!tap || !agree(control, tap.patch, command.patch)) {
        world.violate(6, `${this.app.name} sent a ${control} that is not its newest tap`);
        return;
      }
      if (!tap.ids.includes(command.id)) {
        ledger.tapsById.set(command.id, tap);
        if (tap.ids.push(command.id) > 1) {
          world.count('command rewritten');
        }
      }
      if (!tap.links.has(link) && tap.links.add(link).size > 1) {
        world.count('command sent over both links');
      }
      world.count(`${link}: command sent`);
    }
    const asked = ledger.tapsById.get(command.id);
    if (asked) {
      asked.lastSentAt = this.app.process.now();
    }
    world.trace(this.app.name, () => `sends ${command.type} ${ledger.nameOf(command.id)}, ${link}`);
  }

  heardSnapshot(snapshot: Snapshot | null | undefined): void {
    if (snapshot && snapshot.revision < this.heardRevision) {
      this.world.count('stale snapshot reached a phone');
    }
    this.heardRevision = Math.max(this.heardRevision, snapshot?.revision ?? -1);
    // The app may act on a snapshot that another replaces before the next check.
    for (const tap of Object.values(this.newest)) {
      tap.seenOnRobot ||= this.showsOnRobot(tap);
    }
  }

  heardAck({ id, result, snapshot }: Ack): void {
    const tap = this.ledger.tapsById.get(id);
    if (result === 'applied' && tap) {
      tap.acknowledged = true;
    }
    this.heardAnswer(id, result ?? 'unknown');
    this.heardSnapshot(snapshot);
  }

  turnedAway({ id, type }: Command): void {
    if (type === 'set') {
      this.heardAnswer(id, 'rate_limited');
    }
  }

  check({ link }: RobotSession): void {
    if (this.isOffline) {
      this.offlineAt = this.app.process.now();
    }
    this.isOffline = link === 'offline';
    for (const control of CONTROLS) {
      const shown = readControl(this.app, this.ledger.id, control);
      const tap = this.newest[control];
      this.traceChange(control, shown);
      if (tap && shown.state === 'saving') {
        this.checkInFlight(tap, shown);
        continue;
      }
      if (tap) {
        this.checkEnding(tap, shown);
        this.checkErrorAge(tap, shown);
        this.checkVerdict(tap, shown);
      } else if (shown.state || shown.toast) {
        this.world.violate(2, `${this.app.name} shows a state for a ${control} it never changed`);
      }
      const confirmed = this.ledger.history[this.heardRevision];
      if (!this.ledger.forged && !agree(control, shown.values, confirmed)) {
        this.world.violate(
          6,
          `${this.app.name} shows ${control} ${valueOf(control, shown.values)}, but the newest ` +
            `revision to reach it, ${this.heardRevision}, has ${valueOf(control, confirmed)}`,
        );
      }
    }
  }

  private checkInFlight(tap: Tap, { values, toast }: Shown): void {
    const { isUsable, process } = this.app;
    if (tap.ending || toast || !agree(tap.control, values, tap.patch)) {
      this.broken(1, tap, 'is not what the control shows as saving');
    } else if (tap.ids.length === 0) {
      this.broken(1, tap, 'was not sent at once');
    } else if (tap.acknowledged) {
      this.broken(2, tap, 'is still saving after its acknowledgement');
    } else if (isUsable && process.now() > this.rollbackAt(tap) + SLACK_MS) {
      this.broken(3, tap, 'is still saving after its time');
    } else if (FINAL_REFUSALS.some(refusal => tap.answers.has(refusal))) {
      this.broken(3, tap, 'is still saving after a refusal');
    }
  }

  /** The moment at which a change stops showing as saving. */
  private checkEnding(tap: Tap, { toast }: Shown): void {
    if (tap.ending) {
      return;
    }
    tap.ending = tap.acknowledged ? 'saved' : 'rolledBack';
    if (tap.acknowledged) {
      this.world.count('saved');
      return;
    }
    const refused = REFUSALS.some(refusal => tap.answers.has(refusal));
    const now = this.app.process.now();
    tap.endedAt = now;
    const timeUp = this.app.inFront && now >= this.rollbackAt(tap);
    if (!refused && !timeUp && !tap.answers.has('unknown')) {
      this.broken(3, tap, 'was rolled back on a silence that proved nothing');
    }
    const reason = FINAL_REFUSALS.find(refusal => tap.answers.has(refusal));
    if (reason && toast && tap.answers.size === 1 && toast.reason !== reason) {
      this.broken(3, tap, `was refused as ${reason}, but the toast says ${toast.reason}`);
    }
    this.world.count(refused ? 'rolled back on a refusal' : 'rolled back on silence');
  }

  /** An error shows for a minute in the foreground, and the app keeps asking while it is in doubt. */
  private checkErrorAge(tap: Tap, { toast }: Shown): void {
    const now = this.app.process.now();
    const shownFor = now - Math.max(tap.endedAt ?? now, this.resumedAt);
    const unaskedFor = now - Math.max(tap.lastSentAt, this.offlineAt);
    if (tap.errorShown && !toast && this.app.inFront && shownFor >= ERROR_SHOWN_MS) {
      this.world.count('error cleared after a minute');
      tap.lapsed = true;
    }
    if (!toast || !this.app.isUsable) {
      return;
    }
    if (shownFor > ERROR_SHOWN_MS + SLACK_MS) {
      this.broken('B', tap, 'still shows its error after a minute');
    } else if (tap.answers.size === 0 && unaskedFor > ASK_EVERY_MS + SLACK_MS) {
      this.broken(5, tap, 'is in doubt, and the app has stopped asking');
    }
  }

  private checkVerdict(tap: Tap, { state, values, toast }: Shown): void {
    const { forged } = this.ledger;
    const landed = this.showsOnRobot(tap) || (tap.alone && tap.seenOnRobot);
    if (state === 'saved' && !(tap.acknowledged && agree(tap.control, values, tap.patch))) {
      this.broken(2, tap, 'shows as saved without its acknowledgement, or beside another value');
    } else if ((state === 'failed') !== !!toast) {
      this.broken(3, tap, 'has a toast and a control that disagree on whether it failed');
    } else if (toast && (tap.acknowledged || (landed && !forged))) {
      this.broken(5, tap, 'shows an error though the phone knows that the robot took it');
    } else if (!toast && !tap.acknowledged && !tap.seenOnRobot && !tap.lapsed && !forged) {
      this.broken(3, tap, 'was rolled back with no toast');
    }
    if (tap.errorShown && !toast && !tap.lapsed) {
      this.world.count('error withdrawn');
    }
    tap.errorShown = !!toast;
  }

  private heardAnswer(id: string, result: string): void {
    const { world, ledger } = this;
    world.trace(this.app.name, () => `hears ${ledger.nameOf(id)}: ${result}`);
    if (result !== 'applied') {
      ledger.tapsById.get(id)?.answers.add(result);
    }
    if (REFUSALS.includes(result)) {
      world.count(`refused: ${result as 'invalid'}`);
    }
  }

  private showsOnRobot({ control, patch, baseRevision }: Tap): boolean {
    const { heardRevision } = this;
    return (
      heardRevision > baseRevision && agree(control, this.ledger.history[heardRevision], patch)
    );
  }

  private rollbackAt(tap: Tap): number {
    return Math.max(tap.at + ROLLBACK_MS, this.resumedAt + GRACE_MS);
  }

  /** Checks follow events, and a rollback that never comes is not one. */
  private lookAgainIn(ms: number): void {
    this.app.process.after(ms + 2 * SLACK_MS, () => undefined);
  }

  private traceChange(control: Control, { values, state, toast }: Shown): void {
    if (this.world.tracing) {
      const text = [control, valueOf(control, values), state, toast?.reason].join(' ').trim();
      if (text !== this.traced[control]) {
        this.traced[control] = text;
        this.world.trace(this.app.name, () => `SHOWS ${this.ledger.id} ${text}`);
      }
    }
  }

  private broken(promise: PromiseName, tap: Tap, what: string): void {
    this.world.violate(promise, `${tap.name} ${what}`);
  }
}
