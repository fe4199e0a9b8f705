import type { RouteOption } from '@/services/planning/RoutingService';
import { decodePolyline } from '@rules/polyline';
import { getDestinationPoint, type TrackPoint } from '@scoring';

import type { SeededRandom } from '../sampleData/SeededRandom';
import { GpsTrace } from '../simulator/GpsTrace';

/** `FIX_INTERVAL_S` equals the time interval of the `balanced` tracking mode. */
const FIX_INTERVAL_S = 5;
const MAX_POSITION_ERROR_M = 2;
const KMH_PER_MPS = 3.6;

/** Simulates the track points along `route`, at 1.05 to 1.4 times `route.durationS`. */
export function createSeedTrack(
  route: RouteOption,
  startedAt: number,
  random: SeededRandom,
): TrackPoint[] {
  const routePoints = decodePolyline(route.polyline);
  const speedMps =
    route.distanceM / (route.durationS * random.getNumber(1.05, 1.4));
  const { fixes } = new GpsTrace(routePoints[0], startedAt).followPath(
    routePoints,
    speedMps * KMH_PER_MPS,
  );

  return fixes
    .filter((_, index) => index % FIX_INTERVAL_S === 0)
    .map((fix) => ({
      ...fix,
      ...getDestinationPoint(
        fix,
        random.getNumber(0, 360),
        random.getNumber(0, MAX_POSITION_ERROR_M),
      ),
      speedMps,
    }));
}
