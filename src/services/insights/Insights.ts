import type {
  SaferAlternative,
  Trip,
  TripEndpoint,
} from '@/services/trips/Trip';
import type { Hotspot } from '@scoring';

import type { UncountedReason } from './countingStatus';

export interface ScoredTrip extends Trip {
  score: number;
  endpoints: NonNullable<Trip['endpoints']>;
}

/** `DrivingTotals` holds the sums over all trips except those with status `excluded`. */
export interface DrivingTotals {
  tripCount: number;
  distanceM: number;
  durationS: number;
}

export interface FrequentHotspot {
  hotspot: Hotspot;
  tripCount: number;
}

export interface JourneyEnd extends TripEndpoint {
  /**
   * `roadNames` is copied from the nearest passed hotspot; empty when none is within
   * `SAME_ENDPOINT_RADIUS_M`.
   */
  roadNames: string[];
}

export interface SaferJourney {
  /** `trip` is the latest trip of the journey that has an `alternative`. */
  trip: ScoredTrip;
  origin: JourneyEnd;
  destination: JourneyEnd;
  tripCount: number;
  avoidablePointMeters: number;
  alternative: SaferAlternative;
}

export interface QuoteTripSummary {
  uncountedGroups: { reason: UncountedReason; tripCount: number }[];
  /** `journeys` is computed from the trips whose `CountingStatus` is `counted`. */
  journeys: SaferJourney[];
}

export interface Insights {
  /** `averageScore` is null when no trip was scored in the last 30 days. */
  averageScore: number | null;
  /** `previousAverageScore` is the average of the 30 days preceding the period of `averageScore`. */
  previousAverageScore: number | null;
  /**
   * `periodEnd` is the end of the 30 days that `trips`, `totals` and `hotspots` describe: now, or
   * the latest scored trip when `averageScore` is null.
   */
  periodEnd: number;
  scoredTripCount: number;
  /** `hotspotTripCount` is the number of trips that `hotspots` is computed from. */
  hotspotTripCount: number;
  /** `trips` holds at most `CHART_TRIP_COUNT` trips, in ascending order of `startedAt`. */
  trips: ScoredTrip[];
  totals: DrivingTotals;
  allTimeTotals: DrivingTotals;
  hotspots: FrequentHotspot[];
  recommendation: SaferJourney | null;
}
