import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScoreBadge } from '@/components/risk';
import { Button, Card, Icon, Section, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import type { JourneyWaypoints } from '@/hooks/insights/useInsights';
import type { JourneyRecommendation } from '@/services/insights/Insights';
import { SPACING } from '@/theme';

/** Smaller differences are within the error of a time estimate. */
const MIN_NOTABLE_DIFFERENCE_S = 30;

interface Props {
  recommendation: JourneyRecommendation;
  journey: JourneyWaypoints;
  onCompare: () => void;
}

export function RecommendationCard({
  recommendation: { trip, tripCount, saferAltScore, saferAltExtraS },
  journey,
  onCompare,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const differenceS = Math.abs(saferAltExtraS);
  const timeKey = saferAltExtraS > 0 ? 'slower' : 'faster';
  const time =
    differenceS < MIN_NOTABLE_DIFFERENCE_S
      ? t('insights.recommendation.sameTime')
      : t(`insights.recommendation.${timeKey}`, {
          duration: formatDuration(differenceS),
        });

  return (
    <Section title={t('insights.recommendation.section')}>
      <Card>
        <View>
          <Text variant='bodyStrong'>
            {trip.label ?? t('insights.recommendation.title')}
          </Text>
          <Text variant='caption' color='secondary'>
            {journey.origin.label} → {journey.destination.label}
          </Text>
        </View>
        <View style={styles.scores}>
          <ScoreBadge score={trip.score} />
          <Icon name='arrow-forward' size={16} color='secondary' />
          <ScoreBadge score={saferAltScore} />
        </View>
        <Text variant='caption'>
          {t('insights.recommendation.message', {
            count: tripCount,
            points: trip.score - saferAltScore,
            time,
          })}
        </Text>
        <Button
          variant='tinted'
          icon='git-branch-outline'
          label={t('insights.recommendation.action')}
          onPress={onCompare}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  scores: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
