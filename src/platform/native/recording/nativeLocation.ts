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

/** Android may deliver a fix slightly early, and the recorder would then skip to the next. */
const ANDROID_INTERVAL_MARGIN = 1.05;

/** Stopping an unregistered task throws, as does every geofencing call on Android after a revocation. */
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
    // The default is 50 m. Timers pause in the background, so only fixes can end a parked drive.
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
    // Without the indicator, iOS may suspend an app that uses a distance filter.
    showsBackgroundLocationIndicator: true,
  };
}

export const nativeLocation: LocationService = {
  setListener: setLocationListener,

  // Both systems reject when permission is missing or their own timeout passes.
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
