type SerialExecutor = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in call order. A failed task does not affect the next. */
export function createSerialExecutor(): SerialExecutor {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
