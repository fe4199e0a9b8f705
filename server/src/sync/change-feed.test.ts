import { describe, expect, it } from 'vitest';
import { SYNC_PAGE_BYTES } from '@rules/limits';
import { createHotspot } from '@scoring/testing/builders';
import { setUpTestServer } from '../testing/test-server';
import {
  createAnalysis,
  createDrivePoints,
  createTripUpload,
} from '../trips/testing/trip-builders';
import { pullTripPage, pushTrips } from '../trips/testing/trip-requests';

const server = setUpTestServer();

function createShortTrips(tripCount: number) {
  const points = createDrivePoints().slice(0, 2);
  return Array.from({ length: tripCount }, () => createTripUpload({ points }));
}

describe('pull', () => {
  it('returns a record above SYNC_PAGE_BYTES on a separate page', async () => {
    const { api } = await server.createUser();
    const analysis = createAnalysis({
      hotspots: Array.from({ length: SYNC_PAGE_BYTES / 128 }, () =>
        createHotspot(),
      ),
    });
    await pushTrips(api, createTripUpload({ analysis }), createTripUpload());

    const page = await pullTripPage(api);

    expect([page.trips.length, page.hasMore]).toEqual([1, true]);
  });

  it('skips no change when concurrent writes commit with a delay', async () => {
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

  it('returns new changes for a cursor issued before last_change_number was reset', async () => {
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
