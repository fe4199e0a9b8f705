import { useCallback, useEffect } from 'react';

import { useCommand } from '@/hooks/common/useCommand';
import { useServices } from '@/hooks/common/useServices';
import type { QuoteOverview } from '@/services/quotes/QuoteRequest';
import { useGetQuoteOverviewQuery } from '@/store/endpoints/quotes';

const PENDING_POLL_INTERVAL_MS = 3_000;

interface QuoteOverviewState {
  overview: QuoteOverview | undefined;
  loadError: unknown;
  refreshOverview: () => void;
}

/** Gives the phone's copy at once, and refreshes it on mount and on reconnect. */
export function useQuoteOverview(): QuoteOverviewState {
  const { network, quoteCommands } = useServices();
  const { data: overview, error: readError } = useGetQuoteOverviewQuery();
  const {
    runCommand,
    error: refreshError,
    isRunning: isRefreshing,
  } = useCommand();
  const refresh = useCallback(
    () =>
      runCommand(() => quoteCommands.refreshOverview()).catch(() => undefined),
    [runCommand, quoteCommands],
  );

  useEffect(() => {
    void refresh();
    return network.subscribe((isOnline) => isOnline && void refresh());
  }, [network, refresh]);

  // A request is `sent` when the call that started it was made by an earlier attempt or another phone.
  const hasPendingRequest =
    overview?.requests.some(({ status }) => status === 'sent') ?? false;
  useEffect(() => {
    if (!hasPendingRequest || isRefreshing) return;
    const timer = setTimeout(refresh, PENDING_POLL_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [hasPendingRequest, isRefreshing, refresh]);

  return {
    overview,
    loadError: readError ?? refreshError,
    refreshOverview: () => void refresh(),
  };
}
