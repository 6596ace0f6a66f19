/** One run of an app, a backend or a robot: its own clock, and an end that takes its timers along. */
import type { Cancel, Clock } from '../../../protocol/clock';
import type { Event, World } from './World';

const MAX_DRIFT = 0.0002;

export class Process implements Clock {
  alive = true;
  /** Cleared by the checks, which skip an app that has done nothing since. */
  hasRun = true;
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
    const arm = (): Event =>
      this.world.after(Math.max(0, Math.ceil((due - this.now()) / this.rate)), () =>
        this.run(fire),
      );
    const fire = (): void => {
      if (cancelled) {
        return;
      }
      // A clock that stood still in sleep has not reached the time yet.
      if (this.now() < due) {
        event = arm();
      } else {
        run();
      }
    };
    let event = arm();
    return () => {
      cancelled = true;
      event.run = undefined;
    };
  }

  /** Everything from outside comes in through here. */
  run(task: () => void): void {
    if (this.frozen) {
      this.frozen.inbox.push(task);
    } else if (this.alive) {
      this.hasRun = true;
      task();
    }
  }

  suspend(): void {
    this.frozen ??= { inbox: [], since: this.world.now };
  }

  /** A phone's monotonic clock stops in deep sleep. What has waited runs in order, ahead of news. */
  wake(clockStood: boolean): void {
    const { frozen, world } = this;
    if (!frozen) {
      return;
    }
    this.offset -= clockStood ? (world.now - frozen.since) * this.rate : 0;
    const runNext = (): void => {
      const task = frozen.inbox.shift();
      if (this.alive && task) {
        this.hasRun = true;
        task();
        world.after(0, runNext);
      } else {
        this.frozen = undefined;
      }
    };
    world.after(0, runNext);
  }

  /** Only while it is suspended: puts a task ahead of all that has waited. */
  runFirst(task: () => void): void {
    this.frozen?.inbox.unshift(task);
  }

  kill(): void {
    this.alive = false;
    this.frozen = undefined;
  }
}
