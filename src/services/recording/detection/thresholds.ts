import type { TrackingMode } from '@rules/account';

const MPS_PER_KMH = 1 / 3.6;
const MINUTE_MS = 60_000;

export interface Sampling {
  intervalMs: number;
  distanceM: number;
}

export const SAMPLING_BY_MODE: Record<TrackingMode, Sampling> = {
  high: { intervalMs: 1_000, distanceM: 5 },
  balanced: { intervalMs: 5_000, distanceM: 25 },
  saver: { intervalMs: 15_000, distanceM: 100 },
};

export const LOW_BATTERY_LEVEL = 0.15;
/**
 * `RECHARGED_BATTERY_LEVEL` exceeds `LOW_BATTERY_LEVEL` to provide hysteresis for a fluctuating
 * battery level.
 */
export const RECHARGED_BATTERY_LEVEL = 0.2;

export const GEOFENCE_RADIUS_M = 150;
/** Android reports an exit up to `MAX_GEOFENCE_LATENCY_MS` late after a long stop. */
export const MAX_GEOFENCE_LATENCY_MS = 6 * MINUTE_MS;

/** A fix with an `accuracyM` above `MAX_POINT_ACCURACY_M` is not stored as a track point. */
export const MAX_POINT_ACCURACY_M = 50;
/** A fix with an `accuracyM` above `MAX_FIX_ACCURACY_M` is also excluded from movement detection. */
export const MAX_FIX_ACCURACY_M = 200;

export const MOVING_SPEED_MPS = 5 * MPS_PER_KMH;
export const MAX_WALKING_SPEED_MPS = 8 * MPS_PER_KMH;
export const DRIVING_SPEED_MPS = 15 * MPS_PER_KMH;
export const MOTORIZED_SPEED_MPS = 30 * MPS_PER_KMH;
export const MAX_CAR_SPEED_MPS = 160 * MPS_PER_KMH;
/**
 * A displacement faster than `MAX_GROUND_SPEED_MPS` is an outlier, unless the adjacent fixes show
 * the same speed.
 */
export const MAX_GROUND_SPEED_MPS = 300 * MPS_PER_KMH;
export const MAX_AIR_SPEED_MPS = 1_300 * MPS_PER_KMH;

export const CONFIRMING_DURATION_MS = MINUTE_MS;
export const CONFIRMING_DISTANCE_M = 500;
export const CONFIRMING_FIX_COUNT = 3;

export const CONFIRMING_TIMEOUT_MS = 3 * MINUTE_MS;
export const STOP_TIMEOUT_MS = 5 * MINUTE_MS;
export const TUNNEL_TIMEOUT_MS = 15 * MINUTE_MS;
export const MANUAL_STOP_TIMEOUT_MS = 30 * MINUTE_MS;

export const MIN_TRIP_DISTANCE_M = 500;
export const MIN_RECORDING_DURATION_MS = 2 * MINUTE_MS;
