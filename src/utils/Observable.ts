/** A value that can be subscribed to. It lets the logic publish state without knowing React. */
import deepEqual from 'fast-deep-equal';
import type { Cancel } from '../../protocol/clock';

export type Subscribable = { subscribe: (listener: () => void) => Cancel };

export class Observable<T> {
  private readonly listeners = new Set<(value: T) => void>();

  constructor(
    private current: T,
    private readonly isEqual: (a: T, b: T) => boolean = Object.is,
  ) {}

  get value(): T {
    return this.current;
  }

  set(value: T): void {
    if (!this.isEqual(this.current, value)) {
      this.current = value;
      [...this.listeners].forEach(listener => listener(this.current));
    }
  }

  update(this: Observable<T & object>, change: Partial<T>): void {
    this.set({ ...this.current, ...change });
  }

  subscribe(listener: (value: T) => void): Cancel {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}

/** For plain data: setting an equal copy notifies nobody. */
export const observableData = <T>(value: T): Observable<T> => new Observable(value, deepEqual);

export function cancelAll(cancels: Cancel[]): Cancel {
  return () => cancels.forEach(cancel => cancel());
}

export function subscribeAll(sources: Subscribable[], listener: () => void): Cancel {
  return cancelAll(sources.map(source => source.subscribe(listener)));
}
