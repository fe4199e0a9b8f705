import {
  convertPosition,
  getMetersPerLonDegree,
  METERS_PER_DEGREE,
} from './geodesy';
import type { Bounds, CoveragePolygon, LatLon } from './types';

export function getBounds(points: readonly LatLon[]): Bounds {
  const bounds = { south: 90, west: 180, north: -90, east: -180 };
  for (const { lat, lon } of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

export function getPolygonBounds({ coordinates }: CoveragePolygon): Bounds {
  return getBounds(
    coordinates.flatMap(([shell]) => shell.map(convertPosition)),
  );
}

export function getBoundsCenter(points: readonly LatLon[]): LatLon {
  const { south, west, north, east } = getBounds(points);
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/** Extends each of `south`, `west`, `north` and `east` by at least `marginM`. */
export function expandBounds(
  { south, west, north, east }: Bounds,
  marginM: number,
): Bounds {
  const latMarginDeg = marginM / METERS_PER_DEGREE;
  const lonMarginDeg = marginM / getMetersPerLonDegree(Math.max(north, -south));
  return {
    south: south - latMarginDeg,
    west: west - lonMarginDeg,
    north: north + latMarginDeg,
    east: east + lonMarginDeg,
  };
}

export function hasOverlap(a: Bounds, b: Bounds): boolean {
  return (
    a.south <= b.north &&
    a.north >= b.south &&
    a.west <= b.east &&
    a.east >= b.west
  );
}

export function isInBounds(
  { lat, lon }: LatLon,
  { south, west, north, east }: Bounds,
): boolean {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}
