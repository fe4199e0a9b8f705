import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

import { version } from './package.json';

const APP_ID = 'app.fairmile';
const BRAND_COLOR = '#2F4BDB';
const ALWAYS_PURPOSE =
  'Fairmile uses your location, even when the app is closed, to notice when a drive starts and to record it to your account. GPS stays off while you are parked.';

const isRelease = process.env.APP_VARIANT === 'release';

const apiUrl = process.env.EXPO_PUBLIC_API_URL || 'http://localhost:3000';
const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_API_KEY;

if (isRelease && !apiUrl.startsWith('https://')) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must start with https:// when APP_VARIANT is "release", received ${apiUrl}`,
  );
}
if (isRelease && !androidGoogleMapsApiKey) {
  throw new Error(
    'ANDROID_MAPS_API_KEY is required when APP_VARIANT is "release"',
  );
}

const config: ExpoConfig = {
  name: 'Fairmile',
  slug: 'fairmile',
  scheme: 'fairmile',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    // Spoken guidance requires the `audio` background mode while the screen is locked.
    infoPlist: { UIBackgroundModes: ['audio'] },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // `allowBackup` is false because a backup would contain trips that sign-out cannot delete.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-audio',
      // `enableBackgroundPlayback` would add an Android media service, which guidance does not use.
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Fairmile uses your location to plan routes from where you are and to record the drives that you start.',
        locationAlwaysAndWhenInUsePermission: ALWAYS_PURPOSE,
        locationAlwaysPermission: ALWAYS_PURPOSE,
        motionUsagePermission:
          'Fairmile uses motion activity to tell driving from walking and cycling.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isAndroidMotionActivityEnabled: true,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_COLOR },
    ],
    [
      'expo-secure-store',
      { faceIDPermission: false, configureAndroidBackup: false },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: '#0D1020' },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey }],
    'expo-background-task',
    'expo-localization',
    'expo-sqlite',
  ],
  extra: { apiUrl: apiUrl.replace(/\/$/, '') },
};

// expo-notifications always adds the `aps-environment` entitlement, which local notifications do
// not need.
export default withEntitlementsPlist(config, (modConfig) => {
  delete modConfig.modResults['aps-environment'];
  return modConfig;
});
