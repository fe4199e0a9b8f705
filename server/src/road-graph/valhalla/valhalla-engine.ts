import { availableParallelism } from 'node:os';

import pLimit from 'p-limit';

import {
  EngineUnavailableError,
  type ValhallaAction,
  type ValhallaClient,
  ValhallaProcess,
} from './valhalla-process';

/**
 * `MAX_PROCESS_COUNT` reserves one core for the event loop. The minimum of 2 keeps one long search
 * from blocking all others.
 */
export const MAX_PROCESS_COUNT = Math.max(2, availableParallelism() - 1);

/**
 * `ValhallaEngine` is a pool of up to `MAX_PROCESS_COUNT` Valhalla processes on one tile directory,
 * started on demand.
 */
export class ValhallaEngine implements ValhallaClient {
  private readonly limit = pLimit(MAX_PROCESS_COUNT);
  private idleProcesses: ValhallaProcess[] = [];
  private isClosed = false;

  constructor(readonly tileDirectory: string) {}

  /** Runs one `action` request in a new session. */
  request<Result>(
    action: ValhallaAction,
    query: object,
    signal?: AbortSignal,
  ): Promise<Result> {
    return this.runSession((client) => client.request(action, query), signal);
  }

  /**
   * Runs `task` with exclusive use of one process. Aborting `signal` terminates only that process.
   */
  runSession<Result>(
    task: (client: ValhallaClient) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    return this.limit(async () => {
      if (signal?.aborted)
        throw new EngineUnavailableError(
          'signal aborted before the session started',
        );
      const valhalla = this.acquireProcess();
      const terminateProcess = (): void => valhalla.terminate('signal aborted');
      signal?.addEventListener('abort', terminateProcess);
      try {
        return await task(valhalla);
      } finally {
        signal?.removeEventListener('abort', terminateProcess);
        this.releaseProcess(valhalla);
      }
    });
  }

  /** Terminates `idleProcesses` immediately, and each other process when its session ends. */
  close(): void {
    this.isClosed = true;
    for (const valhalla of this.idleProcesses.splice(0))
      valhalla.terminate('the engine was closed');
  }

  /** Prefers the most recently used of `idleProcesses`, whose tile cache is populated. */
  private acquireProcess(): ValhallaProcess {
    this.idleProcesses = this.idleProcesses.filter((valhalla) =>
      valhalla.isIdle(),
    );
    return this.idleProcesses.pop() ?? new ValhallaProcess(this.tileDirectory);
  }

  private releaseProcess(valhalla: ValhallaProcess): void {
    if (valhalla.isIdle() && !this.isClosed) this.idleProcesses.push(valhalla);
    else valhalla.terminate('the session ended');
  }
}
