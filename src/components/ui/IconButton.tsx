import type { ReactElement } from 'react';

import { createStyleHook, MIN_TOUCH_SIZE, RADIUS, SHADOWS } from '@/theme';

import { Icon, type IconName } from './Icon';
import type { TextColor } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** `floating` adds a background and a shadow, for use over a map. */
  variant?: 'plain' | 'floating';
  color?: TextColor;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  color = 'default',
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, variant === 'floating' && styles.floating]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...SHADOWS.floating,
  },
}));
