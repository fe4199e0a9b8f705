import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, Text, type IconName } from '@/components/ui';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { SPACING, useTheme, type Tone } from '@/theme';

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** `children` holds the action buttons. */
  children: ReactNode;
}

/** When `hasLargeText` is true, `children` precede `message`, so that they fit in the collapsed sheet. */
export function SheetPrompt({
  icon,
  tone,
  title,
  message,
  children,
}: Props): ReactElement {
  const { hasLargeText } = useTheme();
  useAnnouncement(`${title}. ${message}`);
  const messageText = (
    <Text variant='caption' color='secondary'>
      {message}
    </Text>
  );
  return (
    <View style={styles.prompt}>
      <View style={styles.explanation}>
        {!hasLargeText && <IconTile icon={icon} tone={tone} size={44} />}
        <View style={styles.texts}>
          <Text role='heading' variant='heading' maxScale={1.3}>
            {title}
          </Text>
          {!hasLargeText && messageText}
        </View>
      </View>
      <View>{children}</View>
      {hasLargeText && messageText}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACING.md },
  explanation: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
});
