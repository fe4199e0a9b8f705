import { expandBounds, getBounds, type LatLon } from '@scoring';

import type { MapCamera } from '@/platform/map';

/** `MARGIN_M` gives the bounds of a single point a nonzero size. */
const MARGIN_M = 170;

/** Returns a camera that fits `points`, which must not be empty. */
export function createFitCamera(points: LatLon[]): MapCamera {
  return { kind: 'fit', bounds: expandBounds(getBounds(points), MARGIN_M) };
}
