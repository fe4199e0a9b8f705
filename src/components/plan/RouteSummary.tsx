import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { UnscoredRoute } from '@scoring';

import { ProgressBar, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useFormatter } from '@/hooks/common/useFormatter';
import { useHasLimitedHeight } from '@/hooks/common/useHasLimitedHeight';
import { useDownloadProgress } from '@/hooks/plan/useDownloadProgress';
import { useFavorites } from '@/hooks/plan/useFavorites';
import type { RoutesView } from '@/hooks/plan/usePlanView';
import type { RouteComparison } from '@/hooks/plan/useRouteComparison';
import { useRouteRequest } from '@/hooks/plan/useRouteRequest';
import { useUnscoredExplanation } from '@/hooks/scoreDetails/useUnscoredExplanation';
import { describeComparison } from '@/i18n/describeComparison';
import { describeError } from '@/i18n/describeError';
import { describeRoute, listRouteNotes } from '@/i18n/describeRoute';
import type { RankedRoute } from '@/services/planning/rankRoutes';
import { SPACING, useTheme } from '@/theme';

import { RetryNotice } from './RetryNotice';
import { RouteTiles } from './RouteTiles';

interface Props {
  view: RoutesView;
  comparison: RouteComparison;
  selected: RankedRoute;
}

function Headline({ text }: { text: string }): ReactElement {
  useAnnouncement(text);
  return (
    <Text role='heading' variant='heading' maxScale={1.3}>
      {text}
    </Text>
  );
}

interface UnscoredProps {
  score: UnscoredRoute;
  polyline: string;
}

function UnscoredHeadline({ score, polyline }: UnscoredProps): ReactElement {
  const { title } = useUnscoredExplanation(score, 'route', polyline);
  return <Headline text={title} />;
}

function UnscoredNote({ score, polyline }: UnscoredProps): ReactElement {
  const { message } = useUnscoredExplanation(score, 'route', polyline);
  return (
    <Text variant='caption' color='secondary'>
      {message}
    </Text>
  );
}

function DownloadProgress(): ReactElement {
  const { t } = useTranslation();
  const { regionName, progress } = useDownloadProgress();
  const title = regionName
    ? t('plan.download.regionTitle', { region: regionName })
    : t('plan.download.title');
  return (
    <View style={styles.download}>
      <Headline text={title} />
      <ProgressBar progress={progress} accessibilityLabel={title} />
    </View>
  );
}

function SummaryHeader({ view, comparison, selected }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { repeatRequest } = useRouteRequest();
  const { labelWaypoint } = useFavorites();
  const { result, error } = view;
  const { outcome, scoringStatus, retryScoring } = comparison;
  if (error)
    return (
      <RetryNotice
        title={t('plan.errorTitle')}
        message={t('plan.staleResult', {
          reason: describeError(error),
          destination: labelWaypoint(result.destination).label,
        })}
        onRetry={repeatRequest}
      />
    );
  if (outcome?.kind === 'unscored')
    return (
      <UnscoredHeadline
        score={outcome.score}
        polyline={selected.route.polyline}
      />
    );
  if (result.saved && outcome)
    return <Headline text={t('plan.save.headline')} />;
  if (outcome)
    return (
      <Headline text={describeComparison(formatter, selected.route, outcome)} />
    );
  if (typeof result.saved?.score === 'number')
    return <Headline text={t('plan.save.headlineWithSavedScore')} />;
  if (scoringStatus === 'downloading') return <DownloadProgress />;
  return (
    <RetryNotice
      title={t('plan.download.failedTitle')}
      message={t('plan.download.failed')}
      onRetry={retryScoring}
    />
  );
}

export function RouteSummary({
  isExpanded,
  onToggleDetails,
  ...props
}: Props & { isExpanded: boolean; onToggleDetails: () => void }): ReactElement {
  const formatter = useFormatter();
  const { hasLargeText } = useTheme();
  const hasLimitedHeight = useHasLimitedHeight();
  const { labelItinerary } = useFavorites();
  const { view, comparison, selected } = props;
  const result = { ...view.result, ...labelItinerary(view.result) };
  const description = !view.error && (
    <Text variant='caption' color='secondary'>
      {describeRoute(selected.route)}
    </Text>
  );
  return (
    <>
      <View>
        <SummaryHeader {...props} />
        {!hasLargeText && description}
      </View>
      <RouteTiles
        result={result}
        comparison={comparison}
        isClipped={!isExpanded && hasLimitedHeight}
        onPressSelected={onToggleDetails}
      />
      {hasLargeText && description}
      {selected.score?.status === 'unscored' && (
        <UnscoredNote
          score={selected.score}
          polyline={selected.route.polyline}
        />
      )}
      {listRouteNotes(formatter, result, selected.route).map(
        ({ text, isWarning }) => (
          <Text
            key={text}
            variant='caption'
            color={isWarning ? 'moderate' : 'secondary'}
          >
            {text}
          </Text>
        ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  download: { gap: SPACING.xs, marginBottom: SPACING.xs },
});
