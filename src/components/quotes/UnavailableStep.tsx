import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, StatusView } from '@/components/ui';

import { EarlierRequests } from './EarlierRequests';
import type { StepProps } from './StepProps';
import { WithdrawButton } from './WithdrawButton';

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
        consent.status !== 'none' && (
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
