import { getDistanceM, type LatLon } from '@scoring';

import { samplePoints } from '@/utils/samplePoints';

const SAMPLE_COUNT = 40;
/** Routes share their ends, so callouts keep to the middle. */
const END_SAMPLE_COUNT = 7;

function getClearanceM(point: LatLon, obstacles: LatLon[]): number {
  return Math.min(
    ...obstacles.map((obstacle) => getDistanceM(point, obstacle)),
  );
}

/** For each route, a point on it that is far from the other routes and from the earlier callouts. */
export function findCalloutPositions(routes: LatLon[][]): LatLon[] {
  const samples = routes.map((route) => samplePoints(route, SAMPLE_COUNT));
  const positions: LatLon[] = [];
  for (const ownSamples of samples) {
    const otherSamples = samples.filter((other) => other !== ownSamples).flat();
    const occupied = [
      ownSamples[0],
      ownSamples[SAMPLE_COUNT - 1],
      ...positions,
    ];
    const [best] = ownSamples
      .slice(END_SAMPLE_COUNT, -END_SAMPLE_COUNT)
      .map((point) => ({
        point,
        clearanceM:
          getClearanceM(point, occupied) +
          getClearanceM(point, [...occupied, ...otherSamples]),
      }))
      .sort((first, second) => second.clearanceM - first.clearanceM);
    positions.push(best.point);
  }
  return positions;
}
