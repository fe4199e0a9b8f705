import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { TestPhone } from '@dev/testing/TestPhone';
import { createPlan } from '@dev/testing/tripBuilders';
import { MAX_SYNC_BATCH_SIZE } from '@rules/limits';
import {
  createAnalysis,
  createDrivePoints,
  createTripUpload,
} from '@server/trips/testing/trip-builders';

import { describeEachServer } from './describeEachServer';

const EARLIER = '2020-01-01T00:00:00.000Z';
const LATER = '2020-01-02T00:00:00.000Z';

let api;

async function pushTrips(...trips) {
  return (await api.request('put', '/trips', { body: { trips } })).results;
}

function pullPage(cursor?) {
  return api.request('get', '/trips', { query: { cursor } });
}

function deleteTrips(...ids) {
  return api.request('delete', '/trips', { body: { ids } });
}

/** Uploads a trip, then each of `changes` with a null `track`, and returns the stored trip. */
async function applyChanges(...changes) {
  const trip = createTripUpload();
  await pushTrips(trip);
  for (const change of changes) {
    await pushTrips({ ...trip, track: null, ...change });
  }
  return (await pullPage()).trips.find(({ id }) => id === trip.id);
}

function createShortTrips(tripCount) {
  const points = createDrivePoints().slice(0, 2);
  return Array.from({ length: tripCount }, () => createTripUpload({ points }));
}

describeEachServer((backend) => {
  beforeEach(async () => {
    const email = `${randomUUID()}@example.com`;
    api = (await TestPhone.create(backend, { email })).services.api;
  });

  describe('trip upload', () => {
    it('rejects only the record with a null track in a batch of new trips', async () => {
      const results = await pushTrips(
        createTripUpload({ track: null }),
        createTripUpload(),
      );

      expect(results).toMatchObject([
        { outcome: 'rejected', code: 'track_required' },
        { outcome: 'saved' },
      ]);
    });

    it('returns track_required when an omitted analysis is newer than the stored one', async () => {
      const trip = createTripUpload();
      await pushTrips(trip);

      const [result] = await pushTrips({
        ...trip,
        track: null,
        analysisVersion: 4,
      });

      expect(result.code).toBe('track_required');
    });

    it('returns 422 for a batch above MAX_SYNC_BATCH_SIZE', async () => {
      await expect(
        pushTrips(...createShortTrips(MAX_SYNC_BATCH_SIZE + 1)),
      ).rejects.toMatchObject({ status: 422 });
    });

    it('does not modify the recording of a stored trip', async () => {
      const trip = await applyChanges({
        track: '',
        hasFailed: true,
        updatedAt: LATER,
      });

      expect(trip).toMatchObject({
        track: createTripUpload().track,
        hasFailed: false,
      });
    });
  });

  describe('trip merge', () => {
    it('preserves an edit when a later upload adds an analysis', async () => {
      const edit = { label: 'Bus', isExcluded: true, updatedAt: EARLIER };

      const trip = await applyChanges(edit, {
        analysisVersion: 1,
        analysis: createAnalysis(),
      });

      expect(trip).toMatchObject({ ...edit, analysisVersion: 1 });
    });

    it('applies an earlier edit of another field', async () => {
      const trip = await applyChanges(
        { label: 'Gym', editTimes: { label: LATER } },
        { isExcluded: true, editTimes: { isExcluded: EARLIER } },
      );

      expect(trip).toMatchObject({
        label: 'Gym',
        isExcluded: true,
        editTimes: { label: LATER, isExcluded: EARLIER },
        updatedAt: LATER,
      });
    });

    it('stores the values of a first upload that contains no edit', async () => {
      await pushTrips(createTripUpload({ isExcluded: true }));

      expect((await pullPage()).trips).toMatchObject([
        { isExcluded: true, editTimes: {} },
      ]);
    });

    it('clamps a future edit time to server time', async () => {
      const trip = await applyChanges(
        { label: 'First', updatedAt: '2999-01-01T00:00:00Z' },
        { label: 'Second', updatedAt: '2998-01-01T00:00:00Z' },
      );

      expect(trip.label).toBe('Second');
    });

    it('advances the cursor for an outdated edit, so that its client pulls the stored version', async () => {
      const trip = createTripUpload({ label: 'Later', updatedAt: LATER });
      await pushTrips(trip);
      const { nextCursor } = await pullPage();

      await pushTrips({ ...trip, label: 'Earlier', updatedAt: EARLIER });

      expect((await pullPage(nextCursor)).trips).toMatchObject([
        { label: 'Later' },
      ]);
    });

    it('produces the same state for every order of the changes', async () => {
      const changes = [
        { label: 'Earlier', isExcluded: true, updatedAt: EARLIER },
        { label: 'Later', updatedAt: LATER },
        { analysisVersion: 1, analysis: createAnalysis({ score: 10 }) },
        { analysisVersion: 2, analysis: createAnalysis({ score: 20 }) },
      ];
      const orderings = fc.shuffledSubarray(changes, {
        minLength: changes.length,
      });

      await fc.assert(
        fc.asyncProperty(orderings, async (ordering) => {
          expect(await applyChanges(...ordering)).toMatchObject({
            label: 'Later',
            isExcluded: false,
            analysis: { score: 20 },
          });
        }),
        { seed: 1, numRuns: 12 },
      );
    });
  });

  describe('profile merge', () => {
    const patchProfile = (body) => api.request('patch', '/profile', { body });

    it('applies an earlier edit of another field', async () => {
      await patchProfile({ units: 'kilometres', updatedAt: LATER });

      const profile = await patchProfile({
        autoDetect: false,
        updatedAt: EARLIER,
      });

      expect(profile).toMatchObject({ units: 'kilometres', autoDetect: false });
    });

    it('compares each field by its entry in editTimes', async () => {
      await patchProfile({ trackingMode: 'high', updatedAt: LATER });

      const profile = await patchProfile({
        trackingMode: 'saver',
        appearance: 'dark',
        updatedAt: LATER,
        editTimes: { trackingMode: EARLIER },
      });

      expect(profile).toMatchObject({
        trackingMode: 'high',
        appearance: 'dark',
      });
    });

    it('clears a nullable field', async () => {
      const homePlace = {
        name: '12 Elm Street',
        area: 'Davis',
        lat: 38.5,
        lon: -121.7,
      };
      await patchProfile({
        homePlace,
        workPlace: homePlace,
        updatedAt: EARLIER,
      });

      const profile = await patchProfile({ workPlace: null, updatedAt: LATER });

      expect([profile.homePlace, profile.workPlace]).toEqual([homePlace, null]);
    });
  });

  describe('pull', () => {
    it('returns only the changes after the cursor', async () => {
      const [firstTrip, secondTrip] = createShortTrips(2);
      await pushTrips(firstTrip);
      const { nextCursor } = await pullPage();
      await pushTrips(secondTrip);

      expect(await pullPage(nextCursor)).toMatchObject({
        trips: [{ id: secondTrip.id }],
        hasMore: false,
      });
    });

    it('returns the same cursor when there are no changes', async () => {
      await pushTrips(createTripUpload());
      const { nextCursor } = await pullPage();

      expect(await pullPage(nextCursor)).toEqual({
        trips: [],
        deletedIds: [],
        nextCursor,
        hasMore: false,
      });
    });

    it('limits a page to MAX_SYNC_BATCH_SIZE records', async () => {
      await pushTrips(...createShortTrips(MAX_SYNC_BATCH_SIZE));
      await pushTrips(...createShortTrips(1));

      const firstPage = await pullPage();
      const secondPage = await pullPage(firstPage.nextCursor);

      expect([firstPage, secondPage]).toMatchObject([
        { trips: { length: MAX_SYNC_BATCH_SIZE }, hasMore: true },
        { trips: { length: 1 }, hasMore: false },
      ]);
    });
  });

  describe('delete', () => {
    it('replaces the trip with one tombstone when repeated', async () => {
      const trip = createTripUpload();
      await pushTrips(trip);

      await deleteTrips(trip.id);
      await deleteTrips(trip.id, trip.id);

      expect(await pullPage()).toMatchObject({
        trips: [],
        deletedIds: [trip.id],
      });
    });

    it('returns the outcome deleted for a later edit', async () => {
      const trip = createTripUpload();
      await pushTrips(trip);
      await deleteTrips(trip.id);

      const [result] = await pushTrips({
        ...trip,
        updatedAt: '2999-01-01T00:00:00Z',
      });

      expect(result.outcome).toBe('deleted');
    });

    it('discards a first upload that arrives after the delete', async () => {
      const trip = createTripUpload();
      await deleteTrips(trip.id);

      await pushTrips(trip);

      expect((await pullPage()).trips).toEqual([]);
    });
  });

  it('does not modify a stored planned route on a second upload', async () => {
    const plan = { ...createPlan(), id: randomUUID(), createdAt: EARLIER };

    await api.request('put', '/planned-routes', {
      body: { plannedRoutes: [plan, { ...plan, destLabel: 'Airport' }] },
    });

    expect(
      (await api.request('get', '/planned-routes')).plannedRoutes,
    ).toMatchObject([{ id: plan.id, destLabel: plan.destLabel }]);
  });
});
