import {
  type CoveragePolygon,
  getDistanceM,
  getPathLengthM,
  type Hotspot,
  type LatLon,
  listWindowExposures,
  MATCH_RADIUS_M,
  scoreRoute,
} from '../../../scoring';
import { getBounds } from '../regions/bounds';
import { PointIndex } from './point-index';
import type { ProgressListener } from './reading/input-file';
import { createSeededRandom } from './seeded-random';

const SAMPLE_ROUTE_COUNT = 500;
const MIN_ROUTE_LENGTH_M = 2_000;
const MAX_ROUTE_LENGTH_M = 15_000;
const REFERENCE_PERCENTILE = 0.95;
const MAX_ATTEMPT_COUNT = 20 * SAMPLE_ROUTE_COUNT;
const CONCURRENT_REQUEST_COUNT = 8;
const RANDOM_SEED = 1;

/** Roads are rarely more than twice as long as the straight line. */
const MIN_END_DISTANCE_M = MIN_ROUTE_LENGTH_M / 2;

interface CalibrationInput {
  /** The positions from which the routes' ends are drawn. */
  crashes: readonly LatLon[];
  hotspots: Hotspot[];
  coveragePolygon: CoveragePolygon;
  findRoute: (origin: LatLon, destination: LatLon) => Promise<LatLon[] | null>;
  onProgress?: ProgressListener;
}

/**
 * The 95th percentile of the exposure of 1 km windows along seeded sample routes. Only routes
 * that the app would score are sampled, because windows without data would lower the result.
 */
export async function calibrateERef(input: CalibrationInput): Promise<number> {
  const hotspotIndex = new PointIndex(input.hotspots);
  const routes = await sampleRoutes(input);
  const exposures = routes
    .flatMap((route) =>
      listWindowExposures(
        route,
        hotspotIndex.listNearBounds(getBounds(route), 2 * MATCH_RADIUS_M),
      ),
    )
    .sort((a, b) => a - b);
  const eRef = Number(
    exposures[Math.ceil(REFERENCE_PERCENTILE * exposures.length) - 1].toFixed(
      3,
    ),
  );
  if (eRef === 0) {
    throw new Error(
      'cannot calibrate eRef: under 5% of the sampled windows pass a hotspot; pass --e-ref',
    );
  }
  return eRef;
}

async function sampleRoutes(input: CalibrationInput): Promise<LatLon[][]> {
  const drawEnds = createEndSampler(input.crashes);
  const routes: LatLon[][] = [];
  for (
    let attemptCount = 0;
    attemptCount < MAX_ATTEMPT_COUNT;
    attemptCount += CONCURRENT_REQUEST_COUNT
  ) {
    const candidates = await Promise.all(
      Array.from({ length: CONCURRENT_REQUEST_COUNT }, async () => {
        const ends = drawEnds();
        return ends && input.findRoute(...ends);
      }),
    );
    for (const route of candidates) {
      if (route && isSampleRoute(route, input.coveragePolygon))
        routes.push(route);
    }
    if (routes.length >= SAMPLE_ROUTE_COUNT)
      return routes.slice(0, SAMPLE_ROUTE_COUNT);
    input.onProgress?.(
      `Calibrating eRef: ${routes.length} of ${SAMPLE_ROUTE_COUNT} routes`,
    );
  }
  throw new Error(
    `cannot calibrate eRef: ${MAX_ATTEMPT_COUNT} attempts gave ${routes.length} of ${SAMPLE_ROUTE_COUNT} covered routes of ${MIN_ROUTE_LENGTH_M} to ${MAX_ROUTE_LENGTH_M} m; import the roads of the whole area or pass --e-ref`,
  );
}

function createEndSampler(
  crashes: readonly LatLon[],
): () => [LatLon, LatLon] | null {
  const index = new PointIndex(crashes);
  const getRandom = createSeededRandom(RANDOM_SEED);
  const drawPoint = (points: readonly LatLon[]): LatLon =>
    points[Math.floor(getRandom() * points.length)];
  return () => {
    const origin = drawPoint(crashes);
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
