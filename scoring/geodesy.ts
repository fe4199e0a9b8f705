import type { LatLon } from './types';

const { asin, atan2, cos, sin, sqrt } = Math;

/** `EARTH_RADIUS_M` is the IUGG mean radius. All distances are great-circle distances on this sphere. */
const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
export const METERS_PER_KM = 1000;

/** Returns the length of one degree of longitude at latitude `lat`. */
export function getMetersPerLonDegree(lat: number): number {
  return METERS_PER_DEGREE * cos(lat * RADIANS_PER_DEGREE);
}

/** `Vertex` is a point with its Earth-centered Cartesian coordinates, in meters. */
export interface Vertex extends LatLon {
  x: number;
  y: number;
  z: number;
  /** `offsetM` is the distance along the `MeasuredPath` from its first vertex. */
  offsetM: number;
}

/** Converts a GeoJSON position, `[lon, lat]`. */
export function convertPosition([lon, lat]: number[]): LatLon {
  return { lat, lon };
}

export function createVertex({ lat, lon }: LatLon): Vertex {
  const latRad = lat * RADIANS_PER_DEGREE;
  const lonRad = lon * RADIANS_PER_DEGREE;
  const parallelRadiusM = EARTH_RADIUS_M * cos(latRad);
  return {
    lat,
    lon,
    x: parallelRadiusM * cos(lonRad),
    y: parallelRadiusM * sin(lonRad),
    z: EARTH_RADIUS_M * sin(latRad),
    offsetM: 0,
  };
}

/**
 * Returns the straight-line distance between `from` and `to`. For a 250 m arc it is 2e-8 m shorter
 * than `getDistanceM`.
 */
export function getChordLengthM(from: Vertex, to: Vertex): number {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const dz = to.z - from.z;
  return sqrt(dx * dx + dy * dy + dz * dz);
}

export function getDistanceM(from: LatLon, to: LatLon): number {
  const diameterM = 2 * EARTH_RADIUS_M;
  const chordLengthM = getChordLengthM(createVertex(from), createVertex(to));
  return diameterM * asin(Math.min(1, chordLengthM / diameterM));
}

/** Returns the initial bearing from `from` to `to`, clockwise from north, from 0 up to 360. */
export function getBearingDeg(from: LatLon, to: LatLon): number {
  const fromLatRad = from.lat * RADIANS_PER_DEGREE;
  const toLatRad = to.lat * RADIANS_PER_DEGREE;
  const deltaLonRad = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = sin(deltaLonRad) * cos(toLatRad);
  const north =
    cos(fromLatRad) * sin(toLatRad) -
    sin(fromLatRad) * cos(toLatRad) * cos(deltaLonRad);
  return (atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns the signed rotation from `fromDeg` to `toDeg`, from -180 up to 180; clockwise is positive. */
export function getTurnDeg(fromDeg: number, toDeg: number): number {
  return ((((toDeg - fromDeg) % 360) + 540) % 360) - 180;
}

/**
 * Returns the angle between two undirected lines with the bearings `firstDeg` and `secondDeg`, from
 * 0 to 90.
 */
export function getAxisAngleDeg(firstDeg: number, secondDeg: number): number {
  return 90 - Math.abs(90 - Math.abs(getTurnDeg(firstDeg, secondDeg)));
}

export function getDestinationPoint(
  origin: LatLon,
  bearingDeg: number,
  distanceM: number,
): LatLon {
  const angleRad = distanceM / EARTH_RADIUS_M;
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  const sinOriginLat = sin(origin.lat * RADIANS_PER_DEGREE);
  const cosOriginLat = cos(origin.lat * RADIANS_PER_DEGREE);
  const sinLat =
    sinOriginLat * cos(angleRad) +
    cosOriginLat * sin(angleRad) * cos(bearingRad);
  const deltaLonRad = atan2(
    sin(bearingRad) * sin(angleRad) * cosOriginLat,
    cos(angleRad) - sinOriginLat * sinLat,
  );
  const lon = origin.lon + deltaLonRad / RADIANS_PER_DEGREE;
  return {
    lat: asin(Math.max(-1, Math.min(1, sinLat))) / RADIANS_PER_DEGREE,
    lon: Math.abs(lon) > 180 ? lon - Math.sign(lon) * 360 : lon,
  };
}

/** Returns the point at `fraction` (0 to 1) of the great-circle arc between the two points. */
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
