import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsentStep } from '@/components/quotes/ConsentStep';
import { FormStep } from '@/components/quotes/FormStep';
import { ResultsStep } from '@/components/quotes/ResultsStep';
import { UnavailableStep } from '@/components/quotes/UnavailableStep';
import { LoadingView, Screen, StatusView } from '@/components/ui';
import { useQuotesScreen } from '@/hooks/quotes/useQuotesScreen';
import { describeError } from '@/i18n/describeError';

export function QuotesScreen(): ReactElement {
  const { t } = useTranslation();
  const { overview, loadError, refreshOverview, step, actions } =
    useQuotesScreen();

  if (!overview?.consent) {
    return (
      <Screen title={t('quotes.title')}>
        {loadError ? (
          <StatusView
            icon='cloud-offline'
            title={t('quotes.loadFailed')}
            message={describeError(loadError)}
            action={{ label: t('common.retry'), onPress: refreshOverview }}
          />
        ) : (
          <LoadingView cardHeights={[140, 112, 112]} />
        )}
      </Screen>
    );
  }

  const stepProps = { overview, consent: overview.consent, actions };
  switch (step) {
    case 'unavailable':
      return <UnavailableStep {...stepProps} />;
    case 'consent':
      // The key unticks the box when the terms change.
      return (
        <ConsentStep key={overview.consent.consentVersion} {...stepProps} />
      );
    case 'form':
      return <FormStep {...stepProps} />;
    case 'results':
      return <ResultsStep {...stepProps} />;
  }
}
