import {
  getBounds,
  type Hotspot,
  listWindowExposures,
  MATCH_RADIUS_M,
} from '@scoring';
import { PointIndex } from '../geometry/point-index';
import { type RouteSampleOptions, sampleRoutes } from './sample-routes';

const SAMPLE_ROUTE_COUNT = 500;
const SAMPLE_SEED = 1;
const REFERENCE_PERCENTILE = 0.95;
const E_REF_DECIMALS = 3;

/**
 * Returns the 95th percentile of exposure over the 1 km windows of `SAMPLE_ROUTE_COUNT` routes.
 * Endpoints are sampled uniformly from `hotspots`, regardless of their crash counts.
 */
export async function calibrateERef(
  hotspots: Hotspot[],
  options: Pick<
    RouteSampleOptions,
    'coveragePolygon' | 'findRoute' | 'onProgress'
  >,
): Promise<number> {
  const routes = await sampleRoutes({
    ...options,
    crashes: hotspots,
    routeCount: SAMPLE_ROUTE_COUNT,
    seed: SAMPLE_SEED,
  });
  const index = new PointIndex(hotspots);
  const exposures = routes
    .flatMap((route) =>
      listWindowExposures(
        route,
        index.listNearBounds(getBounds(route), 2 * MATCH_RADIUS_M),
      ),
    )
    .sort((a, b) => a - b);
  const percentile =
    exposures[Math.ceil(REFERENCE_PERCENTILE * exposures.length) - 1];
  if (percentile === 0) {
    throw new Error(
      'cannot calibrate eRef: under 5% of the sampled windows pass a hotspot; pass --e-ref',
    );
  }
  return Number(percentile.toFixed(E_REF_DECIMALS));
}
