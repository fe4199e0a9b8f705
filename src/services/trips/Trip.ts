import {
  SCORING_VERSION,
  type LatLon,
  type RiskBand,
  type RiskStretch,
  type TrackPoint,
  type TrackScore,
} from '@scoring';

import type { TripSuspicion } from '@rules/tripSuspicion';
import type { VerificationStatus } from '@rules/tripVerification';

import type { SyncError } from '@/services/sync/SyncTable';

export type TripSource = 'auto' | 'manual';

/**
 * `TripStatus` has no `recording` member, because `Recorder` stores an open drive and saves a trip
 * only when the drive ends.
 */
export type TripStatus =
  'processing' | 'scored' | 'unscored' | 'excluded' | 'failed';

/**
 * The higher `ANALYSIS_VERSION` takes precedence in a sync conflict. Each `SCORING_VERSION` has its
 * own two values, so a rescored analysis replaces every analysis of an earlier formula.
 */
export const ANALYSIS_VERSION = {
  none: 0,
  awaitingSaferRoute: 2 * SCORING_VERSION - 1,
  complete: 2 * SCORING_VERSION,
} as const;

/** `RecordedTrip` is the input of `saveRecordedTrip`. Times are Unix milliseconds. */
export interface RecordedTrip {
  id: string;
  source: TripSource;
  startedAt: number;
  endedAt: number;
  points: TrackPoint[];
  hasFailed: boolean;
}

export interface TripEndpoint extends LatLon {
  /**
   * `areaName` is the district, town or station. It is null while `hasAreaNames` is false and when
   * the server has no name.
   */
  areaName: string | null;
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
  isReviewed: boolean;
  suspicion: TripSuspicion | null;
  /** `endpoints` is null for a failed trip without points. */
  endpoints: [start: TripEndpoint, end: TripEndpoint] | null;
  /** `hasAreaNames` is true once the server has answered the request for each `areaName`. */
  hasAreaNames: boolean;
  regionCode: string | null;
  /** `score` is retained when `status` is `excluded`, so an aggregation must check `status`. */
  score: number | null;
  band: RiskBand | null;
  saferAltScore: number | null;
  saferAltExtraS: number | null;
  /** `thumbnailPolyline` has up to `THUMBNAIL_POINT_COUNT` track points, encoded with precision 6. */
  thumbnailPolyline: string;
  /** `verificationStatus` is the server's result; `pending` until a pull delivers it. */
  verificationStatus: VerificationStatus;
  syncState: 'local' | 'synced';
  syncError: SyncError | null;
}

/**
 * `FeedbackItem` stores no text; the screen formats each `kind` for the locale and distance units.
 */
export type FeedbackItem =
  | ({ kind: 'highRiskStretch' } & RiskStretch)
  /** `value` is the number of points by which the alternative scores lower. */
  | { kind: 'saferRouteExists'; value: number }
  /** `value` is the number of points below the 30-day average. */
  | { kind: 'improved'; value: number }
  /** `value` is the covered fraction of the length, 0 to 1. */
  | { kind: 'outsideCoverage'; value: number };

export interface SaferAlternative {
  score: number;
  /**
   * `extraS` is the estimated duration minus that of the driven route; negative when the
   * alternative is faster.
   */
  extraS: number;
  /** `polyline` is encoded with precision 6. */
  polyline: string;
  via: string | null;
}

export interface TripAnalysis {
  /** `scoringVersion` is the `SCORING_VERSION` that produced `routeScore`. */
  scoringVersion: number;
  routeScore: TrackScore;
  datasetVersion: string | null;
  feedback: FeedbackItem[];
  saferAlternative: SaferAlternative | null;
}

export interface TripDetail extends Trip {
  points: TrackPoint[];
  /** `analysis` is null when `status` is `processing` or `failed`. */
  analysis: TripAnalysis | null;
}
