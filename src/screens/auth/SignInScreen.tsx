import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthFrame } from '@/components/auth/AuthFrame';
import { EmailField, PasswordField } from '@/components/auth/fields';
import { Button } from '@/components/ui';
import { useSignIn } from '@/hooks/auth/useCredentialForms';
import { useAccountActions } from '@/hooks/settings/useAccountActions';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    control,
    errorMessage,
    isExpired,
    isSubmitting,
    submit,
    focusField,
    getValues,
  } = useSignIn();
  const { isSigningOut, signOut } = useAccountActions();
  return (
    <AuthFrame
      title={t('auth.signIn.title')}
      message={t(isExpired ? 'auth.signIn.expired' : 'auth.signIn.message')}
      errorMessage={errorMessage}
      onBack={() => navigation.dispatch(StackActions.popTo('Welcome'))}
      actions={
        <>
          <Button
            label={t('auth.signIn.submit')}
            isLoading={isSubmitting}
            onPress={submit}
          />
          <Button
            label={t('auth.signIn.forgotPassword')}
            variant='plain'
            onPress={() =>
              navigation.navigate('PasswordReset', { email: getValues().email })
            }
          />
          {isExpired && (
            <Button
              label={t('auth.signIn.erase')}
              variant='plain'
              isLoading={isSigningOut}
              onPress={signOut}
            />
          )}
        </>
      }
    >
      <EmailField
        control={control}
        name='email'
        onSubmit={() => focusField('password')}
      />
      <PasswordField
        control={control}
        name='password'
        label={t('auth.password')}
        onSubmit={submit}
      />
    </AuthFrame>
  );
}
