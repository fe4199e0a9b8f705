import type { UncountedReason } from '@/services/insights/countingStatus';
import { isOptedIn } from '@/services/quotes/QuoteRequest';
import { useGetCountingStatusQuery } from '@/store/endpoints/insights';
import { useGetQuoteOverviewQuery } from '@/store/endpoints/quotes';

/**
 * `ROUTINE_REASONS` apply to every trip at some time, so `useUncountedReason` returns them only
 * when `isOptedIn` is true.
 */
const ROUTINE_REASONS: UncountedReason[] = ['unsynced', 'pending', 'tooOld'];

export function useUncountedReason(tripId: string): UncountedReason | null {
  const { data: status } = useGetCountingStatusQuery(tripId);
  const consent = useGetQuoteOverviewQuery().data?.consent ?? null;
  if (!status || status === 'counted') return null;
  return isOptedIn(consent) || !ROUTINE_REASONS.includes(status)
    ? status
    : null;
}
