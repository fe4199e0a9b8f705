import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import type { GpsOptions, LocationEvent } from '@/platform/recording';

import { defineLocationTasks, LOCATION_TASKS } from './locationTasks';
import { nativeLocation } from './nativeLocation';

jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  startGeofencingAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
}));

const GPS_OPTIONS: GpsOptions = {
  intervalMs: 5000,
  distanceM: 25,
  serviceNotification: { title: 'Title', body: 'Body' },
};
const NATIVE_LOCATION: Location.LocationObject = {
  timestamp: 1_700_000_000_000.6,
  coords: {
    latitude: 51.5,
    longitude: -0.1,
    accuracy: 8,
    speed: -1,
    heading: -1,
    altitude: 0,
    altitudeAccuracy: 0,
  },
};

function getStartedOptions(): Location.LocationTaskOptions | undefined {
  return jest.mocked(Location.startLocationUpdatesAsync).mock.lastCall?.[1];
}

async function runTask(
  taskName: string,
  data: unknown,
  error: TaskManager.TaskManagerError | null = null,
): Promise<LocationEvent[]> {
  const events: LocationEvent[] = [];
  nativeLocation.setListener(async (event) => {
    await Promise.resolve();
    events.push(event);
  });
  defineLocationTasks();
  const executors = new Map(jest.mocked(TaskManager.defineTask).mock.calls);
  await executors.get(taskName)?.({
    data,
    error,
    executionInfo: { eventId: '1', taskName },
  });
  return events;
}

afterEach(() => jest.clearAllMocks());

describe('on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  it('requests timeInterval with distanceInterval 0 in a foreground service', async () => {
    await nativeLocation.startGps(GPS_OPTIONS);

    expect(getStartedOptions()).toEqual({
      accuracy: Location.Accuracy.High,
      timeInterval: 5250,
      distanceInterval: 0,
      deferredUpdatesInterval: -Number.MAX_SAFE_INTEGER,
      foregroundService: {
        notificationTitle: 'Title',
        notificationBody: 'Body',
      },
    });
  });
});

describe('on iOS', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  it('requests distanceInterval with pausesUpdatesAutomatically false', async () => {
    await nativeLocation.startGps(GPS_OPTIONS);

    expect(getStartedOptions()).toEqual({
      accuracy: Location.Accuracy.High,
      distanceInterval: 25,
      deferredUpdatesInterval: -Number.MAX_SAFE_INTEGER,
      activityType: Location.ActivityType.AutomotiveNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
    });
  });
});

describe('subscriptions', () => {
  it('registers one geofence with notifyOnExit', async () => {
    await nativeLocation.startGeofence({ lat: 51.5, lon: -0.1 }, 150);

    expect(Location.startGeofencingAsync).toHaveBeenCalledWith(
      LOCATION_TASKS.geofence,
      [
        expect.objectContaining({
          latitude: 51.5,
          longitude: -0.1,
          radius: 150,
          notifyOnExit: true,
        }),
      ],
    );
  });

  it.each([
    [true, [[LOCATION_TASKS.geofence]]],
    [false, []],
  ])(
    'unregisters a task only if it is registered (%s)',
    async (isRegistered, expectedCalls) => {
      jest
        .mocked(TaskManager.isTaskRegisteredAsync)
        .mockResolvedValue(isRegistered);

      await nativeLocation.stopGeofence();

      expect(jest.mocked(TaskManager.unregisterTaskAsync).mock.calls).toEqual(
        expectedCalls,
      );
    },
  );

  it('resolves getCurrentPosition to null when expo-location rejects', async () => {
    jest
      .mocked(Location.getCurrentPositionAsync)
      .mockRejectedValue(new Error('Current location is unavailable'));

    expect(await nativeLocation.getCurrentPosition()).toBeNull();
  });
});

describe('background tasks', () => {
  it('awaits the listener with the converted fixes', async () => {
    expect(
      await runTask(LOCATION_TASKS.gps, { locations: [NATIVE_LOCATION] }),
    ).toEqual([
      {
        kind: 'fixes',
        fixes: [
          {
            ts: 1_700_000_000_001,
            lat: 51.5,
            lon: -0.1,
            accuracyM: 8,
            speedMps: -1,
            bearingDeg: -1,
          },
        ],
      },
    ]);
  });

  it.each([
    [Location.GeofencingEventType.Exit, 'geofenceExit'],
    [Location.GeofencingEventType.Enter, 'wakeUp'],
  ])('maps geofence event type %i to %s', async (eventType, kind) => {
    expect(await runTask(LOCATION_TASKS.geofence, { eventType })).toEqual([
      { kind },
    ]);
  });

  it('maps a task error to a wakeUp event', async () => {
    expect(
      await runTask(LOCATION_TASKS.gps, null, {
        code: 1,
        message: 'kCLErrorDenied',
      }),
    ).toEqual([{ kind: 'wakeUp' }]);
  });
});
