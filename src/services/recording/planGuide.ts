import { decodePolyline } from '@rules/polyline';
import {
  getDistanceM,
  listHeaviestPasses,
  projectOntoPath,
  scorePlannedRoute,
  slicePath,
  type HotspotPass,
  type LatLon,
  type ScoredRoute,
  type ScoringRegion,
} from '@scoring';

import type { RouteOption } from '@/services/planning/RoutingService';

const OFF_ROUTE_DISTANCE_M = 60;
const ARRIVAL_DISTANCE_M = 40;
/** Projecting onto this range first prevents a match with the opposite leg of a U-turn. */
const SEARCH_AHEAD_M = 300;

/** A hotspot is major when its weight is at least this fraction of `eRef`. */
const MAJOR_HOTSPOT_SHARE = 0.2;
/** This many of the route's heaviest hotspots are major at any weight. */
const LISTED_HOTSPOT_COUNT = 3;

export type PlannedTurn = Pick<
  RouteOption['maneuvers'][number],
  'type' | 'instruction'
> & {
  offsetM: number;
};

export interface PlanGuide {
  points: LatLon[];
  /** The cumulative distance of each of `points`. */
  offsetsM: number[];
  lengthM: number;
  score: number | null;
  turns: PlannedTurn[];
  majorHotspots: HotspotPass[];
}

export interface PlanProgress {
  status: 'approaching' | 'onRoute' | 'offRoute' | 'arrived';
  offsetM: number;
}

export const PLAN_START: PlanProgress = { status: 'onRoute', offsetM: 0 };

/** With empty `regions`, the result has `turns` but no `score` or `majorHotspots`. */
export function buildPlanGuide(
  route: RouteOption,
  regions: readonly ScoringRegion[],
): PlanGuide {
  const points = decodePolyline(route.polyline);
  const offsetsM = [0];
  for (let index = 1; index < points.length; index++) {
    offsetsM.push(
      offsetsM[index - 1] + getDistanceM(points[index - 1], points[index]),
    );
  }
  const lengthM = offsetsM[offsetsM.length - 1];
  const routeScore = scorePlannedRoute(points, regions);
  const isScored = routeScore.status === 'scored';
  return {
    points,
    offsetsM,
    lengthM,
    score: isScored ? routeScore.score : null,
    turns: route.maneuvers
      .filter(({ type }) => type !== 'depart')
      .map(({ type, instruction, shapeIndex }) => ({
        type,
        instruction,
        offsetM: offsetsM[shapeIndex] ?? lengthM,
      })),
    majorHotspots: isScored ? listMajorHotspots(routeScore) : [],
  };
}

function listMajorHotspots({ passes, eRef }: ScoredRoute): HotspotPass[] {
  const listedPasses = listHeaviestPasses(passes, LISTED_HOTSPOT_COUNT);
  return passes.filter(
    (pass) =>
      pass.hotspot.weight >= MAJOR_HOTSPOT_SHARE * eRef ||
      listedPasses.includes(pass),
  );
}

/** Passes only the vertices around the range to `slicePath`, because this runs for every fix. */
export function slicePlan(
  { points, offsetsM }: PlanGuide,
  startM: number,
  lengthM: number,
): LatLon[] {
  const findIndexAfter = (offsetM: number): number => {
    const index = offsetsM.findIndex((pointOffsetM) => pointOffsetM > offsetM);
    return index === -1 ? offsetsM.length : index;
  };
  const firstIndex = findIndexAfter(startM) - 1;
  const localStartM = startM - offsetsM[firstIndex];
  const nearbyPoints = points.slice(
    firstIndex,
    findIndexAfter(startM + lengthM) + 1,
  );
  return slicePath(nearbyPoints, localStartM, localStartM + lengthM);
}

export function locateOnPlan(
  guide: PlanGuide,
  position: LatLon,
  previous: PlanProgress,
): PlanProgress {
  const section = slicePlan(guide, previous.offsetM, SEARCH_AHEAD_M);
  const ahead = projectOntoPath(position, section);
  const isAhead =
    ahead.distanceM <= OFF_ROUTE_DISTANCE_M &&
    ahead.offsetM < SEARCH_AHEAD_M - 1;
  const { offsetM, distanceM } = isAhead
    ? { ...ahead, offsetM: previous.offsetM + ahead.offsetM }
    : projectOntoPath(position, guide.points);

  if (distanceM <= OFF_ROUTE_DISTANCE_M) {
    return {
      status:
        guide.lengthM - offsetM <= ARRIVAL_DISTANCE_M ? 'arrived' : 'onRoute',
      offsetM,
    };
  }
  // `arrived` persists off the route, so that a search for parking is not `offRoute`.
  if (previous.status === 'arrived') return previous;
  const hasJoined = Math.max(offsetM, previous.offsetM) > 0;
  return hasJoined
    ? { status: 'offRoute', offsetM }
    : { status: 'approaching', offsetM: 0 };
}
