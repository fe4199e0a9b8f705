import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, RADIUS, SPACING, useTheme, type Tone } from '@/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useScrollOverflow } from './useScrollOverflow';

interface Props {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  onClose: () => void;
  /** `actions` is fixed below the scrolling content. */
  actions: ReactNode;
  children?: ReactNode;
}

/** `Dialog` is visible while mounted; it has no `visible` prop. */
export function Dialog({
  title,
  message,
  icon,
  tone,
  onClose,
  actions,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useTheme();
  const { scrollViewProps, footerBorder } = useScrollOverflow();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType='fade'
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior='padding'
        style={[styles.scrim, { paddingTop: insets.top }]}
      >
        <Pressable
          aria-hidden
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.dialog,
            { marginBottom: Math.max(insets.bottom, SPACING.md) },
          ]}
        >
          <ScrollView
            {...scrollViewProps}
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={styles.content}
          >
            {icon && !hasLargeText && (
              <IconTile icon={icon} tone={tone} size={48} />
            )}
            <Text role='heading' variant='title'>
              {title}
            </Text>
            {message ? <Text color='secondary'>{message}</Text> : null}
            {children && <View style={styles.controls}>{children}</View>}
          </ScrollView>
          <View style={[styles.actions, footerBorder]}>{actions}</View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  dialog: {
    flexShrink: 1,
    overflow: 'hidden',
    margin: SPACING.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.sm },
  controls: { marginTop: SPACING.sm },
  actions: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
}));
