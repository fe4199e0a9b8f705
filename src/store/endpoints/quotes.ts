import type { QuoteOverview } from '@/services/quotes/QuoteRequest';

import { appApi, defineQuery } from '../appApi';

export const { useGetQuoteOverviewQuery } = appApi.injectEndpoints({
  endpoints: (build) => ({
    getQuoteOverview: build.query<QuoteOverview, void>(
      defineQuery(['quotes'], ({ quotes }) => quotes.getOverview()),
    ),
  }),
});
