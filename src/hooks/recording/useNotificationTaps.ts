import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/hooks/common/useServices';
import type { NotificationTarget } from '@/platform/recording';
import type { RecorderAlert } from '@/services/recording/notices';

import { useStartDrive } from './useStartDrive';

const START_DRIVE_ID: RecorderAlert = 'gpsRefused';

/**
 * Opens the trip whose `tripId` a tapped notification carries, or starts the drive that the OS
 * blocked in the background.
 */
export function useNotificationTaps(): void {
  const navigation = useNavigation();
  const { notifications } = useServices();
  const { startDrive } = useStartDrive();

  const handleTap = useEffectEvent(({ id, tripId }: NotificationTarget) => {
    if (tripId) navigation.navigate('Trip', { tripId });
    else if (id === START_DRIVE_ID) startDrive();
  });
  useEffect(
    () => notifications.subscribeToTaps((target) => handleTap(target)),
    [notifications],
  );
}
