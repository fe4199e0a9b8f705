import { join } from 'node:path';
import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { runner } from 'node-pg-migrate';
import {
  Pool,
  type PoolClient,
  type PoolConfig,
  type QueryResult,
  type QueryResultRow,
  TypeOverrides,
  types,
} from 'pg';
import { type AppConfig, InjectConfig } from '../config/app-config';
import { SERVER_DIRECTORY } from '../config/server-directory';
import {
  DatabaseUnavailableError,
  isTransientDatabaseError,
} from './database-errors';

/** `CONNECTION_TIMEOUT_MS` is half of the app's request timeout, so that the app receives the 503. */
const CONNECTION_TIMEOUT_MS = 5_000;

/** `DatabaseService` and the client of an open transaction both implement `Queryable`. */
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

  constructor(@InjectConfig() private readonly config: AppConfig) {
    const timeoutMs = config.DATABASE_QUERY_TIMEOUT_MS;
    this.pool = this.createPool({
      max: config.DATABASE_POOL_SIZE,
      // `query_timeout` is enforced by the client, so it also applies when PostgreSQL is unresponsive.
      query_timeout: timeoutMs,
      // `statement_timeout` makes PostgreSQL cancel the statement and release its locks.
      statement_timeout: timeoutMs,
      idle_in_transaction_session_timeout: timeoutMs,
    });
  }

  query<Row extends QueryResultRow>(
    sql: string,
    values?: unknown[],
  ): Promise<QueryResult<Row>> {
    return runWithClient(this.pool, (client) => client.query<Row>(sql, values));
  }

  /** Commits when `work` resolves and rolls back when it rejects. */
  runInTransaction<Result>(
    work: (client: PoolClient) => Promise<Result>,
  ): Promise<Result> {
    return runWithClient(this.pool, async (client) => {
      await client.query('BEGIN');
      try {
        const result = await work(client);
        await client.query('COMMIT');
        return result;
      } catch (error) {
        // After a transient error, `runWithClient` closes the connection, which rolls back the transaction.
        if (!isTransientDatabaseError(error)) await client.query('ROLLBACK');
        throw error;
      }
    });
  }

  /** `advisoryLockMode: 'wait'` serializes concurrent instances, so each migration runs once. */
  async applyMigrations(): Promise<void> {
    if (!/^(postgres(ql)?|socket):/.test(this.config.DATABASE_URL)) {
      throw new Error(
        'DATABASE_URL must be set to postgres://USER:PASSWORD@HOST:PORT/DATABASE',
      );
    }
    // Migrations use a separate pool, because a migration can exceed `DATABASE_QUERY_TIMEOUT_MS`.
    const pool = this.createPool({ max: 1 });
    const migrations = await runWithClient(pool, (dbClient) =>
      runner({
        dbClient,
        dir: join(SERVER_DIRECTORY, 'migrations'),
        migrationsTable: 'schema_migrations',
        direction: 'up',
        singleTransaction: true,
        advisoryLockMode: 'wait',
        log: () => {},
      }),
    ).finally(() => pool.end());
    for (const { name } of migrations) {
      this.logger.log(`Applied migration ${name}`);
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }

  private createPool(options: PoolConfig): Pool {
    const typeParsers = new TypeOverrides();
    // pg's default `DATE` parser returns local midnight, which changes the day in some time zones.
    typeParsers.setTypeParser(types.builtins.DATE, (text) => text);
    const pool = new Pool({
      connectionString: this.config.DATABASE_URL,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      application_name: 'fairmile',
      types: typeParsers,
      ...options,
    });
    // An 'error' event without a listener terminates the process. `pool` emits the event for an
    // idle client; a checked-out `client` emits it itself and rejects its next query.
    pool.on('error', () => {});
    pool.on('connect', (client) =>
      client.on('error', (error) =>
        this.logger.warn(`PostgreSQL connection lost: ${error.message}`),
      ),
    );
    return pool;
  }
}

async function runWithClient<Result>(
  pool: Pool,
  work: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch((error: unknown) => {
    throw new DatabaseUnavailableError(error);
  });
  let shouldClose = false;
  try {
    return await work(client);
  } catch (error) {
    // After a timeout, `client` may still have a running query or an open transaction, so it is not reused.
    shouldClose = isTransientDatabaseError(error);
    throw error;
  } finally {
    client.release(shouldClose);
  }
}
