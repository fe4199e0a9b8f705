import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';

const runExclusively = pLimit(1);

/** Runs at most one `task` per event loop iteration across all requests, so that pending I/O is served between them. */
export function runBlockingTask<Result>(task: () => Result): Promise<Result> {
  return runExclusively(async () => {
    await setImmediate();
    return task();
  });
}
