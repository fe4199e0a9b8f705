import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  listHeaviestPasses,
  MIN_COVERED_SHARE,
  type RouteScore,
  type ScoredRoute,
} from '@scoring';

import {
  HotspotRow,
  RiskProfileChart,
  ScoreBadge,
  ScoreBadgeSkeleton,
} from '@/components/risk';
import { Button, Pill, Text, Touchable } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import { useMotorwayNote } from '@/hooks/scoreDetails/useMotorwayNote';
import { describeRoute, getExtraMinutes } from '@/i18n/describeRoute';
import type { RankedRoute } from '@/services/planning/compareRoutes';
import type { RouteSearchResult } from '@/services/planning/RouteSearch';
import { createStyleHook, RADIUS, SPACING } from '@/theme';

const TOP_HOTSPOT_COUNT = 3;

interface Props {
  plan: RouteSearchResult;
  option: RankedRoute;
  isSelected: boolean;
  isExpanded: boolean;
  isAwaitingScore: boolean;
  onPress: () => void;
}

/** Null unless the route is unscored for being only partly covered. */
function getUncoveredPercent(score: RouteScore | null): number | null {
  if (
    score?.status !== 'unscored' ||
    score.coveredShare === 0 ||
    score.coveredShare >= MIN_COVERED_SHARE
  )
    return null;
  return Math.round((1 - score.coveredShare) * 100);
}

function CoverageNote({
  percent,
  polyline,
}: {
  percent: number;
  polyline: string;
}): ReactElement {
  const { t } = useTranslation();
  const motorwayNote = useMotorwayNote(polyline);
  return (
    <Text variant='caption' color='secondary'>
      {t('plan.route.uncovered', { percent })}
      {motorwayNote && `. ${motorwayNote}`}
    </Text>
  );
}

function TopHotspots({ score }: { score: ScoredRoute }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const hotspots = listHeaviestPasses(score.passes, TOP_HOTSPOT_COUNT).map(
    ({ hotspot }) => hotspot,
  );
  if (hotspots.length === 0) {
    return (
      <Text variant='caption' color='secondary' style={styles.inset}>
        {t('plan.route.noHotspots')}
      </Text>
    );
  }
  const [{ periodYears }] = hotspots;
  const hasOnePeriod = hotspots.every(
    (hotspot) => hotspot.periodYears === periodYears,
  );
  return (
    <>
      <Text variant='overline' color='secondary' style={styles.inset}>
        {hasOnePeriod
          ? t('plan.route.topHotspotsWithPeriod', { count: periodYears })
          : t('plan.route.topHotspots')}
      </Text>
      {hotspots.map((hotspot, index) => (
        <HotspotRow key={hotspot.id} hotspot={hotspot} rank={index + 1} />
      ))}
    </>
  );
}

export function RouteOptionCard({
  plan,
  option,
  isSelected,
  isExpanded,
  isAwaitingScore,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { route, score } = option;
  const scored = score?.status === 'scored' ? score : null;
  const uncoveredPercent = getUncoveredPercent(score);
  // The collapsed sheet has room for the links when no other route needs it.
  const hasLinks = isSelected && (isExpanded || plan.routes.length === 1);

  return (
    <View
      testID='route-card'
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Touchable
        aria-expanded={isSelected && isExpanded}
        onPress={onPress}
        style={styles.summary}
      >
        <View style={styles.header}>
          {isAwaitingScore ? (
            <ScoreBadgeSkeleton />
          ) : (
            <ScoreBadge
              score={score ? option.scoreValue : (plan.saved?.score ?? null)}
            />
          )}
          <View style={styles.texts}>
            <View style={styles.titleLine}>
              <Text variant='heading'>
                {formatter.formatDuration(route.durationS)}
              </Text>
              {option.isSaferChoice && !plan.saved && (
                <Pill
                  tone='low'
                  icon='shield-checkmark'
                  label={t('plan.route.saferChoice')}
                />
              )}
              {option.isFastest && plan.routes.length > 1 && (
                <Pill label={t('plan.route.fastest')} />
              )}
            </View>
            <Text variant='caption' color='secondary'>
              {describeRoute(
                formatter,
                route,
                getExtraMinutes(route, plan.routes[0]),
              )}
            </Text>
            {uncoveredPercent !== null && (
              <CoverageNote
                percent={uncoveredPercent}
                polyline={route.polyline}
              />
            )}
          </View>
        </View>
        {isSelected && scored && (
          <RiskProfileChart profile={scored.profile} height={22} />
        )}
      </Touchable>
      {isSelected && isExpanded && scored && <TopHotspots score={scored} />}
      {hasLinks && (
        <View style={styles.links}>
          {scored && (
            <Button
              size='link'
              label={t('risk.whyThisScore')}
              onPress={() =>
                navigation.navigate('ScoreDetails', { score: scored })
              }
            />
          )}
          <Button
            size='link'
            label={t('plan.directions.title')}
            onPress={() =>
              navigation.navigate('Directions', {
                route,
                destinationLabel: plan.destination.label,
              })
            }
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  // The padding keeps the content still when the border thickens.
  card: {
    padding: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
  },
  selectedCard: {
    padding: 0,
    borderWidth: 2,
    borderColor: colors.primary.line,
  },
  summary: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  inset: { marginHorizontal: 14, marginTop: SPACING.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    paddingHorizontal: 14,
  },
}));
