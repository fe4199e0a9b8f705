import { useServerForm, type ServerForm } from '@/hooks/common/useServerForm';
import { useServices } from '@/hooks/common/useServices';

export function useDeleteAccount(): ServerForm<{ password: string }> {
  const { account } = useServices();
  return useServerForm<{ password: string }>({ password: '' }, ({ password }) =>
    account.deleteAccount(password),
  );
}
