import type { Insights } from '@/services/insights/Insights';

import { appApi, defineQuery } from '../appApi';

export const { useGetInsightsQuery } = appApi.injectEndpoints({
  endpoints: (build) => ({
    getInsights: build.query<Insights | null, void>(
      defineQuery(['trips'], ({ insights }) => insights.getInsights()),
    ),
  }),
});
