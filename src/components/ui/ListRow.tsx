import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  /** `icon` is decorative, and is omitted when `hasLargeText` is true. */
  icon?: IconName;
  tone?: Tone;
  /** When set, `leading` replaces the icon tile. */
  leading?: ReactNode;
  /** `trailing` replaces the chevron. When `onPress` is set, `trailing` must not be a control. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** While `isBusy` is true, the row shows a spinner and ignores presses. */
  isBusy?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  isDestructive = false,
  isBusy = false,
  tone = isDestructive ? 'high' : 'primary',
  leading,
  trailing,
  onPress,
  accessibilityLabel,
}: Props): ReactElement {
  const { hasLargeText } = useTheme();
  const content = (
    <>
      {leading ??
        (icon && !hasLargeText && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.texts}>
        <Text variant='bodyStrong' color={isDestructive ? 'high' : 'default'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant='caption' color='secondary'>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {isBusy && <ActivityIndicator aria-hidden />}
      {trailing ??
        (onPress && !isBusy && (
          <Icon name='chevron-forward' size={18} color='secondary' />
        ))}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
