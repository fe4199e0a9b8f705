import { beforeEach, describe, expect, it } from 'vitest';
import { createStraightRoute } from '@scoring/testing/builders';
import type { TestUser } from '../testing/api-client';
import {
  createRecentTrip,
  pushVerifiedTrips,
} from '../trip-verification/testing/verified-trips';
import type { TripUploadDto } from '../trips/dto/trip.dto';
import { pushTrips } from '../trips/testing/trip-requests';
import {
  createScoredTrips,
  getConsent,
  grantConsent,
  withdrawConsent,
} from './testing/quote-requests';
import { QuoteServer } from './testing/quote-server';

const YEAR_HOURS = 366 * 24;
/** `ZERO_SCORE_ROUTE` is covered and passes no hotspot. */
const ZERO_SCORE_ROUTE = createStraightRoute({ lengthM: 4000, bearingDeg: 90 });

const stack = new QuoteServer();
let user: TestUser;

beforeEach(async () => {
  user = await stack.server.createUser();
});

function uploadTrips(...trips: TripUploadDto[]): Promise<void> {
  return pushVerifiedTrips(stack.server, user, trips);
}

async function setExcluded(trips: TripUploadDto[], isExcluded: boolean) {
  const updatedAt = '2999-01-01T00:00:00.000Z';
  await pushTrips(
    user.api,
    ...trips.map((trip) => ({ ...trip, isExcluded, updatedAt })),
  );
}

async function deleteTrips(trips: TripUploadDto[]) {
  const ids = trips.map(({ id }) => id);
  await user.api.delete('/trips').send({ ids }).expect(204);
}

async function getEligibility() {
  return (await getConsent(user)).eligibility;
}

async function getRemovedTripCount() {
  return (await getEligibility()).removedTripCount;
}

describe('avgScore, tripCount and totalDistanceKm', () => {
  it('weights 10 km at 28 and 4 km at 0 to an avgScore of 20', async () => {
    await uploadTrips(
      createRecentTrip(),
      createRecentTrip({ hoursAgo: 2, route: ZERO_SCORE_ROUTE }),
    );

    expect(await getEligibility()).toMatchObject({
      avgScore: 20,
      tripCount: 2,
      totalDistanceKm: 14,
    });
  });

  it.each([
    ['an excluded trip', { isExcluded: true }],
    ['a failed trip', { hasFailed: true }],
    ['a trip older than 12 months', { hoursAgo: YEAR_HOURS + 1 }],
    ['a trip dated 1,000 years ahead', { hoursAgo: -970 * YEAR_HOURS }],
    ['a two-point trip of 1 ms', { speedMps: 1e7 }],
    ['a trip under 0.5 km', { route: createStraightRoute({ lengthM: 400 }) }],
  ])('omits %s', async (_title, options) => {
    await uploadTrips(createRecentTrip(options));

    expect(await getEligibility()).toMatchObject({
      avgScore: null,
      tripCount: 0,
      totalDistanceKm: 0,
    });
  });

  it('reports an unverified trip in pendingTripCount only', async () => {
    await pushTrips(user.api, createRecentTrip());

    expect(await getEligibility()).toMatchObject({
      tripCount: 0,
      pendingTripCount: 1,
    });
  });

  it("omits another user's trips", async () => {
    await stack.createApplicant();

    expect((await getEligibility()).tripCount).toBe(0);
  });

  it('counts only the longest of overlapping trips', async () => {
    await uploadTrips(
      createRecentTrip({ hoursAgo: 1.02, route: ZERO_SCORE_ROUTE }),
      createRecentTrip({ hoursAgo: 1 }),
      createRecentTrip({ hoursAgo: 0.85, route: ZERO_SCORE_ROUTE }),
    );

    expect(await getEligibility()).toMatchObject({
      avgScore: 28,
      tripCount: 1,
    });
  });

  it('counts 20 trips that an implausible 30-day trip overlaps', async () => {
    const longTrip = createRecentTrip({
      hoursAgo: 720,
      speedMps: 10_000 / (720 * 3600),
      intervalS: 3600,
    });

    await uploadTrips(longTrip, ...createScoredTrips(20));

    expect((await getEligibility()).tripCount).toBe(20);
  });
});

describe('removedTripCount', () => {
  let trips: TripUploadDto[];

  beforeEach(async () => {
    trips = createScoredTrips(3);
    await uploadTrips(...trips);
    await grantConsent(user);
  });

  it('counts excluded and deleted trips', async () => {
    await setExcluded(trips.slice(0, 2), true);
    await deleteTrips(trips.slice(2));

    expect(await getRemovedTripCount()).toBe(3);
  });

  it('omits an exclusion that was undone', async () => {
    await setExcluded(trips, true);

    await setExcluded(trips, false);

    expect(await getEligibility()).toMatchObject({
      tripCount: 3,
      removedTripCount: 0,
    });
  });

  it('counts a trip once when it is excluded and then deleted twice', async () => {
    await setExcluded([trips[0]], true);
    await deleteTrips([trips[0]]);
    await deleteTrips([trips[0]]);

    expect(await getRemovedTripCount()).toBe(1);
  });

  it.each([
    [0, 1],
    [10, 0],
  ])(
    'for an upload that is already excluded and started %d hours ago is %d',
    async (hoursAgo, expectedCount) => {
      await uploadTrips(createRecentTrip({ hoursAgo, isExcluded: true }));

      expect(await getRemovedTripCount()).toBe(expectedCount);
    },
  );

  it.each([
    ['a trip that the app asks about', { hoursAgo: 10, speedMps: 55 }],
    ['an implausible trip', { hoursAgo: 10, speedMps: 100 }],
    ['a second recording of a counted drive', { hoursAgo: 1 }],
    ['a trip that is 14 months old', { hoursAgo: 1.2 * YEAR_HOURS }],
  ])('omits the exclusion or deletion of %s', async (_title, options) => {
    const [excluded, deleted] = [options, options].map(createRecentTrip);
    await uploadTrips(excluded, deleted);

    await deleteTrips([deleted]);
    await setExcluded([excluded], true);

    expect(await getRemovedTripCount()).toBe(0);
  });

  it('omits removals made without consent', async () => {
    await withdrawConsent(user);
    await setExcluded(trips.slice(0, 2), true);
    await deleteTrips(trips.slice(2));
    await grantConsent(user);

    await deleteTrips(trips.slice(0, 1));

    expect(await getRemovedTripCount()).toBe(0);
  });

  it('omits removals made under text revision 1', async () => {
    await stack.server.database.query(
      'UPDATE quote_consents SET text_revision = 1 WHERE user_id = $1',
      [user.id],
    );

    await deleteTrips(trips);

    expect(await getRemovedTripCount()).toBe(0);
  });

  it('is reset by a withdrawal', async () => {
    await setExcluded(trips.slice(0, 2), true);
    await deleteTrips(trips.slice(2));

    await withdrawConsent(user);
    await grantConsent(user);

    expect(await getRemovedTripCount()).toBe(0);
  });
});
