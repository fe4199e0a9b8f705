import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo, useState } from 'react';

import { useServices } from '@/hooks/common/useServices';
import {
  compareRoutes,
  rankRoutes,
  type RankedRoute,
  type RouteComparisonResult,
} from '@/services/planning/compareRoutes';
import type { RouteSearchResult } from '@/services/planning/RouteSearch';
import type { RouteOption } from '@/services/planning/RoutingService';
import {
  useDownloadRouteRegionsMutation,
  useScoreRoutesQuery,
} from '@/store/endpoints/plan';

export interface RouteComparison {
  ranking: RankedRoute[];
  selected: RankedRoute | null;
  verdict: RouteComparisonResult | null;
  scoringStatus: 'scoring' | 'downloading' | 'failed' | 'done';
  selectRoute: (route: RouteOption) => void;
  retryScoring: () => void;
}

/** Scores the plan's routes on the phone, first downloading any region that it lacks. */
export function useRouteComparison(
  plan: RouteSearchResult | null,
): RouteComparison {
  const { haptics } = useServices();
  const polylines = useMemo(
    () => plan?.routes.map(({ polyline }) => polyline),
    [plan],
  );
  const {
    currentData: scores,
    isError,
    isFetching,
  } = useScoreRoutesQuery(polylines ?? skipToken);
  const [downloadRegions, download] = useDownloadRouteRegionsMutation();
  const [chosenRoute, setChosenRoute] = useState<RouteOption | null>(null);
  const ranking = useMemo(
    () => rankRoutes(plan?.routes ?? [], scores ?? null),
    [plan, scores],
  );

  // The download reads the same hotspots to find what is missing, which would delay the scores.
  const hasScoringEnded = scores !== undefined;
  useEffect(() => {
    if (polylines && hasScoringEnded) void downloadRegions(polylines);
  }, [downloadRegions, hasScoringEnded, polylines]);

  function getScoringStatus(): RouteComparison['scoringStatus'] {
    if (scores) return 'done';
    if (isError) return 'failed';
    if (scores === undefined) return 'scoring';
    // Data is also missing after a successful download once the driver removes the region.
    const hasDownloadEnded =
      download.originalArgs === polylines && !download.isLoading;
    return hasDownloadEnded && !isFetching ? 'failed' : 'downloading';
  }

  function selectRoute(route: RouteOption): void {
    haptics.playSelection();
    setChosenRoute(route);
  }

  return {
    ranking,
    selected:
      ranking.find(({ route }) => route === chosenRoute) ??
      ranking.at(0) ??
      null,
    verdict: compareRoutes(ranking),
    scoringStatus: getScoringStatus(),
    selectRoute,
    retryScoring: () => void downloadRegions(polylines ?? []),
  };
}
