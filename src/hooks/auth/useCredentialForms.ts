import { useServerForm, type ServerForm } from '@/hooks/common/useServerForm';
import { useServices } from '@/hooks/common/useServices';
import { useSession } from '@/hooks/common/useSession';
import type { EmailCredentials } from '@/services/account/AccountService';

import { useDataTransfer } from './useDataTransfer';

export function useSignIn(
  initialEmail?: string,
): ServerForm<EmailCredentials> & { isExpired: boolean } {
  const { session } = useSession();
  const { account } = useServices();
  const offerTransfer = useDataTransfer();
  const form = useServerForm<EmailCredentials>(
    { email: initialEmail || (session?.email ?? ''), password: '' },
    (credentials) => account.signIn(credentials).then(offerTransfer),
  );
  return { ...form, isExpired: session !== null };
}

export function useSignUp(initialEmail = ''): ServerForm<EmailCredentials> {
  const { account } = useServices();
  const offerTransfer = useDataTransfer();
  return useServerForm<EmailCredentials>(
    { email: initialEmail, password: '' },
    (credentials) => account.signUp(credentials).then(offerTransfer),
  );
}
