import {
  type Bounds,
  getBounds,
  type LatLon,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '@scoring';

export function getBoundsCenter(points: readonly LatLon[]): LatLon {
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

/** The input syntax of PostgreSQL's `box` type. */
export function formatBox({ west, south, east, north }: Bounds): string {
  return `(${west},${south}),(${east},${north})`;
}
