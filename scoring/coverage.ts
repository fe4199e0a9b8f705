import { getPointAtOffset, type MeasuredPath } from './path';
import { PolygonIndex } from './PolygonIndex';
import type { CoveragePolygon, LatLon } from './types';

interface CoveredArea {
  coveragePolygon: CoveragePolygon;
}

interface RegionShare<Region> {
  region: Region;
  lengthM: number;
}

/** Keyed by object identity, so a `CoveragePolygon` must not be mutated. */
const polygonIndexes = new WeakMap<CoveragePolygon, PolygonIndex>();

export function isPointCovered(
  point: LatLon,
  polygon: CoveragePolygon,
): boolean {
  return getPolygonIndex(polygon).containsPoint(point);
}

export function getCoveredLengthM(
  path: MeasuredPath,
  coveragePolygon: CoveragePolygon,
): number {
  const shares = measureRegionShares(path, [{ coveragePolygon }]);
  return shares.length > 0 ? shares[0].lengthM : 0;
}

/**
 * The path's length inside each region that it enters, longest first. Where
 * polygons overlap, the length counts once, for the earlier region.
 */
export function measureRegionShares<Region extends CoveredArea>(
  path: MeasuredPath,
  regions: readonly Region[],
): RegionShare<Region>[] {
  const indexes = regions.map((region) =>
    getPolygonIndex(region.coveragePolygon),
  );
  const boundariesM = indexes
    .flatMap((index) => index.listCrossingOffsetsM(path))
    .concat(0, path.lengthM)
    .sort((a, b) => a - b);

  // Coverage is constant between consecutive crossings, so each range is classified by its midpoint.
  const shares = regions.map((region) => ({ region, lengthM: 0 }));
  for (let index = 1; index < boundariesM.length; index++) {
    const lengthM = boundariesM[index] - boundariesM[index - 1];
    if (lengthM === 0) continue;
    const midpoint = getPointAtOffset(path, boundariesM[index] - lengthM / 2);
    const regionIndex = indexes.findIndex((polygonIndex) =>
      polygonIndex.containsPoint(midpoint),
    );
    if (regionIndex >= 0) shares[regionIndex].lengthM += lengthM;
  }
  return shares
    .filter(({ lengthM }) => lengthM > 0)
    .sort((a, b) => b.lengthM - a.lengthM);
}

function getPolygonIndex(polygon: CoveragePolygon): PolygonIndex {
  let index = polygonIndexes.get(polygon);
  if (!index) {
    index = new PolygonIndex(polygon);
    polygonIndexes.set(polygon, index);
  }
  return index;
}
