import type {
  QuoteApplication,
  QuoteDraft,
  QuoteOverview,
} from '@/services/quotes/QuoteRequest';

import { appApi, defineMutation, defineQuery } from '../appApi';

export const {
  useGetQuoteOverviewQuery,
  useRefreshQuotesMutation,
  useGrantQuoteConsentMutation,
  useWithdrawQuoteConsentMutation,
  useSaveQuoteDraftMutation,
  useSubmitQuoteRequestMutation,
  useRetryQuoteRequestMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    getQuoteOverview: build.query<QuoteOverview, void>(
      defineQuery(['quotes'], ({ quotes }) => quotes.getOverview()),
    ),
    refreshQuotes: build.mutation<void, void>(
      defineMutation(async ({ quotes, sync, trips }) => {
        await quotes.refreshOverview();
        if ((await trips.countUnsyncedTrips()) === 0) return;
        // The server counts only the trips that it holds.
        await sync.syncNow();
        await quotes.refreshOverview();
      }),
    ),
    grantQuoteConsent: build.mutation<void, string>(
      defineMutation(({ quotes }, consentVersion) =>
        quotes.grantConsent(consentVersion),
      ),
    ),
    withdrawQuoteConsent: build.mutation<void, void>(
      defineMutation(async ({ quotes, sync }) => {
        await quotes.withdrawConsent();
        await quotes.syncConsent().catch(() => sync.requestSync());
      }),
    ),
    saveQuoteDraft: build.mutation<void, QuoteDraft>(
      defineMutation(({ quotes }, draft) => quotes.saveDraft(draft)),
    ),
    submitQuoteRequest: build.mutation<void, QuoteApplication>(
      defineMutation(async ({ quotes, sync }, application) => {
        await sync.syncNow();
        await quotes.submitRequest(application);
      }),
    ),
    retryQuoteRequest: build.mutation<void, string>(
      defineMutation(async ({ quotes, sync }, requestId) => {
        await sync.syncNow();
        await quotes.retryRequest(requestId);
      }),
    ),
  }),
});
