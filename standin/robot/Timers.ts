import type { Cancel, Clock } from '../../protocol/clock';

/** The robot's timers, which a restart or a power cut cancels all at once. */
export class Timers {
  private readonly pending = new Set<Cancel>();

  constructor(private readonly clock: Clock) {}

  get size(): number {
    return this.pending.size;
  }

  now(): number {
    return this.clock.now();
  }

  after(ms: number, run: () => void): Cancel {
    const cancel = (): void => {
      this.pending.delete(cancel);
      clear();
    };
    const clear = this.clock.after(ms, () => {
      cancel();
      run();
    });
    this.pending.add(cancel);
    return cancel;
  }

  cancelAll(): void {
    this.pending.forEach(cancel => cancel());
  }
}
