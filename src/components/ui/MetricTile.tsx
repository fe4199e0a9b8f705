import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, useTheme } from '@/theme';

import { Card } from './Card';
import { Text, type TextColor } from './Text';

interface Props {
  value: string;
  label: string;
  color?: TextColor;
}

export function MetricTile({ value, label, color }: Props): ReactElement {
  const { hasLargeText } = useTheme();
  return (
    <Card accessible style={[styles.tile, !hasLargeText && styles.inlineTile]}>
      <Text variant='title' color={color}>
        {value}
      </Text>
      <Text variant='caption' color='secondary'>
        {label}
      </Text>
    </Card>
  );
}

export function MetricRow({ children }: { children: ReactNode }): ReactElement {
  const { hasLargeText } = useTheme();
  return (
    <View style={[styles.metrics, !hasLargeText && styles.inlineMetrics]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  metrics: { gap: SPACING.sm },
  inlineMetrics: { flexDirection: 'row' },
  tile: { gap: 0, paddingHorizontal: 14, paddingVertical: SPACING.md },
  inlineTile: { flex: 1 },
});
