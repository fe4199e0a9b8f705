import { useTranslation } from 'react-i18next';

import { useDataTransfer } from '@/hooks/auth/useDataTransfer';
import { showErrorToast } from '@/hooks/common/toast';
import { useConfirmation } from '@/hooks/common/useConfirmation';
import { useServices } from '@/hooks/common/useServices';
import type { InactiveUser } from '@/services/account/AccountRecovery';
import { useListInactiveUsersQuery } from '@/store/endpoints/account';

interface InactiveUserItem extends InactiveUser {
  maskedEmail: string;
  remove: () => void;
}

/**
 * Masks `email` except for its first character and domain, because `email` does not belong to the
 * active user.
 */
function maskEmail(email: string): string {
  return `${email[0]}•••${email.slice(email.indexOf('@'))}`;
}

export function useInactiveUsers(): {
  users: InactiveUserItem[];
  offerTransfer: () => void;
} {
  const { t } = useTranslation();
  const { session } = useServices();
  const requestConfirmation = useConfirmation();
  const { data: users = [] } = useListInactiveUsersQuery();

  async function confirmAndRemove({
    userId,
    email,
  }: InactiveUser): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash',
      title: t('settings.inactiveUsers.removeTitle'),
      message: t('settings.inactiveUsers.removeMessage', {
        name: maskEmail(email),
      }),
      confirmLabel: t('settings.inactiveUsers.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await session.deleteLocalUser(userId);
  }

  return {
    users: users.map((user) => ({
      ...user,
      maskedEmail: maskEmail(user.email),
      remove: () => void confirmAndRemove(user).catch(showErrorToast),
    })),
    offerTransfer: useDataTransfer(),
  };
}
