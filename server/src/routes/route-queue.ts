import { Injectable, ServiceUnavailableException } from '@nestjs/common';
import pLimit from 'p-limit';

/** Scoring runs on the event loop, so a higher concurrency would delay every other API route. */
const MAX_RUNNING_REQUEST_COUNT = 2;

/** A queue of this many urban route requests drains in about 1 s. */
export const MAX_PENDING_REQUEST_COUNT = 24;

/** Half of the app's request timeout, so that no search runs for a client that has timed out. */
export const MAX_WAIT_MS = 5_000;

/** Bounds the concurrency, the number and the waiting time of route requests. */
@Injectable()
export class RouteQueue {
  private readonly limit = pLimit(MAX_RUNNING_REQUEST_COUNT);

  isFull(): boolean {
    const { activeCount, pendingCount } = this.limit;
    return activeCount + pendingCount >= MAX_PENDING_REQUEST_COUNT;
  }

  async runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    if (this.isFull()) {
      throw new ServiceUnavailableException(
        `${MAX_PENDING_REQUEST_COUNT} route requests are pending`,
      );
    }
    const deadline = performance.now() + MAX_WAIT_MS;
    return this.limit(() => {
      if (performance.now() <= deadline) return task();
      throw new ServiceUnavailableException(
        `The route request waited over ${MAX_WAIT_MS} ms`,
      );
    });
  }
}
