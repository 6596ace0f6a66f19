/** Replaces what the product takes from its runtime and not from a port: time and chance. */
import nodeCrypto from 'node:crypto';
import type { World } from './World';

let world: World;
let draws = 0;

/** Counting keeps ids apart, and makes a replay repeat them. */
function fill<T extends Uint8Array>(bytes: T): T {
  draws += 1;
  new DataView(bytes.buffer, bytes.byteOffset).setUint32(bytes.length - 4, draws);
  return bytes;
}

class VirtualDate extends Date {
  constructor(time: number | string = world.wallTime) {
    super(time);
  }

  static override now(): number {
    return world.wallTime;
  }
}

/** Node's own takes a tenth of a run. This has all that the app uses. */
class PlainAbortController {
  private readonly listeners = new Set<() => void>();
  readonly signal = {
    aborted: false,
    addEventListener: (_type: 'abort', listener: () => void) => this.listeners.add(listener),
    removeEventListener: (_type: 'abort', listener: () => void) => this.listeners.delete(listener),
  };

  abort(): void {
    if (!this.signal.aborted) {
      this.signal.aborted = true;
      [...this.listeners].forEach(listener => listener());
    }
  }
}

Object.assign(globalThis, { Date: VirtualDate, AbortController: PlainAbortController });
Object.defineProperty(globalThis, 'crypto', { value: { getRandomValues: fill } });
Object.assign(Math, { random: () => world.random.fraction() });
Object.assign(nodeCrypto, {
  randomBytes: (length: number) => fill(Buffer.alloc(length)),
  randomUUID: () => `job-${++draws}`,
});

export function bindGlobals(to: World): void {
  world = to;
  draws = 0;
}
