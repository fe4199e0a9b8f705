import { createRouteOption } from '@dev/fakeRouting';
import { scorePlannedRoute, type CrashCounts } from '@scoring';
import {
  createHotspotNearRoute,
  createRegion,
  createStraightRoute,
} from '@scoring/testing/builders';

import { rankRoutes, type RankedRoute } from '../rankRoutes';

const POINTS = createStraightRoute({ lengthM: 10_000 });

interface RouteSpec extends Partial<CrashCounts> {
  coveredShare?: number;
  weightPerMillionVehicles?: number;
}

/** Ranks one route for each of `specs`, each 60 s slower than the previous. A null spec is outside coverage. */
export function rankByCrashes(specs: (RouteSpec | null)[]): RankedRoute[] {
  const routes = specs.map((spec, index) =>
    createRouteOption(POINTS, {
      durationS: 600 + index * 60,
      risk: spec?.weightPerMillionVehicles
        ? {
            weightPerMillionVehicles: spec.weightPerMillionVehicles,
            countedShare: 0,
          }
        : null,
    }),
  );
  const scores = specs.map((spec) => {
    if (!spec) return scorePlannedRoute(POINTS, []);
    const { fatal = 0, serious = 0, slight = 0, coveredShare = 1 } = spec;
    const hotspots = [
      createHotspotNearRoute(POINTS, { fatal, serious, slight }),
    ];
    return {
      ...scorePlannedRoute(POINTS, [createRegion({ hotspots })]),
      coveredShare,
    };
  });
  return rankRoutes(routes, scores);
}
