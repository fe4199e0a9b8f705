import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen } from '@/components/ui';
import { useQuoteRequest } from '@/hooks/quotes/useQuoteRequest';

import { EarlierRequests } from './EarlierRequests';
import { RequestResults } from './RequestResults';
import type { StepProps } from './StepProps';
import { WithdrawButton } from './WithdrawButton';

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
