import { type ChildProcess, fork } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import { createEngineConfig } from './valhalla-config';

const WORKER_PATH = join(__dirname, 'valhalla-worker.js');

/** Allows two route requests of three searches each. Each thread allocates a tile cache. */
const MAX_THREAD_COUNT = 6;

/** Reserves one core for the event loop, which must reject requests while routing is saturated. */
const THREAD_COUNT = Math.min(
  MAX_THREAD_COUNT,
  Math.max(2, availableParallelism() - 1),
);

/** Valhalla rejected the request; `code` is its internal error code. */
export class ValhallaError extends Error {
  constructor(
    readonly code: number | undefined,
    message: string,
  ) {
    super(`Valhalla error ${code}: ${message}`);
  }
}

export class EngineUnavailableError extends Error {}

interface WorkerReply {
  id: number;
  result?: unknown;
  error?: { code?: number; message: string };
}

interface PendingRequest {
  resolve: (result: unknown) => void;
  reject: (error: Error) => void;
}

/**
 * Valhalla on one tile directory, in a child process. In the server's own process the bindings
 * would occupy the libuv thread pool that password hashing and compression need, and would
 * never release a replaced graph: they cache it per thread, by memory address.
 */
export class ValhallaEngine {
  private worker: ChildProcess | null = null;
  private readonly pendingRequests = new Map<number, PendingRequest>();
  private nextRequestId = 0;
  private isClosed = false;

  constructor(readonly tileDirectory: string) {}

  /** Starts the worker on first use, and again after it has crashed. */
  request<Result>(
    action: 'route' | 'locate' | 'tile' | 'traceAttributes',
    query: object,
  ): Promise<Result> {
    const worker = (this.worker ??= this.startWorker());
    const id = this.nextRequestId++;
    return new Promise<unknown>((resolve, reject) => {
      this.pendingRequests.set(id, { resolve, reject });
      worker.send({ id, action, query });
    }) as Promise<Result>;
  }

  /** Terminates the worker when `pendingRequests` is empty. */
  close(): void {
    this.isClosed = true;
    if (this.pendingRequests.size > 0) return;
    this.worker?.kill('SIGKILL');
    this.worker = null;
  }

  private startWorker(): ChildProcess {
    const config = JSON.stringify(createEngineConfig(this.tileDirectory));
    const worker = fork(WORKER_PATH, [config], {
      execArgv: [],
      env: { UV_THREADPOOL_SIZE: String(THREAD_COUNT) },
      serialization: 'advanced',
    });
    worker.on('message', (reply: WorkerReply) => this.handleReply(reply));
    worker.on('error', ({ message }) => this.handleWorkerExit(worker, message));
    worker.on('exit', (code, signal) =>
      this.handleWorkerExit(worker, signal ?? `exit code ${code}`),
    );
    return worker;
  }

  private handleReply({ id, result, error }: WorkerReply): void {
    const request = this.pendingRequests.get(id);
    this.pendingRequests.delete(id);
    if (error) request?.reject(new ValhallaError(error.code, error.message));
    else request?.resolve(result);
    if (this.isClosed) this.close();
  }

  private handleWorkerExit(worker: ChildProcess, reason: string): void {
    if (worker !== this.worker) return;
    this.worker = null;
    for (const { reject } of this.pendingRequests.values()) {
      reject(
        new EngineUnavailableError(`The Valhalla worker exited: ${reason}`),
      );
    }
    this.pendingRequests.clear();
  }
}
