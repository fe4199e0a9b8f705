import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Section, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import { MAX_SCORE, type ScoredRoute } from '@scoring';

import { ComparisonBar } from './ComparisonBar';

interface Props {
  score: ScoredRoute;
  referenceWeight: number;
}

export function ExposureComparison({
  score: { score, band, totalWeight, distanceM },
  referenceWeight,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatNumber } = useFormatter();
  const getBarProps = (
    weight: number,
  ): { value: string; fraction: number } => ({
    value: t('scoreDetails.comparison.weight', {
      weight: formatNumber(weight, weight < 100 ? 1 : 0),
    }),
    fraction: weight / Math.max(totalWeight, referenceWeight),
  });
  const conclusion = score < MAX_SCORE ? 'share' : 'capped';

  return (
    <Section title={t('scoreDetails.comparison.title')}>
      <Card>
        <Text variant='bodyStrong'>{t('scoreDetails.comparison.unit')}</Text>
        <ComparisonBar
          label={t('scoreDetails.comparison.route')}
          tone={band}
          {...getBarProps(totalWeight)}
        />
        <ComparisonBar
          label={t('scoreDetails.comparison.reference', {
            distance: formatDistance(distanceM),
          })}
          tone='neutral'
          {...getBarProps(referenceWeight)}
        />
        <Text variant='caption' color='secondary'>
          {t(`scoreDetails.comparison.${conclusion}`, { score })}{' '}
          {t('scoreDetails.comparison.definition')}
        </Text>
      </Card>
    </Section>
  );
}
