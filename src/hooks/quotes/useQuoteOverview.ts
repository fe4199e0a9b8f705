import { useCallback, useEffect, useState } from 'react';

import { useResumeEffect } from '@/hooks/common/useResumeEffect';
import { useServices } from '@/hooks/common/useServices';
import type { QuoteOverview } from '@/services/quotes/QuoteRequest';
import { useGetQuoteTripSummaryQuery } from '@/store/endpoints/insights';
import { useGetQuoteOverviewQuery } from '@/store/endpoints/quotes';

const POLL_INTERVAL_MS = 3_000;

interface QuoteOverviewState {
  overview: QuoteOverview | undefined;
  /** `loadError` is the error of the latest refresh; null after a successful one. */
  loadError: unknown;
  /** `isConfirmed` is false until the first refresh has succeeded, and after a failed one. */
  isConfirmed: boolean;
  refreshOverview: () => void;
}

/**
 * Returns the stored `overview`, and refreshes it on resume and after each connectivity change. The
 * `trips` scope also syncs the trips, and polls while a trip is `pending` or a request is `sent`.
 */
export function useQuoteOverview(
  scope: 'consent' | 'trips',
): QuoteOverviewState {
  const { network, quoteCommands, quotes } = useServices();
  const { data: overview, error: readError } = useGetQuoteOverviewQuery();
  const { data: summary } = useGetQuoteTripSummaryQuery(undefined, {
    skip: scope !== 'trips',
  });
  const [lastRefresh, setLastRefresh] = useState<{ error: unknown }>();

  const refreshOverview = useCallback(() => {
    const refresh =
      scope === 'trips'
        ? quoteCommands.refreshOverview()
        : quotes.syncConsent();
    refresh.then(
      () => setLastRefresh({ error: null }),
      (error: unknown) => setLastRefresh({ error }),
    );
  }, [quoteCommands, quotes, scope]);
  useResumeEffect(refreshOverview);
  useEffect(
    () => network.subscribe(refreshOverview),
    [network, refreshOverview],
  );

  const shouldPoll =
    scope === 'trips' &&
    (Boolean(overview?.consent?.eligibility.pendingTripCount) ||
      Boolean(
        summary?.uncountedGroups.some(({ reason }) => reason === 'pending'),
      ) ||
      Boolean(overview?.requests.some(({ status }) => status === 'sent')));
  useEffect(() => {
    if (!shouldPoll || !lastRefresh) return;
    const timer = setTimeout(refreshOverview, POLL_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [shouldPoll, lastRefresh, refreshOverview]);

  return {
    overview,
    loadError: readError ?? lastRefresh?.error ?? null,
    isConfirmed: lastRefresh?.error === null,
    refreshOverview,
  };
}
