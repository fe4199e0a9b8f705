import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, MIN_TOUCH_SIZE, SPACING, useTheme } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useScrollOverflow } from './useScrollOverflow';

interface Props {
  title?: string;
  /** `tab` has a large title; `stack` has a back button and a centered title. */
  variant?: 'tab' | 'stack' | 'headerless';
  headerAction?: ReactNode;
  /** `footer` is fixed below `children`. */
  footer?: ReactNode;
  /**
   * When `isForm` and `hasLargeText` are true, `footer` scrolls with `children`, so that a field fits
   * above the keyboard.
   */
  isForm?: boolean;
  /** `isScrollable` is false when `children` contains its own scroll view. */
  isScrollable?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  /** When set, `onBack` replaces `navigation.goBack` as the handler of the back button. */
  onBack?: () => void;
  children: ReactNode;
}

/**
 * `Screen` provides the safe-area insets, the header, scrolling and keyboard avoidance for
 * `children`.
 */
export function Screen({
  title,
  variant = 'stack',
  headerAction,
  footer,
  isForm = false,
  isScrollable = true,
  refreshControl,
  onBack,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom =
    variant === 'tab' ? SPACING.lg : Math.max(insets.bottom, SPACING.lg);
  const isFooterPinned = Boolean(footer) && !(isForm && hasLargeText);
  const { scrollViewProps, footerBorder } = useScrollOverflow();

  return (
    <KeyboardAvoidingView
      behavior='padding'
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {variant === 'tab' && (
        <TabHeader title={title} headerAction={headerAction} />
      )}
      {variant === 'stack' && (
        <StackHeader
          title={title}
          headerAction={headerAction}
          onBack={onBack}
        />
      )}
      {isScrollable ? (
        <ScrollView
          {...scrollViewProps}
          keyboardShouldPersistTaps='handled'
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: isFooterPinned ? SPACING.lg : paddingBottom },
          ]}
        >
          {children}
          {footer && !isFooterPinned ? (
            <View style={styles.inlineFooter}>{footer}</View>
          ) : null}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {isFooterPinned && (
        <View style={[styles.footer, footerBorder, { paddingBottom }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

function TabHeader({
  title,
  headerAction,
}: Pick<Props, 'title' | 'headerAction'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tabHeader}>
      <Text role='heading' variant='display'>
        {title}
      </Text>
      {headerAction}
    </View>
  );
}

function StackHeader({
  title,
  headerAction,
  onBack,
}: Pick<Props, 'title' | 'headerAction' | 'onBack'>): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <View style={styles.stackHeader}>
      <IconButton
        icon='chevron-back'
        accessibilityLabel={t('common.back')}
        onPress={onBack ?? navigation.goBack}
      />
      {title ? (
        <Text
          role='heading'
          variant='heading'
          isCentered
          maxScale={1.4}
          numberOfLines={2}
        >
          {title}
        </Text>
      ) : null}
      <View style={styles.headerAction}>{headerAction}</View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  tabHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    alignContent: 'center',
    gap: SPACING.sm,
    minHeight: 60,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  stackHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 56,
    paddingHorizontal: SPACING.xs,
  },
  headerAction: { minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-end' },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  inlineFooter: { gap: SPACING.sm, marginTop: 'auto', paddingTop: SPACING.md },
}));
