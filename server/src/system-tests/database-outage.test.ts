import {
  afterEach,
  beforeEach,
  describe,
  expect,
  inject,
  it,
  onTestFinished,
  vi,
} from 'vitest';
import type { ApiClient } from '../testing/api-client';
import {
  createDatabase,
  type TemporaryDatabase,
} from '../testing/create-database';
import { startTestServer, type TestServer } from '../testing/test-server';
import { createTripUpload } from '../trips/testing/trip-builders';
import { pullAllTrips, pushTrips } from '../trips/testing/trip-requests';
import {
  type DatabaseProxy,
  startDatabaseProxy,
} from './testing/database-proxy';
import { startPausedUpload } from './testing/paused-upload';

const RECOVERY_TIMEOUT_MS = 30_000;

let database: TemporaryDatabase;
let proxy: DatabaseProxy;
let server: TestServer;

function waitUntilHealthy(api: ApiClient) {
  return vi.waitFor(() => api.get('/health').expect(200), RECOVERY_TIMEOUT_MS);
}

beforeEach(async () => {
  database = await createDatabase(inject('templateDatabaseName'));
  proxy = await startDatabaseProxy(database.url);
  server = await startTestServer({
    DATABASE_URL: proxy.url,
  });
});

afterEach(async () => {
  await server.stop();
  await proxy.stop();
  await database.drop();
});

it('returns 503 instead of 401 while PostgreSQL is down', async () => {
  const { api, refreshToken } = await server.createUser();

  await proxy.stop();

  await server.api.get('/health').expect(503);
  await server.api.post('/auth/refresh').send({ refreshToken }).expect(503);
  const response = await api.get('/trips').expect(503);
  expect(response.body.code).toBe('service_unavailable');
});

it('retains only the acknowledged writes across a PostgreSQL restart', async () => {
  const { api } = await server.createUser();
  const acknowledgedTrip = createTripUpload();
  await pushTrips(api, acknowledgedTrip);
  const upload = await startPausedUpload(api, database.url);

  await proxy.stop();
  await upload.resume();
  await proxy.start();

  expect(await upload.status).toBe(503);
  expect(await pullAllTrips(api)).toMatchObject([{ id: acknowledgedTrip.id }]);
});

describe('when the connections to PostgreSQL stop responding', () => {
  async function startServerWithFrozenConnections(): Promise<ApiClient> {
    const { api, stop } = await startTestServer({
      DATABASE_URL: proxy.url,
      DATABASE_QUERY_TIMEOUT_MS: '1000',
    });
    onTestFinished(stop);
    await waitUntilHealthy(api);
    proxy.freezeConnections();
    return api;
  }

  it('returns 503', async () => {
    const api = await startServerWithFrozenConnections();

    await api.get('/health').expect(503);
  });

  it('reconnects to PostgreSQL', async () => {
    const api = await startServerWithFrozenConnections();

    const response = await waitUntilHealthy(api);

    expect(response.body).toEqual({ status: 'ok' });
  });
});
