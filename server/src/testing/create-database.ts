import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier } from 'pg';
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

/** Creates a uniquely named database beside the one at `DATABASE_URL`, which stays untouched. */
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
    drop: () => runAdminStatement(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
