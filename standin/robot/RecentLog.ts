const KEPT = 200;

/** The latest entries of a log, oldest first. */
export class RecentLog<T> {
  readonly entries: T[] = [];

  add(entry: T): void {
    this.entries.push(entry);
    this.entries.splice(0, this.entries.length - KEPT);
  }
}
