import * as Notifications from 'expo-notifications';

import { i18n } from '@/i18n';
import type { NotificationService } from '@/platform/recording';

const CHANNEL_ID = 'drives';

/** `setNotificationChannelAsync` resolves to null on iOS, which has no channels. */
export function createNotificationChannel(): Promise<unknown> {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('recording.notifications.channel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export function createNativeNotifications(): NotificationService {
  // Without `setNotificationHandler`, expo-notifications suppresses notifications in the
  // foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async showNotification({ id, title, body, tripId }) {
      // iOS rejects `scheduleNotificationAsync` without the permission.
      if (!(await Notifications.getPermissionsAsync()).granted) return;
      await createNotificationChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: tripId ? { tripId } : {} },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    dismissNotification: (id) => Notifications.dismissNotificationAsync(id),

    subscribeToTaps(listener) {
      function handleResponse(
        response: Notifications.NotificationResponse | null,
      ): void {
        if (!response) return;
        const { identifier, content } = response.notification.request;
        const tripId = content.data?.tripId;
        Notifications.clearLastNotificationResponse();
        listener({
          id: identifier,
          tripId: typeof tripId === 'string' ? tripId : null,
        });
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription =
        Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
