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

  constructor(@InjectConfig() private readonly config: AppConfig) {
    const timeoutMs = config.DATABASE_QUERY_TIMEOUT_MS;
    this.pool = this.createPool({
      max: config.DATABASE_POOL_SIZE,
      // pg stops waiting for a PostgreSQL that is frozen or cut off.
      query_timeout: timeoutMs,
      // PostgreSQL ends the abandoned work, which would otherwise keep its locks.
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
        // After a transient error the connection is closed instead, which also rolls back.
        if (!isTransientDatabaseError(error)) await client.query('ROLLBACK');
        throw error;
      }
    });
  }

  /** Instances that start together queue on an advisory lock, so each migration runs once. */
  async applyMigrations(): Promise<void> {
    if (!/^(postgres(ql)?|socket):/.test(this.config.DATABASE_URL)) {
      throw new Error(
        'DATABASE_URL must be set to postgres://USER:PASSWORD@HOST:PORT/DATABASE',
      );
    }
    // A pool of its own, because a migration may outlast the query timeout.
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
    // By default pg reads a date as local midnight, which shifts the day in some time zones.
    typeParsers.setTypeParser(types.builtins.DATE, (text) => text);
    const pool = new Pool({
      connectionString: this.config.DATABASE_URL,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      application_name: 'fairmile',
      types: typeParsers,
      ...options,
    });
    // An 'error' event without a listener ends the process. The pool emits one for an idle
    // client and discards it; a client in use emits its own and rejects its next query.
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
    // A query that timed out may still be running, inside an open transaction.
    shouldClose = isTransientDatabaseError(error);
    throw error;
  } finally {
    client.release(shouldClose);
  }
}
