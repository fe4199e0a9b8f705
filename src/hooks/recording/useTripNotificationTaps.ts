import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/hooks/common/useServices';

/** Opens a trip when its notification is tapped. */
export function useTripNotificationTaps(): void {
  const navigation = useNavigation();
  const { notifications } = useServices();
  useEffect(
    () =>
      notifications.subscribeToTripTaps((tripId) =>
        navigation.navigate('Trip', { tripId }),
      ),
    [navigation, notifications],
  );
}
