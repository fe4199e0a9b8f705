import { afterEach, describe, expect, it, vi } from 'vitest';

import { MAX_PROCESS_COUNT } from '../road-graph/valhalla/valhalla-engine';
import {
  DEADLINE_MS,
  MAX_PENDING_REQUEST_COUNT,
  MAX_WAIT_MS,
  RouteQueue,
} from './route-queue';

function runTasks(
  taskCount: number,
  task: (signal: AbortSignal) => Promise<unknown>,
): Promise<PromiseSettledResult<unknown>[]> {
  const queue = new RouteQueue();
  return Promise.allSettled(
    Array.from({ length: taskCount }, () => queue.runTask(task)),
  );
}

afterEach(() => {
  vi.useRealTimers();
});

describe('RouteQueue', () => {
  it('rejects only the task that exceeds MAX_PENDING_REQUEST_COUNT', async () => {
    const results = await runTasks(
      MAX_PENDING_REQUEST_COUNT + 1,
      async () => {},
    );

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject(
      [{ reason: { status: 503 } }],
    );
  });

  it.each([
    [MAX_WAIT_MS, { status: 'fulfilled' }],
    [MAX_WAIT_MS + 1, { reason: { status: 503 } }],
  ])(
    'settles a task that waited %i ms as %j',
    async (taskDurationMs, expectedResult) => {
      vi.useFakeTimers();

      const results = runTasks(
        MAX_PROCESS_COUNT + 1,
        () => new Promise((resolve) => setTimeout(resolve, taskDurationMs)),
      );
      await vi.runAllTimersAsync();

      expect((await results).at(-1)).toMatchObject(expectedResult);
    },
  );

  it.each([
    [DEADLINE_MS - 1, false],
    [DEADLINE_MS, true],
  ])(
    'after %i ms, sets signal.aborted to %s',
    async (elapsedMs, expectedValue) => {
      vi.useFakeTimers();

      const results = runTasks(1, async (signal) => {
        await new Promise((resolve) => setTimeout(resolve, elapsedMs));
        return signal.aborted;
      });
      await vi.runAllTimersAsync();

      expect(await results).toMatchObject([{ value: expectedValue }]);
    },
  );
});
