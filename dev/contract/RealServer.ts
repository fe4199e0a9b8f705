import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { type AxiosAdapter, getAdapter } from 'axios';

import { PostgresCluster } from '@dev/stack/PostgresCluster';
import { probePort } from '@dev/stack/probePort';
import { runServerCli, startServer } from '@dev/stack/serverProcess';
import { Supervisor } from '@dev/stack/Supervisor';
import type { Clock } from '@/platform/device';

export const SERVER_STARTUP_TIMEOUT_MS = 120_000;

/** `SYSTEM_CLOCK` never fires a timer, so that only `syncNow` starts a sync. */
export const SYSTEM_CLOCK: Clock = {
  getTime: Date.now,
  startTimer: () => () => undefined,
};

const runProgram = promisify(execFile);

/** `RealServer` runs the API server as a child process on temporary databases. */
export class RealServer {
  private readonly databases = new Supervisor();
  private readonly processes = new Supervisor();
  private databaseUrl = '';
  private url = '';

  constructor(private readonly environment: Record<string, string> = {}) {}

  readonly adapter: AxiosAdapter = (config) =>
    getAdapter('http')({ ...config, baseURL: this.url });

  /** Stops the server process, and replaces its database with an empty one. */
  async replaceDatabase(): Promise<void> {
    await this.processes.stopAll();
    const cluster = this.databases.add(await PostgresCluster.connect());
    const databaseName = `fairmile_contract_${randomUUID().slice(0, 8)}`;
    await cluster.createDatabase(databaseName);
    this.databases.add({ stop: () => cluster.dropDatabase(databaseName) });
    this.databaseUrl = cluster.getUrl(databaseName);
  }

  async startProcess(): Promise<void> {
    const { url } = await startServer(this.processes, await probePort(0), {
      DATABASE_URL: this.databaseUrl,
      LOG_LEVEL: 'error',
      ...this.environment,
    });
    this.url = url;
  }

  runCli(...args: string[]): Promise<void> {
    return runServerCli(this.processes, args, {
      DATABASE_URL: this.databaseUrl,
    });
  }

  async dumpDatabase(filePath: string): Promise<void> {
    await runProgram('pg_dump', [
      '--format=custom',
      `--file=${filePath}`,
      this.databaseUrl,
    ]);
  }

  async restoreDatabase(filePath: string): Promise<void> {
    await this.replaceDatabase();
    await runProgram('pg_restore', [
      '--no-owner',
      `--dbname=${this.databaseUrl}`,
      filePath,
    ]);
  }

  async stop(): Promise<void> {
    await this.processes.stopAll();
    await this.databases.stopAll();
  }
}
