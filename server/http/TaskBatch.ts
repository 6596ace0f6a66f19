import { setImmediate } from 'node:timers';

/**
 * Runs tasks in order at the end of this turn of the event loop. Under load, parsing many messages
 * in a row and then writing many in a row takes far less CPU than alternating between the two.
 */
export class TaskBatch {
  private tasks: (() => void)[] = [];

  add(task: () => void): void {
    this.tasks.push(task);
    if (this.tasks.length === 1) {
      setImmediate(() => this.flush());
    }
  }

  flush(): void {
    const { tasks } = this;
    this.tasks = [];
    tasks.forEach(task => task());
  }
}
