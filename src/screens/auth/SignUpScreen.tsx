import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthFrame } from '@/components/auth/AuthFrame';
import { EmailField, PasswordField } from '@/components/auth/fields';
import { Button } from '@/components/ui';
import { useSignUp } from '@/hooks/auth/useCredentialForms';
import { useOpenPrivacyNotice } from '@/hooks/common/useOpenPrivacyNotice';
import type { ScreenProps } from '@/navigators/routes';

export function SignUpScreen({ route }: ScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPrivacyNotice = useOpenPrivacyNotice();
  const { control, errorMessage, isSubmitting, submit, focusField, getValues } =
    useSignUp(route.params?.email);
  return (
    <AuthFrame
      title={t('auth.signUp.title')}
      message={t('auth.signUp.message')}
      errorMessage={errorMessage}
      actions={
        <>
          <Button
            label={t('auth.signUp.submit')}
            isLoading={isSubmitting}
            onPress={submit}
          />
          <Button
            label={t('auth.signUp.signIn')}
            variant='plain'
            onPress={() =>
              navigation.dispatch(
                StackActions.replace('SignIn', { email: getValues().email }),
              )
            }
          />
          <Button
            label={t('auth.signUp.privacy')}
            variant='plain'
            size='pill'
            tone='neutral'
            icon='lock-closed'
            onPress={openPrivacyNotice}
          />
        </>
      }
    >
      <EmailField
        control={control}
        name='email'
        onSubmit={() => focusField('password')}
      />
      <PasswordField
        isNew
        control={control}
        name='password'
        label={t('auth.password')}
        onSubmit={submit}
      />
    </AuthFrame>
  );
}
