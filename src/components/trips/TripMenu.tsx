import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { createStyleHook, RADIUS, SHADOWS, SPACING } from '@/theme';

interface Props {
  top: number;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Renders an overlay instead of a `Modal`: its items open dialogs, and iOS cannot present a modal
 * while another is closing.
 */
export function TripMenu({ top, onClose, children }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={[styles.overlay, { paddingTop: top }]}
    >
      <Pressable
        role='button'
        aria-label={t('common.close')}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <ScrollView testID='trip-menu' style={styles.menu}>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    zIndex: 2,
    alignItems: 'flex-end',
    padding: SPACING.lg,
  },
  menu: {
    flexGrow: 0,
    width: 330,
    maxWidth: '100%',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    ...SHADOWS.floating,
  },
}));
