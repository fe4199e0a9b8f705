import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Piscina } from 'piscina';
import { ApiError } from '../common/api-error';
import type { Preparation, PreparedBatch } from './prepare-batch';

const WORKER_IDLE_TIMEOUT_MS = 600_000;
/** With a `PIPELINED_TASK_COUNT` of 1, the worker would receive one body per iteration of the main event loop. */
const PIPELINED_TASK_COUNT = 16;

/** Runs `prepareBatch` in a worker thread, because a body of `MAX_SYNC_BODY_BYTES` would block the event loop for over 100 ms. */
@Injectable()
export class BatchWorkerPool implements OnApplicationShutdown {
  private readonly pool = new Piscina({
    minThreads: 0,
    maxThreads: 1,
    concurrentTasksPerWorker: PIPELINED_TASK_COUNT,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  });

  /** The default export of `workerPath` must return the result of `prepareBatch` for `body`. */
  async prepareRecords<Prepared>(
    workerPath: string,
    body: Buffer,
  ): Promise<Preparation<Prepared>[]> {
    const batch: PreparedBatch<Prepared> = await this.pool.run(body, {
      filename: workerPath,
    });
    if ('preparations' in batch) return batch.preparations;
    const { code, message, fieldErrors } = batch.error;
    throw new ApiError(batch.status, code, message, fieldErrors);
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.destroy();
  }
}
