/** `TaskQueue` runs asynchronous tasks one at a time, in order of the `runTask` calls. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}
