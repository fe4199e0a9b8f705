import { getDistanceM, METERS_PER_DEGREE, type LatLon } from '@scoring';

import type { ScoredTripSummary } from './Insights';

/** `SAME_ENDPOINT_RADIUS_M` allows for varying parking positions at one destination. */
export const SAME_ENDPOINT_RADIUS_M = 400;

const MIN_TRIP_COUNT = 2;

/** A journey is omitted when none of its latest `RECENT_TRIP_COUNT` trips has a `saferAlternative`. */
const RECENT_TRIP_COUNT = 3;

export interface JourneyTrip extends ScoredTripSummary {
  origin: LatLon;
  destination: LatLon;
  saferAlternative: { score: number; extraS: number } | null;
}

type ImprovableTrip = JourneyTrip & { saferAlternative: object };

export interface RiskyJourney {
  /** The latest trip that had a safer alternative. */
  trip: ImprovableTrip;
  tripCount: number;
}

/**
 * The repeated journey on which safer alternatives would have avoided the most
 * exposure: score points times distance, summed over its trips. `trips` must be
 * newest first. The two directions between two places are separate journeys.
 */
export function findRiskiestJourney(
  trips: readonly JourneyTrip[],
): RiskyJourney | null {
  let riskiest: RiskyJourney | null = null;
  let maxAvoidableExposure = 0;
  for (const journey of groupByJourney(trips)) {
    const trip = journey.slice(0, RECENT_TRIP_COUNT).find(isImprovable);
    if (!trip || journey.length < MIN_TRIP_COUNT) continue;

    const avoidableExposure = getAvoidableExposure(journey);
    if (avoidableExposure > maxAvoidableExposure) {
      maxAvoidableExposure = avoidableExposure;
      riskiest = { trip, tripCount: journey.length };
    }
  }
  return riskiest;
}

function groupByJourney(trips: readonly JourneyTrip[]): JourneyTrip[][] {
  const journeys: JourneyTrip[][] = [];
  for (const trip of trips) {
    const journey = journeys.find(
      (candidate) =>
        isSameEndpoint(candidate[0].origin, trip.origin) &&
        isSameEndpoint(candidate[0].destination, trip.destination),
    );
    if (journey) journey.push(trip);
    else journeys.push([trip]);
  }
  return journeys;
}

/** The latitude comparison avoids `getDistanceM` for most pairs. */
function isSameEndpoint(a: LatLon, b: LatLon): boolean {
  return (
    Math.abs(a.lat - b.lat) * METERS_PER_DEGREE <= SAME_ENDPOINT_RADIUS_M &&
    getDistanceM(a, b) <= SAME_ENDPOINT_RADIUS_M
  );
}

function isImprovable(trip: JourneyTrip): trip is ImprovableTrip {
  return trip.saferAlternative !== null;
}

function getAvoidableExposure(journey: JourneyTrip[]): number {
  return journey
    .filter(isImprovable)
    .reduce(
      (sum, { score, saferAlternative, distanceM }) =>
        sum + (score - saferAlternative.score) * distanceM,
      0,
    );
}
