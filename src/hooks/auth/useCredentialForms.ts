import { useServerForm, type ServerForm } from '@/hooks/common/useServerForm';
import { useServices } from '@/hooks/common/useServices';
import { useSession } from '@/hooks/common/useSession';
import type { EmailCredentials } from '@/services/account/AccountService';

export function useSignIn(): ServerForm<EmailCredentials> & {
  isExpired: boolean;
} {
  const { session } = useSession();
  const { account } = useServices();
  const form = useServerForm<EmailCredentials>(
    { email: session?.email ?? '', password: '' },
    (credentials) => account.signIn(credentials),
  );
  return { ...form, isExpired: session !== null };
}

export function useSignUp(): ServerForm<EmailCredentials> {
  const { account } = useServices();
  return useServerForm<EmailCredentials>(
    { email: '', password: '' },
    (credentials) => account.signUp(credentials),
  );
}
