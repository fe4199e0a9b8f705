import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createStraightRoute } from '@scoring/testing/builders';
import type { TestUser } from '../testing/api-client';
import { setUpTestServer, startTestServer } from '../testing/test-server';
import { seedDataset } from '../trips/testing/seed-dataset';
import { createAnalysis } from '../trips/testing/trip-builders';
import {
  pullAllTrips,
  pullTripPage,
  pushTrips,
} from '../trips/testing/trip-requests';
import {
  createRecentTrip,
  pushVerifiedTrips,
  verifyDueTrips,
} from './testing/verified-trips';

const UNCOVERED_ROUTE = createStraightRoute({
  origin: { lat: 33.75, lon: -84.39 },
});

const server = setUpTestServer();
let user: TestUser;

beforeEach(async () => {
  await server.database.query('DELETE FROM trips');
  await seedDataset(server.database);
  user = await server.createUser();
});

async function startInstance(environment = {}) {
  const instance = await startTestServer({
    DATABASE_URL: server.databaseUrl,
    ...environment,
  });
  onTestFinished(instance.stop);
  return instance;
}

/** Returns the `xmin` values, which change with every write to a row. */
async function listRowVersions(): Promise<string[]> {
  const { rows } = await server.database.query<{ version: string }>(
    'SELECT xmin::text AS version FROM trip_verifications ORDER BY started_at',
  );
  return rows.map(({ version }) => version);
}

describe('first verification', () => {
  it('does not run during the upload', async () => {
    await pushTrips(user.api, createRecentTrip());

    expect(await pullAllTrips(user.api)).toMatchObject([
      { verificationStatus: 'pending', verifiedScore: null },
    ]);
  });

  it('starts automatically with a nonzero TRIP_VERIFICATION_INTERVAL_MS', async () => {
    await startInstance({ TRIP_VERIFICATION_INTERVAL_MS: '50' });

    await pushTrips(user.api, createRecentTrip());

    await expect
      .poll(() => pullAllTrips(user.api), { timeout: 50_000 })
      .toMatchObject([{ verificationStatus: 'verified' }]);
  });

  it('computes verifiedScore from the track and preserves analysis.score', async () => {
    const trip = createRecentTrip({ analysis: createAnalysis({ score: 1 }) });

    await pushVerifiedTrips(server, user, [trip]);

    expect(await pullAllTrips(user.api)).toMatchObject([
      { verifiedScore: 28, analysis: { score: 1 } },
    ]);
  });

  it('appears after an existing cursor, with unchanged editTimes', async () => {
    await pushTrips(user.api, createRecentTrip());
    const { nextCursor, trips } = await pullTripPage(user.api);

    await verifyDueTrips(server);

    expect((await pullTripPage(user.api, nextCursor)).trips).toEqual([
      { ...trips[0], verificationStatus: 'verified', verifiedScore: 28 },
    ]);
  });

  it.each([
    ['unscored', { route: UNCOVERED_ROUTE }],
    ['unscored', { route: createStraightRoute({ lengthM: 400 }) }],
    ['implausibleTimes', { hoursAgo: -48 }],
    ['implausibleSpeed', { speedMps: 100 }],
    ['sparsePoints', { intervalS: 55 }],
  ])('stores the status %s', async (expectedStatus, options) => {
    await pushVerifiedTrips(server, user, [createRecentTrip(options)]);

    expect(await pullAllTrips(user.api)).toMatchObject([
      { verificationStatus: expectedStatus, verifiedScore: null },
    ]);
  });

  it('is not repeated for a repeated upload', async () => {
    const trip = createRecentTrip();
    await pushVerifiedTrips(server, user, [trip]);
    const versions = await listRowVersions();

    await pushVerifiedTrips(server, user, [trip]);

    expect(await listRowVersions()).toEqual(versions);
  });

  it('claims each trip once across two instances', async () => {
    const instance = await startInstance();
    await server.database.query(
      `CREATE TABLE claims (trip_id uuid);
       CREATE FUNCTION log_claim() RETURNS trigger LANGUAGE plpgsql
         AS 'BEGIN INSERT INTO claims VALUES (NEW.trip_id); RETURN NULL; END';
       CREATE TRIGGER log_claim AFTER UPDATE ON trip_verifications
         FOR EACH ROW WHEN (NEW.attempt_count > 0) EXECUTE FUNCTION log_claim()`,
    );
    const trips = Array.from({ length: 30 }, () => createRecentTrip());
    await pushTrips(user.api, ...trips);

    await Promise.all([verifyDueTrips(server), verifyDueTrips(instance)]);

    expect((await server.database.query('TABLE claims')).rowCount).toBe(30);
  });

  it('continues after a trip whose verification throws', async () => {
    await pushTrips(user.api, createRecentTrip());
    await server.database.query("UPDATE trips SET track = '!'");

    await pushVerifiedTrips(server, user, [createRecentTrip()]);

    expect(await pullAllTrips(user.api)).toMatchObject([
      { verificationStatus: 'pending' },
      { verificationStatus: 'verified' },
    ]);
  });
});

describe('repeated verification', () => {
  it('scores a trip that was uploaded before its region had a dataset', async () => {
    await server.database.query('DELETE FROM region_datasets');
    await pushVerifiedTrips(server, user, [createRecentTrip()]);
    await seedDataset(server.database);

    await verifyDueTrips(server);

    expect(await pullAllTrips(user.api)).toMatchObject([
      { verificationStatus: 'verified', verifiedScore: 28 },
    ]);
  });

  it('updates verifiedScore after an import', async () => {
    await pushVerifiedTrips(server, user, [createRecentTrip()]);
    await seedDataset(server.database, { eRef: 2 });

    await verifyDueTrips(server);

    expect(await pullAllTrips(user.api)).toMatchObject([{ verifiedScore: 14 }]);
  });

  it('assigns no change number when the status is unchanged', async () => {
    await pushVerifiedTrips(server, user, [createRecentTrip()]);
    const { nextCursor } = await pullTripPage(user.api);
    await seedDataset(server.database, { eRef: 2 });

    await verifyDueTrips(server);

    expect((await pullTripPage(user.api, nextCursor)).trips).toEqual([]);
  });

  it('skips a trip outside the imported region', async () => {
    const trip = createRecentTrip({ route: UNCOVERED_ROUTE });
    await pushVerifiedTrips(server, user, [trip]);
    const versions = await listRowVersions();
    await seedDataset(server.database, { eRef: 2 });

    await verifyDueTrips(server);

    expect(await listRowVersions()).toEqual(versions);
  });

  it('runs at startup for an outdated scoring_version', async () => {
    await pushVerifiedTrips(server, user, [createRecentTrip()]);
    await server.database.query(
      'UPDATE trip_verifications SET scoring_version = scoring_version - 1, score = 99',
    );

    await verifyDueTrips(await startInstance());

    expect(await pullAllTrips(user.api)).toMatchObject([{ verifiedScore: 28 }]);
  });
});
