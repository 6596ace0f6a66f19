/** Promise B: each rename, colour change, unbind and start of an update ends in a true outcome. */
import type { Device } from '../../../protocol/records';
import { actionKey, type ActionState } from '../../../src/account/actions/types';
import type { Toast } from '../../../src/account/Toasts';
import type { App } from '../world/App';
import { ROUTES } from '../world/Backend';
import { DEVICE } from '../world/household';
import type { Witness } from '../world/http';
import type { Store } from '../world/Store';
import type { World } from '../world/World';
import type { Ledger } from './Ledger';

export type Kind = 'rename' | 'color' | 'unbind' | 'update';
type Phase = ActionState['phase'];

type Run = {
  kind: Kind;
  value?: string;
  /** The store's newest edit at the tap, and the job that the phone then showed. */
  editAtTap: number;
  jobAtTap?: string;
  landed?: boolean;
  /** Only a list that was asked for after the tap can show what the tap did. */
  listAsked?: boolean;
  listed?: boolean;
  confirmed?: boolean;
  cancelled?: boolean;
  /** What the owner was last shown. It stands when they close the form. */
  told?: Phase;
};

const KINDS: Kind[] = ['rename', 'color', 'unbind', 'update'];
const KEYS = Object.fromEntries(KINDS.map(kind => [kind, actionKey(kind, DEVICE.id)]));
const FIELDS = { rename: 'name', color: 'bodyColor' } as const;

export class ActionAudit {
  private readonly runs = new Map<Kind, Run>();
  private readonly openForms = new Map<Kind, () => void>();
  private unbindWasSent = false;
  private resetWasSent = false;
  private lastReplyAt = -1;
  /** The robot's links when it was last in the list. */
  private before?: { nearby: boolean; reachable: boolean };
  private unbindNews?: string;

  constructor(
    private readonly world: World,
    private readonly app: App,
    private readonly ledger: Ledger,
    private readonly store: Store,
  ) {}

  phaseOf(kind: Kind): Phase | undefined {
    return this.app.account.actions.states.value[KEYS[kind]]?.phase;
  }

  openForm(kind: Kind): void {
    if (!this.openForms.has(kind)) {
      this.openForms.set(kind, this.app.account.actions.showInForm(KEYS[kind]));
    }
  }

  /** Closing a form that waits for a connection is its Cancel. */
  closeForm(kind: Kind): void {
    const run = this.runs.get(kind);
    this.world.trace(this.app.name, () => `closes the ${kind} form`);
    if (run && this.openForms.has(kind) && this.phaseOf(kind) === 'waiting') {
      this.world.count('action cancelled');
      run.cancelled = true;
    }
    this.openForms.get(kind)?.();
    this.openForms.delete(kind);
  }

  /** Call just before the screen starts the action. */
  began(kind: Kind, value?: string): void {
    this.world.trace(this.app.name, () => `taps ${kind} ${value ?? ''}`);
    this.world.count(this.phaseOf(kind) ? 'action over one under way' : 'action');
    this.runs.set(kind, {
      kind,
      value,
      editAtTap: this.store.details.length - 1,
      jobAtTap: this.app.robot?.device.value.firmwareJob?.id,
    });
  }

  requested(route: string, body?: { name?: string }): Witness | undefined {
    if (route === ROUTES.list) {
      this.runs.forEach(each => (each.listAsked = true));
    }
    const kind = this.kindOf(route, body);
    const run = kind && this.runs.get(kind);
    if (!run) {
      return undefined;
    }
    this.unbindWasSent ||= kind === 'unbind';
    let givenUp = false;
    let hasLanded = false;
    return {
      landed: () => {
        hasLanded = true;
        run.landed = true;
        if (run.cancelled) {
          this.broken(run, 'landed though it was cancelled');
        } else if (givenUp) {
          this.world.count('request landed after its time-out');
        }
      },
      ended: ({ status }) => {
        run.confirmed ||= status === 200;
        givenUp = status === 0;
        this.lastReplyAt = this.world.now;
        if (givenUp && hasLanded) {
          this.world.count('reply to an action lost');
        }
      },
    };
  }

  recordChanged(before: Device | undefined, after: Device | undefined): void {
    for (const [kind, field] of Object.entries(FIELDS)) {
      const run = this.runs.get(kind as Kind);
      if (run && before?.[field] !== after?.[field]) {
        // The reply to an earlier tap changes the record too, and says nothing of this one.
        const isList = this.lastReplyAt !== this.world.now;
        run.listed = isList && run.listAsked && after?.[field] === run.value;
      }
    }
  }

  sentReset(): void {
    this.world.trace(this.app.name, () => 'sends factory_reset');
    this.world.count('reset sent over Bluetooth');
    this.resetWasSent = true;
    if (this.store.bound) {
      this.world.violate('B', `${this.app.name} resets a robot that is still bound`);
    }
  }

  check(): void {
    this.runs.forEach(run => this.checkRun(run));
    const { robot } = this.app;
    if (robot) {
      this.before = { nearby: !!robot.connection.value, reachable: robot.link !== 'offline' };
    } else if (this.before) {
      this.checkRemoval(this.before);
    }
  }

  /** Once traffic has stopped. `online` says whether the phone can reach the backend. */
  checkAtRest(online: boolean): void {
    for (const run of this.runs.values()) {
      const { told, cancelled } = run;
      const isWaiting = !cancelled && (told === 'unknown' || told === 'waiting');
      if (!cancelled && told === 'running') {
        this.broken(run, 'never ended');
      } else if (online && isWaiting) {
        this.broken(run, `is still ${told}, though the app can find out`);
      } else if (online && told === 'failed' && this.isInEffect(run)) {
        this.broken(run, 'landed, and its failure was never corrected');
      }
    }
    if (this.before && !this.app.robot && !this.unbindNews) {
      this.world.violate('B', `${this.app.name} dropped the robot, and told nothing`);
    }
  }

  private kindOf(route: string, body?: { name?: string }): Kind | undefined {
    switch (route) {
      case ROUTES.edit:
        return body?.name ? 'rename' : 'color';
      case ROUTES.unbind:
        return 'unbind';
      case ROUTES.update:
        return 'update';
    }
  }

  private toastOf(kind: Kind): Toast | undefined {
    return this.app.account.toasts.queue.value.find(({ key }) => key === KEYS[kind]);
  }

  /** Undefined if nothing shows. */
  private read(kind: Kind): Phase | undefined {
    const toast = this.toastOf(kind);
    if (toast) {
      return toast.kind === 'action' ? toast.outcome : 'done';
    }
    const phase = this.phaseOf(kind);
    // Style and Update have no form: their control shows a success, and only a toast anything else.
    if (kind === 'color' || kind === 'update') {
      return phase === 'running' ? phase : 'done';
    }
    return this.openForms.has(kind) || phase === 'running' ? phase : undefined;
  }

  private checkRun(run: Run): void {
    const { kind, told } = run;
    const shown = this.read(kind);
    if (shown && shown !== told) {
      this.world.trace(this.app.name, () => `TELLS ${kind} ${shown}`);
      this.world.count(`action told as ${shown}`);
      if (told === 'failed' && shown === 'done') {
        this.world.count('failure corrected');
      } else if (told === 'done') {
        this.broken(run, `was told as done, and then as ${shown}`);
      }
      if (shown === 'done' && !this.hasHappened(run)) {
        this.broken(run, 'is told as done, but did not happen');
      }
      run.told = shown;
    }
    const isUnderWay = run.told !== 'done' && run.told !== 'failed' && !run.cancelled;
    // An unbind is told once the reset has been answered, which `checkAtRest` waits for.
    const awaitsReset = kind === 'unbind' && !this.app.robot;
    if (!shown && isUnderWay && !this.phaseOf(kind) && !awaitsReset) {
      this.broken(run, 'ended, and nothing was told');
    } else if ((shown === 'failed' || shown === 'unknown') && this.isKnownToBeDone(run)) {
      this.broken(run, `is told as ${shown}, though the phone knows that it happened`);
    } else if (shown === 'waiting' && awaitsReset) {
      this.broken(run, 'offers Cancel for a robot that is already unbound');
    }
  }

  private checkRemoval({ nearby, reachable }: { nearby: boolean; reachable: boolean }): void {
    const { name } = this.app;
    const toast = this.toastOf('unbind');
    const news = toast?.kind === 'news' ? toast.news : undefined;
    if (nearby && this.unbindWasSent && !this.resetWasSent) {
      this.world.violate('B', `${name} unbound a connected robot, and did not reset it`);
    } else if (news === 'unbound' && !this.ledger.wasReset) {
      this.world.violate('B', `${name} says that the robot was reset, and it was not`);
    } else if (news === 'unboundOutOfReach' && reachable) {
      this.world.violate('B', `${name} calls a robot out of reach that it showed as connected`);
    }
    if (news && news !== this.unbindNews) {
      this.world.trace(name, () => `TELLS ${news}`);
      this.world.count(`told: ${news as 'unbound'}`);
      this.unbindNews = news;
    }
  }

  /** By any hand: an owner who finds what they asked for is rightly told that it is done. */
  private hasHappened({ kind, value, editAtTap, jobAtTap }: Run): boolean {
    const { store } = this;
    if (kind === 'unbind') {
      return !store.bound;
    }
    if (kind === 'update') {
      return store.jobs.at(-1)?.id !== jobAtTap;
    }
    return store.details.slice(editAtTap).some(details => details[FIELDS[kind]] === value);
  }

  /** Another edit or an unbind can hide that it ever landed. */
  private isInEffect({ kind, value, landed }: Run): boolean {
    const [device] = this.store.devices;
    if (!landed || kind === 'unbind') {
      return !!landed;
    }
    return kind === 'update' ? !!device : device?.[FIELDS[kind]] === value;
  }

  private isKnownToBeDone({ kind, listed, confirmed, landed, jobAtTap }: Run): boolean {
    const device = this.app.robot?.device.value;
    if (confirmed || kind === 'unbind') {
      return confirmed || !device;
    }
    if (!device || !landed) {
      return false;
    }
    return kind === 'update' ? device.firmwareJob?.id !== jobAtTap : !!listed;
  }

  private broken({ kind, value }: Run, what: string): void {
    this.world.violate('B', `${this.app.name}'s ${[kind, value].join(' ').trim()} ${what}`);
  }
}
