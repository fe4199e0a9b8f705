import { isWithinExtraTimeLimit } from '@rules/extraTime';
import {
  getDistanceM,
  getPathLengthM,
  type LatLon,
  type RouteScore,
} from '@scoring';

import { findFollowedRouteIndex } from '@/services/planning/findFollowedRouteIndex';
import type { RouteOption } from '@/services/planning/RoutingService';

import type { SaferAlternative } from './Trip';
import { MIN_SCORE_DIFFERENCE } from './tripFeedback';

/**
 * A path is a round trip when its endpoint distance is below `ROUND_TRIP_END_DISTANCE_SHARE` of its
 * length.
 */
const ROUND_TRIP_END_DISTANCE_SHARE = 0.25;

export interface ScoredOption {
  route: RouteOption;
  points: LatLon[];
  score: RouteScore;
}

export function isRoundTrip(points: LatLon[]): boolean {
  const endDistanceM = getDistanceM(points[0], points[points.length - 1]);
  return endDistanceM < ROUND_TRIP_END_DISTANCE_SHARE * getPathLengthM(points);
}

/**
 * `baselineS` is the estimated duration of the option that the trip followed, or else of the
 * fastest option. The trip's actual duration is not used, because it includes traffic.
 */
export function chooseSaferAlternative(
  trip: { points: LatLon[]; score: number },
  options: ScoredOption[],
): SaferAlternative | null {
  const followed: ScoredOption | undefined =
    options[
      findFollowedRouteIndex(
        trip.points,
        options.map(({ points }) => points),
      )
    ];
  const baselineS =
    followed?.route.durationS ??
    Math.min(...options.map(({ route }) => route.durationS));

  const alternatives = options.flatMap((option): SaferAlternative[] => {
    const { route, score } = option;
    if (option === followed || score.status !== 'scored') return [];
    const extraS = route.durationS - baselineS;
    if (trip.score - score.score < MIN_SCORE_DIFFERENCE) return [];
    if (!isWithinExtraTimeLimit(route.durationS, baselineS)) return [];
    return [
      {
        score: score.score,
        extraS: Math.round(extraS),
        polyline: route.polyline,
        via: route.viaRoad,
      },
    ];
  });
  alternatives.sort(
    (first, second) =>
      first.score - second.score || first.extraS - second.extraS,
  );
  return alternatives[0] ?? null;
}
