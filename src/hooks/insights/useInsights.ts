import { useCallback } from 'react';

import { useResumeEffect } from '@/hooks/common/useResumeEffect';
import { useOpenPlan } from '@/hooks/plan/useOpenPlan';
import type { Insights } from '@/services/insights/Insights';
import type { QuoteEligibility } from '@/services/quotes/QuoteRequest';
import { useGetInsightsQuery } from '@/store/endpoints/insights';
import { useGetQuoteOverviewQuery } from '@/store/endpoints/quotes';
import { useGetSyncStatusQuery } from '@/store/endpoints/trips';

interface InsightsState {
  /** `insights` is undefined while loading or during the first sync; null when no trip is scored. */
  insights: Insights | null | undefined;
  error: unknown;
  /**
   * `mayLackTrips` is true while the latest sync has failed, so the server may store trips that
   * this device lacks.
   */
  mayLackTrips: boolean;
  /** `quoteEligibility` is null unless the consent status is `granted`. */
  quoteEligibility: QuoteEligibility | null;
  refresh: () => void;
  openPlan: () => void;
}

export function useInsights(): InsightsState {
  const openPlan = useOpenPlan();
  const { data: insights, error, refetch } = useGetInsightsQuery();
  const { data: syncStatus } = useGetSyncStatusQuery();
  const consent = useGetQuoteOverviewQuery().data?.consent;
  const refresh = useCallback(() => void refetch(), [refetch]);
  // `getInsights` depends on the clock, which publishes no `ChangeTopic`.
  useResumeEffect(refresh);

  const isAwaitingTrips =
    insights === null && (syncStatus?.isFirstSyncRunning ?? true);
  return {
    insights: isAwaitingTrips ? undefined : insights,
    error,
    mayLackTrips: Boolean(syncStatus?.errorCode),
    quoteEligibility:
      consent?.status === 'granted' ? consent.eligibility : null,
    refresh,
    openPlan: () => openPlan(),
  };
}
