import { type Hotspot, MATCH_RADIUS_M } from '@scoring';
import type { Crash } from '../crash-import/crash';
import { PointIndex } from '../geometry/point-index';

/**
 * Returns the share of the fatal and serious `testPeriodCrashes` that lie at the `hotspotShare` of
 * hotspots with the highest `weight`.
 */
export function measureConcentration(
  hotspots: Hotspot[],
  testPeriodCrashes: Crash[],
  hotspotShare: number,
): number {
  const heaviestHotspots = hotspots
    .toSorted(
      (left, right) =>
        right.weight - left.weight || left.id.localeCompare(right.id),
    )
    .slice(0, Math.round(hotspots.length * hotspotShare));
  const hotspotIndex = new PointIndex(heaviestHotspots);
  const severeCrashes = testPeriodCrashes.filter(
    ({ severity }) => severity !== 'slight',
  );
  const matchedCrashes = severeCrashes.filter(
    (crash) => hotspotIndex.listWithin(crash, MATCH_RADIUS_M).length > 0,
  );
  return matchedCrashes.length / Math.max(1, severeCrashes.length);
}
