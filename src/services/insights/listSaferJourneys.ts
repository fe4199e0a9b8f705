import { getDistanceM, METERS_PER_DEGREE, type LatLon } from '@scoring';

import type { ScoredTrip } from './Insights';

/** `SAME_ENDPOINT_RADIUS_M` allows for varying parking positions at one destination. */
export const SAME_ENDPOINT_RADIUS_M = 400;

const MIN_TRIP_COUNT = 2;

/** A journey is omitted when none of its latest `RECENT_TRIP_COUNT` trips has a `saferAltScore`. */
const RECENT_TRIP_COUNT = 3;

interface RepeatedJourney {
  /** `trip` is the latest trip that has a `saferAltScore`. */
  trip: ScoredTrip;
  tripCount: number;
  /**
   * `avoidablePointMeters` is the sum of (`score` - `saferAltScore`) × `distanceM` over the
   * journey's trips.
   */
  avoidablePointMeters: number;
}

/**
 * Groups `trips`, which must be in descending order of `startedAt`, by origin and destination.
 * Sorts the result by descending `avoidablePointMeters`.
 */
export function listSaferJourneys(
  trips: readonly ScoredTrip[],
): RepeatedJourney[] {
  return groupByJourney(trips)
    .flatMap((journeyTrips) => {
      const trip = journeyTrips
        .slice(0, RECENT_TRIP_COUNT)
        .find(({ saferAltScore }) => saferAltScore !== null);
      if (!trip || journeyTrips.length < MIN_TRIP_COUNT) return [];
      return {
        trip,
        tripCount: journeyTrips.length,
        avoidablePointMeters: journeyTrips.reduce(
          (sum, { score, saferAltScore, distanceM }) =>
            sum + (score - (saferAltScore ?? score)) * distanceM,
          0,
        ),
      };
    })
    .sort(
      (first, second) =>
        second.avoidablePointMeters - first.avoidablePointMeters,
    );
}

function groupByJourney(trips: readonly ScoredTrip[]): ScoredTrip[][] {
  const journeys: ScoredTrip[][] = [];
  for (const trip of trips) {
    const journey = journeys.find(
      ([first]) =>
        isSameEndpoint(first.endpoints[0], trip.endpoints[0]) &&
        isSameEndpoint(first.endpoints[1], trip.endpoints[1]),
    );
    if (journey) journey.push(trip);
    else journeys.push([trip]);
  }
  return journeys;
}

/** The latitude comparison avoids `getDistanceM` for most pairs. */
function isSameEndpoint(first: LatLon, second: LatLon): boolean {
  return (
    Math.abs(first.lat - second.lat) * METERS_PER_DEGREE <=
      SAME_ENDPOINT_RADIUS_M &&
    getDistanceM(first, second) <= SAME_ENDPOINT_RADIUS_M
  );
}
