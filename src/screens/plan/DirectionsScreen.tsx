import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { decodePolyline } from '@rules/polyline';

import { ManeuverIcon } from '@/components/recording/ManeuverIcon';
import { Button, ListCard, ListRow, Screen, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import { useStartDrive } from '@/hooks/recording/useStartDrive';
import { describeRoute } from '@/i18n/describeRoute';
import type { ScreenProps } from '@/navigators/routes';

export function DirectionsScreen({
  route: { params },
}: ScreenProps<'Directions'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { startDrive } = useStartDrive();
  const { route, destinationLabel } = params;
  return (
    <Screen
      title={t('plan.directions.title')}
      footer={
        <Button
          icon='navigate'
          label={t('common.startDrive')}
          onPress={() =>
            startDrive({
              route,
              stops: [],
              destination: {
                ...decodePolyline(route.polyline).slice(-1)[0],
                label: destinationLabel,
              },
              avoid: [],
              preference: 'safer',
            })
          }
        />
      }
    >
      <View>
        <Text role='heading' variant='title'>
          {t('plan.directions.heading', { destination: destinationLabel })}
        </Text>
        <Text color='secondary'>{`${formatter.formatDuration(route.durationS)} · ${describeRoute(formatter, route)}`}</Text>
      </View>
      <ListCard>
        {route.maneuvers.map(({ type, instruction, distanceM }, index) => (
          <ListRow
            key={index}
            leading={<ManeuverIcon type={type} size={28} />}
            title={instruction}
            subtitle={
              distanceM > 0 ? formatter.formatDistance(distanceM) : undefined
            }
          />
        ))}
      </ListCard>
      <Text variant='caption' color='secondary' isCentered>
        {t('plan.directions.credit')}
      </Text>
    </Screen>
  );
}
