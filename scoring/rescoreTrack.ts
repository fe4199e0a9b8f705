import { getTotalWeight } from './formula';
import { listDistinctPasses } from './matching';
import { scoreTrack } from './track';
import type {
  CoveragePolygon,
  ScoredTrack,
  TrackPoint,
  TrackScore,
} from './types';

const WORLD_POLYGON: CoveragePolygon = {
  type: 'MultiPolygon',
  coordinates: [
    [
      [
        [-180, -90],
        [180, -90],
        [180, 90],
        [-180, 90],
      ],
    ],
  ],
};

/**
 * Applies the current formula to the hotspot copies and `eRef` in `previous`, so
 * the result is independent of the current dataset. The coverage shares are kept.
 */
export function rescoreTrack(
  trackPoints: readonly TrackPoint[],
  previous: ScoredTrack,
): TrackScore {
  const hotspots = listDistinctPasses(previous.passes).map(
    ({ hotspot }) => hotspot,
  );
  const regionCodes = new Set([
    previous.regionCode,
    ...hotspots.map(({ regionCode }) => regionCode),
  ]);
  const regions = [...regionCodes].map((regionCode) => ({
    regionCode,
    eRef:
      regionCode === previous.regionCode
        ? previous.eRef
        : getSecondaryERef(previous),
    coveragePolygon: WORLD_POLYGON,
    hotspots: hotspots.filter((hotspot) => hotspot.regionCode === regionCode),
  }));
  const { coveredShare, motorwayShare } = previous;
  return { ...scoreTrack(trackPoints, regions), coveredShare, motorwayShare };
}

/**
 * Solves the score formula for the `eRef` of the regions other than `regionCode`, which a result
 * does not store. The solution is exact for one such region, and a weighted mean for several.
 */
function getSecondaryERef(previous: ScoredTrack): number {
  const { eRef, exposure, passes, regionCode, relativeExposure, totalWeight } =
    previous;
  const secondaryWeight = getTotalWeight(
    passes.filter(({ hotspot }) => hotspot.regionCode !== regionCode),
  );
  if (secondaryWeight === 0) return eRef;
  const relativeWeight = (relativeExposure * totalWeight) / exposure;
  return (
    secondaryWeight / (relativeWeight - (totalWeight - secondaryWeight) / eRef)
  );
}
