import type { RouteOption } from '@/services/planning/RoutingService';
import { decodePolyline } from '@rules/polyline';
import {
  getDestinationPoint,
  getPathLengthM,
  slicePath,
  type TrackPoint,
} from '@scoring';

import type { SeededRandom } from '../sampleData/SeededRandom';
import { GpsTrace } from '../simulator/GpsTrace';

/** `FIX_INTERVAL_S` equals the time interval of the `balanced` tracking mode. */
const FIX_INTERVAL_S = 5;
const MAX_POSITION_ERROR_M = 2;
/**
 * The simulated car stops after each `BLOCK_LENGTH_M`, which it drives at `MIN_CRUISING_SPEED_MPS`
 * or more.
 */
const BLOCK_LENGTH_M = 500;
const MIN_CRUISING_SPEED_MPS = 11;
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
  const cruisingSpeedMps = Math.max(speedMps, MIN_CRUISING_SPEED_MPS);
  const waitS = BLOCK_LENGTH_M / speedMps - BLOCK_LENGTH_M / cruisingSpeedMps;
  const trace = new GpsTrace(routePoints[0], startedAt);
  const lengthM = getPathLengthM(routePoints);
  for (let offsetM = 0; offsetM < lengthM; offsetM += BLOCK_LENGTH_M) {
    trace
      .followPath(
        slicePath(routePoints, offsetM, offsetM + BLOCK_LENGTH_M),
        cruisingSpeedMps * KMH_PER_MPS,
      )
      .loseSignal(Math.round(waitS));
  }

  return trace.fixes
    .filter((_, index) => index % FIX_INTERVAL_S === 0)
    .map((fix) => ({
      ...fix,
      ...getDestinationPoint(
        fix,
        random.getNumber(0, 360),
        random.getNumber(0, MAX_POSITION_ERROR_M),
      ),
      speedMps: cruisingSpeedMps,
    }));
}
