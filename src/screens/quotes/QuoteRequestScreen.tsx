import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestResults } from '@/components/quotes/RequestResults';
import { LoadingView, Screen, StatusView } from '@/components/ui';
import { useQuoteOverview } from '@/hooks/quotes/useQuoteOverview';
import { useQuoteRequest } from '@/hooks/quotes/useQuoteRequest';
import type { ScreenProps } from '@/navigators/routes';
import type {
  QuoteOverview,
  QuoteRequest,
} from '@/services/quotes/QuoteRequest';

export function QuoteRequestScreen({
  route,
}: ScreenProps<'QuoteRequest'>): ReactElement {
  const { t } = useTranslation();
  const { overview, isConfirmed } = useQuoteOverview('trips');
  const request = overview?.requests.find(
    ({ id }) => id === route.params.requestId,
  );

  return (
    <Screen title={t('quotes.results.earlierRequest')}>
      {!overview && <LoadingView cardHeights={[120, 112, 76]} />}
      {overview && !request && (
        <StatusView
          icon='trash'
          tone='neutral'
          title={t('quotes.results.missing')}
        />
      )}
      {overview && request && (
        <EarlierResults
          request={request}
          overview={overview}
          isConfirmed={isConfirmed}
        />
      )}
    </Screen>
  );
}

function EarlierResults({
  request,
  overview,
  isConfirmed,
}: {
  request: QuoteRequest;
  overview: QuoteOverview;
  isConfirmed: boolean;
}): ReactElement {
  const state = useQuoteRequest(request, overview, isConfirmed);
  return <RequestResults request={request} state={state} />;
}
