import { Client } from 'pg';
import { vi } from 'vitest';
import type { ApiClient } from '../../testing/api-client';
import { createTripUpload } from '../../trips/testing/trip-builders';

const LOCK_ID = 1;
const PAUSE_TIMEOUT_MS = 20_000;

interface PausedUpload {
  /** `status` resolves to the HTTP status, or to null when the connection closed without a response. */
  status: Promise<number | null>;
  resume: () => Promise<void>;
}

/** Uploads two trips and blocks their transaction on an advisory lock until `resume` is called. */
export async function startPausedUpload(
  api: ApiClient,
  databaseUrl: string,
): Promise<PausedUpload> {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  await client.query(`
    CREATE OR REPLACE FUNCTION pause_insert() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_advisory_xact_lock(${LOCK_ID}); RETURN NULL; END';
    CREATE OR REPLACE TRIGGER pause_insert AFTER INSERT ON trips FOR EACH ROW
      WHEN (NEW.label = 'paused') EXECUTE FUNCTION pause_insert();
    SELECT pg_advisory_lock(${LOCK_ID})`);

  const status = api
    .put('/trips')
    .send({
      trips: [createTripUpload(), createTripUpload({ label: 'paused' })],
    })
    .then(
      (response) => response.status,
      () => null,
    );
  await vi.waitUntil(async () => {
    const { rowCount } = await client.query(
      'SELECT FROM pg_stat_activity WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))',
    );
    return rowCount === 1;
  }, PAUSE_TIMEOUT_MS);
  return { status, resume: () => client.end() };
}
