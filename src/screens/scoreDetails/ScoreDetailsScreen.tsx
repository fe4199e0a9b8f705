import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GaugeCard } from '@/components/risk/GaugeCard';
import { HotspotRow, RiskProfileChart } from '@/components/risk';
import { CrashCountTiles } from '@/components/scoreDetails/CrashCountTiles';
import { ExposureComparison } from '@/components/scoreDetails/ExposureComparison';
import { SourceSection } from '@/components/scoreDetails/SourceSection';
import { TrafficComparison } from '@/components/scoreDetails/TrafficComparison';
import {
  Banner,
  Button,
  Card,
  ListCard,
  ListRow,
  Screen,
  Section,
  Text,
} from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import type { ScoreSummary } from '@/hooks/scoreDetails/summarizeScore';
import { useScoreDetails } from '@/hooks/scoreDetails/useScoreDetails';
import type { ScreenProps } from '@/navigators/routes';
import { SPACING } from '@/theme';
import { MAX_SCORE, SEVERITY_WEIGHTS } from '@scoring';

const LIMIT_ICONS = [
  ['chance', 'dice'],
  ['driving', 'speedometer'],
  ['conditions', 'rainy'],
] as const;

export function ScoreDetailsScreen({
  route,
}: ScreenProps<'ScoreDetails'>): ReactElement {
  const { score, datasetVersion, route: selectedRoute, routes } = route.params;
  const { t } = useTranslation();
  const { formatDistance, formatNumber } = useFormatter();
  const { summary, visiblePasses, hiddenPassCount, showMorePasses } =
    useScoreDetails(score);
  const distance = formatDistance(score.distanceM);

  return (
    <Screen title={t('risk.whyThisScore')}>
      <GaugeCard
        score={score.score}
        title={t(
          `scoreDetails.headline.${score.score < MAX_SCORE ? score.band : 'capped'}`,
        )}
        message={t('scoreDetails.summary', {
          count: summary.hotspotCount,
          total: formatNumber(summary.hotspotCount),
          distance,
        })}
      />
      {summary.uncoveredPercent > 0 && (
        <Banner
          message={t(
            summary.motorwayPercent === summary.uncoveredPercent
              ? 'scoreDetails.partlyOnMotorway'
              : 'scoreDetails.partlyCovered',
            {
              percent: summary.uncoveredPercent,
            },
          )}
        />
      )}
      {score.passes.length > 0 && (
        <CrashSection
          {...summary}
          hasRepeatedPass={score.passes.length > summary.hotspotCount}
        />
      )}
      <ExposureComparison
        score={score}
        referenceWeight={summary.referenceWeight}
      />
      {selectedRoute && routes && (
        <TrafficComparison
          route={selectedRoute}
          routes={routes}
          regionCodes={summary.regionCodes}
        />
      )}
      {score.passes.length > 0 && (
        <>
          <Section title={t('scoreDetails.profileTitle')}>
            <Card>
              <RiskProfileChart profile={score.profile} endLabel={distance} />
            </Card>
          </Section>
          <Section title={t('scoreDetails.hotspots.title')}>
            <ListCard>
              {visiblePasses.map(({ hotspot }, index) => (
                <HotspotRow key={index} hotspot={hotspot} rank={index + 1} />
              ))}
              {hiddenPassCount > 0 && (
                <Button
                  variant='plain'
                  size='pill'
                  label={t('scoreDetails.hotspots.showMore', {
                    total: formatNumber(hiddenPassCount),
                  })}
                  onPress={showMorePasses}
                />
              )}
            </ListCard>
          </Section>
        </>
      )}
      <SourceSection
        regionCodes={summary.regionCodes}
        datasetVersion={datasetVersion}
      />
      <LimitSection />
    </Screen>
  );
}

function CrashSection({
  crashCounts,
  periodYears,
  hasRepeatedPass,
}: ScoreSummary & { hasRepeatedPass: boolean }): ReactElement {
  const { t } = useTranslation();
  const title = periodYears
    ? t('scoreDetails.crashes.titleWithYears', { count: periodYears })
    : t('scoreDetails.crashes.title');
  return (
    <Section title={title}>
      <CrashCountTiles counts={crashCounts} />
      <Text variant='caption' color='secondary' style={styles.footnote}>
        {t('scoreDetails.crashes.weights', { ...SEVERITY_WEIGHTS })}
        {hasRepeatedPass && ` ${t('scoreDetails.crashes.repeated')}`}
      </Text>
    </Section>
  );
}

function LimitSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('scoreDetails.limits.title')}>
      <ListCard>
        {LIMIT_ICONS.map(([limit, icon]) => (
          <ListRow
            key={limit}
            icon={icon}
            title={t(`scoreDetails.limits.${limit}.title`)}
            subtitle={t(`scoreDetails.limits.${limit}.message`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  footnote: { marginHorizontal: SPACING.xs },
});
