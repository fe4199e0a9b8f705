import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LatLon } from '@scoring';

import { StartDriveButton } from '@/components/plan/StartDriveButton';
import { ManeuverIcon } from '@/components/recording/ManeuverIcon';
import { ListCard, ListRow, Screen, Section, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import { getDisplayMinutes } from '@/i18n/createFormatter';
import { formatItinerary, listRouteMarks } from '@/i18n/describeRoute';
import type { ScreenProps } from '@/navigators/routes';
import type { RouteOption } from '@/services/planning/RoutingService';
import { isLeftHandTraffic } from '@/utils/isLeftHandTraffic';

type Maneuver = RouteOption['maneuvers'][number];

/** Splits `maneuvers` into legs after each `stop` maneuver. */
function groupByLeg(maneuvers: Maneuver[]): Maneuver[][] {
  const legs: Maneuver[][] = [[]];
  for (const maneuver of maneuvers) {
    legs[legs.length - 1].push(maneuver);
    if (maneuver.type === 'stop') legs.push([]);
  }
  return legs;
}

/** Rounds the cumulative `durationS` of `legs`, so that the elements sum to the displayed total. */
function listLegMinutes({ legs = [] }: RouteOption): number[] {
  const getElapsedMinutes = (legCount: number): number =>
    getDisplayMinutes(
      legs.slice(0, legCount).reduce((sum, leg) => sum + leg.durationS, 0),
    );
  return legs.map(
    (_, index) => getElapsedMinutes(index + 1) - getElapsedMinutes(index),
  );
}

function ManeuverList({
  maneuvers,
  position,
}: {
  maneuvers: Maneuver[];
  position: LatLon;
}): ReactElement {
  const { formatDistance } = useFormatter();
  return (
    <ListCard>
      {maneuvers.map(({ type, instruction, distanceM }, index) => (
        <ListRow
          key={index}
          leading={
            <ManeuverIcon
              type={type}
              size={28}
              isLeftHandTraffic={isLeftHandTraffic(position)}
            />
          }
          title={instruction}
          subtitle={distanceM > 0 ? formatDistance(distanceM) : undefined}
        />
      ))}
    </ListCard>
  );
}

export function DirectionsScreen({
  route: { params },
}: ScreenProps<'Directions'>): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatter();
  const { result, selected } = params;
  const { route } = selected;
  const legEnds = [...result.stops, result.destination];
  const legMinutes = listLegMinutes(route);
  const legManeuvers = groupByLeg(route.maneuvers);
  return (
    <Screen
      title={t('plan.directions.title')}
      footer={<StartDriveButton {...params} />}
    >
      <View>
        <Text role='heading' variant='title'>
          {formatItinerary(result)}
        </Text>
        <Text color='secondary'>
          {[
            t('plan.directions.duration', {
              duration: formatDuration(route.durationS),
            }),
            formatDistance(selected.distanceM),
            ...listRouteMarks(route),
          ].join(' · ')}
        </Text>
      </View>
      {result.stops.length === 0 ? (
        <ManeuverList maneuvers={route.maneuvers} position={result.origin} />
      ) : (
        legMinutes.map((minutes, index) => (
          <Section
            key={index}
            title={t('plan.directions.leg', {
              destination: legEnds[index].label,
              duration: formatDuration(minutes * 60),
            })}
          >
            <ManeuverList
              maneuvers={legManeuvers[index] ?? []}
              position={result.origin}
            />
          </Section>
        ))
      )}
      <Text variant='caption' color='secondary' isCentered>
        {t('plan.directions.credit')}
      </Text>
    </Screen>
  );
}
