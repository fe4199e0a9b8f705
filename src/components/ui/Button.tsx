import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {
  BUTTON_HEIGHT,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  useTheme,
} from '@/theme';

import { Icon, type IconName } from './Icon';
import { getTextColor, Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'tinted' | 'plain';
  /**
   * The `pill` size is compact and is used in headers; the `link` size has no padding and is used
   * inline.
   */
  size?: 'regular' | 'pill' | 'link';
  tone?: 'primary' | 'high' | 'neutral';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  size = 'regular',
  variant = size === 'link' ? 'plain' : 'filled',
  tone = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const contentColor = variant === 'filled' ? 'onFill' : tone;
  const backgroundColor = {
    filled: colors[tone].text,
    tinted: colors[tone].tint,
    plain: 'transparent',
  }[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          color={getTextColor(colors, contentColor)}
        />
      )}
      {icon && !isLoading && (
        <Icon name={icon} size={18} color={contentColor} />
      )}
      <Text
        variant={size === 'regular' ? 'button' : 'captionStrong'}
        maxScale={1.6}
        color={contentColor}
        isCentered={size !== 'link'}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  regular: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  pill: { paddingHorizontal: SPACING.lg, borderRadius: RADIUS.full },
  link: { minWidth: MIN_TOUCH_SIZE, justifyContent: 'flex-start' },
  disabled: { opacity: 0.45 },
});
