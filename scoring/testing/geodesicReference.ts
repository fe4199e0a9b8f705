import type { LatLon } from '../types';

/**
 * This module is a test oracle based on haversines and cross-track angles. It is independent of
 * `geodesy.ts` and `matching.ts`, which use Cartesian chords and a grid.
 */

const RADIUS_M = 6_371_008.8;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

function getCentralAngle(a: LatLon, b: LatLon): number {
  const haversine =
    Math.sin(toRadians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(toRadians(a.lat)) *
      Math.cos(toRadians(b.lat)) *
      Math.sin(toRadians(b.lon - a.lon) / 2) ** 2;
  return 2 * Math.asin(Math.sqrt(haversine));
}

function getAzimuth(a: LatLon, b: LatLon): number {
  const deltaLon = toRadians(b.lon - a.lon);
  const cosLat = Math.cos(toRadians(b.lat));
  return Math.atan2(
    Math.sin(deltaLon) * cosLat,
    Math.sin(toRadians(b.lat - a.lat)) +
      2 * Math.sin(toRadians(a.lat)) * cosLat * Math.sin(deltaLon / 2) ** 2,
  );
}

function getSegmentAngle(point: LatLon, start: LatLon, end: LatLon): number {
  const pointAngle = getCentralAngle(start, point);
  const turn = getAzimuth(start, point) - getAzimuth(start, end);
  const alongTrack = Math.atan(Math.tan(pointAngle) * Math.cos(turn));
  if (alongTrack <= 0) return pointAngle;
  if (alongTrack >= getCentralAngle(start, end)) {
    return getCentralAngle(end, point);
  }
  return Math.abs(Math.asin(Math.sin(pointAngle) * Math.sin(turn)));
}

/** Returns the distance from `point` to the nearest segment of `route`. */
export function getReferenceDistanceM(
  point: LatLon,
  route: readonly LatLon[],
): number {
  const angles = route
    .slice(1)
    .map((end, index) => getSegmentAngle(point, route[index], end));
  return RADIUS_M * Math.min(...angles);
}

/** Counts the passes of `point` with a state machine over every segment of `route`. */
export function countReferencePasses(
  point: LatLon,
  route: readonly LatLon[],
): number {
  let passCount = 0;
  let isInPass = false;
  route.slice(1).forEach((end, index) => {
    if (
      !isInPass &&
      RADIUS_M * getSegmentAngle(point, route[index], end) <= 30
    ) {
      passCount++;
      isInPass = true;
    }
    if (RADIUS_M * getCentralAngle(point, end) > 100) isInPass = false;
  });
  return passCount;
}

export function getReferenceLengthM(route: readonly LatLon[]): number {
  return route
    .slice(1)
    .reduce(
      (sum, end, index) => sum + RADIUS_M * getCentralAngle(route[index], end),
      0,
    );
}
