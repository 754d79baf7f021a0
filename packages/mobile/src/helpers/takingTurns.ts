// A queue of tasks, each of which waits for the one before, even if that fails.

export function takingTurns(): (task: () => Promise<void>) => Promise<void> {
  let last: Promise<unknown> = Promise.resolve();
  return task => {
    const done = last.then(task);
    last = done.catch(() => {});
    return done;
  };
}
