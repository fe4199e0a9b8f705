import { Injectable, ServiceUnavailableException } from '@nestjs/common';
import pLimit from 'p-limit';

import { MAX_PROCESS_COUNT } from '../road-graph/valhalla/valhalla-engine';

/** A queue of `MAX_PENDING_REQUEST_COUNT` urban route requests drains in under 1 s. */
export const MAX_PENDING_REQUEST_COUNT = 8 * MAX_PROCESS_COUNT;

/**
 * `MAX_WAIT_MS` is half of the app's request timeout, so that a search that starts has time to
 * finish.
 */
export const MAX_WAIT_MS = 5_000;

/** `DEADLINE_MS` is measured from a request's arrival, and is 1 s below the app's request timeout. */
export const DEADLINE_MS = 9_000;

/**
 * `RouteQueue` bounds the concurrency, the pending count, the waiting time and the total time of
 * route requests.
 */
@Injectable()
export class RouteQueue {
  private readonly limit = pLimit(MAX_PROCESS_COUNT);

  isFull(): boolean {
    const { activeCount, pendingCount } = this.limit;
    return activeCount + pendingCount >= MAX_PENDING_REQUEST_COUNT;
  }

  /** The `signal` of `task` aborts at `DEADLINE_MS`. */
  async runTask<Result>(
    task: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    if (this.isFull()) {
      throw new ServiceUnavailableException(
        `${MAX_PENDING_REQUEST_COUNT} route requests are pending`,
      );
    }
    const arrivedAt = performance.now();
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), DEADLINE_MS);
    return this.limit(() => {
      if (performance.now() - arrivedAt <= MAX_WAIT_MS)
        return task(controller.signal);
      throw new ServiceUnavailableException(
        `The route request waited over ${MAX_WAIT_MS} ms`,
      );
    }).finally(() => clearTimeout(timer));
  }
}
