import { i18n } from '@/i18n';
import {
  listAverageReductions,
  type AverageReduction,
} from '@/services/insights/averageReductions';
import type { QuoteEligibility } from '@/services/quotes/QuoteRequest';
import { useGetQuoteTripSummaryQuery } from '@/store/endpoints/insights';
import { MIN_SCORED_TRIP_COUNT } from '@rules/quotes';

export interface QuoteFigureState {
  hasEnoughTrips: boolean;
  /**
   * `isBlockedByUncountedTrips` is true when uncounted trips would bring `tripCount` to
   * `MIN_SCORED_TRIP_COUNT`.
   */
  isBlockedByUncountedTrips: boolean;
  /** `uncountedMessages` has one sentence per `UncountedReason`. */
  uncountedMessages: string[];
  reductions: AverageReduction[];
  /** `reducedScore` is `avgScore` minus all `reductions`, or null when `reductions` is empty. */
  reducedScore: number | null;
}

export function useQuoteFigures({
  avgScore,
  tripCount,
  totalDistanceKm,
}: QuoteEligibility): QuoteFigureState {
  const { data: summary } = useGetQuoteTripSummaryQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const hasEnoughTrips = tripCount >= MIN_SCORED_TRIP_COUNT;
  // When `hasEnoughTrips` is true, `quotes.figure.basis` already states the period that `tooOld`
  // refers to.
  const groups = (summary?.uncountedGroups ?? []).filter(
    ({ reason }) => !hasEnoughTrips || reason !== 'tooOld',
  );
  const scoredTripCount = groups.reduce(
    (sum, group) => sum + group.tripCount,
    tripCount,
  );
  const reductions =
    hasEnoughTrips && avgScore !== null && summary
      ? listAverageReductions(summary.journeys, avgScore, totalDistanceKm)
      : [];

  return {
    hasEnoughTrips,
    isBlockedByUncountedTrips:
      !hasEnoughTrips && scoredTripCount >= MIN_SCORED_TRIP_COUNT,
    uncountedMessages: groups.map((group) =>
      i18n.t(`quotes.uncounted.${group.reason}`, { count: group.tripCount }),
    ),
    reductions,
    reducedScore:
      avgScore !== null && reductions.length > 0
        ? reductions.reduce((score, { points }) => score - points, avgScore)
        : null,
  };
}
