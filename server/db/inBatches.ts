import { setTimeout as sleep } from 'node:timers/promises';

// Longer than a waiting write sleeps between tries.
const PAUSE_MS = 15;

/** Splits a long write into short ones, between which a running backend gets the write lock. */
export async function inBatches<T>(
  items: T[],
  size: number,
  write: (batch: T[]) => Promise<unknown>,
): Promise<void> {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) {
      await sleep(PAUSE_MS);
    }
    await write(items.slice(start, start + size));
  }
}
