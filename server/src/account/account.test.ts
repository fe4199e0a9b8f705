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

it('populates every user-scoped table in createPopulatedUser', async () => {
  const user = await createPopulatedUser();

  expect(await listTablesWithRows(user.id)).toEqual(
    await listUserTables(server.database),
  );
});

describe('deletion', () => {
  it('deletes the rows of the user from every table', async () => {
    const user = await createPopulatedUser();

    await deleteAccount(user).expect(204);

    expect(await listTablesWithRows(user.id)).toEqual([]);
  });

  it('does not modify the rows of another user', async () => {
    const otherUser = await createPopulatedUser();
    const expectedRows = await readUserRows(server.database, otherUser.id);

    await deleteAccount(await createPopulatedUser());

    expect(await readUserRows(server.database, otherUser.id)).toEqual(
      expectedRows,
    );
  });

  it('revokes the tokens of other sessions immediately', async () => {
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

  it.each([
    ['an active', 'SELECT $1::uuid'],
    ['a revoked', 'UPDATE sessions SET is_revoked = true WHERE user_id = $1'],
  ])(
    'returns account_deleted for the refresh token of %s session',
    async (_title, setupSql) => {
      const { id, email, password, refreshToken } = await server.createUser();
      await server.database.query(setupSql, [id]);
      await server.api
        .post('/delete-account')
        .type('form')
        .send({ email, password });

      const response = await server.api
        .post('/auth/refresh')
        .send({ refreshToken });

      expect([response.status, response.body.code]).toEqual([
        401,
        'account_deleted',
      ]);
    },
  );

  it('returns 403 for an incorrect password', async () => {
    const user = await server.createUser();

    const response = await deleteAccount({ ...user, password: 'wrong' });

    expect([response.status, response.body.code]).toEqual([
      403,
      'wrong_password',
    ]);
  });

  it('keeps the session valid after an incorrect password', async () => {
    const user = await server.createUser();

    await deleteAccount({ ...user, password: 'wrong' });

    await user.api.get('/profile').expect(200);
  });

  it('stores no rows from concurrent uploads', async () => {
    const user = await server.createUser();
    const uploadUntilRejected = async (): Promise<number> => {
      const { status } = await user.api
        .put('/trips')
        .send({ trips: [createTripUpload()] });
      return status === 200 ? uploadUntilRejected() : status;
    };

    const [, ...statuses] = await Promise.all([
      deleteAccount(user).expect(204),
      uploadUntilRejected(),
      uploadUntilRejected(),
    ]);

    expect(statuses).toEqual([401, 401]);
    expect(await listTablesWithRows(user.id)).toEqual([]);
  });
});

describe('export', () => {
  it('contains every row of every user-scoped table', async () => {
    const user = await createPopulatedUser();
    const rowsByTable = await readUserRows(server.database, user.id);

    const { body } = await user.api.get('/export').expect(200);

    const sections = { ...body, users: [body.profile] };
    for (const [table, rows] of Object.entries(rowsByTable)) {
      expect(sections[toCamelCase(table)], table).toHaveLength(rows.length);
    }
  });

  it('contains no password, token or code hash', async () => {
    const user = await createPopulatedUser();

    const response = await user.api.get('/export');

    expect(response.text).not.toMatch(/hash|argon2|Buffer/i);
  });

  it('contains decoded track points and the analysis of each trip', async () => {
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

  it('streams 25 trips as one chunked JSON document', async () => {
    const { api } = await server.createUser();
    const trips = Array.from({ length: 25 }, () => createTripUpload());
    await pushTrips(api, ...trips);

    const response = await api
      .get('/export')
      .expect('Transfer-Encoding', 'chunked');

    expect(response.body.trips).toMatchObject(trips.map(({ id }) => ({ id })));
  });
});
