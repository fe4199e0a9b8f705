import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/theme';

const MIN_WINDOW_HEIGHT = 700;

/** Returns true when the window is shorter than `MIN_WINDOW_HEIGHT` or `hasLargeText` is true. */
export function useHasLimitedHeight(): boolean {
  const { hasLargeText } = useTheme();
  return useWindowDimensions().height < MIN_WINDOW_HEIGHT || hasLargeText;
}
