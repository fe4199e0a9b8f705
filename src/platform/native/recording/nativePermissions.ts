import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  PermissionKind,
  PermissionState,
  SystemPermissions,
} from '@/platform/recording';

import { createNotificationChannel } from './nativeNotifications';

/**
 * Uses `canAskAgain`, because Android reports the status "denied" for a permission that it can
 * still prompt for.
 */
function toPermissionState({
  granted,
  canAskAgain,
}: {
  granted: boolean;
  canAskAgain: boolean;
}): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

const REQUEST_BY_KIND: Record<PermissionKind, () => Promise<unknown>> = {
  foreground: () => Location.requestForegroundPermissionsAsync(),
  background: () => Location.requestBackgroundPermissionsAsync(),
  motion: () => Location.requestMotionActivityPermissionsAsync(),
  async notifications() {
    // Android 13 shows the permission prompt only after `createNotificationChannel`.
    await createNotificationChannel();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true } });
  },
};

export const nativePermissions: SystemPermissions = {
  canDeclineBeforePrompt: Platform.OS === 'android',

  async getStatus() {
    const [foreground, background, motion, notifications, isLocationEnabled] =
      await Promise.all([
        Location.getForegroundPermissionsAsync(),
        Location.getBackgroundPermissionsAsync(),
        Location.getMotionActivityPermissionsAsync(),
        Notifications.getPermissionsAsync(),
        Location.hasServicesEnabledAsync(),
      ]);
    return {
      foreground: toPermissionState(foreground),
      background: toPermissionState(background),
      motion: toPermissionState(motion),
      notifications: toPermissionState(notifications),
      isPrecise:
        foreground.ios?.accuracy !== 'reduced' &&
        foreground.android?.accuracy !== 'coarse',
      isLocationEnabled,
    };
  },

  async requestPermission(kind) {
    await REQUEST_BY_KIND[kind]();
  },
};
