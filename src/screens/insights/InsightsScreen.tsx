import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AverageCard } from '@/components/insights/AverageCard';
import { EmptyChartIllustration } from '@/components/insights/EmptyChartIllustration';
import { QuoteProgressCard } from '@/components/insights/QuoteProgressCard';
import { RecommendationCard } from '@/components/insights/RecommendationCard';
import { TripScoreCard } from '@/components/insights/TripScoreCard';
import { HotspotRow } from '@/components/risk';
import {
  Banner,
  Card,
  ListCard,
  LoadingView,
  MetricRow,
  MetricTile,
  Screen,
  Section,
  StatusView,
  Text,
} from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import { useInsights } from '@/hooks/insights/useInsights';
import { describeError } from '@/i18n/describeError';
import type { Insights } from '@/services/insights/Insights';

const SECONDS_PER_HOUR = 3600;

export function InsightsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen variant='tab' title={t('insights.title')}>
      <InsightsContent />
    </Screen>
  );
}

function InsightsContent(): ReactElement {
  const { t } = useTranslation();
  const { insights, error, mayLackTrips, quoteEligibility, refresh, openPlan } =
    useInsights();

  if (error) {
    return (
      <StatusView
        title={t('insights.errorTitle')}
        message={describeError(error)}
        action={{ label: t('common.retry'), onPress: refresh }}
      />
    );
  }
  if (insights === undefined) {
    return <LoadingView cardHeights={[144, 275, 68, 180]} />;
  }
  const quoteProgress = quoteEligibility && (
    <QuoteProgressCard {...quoteEligibility} />
  );
  if (insights === null) {
    return (
      <>
        {mayLackTrips && (
          <Banner icon='cloud-offline' message={t('insights.empty.unsynced')} />
        )}
        <StatusView
          illustration={<EmptyChartIllustration />}
          title={t('insights.empty.title')}
          message={t('insights.empty.message')}
          action={{
            label: t('insights.empty.action'),
            icon: 'map',
            onPress: openPlan,
          }}
        />
        {quoteProgress}
      </>
    );
  }
  return (
    <>
      {insights.recommendation && (
        <RecommendationCard journey={insights.recommendation} />
      )}
      <AverageCard {...insights} />
      {quoteProgress}
      <TripScoreCard {...insights} />
      <Totals {...insights} />

      <FrequentHotspots {...insights} />
    </>
  );
}

function Totals({ totals, allTimeTotals }: Insights): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatNumber } = useFormatter();
  // `MetricTile` is too narrow for the hours-and-minutes format of `formatDuration`.
  const formatTotalDuration = (durationS: number) =>
    durationS < SECONDS_PER_HOUR
      ? formatDuration(durationS)
      : t('units.hours', {
          hours: formatNumber(
            durationS / SECONDS_PER_HOUR,
            durationS < 100 * SECONDS_PER_HOUR ? 1 : 0,
          ),
        });

  return (
    <>
      <MetricRow>
        <MetricTile
          value={formatNumber(totals.tripCount)}
          label={t('insights.totals.drives', { count: totals.tripCount })}
        />
        <MetricTile
          value={formatDistance(totals.distanceM)}
          label={t('insights.totals.distance')}
        />
        <MetricTile
          value={formatTotalDuration(totals.durationS)}
          label={t('insights.totals.duration')}
        />
      </MetricRow>
      {allTimeTotals.tripCount > totals.tripCount && (
        <Text variant='caption' color='secondary' isCentered>
          {t('insights.totals.allTime', {
            total: formatNumber(allTimeTotals.tripCount),
            distance: formatDistance(allTimeTotals.distanceM),
            duration: formatTotalDuration(allTimeTotals.durationS),
          })}
        </Text>
      )}
    </>
  );
}

function FrequentHotspots({
  hotspots,
  scoredTripCount,
  hotspotTripCount,
}: Insights): ReactElement {
  const { t } = useTranslation();
  const title =
    scoredTripCount > hotspotTripCount
      ? t('insights.hotspots.limitedTitle', { count: hotspotTripCount })
      : t('insights.hotspots.title', { count: scoredTripCount });

  return (
    <Section title={title}>
      {hotspots.length === 0 ? (
        <Card>
          <Text color='secondary'>{t('insights.hotspots.none')}</Text>
        </Card>
      ) : (
        <ListCard>
          {hotspots.map(({ hotspot, tripCount }) => (
            <HotspotRow
              key={hotspot.id}
              hotspot={hotspot}
              trailing={
                <Text variant='bodyStrong'>
                  {t('insights.hotspots.passCount', { count: tripCount })}
                </Text>
              }
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
