import fc from 'fast-check';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../testing/test-server';
import type { TripDto, TripUploadDto } from './dto/trip.dto';
import { createAnalysis, createTripUpload } from './testing/trip-builders';
import { pullAllTrips, pullTripPage, pushTrips } from './testing/trip-requests';

const EARLIER = '2020-01-01T00:00:00.000Z';
const LATER = '2020-01-02T00:00:00.000Z';

const server = setUpTestServer();

/** Uploads a trip, then each change to it without the track, and returns the stored result. */
async function applyChanges(
  ...changes: Partial<TripUploadDto>[]
): Promise<TripDto> {
  const { api } = await server.createUser();
  const trip = createTripUpload();
  await pushTrips(api, trip);
  for (const change of changes)
    await pushTrips(api, { ...trip, track: null, ...change });
  return (await pullAllTrips(api))[0];
}

it('keeps the points when an edit omits them', async () => {
  const trip = await applyChanges({ label: 'Commute', updatedAt: EARLIER });

  expect(trip).toMatchObject({
    label: 'Commute',
    track: createTripUpload().track,
  });
});

it('keeps the later of two edits when the earlier arrives last', async () => {
  const trip = await applyChanges(
    { label: 'Later', updatedAt: LATER },
    { label: 'Earlier', updatedAt: EARLIER },
  );

  expect(trip.label).toBe('Later');
});

it('does not let a late score undo an edit', async () => {
  const edit = { label: 'Bus', isExcluded: true, updatedAt: EARLIER };

  const trip = await applyChanges(edit, {
    analysisVersion: 1,
    analysis: createAnalysis(),
  });

  expect(trip).toMatchObject({ ...edit, analysisVersion: 1 });
});

it('does not let an edit undo a newer analysis', async () => {
  const trip = await applyChanges(
    { analysisVersion: 2, analysis: createAnalysis({ score: 20 }) },
    {
      label: 'Gym',
      updatedAt: LATER,
      analysisVersion: 1,
      analysis: createAnalysis({ score: 10 }),
    },
  );

  expect(trip).toMatchObject({ label: 'Gym', analysis: { score: 20 } });
});

it('clamps an edit from a fast clock, so that a later edit still wins', async () => {
  const trip = await applyChanges(
    { label: 'Fast clock', updatedAt: '2999-01-01T00:00:00Z' },
    { label: 'Later', updatedAt: '2998-01-01T00:00:00Z' },
  );

  expect(trip.label).toBe('Later');
});

it('never replaces the recording', async () => {
  const trip = await applyChanges({
    track: '',
    distanceM: 1,
    hasFailed: true,
    updatedAt: LATER,
  });

  expect(trip).toMatchObject({
    track: createTripUpload().track,
    hasFailed: false,
  });
});

it('returns the winning version to the phone whose edit lost', async () => {
  const { api } = await server.createUser();
  const trip = createTripUpload({ label: 'Later', updatedAt: LATER });
  await pushTrips(api, trip);
  const { nextCursor } = await pullTripPage(api);

  await pushTrips(api, { ...trip, label: 'Earlier', updatedAt: EARLIER });

  expect((await pullTripPage(api, nextCursor)).trips).toMatchObject([
    { label: 'Later' },
  ]);
});

it('reaches the same state whatever the order of the changes', async () => {
  const changes = [
    { label: 'Earlier', isExcluded: true, updatedAt: EARLIER },
    { label: 'Later', updatedAt: LATER },
    { analysisVersion: 1, analysis: createAnalysis({ score: 10 }) },
    { analysisVersion: 2, analysis: createAnalysis({ score: 20 }) },
  ];
  const orderings = fc.shuffledSubarray(changes, { minLength: changes.length });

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
