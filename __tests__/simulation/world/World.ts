/** What one schedule's actors share: true time, chance, and the record of what happened. */
import type { Case, Tally } from '../checks/cases';
import { Random } from './Random';

/** The six promises for settings, the two for every screen, and the four for the account. */
export type PromiseName =
  1 | 2 | 3 | 4 | 5 | 6 | 'A' | 'B' | 'revision' | 'repeat' | 'order' | 'ending';
export type Violation = { seed: number; at: number; promise: PromiseName; what: string };

/** Taking `run` away cancels it. */
export type Event = { at: number; run?: () => void };

const EPOCH = Date.UTC(2027, 0, 1);

/** Resolves once every promise that can make progress has done so. */
const settled = (): Promise<void> => new Promise(resolve => process.nextTick(resolve));

export class World {
  now = 0;
  /** Numbers the owner's taps, for their names in a trace. */
  taps = 0;
  readonly random: Random;
  /** The first one ends the schedule. */
  violation?: Violation;
  /** Latest first. */
  private readonly events: Event[] = [];

  constructor(
    private readonly seed: number,
    private readonly tally: Tally,
    /** Given only in a replay, so that other runs do not pay for the text. */
    private readonly lines?: string[],
  ) {
    this.random = new Random(seed);
  }

  get tracing(): boolean {
    return !!this.lines;
  }

  get wallTime(): number {
    return EPOCH + this.now;
  }

  /** Events of the same millisecond run in the order in which they were set. */
  after(ms: number, run: () => void): Event {
    const { events } = this;
    const event = { at: this.now + ms, run };
    let index = events.length;
    for (; index > 0 && (events[index - 1] as Event).at <= event.at; index -= 1) {
      events[index] = events[index - 1] as Event;
    }
    events[index] = event;
    return event;
  }

  async runFor(ms: number, afterEach: () => void): Promise<void> {
    const end = this.now + ms;
    while (!this.violation && (this.events.at(-1)?.at ?? Infinity) <= end) {
      const { at, run } = this.events.pop() as Event;
      if (run) {
        this.now = at;
        run();
        await settled();
        afterEach();
      }
    }
    this.now = end;
  }

  count(name: Case): void {
    this.tally[name] += 1;
  }

  trace(who: string, what: () => string): void {
    this.lines?.push(`${(this.now / 1000).toFixed(3).padStart(8)}  ${who.padEnd(8)} ${what()}`);
  }

  violate(promise: PromiseName, what: string): void {
    this.trace('BROKEN', () => `promise ${promise}: ${what}`);
    this.violation ??= { seed: this.seed, at: this.now, promise, what };
  }
}
