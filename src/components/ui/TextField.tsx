import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import {
  BUTTON_HEIGHT,
  createStyleHook,
  RADIUS,
  SPACING,
  useTheme,
} from '@/theme';

import { Text, useScaledFont } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** When `isLabelHidden` is true, `label` is exposed to screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { fontFamily, fontSize } = useScaledFont('body');
  const [isFocused, setIsFocused] = useState(false);
  const note = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text aria-hidden variant='captionStrong'>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          Boolean(error) && styles.invalidBox,
        ]}
      >
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        <TextInput
          aria-label={label}
          accessibilityHint={note}
          allowFontScaling={false}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          style={[styles.input, { fontFamily, fontSize }]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {note ? (
        <Text
          role={error ? 'alert' : undefined}
          variant='caption'
          color={error ? 'high' : 'secondary'}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary.line },
  invalidBox: { borderColor: colors.high.text },
  leading: { marginLeft: 14, marginRight: -SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: BUTTON_HEIGHT - 3,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    color: colors.text,
  },
}));
