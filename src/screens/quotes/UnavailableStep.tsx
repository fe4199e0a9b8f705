import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EarlierRequests } from '@/components/quotes/EarlierRequests';
import { WithdrawButton } from '@/components/quotes/WithdrawButton';
import { Screen, StatusView } from '@/components/ui';
import { isOptedIn } from '@/services/quotes/QuoteRequest';

import type { StepProps } from './StepProps';

export function UnavailableStep({
  overview,
  consent,
  actions,
}: StepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('quotes.title')}
      footer={
        isOptedIn(consent) && (
          <WithdrawButton onPress={actions.withdrawConsent} />
        )
      }
    >
      <StatusView
        icon='shield-checkmark'
        title={t('quotes.unavailable.title')}
        message={t('quotes.unavailable.message')}
        action={{
          label: t('quotes.unavailable.action'),
          onPress: navigation.goBack,
        }}
      />
      <EarlierRequests requests={overview.requests} />
    </Screen>
  );
}
