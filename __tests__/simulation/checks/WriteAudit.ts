/** Promise B and the order of writes, on the phone: each ends in a true outcome, which is told. */
import { taskKey, type TaskName, type TaskState } from '../../../src/account/tasks/types';
import type { Toast } from '../../../src/account/Toasts';
import type { App } from '../world/App';
import type { Reply, Request } from '../world/Router';
import type { Store } from '../world/Store';
import type { PromiseName, World } from '../world/World';
import { factSetBy, holdsIn, isDestructive, type Write } from './Write';

type Phase = TaskState['phase'];

/** Their success shows in the control or the job's progress, and needs no word. */
const QUIET: TaskName[] = ['color', 'fit', 'own', 'update'];

export class WriteAudit {
  /** The newest write to each control, until it has ended. */
  private readonly unsettled = new Map<string, Write>();
  private readonly newest = new Map<string, Write>();
  private readonly openForms = new Map<string, () => void>();

  constructor(
    private readonly world: World,
    private readonly app: App,
    private readonly store: Store,
  ) {}

  stateOf(key: string): TaskState | undefined {
    return this.app.account.tasks.states.value[key];
  }

  /** True if this run of the app has sent the write, and has not called it failed. */
  hasSent(key: string): boolean {
    const write = this.newest.get(key);
    return !!write?.sent && !write.writtenOff;
  }

  isOpen(key: string): boolean {
    return this.openForms.has(key);
  }

  openForm(key: string): void {
    if (!this.isOpen(key)) {
      this.openForms.set(key, this.app.account.tasks.showInForm(key));
    }
  }

  /** Closing a form that waits for a connection is its Cancel. */
  closeForm(key: string): void {
    const write = this.unsettled.get(key);
    this.world.trace(this.app.name, () => `closes the form ${key}`);
    if (write && this.isOpen(key) && this.stateOf(key)?.phase === 'waiting') {
      this.world.count('write cancelled');
      this.writeOff(write);
    }
    this.openForms.get(key)?.();
    this.openForms.delete(key);
  }

  /** `press` is what the screen does on the tap. */
  tap(kind: TaskName, ids: string[], value: string | undefined, press: () => void): void {
    const { world, app } = this;
    const key = taskKey(kind, ...ids);
    const order = ++world.taps;
    const replaced = this.unsettled.get(key);
    const name = `${app.name}${order} (${key} ${value ?? ''})`.replace(' )', ')');
    const write = { name, phone: app.name, order, kind, key, value, replaced };
    world.trace(app.name, () => `taps ${name}`);
    world.count(`write: ${kind as 'rename'}`);
    if (this.unsettled.size > 0) {
      world.count(replaced ? 'write replaced one under way' : 'write behind another');
    }
    this.unsettled.set(key, write);
    this.newest.set(key, write);
    press();
  }

  /** The write that a request carries, if any. */
  requested(request: Request): Write | undefined {
    const fact = request.method === 'GET' ? null : factSetBy(request);
    if (!fact) {
      return undefined;
    }
    const write = this.newest.get(fact.key);
    if (!write || write.value !== fact.value || write.writtenOff) {
      this.world.violate('order', `${this.app.name} sent a ${fact.key} that is no longer wanted`);
      return undefined;
    }
    const isInView = this.app.inFront && (this.isOpen(write.key) || this.toastOf(write));
    if (write.sent && write.told === 'unknown' && isDestructive(write) && !isInView) {
      this.broken('B', write, 'was sent again out of sight');
    }
    write.sent = true;
    return write;
  }

  answered(write: Write, { status }: Reply): void {
    write.confirmed ||= status === 200;
    if (status !== 200 && write.landed) {
      this.world.count(write.kind === 'deleteAccount' ? 'reply to a deletion lost' : 'reply lost');
    }
  }

  check(): void {
    this.unsettled.forEach(write => this.checkWrite(write));
  }

  /** Once traffic has stopped. `online` says whether the phone can reach the backend. */
  checkAtRest(online: boolean): void {
    for (const write of this.unsettled.values()) {
      if (write.told === 'running') {
        this.broken('B', write, 'never ended');
      } else if (online) {
        this.broken('repeat', write, `is still ${write.told}, though the app can find out`);
      }
    }
  }

  private toastOf({ key }: Write): Toast | undefined {
    return this.app.account.toasts.queue.value.find(toast => toast.key === key);
  }

  /** Undefined if nothing shows. */
  private read(write: Write): Phase | undefined {
    const toast = this.toastOf(write);
    if (toast) {
      return toast.kind === 'task' ? toast.outcome : 'done';
    }
    const phase = this.stateOf(write.key)?.phase;
    if (phase === 'running' || this.isOpen(write.key)) {
      return phase;
    }
    return QUIET.includes(write.kind) && !phase ? 'done' : undefined;
  }

  private checkWrite(write: Write): void {
    const { kind, key, landed, accepted, confirmed } = write;
    const deviceId = kind === 'own' ? undefined : key.split('/')[1];
    const shown = this.read(write);
    // The news that a robot has left stands for all that was under way for it.
    if (deviceId && !this.app.robot(deviceId)) {
      if (kind === 'unbind' && shown && shown !== 'running' && shown !== 'done') {
        this.broken('B', write, `is told as ${shown}, though the phone knows that it happened`);
      } else if (kind !== 'unbind' || shown !== 'running') {
        this.unsettled.delete(key);
      }
      return;
    }
    if (shown && shown !== write.told) {
      this.world.trace(this.app.name, () => `TELLS ${write.name} ${shown}`);
      this.world.count(`write told as ${shown}`);
      write.told = shown;
    }
    if (!shown) {
      this.broken('B', write, 'is unsettled, and nothing shows it');
    } else if (shown === 'done' && !accepted && !holdsIn(this.store.now, write)) {
      this.broken('B', write, 'is told as done, but did not happen');
    } else if (confirmed && shown !== 'done' && !isDestructive(write)) {
      this.broken('B', write, `is told as ${shown}, though the phone knows that it happened`);
    } else if ((shown === 'failed' || shown === 'waiting') && landed) {
      this.broken('order', write, `is told as ${shown}, and has landed`);
    } else if (shown === 'failed') {
      this.writeOff(write);
    } else if (shown === 'done') {
      this.unsettled.delete(key);
    }
  }

  /** The owner takes this to mean that the control will not change, by any of their taps. */
  private writeOff(write: Write): void {
    this.unsettled.delete(write.key);
    for (let each: Write | undefined = write; each; each = each.replaced) {
      each.writtenOff = true;
    }
  }

  private broken(promise: PromiseName, { name }: Write, what: string): void {
    this.world.violate(promise, `${name} ${what}`);
  }
}
