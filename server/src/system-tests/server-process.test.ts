import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { SERVER_DIRECTORY } from '../config/server-directory';
import { createApiClient, signUpUser } from '../testing/api-client';
import {
  createDatabase,
  type TemporaryDatabase,
} from '../testing/create-database';
import {
  type ServerProcess,
  startServerProcess,
} from '../testing/server-process';
import { createTripUpload } from '../trips/testing/trip-builders';
import { pullAllTrips, pushTrips } from '../trips/testing/trip-requests';
import { startPausedUpload } from './testing/paused-upload';

const SHUTDOWN_TIMEOUT_MS = 20_000;

vi.setConfig({ testTimeout: 180_000 });

let database: TemporaryDatabase;

beforeEach(async () => {
  database = await createDatabase();
});

afterEach(() => database.drop());

async function startInstance(): Promise<ServerProcess> {
  const instance = await startServerProcess({ DATABASE_URL: database.url });
  onTestFinished(() => instance.stop('SIGKILL'));
  return instance;
}

it('exits with code 1 for a weak JWT_SECRET', async () => {
  const start = startServerProcess({
    DATABASE_URL: database.url,
    JWT_SECRET: 'secret',
  });

  await expect(start).rejects.toThrow(/code 1: .*JWT_SECRET/s);
});

it('names DATABASE_URL when it cannot connect', async () => {
  const start = startServerProcess({
    DATABASE_URL: database.url.replace(
      database.name,
      `${database.name}_missing`,
    ),
  });

  await expect(start).rejects.toThrow(/code 1: .*DATABASE_URL/s);
});

it('applies each migration once when two instances start concurrently', async () => {
  const instances = await Promise.all([startInstance(), startInstance()]);

  const output = instances.map((instance) => instance.getOutput()).join('');
  const migrationFiles = await readdir(join(SERVER_DIRECTORY, 'migrations'));
  expect(output.match(/Applied migration/g)).toHaveLength(
    migrationFiles.length,
  );
});

it('rolls back an upload interrupted by SIGKILL and releases its locks', async () => {
  const [instance, otherInstance] = await Promise.all([
    startInstance(),
    startInstance(),
  ]);
  const user = await signUpUser(instance.url);
  const upload = await startPausedUpload(user.api, database.url);

  await instance.stop('SIGKILL');
  await upload.resume();

  const api = createApiClient(otherInstance.url, user.accessToken);
  const nextTrip = createTripUpload();
  await pushTrips(api, nextTrip);
  expect(await upload.status).toBeNull();
  expect(await pullAllTrips(api)).toMatchObject([{ id: nextTrip.id }]);
});

it('finishes a request in flight before it exits on SIGTERM', async () => {
  const instance = await startInstance();
  const user = await signUpUser(instance.url);
  const upload = await startPausedUpload(user.api, database.url);

  const exit = instance.stop('SIGTERM');
  await vi.waitFor(
    () => expect(fetch(`${instance.url}/health`)).rejects.toThrow(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await upload.resume();
  await exit;

  expect(await upload.status).toBe(200);
});

it('logs requests as JSON, without coordinates, birth dates, passwords or tokens', async () => {
  const instance = await startInstance();
  const { api, email, password, accessToken, refreshToken } = await signUpUser(
    instance.url,
  );
  const [lat, birthDate] = ['38.123456', '1984-03-17'];

  await api.get('/places').query({ query: 'home', lat, lon: lat });
  await api.get(`/missing?lat=${lat}`);
  await api.post('/quote-requests').send({ birthDate });
  await api.post('/auth/refresh').send({ refreshToken });
  await api.post('/auth/signin').type('json').send(`{"password":"${password}"`);
  await instance.stop();

  const output = instance.getOutput();
  const entries = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(entries).toContainEqual(
    expect.objectContaining({
      req: expect.objectContaining({ path: '/places' }),
    }),
  );
  for (const secret of [
    lat,
    birthDate,
    email,
    password,
    accessToken,
    refreshToken,
  ]) {
    expect(output).not.toContain(secret);
  }
});
