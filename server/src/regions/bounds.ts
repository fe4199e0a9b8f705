import type { LatLon } from '../../../scoring';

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
