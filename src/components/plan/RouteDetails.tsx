import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listHeaviestPasses, type RouteScore } from '@scoring';

import { HotspotRow, RiskProfileChart } from '@/components/risk';
import { Divider, ListRow, Section, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import { useFavorites } from '@/hooks/plan/useFavorites';
import { useRouteRequest } from '@/hooks/plan/useRouteRequest';
import { formatRoadName } from '@/i18n/describeHotspot';
import type { RankedRoute } from '@/services/planning/rankRoutes';
import type { RouteSearchResult } from '@/services/planning/RouteSearch';
import { createStyleHook, RADIUS, SPACING } from '@/theme';

export const TOP_HOTSPOT_COUNT = 3;

function StretchList({ score }: { score: RouteScore }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  return (
    <>
      {score.stretches.map(({ startM, endM, roadName }) => (
        <View key={startM} style={styles.stretch}>
          <View style={styles.stretchSwatch} />
          <Text variant='caption' color='secondary'>
            {t(roadName ? 'plan.details.stretchOn' : 'plan.details.stretch', {
              distance: formatDistance(endM - startM),
              road: formatRoadName(roadName ?? ''),
            })}
          </Text>
        </View>
      ))}
    </>
  );
}

function TopHotspots({ score }: { score: RouteScore }): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const hotspots = listHeaviestPasses(score.passes, TOP_HOTSPOT_COUNT).map(
    ({ hotspot }) => hotspot,
  );
  const isScored = score.status === 'scored';
  if (hotspots.length === 0)
    return isScored ? (
      <Text color='secondary'>{t('plan.details.noHotspots')}</Text>
    ) : null;

  const periods = new Set(hotspots.map(({ periodYears }) => periodYears));
  const title = [
    t(isScored ? 'plan.details.topHotspots' : 'plan.details.coveredHotspots'),
    periods.size === 1 &&
      t('plan.details.period', { count: hotspots[0].periodYears }),
  ];
  return (
    <Section title={title.filter(Boolean).join(' · ')}>
      <View style={styles.rows}>
        {hotspots.map((hotspot, index) => (
          <HotspotRow key={hotspot.id} hotspot={hotspot} rank={index + 1} />
        ))}
      </View>
    </Section>
  );
}

interface Props {
  result: RouteSearchResult;
  selected: RankedRoute;
}

/** Renders the content that the expanded sheet adds below `RouteSummary`. */
export function RouteDetails({ result, selected }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const navigation = useNavigation();
  const { labelItinerary } = useFavorites();
  const { repeatRequest } = useRouteRequest();
  const { route, score, distanceM } = selected;
  const uncoveredPercent =
    score?.status === 'scored' ? Math.round(100 * (1 - score.coveredShare)) : 0;
  return (
    <>
      {!score && <Text color='secondary'>{t('plan.details.noData')}</Text>}
      {uncoveredPercent > 0 && (
        <Text color='secondary'>
          {t('plan.details.partlyCovered', { percent: uncoveredPercent })}
        </Text>
      )}
      {selected.hasLowerRiskPerVehicle && (
        <Text color='secondary'>{t('plan.details.lowerRiskPerVehicle')}</Text>
      )}
      {score?.status === 'scored' && (
        <Section title={t('plan.details.profile')}>
          <RiskProfileChart
            profile={score.profile}
            height={32}
            endLabel={formatDistance(distanceM)}
          />
        </Section>
      )}
      {score && <StretchList score={score} />}
      {score && <TopHotspots score={score} />}
      <View style={styles.rows}>
        {score?.status === 'scored' && (
          <>
            <ListRow
              icon='help-circle'
              title={t('risk.whyThisScore')}
              onPress={() =>
                navigation.navigate('ScoreDetails', {
                  score,
                  route,
                  routes: result.routes,
                })
              }
            />
            <Divider />
          </>
        )}
        <ListRow
          icon='list'
          title={t('plan.directions.title')}
          onPress={() =>
            navigation.navigate('Directions', {
              result: { ...result, ...labelItinerary(result) },
              selected,
            })
          }
        />
        {result.saved && (
          <>
            <Divider />
            <ListRow
              icon='git-compare'
              title={t('plan.save.compare')}
              onPress={repeatRequest}
            />
          </>
        )}
      </View>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  rows: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
  },
  stretch: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stretchSwatch: {
    width: 26,
    height: 12,
    borderWidth: 3,
    borderRadius: RADIUS.full,
    borderColor: colors.high.tint,
    backgroundColor: colors.high.text,
  },
}));
