import { randomUUID } from 'node:crypto';

import { createRouteOption } from '@dev/fakeRouting';
import { getDestinationPoint, type LatLon, type ScoringRegion } from '@scoring';
import {
  createHotspotNearRoute,
  createRegion,
  createStraightRoute,
  createTrack,
  TEST_ORIGIN,
  TEST_START_TIME,
} from '@scoring/testing/builders';

import { PLAN_DEFAULTS, type Plan } from '@/services/planning/Plan';

import type { RecordedTrip } from '@/services/trips/Trip';

/** `RISKY_ROUTE` scores 50 in `createTestRegion()`, with a `highRiskStretch` on Elm Street. */
export const RISKY_ROUTE = createStraightRoute({ lengthM: 4000 });

/** `CLEAR_ROUTE` matches no hotspot of `createTestRegion()`. */
export const CLEAR_ROUTE = createStraightRoute({
  lengthM: 2000,
  bearingDeg: 90,
});

export const UNCOVERED_ROUTE = createStraightRoute({
  origin: { lat: 41.3, lon: -110.9 },
});

/** `DETOUR_ROUTE` has the endpoints of `RISKY_ROUTE`, and matches no hotspot. */
export const DETOUR_ROUTE = [
  RISKY_ROUTE[0],
  getDestinationPoint(TEST_ORIGIN, 10, 2000),
  RISKY_ROUTE[1],
];

export function createTestRegion({ fatal = 1 } = {}): ScoringRegion {
  const hotspot = createHotspotNearRoute(RISKY_ROUTE, {
    id: 'elm',
    fatal,
    roadNames: ['Elm Street'],
  });
  return createRegion({ hotspots: [hotspot] });
}

export function createRecordedTrip({
  route = RISKY_ROUTE,
  startedAt = TEST_START_TIME,
  intervalS = 20,
  ...overrides
}: Partial<RecordedTrip> & {
  route?: LatLon[];
  intervalS?: number;
} = {}): RecordedTrip {
  const points = createTrack(route, { startTime: startedAt, intervalS });
  return {
    id: randomUUID(),
    source: 'auto',
    startedAt,
    endedAt: points[points.length - 1].ts,
    points,
    hasFailed: false,
    ...overrides,
  };
}

export function createPlan(overrides: Partial<Plan> = {}): Plan {
  return {
    origin: RISKY_ROUTE[0],
    originLabel: 'Home',
    destination: RISKY_ROUTE[1],
    destLabel: 'Office',
    ...PLAN_DEFAULTS,
    route: createRouteOption(RISKY_ROUTE),
    score: 50,
    ...overrides,
  };
}
