import { useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  isValidEmail,
  isValidPassword,
  isValidResetCode,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  RESET_CODE_LENGTH,
} from '@rules/account';

import { IconButton, TextField, type TextFieldProps } from '@/components/ui';

interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** `onSubmit` is called on the input's `onSubmitEditing` event. */
  onSubmit: () => void;
  isLast?: boolean;
}

interface ValidatedFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, TextFieldProps {
  isValid: (text: string) => boolean;
  invalidMessage: string;
}

function ValidatedField<Values extends FieldValues>({
  control,
  name,
  onSubmit,
  isLast = false,
  isValid,
  invalidMessage,
  ...textFieldProps
}: ValidatedFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control,
    name,
    rules: { validate: (text) => isValid(text) || invalidMessage },
  });
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      autoCapitalize='none'
      autoCorrect={false}
      returnKeyType={isLast ? 'go' : 'next'}
      submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={() => onSubmit()}
      {...textFieldProps}
    />
  );
}

export function EmailField<Values extends FieldValues>(
  props: FieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <ValidatedField
      {...props}
      label={t('auth.email')}
      inputMode='email'
      autoComplete='email'
      textContentType='username'
      isValid={isValidEmail}
      invalidMessage={t('auth.invalidEmail')}
    />
  );
}

export function ResetCodeField<Values extends FieldValues>(
  props: FieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <ValidatedField
      {...props}
      label={t('auth.reset.code')}
      inputMode='numeric'
      autoComplete='one-time-code'
      isValid={isValidResetCode}
      invalidMessage={t('auth.reset.invalidCode', {
        length: RESET_CODE_LENGTH,
      })}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  label,
  ...props
}: FieldProps<Values> & { isNew?: boolean; label: string }): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const lengths = { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH };
  return (
    <ValidatedField
      {...props}
      isLast
      label={label}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('auth.passwordHint', lengths) : undefined}
      isValid={isNew ? isValidPassword : (text) => text !== ''}
      invalidMessage={
        isNew ? t('auth.invalidPassword', lengths) : t('auth.missingPassword')
      }
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color='secondary'
          accessibilityLabel={t(
            isVisible ? 'auth.hidePassword' : 'auth.showPassword',
          )}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
