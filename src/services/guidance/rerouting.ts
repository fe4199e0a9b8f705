import {
  getBearingDeg,
  getDistanceM,
  getPointAtOffset,
  getTurnDeg,
  type LatLon,
} from '@scoring';

import { i18n } from '@/i18n';
import { describeRouteDirection } from '@/i18n/describeGuidance';
import type { HotspotCache } from '@/services/hotspots/HotspotCache';
import { rankRoutes } from '@/services/planning/rankRoutes';
import type { RoutingService } from '@/services/planning/RoutingService';
import { scoreRouteOptions } from '@/services/planning/scoreRouteOptions';

import { MIN_DRIVING_SPEED_MPS, type CarMotion } from './carMotion';
import type { DrivePlan } from './DrivePlan';
import type { GuidedRoute } from './GuidedRoute';
import { matchRoute } from './matchRoute';
import type { RouteProgress } from './routeProgress';

const MIN_REROUTE_INTERVAL_MS = 15_000;

export type RerouteFailure = 'offline' | 'unavailable';

export interface RerouteState {
  lastRequestTs: number | null;
  /** `failure` is the cause of the latest failure; null after a successful reroute. */
  failure: RerouteFailure | null;
  /** `announced` records the latest announcement since the car left the route. */
  announced: 'nothing' | 'rerouting' | 'rejoinVector';
  /**
   * `hasAnnouncedFailure` suppresses further announcements of the failure cause until a reroute
   * succeeds.
   */
  hasAnnouncedFailure: boolean;
}

export const INITIAL_REROUTE_STATE: RerouteState = {
  lastRequestTs: null,
  failure: null,
  announced: 'nothing',
  hasAnnouncedFailure: false,
};

/** `RejoinVector` points from the car to the nearest point of the remaining route. */
export interface RejoinVector {
  point: LatLon;
  distanceM: number;
  /** `turnDeg` is clockwise from the car's heading, or from north while that is unknown; -180 to 180. */
  turnDeg: number;
  hasHeading: boolean;
}

/** Returns the point nearest to `position` on the part of the current leg that is still to be driven. */
function findRejoinPoint(
  route: GuidedRoute,
  { offsetM, targetIndex }: RouteProgress,
  position: LatLon,
): LatLon {
  const match = matchRoute(route.path, {
    position,
    headingDeg: null,
    startM: offsetM,
    endM: route.targets[targetIndex].offsetM,
    maxDistanceM: getDistanceM(position, getPointAtOffset(route.path, offsetM)),
  });
  return getPointAtOffset(route.path, match?.offsetM ?? offsetM);
}

export function findRejoinVector(
  route: GuidedRoute,
  progress: RouteProgress,
  { fix, headingDeg }: CarMotion,
): RejoinVector {
  const point = findRejoinPoint(route, progress, fix);
  return {
    point,
    distanceM: getDistanceM(fix, point),
    turnDeg: getTurnDeg(headingDeg ?? 0, getBearingDeg(fix, point)),
    hasHeading: headingDeg !== null,
  };
}

export function isRerouteDue(
  { lastRequestTs }: RerouteState,
  now: number,
): boolean {
  return (
    lastRequestTs === null ||
    Math.abs(now - lastRequestTs) >= MIN_REROUTE_INTERVAL_MS
  );
}

/**
 * Returns at most one "rerouting" and one `rejoinVector` text each time the car leaves the route.
 */
export function selectOffRouteText(
  state: RerouteState,
  getRejoinVector: () => RejoinVector,
): { state: RerouteState; text: string } | null {
  const { failure, announced, hasAnnouncedFailure } = state;
  if (failure === null) {
    if (announced !== 'nothing') return null;
    return {
      state: { ...state, announced: 'rerouting' },
      text: i18n.t('guidance.speech.rerouting'),
    };
  }
  if (announced === 'rejoinVector') return null;
  const cause = i18n.t(
    `guidance.speech.${hasAnnouncedFailure ? 'offRoute' : failure}`,
  );
  return {
    state: { ...state, announced: 'rejoinVector', hasAnnouncedFailure: true },
    text: `${cause} ${describeRouteDirection(getRejoinVector().turnDeg)}`,
  };
}

/** Routes from the car through the stops from `targetIndex` on. Resolves to null when no route exists. */
export async function requestReroute(
  {
    routing,
    hotspotCache,
  }: { routing: RoutingService; hotspotCache: HotspotCache },
  plan: DrivePlan,
  targetIndex: number,
  { fix, headingDeg, speedMps }: CarMotion,
): Promise<DrivePlan | null> {
  const stops = plan.stops.slice(targetIndex);
  const isDriving = headingDeg !== null && speedMps >= MIN_DRIVING_SPEED_MPS;
  const { routes } = await routing.getRoutes(fix, plan.destination, {
    stops,
    avoid: plan.avoid,
    ...(isDriving && { headingDeg, speedMps }),
  });
  if (routes.length === 0) return null;
  const route =
    plan.preference === 'fastest'
      ? routes[0]
      : rankRoutes(routes, await scoreRouteOptions(hotspotCache, routes))[0]
          .route;
  return { ...plan, route, stops };
}
