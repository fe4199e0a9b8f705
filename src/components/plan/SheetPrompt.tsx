import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, Text, type IconName } from '@/components/ui';
import { SPACING, type Tone } from '@/theme';

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
}

/** Says why there are no routes, compactly enough for the collapsed sheet of a small phone. */
export function SheetPrompt({
  icon,
  tone,
  title,
  message,
  children,
}: Props): ReactElement {
  return (
    <View>
      <View style={styles.explanation}>
        <IconTile icon={icon} tone={tone} size={44} />
        <View style={styles.texts}>
          <Text role='heading' variant='heading'>
            {title}
          </Text>
          <Text variant='caption' color='secondary'>
            {message}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  explanation: {
    flexDirection: 'row',
    gap: SPACING.md,
    marginBottom: SPACING.lg,
  },
  texts: { flex: 1 },
});
