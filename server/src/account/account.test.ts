import { describe, expect, it } from 'vitest';
import { setUpFullServer } from '../system-tests/testing/full-server';
import {
  listUserTables,
  readUserRows,
} from '../system-tests/testing/user-rows';
import { createApiClient, type TestUser } from '../testing/api-client';
import {
  createAnalysis,
  createDrivePoints,
  createTripUpload,
} from '../trips/testing/trip-builders';
import { pushTrips } from '../trips/testing/trip-requests';
import { toCamelCase } from './export.repository';

const { server, createPopulatedUser } = setUpFullServer();

function deleteAccount({ api, password }: TestUser) {
  return api.delete('/account').send({ password });
}

async function listTablesWithRows(userId: string): Promise<string[]> {
  const rowsByTable = await readUserRows(server.database, userId);
  return Object.keys(rowsByTable).filter(
    (table) => rowsByTable[table].length > 0,
  );
}

it('is tested on a user with rows in every table of the schema', async () => {
  const user = await createPopulatedUser();

  expect(await listTablesWithRows(user.id)).toEqual(
    await listUserTables(server.database),
  );
});

describe('deletion', () => {
  it('leaves no row of the user in any table', async () => {
    const user = await createPopulatedUser();

    await deleteAccount(user).expect(204);

    expect(await listTablesWithRows(user.id)).toEqual([]);
  });

  it("leaves another user's rows unchanged", async () => {
    const otherUser = await createPopulatedUser();
    const expectedRows = await readUserRows(server.database, otherUser.id);

    await deleteAccount(await createPopulatedUser());

    expect(await readUserRows(server.database, otherUser.id)).toEqual(
      expectedRows,
    );
  });

  it('stops the tokens of other phones at once', async () => {
    const user = await server.createUser();
    const { email, password } = user;
    const { body: tokens } = await server.api
      .post('/auth/signin')
      .send({ email, password });

    await deleteAccount(user);

    await createApiClient(server.url, tokens.accessToken)
      .get('/regions')
      .expect(401);
    await server.api.post('/auth/refresh').send(tokens).expect(401);
  });

  it('refuses a wrong password with 403, which keeps the user signed in', async () => {
    const user = await server.createUser();

    const response = await deleteAccount({ ...user, password: 'wrong' });

    expect([response.status, response.body.code]).toEqual([
      403,
      'wrong_password',
    ]);
    await user.api.get('/profile').expect(200);
  });

  it('leaves nothing of uploads that are in flight', async () => {
    const user = await server.createUser();
    const uploadUntilRefused = async (): Promise<number> => {
      const { status } = await user.api
        .put('/trips')
        .send({ trips: [createTripUpload()] });
      return status === 200 ? uploadUntilRefused() : status;
    };

    const [, ...statuses] = await Promise.all([
      deleteAccount(user).expect(204),
      uploadUntilRefused(),
      uploadUntilRefused(),
    ]);

    expect(statuses).toEqual([401, 401]);
    expect(await listTablesWithRows(user.id)).toEqual([]);
  });
});

describe('export', () => {
  it('holds every row of the user in every table', async () => {
    const user = await createPopulatedUser();
    const rowsByTable = await readUserRows(server.database, user.id);

    const { body } = await user.api.get('/export').expect(200);

    const sections = { ...body, users: [body.profile] };
    for (const [table, rows] of Object.entries(rowsByTable)) {
      expect(sections[toCamelCase(table)], table).toHaveLength(rows.length);
    }
  });

  it('holds no hash of a password, token or code', async () => {
    const user = await createPopulatedUser();

    const response = await user.api.get('/export');

    expect(response.text).not.toMatch(/hash|argon2|Buffer/i);
  });

  it('gives the points, passes and feedback of a trip in readable form', async () => {
    const { api } = await server.createUser();
    const points = createDrivePoints();
    const analysis = createAnalysis();
    await pushTrips(api, createTripUpload({ points, analysis }));

    const [trip] = (await api.get('/export')).body.trips;

    expect(trip.analysis).toEqual(analysis);
    expect(trip.trackPoints).toHaveLength(points.length);
    expect(trip.trackPoints[0]).toMatchObject({
      ts: '2026-01-15T08:00:00.000Z',
      lat: 38.58,
      lon: -121.49,
    });
  });

  it('streams a long history as one JSON file', async () => {
    const { api } = await server.createUser();
    const trips = Array.from({ length: 25 }, () => createTripUpload());
    await pushTrips(api, ...trips);

    const response = await api
      .get('/export')
      .expect('Transfer-Encoding', 'chunked');

    expect(response.body.trips).toMatchObject(trips.map(({ id }) => ({ id })));
  });
});
