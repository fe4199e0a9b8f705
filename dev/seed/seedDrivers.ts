import { parse, subDays } from 'date-fns';

import { type AppServices, createServices } from '@/services/createServices';
import type { LatLon } from '@scoring';

import { createFakePlatform } from '../fakes/createFakePlatform';
import { createMemorySqlite } from '../fakes/createMemorySqlite';
import { FakeClock } from '../fakes/FakeClock';
import { SAMPLE_PLACES } from '../sampleData/samplePlaces';
import { SeededRandom } from '../sampleData/SeededRandom';
import { countUnsyncedTrips } from '../testing/countUnsyncedTrips';
import { createSeedTrack } from './createSeedTrack';
import { ITINERARIES, type Journey } from './itineraries';
import { SAMPLE_DRIVERS, type SampleDriverName } from './sampleDrivers';

const TRACK_SEED = 3;
/**
 * `FAILED_TRIP_POINT_RATIO` is the fraction of its track points that a trip with `hasFailed`
 * retains.
 */
const FAILED_TRIP_POINT_RATIO = 0.6;

/** Translates `SAMPLE_PLACES[name]` by the offset of `home` from `SAMPLE_PLACES.home`, for custom data sets. */
function getTranslatedPosition(name: Journey['from'], home: LatLon): LatLon {
  return {
    lat: SAMPLE_PLACES[name].lat + home.lat - SAMPLE_PLACES.home.lat,
    lon: SAMPLE_PLACES[name].lon + home.lon - SAMPLE_PLACES.home.lon,
  };
}

async function recordJourney(
  { routing, trips, tripScorer, createId }: AppServices,
  journey: Journey,
  home: LatLon,
  random: SeededRandom,
): Promise<void> {
  const { routes } = await routing.getRoutes(
    getTranslatedPosition(journey.from, home),
    getTranslatedPosition(journey.to, home),
  );
  const route = routes.at(journey.routeIndex ?? 0) ?? routes.at(-1);
  // `routes` is empty when a translated position is outside the road graph.
  if (!route) return;

  const id = createId();
  const startedAt = parse(
    journey.time,
    'HH:mm',
    subDays(Date.now(), journey.daysAgo),
  ).getTime();
  const hasFailed = journey.outcome === 'failed';
  const track = createSeedTrack(route, startedAt, random);
  const points = hasFailed
    ? track.slice(0, track.length * FAILED_TRIP_POINT_RATIO)
    : track;
  await trips.saveRecordedTrip({
    id,
    source: 'auto',
    startedAt,
    endedAt: points[points.length - 1].ts,
    points,
    hasFailed,
  });
  await tripScorer.scorePendingTrips();
  if (journey.label) await trips.renameTrip(id, journey.label);
  if (journey.outcome === 'excluded')
    await trips.editTrip(id, { isExcluded: true });
}

async function seedDriver(
  name: SampleDriverName,
  apiUrl: string,
  home: LatLon,
): Promise<void> {
  const platform = createFakePlatform({
    clock: new FakeClock(),
    openSqlite: createMemorySqlite(),
  });
  const services = createServices(platform, { apiUrl });
  const random = new SeededRandom(TRACK_SEED);
  await services.account.signUp(SAMPLE_DRIVERS[name]);
  for (const journey of ITINERARIES[name])
    await recordJourney(services, journey, home, random);

  const { errorCode } = await services.sync.syncNow();
  const unsyncedCount = await countUnsyncedTrips(services);
  if (errorCode !== null || unsyncedCount > 0) {
    throw new Error(
      `Seeding ${name} left ${unsyncedCount} trips unsynced; errorCode is ${errorCode}`,
    );
  }
}

/** Signs up each of `SAMPLE_DRIVERS` and uploads its `ITINERARIES` through `createServices`. */
export async function seedDrivers(apiUrl: string, home: LatLon): Promise<void> {
  const names = Object.keys(SAMPLE_DRIVERS) as SampleDriverName[];
  await Promise.all(names.map((name) => seedDriver(name, apiUrl, home)));
}
