import { decodeTrack } from '@rules/trackCodec';
import { findTripSuspicion } from '@rules/tripSuspicion';
import type { VerificationStatus } from '@rules/tripVerification';
import {
  buildTrackPath,
  getBounds,
  MIN_SCORED_LENGTH_M,
  scoreTrack,
} from '@scoring';
import type { HotspotsService } from '../hotspots/hotspots.service';
import { listMatchChunks, type MatchSample } from './match-samples';
import { findTrackImplausibility } from './track-plausibility';
import type {
  TripKey,
  TripVerificationsRepository,
  Verification,
} from './trip-verifications.repository';

export interface TrackAnalysis {
  /** `verification.status` does not include the result of map matching. */
  verification: Verification;
  matchChunks: MatchSample[][];
}

/** Performs the CPU-bound part of a verification. Resolves to null when `trip` is deleted. */
export async function analyzeTrack(
  trip: TripKey,
  verifications: TripVerificationsRepository,
  hotspots: HotspotsService,
): Promise<TrackAnalysis | null> {
  const stored = await verifications.findTrack(trip);
  if (!stored) return null;

  const points = decodeTrack(stored.track);
  const path = buildTrackPath(points);
  const createRejection = (status: VerificationStatus): TrackAnalysis => ({
    verification: { status, measures: null },
    matchChunks: [],
  });
  if (path.distanceM < MIN_SCORED_LENGTH_M) return createRejection('unscored');
  const implausibility = findTrackImplausibility(
    points,
    path,
    stored.receivedAt.getTime(),
  );
  if (implausibility) return createRejection(implausibility);

  const bounds = getBounds(path.points);
  // `inputKeys` is read before the hotspots, so a concurrent import leaves the result marked stale.
  const inputKeys = await verifications.getInputKeys(bounds);
  const result = scoreTrack(
    points,
    await hotspots.loadRegionsAlong(path.points),
  );
  const scored = result.status === 'scored' ? result : null;
  return {
    verification: {
      status: scored ? 'verified' : 'unscored',
      measures: {
        ...inputKeys,
        bounds,
        score: scored?.score ?? null,
        distanceM: Math.round(path.distanceM),
        startedAt: new Date(points[0].ts),
        endedAt: new Date(points[points.length - 1].ts),
        isSuspicious:
          stored.source === 'auto' && findTripSuspicion(points) !== null,
      },
    },
    matchChunks: listMatchChunks(
      path,
      scored?.passes.map(({ offsetM }) => offsetM) ?? [],
    ),
  };
}
