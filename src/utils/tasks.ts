function ignoreError() {}

export type Mutex = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs its tasks one at a time, in call order. */
export function createMutex(): Mutex {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(ignoreError);
    return result;
  };
}

/** Like a mutex, but the calls made while a task is waiting share that task's run. */
export function createCoalescingRunner(): (task: () => Promise<void>) => Promise<void> {
  const runExclusive = createMutex();
  let waitingRun: Promise<void> | null = null;
  return (task) => {
    waitingRun ??= runExclusive(() => {
      waitingRun = null;
      return task();
    });
    return waitingRun;
  };
}
