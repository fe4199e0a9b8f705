import { isWithinExtraTimeLimit } from '@rules/extraTime';
import { getDistanceM, type LatLon, type RouteScore } from '@scoring';
import { findFastestRoute, type RoadRoute } from '../road-graph/road-route';

const MAX_ALTERNATIVE_TIME_RATIO = 1.25;
const MAX_ONLY_SCORED_TIME_RATIO = 1.5;
const MAX_MANEUVER_RATIO = 1.75;
const MIN_EXTRA_MANEUVER_ALLOWANCE = 6;
const MAX_OVERLAP_RATIO = 0.8;
const MAX_ROUTE_COUNT = 3;

export interface ScoredCandidate extends RoadRoute {
  score: RouteScore;
}

/**
 * The fastest route, the route with the lowest total weight within 15% extra time, and further
 * routes that differ from those, up to three in all. Fastest first.
 */
export function selectRoutes(candidates: ScoredCandidate[]): ScoredCandidate[] {
  if (candidates.length === 0) return [];
  const fastest = findFastestRoute(candidates);
  const maxDurationS = getMaxDurationS(candidates, fastest);
  const alternatives = candidates
    .filter(
      (route) =>
        route.durationS <= maxDurationS &&
        !hasLowerScoreButHigherWeight(route, fastest) &&
        !hasTooManyManeuvers(route, fastest),
    )
    .sort(compareByWeight);

  const selected = [
    ...new Set([fastest, findSaferRoute(alternatives, fastest)]),
  ];
  for (const route of alternatives) {
    if (selected.length === MAX_ROUTE_COUNT) break;
    if (
      selected.every(
        (other) => getOverlapRatio(route, other) <= MAX_OVERLAP_RATIO,
      )
    )
      selected.push(route);
  }
  return selected.sort((left, right) => left.durationS - right.durationS);
}

/** The scored route with the lowest weight within the time limit; otherwise `fastest`. */
export function findSaferRoute(
  candidates: ScoredCandidate[],
  fastest: ScoredCandidate,
): ScoredCandidate {
  const eligibleRoutes = candidates.filter(
    (route) =>
      route.score.status === 'scored' &&
      isWithinExtraTimeLimit(route.durationS, fastest.durationS),
  );
  return eligibleRoutes.sort(compareByWeight)[0] ?? fastest;
}

/** Raises the limit up to `MAX_ONLY_SCORED_TIME_RATIO` when every faster candidate is unscored. */
function getMaxDurationS(
  candidates: ScoredCandidate[],
  fastest: ScoredCandidate,
): number {
  const scoredDurationS = Math.min(
    ...candidates
      .filter(({ score }) => score.status === 'scored')
      .map(({ durationS }) => durationS),
  );
  const maxDurationS = fastest.durationS * MAX_ALTERNATIVE_TIME_RATIO;
  const isScoredRouteUsable =
    scoredDurationS <= fastest.durationS * MAX_ONLY_SCORED_TIME_RATIO;
  return isScoredRouteUsable
    ? Math.max(maxDurationS, scoredDurationS)
    : maxDurationS;
}

/** Applies only when `fastest` is scored, because a motorway route has few maneuvers. */
function hasTooManyManeuvers(
  route: ScoredCandidate,
  fastest: ScoredCandidate,
): boolean {
  const baseCount = fastest.maneuvers.length;
  const maxCount = Math.max(
    baseCount * MAX_MANEUVER_RATIO,
    baseCount + MIN_EXTRA_MANEUVER_ALLOWANCE,
  );
  return fastest.score.status === 'scored' && route.maneuvers.length > maxCount;
}

/** The score divides by length, so a detour can score lower while it passes more crashes. */
function hasLowerScoreButHigherWeight(
  { score }: ScoredCandidate,
  { score: fastestScore }: ScoredCandidate,
): boolean {
  return (
    score.status === 'scored' &&
    fastestScore.status === 'scored' &&
    score.relativeExposure < fastestScore.relativeExposure &&
    score.totalWeight > fastestScore.totalWeight
  );
}

function compareByWeight(
  left: ScoredCandidate,
  right: ScoredCandidate,
): number {
  return getWeight(left) - getWeight(right) || left.durationS - right.durationS;
}

function getWeight({ score }: ScoredCandidate): number {
  return score.status === 'scored'
    ? score.totalWeight
    : Number.MAX_SAFE_INTEGER;
}

/** The share of the length of `route` that `other` also drives. */
function getOverlapRatio(
  { points, distanceM }: RoadRoute,
  other: RoadRoute,
): number {
  if (distanceM === 0) return 1;
  const otherKeys = new Set(other.points.map(getPointKey));
  const isShared = points.map((point) => otherKeys.has(getPointKey(point)));
  let sharedM = 0;
  for (let index = 1; index < points.length; index++) {
    if (isShared[index - 1] && isShared[index])
      sharedM += getDistanceM(points[index - 1], points[index]);
  }
  return sharedM / distanceM;
}

/** Returns a numeric key, which is distinct for points at least 0.5 m apart and faster to hash than a string. */
function getPointKey({ lat, lon }: LatLon): number {
  return Math.round(lat * 1e6) * 360 + lon;
}
