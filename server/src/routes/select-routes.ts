import { isWithinExtraTimeLimit } from '@rules/extraTime';
import { isLessCovered, isLowerRisk } from '@rules/routeComparison';
import { findSaferChoiceIndex } from '@scoring';
import { findFastestRoute } from '../road-graph/road-route';
import type { Candidate } from './find-candidates';

const MAX_ALTERNATIVE_TIME_RATIO = 1.25;
const MAX_OVERLAP_RATIO = 0.8;
const MAX_ROUTE_COUNT = 3;

/**
 * Returns, by ascending `durationS`: the fastest candidate, the one with the lowest risk within the
 * extra time limit, and others that differ from those, up to `MAX_ROUTE_COUNT` in all. Every
 * returned set satisfies `isTagValid`.
 */
export function selectRoutes(candidates: Candidate[]): Candidate[] {
  if (candidates.length === 0) return [];
  const fastest = findFastestRoute(candidates);
  const alternatives = candidates
    .filter(
      (route) =>
        route !== fastest &&
        route.durationS <= fastest.durationS * MAX_ALTERNATIVE_TIME_RATIO,
    )
    .sort(compareByRisk);

  const saferRoute = alternatives.find(
    (route) =>
      isSaferAlternative(route, fastest) && isTagValid([fastest, route]),
  );
  let selected = saferRoute ? [fastest, saferRoute] : [fastest];
  for (const route of alternatives) {
    if (selected.length === MAX_ROUTE_COUNT) break;
    const isDistinct = selected.every(
      (other) => getOverlapRatio(route, other) <= MAX_OVERLAP_RATIO,
    );
    const extended = [...selected, route].sort(compareByDuration);
    if (route !== saferRoute && isDistinct && isTagValid(extended))
      selected = extended;
  }
  return selected;
}

/**
 * Returns the element of `routes` that the app tags "Safer choice", or undefined when none is
 * scored.
 */
export function findTaggedRoute(routes: Candidate[]): Candidate | undefined {
  return routes[findSaferChoiceIndex(routes) ?? -1];
}

/**
 * Returns true when the "Safer choice" tag is on the fastest route, `routes[0]`, or on a safer
 * alternative that has the lowest risk of all and no more `totalWeight` than a route with a lower
 * `durationS`.
 */
function isTagValid(routes: Candidate[]): boolean {
  const [fastest] = routes;
  const tagged = findTaggedRoute(routes);
  if (!tagged || tagged === fastest) return true;
  return (
    isSaferAlternative(tagged, fastest) &&
    routes.every(
      (other) =>
        getRisk(tagged) <= getRisk(other) &&
        (other.durationS > tagged.durationS ||
          getTotalWeight(tagged) <= getTotalWeight(other)),
    )
  );
}

function isSaferAlternative(route: Candidate, fastest: Candidate): boolean {
  return (
    isRiskComparable(route, fastest) &&
    isWithinExtraTimeLimit(route.durationS, fastest.durationS) &&
    isLowerRisk(getRisk(route), getRisk(fastest))
  );
}

/** Without a `risk`, `getRisk` has no estimate for an unscored route or for uncovered length. */
function isRiskComparable(route: Candidate, fastest: Candidate): boolean {
  return (
    fastest.risk !== null ||
    (fastest.score.status === 'scored' &&
      !isLessCovered(route.score.coveredShare, fastest.score.coveredShare))
  );
}

function compareByRisk(left: Candidate, right: Candidate): number {
  return getRisk(left) - getRisk(right) || compareByDuration(left, right);
}

function compareByDuration(left: Candidate, right: Candidate): number {
  return left.durationS - right.durationS;
}

/**
 * Returns the `weightPerMillionVehicles` of `route.risk`, or `totalWeight` when `risk` is absent.
 * Either every candidate of a request has a `risk`, or none does.
 */
function getRisk(route: Candidate): number {
  return route.risk?.weightPerMillionVehicles ?? getTotalWeight(route);
}

/**
 * Returns `totalWeight`, or `Number.MAX_SAFE_INTEGER` for an unscored route, whose weight is
 * unknown.
 */
function getTotalWeight({ score }: Candidate): number {
  return score.status === 'scored'
    ? score.totalWeight
    : Number.MAX_SAFE_INTEGER;
}

/** Returns the share of the length of `route` that is on the edges of `other`. */
function getOverlapRatio(route: Candidate, other: Candidate): number {
  const otherIds = new Set(other.edges.map(({ id }) => id));
  const sharedM = route.edges
    .filter(({ id }) => otherIds.has(id))
    .reduce((sum, { lengthM }) => sum + lengthM, 0);
  return sharedM / route.distanceM;
}
