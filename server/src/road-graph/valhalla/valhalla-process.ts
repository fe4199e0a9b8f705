import { type ChildProcess, fork } from 'node:child_process';
import { join } from 'node:path';

import { createEngineConfig } from './valhalla-config';

const WORKER_PATH = join(__dirname, 'valhalla-worker.js');

/** `THREAD_COUNT` provides one thread for each of the three concurrent searches of a route request. */
const THREAD_COUNT = 3;

export type ValhallaAction = 'route' | 'locate' | 'tile' | 'traceAttributes';

export interface ValhallaClient {
  request<Result>(action: ValhallaAction, query: object): Promise<Result>;
}

/**
 * `ValhallaError` represents a request that Valhalla rejected; `code` is Valhalla's internal error
 * code.
 */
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
 * `ValhallaProcess` runs Valhalla in a child process. In the server's own process the bindings
 * could not be interrupted, would occupy the libuv thread pool that password hashing and
 * compression need, and would never release a replaced graph, which they cache per thread.
 */
export class ValhallaProcess implements ValhallaClient {
  private readonly child: ChildProcess;
  private readonly pendingRequests = new Map<number, PendingRequest>();
  private nextRequestId = 0;
  private terminationError: EngineUnavailableError | null = null;

  constructor(tileDirectory: string) {
    const config = JSON.stringify(createEngineConfig(tileDirectory));
    this.child = fork(WORKER_PATH, [config], {
      execArgv: [],
      env: { UV_THREADPOOL_SIZE: String(THREAD_COUNT) },
      serialization: 'advanced',
    });
    this.child.on('message', (reply: WorkerReply) => this.handleReply(reply));
    this.child.on('error', ({ message }) => this.terminate(message));
    this.child.on('exit', (code, signal) =>
      this.terminate(signal ?? `exit code ${code}`),
    );
  }

  isIdle(): boolean {
    return this.terminationError === null && this.pendingRequests.size === 0;
  }

  request<Result>(action: ValhallaAction, query: object): Promise<Result> {
    if (this.terminationError) return Promise.reject(this.terminationError);
    const id = this.nextRequestId++;
    return new Promise<unknown>((resolve, reject) => {
      this.pendingRequests.set(id, { resolve, reject });
      this.child.send({ id, action, query });
    }) as Promise<Result>;
  }

  /** Kills the child, and rejects pending and later requests with `reason`. */
  terminate(reason: string): void {
    this.terminationError ??= new EngineUnavailableError(
      `The Valhalla process was terminated: ${reason}`,
    );
    this.child.kill('SIGKILL');
    for (const { reject } of this.pendingRequests.values())
      reject(this.terminationError);
    this.pendingRequests.clear();
  }

  private handleReply({ id, result, error }: WorkerReply): void {
    const request = this.pendingRequests.get(id);
    this.pendingRequests.delete(id);
    if (error) request?.reject(new ValhallaError(error.code, error.message));
    else request?.resolve(result);
  }
}
