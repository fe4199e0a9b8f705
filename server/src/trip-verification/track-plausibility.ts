import {
  type ImplausibilityReason,
  MAX_TRIP_DURATION_HOURS,
} from '@rules/tripVerification';
import { getDistanceM, type TrackPath, type TrackPoint } from '@scoring';

const HOUR_MS = 3_600_000;
const KMH_PER_M_PER_MS = 3600;

/** A start before `MIN_START_TIME` indicates an unset device clock. */
const MIN_START_TIME = Date.UTC(2020, 0);
const MAX_CLOCK_LEAD_MS = 24 * HOUR_MS;
/**
 * `MAX_POINT_INTERVAL_MS` exceeds the 30 minutes without movement after which the recorder ends a
 * trip.
 */
const MAX_POINT_INTERVAL_MS = 2 * HOUR_MS;

/** Averaging over `MAX_SPEED_WINDOW_MS` absorbs the position error of a single fix. */
const MAX_SPEED_WINDOW_MS = 60_000;
const MAX_SPEED_KMH = 250;
/** Drive detection requires 15 km/h, and walking stays below `MIN_PEAK_SPEED_KMH`. */
const MIN_PEAK_SPEED_KMH = 12;
const PEAK_SPEED_WINDOW_MS = 10_000;

/**
 * `MAX_DENSE_STEP_MS` and `MAX_DENSE_STEP_M` are three times the intervals of the `saver` tracking
 * mode. A step within either limit is dense.
 */
const MAX_DENSE_STEP_MS = 45_000;
const MAX_DENSE_STEP_M = 300;
/** `MIN_DENSE_RATIO` applies to the length outside `gaps`, which `scoreTrack` limits separately. */
const MIN_DENSE_RATIO = 0.25;
const MIN_POINT_COUNT = 3;

/** Checks the times, speeds and point density of a track that has at least two `points`. */
export function findTrackImplausibility(
  points: TrackPoint[],
  path: TrackPath,
  receivedAt: number,
): ImplausibilityReason | null {
  if (!hasPlausibleTimes(points, receivedAt)) return 'implausibleTimes';
  if (
    getPeakSpeedKmh(path, MAX_SPEED_WINDOW_MS) > MAX_SPEED_KMH ||
    getPeakSpeedKmh(path, PEAK_SPEED_WINDOW_MS) < MIN_PEAK_SPEED_KMH
  ) {
    return 'implausibleSpeed';
  }
  return hasRecorderDensity(points, path) ? null : 'sparsePoints';
}

function hasPlausibleTimes(points: TrackPoint[], receivedAt: number): boolean {
  const startTime = points[0].ts;
  const endTime = points[points.length - 1].ts;
  return (
    startTime >= MIN_START_TIME &&
    endTime <= receivedAt + MAX_CLOCK_LEAD_MS &&
    endTime - startTime <= MAX_TRIP_DURATION_HOURS * HOUR_MS &&
    points.every(
      ({ ts }, index) =>
        index === 0 || ts - points[index - 1].ts <= MAX_POINT_INTERVAL_MS,
    )
  );
}

/** Returns the highest mean speed over any span of at least `windowMs`, or over all of `points`. */
function getPeakSpeedKmh({ points }: TrackPath, windowMs: number): number {
  const getSpeedKmh = (startIndex: number, endIndex: number): number =>
    (KMH_PER_M_PER_MS *
      (points[endIndex].offsetM - points[startIndex].offsetM)) /
    Math.max(1, points[endIndex].ts - points[startIndex].ts);

  let peakKmh = getSpeedKmh(0, points.length - 1);
  let startIndex = 0;
  points.forEach(({ ts }, endIndex) => {
    if (ts - points[0].ts < windowMs) return;
    while (ts - points[startIndex + 1].ts >= windowMs) startIndex++;
    peakKmh = Math.max(peakKmh, getSpeedKmh(startIndex, endIndex));
  });
  return peakKmh;
}

function hasRecorderDensity(
  points: TrackPoint[],
  { distanceM, gaps }: TrackPath,
): boolean {
  const observedM = gaps.reduce(
    (sum, { startM, endM }) => sum - (endM - startM),
    distanceM,
  );
  let denseM = 0;
  for (let index = 1; index < points.length; index++) {
    const lengthM = getDistanceM(points[index - 1], points[index]);
    const durationMs = points[index].ts - points[index - 1].ts;
    if (durationMs <= MAX_DENSE_STEP_MS || lengthM <= MAX_DENSE_STEP_M) {
      denseM += lengthM;
    }
  }
  return (
    points.length >= MIN_POINT_COUNT && denseM >= MIN_DENSE_RATIO * observedM
  );
}
