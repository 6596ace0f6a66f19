/** Monotonic time and timers, passed in so that the simulation can run them virtually. */

export type Cancel = () => void;

export type Clock = {
  now: () => number;
  after: (ms: number, run: () => void) => Cancel;
};

// Node, Hermes and browsers all have it, but share no type for it.
declare const performance: { now: () => number };

export const systemClock: Clock = {
  now: () => performance.now(),
  after: (ms, run) => {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

export function every(clock: Clock, ms: number, run: () => void): Cancel {
  const tick = (): void => {
    cancel = clock.after(ms, tick);
    run();
  };
  let cancel = clock.after(ms, tick);
  return () => cancel();
}

/** Doubles from 250 ms up to `ceilingMs`. */
export function backoffMs(failures: number, ceilingMs: number): number {
  return Math.min(ceilingMs, 250 * 2 ** failures);
}
