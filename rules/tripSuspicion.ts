import { getDistanceM } from '../scoring/geodesy';
import type { TrackPoint } from '../scoring/types';

/**
 * `TripSuspicion` is the reason why a detected trip may not be a drive. `flightSpeed` excludes the
 * trip when it is saved; for `railSpeed` and `lowSpeed`, the app asks the user.
 */
export type TripSuspicion = 'flightSpeed' | 'railSpeed' | 'lowSpeed';

const KMH_PER_MPS = 3.6;

const FLIGHT_SPEED_KMH = 250;
const FLIGHT_WINDOW_MS = 60_000;
const RAIL_SPEED_KMH = 180;
/**
 * `SHORT_WINDOW_MS` equals the fix interval of saver mode; over this duration, position noise
 * changes a speed by a few km/h.
 */
const SHORT_WINDOW_MS = 15_000;
const MIN_CAR_PEAK_SPEED_KMH = 32;
const MIN_LOW_SPEED_DISTANCE_M = 2_000;

/** Classifies the track of a trip whose `source` is `auto`. `points` must be sorted by `ts`. */
export function findTripSuspicion(
  points: readonly TrackPoint[],
): TripSuspicion | null {
  // The parked position has an `accuracyM` of 0 and an estimated `ts`, so it yields no speed.
  const fixes = points[0]?.accuracyM === 0 ? points.slice(1) : points;
  if (getPeakWindowSpeedKmh(fixes, FLIGHT_WINDOW_MS) > FLIGHT_SPEED_KMH)
    return 'flightSpeed';

  const peakSpeedKmh = getPeakWindowSpeedKmh(fixes, SHORT_WINDOW_MS);
  if (peakSpeedKmh > RAIL_SPEED_KMH) return 'railSpeed';

  let distanceM = 0;
  let peakReportedSpeedKmh = 0;
  for (let index = 1; index < fixes.length; index++) {
    const [previous, current] = [fixes[index - 1], fixes[index]];
    distanceM += getDistanceM(previous, current);
    // The minimum of `previous.speedMps` and `current.speedMps` suppresses a single outlier.
    peakReportedSpeedKmh = Math.max(
      peakReportedSpeedKmh,
      KMH_PER_MPS * Math.min(previous.speedMps, current.speedMps),
    );
  }
  const isSlow =
    Math.max(peakSpeedKmh, peakReportedSpeedKmh) < MIN_CAR_PEAK_SPEED_KMH;
  return isSlow && distanceM > MIN_LOW_SPEED_DISTANCE_M ? 'lowSpeed' : null;
}

/** Returns the highest speed by displacement between two `points` at least `windowMs` apart. */
function getPeakWindowSpeedKmh(
  points: readonly TrackPoint[],
  windowMs: number,
): number {
  let peakSpeedMps = 0;
  let startIndex = 0;
  for (const end of points) {
    while (points[startIndex + 1]?.ts <= end.ts - windowMs) startIndex++;
    const durationMs = end.ts - points[startIndex].ts;
    if (durationMs < windowMs) continue;
    peakSpeedMps = Math.max(
      peakSpeedMps,
      (1000 * getDistanceM(points[startIndex], end)) / durationMs,
    );
  }
  return KMH_PER_MPS * peakSpeedMps;
}
