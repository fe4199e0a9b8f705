import { GEOFENCE_RADIUS_M } from '@/services/recording/detection/thresholds';

import type { GpsTrace } from './GpsTrace';

const SPEED_KMH = 20;
const STOP_DURATION_S = 5 * 60;

/** Appends to `trace` 70 s at `SPEED_KMH`, counted from the geofence exit, and 5 minutes at 0 km/h. */
export function scriptAcceptanceCheck4(trace: GpsTrace): GpsTrace {
  return trace
    .moveStraight(GEOFENCE_RADIUS_M + (70 * SPEED_KMH) / 3.6, SPEED_KMH)
    .stayParked(STOP_DURATION_S);
}

/** Appends to `trace` 300 m at `SPEED_KMH` and 5 minutes at 0 km/h. */
export function scriptAcceptanceCheck5(trace: GpsTrace): GpsTrace {
  return trace.moveStraight(300, SPEED_KMH).stayParked(STOP_DURATION_S);
}
