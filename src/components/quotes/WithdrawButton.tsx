import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useConsentWithdrawal } from '@/hooks/quotes/useConsentWithdrawal';

export function WithdrawButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant='plain'
      tone='high'
      label={t('quotes.withdrawal.action')}
      onPress={useConsentWithdrawal()}
    />
  );
}
