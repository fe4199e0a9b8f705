import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, StatusView } from '@/components/ui';

import { EarlierRequests } from './EarlierRequests';
import type { StepProps } from './StepProps';
import { WithdrawButton } from './WithdrawButton';

export function UnavailableStep({
  overview,
  screen,
  reason,
}: StepProps & { reason: 'unavailable' | 'updateRequired' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('quotes.title')}
      footer={screen.canWithdraw && <WithdrawButton />}
    >
      <StatusView
        icon={reason === 'unavailable' ? 'shield-checkmark' : 'arrow-up-circle'}
        title={t(`quotes.${reason}.title`)}
        message={t(`quotes.${reason}.message`)}
        action={{ label: t('quotes.goBack'), onPress: navigation.goBack }}
      />
      <EarlierRequests
        requests={overview.requests}
        isConfirmed={screen.isConfirmed}
      />
    </Screen>
  );
}
