import type { RegionCode } from '@rules/regions';
import {
  getDistanceM,
  getPolygonBounds,
  isPointCovered,
  type LatLon,
} from '@scoring';
import { PointIndex } from '../../geometry/point-index';
import { listRegionTerritories } from './region-boundary';
import type { Territory } from './territories';

const GRID_SIZE = 40;
const MIN_SPANNED_SHARE = 0.5;

/**
 * `RADIUS_SHARE` is the search radius as a share of the territory's diagonal: 50 km in Nevada, 10
 * km in Connecticut.
 */
const RADIUS_SHARE = 0.05;

/** Throws when `crashes` span less than `MIN_SPANNED_SHARE` of the state or of a British nation. */
export function assertCrashesSpanRegion(
  crashes: readonly LatLon[],
  regionCode: RegionCode,
): void {
  const index = new PointIndex(crashes);
  for (const territory of listRegionTerritories(regionCode)) {
    const share = measureSpannedShare(index, territory);
    if (share >= MIN_SPANNED_SHARE) continue;
    throw new Error(
      `--coverage region is rejected: the crashes span only ${Math.round(100 * share)}% of ${territory.name}; use --coverage hull or a GeoJSON file`,
    );
  }
}

/** Returns the share of the grid points in `polygon` that are near a crash in `index`. */
function measureSpannedShare(
  index: PointIndex<LatLon>,
  { polygon }: Territory,
): number {
  const { west, south, east, north } = getPolygonBounds(polygon);
  const radiusM =
    RADIUS_SHARE *
    getDistanceM({ lat: south, lon: west }, { lat: north, lon: east });
  const fractions = Array.from(
    { length: GRID_SIZE },
    (_, step) => (step + 0.5) / GRID_SIZE,
  );
  const gridPoints = fractions
    .flatMap((row) =>
      fractions.map((column) => ({
        lat: south + row * (north - south),
        lon: west + column * (east - west),
      })),
    )
    .filter((point) => isPointCovered(point, polygon));
  const spannedPoints = gridPoints.filter(
    (point) => index.listWithin(point, radiusM).length > 0,
  );
  return spannedPoints.length / gridPoints.length;
}
