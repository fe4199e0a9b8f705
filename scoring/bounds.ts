import type { Bounds, LatLon } from './types';

/** The bounding box of `points`, extended by `marginDeg` on each side. */
export function getBounds(points: readonly LatLon[], marginDeg = 0): Bounds {
  const bounds = { south: 90, west: 180, north: -90, east: -180 };
  for (const { lat, lon } of points) {
    bounds.south = Math.min(bounds.south, lat - marginDeg);
    bounds.north = Math.max(bounds.north, lat + marginDeg);
    bounds.west = Math.min(bounds.west, lon - marginDeg);
    bounds.east = Math.max(bounds.east, lon + marginDeg);
  }
  return bounds;
}

export function hasOverlap(a: Bounds, b: Bounds): boolean {
  return (
    a.south <= b.north &&
    a.north >= b.south &&
    a.west <= b.east &&
    a.east >= b.west
  );
}
