import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GaugeCard } from '@/components/risk/GaugeCard';
import { Pill, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import type { Insights } from '@/services/insights/Insights';

export function AverageCard({
  averageScore,
  previousAverageScore,
  scoredTripCount,
  periodEnd,
}: Insights): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const title = t('insights.average.title');

  if (averageScore === null) {
    return (
      <GaugeCard
        score={null}
        title={title}
        message={t('insights.average.none')}
      >
        <Text variant='caption'>
          {t('insights.average.earlierPeriod', { date: formatDate(periodEnd) })}
        </Text>
      </GaugeCard>
    );
  }
  return (
    <GaugeCard
      score={averageScore}
      title={title}
      message={t('insights.average.hint')}
    >
      {previousAverageScore === null ? (
        <Pill label={t('insights.average.basis', { count: scoredTripCount })} />
      ) : (
        <ChangePill change={averageScore - previousAverageScore} />
      )}
    </GaugeCard>
  );
}

function ChangePill({ change }: { change: number }): ReactElement {
  const { t } = useTranslation();
  const points = Math.abs(change);
  if (change === 0) return <Pill label={t('insights.average.unchanged')} />;
  return change < 0 ? (
    <Pill
      tone='low'
      icon='trending-down'
      label={t('insights.average.lower', { points })}
    />
  ) : (
    <Pill
      tone='moderate'
      icon='trending-up'
      label={t('insights.average.higher', { points })}
    />
  );
}
