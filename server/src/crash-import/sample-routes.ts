import {
  type CoveragePolygon,
  getDistanceM,
  getPathLengthM,
  type LatLon,
  scoreRoute,
} from '@scoring';
import type { ProgressListener } from '../file-import/progress';
import { PointIndex } from '../geometry/point-index';
import { comparePositions } from './positions';
import { createSeededRandom } from './seeded-random';

const MIN_ROUTE_LENGTH_M = 2_000;
const MAX_ROUTE_LENGTH_M = 15_000;
const MAX_ATTEMPTS_PER_ROUTE = 20;
const CONCURRENT_REQUEST_COUNT = 8;

/** A route is rarely over twice the straight-line distance, so closer endpoints cannot reach `MIN_ROUTE_LENGTH_M`. */
const MIN_ENDPOINT_DISTANCE_M = MIN_ROUTE_LENGTH_M / 2;

export interface RouteSampleOptions {
  /** `crashes` holds the positions from which route endpoints are sampled. */
  crashes: readonly LatLon[];
  coveragePolygon: CoveragePolygon;
  findRoute: (origin: LatLon, destination: LatLon) => Promise<LatLon[] | null>;
  routeCount: number;
  seed: number;
  onProgress?: ProgressListener;
}

/** Samples `routeCount` scorable routes of 2 to 15 km, deterministically for a given `seed`. */
export async function sampleRoutes(
  options: RouteSampleOptions,
): Promise<LatLon[][]> {
  const { crashes, coveragePolygon, findRoute, routeCount, seed, onProgress } =
    options;
  const sampleEndpoints = createEndpointSampler(crashes, seed);
  const routes: LatLon[][] = [];
  let attemptCount = 0;
  while (routes.length < routeCount) {
    if (attemptCount >= MAX_ATTEMPTS_PER_ROUTE * routeCount) {
      throw new Error(
        `${attemptCount} attempts produced ${routes.length} of ${routeCount} covered routes of ${MIN_ROUTE_LENGTH_M} to ${MAX_ROUTE_LENGTH_M} m; import the roads of the whole area or pass --e-ref`,
      );
    }
    onProgress?.(`Sampling routes: ${routes.length} of ${routeCount}`);
    const candidates = await Promise.all(
      Array.from({ length: CONCURRENT_REQUEST_COUNT }, sampleEndpoints).map(
        async (endpoints) => endpoints && findRoute(...endpoints),
      ),
    );
    attemptCount += CONCURRENT_REQUEST_COUNT;
    for (const route of candidates) {
      if (route && isSampleRoute(route, coveragePolygon)) routes.push(route);
    }
  }
  return routes.slice(0, routeCount);
}

function createEndpointSampler(
  crashes: readonly LatLon[],
  seed: number,
): () => [LatLon, LatLon] | null {
  const positions = crashes.toSorted(comparePositions);
  const index = new PointIndex(positions);
  const getRandom = createSeededRandom(seed);
  const samplePoint = (points: readonly LatLon[]): LatLon =>
    points[Math.floor(getRandom() * points.length)];
  return () => {
    const origin = samplePoint(positions);
    const destination = samplePoint(
      index.listWithin(origin, MAX_ROUTE_LENGTH_M),
    );
    return getDistanceM(origin, destination) < MIN_ENDPOINT_DISTANCE_M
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
