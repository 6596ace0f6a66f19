/** The air between two parties, and what it does to messages. */
import type { World } from './World';

export type Weather = { name: string; loss: number; repeat: number; slow: number; slowMs: number };

export const CLEAR: Weather = { name: 'clear', loss: 0, repeat: 0, slow: 0, slowMs: 0 };

export const WEATHERS: Weather[] = [
  CLEAR,
  { name: 'jittery', loss: 0.02, repeat: 0.15, slow: 0.6, slowMs: 900 },
  { name: 'lossy', loss: 0.3, repeat: 0.1, slow: 0.2, slowMs: 2000 },
  // Slow enough to carry messages across the deadline and the rollback.
  { name: 'congested', loss: 0.05, repeat: 0.2, slow: 0.45, slowMs: 7000 },
];

export class Path {
  weather = CLEAR;
  up = true;
  /** Connections that may notice when the path goes. */
  readonly onDown = new Set<() => void>();

  constructor(
    readonly name: string,
    private readonly kind: 'bluetooth' | 'internet',
    private readonly world: World,
  ) {}

  setUp(up: boolean): void {
    if (up !== this.up) {
      this.up = up;
      this.world.trace(this.name, () => (up ? 'up' : 'down'));
      [...(up ? [] : this.onDown)].forEach(notice => notice());
    }
  }

  delay(): number {
    const { random } = this.world;
    const { slow, slowMs } = this.weather;
    return random.between(2, random.chance(slow) ? slowMs : 60);
  }

  /** Each copy takes its own time, so messages also overtake one another. */
  carry(arrive: () => void, lost?: () => void): void {
    const { world, weather, kind } = this;
    if (!this.up || world.random.chance(weather.loss)) {
      world.count(`${kind}: message lost`);
      lost?.();
      return;
    }
    world.after(this.delay(), arrive);
    if (world.random.chance(weather.repeat)) {
      world.count(`${kind}: message repeated`);
      world.after(this.delay(), arrive);
    }
  }
}
