import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** When `onPress` is set, the banner is a button. */
  onPress?: () => void;
  /** `actionLabel` is the label of `onPress`, shown after `message`. */
  actionLabel?: string;
}

export function Banner({
  message,
  tone = 'moderate',
  icon = 'alert-circle',
  onPress,
  actionLabel,
}: Props): ReactElement {
  const { colors, hasLargeText } = useTheme();
  useAnnouncement(message);
  const style = [styles.banner, { backgroundColor: colors[tone].tint }];
  const content = (
    <>
      {!hasLargeText && <Icon name={icon} size={18} color={tone} />}
      <View style={[styles.texts, !hasLargeText && styles.inlineTexts]}>
        <Text variant='captionStrong' color={tone} style={styles.message}>
          {message}
        </Text>
        {actionLabel ? (
          <Text variant='captionStrong' color={tone} style={styles.action}>
            {actionLabel}
          </Text>
        ) : null}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View role='alert' style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
  },
  texts: { flex: 1, gap: SPACING.sm },
  inlineTexts: { flexDirection: 'row', alignItems: 'center' },
  message: { flexGrow: 1 },
  action: { flexShrink: 0, textDecorationLine: 'underline' },
});
