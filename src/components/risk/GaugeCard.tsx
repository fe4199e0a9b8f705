import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { SPACING, useTheme } from '@/theme';

import { ScoreGauge } from './ScoreGauge';

const GAUGE_SIZE = 108;

interface Props {
  score: number | null;
  title: string;
  message: string;
  /** `children` is rendered below `message`. */
  children?: ReactNode;
}

/** Lays out `title` and `message` beside the gauge, or below it when `hasLargeText` is true. */
export function GaugeCard({
  score,
  title,
  message,
  children,
}: Props): ReactElement {
  const { hasLargeText } = useTheme();
  return (
    <Card style={!hasLargeText && styles.inlineCard}>
      <ScoreGauge score={score} size={GAUGE_SIZE} />
      <View style={styles.texts}>
        <View>
          <Text role='heading' variant='heading'>
            {title}
          </Text>
          <Text variant='caption' color='secondary'>
            {message}
          </Text>
        </View>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  inlineCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flexShrink: 1, gap: SPACING.sm },
});
