/** One run of an app, a backend or a robot: its own clock, and an end that takes its timers along. */
import type { Cancel, Clock } from '../../../protocol/clock';
import type { World } from './World';

const MAX_DRIFT = 0.0002;

export class Process implements Clock {
  alive = true;
  private offset: number;
  private readonly rate: number;
  private frozen?: { inbox: (() => void)[]; since: number };

  constructor(private readonly world: World) {
    this.offset = world.random.fraction() * 1e9;
    this.rate = 1 + (world.random.fraction() * 2 - 1) * MAX_DRIFT;
  }

  get suspended(): boolean {
    return !!this.frozen;
  }

  now(): number {
    return this.offset + this.world.now * this.rate;
  }

  after(ms: number, run: () => void): Cancel {
    const due = this.now() + ms;
    let cancelled = false;
    const arm = (): void =>
      this.world.after(Math.max(0, Math.ceil((due - this.now()) / this.rate)), () =>
        this.run(fire),
      );
    // A clock that stood still in sleep has not reached the time yet.
    const fire = (): unknown => cancelled || (this.now() < due ? arm() : run());
    arm();
    return () => (cancelled = true);
  }

  /** Everything from outside comes in through here. */
  run(task: () => void): void {
    if (this.frozen) {
      this.frozen.inbox.push(task);
    } else if (this.alive) {
      task();
    }
  }

  suspend(): void {
    this.frozen ??= { inbox: [], since: this.world.now };
  }

  /** A phone's monotonic clock stops in deep sleep. `first` runs ahead of all that has waited. */
  wake(clockStood: boolean, first?: () => void): void {
    const { inbox = [], since = this.world.now } = this.frozen ?? {};
    this.frozen = undefined;
    this.offset -= clockStood ? (this.world.now - since) * this.rate : 0;
    first?.();
    inbox.forEach(task => this.run(task));
  }

  kill(): void {
    this.alive = false;
    this.frozen = undefined;
  }
}
