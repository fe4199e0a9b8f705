import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

export function WithdrawButton({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant='plain'
      tone='high'
      label={t('quotes.withdrawal.action')}
      onPress={onPress}
    />
  );
}
