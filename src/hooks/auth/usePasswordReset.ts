import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/hooks/common/toast';
import { useServerForm, type ServerForm } from '@/hooks/common/useServerForm';
import {
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
} from '@/store/endpoints/account';

interface PasswordReset {
  /** The address that a code was requested for; null on the first step. */
  sentEmail: string | null;
  emailForm: ServerForm<{ email: string }>;
  codeForm: ServerForm<{ code: string; password: string }>;
  resendCode: () => void;
  changeEmail: () => void;
}

export function usePasswordReset(initialEmail: string): PasswordReset {
  const { t } = useTranslation();
  const [sentEmail, setSentEmail] = useState<string | null>(null);
  const [requestCode] = useRequestPasswordResetMutation();
  const [resetPassword] = useResetPasswordMutation();

  const emailForm = useServerForm<{ email: string }>(
    { email: initialEmail },
    async ({ email }) => {
      await requestCode(email).unwrap();
      setSentEmail(email.trim());
    },
  );
  const codeForm = useServerForm<{ code: string; password: string }>(
    { code: '', password: '' },
    async (values) => {
      await resetPassword({ ...values, ...emailForm.getValues() }).unwrap();
      showToast(t('auth.reset.done'));
    },
  );

  function resendCode(): void {
    requestCode(emailForm.getValues().email)
      .unwrap()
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
