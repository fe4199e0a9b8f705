import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps,
  type TextStyle,
} from 'react-native';

import {
  TEXT_STYLES,
  useTheme,
  type Colors,
  type TextStyleToken,
  type TextVariant,
  type Tone,
} from '@/theme';

export type TextColor = 'default' | 'secondary' | 'onFill' | Tone;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  isCentered?: boolean;
  /** `isTabular` selects fixed-width digits, so that a changing number keeps its width. */
  isTabular?: boolean;
  /** `maxScale` overrides the scale limit of `variant`, for text in a fixed-size container. */
  maxScale?: number;
}

export function getTextColor(colors: Colors, color: TextColor): string {
  if (color === 'default') return colors.text;
  if (color === 'secondary') return colors.textSecondary;
  if (color === 'onFill') return colors.textOnFill;
  return colors[color].text;
}

export function useScaledFont(
  variant: TextVariant,
  maxScale?: number,
): TextStyle {
  const { fontScale } = useTheme();
  const token: TextStyleToken = TEXT_STYLES[variant];
  const scale = Math.min(fontScale, maxScale ?? token.maxScale);
  return {
    fontFamily: token.fontFamily,
    fontSize: token.fontSize * scale,
    lineHeight: token.lineHeight * scale,
    letterSpacing: token.letterSpacing,
  };
}

export function Text({
  variant = 'body',
  color = 'default',
  isCentered = false,
  isTabular = false,
  maxScale,
  style,
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const font = useScaledFont(variant, maxScale);
  return (
    <NativeText
      allowFontScaling={false}
      style={[
        font,
        { color: getTextColor(colors, color), flexShrink: 1 },
        variant === 'overline' && { textTransform: 'uppercase' },
        isCentered && { textAlign: 'center' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
