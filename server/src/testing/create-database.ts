import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier, escapeLiteral } from 'pg';
import { DatabaseUnavailableError } from '../database/database-errors';

const ADMIN_URL =
  process.env.DATABASE_URL ??
  'postgres://fairmile:fairmile@localhost:5432/postgres';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

async function runAdminStatement(sql: string): Promise<void> {
  const client = new Client({ connectionString: ADMIN_URL });
  await client.connect().catch((error: unknown) => {
    throw new DatabaseUnavailableError(error);
  });
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/**
 * `DROP DATABASE … WITH (FORCE)` fails for a non-superuser while an autovacuum worker is connected.
 * A plain `DROP DATABASE` terminates those workers, so only the role's own sessions are terminated first.
 */
async function dropDatabase(name: string): Promise<void> {
  await runAdminStatement(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = ${escapeLiteral(name)} AND usename = current_user`,
  );
  await runAdminStatement(`DROP DATABASE ${name}`);
}

/** Creates a database with a unique name on the server at `DATABASE_URL`. */
export async function createDatabase(
  templateName = 'template0',
): Promise<TemporaryDatabase> {
  const name = `fairmile_test_${randomBytes(8).toString('hex')}`;
  await runAdminStatement(
    `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE ${escapeIdentifier(templateName)}`,
  );
  const url = new URL(ADMIN_URL);
  url.pathname = name;
  return {
    name,
    url: url.href,
    drop: () => dropDatabase(name),
  };
}
