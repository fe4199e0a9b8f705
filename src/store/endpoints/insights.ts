import type { CountingStatus } from '@/services/insights/countingStatus';
import type { Insights, QuoteTripSummary } from '@/services/insights/Insights';

import { appApi, defineQuery } from '../appApi';

export const {
  useGetInsightsQuery,
  useGetQuoteTripSummaryQuery,
  useGetCountingStatusQuery,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    getInsights: build.query<Insights | null, void>(
      defineQuery(['trips', 'hotspots'], ({ insights }) =>
        insights.getInsights(),
      ),
    ),
    getQuoteTripSummary: build.query<QuoteTripSummary, void>(
      defineQuery(['trips', 'hotspots'], ({ insights }) =>
        insights.getQuoteTripSummary(),
      ),
    ),
    getCountingStatus: build.query<CountingStatus | null, string>(
      defineQuery(['trips'], ({ insights }, tripId) =>
        insights.getCountingStatus(tripId),
      ),
    ),
  }),
});
