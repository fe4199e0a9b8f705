import * as Device from 'expo-device';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import type { GpsOptions, LocationService } from '@/platform/recording';

import {
  LOCATION_TASKS,
  setLocationListener,
  toLocationFix,
} from './locationTasks';

/**
 * expo-location withholds a background fix until its timestamp is `deferredUpdatesInterval` later
 * than the previous one. The default of 0 would withhold every fix after the clock is set back.
 */
const DEFERRED_UPDATES_INTERVAL_MS = -Number.MAX_SAFE_INTEGER;

/**
 * `ANDROID_INTERVAL_MARGIN` is needed because Android can deliver a fix before `timeInterval` has
 * elapsed, and sampling would discard that fix.
 */
const ANDROID_INTERVAL_MARGIN = 1.05;

/**
 * Unregisters `taskName` through `TaskManager`, because expo-location's stop functions throw for an
 * unregistered task and, on Android, after the permission is revoked.
 */
async function unregisterTask(taskName: string): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(taskName)) {
    await TaskManager.unregisterTaskAsync(taskName);
  }
}

function getAndroidOptions({
  intervalMs,
  serviceNotification,
}: GpsOptions): Location.LocationTaskOptions {
  return {
    timeInterval: Math.round(intervalMs * ANDROID_INTERVAL_MARGIN),
    // The default `distanceInterval` of 50 m yields no fixes while the car is parked, and Android
    // pauses JavaScript timers in the background.
    distanceInterval: 0,
    foregroundService: {
      notificationTitle: serviceNotification.title,
      notificationBody: serviceNotification.body,
    },
  };
}

function getIosOptions({
  distanceM,
}: GpsOptions): Location.LocationTaskOptions {
  return {
    distanceInterval: distanceM,
    activityType: Location.ActivityType.AutomotiveNavigation,
    pausesUpdatesAutomatically: false,
    // Without `showsBackgroundLocationIndicator`, iOS can suspend an app that sets
    // `distanceInterval`.
    showsBackgroundLocationIndicator: true,
  };
}

export const nativeLocation: LocationService = {
  setListener: setLocationListener,

  // `getCurrentPositionAsync` rejects when the location permission is missing or the system's
  // timeout expires.
  getCurrentPosition: () =>
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    }).then(toLocationFix, () => null),

  startGps: (options) =>
    Location.startLocationUpdatesAsync(LOCATION_TASKS.gps, {
      accuracy: Location.Accuracy.High,
      deferredUpdatesInterval: DEFERRED_UPDATES_INTERVAL_MS,
      ...(Platform.OS === 'android'
        ? getAndroidOptions(options)
        : getIosOptions(options)),
    }),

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

  getUptimeMs: () => Device.getUptimeAsync(),
};
