import Constants from 'expo-constants';
import { getRandomBytes } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { v4 as createUuid } from 'uuid';

import type { PlatformServices } from '..';
import { backgroundSyncScheduler } from './backgroundSyncTask';
import { createNativeRecordingPlatform } from './recording/createNativeRecordingPlatform';
import {
  appLifecycle,
  createNetworkService,
  systemClock,
  systemHaptics,
  systemLinks,
} from './deviceServices';
import { keychainTokenStorage } from './keychainTokenStorage';
import { NativeMap } from './map/NativeMap';
import { openExpoSqlite } from './openExpoSqlite';
import { shareSheetFileSharing } from './shareSheetFileSharing';
import { NativeSpeech } from './speech/NativeSpeech';

export function createNativePlatform(): PlatformServices {
  return {
    ...createNativeRecordingPlatform(),
    MapView: NativeMap,
    backgroundSync: backgroundSyncScheduler,
    clock: systemClock,
    // `getRandomBytes` supplies `random`, because Hermes has no `crypto.getRandomValues`.
    createId: () => createUuid({ random: getRandomBytes(16) }),
    deviceInfo: {
      locale: getLocales()[0].languageTag,
      appVersion: Constants.expoConfig?.version ?? '',
    },
    fileSharing: shareSheetFileSharing,
    haptics: systemHaptics,
    lifecycle: appLifecycle,
    links: systemLinks,
    network: createNetworkService(),
    openSqlite: openExpoSqlite,
    speech: new NativeSpeech(),
    tokenStorage: keychainTokenStorage,
  };
}
