import type { RouteOption } from '@/services/routing/RoutingService';
import { decodePolyline } from '@/utils/polyline';
import {
  getBearingDeg,
  getDestinationPoint,
  getPathLengthM,
  getPointAtOffset,
  measurePath,
  type TrackPoint,
} from '@scoring';

import type { SeededRandom } from '../sampleData/SeededRandom';

/** The time interval of the Balanced tracking mode. */
const FIX_INTERVAL_S = 5;
const POSITION_ERROR_M = 2;

/** The points that a phone would have stored on `route`, in somewhat slower traffic than estimated. */
export function createSeedTrack(
  route: RouteOption,
  startedAt: number,
  random: SeededRandom,
): TrackPoint[] {
  const routePoints = decodePolyline(route.polyline);
  const path = measurePath(routePoints);
  const lengthM = getPathLengthM(routePoints);
  const meanSpeedMps =
    lengthM / (route.durationS * random.getNumber(1.05, 1.3));

  const points: TrackPoint[] = [];
  let offsetM = 0;
  while (offsetM < lengthM) {
    const position = getPointAtOffset(path, offsetM);
    const speedMps = meanSpeedMps * random.getNumber(0.7, 1.3);
    points.push({
      ...getDestinationPoint(
        position,
        random.getNumber(0, 360),
        random.getNumber(0, POSITION_ERROR_M),
      ),
      ts: startedAt + points.length * FIX_INTERVAL_S * 1000,
      speedMps,
      accuracyM: random.getNumber(4, 10),
      bearingDeg: getBearingDeg(position, getPointAtOffset(path, offsetM + 1)),
    });
    offsetM += speedMps * FIX_INTERVAL_S;
  }
  return points;
}
