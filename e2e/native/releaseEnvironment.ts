import { resolve } from 'node:path';

export const PROJECT_DIRECTORY = resolve(__dirname, '../..');

export const RELEASE_ENVIRONMENT = {
  ...process.env,
  APP_VARIANT: 'release',
  EXPO_PUBLIC_API_URL: 'https://api.fairmile.example',
  ANDROID_MAPS_API_KEY: 'example-maps-key',
};
