import {
  type CoveragePolygon,
  getDistanceM,
  getPathLengthM,
  type LatLon,
  scoreRoute,
} from '@scoring';
import { PointIndex } from '../geometry/point-index';
import { comparePositions } from './positions';
import type { ProgressListener } from './reading/input-file';
import { createSeededRandom } from './seeded-random';

const MIN_ROUTE_LENGTH_M = 2_000;
const MAX_ROUTE_LENGTH_M = 15_000;
const MAX_ATTEMPTS_PER_ROUTE = 20;
const CONCURRENT_REQUEST_COUNT = 8;

/** Roads are rarely more than twice as long as the straight line. */
const MIN_END_DISTANCE_M = MIN_ROUTE_LENGTH_M / 2;

export interface RouteSampleOptions {
  /** The positions from which the routes' ends are drawn. */
  crashes: readonly LatLon[];
  coveragePolygon: CoveragePolygon;
  findRoute: (origin: LatLon, destination: LatLon) => Promise<LatLon[] | null>;
  routeCount: number;
  seed: number;
  onProgress?: ProgressListener;
}

/** Draws reproducible routes of 2 to 15 km that the app would score. */
export async function sampleRoutes(
  options: RouteSampleOptions,
): Promise<LatLon[][]> {
  const { crashes, coveragePolygon, findRoute, routeCount, seed, onProgress } =
    options;
  const drawEnds = createEndSampler(crashes, seed);
  const routes: LatLon[][] = [];
  let attemptCount = 0;
  while (routes.length < routeCount) {
    if (attemptCount >= MAX_ATTEMPTS_PER_ROUTE * routeCount) {
      throw new Error(
        `${attemptCount} attempts gave ${routes.length} of ${routeCount} covered routes of ${MIN_ROUTE_LENGTH_M} to ${MAX_ROUTE_LENGTH_M} m; import the roads of the whole area or pass --e-ref`,
      );
    }
    onProgress?.(`Sampling routes: ${routes.length} of ${routeCount}`);
    const candidates = await Promise.all(
      Array.from({ length: CONCURRENT_REQUEST_COUNT }, drawEnds).map(
        async (ends) => ends && findRoute(...ends),
      ),
    );
    attemptCount += CONCURRENT_REQUEST_COUNT;
    for (const route of candidates) {
      if (route && isSampleRoute(route, coveragePolygon)) routes.push(route);
    }
  }
  return routes.slice(0, routeCount);
}

function createEndSampler(
  crashes: readonly LatLon[],
  seed: number,
): () => [LatLon, LatLon] | null {
  const positions = crashes.toSorted(comparePositions);
  const index = new PointIndex(positions);
  const getRandom = createSeededRandom(seed);
  const drawPoint = (points: readonly LatLon[]): LatLon =>
    points[Math.floor(getRandom() * points.length)];
  return () => {
    const origin = drawPoint(positions);
    const destination = drawPoint(index.listWithin(origin, MAX_ROUTE_LENGTH_M));
    return getDistanceM(origin, destination) < MIN_END_DISTANCE_M
      ? null
      : [origin, destination];
  };
}

function isSampleRoute(
  route: LatLon[],
  coveragePolygon: CoveragePolygon,
): boolean {
  const lengthM = getPathLengthM(route);
  if (lengthM < MIN_ROUTE_LENGTH_M || lengthM > MAX_ROUTE_LENGTH_M)
    return false;
  const area = { regionCode: '', eRef: 1, coveragePolygon, hotspots: [] };
  return scoreRoute(route, [area]).status === 'scored';
}
