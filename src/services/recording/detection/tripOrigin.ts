import { getDistanceM, type LatLon, type TrackPoint } from '@scoring';

import { getDriveMode, type Drive } from './drive';
import { isAccurate } from './fixFilter';
import {
  DRIVING_SPEED_MPS,
  GEOFENCE_RADIUS_M,
  MAX_CAR_SPEED_MPS,
  MAX_GEOFENCE_LATENCY_MS,
  MAX_WALKING_SPEED_MPS,
  SAMPLING_BY_MODE,
} from './thresholds';

/**
 * `MAX_UNOBSERVED_WALK_M` is the maximum distance that the user can walk from `parkedFix` before
 * GPS starts.
 */
const MAX_UNOBSERVED_WALK_M =
  GEOFENCE_RADIUS_M + (MAX_WALKING_SPEED_MPS * MAX_GEOFENCE_LATENCY_MS) / 1000;
/** `MAX_SPEED_ACQUISITION_MS` allows for the first fixes, which often have no `speedMps`. */
const MAX_SPEED_ACQUISITION_MS = 10_000;
/**
 * A displacement above `MAX_QUEUE_LENGTH_M` at walking speed between the first position and the
 * departure is classified as a walk.
 */
const MAX_QUEUE_LENGTH_M = 100;

/**
 * Returns the position at which the car was parked, as the first point of the trip, or null when
 * the car cannot be shown to have come from there. `first` is the drive's first accurate position.
 * `buildTrackPath` identifies the result by `accuracyM: 0` and `bearingDeg: null`.
 */
export function findOrigin(
  drive: Drive,
  first: TrackPoint,
  departure: TrackPoint,
): TrackPoint | null {
  const { parkedFix, progress } = drive;
  if (!parkedFix || !isAccurate(parkedFix)) return null;

  const position = selectParkedPosition(drive, parkedFix, departure);
  const distanceM = getDistanceM(position, departure);
  const sampling = SAMPLING_BY_MODE[getDriveMode(drive, departure.ts)];
  if (
    distanceM < sampling.distanceM ||
    mayHaveWalked(drive, position, first, departure)
  )
    return null;

  const exitTravelMs = (1000 * GEOFENCE_RADIUS_M) / DRIVING_SPEED_MPS;
  const earliestTs = Math.max(
    parkedFix.ts,
    (progress.firstFix ?? first).ts - MAX_GEOFENCE_LATENCY_MS - exitTravelMs,
  );
  const availableMs = departure.ts - earliestTs;
  if (1000 * distanceM > MAX_CAR_SPEED_MPS * availableMs) return null;

  const travelMs =
    (1000 * distanceM) / Math.max(departure.speedMps, DRIVING_SPEED_MPS);
  return {
    lat: position.lat,
    lon: position.lon,
    ts:
      departure.ts -
      Math.round(
        Math.max(Math.min(travelMs, availableMs), sampling.intervalMs),
      ),
    accuracyM: 0,
    speedMps: 0,
    bearingDeg: null,
  };
}

/**
 * Returns `carPosition` when it is within walking distance of `parkedFix` and shortens the gap to
 * the first position.
 */
function selectParkedPosition(
  { carPosition }: Drive,
  parkedFix: LatLon,
  departure: TrackPoint,
): LatLon {
  return carPosition &&
    getDistanceM(carPosition, parkedFix) <= MAX_UNOBSERVED_WALK_M &&
    getDistanceM(carPosition, departure) < getDistanceM(parkedFix, departure)
    ? carPosition
    : parkedFix;
}

function mayHaveWalked(
  { carPosition }: Drive,
  parkedPosition: LatLon,
  first: TrackPoint,
  departure: TrackPoint,
): boolean {
  const slowDistanceM = getDistanceM(first, departure);
  if (slowDistanceM > MAX_QUEUE_LENGTH_M) return true;
  const wasInVehicle =
    first.speedMps >= MAX_WALKING_SPEED_MPS ||
    departure.ts - first.ts <= MAX_SPEED_ACQUISITION_MS ||
    (carPosition &&
      getDistanceM(carPosition, parkedPosition) <= GEOFENCE_RADIUS_M);
  // When `wasInVehicle` is false, the device may have been moving toward `parkedPosition` at
  // walking speed.
  return (
    !wasInVehicle &&
    getDistanceM(parkedPosition, first) <= MAX_UNOBSERVED_WALK_M
  );
}
