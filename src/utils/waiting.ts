/** Waits that can be cancelled. */
import type { Cancel, Clock } from '../../protocol/clock';
import { subscribeAll, type Subscribable } from './Observable';
import { Problem } from './problem';

export function onAbort(signal: AbortSignal, run: () => void): Cancel {
  if (signal.aborted) {
    run();
  }
  signal.addEventListener('abort', run);
  return () => signal.removeEventListener('abort', run);
}

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Problem('cancelled');
  }
}

/** Stops waiting for work that cannot itself be stopped. */
export function unlessAborted<T>(signal: AbortSignal, work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const stopWatching = onAbort(signal, () => reject(new Problem('cancelled')));
    work.then(resolve, reject).finally(stopWatching);
  });
}

type Wait = {
  signal: AbortSignal;
  /** The longest wait. Without it there is no limit. */
  ms?: number;
  /** A change in any of these ends the wait early, if `until` then holds. */
  watching?: Subscribable[];
  /** There is no wait at all if this already holds. */
  until?: () => boolean;
};

/** Rejects as `cancelled` if the signal is aborted. */
export async function wait(
  clock: Clock,
  { signal, ms, watching = [], until }: Wait,
): Promise<void> {
  if (!until?.()) {
    const cleanUps: Cancel[] = [];
    await new Promise<void>(resume => {
      const check = (): void => {
        if (!until || until()) {
          resume();
        }
      };
      cleanUps.push(onAbort(signal, resume), subscribeAll(watching, check));
      if (ms !== undefined) {
        cleanUps.push(clock.after(ms, resume));
      }
    });
    cleanUps.forEach(cleanUp => cleanUp());
  }
  throwIfAborted(signal);
}
