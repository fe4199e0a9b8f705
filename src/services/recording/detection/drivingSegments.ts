import { getDistanceM, type TrackPoint } from '@scoring';

import { getNoiseM } from './speedEstimate';
import {
  DRIVING_SPEED_MPS,
  GEOFENCE_RADIUS_M,
  MAX_WALKING_SPEED_MPS,
  STOP_TIMEOUT_MS,
} from './thresholds';

const MEDIAN_WINDOW_MS = 30_000;
/**
 * The speed over an interval longer than `MAX_DENSE_INTERVAL_MS` is derived from the displacement,
 * because the endpoint speeds are not representative.
 */
const MAX_DENSE_INTERVAL_MS = 10_000;
const MAX_STATIONARY_SPEED_MPS = 0.5;
/**
 * A stop is classified as parking when driving resumes within `PARKING_RADIUS_M`, and otherwise as
 * congestion.
 */
const PARKING_RADIUS_M = 100;

/** `DrivingSegment` is a period of driving, without the walking and waiting before and after it. */
export interface DrivingSegment {
  departure: TrackPoint;
  arrival: TrackPoint;
}

/**
 * `Run` is the range of `positions` from `startIndex` to `endIndex` in which the speed exceeds
 * walking speed.
 */
interface Run {
  startIndex: number;
  endIndex: number;
}

/**
 * Splits `positions`, sorted by `ts`, wherever the car was parked for `STOP_TIMEOUT_MS`.
 * `distanceIntervalM` bounds the distance between a stop and the last fix before it.
 */
export function findDrivingSegments(
  positions: readonly TrackPoint[],
  distanceIntervalM: number,
): DrivingSegment[] {
  const segments: DrivingSegment[] = [];
  const runs = findRuns(positions);
  let arrivalErrorM = 0;
  runs.forEach(({ startIndex, endIndex }, runIndex) => {
    if (!isDriving(positions, runs, runIndex)) return;
    const [departure, departureErrorM] = findStop(
      positions,
      startIndex,
      -1,
      distanceIntervalM,
    );
    const previous = segments.at(-1);
    const wasParked =
      !previous ||
      (departure.ts - previous.arrival.ts >= STOP_TIMEOUT_MS &&
        getDistanceM(previous.arrival, departure) <=
          PARKING_RADIUS_M + arrivalErrorM + departureErrorM);

    const [arrival, errorM] = findStop(
      positions,
      endIndex,
      1,
      distanceIntervalM,
    );
    arrivalErrorM = errorM;
    if (wasParked) segments.push({ departure, arrival });
    else previous.arrival = arrival;
  });
  return segments;
}

function findRuns(positions: readonly TrackPoint[]): Run[] {
  const runs: Run[] = [];
  for (let index = 1; index < positions.length; index++) {
    if (
      getSpeedMps(positions[index - 1], positions[index]) <
      MAX_WALKING_SPEED_MPS
    )
      continue;
    const run = runs.at(-1);
    if (run?.endIndex === index - 1) run.endIndex = index;
    else runs.push({ startIndex: index - 1, endIndex: index });
  }
  return runs;
}

function getSpeedMps(from: TrackPoint, to: TrackPoint): number {
  const intervalMs = to.ts - from.ts;
  return intervalMs > MAX_DENSE_INTERVAL_MS
    ? (1000 * getDistanceM(from, to)) / intervalMs
    : (from.speedMps + to.speedMps) / 2;
}

/**
 * Returns true when `runs[runIndex]` exceeds the position noise, and either the median speed around
 * it exceeds walking speed or the receiver reported `DRIVING_SPEED_MPS` during it.
 */
function isDriving(
  positions: readonly TrackPoint[],
  runs: readonly Run[],
  runIndex: number,
): boolean {
  const points = positions.slice(
    runs[runIndex].startIndex,
    runs[runIndex].endIndex + 1,
  );
  const [first] = points;
  if (
    !points.some(
      (point) => getDistanceM(first, point) > getNoiseM(first, point),
    )
  )
    return false;

  // `cleanFixes` keeps `bearingDeg` only with a reported speed.
  const reportedCount = points.filter(
    ({ speedMps, bearingDeg }) =>
      bearingDeg !== null && speedMps >= DRIVING_SPEED_MPS,
  ).length;
  if (reportedCount >= 2) return true;

  const windowStartTs =
    (first.ts + points[points.length - 1].ts - MEDIAN_WINDOW_MS) / 2;
  const maxNeighborCount = MEDIAN_WINDOW_MS / 1000;
  let fastDurationMs = 0;
  for (const run of runs.slice(
    Math.max(0, runIndex - maxNeighborCount),
    runIndex + maxNeighborCount,
  )) {
    fastDurationMs += Math.max(
      0,
      Math.min(positions[run.endIndex].ts, windowStartTs + MEDIAN_WINDOW_MS) -
        Math.max(positions[run.startIndex].ts, windowStartTs),
    );
  }
  return fastDurationMs > MEDIAN_WINDOW_MS / 2;
}

/**
 * Returns the stop position before (`direction` -1) or after (`direction` 1) the run boundary at
 * `index`, and the distance by which sampling may have displaced that position.
 */
function findStop(
  positions: readonly TrackPoint[],
  index: number,
  direction: -1 | 1,
  distanceIntervalM: number,
): [stop: TrackPoint, errorM: number] {
  const edge = positions[index];
  const neighbor = positions[index + direction];
  if (!neighbor || edge.speedMps < MAX_STATIONARY_SPEED_MPS) return [edge, 0];

  const distanceM = getDistanceM(edge, neighbor);
  if (
    neighbor.speedMps >= MAX_STATIONARY_SPEED_MPS ||
    distanceM > GEOFENCE_RADIUS_M
  )
    return [edge, Math.min(distanceM, distanceIntervalM)];

  // With a distance filter, `neighbor.ts` can be minutes away from the moment of the stop.
  const travelMs = Math.min(
    Math.abs(neighbor.ts - edge.ts),
    Math.ceil((1000 * distanceM) / MAX_WALKING_SPEED_MPS),
  );
  return [{ ...neighbor, ts: edge.ts + direction * travelMs }, 0];
}
