import * as Device from 'expo-device';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import type {
  GpsOptions,
  LocationService,
  NotificationText,
} from '@/platform/recording';

import {
  LOCATION_TASKS,
  setLocationListener,
  toLocationFix,
} from './locationTasks';

const STANDBY_INTERVAL_MS = 5 * 60_000;

/** Android can deliver a fix before `timeInterval` has elapsed, and sampling would then discard it. */
const ANDROID_INTERVAL_MARGIN = 1.05;

/**
 * Uses TaskManager, because expo-location's stop functions throw for an unregistered task and,
 * on Android, after a revocation.
 */
async function unregisterTask(taskName: string): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(taskName)) {
    await TaskManager.unregisterTaskAsync(taskName);
  }
}

function toServiceOptions({
  title,
  body,
}: NotificationText): Location.LocationTaskServiceOptions {
  return { notificationTitle: title, notificationBody: body };
}

function getAndroidOptions({
  intervalMs,
  serviceNotification,
}: GpsOptions): Location.LocationTaskOptions {
  return {
    accuracy: Location.Accuracy.High,
    timeInterval: Math.round(intervalMs * ANDROID_INTERVAL_MARGIN),
    // The default of 50 m yields no fixes when parked, and Android pauses JavaScript timers in the
    // background.
    distanceInterval: 0,
    ...(serviceNotification && {
      foregroundService: toServiceOptions(serviceNotification),
    }),
  };
}

function getIosOptions({
  distanceM,
}: GpsOptions): Location.LocationTaskOptions {
  return {
    accuracy: Location.Accuracy.High,
    distanceInterval: distanceM,
    activityType: Location.ActivityType.AutomotiveNavigation,
    pausesUpdatesAutomatically: false,
    // Without the indicator, iOS can suspend an app that sets `distanceInterval`.
    showsBackgroundLocationIndicator: true,
  };
}

export const nativeLocation: LocationService = {
  setListener: setLocationListener,

  // `getCurrentPositionAsync` rejects without the permission and after the system's timeout.
  getCurrentPosition: () =>
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    }).then(toLocationFix, () => null),

  startGps: (options) =>
    Location.startLocationUpdatesAsync(
      LOCATION_TASKS.gps,
      Platform.OS === 'android'
        ? getAndroidOptions(options)
        : getIosOptions(options),
    ),

  stopGps: () => unregisterTask(LOCATION_TASKS.gps),

  startGeofence: ({ lat, lon }, radiusM) =>
    Location.startGeofencingAsync(LOCATION_TASKS.geofence, [
      {
        identifier: 'parked',
        latitude: lat,
        longitude: lon,
        radius: radiusM,
        notifyOnEnter: false,
        notifyOnExit: true,
      },
    ]),

  stopGeofence: () => unregisterTask(LOCATION_TASKS.geofence),

  async startStandby(notification) {
    if (Platform.OS !== 'android') return;
    await Location.startLocationUpdatesAsync(LOCATION_TASKS.standby, {
      accuracy: Location.Accuracy.Lowest,
      timeInterval: STANDBY_INTERVAL_MS,
      distanceInterval: 0,
      foregroundService: toServiceOptions(notification),
    });
  },

  stopStandby: () => unregisterTask(LOCATION_TASKS.standby),

  getUptimeMs: async () =>
    Platform.OS === 'android' ? Device.getUptimeAsync() : null,
};
