import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/hooks/common/toast';
import { useServerForm, type ServerForm } from '@/hooks/common/useServerForm';
import { useServices } from '@/hooks/common/useServices';
import { ApiError } from '@/services/api/ApiError';

import { useDataTransfer } from './useDataTransfer';

interface PasswordReset {
  /** `sentEmail` is the email of the latest code request; null before the first request. */
  sentEmail: string | null;
  /**
   * `isCodeLimitReached` is true when the latest request was rejected with `too_many_codes`; an
   * earlier code can still be valid.
   */
  isCodeLimitReached: boolean;
  emailForm: ServerForm<{ email: string }>;
  codeForm: ServerForm<{ code: string; password: string }>;
  resendCode: () => void;
  changeEmail: () => void;
}

export function usePasswordReset(initialEmail: string): PasswordReset {
  const { t } = useTranslation();
  const [sentEmail, setSentEmail] = useState<string | null>(null);
  const [isCodeLimitReached, setIsCodeLimitReached] = useState(false);
  const { account } = useServices();
  const offerTransfer = useDataTransfer();

  /** Returns false when the server sent no code because of `MAX_CODES_PER_HOUR`. */
  async function requestCode(email: string): Promise<boolean> {
    const isSent = await account.requestPasswordReset(email).then(
      () => true,
      (error: unknown) => {
        if (error instanceof ApiError && error.code === 'too_many_codes')
          return false;
        throw error;
      },
    );
    setIsCodeLimitReached(!isSent);
    return isSent;
  }

  const emailForm = useServerForm<{ email: string }>(
    { email: initialEmail },
    async ({ email }) => {
      await requestCode(email);
      setSentEmail(email.trim());
    },
  );
  const codeForm = useServerForm<{ code: string; password: string }>(
    { code: '', password: '' },
    async (values) => {
      await account.resetPassword({ ...values, ...emailForm.getValues() });
      showToast(t('auth.reset.done'));
      offerTransfer();
    },
  );

  function resendCode(): void {
    requestCode(emailForm.getValues().email).then(
      (isSent) => isSent && showToast(t('auth.reset.resent')),
      showErrorToast,
    );
  }

  return {
    sentEmail,
    isCodeLimitReached,
    emailForm,
    codeForm,
    resendCode,
    changeEmail() {
      codeForm.reset();
      setSentEmail(null);
    },
  };
}
