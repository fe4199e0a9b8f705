import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Section, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import { createStyleHook, RADIUS, SPACING, useTheme, type Tone } from '@/theme';
import { MAX_SCORE, type ScoredRoute } from '@scoring';

const BAR_HEIGHT = 10;

interface Props {
  score: ScoredRoute;
  referenceWeight: number;
}

export function ExposureComparison({
  score: { score, band, totalWeight, distanceM },
  referenceWeight,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const maxWeight = Math.max(totalWeight, referenceWeight);
  const conclusion = score < MAX_SCORE ? 'share' : 'capped';

  return (
    <Section title={t('scoreDetails.comparison.title')}>
      <Card>
        <WeightBar
          label={t('scoreDetails.comparison.route')}
          weight={totalWeight}
          maxWeight={maxWeight}
          tone={band}
        />
        <WeightBar
          label={t('scoreDetails.comparison.reference', {
            distance: formatDistance(distanceM),
          })}
          weight={referenceWeight}
          maxWeight={maxWeight}
          tone='neutral'
        />
        <Text variant='caption' color='secondary'>
          {t(`scoreDetails.comparison.${conclusion}`, { score })}{' '}
          {t('scoreDetails.comparison.definition')}
        </Text>
      </Card>
    </Section>
  );
}

interface WeightBarProps {
  label: string;
  weight: number;
  maxWeight: number;
  tone: Tone;
}

function WeightBar({
  label,
  weight,
  maxWeight,
  tone,
}: WeightBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const points = formatNumber(weight, weight < 100 ? 1 : 0);
  return (
    <View accessible style={styles.weight}>
      <View style={styles.labels}>
        <Text variant='captionStrong'>{label}</Text>
        <Text variant='caption' color='secondary'>
          {t('scoreDetails.comparison.points', { points })}
        </Text>
      </View>
      <View style={styles.track}>
        <View
          style={{
            width: `${(100 * weight) / maxWeight}%`,
            height: BAR_HEIGHT,
            borderRadius: RADIUS.full,
            backgroundColor: colors[tone].line,
          }}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  weight: { gap: SPACING.xs + 2 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  track: { borderRadius: RADIUS.full, backgroundColor: colors.surfaceMuted },
}));
