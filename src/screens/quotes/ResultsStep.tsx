import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EarlierRequests } from '@/components/quotes/EarlierRequests';
import { RequestResults } from '@/components/quotes/RequestResults';
import { WithdrawButton } from '@/components/quotes/WithdrawButton';
import { Button, Screen } from '@/components/ui';
import { useQuoteRequest } from '@/hooks/quotes/useQuoteRequest';

import type { StepProps } from './StepProps';

export function ResultsStep({ overview, actions }: StepProps): ReactElement {
  const { t } = useTranslation();
  const [request, ...earlierRequests] = overview.requests;
  const state = useQuoteRequest(request, overview);
  const isRetryPrimary =
    state.outcome !== 'quoted' && state.retryRequest !== null;
  const isNewRequestPrimary =
    !isRetryPrimary &&
    state.outcome !== 'quoted' &&
    state.outcome !== 'sending';

  return (
    <Screen
      title={t('quotes.title')}
      footer={
        <>
          <Button
            variant={isNewRequestPrimary ? 'filled' : 'tinted'}
            label={t(
              `quotes.results.${isRetryPrimary ? 'editRequest' : 'newRequest'}`,
            )}
            isDisabled={state.isSending}
            onPress={actions.openForm}
          />
          <WithdrawButton onPress={actions.withdrawConsent} />
        </>
      }
    >
      <RequestResults request={request} state={state} />
      <EarlierRequests requests={earlierRequests} />
    </Screen>
  );
}
