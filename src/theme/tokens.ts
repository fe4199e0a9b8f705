export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const RADIUS = {
  tile: 11,
  control: 14,
  card: 18,
  sheet: 28,
  full: 999,
} as const;

export const BUTTON_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;

export const SHADOWS = {
  card: { boxShadow: '0 1px 3px rgba(13, 16, 32, 0.07)' },
  floating: { boxShadow: '0 4px 16px rgba(13, 16, 32, 0.16)' },
} as const;

export const FONTS = {
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
} as const;

export interface TextStyleToken {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  /**
   * `maxScale` is the upper limit of `fontScale`. The limit is lower for large text styles, as in
   * the system's typography.
   */
  maxScale: number;
}

export const TEXT_STYLES = {
  figure: {
    fontFamily: FONTS.extraBold,
    fontSize: 44,
    lineHeight: 52,
    letterSpacing: -1,
    maxScale: 1.15,
  },
  display: {
    fontFamily: FONTS.extraBold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.6,
    maxScale: 1.3,
  },
  title: {
    fontFamily: FONTS.bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.2,
    maxScale: 1.6,
  },
  heading: {
    fontFamily: FONTS.bold,
    fontSize: 17,
    lineHeight: 23,
    maxScale: 1.8,
  },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22, maxScale: 2 },
  bodyStrong: {
    fontFamily: FONTS.semiBold,
    fontSize: 15,
    lineHeight: 22,
    maxScale: 2,
  },
  button: {
    fontFamily: FONTS.bold,
    fontSize: 16,
    lineHeight: 22,
    maxScale: 1.6,
  },
  caption: {
    fontFamily: FONTS.medium,
    fontSize: 13,
    lineHeight: 18,
    maxScale: 2,
  },
  captionStrong: {
    fontFamily: FONTS.bold,
    fontSize: 13,
    lineHeight: 18,
    maxScale: 2,
  },
  footnote: {
    fontFamily: FONTS.medium,
    fontSize: 11.5,
    lineHeight: 15,
    maxScale: 2,
  },
  label: {
    fontFamily: FONTS.bold,
    fontSize: 11.5,
    lineHeight: 15,
    maxScale: 2,
  },
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.7,
    maxScale: 2,
  },
} satisfies Record<string, TextStyleToken>;

export type TextVariant = keyof typeof TEXT_STYLES;
