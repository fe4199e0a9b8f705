import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Screen } from '@/components/ui';
import { useQuoteRequest } from '@/hooks/quotes/useQuoteRequest';

import { EarlierRequests } from './EarlierRequests';
import { RequestResults } from './RequestResults';
import type { StepProps } from './StepProps';
import { WithdrawButton } from './WithdrawButton';

export function ResultsStep({ overview, screen }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { requests } = overview;
  const { isConfirmed, submission } = screen;
  const request =
    requests.find(({ id }) => id === submission?.requestId) ?? requests[0];
  const state = useQuoteRequest(request, overview, isConfirmed);
  const isRetryPrimary =
    state.outcome !== 'quoted' && state.retryRequest !== null;
  const isNewRequestPrimary =
    !isRetryPrimary &&
    !['quoted', 'sending', 'received'].includes(state.outcome);

  return (
    <Screen
      title={t('quotes.title')}
      footer={
        <Button
          variant={isNewRequestPrimary ? 'filled' : 'tinted'}
          label={t(
            `quotes.results.${isRetryPrimary ? 'editRequest' : 'newRequest'}`,
          )}
          isDisabled={state.isSending}
          onPress={screen.openForm}
        />
      }
    >
      {submission?.isRepeated && (
        <Banner
          tone='primary'
          icon='information-circle'
          message={t('quotes.results.repeated')}
        />
      )}
      <RequestResults request={request} state={state} />
      <EarlierRequests
        requests={requests.filter((other) => other !== request)}
        isConfirmed={isConfirmed}
      />
      <WithdrawButton />
    </Screen>
  );
}
