import type { Trip } from '@/services/trips/Trip';
import type { Hotspot, LatLon } from '@scoring';

export interface ScoredTripSummary extends Pick<
  Trip,
  'id' | 'label' | 'startedAt' | 'distanceM' | 'durationS'
> {
  score: number;
}

/** Over every trip that is not excluded, scored or not. */
export interface DrivingTotals {
  tripCount: number;
  distanceM: number;
  durationS: number;
}

export interface FrequentHotspot {
  hotspot: Hotspot;
  tripCount: number;
}

export interface JourneyEnd extends LatLon {
  /** The roads of a hotspot close by; empty when there is none. */
  roadNames: string[];
}

export interface JourneyRecommendation {
  /** The journey's latest trip that had a safer alternative. */
  trip: ScoredTripSummary;
  origin: JourneyEnd;
  destination: JourneyEnd;
  tripCount: number;
  saferAltScore: number;
  saferAltExtraS: number;
}

export interface Insights {
  /** Null when no trip was scored in the last 30 days. */
  averageScore: number | null;
  /** The average of the 30 days before those. */
  previousAverageScore: number | null;
  /**
   * The end of the 30 days that `trips`, `totals` and `hotspots` describe: now,
   * or the latest scored trip when `averageScore` is null.
   */
  periodEnd: number;
  /** The number of scored trips in the period. */
  scoredTripCount: number;
  /** The period's latest scored trips, oldest first. */
  trips: ScoredTripSummary[];
  totals: DrivingTotals;
  allTimeTotals: DrivingTotals;
  hotspots: FrequentHotspot[];
  recommendation: JourneyRecommendation | null;
}
