import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import {
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { AppState, Linking } from 'react-native';

import type {
  Clock,
  HapticsService,
  LifecycleService,
  LinkService,
  NetworkService,
} from '../device';

export const systemClock: Clock = {
  getTime: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

/** `state.isConnected` is null before the first reading, which counts as online. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createNetworkService(): NetworkService {
  // `reachabilityShouldRun` disables NetInfo's default polling of a Google URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: async () => isConnected(await NetInfo.fetch()),
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(isConnected(state))),
  };
}

export const appLifecycle: LifecycleService = {
  isForeground: () => AppState.currentState === 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};

// `systemHaptics` ignores rejections, because expo-haptics rejects on a device without a vibration
// motor.
export const systemHaptics: HapticsService = {
  playSelection: () => void selectionAsync().catch(() => undefined),
  playSuccess: () =>
    void notificationAsync(NotificationFeedbackType.Success).catch(
      () => undefined,
    ),
};

export const systemLinks: LinkService = {
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
