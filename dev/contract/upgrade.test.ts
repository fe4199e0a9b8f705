/**
 * Version 1.0.0 wrote the files in release-1.0/, from the sample town of Wexcombe. Its server had 7
 * trips, a plan and a quote request. Its client then recorded a trip, renamed another, withdrew
 * consent and started a planned drive, all offline.
 */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { createFakePlatform } from '@dev/fakes/createFakePlatform';
import { createMemorySqlite } from '@dev/fakes/createMemorySqlite';
import { ALL_PERMISSIONS_GRANTED } from '@dev/fakes/FakePermissions';
import { startFakeInsurers } from '@dev/insurers/startFakeInsurers';
import { SAMPLE_PLACES } from '@dev/sampleData/samplePlaces';
import { CREDENTIALS, TestPhone } from '@dev/testing/TestPhone';

import { createServices } from '@/services/createServices';

import {
  RealServer,
  SERVER_STARTUP_TIMEOUT_MS,
  SYSTEM_CLOCK,
} from './RealServer';

const FIXTURE_DIRECTORY = join(__dirname, 'release-1.0');
const { lat, lon } = SAMPLE_PLACES.britishTown;

let routingDirectory;
let insurers;
let server;

function openReleasedPhone() {
  const fileContent = gunzipSync(
    readFileSync(join(FIXTURE_DIRECTORY, 'phone.sqlite.gz')),
  );
  const platform = createFakePlatform({
    clock: SYSTEM_CLOCK,
    openSqlite: createMemorySqlite(fileContent),
  });
  platform.systemPermissions.updateValue(ALL_PERMISSIONS_GRANTED);
  return createServices(platform, {
    apiUrl: 'https://api.example.com',
    httpAdapter: server.adapter,
  });
}

async function createSyncedPhone() {
  const phone = await TestPhone.create({ clock: SYSTEM_CLOCK, server });
  await phone.syncNow();
  return phone.services;
}

async function listLabels({ trips }) {
  return (await trips.listTrips({ limit: 100 })).map(({ label }) => label);
}

beforeAll(async () => {
  routingDirectory = mkdtempSync(join(tmpdir(), 'fairmile-upgrade-'));
  execFileSync('tar', [
    '-xzf',
    join(FIXTURE_DIRECTORY, 'routing.tar.gz'),
    '-C',
    routingDirectory,
  ]);
  insurers = await startFakeInsurers();
  server = new RealServer({
    INSURERS: insurers.insurersJson,
    ROUTING_DATA_DIR: routingDirectory,
  });
  await server.restoreDatabase(join(FIXTURE_DIRECTORY, 'database.dump'));
  await server.startProcess();
}, SERVER_STARTUP_TIMEOUT_MS);

afterAll(async () => {
  await server.stop();
  await insurers.stop();
  rmSync(routingDirectory, { recursive: true });
});

describe('the SQLite file of 1.0, offline', () => {
  it('keeps every trip with its label', async () => {
    expect(await listLabels(openReleasedPhone())).toEqual([
      'Unsynced trip',
      null,
      null,
      null,
      'Unsynced label',
      'There and back',
      null,
      'School run',
    ]);
  });

  it('keeps the preferences', async () => {
    expect(
      await openReleasedPhone().preferences.getPreferences(),
    ).toMatchObject({ trackingMode: 'high', units: 'kilometres' });
  });

  it('keeps the saved plan', async () => {
    expect(await openReleasedPhone().plans.listPlans()).toMatchObject([
      { destLabel: 'Office', stops: [] },
    ]);
  });

  it('keeps the withdrawal pending', async () => {
    expect(await openReleasedPhone().quotes.hasPendingWithdrawal()).toBe(true);
  });

  it('replaces the stored score 16 of a round trip with the one-way score', async () => {
    const { trips, tripScorer } = openReleasedPhone();

    await tripScorer.scoreCachedTrips();

    const summaries = await trips.listTrips({ limit: 100 });
    expect(
      summaries.find(({ label }) => label === 'There and back').score,
    ).toBeCloseTo(33, -0.5);
  });

  it('saves the drive that was in progress', async () => {
    const { recorder, trips } = openReleasedPhone();

    await recorder.start();
    await recorder.stop();

    const [trip] = await trips.listTrips({ limit: 1 });
    expect(trip.distanceM).toBeCloseTo(1985, -2);
  });
});

describe('the database and routing directory of 1.0', () => {
  let services;

  beforeAll(async () => {
    services = await createSyncedPhone();
  });

  it('serves every trip with its label', async () => {
    expect(await listLabels(services)).toEqual([
      null,
      null,
      null,
      null,
      'There and back',
      null,
      'School run',
    ]);
  });

  it('serves the exclusion of a trip', async () => {
    const trips = await services.trips.listTrips({ limit: 100 });

    expect(trips.filter(({ status }) => status === 'excluded')).toHaveLength(1);
  });

  it('serves the preferences', async () => {
    expect((await services.preferences.getPreferences()).trackingMode).toBe(
      'high',
    );
  });

  it('serves the saved plan', async () => {
    expect(await services.plans.listPlans()).toMatchObject([
      { destLabel: 'Office' },
    ]);
  });

  it('serves the quote request with its quotes', async () => {
    const { requests } = await services.api.request('get', '/quote-requests');

    expect(requests).toMatchObject([
      { avgScore: 30, tripCount: 6, quotes: { length: 3 } },
    ]);
  });

  it('reports the consent as outdated', async () => {
    expect((await services.api.request('get', '/quote-consent')).status).toBe(
      'outdated',
    );
  });

  it('serves the hotspots', async () => {
    const { hotspots } = await services.api.request('get', '/hotspots', {
      query: { region: 'GB' },
    });

    expect(hotspots).toHaveLength(129);
  });

  it('serves place search', async () => {
    const { places } = await services.api.request('get', '/places', {
      query: { query: 'wexcombe', lat, lon },
    });

    expect(places[0]).toMatchObject({ name: 'Wexcombe', detail: 'Town' });
  });

  it('serves routes', async () => {
    const { routes } = await services.api.request('post', '/routes', {
      body: {
        origin: { lat: lat - 0.008, lon: lon - 0.012 },
        destination: { lat: lat + 0.008, lon: lon + 0.012 },
      },
    });

    expect(routes[0].distanceM).toBeCloseTo(3050, -3);
  });
});

describe('after the phone of 1.0 syncs with the database of 1.0', () => {
  let secondPhone;

  beforeAll(async () => {
    const { account, sync } = openReleasedPhone();
    await account.signIn(CREDENTIALS);
    await sync.syncNow();
    secondPhone = await createSyncedPhone();
  });

  it('stores the trip and the rename that were made offline', async () => {
    expect(await listLabels(secondPhone)).toEqual(
      expect.arrayContaining(['Unsynced trip', 'Unsynced label']),
    );
  });

  it('applies the pending withdrawal', async () => {
    expect(await secondPhone.api.request('get', '/quote-requests')).toEqual({
      requests: [],
    });
  });
});
