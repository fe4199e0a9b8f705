import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { formatWithMask, type Mask } from 'react-native-mask-input';

import { TextField, type TextFieldProps } from '@/components/ui';
import type { QuoteDraft } from '@/services/quotes/QuoteRequest';

interface Props extends TextFieldProps {
  control: Control<QuoteDraft>;
  name: keyof QuoteDraft;
  mask?: Mask;
  /**
   * `normalizeText` runs in `onBlur`, because changing `value` during input would move the cursor.
   */
  normalizeText?: (text: string) => string;
}

export function QuoteField({
  control,
  name,
  mask,
  normalizeText,
  ...textFieldProps
}: Props): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      error={error?.message}
      autoCorrect={false}
      returnKeyType='next'
      submitBehavior='submit'
      onChangeText={(text) => onChange(formatWithMask({ text, mask }).masked)}
      onBlur={() => {
        if (normalizeText) onChange(normalizeText(value));
        onBlur();
      }}
      {...textFieldProps}
    />
  );
}
