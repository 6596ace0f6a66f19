export type Turns = <T>(task: () => Promise<T>) => Promise<T>;

const forget = (): void => {};

/** Runs each task once the one before has ended, whether or not that one failed. */
export function oneAtATime(): Turns {
  let last: Promise<unknown> = Promise.resolve();
  return task => {
    const done = last.then(task);
    // The queue outlives its tasks, so it must not hold on to their results.
    last = done.then(forget, forget);
    return done;
  };
}
