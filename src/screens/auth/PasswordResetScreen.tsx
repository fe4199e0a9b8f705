import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RESET_CODE_LIFETIME_MINUTES } from '@rules/account';

import { AuthFrame } from '@/components/auth/AuthFrame';
import {
  EmailField,
  PasswordField,
  ResetCodeField,
} from '@/components/auth/fields';
import { Button } from '@/components/ui';
import { usePasswordReset } from '@/hooks/auth/usePasswordReset';
import type { ScreenProps } from '@/navigators/routes';

export function PasswordResetScreen({
  route,
}: ScreenProps<'PasswordReset'>): ReactElement {
  const { t } = useTranslation();
  const {
    sentEmail,
    isCodeLimitReached,
    emailForm,
    codeForm,
    resendCode,
    changeEmail,
  } = usePasswordReset(route.params.email);

  if (sentEmail === null) {
    return (
      <AuthFrame
        title={t('auth.reset.emailTitle')}
        message={t('auth.reset.emailMessage')}
        errorMessage={emailForm.errorMessage}
        actions={
          <Button
            label={t('auth.reset.sendCode')}
            isLoading={emailForm.isSubmitting}
            onPress={emailForm.submit}
          />
        }
      >
        <EmailField
          isLast
          control={emailForm.control}
          name='email'
          onSubmit={emailForm.submit}
        />
      </AuthFrame>
    );
  }
  return (
    <AuthFrame
      title={t(
        isCodeLimitReached ? 'auth.reset.limitTitle' : 'auth.reset.codeTitle',
      )}
      message={t(
        isCodeLimitReached
          ? 'auth.reset.limitMessage'
          : 'auth.reset.codeMessage',
        {
          email: sentEmail,
          minutes: RESET_CODE_LIFETIME_MINUTES,
        },
      )}
      errorMessage={codeForm.errorMessage}
      onBack={changeEmail}
      actions={
        <>
          <Button
            label={t('auth.reset.submit')}
            isLoading={codeForm.isSubmitting}
            onPress={codeForm.submit}
          />
          <Button
            label={t('auth.reset.resend')}
            variant='plain'
            onPress={resendCode}
          />
        </>
      }
    >
      <ResetCodeField
        control={codeForm.control}
        name='code'
        onSubmit={() => codeForm.focusField('password')}
      />
      <PasswordField
        isNew
        control={codeForm.control}
        name='password'
        label={t('auth.newPassword')}
        onSubmit={codeForm.submit}
      />
    </AuthFrame>
  );
}
