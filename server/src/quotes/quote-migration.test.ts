import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { runner } from 'node-pg-migrate';
import { Client } from 'pg';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { SERVER_DIRECTORY } from '../config/server-directory';
import {
  createDatabase,
  type TemporaryDatabase,
} from '../testing/create-database';
import { startTestServer, type TestServer } from '../testing/test-server';
import {
  createRecentTrip,
  verifyDueTrips,
} from '../trip-verification/testing/verified-trips';
import { seedDataset } from '../trips/testing/seed-dataset';
import { QuoteConsentService } from './quote-consent.service';
import { QuoteRequestsService } from './quote-requests.service';

const RELEASED_MIGRATION_COUNT = 6;
const GRANTED_AT = '2026-01-15T09:30:00.123Z';
const USER_ID = randomUUID();
const REQUEST_ID = randomUUID();

let database: TemporaryDatabase;
let server: TestServer;

function applyMigrations(count?: number) {
  return runner({
    databaseUrl: database.url,
    dir: join(SERVER_DIRECTORY, 'migrations'),
    migrationsTable: 'schema_migrations',
    direction: 'up',
    count,
    log: () => {},
  });
}

async function insertReleasedRows() {
  const client = new Client(database.url);
  await client.connect();
  await client.query(`
    INSERT INTO users (id, email, password_hash) VALUES ('${USER_ID}', 'driver@example.com', '');
    INSERT INTO quote_consents VALUES ('${USER_ID}', '1-0123456789abcdef', '${GRANTED_AT}');
    INSERT INTO quote_requests VALUES ('${REQUEST_ID}', '${USER_ID}', '43215', 2019, 'Toyota', 'Corolla', '1991-04-18', 31, 18);
    INSERT INTO insurer_submissions VALUES ('${REQUEST_ID}', 'a', '${USER_ID}', 'A', 'quoted', 1, now());
    INSERT INTO quotes VALUES ('${REQUEST_ID}', 'a', '${USER_ID}', 94.2, 'USD', '2026-02-09')`);
  await client.query(
    `INSERT INTO trips (
       user_id, id, change_number, source, started_at, ended_at, distance_m, duration_s, has_failed, track,
       is_excluded, updated_at, analysis_version, track_period, verified_score, dataset_fingerprint
     ) VALUES ($1, gen_random_uuid(), 1, 'auto', now(), now(), 0, 0, false, $2, false, 'epoch', 0, 'empty', 99, '')`,
    [USER_ID, createRecentTrip().track],
  );
  await client.end();
}

function getConsent() {
  return server.app.get(QuoteConsentService).getConsent(USER_ID);
}

beforeAll(async () => {
  database = await createDatabase();
  await applyMigrations(RELEASED_MIGRATION_COUNT);
  await insertReleasedRows();
  await applyMigrations();
  server = await startTestServer({ DATABASE_URL: database.url });
});

afterAll(async () => {
  await server.stop();
  await database.drop();
});

it('migrates a grant to the status outdated, with optedInAt equal to grantedAt', async () => {
  expect(await getConsent()).toMatchObject({
    status: 'outdated',
    grantedAt: GRANTED_AT,
    optedInAt: GRANTED_AT,
  });
});

it('lists a migrated request with null in the added fields', async () => {
  expect(
    await server.app.get(QuoteRequestsService).listRequests(USER_ID),
  ).toMatchObject([
    {
      avgScore: 31,
      totalDistanceKm: null,
      removedTripCount: null,
      quotes: [{ monthlyPremium: '94.20', coverLevel: null }],
    },
  ]);
});

it('verifies a migrated trip', async () => {
  await seedDataset(server.database);

  await verifyDueTrips(server);

  expect((await getConsent()).eligibility).toMatchObject({
    avgScore: 28,
    tripCount: 1,
    totalDistanceKm: 10,
  });
});
