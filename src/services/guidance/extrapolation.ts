import { getDestinationPoint, getPointAtOffset, type LatLon } from '@scoring';

import { MIN_DRIVING_SPEED_MPS, type CarMotion } from './carMotion';
import { findManeuverIndex, type GuidedRoute } from './GuidedRoute';
import type { RouteProgress } from './routeProgress';

const TUNNEL_SPEED_MPS = 8;
export const MAX_TUNNEL_DURATION_S = 180;
/**
 * Without a route, a straight extrapolation beyond `MAX_STRAIGHT_EXTRAPOLATION_S` would overshoot
 * turns.
 */
const MAX_STRAIGHT_EXTRAPOLATION_S = 5;

/** Extrapolates `progress` to `time`, up to the end of the current maneuver. */
export function predictOffsetM(
  route: GuidedRoute,
  { offsetM, ts, speedMps, targetIndex, deviation }: RouteProgress,
  time: number,
  fixIntervalS: number,
): number {
  if (speedMps < MIN_DRIVING_SPEED_MPS || deviation) return offsetM;
  // A loss of fixes indicates a tunnel at a high speed and a stopped car at a low speed, so
  // `maxElapsedS` depends on the speed.
  const maxElapsedS =
    speedMps >= TUNNEL_SPEED_MPS ? MAX_TUNNEL_DURATION_S : fixIntervalS;
  const elapsedS = Math.min(maxElapsedS, Math.max(0, (time - ts) / 1000));
  const { endOffsetM } =
    route.maneuvers[findManeuverIndex(route, offsetM, targetIndex)];
  return Math.max(
    offsetM,
    Math.min(offsetM + speedMps * elapsedS, endOffsetM - 1, route.path.lengthM),
  );
}

/** Returns the car's estimated position at `time`, and its route offset while it follows `route`. */
export function predictPosition(
  progress: RouteProgress,
  { fix, headingDeg, speedMps, fixIntervalS }: CarMotion,
  route: GuidedRoute | null,
  time: number,
): { position: LatLon; offsetM: number | null } {
  const isFollowing =
    progress.status === 'onRoute' ||
    (progress.status === 'atStop' && !progress.deviation);
  if (route && isFollowing) {
    const offsetM = predictOffsetM(route, progress, time, fixIntervalS);
    return { position: getPointAtOffset(route.path, offsetM), offsetM };
  }
  const elapsedS = Math.min(
    Math.max(0, time - fix.ts) / 1000,
    fixIntervalS,
    MAX_STRAIGHT_EXTRAPOLATION_S,
  );
  const travelM =
    headingDeg !== null && speedMps >= MIN_DRIVING_SPEED_MPS
      ? speedMps * elapsedS
      : 0;
  return {
    position: getDestinationPoint(fix, headingDeg ?? 0, travelM),
    offsetM: null,
  };
}
