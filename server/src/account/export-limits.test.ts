import { randomUUID } from 'node:crypto';
import { get, type IncomingMessage } from 'node:http';
import { expect, it, onTestFinished, vi } from 'vitest';
import { MAX_DELETE_BATCH_SIZE, MAX_TRACK_POINTS } from '@rules/limits';
import { createStraightRoute, createTrack } from '@scoring/testing/builders';
import type { TestUser } from '../testing/api-client';
import { setUpTestServer } from '../testing/test-server';
import { createTripUpload } from '../trips/testing/trip-builders';
import { pushTrips } from '../trips/testing/trip-requests';
import { MAX_EXPORTS_PER_USER } from './export-limiter';

const LONG_TRACK = createTrack(
  createStraightRoute({ lengthM: MAX_TRACK_POINTS - 1 }),
  { speedMps: 1, intervalS: 1 },
);

const server = setUpTestServer();

/** Creates a user whose `GET /export` response exceeds the socket buffers. */
async function createUserWithLongTrips(): Promise<TestUser> {
  const user = await server.createUser();
  await pushTrips(
    user.api,
    ...Array.from({ length: 3 }, () =>
      createTripUpload({ points: LONG_TRACK }),
    ),
  );
  return user;
}

/** Opens `count` export requests, and resolves at their response headers without reading a body. */
async function openUnreadExports(
  { accessToken }: TestUser,
  count: number,
): Promise<IncomingMessage[]> {
  const headers = { Authorization: `Bearer ${accessToken}` };
  const responses = await Promise.all(
    Array.from(
      { length: count },
      () =>
        new Promise<IncomingMessage>((resolve) =>
          get(`${server.url}/export`, { headers }, resolve),
        ),
    ),
  );
  onTestFinished(() => responses.forEach((response) => response.destroy()));
  return responses;
}

it('returns 429 for the concurrent unread exports above MAX_EXPORTS_PER_USER', async () => {
  const responses = await openUnreadExports(await createUserWithLongTrips(), 6);

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([
    200, 200, 429, 429, 429, 429,
  ]);
});

it('accepts an export after the unread ones disconnect', async () => {
  const user = await createUserWithLongTrips();
  const responses = await openUnreadExports(user, MAX_EXPORTS_PER_USER);

  responses.forEach((response) => response.destroy());

  const { body } = await vi.waitFor(
    () => user.api.get('/export').expect(200),
    50_000,
  );
  expect(body.trips[2].trackPoints).toHaveLength(LONG_TRACK.length);
});

it('exports each of 2,500 rows of a table once', async () => {
  const { api } = await server.createUser();
  const ids = Array.from({ length: 2500 }, () => randomUUID());
  for (let start = 0; start < ids.length; start += MAX_DELETE_BATCH_SIZE) {
    await api
      .delete('/trips')
      .send({ ids: ids.slice(start, start + MAX_DELETE_BATCH_SIZE) });
  }

  const { body } = await api.get('/export');

  expect(body.tombstones.map(({ id }: { id: string }) => id).sort()).toEqual(
    ids.sort(),
  );
});
