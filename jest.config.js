const expoPreset = require('jest-expo/jest-preset');

const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@reduxjs',
  '@gorhom',
  'immer',
  'react-redux',
  'uuid',
  'd3-',
  'internmap',
  'kdbush',
  'standard-navigation',
];

const shared = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@openapi$': '<rootDir>/server/openapi.json',
    '^@rules/(.*)$': '<rootDir>/rules/$1',
    '^@scoring(/.*)?$': '<rootDir>/scoring$1',
    '^@server/(.*)$': '<rootDir>/server/src/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/.dev-data/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
  ],
};

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
    },
    {
      ...shared,
      displayName: 'react-native',
      preset: 'jest-expo',
      moduleNameMapper: {
        ...shared.moduleNameMapper,
        // This mapping selects the `ReanimatedSwipeable` entry point that Metro resolves; Jest's
        // default has no compiled worklets.
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      transform: { ...expoPreset.transform, '\\.mjs$': 'babel-jest' },
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpReactNative.ts'],
    },
  ],
};
