import type { RiskBand, RiskStretch, TrackPoint, TrackScore } from '@scoring';

import type { SyncError } from '@/services/sync/SyncTable';

export type TripSource = 'auto' | 'manual';

/** A drive that is still recording belongs to the recorder, and is not a trip yet. */
export type TripStatus =
  'processing' | 'scored' | 'unscored' | 'excluded' | 'failed';

/** An analysis only advances, so in a sync conflict the higher version wins. */
export const ANALYSIS_VERSION = {
  none: 0,
  awaitingSaferRoute: 1,
  complete: 2,
} as const;

/** What the recorder hands over. Times are Unix milliseconds. */
export interface RecordedTrip {
  id: string;
  source: TripSource;
  startedAt: number;
  endedAt: number;
  points: TrackPoint[];
  hasFailed: boolean;
}

export interface Trip {
  id: string;
  source: TripSource;
  status: TripStatus;
  startedAt: number;
  endedAt: number;
  distanceM: number;
  durationS: number;
  label: string | null;
  regionCode: string | null;
  /** An excluded trip keeps its score for the undo: test `status` before counting it. */
  score: number | null;
  band: RiskBand | null;
  saferAltScore: number | null;
  saferAltExtraS: number | null;
  /** A few dozen points that outline the route, encoded with precision 6. */
  thumbnailPolyline: string;
  syncState: 'local' | 'synced';
  syncError: SyncError | null;
}

/** The text of each kind is composed on screen, in the driver's language and units. */
export type FeedbackItem =
  | ({ kind: 'highRiskStretch' } & RiskStretch)
  /** `value` is the number of points by which the alternative scores lower. */
  | { kind: 'saferRouteExists'; value: number }
  /** `value` is the number of points below the 30-day average. */
  | { kind: 'improved'; value: number }
  /** `value` is the covered share of the length, 0 to 1. */
  | { kind: 'outsideCoverage'; value: number };

export interface SaferAlternative {
  score: number;
  /** Against the estimate for the driven route; negative when the alternative is faster. */
  extraS: number;
  /** Encoded with precision 6. */
  polyline: string;
  via: string | null;
}

export interface TripAnalysis {
  routeScore: TrackScore;
  datasetVersion: string | null;
  feedback: FeedbackItem[];
  saferAlternative: SaferAlternative | null;
}

export interface TripDetail extends Trip {
  points: TrackPoint[];
  /** Null while the trip is processing, and for a failed trip. */
  analysis: TripAnalysis | null;
}

/** The score that the app shows: none for an excluded trip. */
export function getDisplayScore({ status, score }: Trip): number | null {
  return status === 'scored' ? score : null;
}
