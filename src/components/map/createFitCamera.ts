import type { LatLon } from '@scoring';

import type { MapCamera } from '@/platform/map';

/** About 170 m, so that a single point does not zoom the map in fully. */
const MARGIN_DEG = 0.0015;

/** Frames `points`, of which there must be at least one. */
export function createFitCamera(points: LatLon[]): MapCamera {
  const bounds = { south: 90, west: 180, north: -90, east: -180 };
  for (const { lat, lon } of points) {
    bounds.south = Math.min(bounds.south, lat - MARGIN_DEG);
    bounds.north = Math.max(bounds.north, lat + MARGIN_DEG);
    bounds.west = Math.min(bounds.west, lon - MARGIN_DEG);
    bounds.east = Math.max(bounds.east, lon + MARGIN_DEG);
  }
  return { kind: 'fit', bounds };
}
