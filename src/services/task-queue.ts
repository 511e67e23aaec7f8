export type Task<Result> = () => Promise<Result>;

/** Runs `task` after all earlier tasks have settled, and settles as it does. */
export type EnqueueTask = <Result>(task: Task<Result>) => Promise<Result>;

export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    // The caller gets the rejection through `result`, and the next task still runs.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
