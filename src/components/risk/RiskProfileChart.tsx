import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRiskBand } from '@scoring';

import { Text } from '@/components/ui';
import { SPACING, useTheme } from '@/theme';

const MIN_BAR_HEIGHT = 3;
/**
 * `FULL_HEIGHT_EXPOSURE` is the relative exposure of a full-height bar. It is constant, so charts
 * of different routes share a scale.
 */
const FULL_HEIGHT_EXPOSURE = 2.5;

interface Props {
  /** `profile` is the value of `ScoredRoute.profile`. */
  profile: number[];
  height?: number;
  /** When `endLabel` is set, the chart has an axis from "Start" to `endLabel`. */
  endLabel?: string;
}

export function RiskProfileChart({
  profile,
  height = 40,
  endLabel,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bars = profile.map((exposure) => ({
    band:
      exposure > 0
        ? getRiskBand(Math.min(100, Math.round(exposure * 100)))
        : null,
    height:
      MIN_BAR_HEIGHT +
      (height - MIN_BAR_HEIGHT) * Math.min(1, exposure / FULL_HEIGHT_EXPOSURE),
  }));
  const summary = t('risk.profile.summary', {
    count: bars.filter(({ band }) => band === 'high').length,
    total: bars.length,
  });

  return (
    <View accessible role='img' aria-label={summary} style={styles.chart}>
      <View style={[styles.bars, { height }]}>
        {bars.map((bar, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              {
                height: bar.height,
                backgroundColor: bar.band
                  ? colors[bar.band].line
                  : colors.border,
              },
            ]}
          />
        ))}
      </View>
      {endLabel ? (
        <View style={styles.axis}>
          <Text variant='caption' color='secondary'>
            {t('risk.profile.start')}
          </Text>
          <Text variant='caption' color='secondary'>
            {endLabel}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs + 2 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { flex: 1, borderRadius: 2.5 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
