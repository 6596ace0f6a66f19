import { LRUCache } from 'lru-cache';
import { systemClock } from '../protocol/clock';

type Window = { count: number; endsAt: number };

const WINDOW_MS = 60_000;
const MAX_KEYS = 200_000;

/** Allows each key so many hits a minute. The clock is monotonic, so a changed date does nothing. */
export class RateLimiter {
  private readonly windows = new LRUCache<string, Window>({
    maxSize: MAX_KEYS,
    sizeCalculation: () => 1,
  });

  constructor(private readonly perMinute: number) {}

  /** Counts a hit. Returns 0 if it is allowed, or else the milliseconds until one will be. */
  hit(key: string): number {
    const now = systemClock.now();
    let window = this.windows.get(key);
    if (!window || window.endsAt <= now) {
      window = { count: 0, endsAt: now + WINDOW_MS };
      this.windows.set(key, window);
    }
    window.count += 1;
    return window.count > this.perMinute ? window.endsAt - now : 0;
  }
}
