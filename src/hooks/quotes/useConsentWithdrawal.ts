import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/hooks/common/toast';
import { useConfirmation } from '@/hooks/common/useConfirmation';
import { useCommand } from '@/hooks/common/useCommand';
import { useServices } from '@/hooks/common/useServices';
import { useGetQuoteOverviewQuery } from '@/store/endpoints/quotes';

interface ConsentWithdrawal {
  /** Asks for confirmation first. */
  withdrawConsent: () => void;
  /** The first attempt to tell the server failed, and sync has yet to deliver it. */
  isWithdrawalDelayed: boolean;
}

export function useConsentWithdrawal(): ConsentWithdrawal {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { data: overview } = useGetQuoteOverviewQuery();
  const { quoteCommands } = useServices();
  const { runCommand, isRunning } = useCommand();

  async function confirmAndWithdraw(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('quotes.withdrawal.title'),
      message: t('quotes.withdrawal.message'),
      confirmLabel: t('quotes.withdrawal.confirm'),
      cancelLabel: t('quotes.withdrawal.cancel'),
      icon: 'shield',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runCommand(() => quoteCommands.withdrawConsent());
    showToast(t('quotes.withdrawal.done'));
  }

  return {
    withdrawConsent: () => void confirmAndWithdraw().catch(showErrorToast),
    isWithdrawalDelayed: Boolean(overview?.isWithdrawalPending) && !isRunning,
  };
}
