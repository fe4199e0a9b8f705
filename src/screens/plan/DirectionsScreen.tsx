import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ManeuverIcon } from '@/components/recording/ManeuverIcon';
import { StartDriveButton } from '@/components/plan/StartDriveButton';
import { ListCard, ListRow, Screen, Section, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import { formatItinerary, listRouteMarks } from '@/i18n/describeRoute';
import type { ScreenProps } from '@/navigators/routes';
import type { RouteOption } from '@/services/planning/RoutingService';

type Maneuver = RouteOption['maneuvers'][number];

/** A `stop` maneuver ends a leg. */
function groupByLeg(maneuvers: Maneuver[]): Maneuver[][] {
  const legs: Maneuver[][] = [[]];
  for (const maneuver of maneuvers) {
    legs[legs.length - 1].push(maneuver);
    if (maneuver.type === 'stop') legs.push([]);
  }
  return legs;
}

function ManeuverList({ maneuvers }: { maneuvers: Maneuver[] }): ReactElement {
  const { formatDistance } = useFormatter();
  return (
    <ListCard>
      {maneuvers.map(({ type, instruction, distanceM }, index) => (
        <ListRow
          key={index}
          leading={<ManeuverIcon type={type} size={28} />}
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
        <ManeuverList maneuvers={route.maneuvers} />
      ) : (
        route.legs?.map(({ durationS }, index) => (
          <Section
            key={index}
            title={t('plan.directions.leg', {
              destination: legEnds[index].label,
              duration: formatDuration(durationS),
            })}
          >
            <ManeuverList maneuvers={legManeuvers[index] ?? []} />
          </Section>
        ))
      )}
      <Text variant='caption' color='secondary' isCentered>
        {t('plan.directions.credit')}
      </Text>
    </Screen>
  );
}
