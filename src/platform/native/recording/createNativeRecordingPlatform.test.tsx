import * as Battery from 'expo-battery';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';

import { createNativeRecordingPlatform } from './createNativeRecordingPlatform';

jest.mock('expo-task-manager', () => ({}));
jest.mock('expo-battery', () => ({
  ...jest.requireActual('expo-battery'),
  getPowerStateAsync: jest.fn(),
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getBackgroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getMotionActivityPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  watchMotionActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  addNotificationResponseReceivedListener: jest.fn(() => ({
    remove: jest.fn(),
  })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const { battery, motion, notifications, systemPermissions } =
  createNativeRecordingPlatform();

function stubPermissions(
  response: Partial<Location.LocationPermissionResponse>,
): void {
  const getters: unknown[] = [
    Location.getForegroundPermissionsAsync,
    Location.getBackgroundPermissionsAsync,
    Location.getMotionActivityPermissionsAsync,
    Notifications.getPermissionsAsync,
  ];
  getters.forEach((getter) =>
    (getter as jest.Mock).mockResolvedValue(response),
  );
}

afterEach(() => jest.clearAllMocks());

describe('permissions', () => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])(
    'maps the response %j to the state %s',
    async (response, expectedState) => {
      stubPermissions(response);

      expect((await systemPermissions.getStatus()).background).toBe(
        expectedState,
      );
    },
  );

  it.each([
    [{ ios: { scope: 'always', accuracy: 'reduced' } }, false],
    [{ ios: { scope: 'always', accuracy: 'full' } }, true],
    [{ android: { accuracy: 'coarse' } }, false],
    [{ android: { accuracy: 'fine' } }, true],
  ] as const)('maps %j to isPrecise %s', async (details, isPrecise) => {
    stubPermissions({ granted: true, ...details });

    expect(await systemPermissions.getStatus()).toMatchObject({ isPrecise });
  });
});

describe('battery', () => {
  it.each([
    [-1, Battery.BatteryState.UNKNOWN, { level: null, isCharging: false }],
    [0.1, Battery.BatteryState.UNPLUGGED, { level: 0.1, isCharging: false }],
    [0.1, Battery.BatteryState.CHARGING, { level: 0.1, isCharging: true }],
  ])(
    'maps batteryLevel %d and batteryState %i to %j',
    async (batteryLevel, batteryState, expectedState) => {
      jest
        .mocked(Battery.getPowerStateAsync)
        .mockResolvedValue({ batteryLevel, batteryState, lowPowerMode: false });

      expect(await battery.getState()).toEqual(expectedState);
    },
  );
});

describe('motion', () => {
  const { High, Low } = Location.MotionActivityConfidence;

  it.each([
    [['automotive'], High, 'automotive'],
    [['automotive'], Low, 'unknown'],
    [['automotive', 'stationary'], High, 'unknown'],
    [['walking'], High, 'other'],
    [['unknown'], High, 'unknown'],
  ])(
    'maps %j with confidence %i to %s',
    async (detectedTypes, confidence, expectedActivity) => {
      const listener = jest.fn();
      await motion.watchActivity(listener);
      const activities = Object.fromEntries(
        Object.values(Location.MotionActivityType).map((type) => [
          type,
          { detected: detectedTypes.includes(type), confidence },
        ]),
      ) as Location.MotionActivityObject['activities'];

      jest
        .mocked(Location.watchMotionActivityAsync)
        .mock.lastCall?.[0]({ activities, timestamp: 0 });

      expect(listener).toHaveBeenCalledWith(expectedActivity);
    },
  );
});

describe('notifications', () => {
  const notification = {
    id: 'id-1',
    title: 'Title',
    body: 'Body',
    tripId: 'trip-1',
  };

  it('schedules an immediate notification with channelId and tripId', async () => {
    stubPermissions({ granted: true });

    await notifications.showNotification(notification);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'id-1',
      content: { title: 'Title', body: 'Body', data: { tripId: 'trip-1' } },
      trigger: { channelId: 'drives' },
    });
  });

  it('schedules no notification without the permission', async () => {
    stubPermissions({ granted: false });

    await notifications.showNotification(notification);

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('emits the last notification response on subscription', () => {
    const response = {
      notification: {
        request: {
          identifier: 'id-1',
          content: { data: { tripId: 'trip-1' } },
        },
      },
    };
    (Notifications.getLastNotificationResponse as jest.Mock).mockReturnValue(
      response,
    );
    const listener = jest.fn();

    notifications.subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledWith({ id: 'id-1', tripId: 'trip-1' });
  });

  it('clears the last notification response on subscription', () => {
    const response = {
      notification: {
        request: {
          identifier: 'id-1',
          content: { data: { tripId: 'trip-1' } },
        },
      },
    };
    (Notifications.getLastNotificationResponse as jest.Mock).mockReturnValue(
      response,
    );
    const listener = jest.fn();

    notifications.subscribeToTaps(listener);

    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});
