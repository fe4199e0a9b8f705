import { skipToken } from '@reduxjs/toolkit/query';

import type { RouteScore } from '@scoring';

import { useDebouncedValue } from '@/hooks/common/useDebouncedValue';
import type { RouteOption } from '@/services/planning/RoutingService';
import {
  useDownloadRouteRegionsQuery,
  useScoreRoutesQuery,
} from '@/store/endpoints/plan';

/**
 * The `scoreRoutes` query is refetched asynchronously within `RESCORING_DELAY_MS` after a download
 * ends.
 */
const RESCORING_DELAY_MS = 300;

type ScoringStatus = 'scoring' | 'downloading' | 'failed' | 'done';

export interface RouteScores {
  scores: RouteScore[] | null;
  scoringStatus: ScoringStatus;
  retryScoring: () => void;
}

/** Scores `routes` from the hotspot cache, and downloads the regions that are missing. */
export function useRouteScores(routes: RouteOption[] | null): RouteScores {
  const scoring = useScoreRoutesQuery(routes ?? skipToken);
  const scores = scoring.currentData;
  // `download` reads the same tables as `scoring`, so `download` is skipped until `scores` is
  // defined.
  const download = useDownloadRouteRegionsQuery(
    routes && scores !== undefined ? routes : skipToken,
    { refetchOnMountOrArgChange: true },
  );
  const isRegionMissing =
    scores === null && !download.isFetching && !scoring.isFetching;
  const hasDownloadFailed =
    useDebouncedValue(isRegionMissing, RESCORING_DELAY_MS) && isRegionMissing;

  function getScoringStatus(): ScoringStatus {
    if (scores) return 'done';
    if (scoring.isError || hasDownloadFailed) return 'failed';
    return scores === undefined ? 'scoring' : 'downloading';
  }

  return {
    scores: scores ?? null,
    scoringStatus: getScoringStatus(),
    retryScoring: () => void (scoring.isError ? scoring : download).refetch(),
  };
}
