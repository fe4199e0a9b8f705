import {
  expandBounds,
  getAxisAngleDeg,
  getBearingDeg,
  getBounds,
  getDistanceM,
  getPointAtOffset,
  getTurnDeg,
  MATCH_RADIUS_M,
  MAX_AXIS_ANGLE_DEG,
  MOTORWAY_SPEED_MPS,
  RADIANS_PER_DEGREE,
  type Hotspot,
  type LatLon,
} from '@scoring';

import type { CarMotion } from './carMotion';
import { getRouteBearingDeg, type GuidedRoute } from './GuidedRoute';
import { matchRoute } from './matchRoute';

const LOOKAHEAD_S = 25;
const MIN_LOOKAHEAD_M = 250;

/**
 * Without a route, a hotspot is ahead when it is within `CORRIDOR_HALF_WIDTH_M` of the line of
 * travel.
 */
const CORRIDOR_HALF_WIDTH_M = 18;
const MAX_STRAIGHT_TURN_RATE_DEG_PER_S = 8;

export interface HotspotAhead {
  hotspot: Hotspot;
  distanceM: number;
}

/** Returns the `hotspots` on `route` within the lookahead from `offsetM`, nearest first. */
export function listHotspotsOnRoute(
  hotspots: readonly Hotspot[],
  { speedMps }: CarMotion,
  route: GuidedRoute,
  offsetM: number,
): HotspotAhead[] {
  const lookaheadM = getLookaheadM(speedMps);
  const middle = getPointAtOffset(route.path, offsetM + lookaheadM / 2);
  return filterByDistance(hotspots, middle, lookaheadM / 2 + MATCH_RADIUS_M)
    .flatMap((hotspot) => {
      const match = matchRoute(route.path, {
        position: hotspot,
        headingDeg: null,
        startM: offsetM,
        endM: offsetM + lookaheadM,
        maxDistanceM: MATCH_RADIUS_M,
      });
      const isAhead =
        match &&
        match.offsetM > offsetM &&
        !isOnOverpass(
          hotspot,
          getRouteBearingDeg(route, match.offsetM, 1),
          speedMps,
        );
      return isAhead ? [{ hotspot, distanceM: match.offsetM - offsetM }] : [];
    })
    .sort(compareDistance);
}

/** Returns the `hotspots` in the corridor ahead of `position`, nearest first; none during a turn. */
export function listHotspotsInCorridor(
  hotspots: readonly Hotspot[],
  { headingDeg, speedMps, turnRateDegPerS }: CarMotion,
  position: LatLon,
): HotspotAhead[] {
  if (
    headingDeg === null ||
    Math.abs(turnRateDegPerS) > MAX_STRAIGHT_TURN_RATE_DEG_PER_S
  )
    return [];
  const lookaheadM = getLookaheadM(speedMps);
  return filterByDistance(hotspots, position, lookaheadM)
    .flatMap((hotspot) => {
      const distanceM = getDistanceM(position, hotspot);
      const angleRad =
        getTurnDeg(headingDeg, getBearingDeg(position, hotspot)) *
        RADIANS_PER_DEGREE;
      const isAhead =
        distanceM <= lookaheadM &&
        !isOnOverpass(hotspot, headingDeg, speedMps) &&
        Math.cos(angleRad) > 0 &&
        Math.abs(distanceM * Math.sin(angleRad)) <= CORRIDOR_HALF_WIDTH_M;
      return isAhead ? [{ hotspot, distanceM }] : [];
    })
    .sort(compareDistance);
}

/** A car that travels along `motorwayAxisDeg` at `MOTORWAY_SPEED_MPS` is on the motorway above the hotspot's street. */
function isOnOverpass(
  { motorwayAxisDeg }: Hotspot,
  headingDeg: number,
  speedMps: number,
): boolean {
  return (
    motorwayAxisDeg !== undefined &&
    speedMps >= MOTORWAY_SPEED_MPS &&
    getAxisAngleDeg(headingDeg, motorwayAxisDeg) <= MAX_AXIS_ANGLE_DEG
  );
}

function getLookaheadM(speedMps: number): number {
  return Math.max(MIN_LOOKAHEAD_M, speedMps * LOOKAHEAD_S);
}

function filterByDistance(
  hotspots: readonly Hotspot[],
  center: LatLon,
  radiusM: number,
): Hotspot[] {
  const { south, west, north, east } = expandBounds(
    getBounds([center]),
    radiusM,
  );
  return hotspots.filter(
    ({ lat, lon }) =>
      lat >= south && lat <= north && lon >= west && lon <= east,
  );
}

function compareDistance(first: HotspotAhead, second: HotspotAhead): number {
  return first.distanceM - second.distanceM;
}
