/** A value that can be watched. It lets the logic publish state without knowing React. */
import deepEqual from 'fast-deep-equal';

export class Cell<T> {
  private readonly watchers = new Set<(value: T) => void>();

  constructor(
    private current: T,
    private readonly same: (a: T, b: T) => boolean = Object.is,
  ) {}

  get value(): T {
    return this.current;
  }

  set(value: T): void {
    if (!this.same(this.current, value)) {
      this.current = value;
      [...this.watchers].forEach(watcher => watcher(this.current));
    }
  }

  update(this: Cell<T & object>, change: Partial<T>): void {
    this.set({ ...this.current, ...change });
  }

  watch(watcher: (value: T) => void): () => void {
    this.watchers.add(watcher);
    return () => this.watchers.delete(watcher);
  }
}

/** For plain data: an equal copy wakes nobody. */
export const dataCell = <T>(value: T): Cell<T> => new Cell(value, deepEqual);
