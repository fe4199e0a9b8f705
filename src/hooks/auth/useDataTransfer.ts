import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/hooks/common/toast';
import { useConfirmation } from '@/hooks/common/useConfirmation';
import { useServices } from '@/hooks/common/useServices';

/** Returns a function that requests confirmation for each transferable `InactiveUser`, then calls `transferData`. */
export function useDataTransfer(): () => void {
  const { t } = useTranslation();
  const { accountRecovery } = useServices();
  const requestConfirmation = useConfirmation();

  async function confirmAndTransfer(): Promise<void> {
    const users = await accountRecovery.listInactiveUsers();
    for (const { userId, tripCount } of users.filter(
      (user) => user.isTransferable,
    )) {
      const isConfirmed = await requestConfirmation({
        icon: 'shield',
        title: t('auth.transfer.title'),
        message: t('auth.transfer.message', { count: tripCount }),
        confirmLabel: t('auth.transfer.confirm'),
        cancelLabel: t('auth.transfer.cancel'),
      });
      if (!isConfirmed) continue;
      await accountRecovery.transferData(userId);
      showToast(t('auth.transfer.done'));
    }
  }

  return () => void confirmAndTransfer().catch(showErrorToast);
}
