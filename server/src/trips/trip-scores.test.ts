import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createStraightRoute } from '@scoring/testing/builders';
import type { TestUser } from '../testing/api-client';
import { setUpTestServer } from '../testing/test-server';
import type { TripUploadDto } from './dto/trip.dto';
import { seedDataset } from './testing/seed-dataset';
import {
  createAnalysis,
  createDrivePoints,
  createTripUpload,
} from './testing/trip-builders';
import { pullAllTrips, pushTrips } from './testing/trip-requests';
import { TripScoresService } from './trip-scores.service';

const JOB_TIMEOUT_MS = 20_000;
const NO_TRIPS = { avgScore: null, tripCount: 0 };
/** Lies in the covered area, and passes no hotspot. */
const QUIET_ROUTE = createStraightRoute({ lengthM: 2000, bearingDeg: 90 });
const UNCOVERED_ROUTE = createStraightRoute({
  origin: { lat: 33.75, lon: -84.39 },
});

const server = setUpTestServer();

beforeEach(() => seedDataset(server.database));

function createDrive(
  options: Parameters<typeof createDrivePoints>[0],
): TripUploadDto {
  return createTripUpload({ points: createDrivePoints(options) });
}

async function createUserWithTrips(
  ...trips: TripUploadDto[]
): Promise<TestUser> {
  const user = await server.createUser();
  await pushTrips(user.api, ...trips);
  return user;
}

function getSummary(user: TestUser) {
  return server.app.get(TripScoresService).getScoreSummary(user.id);
}

describe('verification', () => {
  it("scores the points and keeps the phone's score beside the result", async () => {
    const user = await createUserWithTrips(
      createTripUpload({ analysis: createAnalysis({ score: 1 }) }),
    );

    expect(await pullAllTrips(user.api)).toMatchObject([
      { verifiedScore: 28, analysis: { score: 1 } },
    ]);
  });

  it('counts a trip uploaded before its region had data', async () => {
    await server.database.query('DELETE FROM region_datasets');
    const user = await createUserWithTrips(createTripUpload());

    await seedDataset(server.database);

    expect(await getSummary(user)).toMatchObject({
      avgScore: 28,
      tripCount: 1,
    });
  });

  it('rescores stored trips on a new dataset in the background', async () => {
    const user = await createUserWithTrips(createTripUpload());
    await seedDataset(server.database, { eRef: 2 });

    // The call is skipped when the scheduled run has just started.
    await vi.waitFor(async () => {
      await server.database.query('DELETE FROM job_runs');
      await server.app.get(TripScoresService).verifyAllStaleTrips();
      expect(await pullAllTrips(user.api)).toMatchObject([
        { verifiedScore: 14 },
      ]);
    }, JOB_TIMEOUT_MS);
  });
});

describe('score summary', () => {
  it('is the mean of the verified scores', async () => {
    const user = await createUserWithTrips(
      createTripUpload(),
      createDrive({ startMinute: 60, route: QUIET_ROUTE }),
    );

    expect(await getSummary(user)).toMatchObject({
      avgScore: 14,
      tripCount: 2,
    });
  });

  it('ignores a forged score', async () => {
    const forgedTrip = {
      ...createTripUpload({ analysis: createAnalysis({ score: 0 }) }),
      verifiedScore: 0,
    };

    expect(
      (await getSummary(await createUserWithTrips(forgedTrip))).avgScore,
    ).toBe(28);
  });

  it.each([
    ['an excluded trip', createTripUpload({ isExcluded: true })],
    ['a failed trip', createTripUpload({ hasFailed: true })],
    ['a trip outside coverage', createDrive({ route: UNCOVERED_ROUTE })],
    [
      'a trip under 0.5 km',
      createDrive({ route: createStraightRoute({ lengthM: 400 }) }),
    ],
  ])('leaves out %s', async (_title, trip) => {
    expect(await getSummary(await createUserWithTrips(trip))).toMatchObject(
      NO_TRIPS,
    );
  });

  it('leaves out a deleted trip', async () => {
    const trip = createTripUpload();
    const user = await createUserWithTrips(trip);

    await user.api.delete('/trips').send({ ids: [trip.id] });

    expect(await getSummary(user)).toMatchObject(NO_TRIPS);
  });

  it("leaves out other users' trips", async () => {
    await createUserWithTrips(createTripUpload());

    expect(await getSummary(await server.createUser())).toMatchObject(NO_TRIPS);
  });

  it('counts a drive uploaded under two ids once, whatever times each claims', async () => {
    const copy = createTripUpload({
      startedAt: '2020-01-01T00:00:00Z',
      endedAt: '2020-01-01T01:00:00Z',
    });

    const user = await createUserWithTrips(createTripUpload(), copy);

    expect((await getSummary(user)).tripCount).toBe(1);
  });

  it('counts only the longest of the recordings that two phones made of one drive', async () => {
    const user = await createUserWithTrips(
      createDrive({ startMinute: -1, route: QUIET_ROUTE }),
      createDrive({ startMinute: 0 }),
      createDrive({ startMinute: 5, route: QUIET_ROUTE }),
      createDrive({ startMinute: 10, route: QUIET_ROUTE }),
    );

    expect(await getSummary(user)).toMatchObject({
      avgScore: 28,
      tripCount: 1,
    });
  });

  it('counts two drives when one starts as the other ends', async () => {
    const route = createStraightRoute({ lengthM: 600 });

    const user = await createUserWithTrips(
      createDrive({ route }),
      createDrive({ route, startMinute: 1 }),
    );

    expect((await getSummary(user)).tripCount).toBe(2);
  });
});
