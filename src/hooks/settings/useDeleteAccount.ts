import { useTranslation } from 'react-i18next';

import { showToast } from '@/hooks/common/toast';
import { useServerForm, type ServerForm } from '@/hooks/common/useServerForm';
import { useDeleteAccountMutation } from '@/store/endpoints/account';

export function useDeleteAccount(): ServerForm<{ password: string }> {
  const { t } = useTranslation();
  const [deleteAccount] = useDeleteAccountMutation();
  return useServerForm<{ password: string }>(
    { password: '' },
    async ({ password }) => {
      await deleteAccount(password).unwrap();
      showToast(t('settings.deleteAccount.done'));
    },
  );
}
