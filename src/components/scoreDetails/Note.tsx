import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { SPACING } from '@/theme';

export function Note({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name='information-circle' size={18} color='secondary' />
      <Text variant='caption' style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
