import { join } from 'node:path';
import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { runner } from 'node-pg-migrate';
import {
  Pool,
  type PoolClient,
  type QueryResult,
  type QueryResultRow,
  TypeOverrides,
  types,
} from 'pg';
import { AppConfig } from '../config/app-config';
import { SERVER_DIRECTORY } from '../config/server-directory';
import { DatabaseUnavailableError } from './database-errors';

/** Half of the app's request timeout, so that the app receives the 503. */
const CONNECTION_TIMEOUT_MS = 5_000;

/** The pool, or the client of an open transaction. */
export interface Queryable {
  query<Row extends QueryResultRow>(
    sql: string,
    values?: unknown[],
  ): Promise<QueryResult<Row>>;
}

@Injectable()
export class DatabaseService implements Queryable, OnApplicationShutdown {
  private readonly logger = new Logger(DatabaseService.name);
  private readonly pool: Pool;

  constructor(private readonly config: AppConfig) {
    const typeParsers = new TypeOverrides();
    // By default pg reads a date as local midnight, which shifts the day in some time zones.
    typeParsers.setTypeParser(types.builtins.DATE, (text) => text);
    this.pool = new Pool({
      connectionString: config.DATABASE_URL,
      max: config.DATABASE_POOL_SIZE,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      application_name: 'fairmile',
      types: typeParsers,
    });
    // An 'error' event without a listener ends the process. The pool emits one for an idle
    // client and discards it; a client in use emits its own and rejects its next query.
    this.pool.on('error', () => {});
    this.pool.on('connect', (client) =>
      client.on('error', (error) =>
        this.logger.warn(`PostgreSQL connection lost: ${error.message}`),
      ),
    );
  }

  query<Row extends QueryResultRow>(
    sql: string,
    values?: unknown[],
  ): Promise<QueryResult<Row>> {
    return this.runWithClient((client) => client.query<Row>(sql, values));
  }

  /** Commits when `work` resolves and rolls back when it rejects. */
  runInTransaction<Result>(
    work: (client: PoolClient) => Promise<Result>,
  ): Promise<Result> {
    return this.runWithClient(async (client) => {
      await client.query('BEGIN');
      try {
        const result = await work(client);
        await client.query('COMMIT');
        return result;
      } catch (error) {
        // ROLLBACK fails only on a lost connection, which has already ended the transaction.
        await client.query('ROLLBACK').catch(() => {});
        throw error;
      }
    });
  }

  /** Skips `job` while any instance runs a job of the same name. */
  runUnlessLocked(lockName: string, job: () => Promise<void>): Promise<void> {
    return this.runInTransaction(async (client) => {
      const { rows } = await client.query<{ isAcquired: boolean }>(
        'SELECT pg_try_advisory_xact_lock(hashtext($1)) AS "isAcquired"',
        [lockName],
      );
      if (rows[0].isAcquired) await job();
    });
  }

  async runWithClient<Result>(
    work: (client: PoolClient) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.pool.connect().catch((error: unknown) => {
      throw new DatabaseUnavailableError(error);
    });
    try {
      return await work(client);
    } finally {
      client.release();
    }
  }

  /** Instances that start together queue on an advisory lock, so each migration runs once. */
  async applyMigrations(): Promise<void> {
    if (!/^(postgres(ql)?|socket):/.test(this.config.DATABASE_URL)) {
      throw new Error(
        'DATABASE_URL must be set to postgres://USER:PASSWORD@HOST:PORT/DATABASE',
      );
    }
    const migrations = await this.runWithClient((dbClient) =>
      runner({
        dbClient,
        dir: join(SERVER_DIRECTORY, 'migrations'),
        migrationsTable: 'schema_migrations',
        direction: 'up',
        singleTransaction: true,
        advisoryLockMode: 'wait',
        log: () => {},
      }),
    );
    for (const { name } of migrations) {
      this.logger.log(`Applied migration ${name}`);
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
