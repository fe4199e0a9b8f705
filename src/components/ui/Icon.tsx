import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme } from '@/theme';

import { getTextColor, type TextColor } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/**
 * `Icon` is hidden from screen readers, because the adjacent text or control provides the label.
 */
export function Icon({
  name,
  size = 20,
  color = 'default',
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={getTextColor(colors, color)}
    />
  );
}
