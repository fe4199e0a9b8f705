import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScoreBadge } from '@/components/risk';
import { Button, Card, Icon, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import { useJourney } from '@/hooks/insights/useJourney';
import type { SaferJourney } from '@/services/insights/Insights';
import { SPACING, useTheme } from '@/theme';

export function RecommendationCard({
  journey,
}: {
  journey: SaferJourney;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { hasLargeText } = useTheme();
  const { title, routeDescription, openJourney } = useJourney(journey);
  const { trip, tripCount, alternative } = journey;

  return (
    <Card testID='recommendation'>
      <View style={styles.titles}>
        <Text role='heading' variant='overline' color='low'>
          {t('insights.recommendation.section')}
        </Text>
        <View>
          <Text variant='heading'>{title}</Text>
          <Text variant='caption' color='secondary'>
            {routeDescription}
          </Text>
        </View>
      </View>
      <View
        style={[styles.comparison, !hasLargeText && styles.inlineComparison]}
      >
        <View style={styles.scores}>
          <ScoreBadge score={trip.score} />
          <Icon name='arrow-forward' size={16} color='secondary' />
          <ScoreBadge score={alternative.score} />
        </View>
        <View style={!hasLargeText && styles.inlineTexts}>
          <Text variant='captionStrong'>
            {t('insights.recommendation.tripCount', { count: tripCount })}
          </Text>
          <Text variant='caption' color='secondary'>
            {t('insights.recommendation.basis', {
              date: formatDate(trip.startedAt),
            })}
          </Text>
        </View>
      </View>
      <Button
        variant='tinted'
        icon='git-branch-outline'
        label={t('insights.recommendation.action')}
        onPress={openJourney}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: { gap: SPACING.xs },
  comparison: { gap: SPACING.md },
  inlineComparison: { flexDirection: 'row', alignItems: 'center' },
  scores: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  inlineTexts: { flex: 1 },
});
