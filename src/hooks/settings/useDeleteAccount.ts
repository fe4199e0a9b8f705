import { useTranslation } from 'react-i18next';

import { showToast } from '@/hooks/common/toast';
import { useServerForm, type ServerForm } from '@/hooks/common/useServerForm';
import { useServices } from '@/hooks/common/useServices';

export function useDeleteAccount(): ServerForm<{ password: string }> {
  const { t } = useTranslation();
  const { account } = useServices();
  return useServerForm<{ password: string }>(
    { password: '' },
    async ({ password }) => {
      await account.deleteAccount(password);
      showToast(t('settings.deleteAccount.done'));
    },
  );
}
