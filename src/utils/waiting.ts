/** Waits that can be called off. */
import { systemClock, type Cancel } from '../../protocol/clock';
import type { Cell } from './Cell';
import { Problem } from './problem';

export function onAbort(signal: AbortSignal, run: () => void): Cancel {
  if (signal.aborted) {
    run();
  }
  signal.addEventListener('abort', run);
  return () => signal.removeEventListener('abort', run);
}

export function stopIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Problem('cancelled');
  }
}

/** Resolves after `ms`, or sooner if `wake` calls back. Rejects as `cancelled` on abort. */
export async function pause(
  ms: number,
  signal: AbortSignal,
  wake?: (resume: () => void) => Cancel,
): Promise<void> {
  const cleanUps: (Cancel | undefined)[] = [];
  await new Promise<void>(resume => {
    cleanUps.push(systemClock.after(ms, resume), onAbort(signal, resume), wake?.(resume));
  });
  cleanUps.forEach(cleanUp => cleanUp?.());
  stopIfAborted(signal);
}

/** Returns the cell's value once it passes the test, or as it stands after `ms`. */
export async function until<T>(
  cell: Cell<T>,
  passes: (value: T) => boolean,
  ms: number,
  signal: AbortSignal,
): Promise<T> {
  if (!passes(cell.value)) {
    await pause(ms, signal, resume => cell.watch(value => passes(value) && resume()));
  }
  return cell.value;
}
