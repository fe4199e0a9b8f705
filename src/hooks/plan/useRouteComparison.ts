import { useCallback, useMemo, useState } from 'react';

import { decodePolyline } from '@rules/polyline';

import { useServices } from '@/hooks/common/useServices';
import {
  compareRoutes,
  type RouteComparisonResult,
} from '@/services/planning/compareRoutes';
import { findFollowedRouteIndex } from '@/services/planning/findFollowedRouteIndex';
import { rankRoutes, type RankedRoute } from '@/services/planning/rankRoutes';
import type { RouteSearchResult } from '@/services/planning/RouteSearch';
import type { RouteOption } from '@/services/planning/RoutingService';

import { useRouteScores, type RouteScores } from './useRouteScores';

export interface RouteComparison extends Omit<RouteScores, 'scores'> {
  ranking: RankedRoute[];
  selected: RankedRoute | null;
  outcome: RouteComparisonResult | null;
  selectRoute: (route: RouteOption) => void;
}

function findPreferredRoute(
  routes: RouteOption[],
  preferredPolyline: string,
): RouteOption | undefined {
  const index = findFollowedRouteIndex(
    decodePolyline(preferredPolyline),
    routes.map(({ polyline }) => decodePolyline(polyline)),
  );
  return routes[index];
}

export function useRouteComparison(
  result: RouteSearchResult | null,
  preferredPolyline: string | undefined,
): RouteComparison {
  const { haptics } = useServices();
  const routes = result?.routes ?? null;
  const { scores, ...scoring } = useRouteScores(routes);
  const [chosenRoute, setChosenRoute] = useState<RouteOption | null>(null);
  const preferredRoute = useMemo(
    () =>
      routes &&
      preferredPolyline &&
      findPreferredRoute(routes, preferredPolyline),
    [preferredPolyline, routes],
  );
  const ranking = useMemo(
    () => rankRoutes(routes ?? [], scores),
    [routes, scores],
  );
  const selected =
    ranking.find(({ route }) => route === chosenRoute) ??
    ranking.find(({ route }) => route === preferredRoute) ??
    ranking.at(0) ??
    null;
  const outcome = useMemo(
    () => selected && compareRoutes(ranking, selected),
    [ranking, selected],
  );

  const selectRoute = useCallback(
    (route: RouteOption) => {
      haptics.playSelection();
      setChosenRoute(route);
    },
    [haptics],
  );

  return {
    ...scoring,
    ranking,
    selected,
    outcome,
    selectRoute,
  };
}
