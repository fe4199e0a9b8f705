import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TripDetailView } from '@/components/trips/TripDetailView';
import { LoadingView, Screen, StatusView } from '@/components/ui';
import { useTrip } from '@/hooks/trips/useTrip';
import type { ScreenProps } from '@/navigators/routes';

export function TripScreen({ route }: ScreenProps<'Trip'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { trip, isError, reloadTrip } = useTrip(route.params.tripId);

  if (trip) return <TripDetailView key={trip.id} trip={trip} />;
  return (
    <Screen>
      {trip === null && (
        <StatusView
          icon='trash'
          tone='neutral'
          title={t('trips.detail.missingTitle')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      )}
      {trip === undefined && isError && (
        <StatusView
          title={t('trips.detail.loadFailed')}
          action={{ label: t('common.retry'), onPress: reloadTrip }}
        />
      )}
      {trip === undefined && !isError && (
        <LoadingView cardHeights={[200, 100, 120, 130]} />
      )}
    </Screen>
  );
}
