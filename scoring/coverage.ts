import { getPointAtOffset, type MeasuredPath } from './path';
import { PolygonIndex } from './PolygonIndex';
import { getRangesLengthM } from './ranges';
import type { CoveragePolygon, LatLon, PathRange, RegionArea } from './types';

/** `polygonIndexes` is keyed by object identity, so a `CoveragePolygon` must not be mutated. */
const polygonIndexes = new WeakMap<CoveragePolygon, PolygonIndex>();

export function isPointCovered(
  point: LatLon,
  polygon: CoveragePolygon,
): boolean {
  return getPolygonIndex(polygon).containsPoint(point);
}

/** Returns the area of the region's data, including the corridors of `omittedMotorways`. */
export function getRegionOutline(region: RegionArea): CoveragePolygon {
  return region.omittedMotorways?.outline ?? region.coveragePolygon;
}

export function getCoveredLengthM(
  path: MeasuredPath,
  polygon: CoveragePolygon,
): number {
  return getRangesLengthM(listRangesByPolygon(path, [polygon])[0]);
}

/**
 * Returns, for each of `polygons`, the ascending ranges of `path` inside it. A range in overlapping
 * polygons is assigned to the first of them.
 */
export function listRangesByPolygon(
  path: MeasuredPath,
  polygons: readonly CoveragePolygon[],
): PathRange[][] {
  const indexes = polygons.map(getPolygonIndex);
  const boundariesM = indexes
    .flatMap((index) => index.listCrossingOffsetsM(path))
    .concat(0, path.lengthM)
    .sort((a, b) => a - b);

  // Coverage is constant between consecutive crossings, so each `PathRange` is classified by its
  // midpoint.
  const rangesByPolygon = polygons.map((): PathRange[] => []);
  for (let index = 1; index < boundariesM.length; index++) {
    const startM = boundariesM[index - 1];
    const endM = boundariesM[index];
    if (startM === endM) continue;
    const midpoint = getPointAtOffset(path, (startM + endM) / 2);
    const polygonIndex = indexes.findIndex((item) =>
      item.containsPoint(midpoint),
    );
    if (polygonIndex >= 0) rangesByPolygon[polygonIndex].push({ startM, endM });
  }
  return rangesByPolygon;
}

function getPolygonIndex(polygon: CoveragePolygon): PolygonIndex {
  let index = polygonIndexes.get(polygon);
  if (!index) {
    index = new PolygonIndex(polygon);
    polygonIndexes.set(polygon, index);
  }
  return index;
}
