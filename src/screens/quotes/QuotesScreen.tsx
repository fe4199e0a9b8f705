import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsentNotice } from '@/components/quotes/ConsentNotice';
import { ConsentStep } from '@/components/quotes/ConsentStep';
import { FormStep } from '@/components/quotes/FormStep';
import { ResultsStep } from '@/components/quotes/ResultsStep';
import { UnavailableStep } from '@/components/quotes/UnavailableStep';
import { WithdrawButton } from '@/components/quotes/WithdrawButton';
import { LoadingView, Screen, StatusView } from '@/components/ui';
import { useQuotesScreen } from '@/hooks/quotes/useQuotesScreen';
import { describeError } from '@/i18n/describeError';

export function QuotesScreen(): ReactElement {
  const { t } = useTranslation();
  const screen = useQuotesScreen();
  const { overview, loadError, step } = screen;

  if (!overview?.consent) {
    return (
      <Screen
        title={t('quotes.title')}
        footer={screen.canWithdraw && <WithdrawButton />}
      >
        {overview && <ConsentNotice {...overview} />}
        {loadError ? (
          <StatusView
            icon='cloud-offline'
            title={t('quotes.loadFailed')}
            message={describeError(loadError)}
            action={{
              label: t('common.retry'),
              onPress: screen.refreshOverview,
            }}
          />
        ) : (
          <LoadingView cardHeights={[140, 112, 112]} />
        )}
      </Screen>
    );
  }

  const { consent } = overview;
  const stepProps = { overview, consent, screen };
  switch (step) {
    case 'unavailable':
    case 'updateRequired':
      return <UnavailableStep {...stepProps} reason={step} />;
    case 'consent':
      // `key` resets the checkbox when `consentVersion` changes.
      return <ConsentStep key={consent.consentVersion} {...stepProps} />;
    case 'form':
      // `key` discards the field values that were entered under an earlier consent.
      return <FormStep key={consent.optedInAt} {...stepProps} />;
    case 'results':
      return <ResultsStep {...stepProps} />;
  }
}
