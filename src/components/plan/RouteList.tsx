import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, ProgressBar, Text } from '@/components/ui';
import { useDownloadProgress } from '@/hooks/plan/useDownloadProgress';
import type { RouteComparison } from '@/hooks/plan/useRouteComparison';
import { getExtraMinutes } from '@/i18n/describeRoute';
import type { RouteSearchResult } from '@/services/planning/RouteSearch';
import { createStyleHook, RADIUS, SPACING } from '@/theme';

import { RouteOptionCard } from './RouteOptionCard';

interface Props {
  plan: RouteSearchResult;
  comparison: RouteComparison;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

function DownloadProgress(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { regionName, progress } = useDownloadProgress();
  const title = regionName
    ? t('plan.download.regionTitle', { region: regionName })
    : t('plan.download.title');
  return (
    <View style={styles.download}>
      <Text variant='captionStrong' color='primary'>
        {title}
      </Text>
      <ProgressBar progress={progress} accessibilityLabel={title} />
      <Text variant='caption' color='secondary'>
        {t('plan.download.message')}
      </Text>
    </View>
  );
}

function ScoringSummary({
  plan,
  comparison,
}: Pick<Props, 'plan' | 'comparison'>): ReactElement | null {
  const { t } = useTranslation();
  const { ranking, verdict, scoringStatus, retryScoring } = comparison;
  if (scoringStatus === 'downloading') return <DownloadProgress />;
  if (scoringStatus === 'failed') {
    return (
      <Banner
        icon='cloud-offline'
        message={t('plan.download.failed')}
        actionLabel={t('common.retry')}
        onPress={retryScoring}
      />
    );
  }
  if (!verdict) return null;
  if (verdict.kind === 'outsideCoverage')
    return (
      <Banner icon='information-circle' message={t('risk.notAvailable')} />
    );

  const summary =
    verdict.kind === 'avoidsExposure'
      ? t('plan.verdict.avoidsExposure', {
          count: getExtraMinutes(ranking[0].route, plan.routes[0]),
          percent: verdict.avoidedPercent,
        })
      : t(`plan.verdict.${plan.saved ? 'saved' : verdict.kind}`);
  return (
    <Text aria-live='polite' variant='caption' color='secondary'>
      {summary}
    </Text>
  );
}

export function RouteList({
  plan,
  comparison,
  isExpanded,
  onExpandedChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { ranking, selected, selectRoute } = comparison;
  return (
    <>
      <View>
        {isExpanded && (
          <Text role='heading' variant='title'>
            {t('plan.title', {
              count: ranking.length,
              destination: plan.destination.label,
            })}
          </Text>
        )}
        <ScoringSummary plan={plan} comparison={comparison} />
      </View>
      {ranking.map((option) => (
        <RouteOptionCard
          key={option.route.polyline}
          plan={plan}
          option={option}
          isSelected={option === selected}
          isExpanded={isExpanded}
          isAwaitingScore={comparison.scoringStatus === 'downloading'}
          onPress={() =>
            option === selected
              ? onExpandedChange(!isExpanded)
              : selectRoute(option.route)
          }
        />
      ))}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  download: {
    gap: SPACING.xs + 2,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primary.tint,
  },
}));
