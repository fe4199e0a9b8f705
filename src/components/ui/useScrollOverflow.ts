import { useState } from 'react';
import { StyleSheet, type ScrollViewProps, type ViewStyle } from 'react-native';

import { useTheme } from '@/theme';

interface ScrollOverflow {
  scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
  /** `footerBorder` is visible only while the content is taller than the `ScrollView`. */
  footerBorder: ViewStyle;
}

/**
 * Detects that the content of a `ScrollView` overflows its viewport, and returns the matching
 * `footerBorder`.
 */
export function useScrollOverflow(): ScrollOverflow {
  const { colors } = useTheme();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.round(contentHeight) > Math.round(viewportHeight);
  return {
    scrollViewProps: {
      onLayout: ({ nativeEvent }) =>
        setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
    footerBorder: {
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: isOverflowing ? colors.border : 'transparent',
    },
  };
}
