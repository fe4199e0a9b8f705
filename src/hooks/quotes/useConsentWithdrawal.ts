import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/hooks/common/toast';
import { useConfirmation } from '@/hooks/common/useConfirmation';
import { useServices } from '@/hooks/common/useServices';

/**
 * Returns a function that calls `requestConfirmation`, and `withdrawConsent` when the user
 * confirms.
 */
export function useConsentWithdrawal(): () => void {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { quoteCommands } = useServices();

  async function confirmAndWithdraw(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('quotes.withdrawal.title'),
      message: t('quotes.withdrawal.message'),
      confirmLabel: t('quotes.withdrawal.confirm'),
      cancelLabel: t('quotes.withdrawal.cancel'),
      icon: 'shield',
      isDestructive: true,
    });
    if (isConfirmed && (await quoteCommands.withdrawConsent())) {
      showToast(t('quotes.withdrawal.done'));
    }
  }

  return () => void confirmAndWithdraw().catch(showErrorToast);
}
