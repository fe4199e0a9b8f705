import type { LatLon } from './types';

/** The IUGG mean radius. All distances are great-circle distances on this sphere. */
const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Earth-centred Cartesian coordinates in metres. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export function convertToVector({ lat, lon }: LatLon): Vector {
  const latRad = lat * RADIANS_PER_DEGREE;
  const lonRad = lon * RADIANS_PER_DEGREE;
  const parallelRadiusM = EARTH_RADIUS_M * Math.cos(latRad);
  return {
    x: parallelRadiusM * Math.cos(lonRad),
    y: parallelRadiusM * Math.sin(lonRad),
    z: EARTH_RADIUS_M * Math.sin(latRad),
  };
}

export function getArcLengthM(from: Vector, to: Vector): number {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const dz = to.z - from.z;
  const halfChordM = Math.sqrt(dx * dx + dy * dy + dz * dz) / 2;
  return (
    2 * EARTH_RADIUS_M * Math.asin(Math.min(1, halfChordM / EARTH_RADIUS_M))
  );
}

export function getDistanceM(from: LatLon, to: LatLon): number {
  return getArcLengthM(convertToVector(from), convertToVector(to));
}

/** The initial bearing, clockwise from north, from 0 up to 360. */
export function getBearingDeg(from: LatLon, to: LatLon): number {
  const fromLatRad = from.lat * RADIANS_PER_DEGREE;
  const toLatRad = to.lat * RADIANS_PER_DEGREE;
  const deltaLonRad = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(deltaLonRad) * Math.cos(toLatRad);
  const north =
    Math.cos(fromLatRad) * Math.sin(toLatRad) -
    Math.sin(fromLatRad) * Math.cos(toLatRad) * Math.cos(deltaLonRad);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The signed rotation between two bearings, from -180 up to 180; clockwise is positive. */
export function getTurnDeg(fromDeg: number, toDeg: number): number {
  return ((((toDeg - fromDeg) % 360) + 540) % 360) - 180;
}

export function getDestinationPoint(
  origin: LatLon,
  bearingDeg: number,
  distanceM: number,
): LatLon {
  const angleRad = distanceM / EARTH_RADIUS_M;
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  const sinOriginLat = Math.sin(origin.lat * RADIANS_PER_DEGREE);
  const cosOriginLat = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const sinLat =
    sinOriginLat * Math.cos(angleRad) +
    cosOriginLat * Math.sin(angleRad) * Math.cos(bearingRad);
  const deltaLonRad = Math.atan2(
    Math.sin(bearingRad) * Math.sin(angleRad) * cosOriginLat,
    Math.cos(angleRad) - sinOriginLat * sinLat,
  );
  const lon = origin.lon + deltaLonRad / RADIANS_PER_DEGREE;
  return {
    lat: Math.asin(Math.max(-1, Math.min(1, sinLat))) / RADIANS_PER_DEGREE,
    lon: Math.abs(lon) > 180 ? lon - Math.sign(lon) * 360 : lon,
  };
}

/** The point at `fraction` (0 to 1) of the great-circle arc. */
export function interpolatePoint(
  from: LatLon,
  to: LatLon,
  fraction: number,
): LatLon {
  return getDestinationPoint(
    from,
    getBearingDeg(from, to),
    getDistanceM(from, to) * fraction,
  );
}
