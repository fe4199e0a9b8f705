import type { LatLon } from '@scoring';

import { FOLLOW_TRANSITION_MS } from '@/platform/map';

import {
  listHotspotsAhead,
  type GuidanceContext,
  type GuidanceState,
} from './advanceGuidance';
import type { CarMotion } from './carMotion';
import { predictPosition } from './extrapolation';
import {
  findManeuverIndex,
  getRemainingDurationS,
  getRouteBearingDeg,
  type GuidedRoute,
  type RouteManeuver,
} from './GuidedRoute';
import type { HotspotAhead } from './hotspotsAhead';
import {
  findRejoinVector,
  type RerouteFailure,
  type RejoinVector,
} from './rerouting';
import type { ProgressStatus, RouteProgress } from './routeProgress';

/** Averaging the route's bearing over `HEADING_RADIUS_M` rotates the map gradually through a turn. */
const HEADING_RADIUS_M = 15;
const MAX_FOLLOWER_GAP_M = 250;

export interface RouteView {
  route: GuidedRoute;
  status: ProgressStatus;
  /** `rerouteFailure` is null while a reroute can still succeed. */
  rerouteFailure: RerouteFailure | null;
  offsetM: number;
  targetIndex: number;
  maneuver: RouteManeuver;
  maneuverDistanceM: number;
  /** `follower` is the maneuver after `maneuver`, when it is within `MAX_FOLLOWER_GAP_M`. */
  follower: RouteManeuver | null;
  remainingM: number;
  remainingS: number;
  /** `rejoinVector` is set while `status` is `approaching` or `offRoute`. */
  rejoinVector: RejoinVector | null;
}

export interface GuidanceView {
  driveId: string;
  time: number;
  /**
   * `position` is predicted for the end of the camera transition, and is snapped to the route while
   * the car follows the route.
   */
  position: LatLon;
  headingDeg: number | null;
  speedMps: number;
  hotspotsAhead: HotspotAhead[];
  /** `navigation` is null on a drive without a plan. */
  navigation: RouteView | null;
}

export function buildGuidanceView(
  driveId: string,
  { motion, progress, reroute }: GuidanceState,
  context: GuidanceContext,
): GuidanceView | null {
  if (!motion) return null;
  const { route, now } = context;
  const { position, offsetM } = predictPosition(
    progress,
    motion,
    route,
    now + FOLLOW_TRANSITION_MS,
  );
  const currentOffsetM =
    predictPosition(progress, motion, route, now).offsetM ?? progress.offsetM;
  const isParking = route !== null && progress.status === 'arrived';
  return {
    driveId,
    time: now,
    position,
    headingDeg:
      route && offsetM !== null
        ? getRouteBearingDeg(route, offsetM, HEADING_RADIUS_M)
        : motion.headingDeg,
    speedMps: motion.speedMps,
    hotspotsAhead: isParking
      ? []
      : listHotspotsAhead(progress, motion, context),
    navigation: route && {
      ...buildRouteView(route, progress, motion, currentOffsetM),
      rerouteFailure: reroute.failure,
    },
  };
}

function buildRouteView(
  route: GuidedRoute,
  progress: RouteProgress,
  motion: CarMotion,
  offsetM: number,
): Omit<RouteView, 'rerouteFailure'> {
  const { status, targetIndex } = progress;
  const index = findManeuverIndex(route, offsetM, targetIndex);
  const [maneuver, follower] = route.maneuvers.slice(index, index + 2);
  const hasFollower =
    index < route.targets[targetIndex].maneuverIndex &&
    follower.offsetM - maneuver.endOffsetM <= MAX_FOLLOWER_GAP_M;
  const isAway = status === 'approaching' || status === 'offRoute';
  return {
    route,
    status,
    offsetM,
    targetIndex,
    maneuver,
    maneuverDistanceM: Math.max(0, maneuver.offsetM - offsetM),
    follower: hasFollower ? follower : null,
    remainingM: route.path.lengthM - offsetM,
    remainingS: getRemainingDurationS(route, offsetM),
    rejoinVector: isAway ? findRejoinVector(route, progress, motion) : null,
  };
}
