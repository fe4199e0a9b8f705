import { useServerForm, type ServerForm } from '@/hooks/common/useServerForm';
import { useSession } from '@/hooks/common/useSession';
import type { EmailCredentials } from '@/services/account/AccountService';
import {
  useSignInMutation,
  useSignUpMutation,
} from '@/store/endpoints/account';

export function useSignIn(): ServerForm<EmailCredentials> & {
  isExpired: boolean;
} {
  const { session } = useSession();
  const [signIn] = useSignInMutation();
  const form = useServerForm<EmailCredentials>(
    { email: session?.email ?? '', password: '' },
    (credentials) => signIn(credentials).unwrap(),
  );
  return { ...form, isExpired: session !== null };
}

export function useSignUp(): ServerForm<EmailCredentials> {
  const [signUp] = useSignUpMutation();
  return useServerForm<EmailCredentials>(
    { email: '', password: '' },
    (credentials) => signUp(credentials).unwrap(),
  );
}
