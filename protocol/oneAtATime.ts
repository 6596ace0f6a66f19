export type Turns = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs each task once the one before has ended, whether or not that one failed. */
export function oneAtATime(): Turns {
  let last: Promise<unknown> = Promise.resolve();
  return task => {
    const done = last.then(task);
    last = done.catch(() => undefined);
    return done;
  };
}
