import { Client, escapeIdentifier } from 'pg';

import { InputError } from '../commands/runCommand';

const DEFAULT_DATABASE_URL =
  'postgres://fairmile:fairmile@localhost:5432/postgres';
const CREATE_ROLE_SQL =
  "CREATE ROLE fairmile LOGIN CREATEDB PASSWORD 'fairmile'";
const CONNECTION_TIMEOUT_MS = 5000;

function describeConnectionFailure(
  { host, port, user }: Client,
  error: NodeJS.ErrnoException,
): string {
  return [
    `Cannot connect to PostgreSQL at ${host}:${port} as "${user}": ${error.message || error.code}`,
    'Start PostgreSQL, and either set DATABASE_URL to a role that may create databases or create the default role:',
    `  psql -d postgres -c "${CREATE_ROLE_SQL}"`,
  ].join('\n');
}

/** Creates and drops databases in the cluster of `DATABASE_URL`, without modifying the database that it names. */
export class PostgresCluster {
  private constructor(
    private readonly client: Client,
    private readonly adminUrl: string,
  ) {}

  static async connect(
    adminUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
  ): Promise<PostgresCluster> {
    if (!URL.canParse(adminUrl))
      throw new InputError(
        `DATABASE_URL must be a URL such as ${DEFAULT_DATABASE_URL}`,
      );
    const client = new Client({
      connectionString: adminUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    await client.connect().catch((error: Error) => {
      throw new InputError(describeConnectionFailure(client, error));
    });
    // An idle `client` emits `error` when PostgreSQL restarts, and an unhandled `error` event terminates the process.
    client.on('error', (error) =>
      console.error(`PostgreSQL: ${error.message}`),
    );
    return new PostgresCluster(client, adminUrl);
  }

  getUrl(databaseName: string): string {
    const url = new URL(this.adminUrl);
    url.pathname = databaseName;
    return url.href;
  }

  async listDatabases(): Promise<string[]> {
    const { rows } = await this.client.query<{ datname: string }>(
      'SELECT datname FROM pg_database',
    );
    return rows.map(({ datname }) => datname);
  }

  async createDatabase(
    name: string,
    templateName = 'template0',
  ): Promise<void> {
    await this.client.query(
      `CREATE DATABASE ${escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE ${escapeIdentifier(templateName)}`,
    );
  }

  /**
   * Avoids `WITH (FORCE)`, which fails for a non-superuser while an autovacuum worker is connected.
   * A plain `DROP DATABASE` terminates autovacuum workers itself.
   */
  async dropDatabase(name: string): Promise<void> {
    await this.client.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = $1 AND usename = current_user AND backend_type = 'client backend'`,
      [name],
    );
    await this.client.query(
      `DROP DATABASE IF EXISTS ${escapeIdentifier(name)}`,
    );
  }

  /** Runs `task` while holding the PostgreSQL advisory lock for `lockName`. */
  async runExclusively(
    lockName: string,
    task: () => Promise<void>,
  ): Promise<void> {
    await this.client.query('SELECT pg_advisory_lock(hashtext($1))', [
      lockName,
    ]);
    try {
      await task();
    } finally {
      await this.client.query('SELECT pg_advisory_unlock(hashtext($1))', [
        lockName,
      ]);
    }
  }

  stop(): Promise<void> {
    return this.client.end();
  }
}
