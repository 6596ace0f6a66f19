/** Time in these tests runs by itself, and can also be wound forward. */
import { setImmediate as nextTurn, setTimeout as realPause } from 'node:timers/promises';

export function startClock() {
  jest.useFakeTimers({
    advanceTimers: 5,
    doNotFake: ['nextTick', 'setImmediate', 'clearImmediate', 'queueMicrotask', 'hrtime'],
  });
}

/** Winds forward in small steps, letting the sockets keep up. */
export async function elapse(ms) {
  const end = Date.now() + ms;
  while (Date.now() < end) {
    jest.advanceTimersByTime(Math.min(100, end - Date.now()));
    for (let turn = 0; turn < 6; turn += 1) {
      await nextTurn();
    }
  }
}

/** Retries an assertion until it holds. Unlike `waitFor`, it does not wind the clock. */
export async function eventually(check) {
  // Counts tries, not time: a busy machine can stall for long between two.
  for (let tries = 1; ; tries += 1) {
    try {
      return await check();
    } catch (error) {
      if (tries === 1200) {
        throw error;
      }
      await realPause(10);
    }
  }
}
