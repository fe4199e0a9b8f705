import { getBounds, type LatLon } from '@scoring';

import type { MapCamera } from '@/platform/map';

/** About 170 m, so that a single point does not zoom the map in fully. */
const MARGIN_DEG = 0.0015;

/** Frames `points`, of which there must be at least one. */
export function createFitCamera(points: LatLon[]): MapCamera {
  return { kind: 'fit', bounds: getBounds(points, MARGIN_DEG) };
}
