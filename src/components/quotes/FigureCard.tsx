import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeScore, getBandLabel, getScoreTone } from '@/components/risk';
import { Card, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import type { QuoteEligibility } from '@/services/quotes/QuoteRequest';
import { RADIUS, SPACING, useTheme } from '@/theme';
import { METERS_PER_KM } from '@scoring';

import { ScoreScale } from './ScoreScale';

interface Props extends QuoteEligibility {
  avgScore: number;
  reducedScore: number | null;
}

export function FigureCard({
  avgScore,
  tripCount,
  totalDistanceKm,
  removedTripCount,
  reducedScore,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, hasLargeText } = useTheme();
  const { formatDistance } = useFormatter();
  const tone = getScoreTone(avgScore);

  return (
    <Card>
      <View style={[styles.summary, !hasLargeText && styles.inlineSummary]}>
        <View
          accessible
          role='img'
          aria-label={describeScore(avgScore)}
          style={[styles.score, { backgroundColor: colors[tone].tint }]}
        >
          <Text variant='display' color={tone} maxScale={1.3}>
            {avgScore}
          </Text>
          <Text
            variant='captionStrong'
            color={tone}
            maxScale={1.3}
            style={styles.band}
          >
            {getBandLabel(avgScore)}
          </Text>
        </View>
        <View style={!hasLargeText && styles.inlineTexts}>
          <Text role='heading' variant='heading'>
            {t('quotes.figure.title')}
          </Text>
          <Text variant='caption' color='secondary'>
            {t('quotes.figure.basis', {
              drives: t('quotes.drives', { count: tripCount }),
              distance: formatDistance(totalDistanceKm * METERS_PER_KM),
            })}
            {removedTripCount > 0 &&
              ` ${t('quotes.figure.removed', { count: removedTripCount })}`}
          </Text>
        </View>
      </View>
      <ScoreScale score={avgScore} reducedScore={reducedScore} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 14, alignItems: 'flex-start' },
  inlineSummary: { flexDirection: 'row', alignItems: 'center' },
  score: {
    minWidth: 72,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  band: { marginTop: -SPACING.xs },
  inlineTexts: { flex: 1 },
});
