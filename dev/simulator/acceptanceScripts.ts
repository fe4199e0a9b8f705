import { GEOFENCE_RADIUS_M } from '@/services/recording/detection/thresholds';

import type { GpsTrace } from './GpsTrace';

const SPEED_KMH = 20;
const STOP_DURATION_S = 5 * 60;

/** 20 km/h for 70 s, counted from the geofence exit, then 0 km/h for 5 minutes. */
export function scriptAcceptanceCheck4(trace: GpsTrace): GpsTrace {
  return trace
    .moveStraight(GEOFENCE_RADIUS_M + (70 * SPEED_KMH) / 3.6, SPEED_KMH)
    .stayParked(STOP_DURATION_S);
}

/** A drive of 0.3 km, left to end by itself. */
export function scriptAcceptanceCheck5(trace: GpsTrace): GpsTrace {
  return trace.moveStraight(300, SPEED_KMH).stayParked(STOP_DURATION_S);
}
