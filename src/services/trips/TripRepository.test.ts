import { MAX_TRIP_LABEL_LENGTH } from '@rules/limits';
import { decodePolyline } from '@rules/polyline';
import { TEST_START_TIME } from '@scoring/testing/builders';

import { createRecordedTrip } from '@dev/testing/tripBuilders';
import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';
import { formatExportedTrip } from './formatExportedTrip';
import type { TripRepository } from './TripRepository';

let phone: TestPhone;
let trips: TripRepository;

beforeEach(async () => {
  phone = await TestPhone.create(createTestBackend());
  await phone.services.hotspotCache.downloadRegion('US-CA');
  trips = phone.services.trips;
});

describe('saving', () => {
  it('measures the distance and duration of a recorded trip', async () => {
    const id = await phone.recordTrip();

    expect(await trips.getTrip(id)).toMatchObject({
      distanceM: 4000,
      durationS: 400,
      syncState: 'local',
    });
  });

  it('stores a thumbnail of 32 points for a long track', async () => {
    await phone.recordTrip(createRecordedTrip({ intervalS: 1 }));

    const [trip] = await trips.listTrips({ limit: 1 });

    expect(decodePolyline(trip.thumbnailPolyline)).toHaveLength(32);
  });

  it('preserves the label when the same trip is saved twice', async () => {
    const trip = createRecordedTrip();
    await trips.saveRecordedTrip(trip);
    await trips.renameTrip(trip.id, 'School run');

    await trips.saveRecordedTrip(trip);

    expect(await trips.listTrips({ limit: 5 })).toMatchObject([
      { label: 'School run' },
    ]);
  });

  it('does not recreate a deleted trip that is saved again', async () => {
    const trip = createRecordedTrip();
    await trips.saveRecordedTrip(trip);
    await trips.deleteTrip(trip.id);

    await trips.saveRecordedTrip(trip);

    expect(await trips.getTrip(trip.id)).toBeNull();
  });
});

describe('listing', () => {
  it('paginates by descending startedAt without skipping equal values', async () => {
    for (const [id, minute] of Object.entries({
      a: 0,
      b: 1,
      c: 1,
      d: 1,
      e: 2,
    })) {
      await trips.saveRecordedTrip(
        createRecordedTrip({
          id,
          startedAt: TEST_START_TIME + minute * 60_000,
        }),
      );
    }

    const firstPage = await trips.listTrips({ limit: 2 });
    const secondPage = await trips.listTrips({
      limit: 5,
      before: firstPage[1],
    });

    expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual([
      'e',
      'd',
      'c',
      'b',
      'a',
    ]);
  });

  it('returns no trips of the previous user after a user switch', async () => {
    const id = await phone.recordTrip();

    await phone.signIn('other@example.com');

    expect(await phone.listTripIds()).toEqual([]);
    expect(await trips.getTrip(id)).toBeNull();
  });
});

describe('editing', () => {
  it.each([
    ['  School run ', 'School run'],
    ['   ', null],
    ["'); DROP TABLE trips; --", "'); DROP TABLE trips; --"],
    ['Home\u0000\nagain', 'Home again'],
    ['Cut \uD83D', 'Cut'],
    ['Beach 🏖️', 'Beach 🏖️'],
  ])('stores the label %j as %j', async (label, expectedLabel) => {
    const id = await phone.recordTrip();

    await trips.renameTrip(id, label);

    expect((await trips.getTrip(id))?.label).toBe(expectedLabel);
  });

  it('rejects a label longer than MAX_TRIP_LABEL_LENGTH', async () => {
    const id = await phone.recordTrip();

    await expect(
      trips.renameTrip(id, 'x'.repeat(MAX_TRIP_LABEL_LENGTH + 1)),
    ).rejects.toThrow(RangeError);
  });

  it('omits an excluded trip from the average score', async () => {
    await trips.editTrip(await phone.recordTrip(), { isExcluded: true });

    expect(await trips.getAverageScore(0, Number.MAX_SAFE_INTEGER)).toBeNull();
  });

  it('restores the score when an exclusion is undone', async () => {
    const id = await phone.recordTrip();
    await trips.editTrip(id, { isExcluded: true });

    await trips.editTrip(id, { isExcluded: false });

    expect(await trips.getTrip(id)).toMatchObject({
      status: 'scored',
      score: 50,
    });
  });
});

it.each(['trips', 'trip_tracks', 'trip_passes', 'trip_analyses'])(
  'deletes the %s rows of only the deleted trip',
  async (table) => {
    const id = await phone.recordTrip();
    await phone.recordTrip();

    await trips.deleteTrip(id);

    expect(
      await phone.services.database.selectRows(`SELECT * FROM ${table}`),
    ).toHaveLength(1);
  },
);

it('exports each trip in the format of GET /export', async () => {
  const id = await phone.recordTrip();

  const texts = [formatExportedTrip(await trips.getTrip(id))];

  expect(texts.map((text) => JSON.parse(text))).toMatchObject([
    {
      id,
      startedAt: '2026-01-15T08:00:00.000Z',
      trackPoints: expect.arrayContaining([
        expect.objectContaining({ ts: '2026-01-15T08:00:20.000Z' }),
      ]),
      analysis: {
        passes: [
          {
            hotspot: { id: 'elm' },
            passedAt: expect.stringMatching(/^2026-01-15T08:03/),
          },
        ],
        feedback: [{ kind: 'highRiskStretch', roadName: 'Elm Street' }],
      },
    },
  ]);
});
