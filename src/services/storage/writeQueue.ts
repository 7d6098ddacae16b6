/** Runs `task` after every earlier task has settled. A task must not await another queued task. */
export type EnqueueWrite = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createWriteQueue(): EnqueueWrite {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
