import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/hooks/common/toast';
import { useServerForm, type ServerForm } from '@/hooks/common/useServerForm';
import { useServices } from '@/hooks/common/useServices';

interface PasswordReset {
  /** The email of the latest code request; null before the first request. */
  sentEmail: string | null;
  emailForm: ServerForm<{ email: string }>;
  codeForm: ServerForm<{ code: string; password: string }>;
  resendCode: () => void;
  changeEmail: () => void;
}

export function usePasswordReset(initialEmail: string): PasswordReset {
  const { t } = useTranslation();
  const [sentEmail, setSentEmail] = useState<string | null>(null);
  const { account } = useServices();

  const emailForm = useServerForm<{ email: string }>(
    { email: initialEmail },
    async ({ email }) => {
      await account.requestPasswordReset(email);
      setSentEmail(email.trim());
    },
  );
  const codeForm = useServerForm<{ code: string; password: string }>(
    { code: '', password: '' },
    async (values) => {
      await account.resetPassword({ ...values, ...emailForm.getValues() });
      showToast(t('auth.reset.done'));
    },
  );

  function resendCode(): void {
    account
      .requestPasswordReset(emailForm.getValues().email)

      .then(() => showToast(t('auth.reset.resent')), showErrorToast);
  }

  return {
    sentEmail,
    emailForm,
    codeForm,
    resendCode,
    changeEmail: () => setSentEmail(null),
  };
}
