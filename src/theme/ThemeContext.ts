import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

const LARGE_TEXT_SCALE = 1.35;

export interface Theme {
  colors: Colors;
  isDark: boolean;
  /** `fontScale` is the system font scale; 1 is the default size. */
  fontScale: number;
  /**
   * `hasLargeText` is true when `fontScale` is at least `LARGE_TEXT_SCALE`; row layouts then become
   * columns.
   */
  hasLargeText: boolean;
}

export function createTheme(isDark: boolean, fontScale: number): Theme {
  return {
    colors: isDark ? DARK_COLORS : LIGHT_COLORS,
    isDark,
    fontScale,
    hasLargeText: fontScale >= LARGE_TEXT_SCALE,
  };
}

export const ThemeContext = createContext(createTheme(false, 1));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/**
 * Calls `defineStyles` for each color scheme, and returns a hook that selects the current scheme's
 * style sheet.
 */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(defineStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
