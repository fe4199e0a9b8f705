import {
  type LatLon,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '../../../scoring';

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** `points` must not be empty. */
export function getBounds(points: readonly LatLon[]): Bounds {
  const bounds = { west: 180, south: 90, east: -180, north: -90 };
  for (const { lat, lon } of points) {
    bounds.west = Math.min(bounds.west, lon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lon);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export function getCentre(points: readonly LatLon[]): LatLon {
  const { west, south, east, north } = getBounds(points);
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

export function expandBounds(
  { west, south, east, north }: Bounds,
  marginM: number,
): Bounds {
  const marginLat = marginM / METRES_PER_DEGREE;
  const marginLon = marginLat / Math.cos(north * RADIANS_PER_DEGREE);
  return {
    west: west - marginLon,
    south: south - marginLat,
    east: east + marginLon,
    north: north + marginLat,
  };
}

export function hasOverlap(left: Bounds, right: Bounds): boolean {
  return (
    left.west <= right.east &&
    right.west <= left.east &&
    left.south <= right.north &&
    right.south <= left.north
  );
}

/** The input syntax of PostgreSQL's `box` type. */
export function formatBox({ west, south, east, north }: Bounds): string {
  return `(${west},${south}),(${east},${north})`;
}
