import { buildTrackPath, getDistanceM, type TrackPoint } from '@scoring';

import type { LocationFix } from '@/platform/recording';
import type { RecordedTrip } from '@/services/trips/Trip';

import { preserveCorners } from './cornerPreservation';
import type { EndedDrive } from './detectionState';
import { getDriveMode, replayFixes, type Drive } from './drive';
import { meetsSamplingIntervals } from './driveProgress';
import { isAccurate } from './fixFilter';
import {
  DRIVING_SPEED_MPS,
  MAX_ORIGIN_DISTANCE_M,
  MIN_RECORDING_DURATION_MS,
  MIN_TRIP_DISTANCE_M,
  SAMPLING_BY_MODE,
} from './thresholds';

/**
 * Returns `drive.parkedFix` as a track point, with `ts` extrapolated from the speed of
 * `first`. `buildTrackPath` identifies it by `accuracyM: 0` and `bearingDeg: null`.
 */
export function findOrigin(drive: Drive, first: TrackPoint): TrackPoint | null {
  const { parkedFix, progress } = drive;
  if (!parkedFix || !isAccurate(parkedFix)) return null;
  if (
    getDistanceM(parkedFix, progress.firstFix ?? first) > MAX_ORIGIN_DISTANCE_M
  )
    return null;

  const sampling = SAMPLING_BY_MODE[getDriveMode(drive, first.ts)];
  const distanceM = getDistanceM(parkedFix, first);
  if (distanceM < sampling.distanceM) return null;

  const travelMs =
    (1000 * distanceM) / Math.max(first.speedMps, DRIVING_SPEED_MPS);
  const ts = first.ts - Math.round(Math.max(travelMs, sampling.intervalMs));
  return { ...parkedFix, ts, accuracyM: 0, speedMps: 0, bearingDeg: null };
}

/**
 * Removes the `points` later than `arrival`, and makes `arrival` the last point if the
 * sampling intervals allow it.
 */
function endAtArrival(
  drive: Drive,
  points: TrackPoint[],
  arrival: TrackPoint,
): TrackPoint[] {
  const sampling = SAMPLING_BY_MODE[getDriveMode(drive, arrival.ts)];
  const track = points.filter(
    (point, index) => index === 0 || point.ts <= arrival.ts,
  );
  const [last, beforeLast] = track.slice(-2).reverse();
  if (meetsSamplingIntervals(last, arrival, sampling))
    return [...track, arrival];
  if (beforeLast && meetsSamplingIntervals(beforeLast, arrival, sampling)) {
    return [...track.slice(0, -1), arrival];
  }
  return track;
}

/** Returns null for a drive below the minimum distance or duration, unless `hasFailed` is true. */
export function buildRecordedTrip(
  { drive, closedAt, hasFailed }: EndedDrive,
  fixes: readonly LocationFix[],
): RecordedTrip | null {
  const {
    progress,
    points: sampledPoints,
    positions,
  } = replayFixes(drive, fixes);
  if (!progress.arrival) return null;

  const origin = findOrigin(drive, sampledPoints[0]);
  const sampledTrack = endAtArrival(drive, sampledPoints, progress.arrival);
  const isAlwaysSaver = sampledTrack.every(
    ({ ts }, index) => index === 0 || getDriveMode(drive, ts) === 'saver',
  );
  const track = isAlwaysSaver
    ? preserveCorners(sampledTrack, positions, SAMPLING_BY_MODE.saver)
    : sampledTrack;
  const points = origin ? [origin, ...track] : track;
  const startedAt = points[0].ts;
  const isTooShort =
    buildTrackPath(points).distanceM < MIN_TRIP_DISTANCE_M ||
    closedAt - Math.min(startedAt, drive.openedAt) < MIN_RECORDING_DURATION_MS;
  if (isTooShort && !hasFailed) return null;

  const endedAt = points[points.length - 1].ts;
  return {
    id: drive.id,
    source: drive.source,
    startedAt,
    endedAt,
    points,
    hasFailed,
  };
}
