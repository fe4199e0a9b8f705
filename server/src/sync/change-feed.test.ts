import { describe, expect, it } from 'vitest';
import { MAX_SYNC_BATCH_SIZE, SYNC_PAGE_BYTES } from '@rules/limits';
import type { ApiClient } from '../testing/api-client';
import { setUpTestServer } from '../testing/test-server';
import {
  createAnalysis,
  createDrivePoints,
  createTripUpload,
} from '../trips/testing/trip-builders';
import {
  pullAllTrips,
  pullTripPage,
  pushTrips,
} from '../trips/testing/trip-requests';

const server = setUpTestServer();

function createShortTrips(tripCount: number) {
  const points = createDrivePoints().slice(0, 2);
  return Array.from({ length: tripCount }, () => createTripUpload({ points }));
}

function deleteTrip(api: ApiClient, id: string) {
  return api
    .delete('/trips')
    .send({ ids: [id] })
    .expect(204);
}

describe('pull', () => {
  it('returns only what changed after the cursor', async () => {
    const { api } = await server.createUser();
    const [firstTrip, secondTrip] = createShortTrips(2);
    await pushTrips(api, firstTrip);
    const { nextCursor } = await pullTripPage(api);
    await pushTrips(api, secondTrip);

    const page = await pullTripPage(api, nextCursor);

    expect(page).toMatchObject({
      trips: [{ id: secondTrip.id }],
      hasMore: false,
    });
  });

  it('keeps the cursor when nothing changed', async () => {
    const { api } = await server.createUser();
    await pushTrips(api, createTripUpload());
    const { nextCursor } = await pullTripPage(api);

    expect(await pullTripPage(api, nextCursor)).toEqual({
      trips: [],
      deletedIds: [],
      nextCursor,
      hasMore: false,
    });
  });

  it('limits a page by count', async () => {
    const { api } = await server.createUser();
    await pushTrips(api, ...createShortTrips(MAX_SYNC_BATCH_SIZE));
    await pushTrips(api, ...createShortTrips(1));

    expect((await pullTripPage(api)).trips).toHaveLength(MAX_SYNC_BATCH_SIZE);
    expect(await pullAllTrips(api)).toHaveLength(MAX_SYNC_BATCH_SIZE + 1);
  });

  it('gives a record above the size limit a page of its own', async () => {
    const { api } = await server.createUser();
    const analysis = createAnalysis({
      datasetVersion: 'x'.repeat(SYNC_PAGE_BYTES),
    });
    await pushTrips(api, createTripUpload({ analysis }), createTripUpload());

    const page = await pullTripPage(api);

    expect([page.trips.length, page.hasMore]).toEqual([1, true]);
  });

  it('skips no write whose commit is slow', async () => {
    const { api } = await server.createUser();
    await server.database.query(`
      CREATE FUNCTION delay_insert() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN PERFORM pg_sleep(0.05); RETURN NULL; END';
      CREATE TRIGGER delay_insert AFTER INSERT ON trips FOR EACH ROW
        WHEN (NEW.label = 'slow') EXECUTE FUNCTION delay_insert()`);
    const trips = createShortTrips(8).map((trip, index) => ({
      ...trip,
      label: index % 2 ? 'fast' : 'slow',
    }));
    const pulledIds: string[] = [];
    let cursor: string | undefined;
    const pullChanges = async () => {
      const page = await pullTripPage(api, cursor);
      pulledIds.push(...page.trips.map(({ id }) => id));
      cursor = page.nextCursor;
    };

    let isWriting = true;
    const writes = Promise.all(
      trips.map((trip) => pushTrips(api, trip)),
    ).finally(() => (isWriting = false));
    while (isWriting) await pullChanges();
    await writes;
    await pullChanges();

    expect(pulledIds.sort()).toEqual(trips.map(({ id }) => id).sort());
  });

  it('accepts a cursor from before a restore from backup', async () => {
    const { id, api } = await server.createUser();
    await pushTrips(api, createTripUpload());
    const { nextCursor } = await pullTripPage(api);
    await server.database.query(
      'UPDATE users SET last_change_number = 0 WHERE id = $1',
      [id],
    );

    await pushTrips(api, createTripUpload());

    expect((await pullTripPage(api, nextCursor)).trips).toHaveLength(1);
  });
});

describe('delete', () => {
  it('leaves only the id, for the other phones', async () => {
    const { api } = await server.createUser();
    const trip = createTripUpload({ analysis: createAnalysis() });
    await pushTrips(api, trip);

    await deleteTrip(api, trip.id);

    expect(await pullTripPage(api)).toMatchObject({
      trips: [],
      deletedIds: [trip.id],
    });
  });

  it('wins over a later edit', async () => {
    const { api } = await server.createUser();
    const trip = createTripUpload();
    await pushTrips(api, trip);
    await deleteTrip(api, trip.id);

    const [result] = await pushTrips(api, {
      ...trip,
      updatedAt: '2999-01-01T00:00:00Z',
    });

    expect(result.outcome).toBe('deleted');
  });

  it('wins over a first upload that arrives after it', async () => {
    const { api } = await server.createUser();
    const trip = createTripUpload();
    await deleteTrip(api, trip.id);

    await pushTrips(api, trip);

    expect(await pullAllTrips(api)).toEqual([]);
  });

  it('can be repeated', async () => {
    const { api } = await server.createUser();
    const { id } = createTripUpload();
    await deleteTrip(api, id);

    await api
      .delete('/trips')
      .send({ ids: [id, id] })
      .expect(204);

    expect((await pullTripPage(api)).deletedIds).toEqual([id]);
  });
});
