/** Runs the tasks of each key one after another, without holding up those of other keys. */
export class KeyedQueue {
  private readonly lastTasks = new Map<string, Promise<unknown>>();

  async run<T>(key: string, task: () => Promise<T>): Promise<T> {
    const result = this.lastTasks.get(key)?.then(task, task) ?? task();
    this.lastTasks.set(key, result);
    try {
      return await result;
    } finally {
      if (this.lastTasks.get(key) === result) {
        this.lastTasks.delete(key);
      }
    }
  }
}
