import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthFrame } from '@/components/auth/AuthFrame';
import { ExpiredSessionCard } from '@/components/auth/ExpiredSessionCard';
import { EmailField, PasswordField } from '@/components/auth/fields';
import { Button } from '@/components/ui';
import { useSignIn } from '@/hooks/auth/useCredentialForms';
import type { ScreenProps } from '@/navigators/routes';

export function SignInScreen({ route }: ScreenProps<'SignIn'>): ReactElement {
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
  } = useSignIn(route.params?.email);
  return (
    <AuthFrame
      title={t(isExpired ? 'auth.expired.title' : 'auth.signIn.title')}
      message={t(isExpired ? 'auth.expired.message' : 'auth.signIn.message')}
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
          {isExpired && <ExpiredSessionCard />}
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
