import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { Text } from './Text';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text
      role='heading'
      variant='overline'
      color='secondary'
      style={styles.title}
    >
      {title}
    </Text>
  );
}

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  title: { marginTop: SPACING.xs, marginHorizontal: SPACING.xs },
});
