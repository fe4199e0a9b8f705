import { projectOntoPath, type LatLon } from '@scoring';

import { samplePoints } from '@/utils/samplePoints';

const SAMPLE_COUNT = 20;
const MAX_SAMPLE_DISTANCE_M = 60;
const MIN_MATCHING_SHARE = 0.9;

/** Returns the index of the path in `routes` that `points` follows most closely, or -1 when it follows none. */
export function findFollowedRouteIndex(
  points: LatLon[],
  routes: LatLon[][],
): number {
  const samples = samplePoints(points, SAMPLE_COUNT);
  const matchCounts = routes.map(
    (route) =>
      samples.filter(
        (sample) =>
          projectOntoPath(sample, route).distanceM <= MAX_SAMPLE_DISTANCE_M,
      ).length,
  );
  const maxCount = Math.max(...matchCounts);
  return maxCount >= MIN_MATCHING_SHARE * SAMPLE_COUNT
    ? matchCounts.indexOf(maxCount)
    : -1;
}
