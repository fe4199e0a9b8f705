const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TESTS = [
  '**/*.test.ts',
  '**/*.test.tsx',
  '**/*.spec.ts',
  '**/testing/**',
  'e2e/**',
];

const DEV = ['@dev/*', '**/dev/**'];
const NATIVE = ['@/platform/native/*'];
const SCREENS = ['@/screens/*'];
const VIEWS = [...SCREENS, '@/components/*'];
const HOOKS = ['@/hooks/*'];
const STORE = ['@/store/*'];
const REACT = ['react', 'react-native', 'react-native-*', 'expo', 'expo-*'];

/** Dependencies point one way: screens, hooks, store, services, then platform and scoring. */
function forbidImports(files, group) {
  return {
    files,
    ignores: [...TESTS, 'src/platform/native/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
  };
}

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      '.dev-data/',
      'android/',
      'ios/',
      '**/*.generated.ts',
      'test-results/',
    ],
  },
  expoConfig,
  {
    // tsc resolves imports; these rules would parse every package a second time.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  forbidImports(['App.tsx', 'src/**'], [...DEV, ...NATIVE]),
  forbidImports(['index.ts', 'server/src/**'], DEV),
  forbidImports(['src/screens/**'], [...DEV, ...NATIVE, ...STORE]),
  forbidImports(
    ['src/components/**', 'src/hooks/**'],
    [...DEV, ...NATIVE, ...SCREENS],
  ),
  forbidImports(['src/store/**'], [...DEV, ...NATIVE, ...VIEWS, ...HOOKS]),
  forbidImports(
    ['src/services/**'],
    [...DEV, ...NATIVE, ...VIEWS, ...HOOKS, ...STORE, ...REACT],
  ),
  {
    files: ['src/platform/native/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: [...DEV, ...SCREENS, ...STORE] }] },
      ],
    },
  },
  {
    files: ['scoring/**', 'rules/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\./|\\.\\./scoring)',
              message: 'scoring/ and rules/ have no dependencies.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['App.tsx', 'index.ts', 'src/**', 'scoring/**', 'rules/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'The dev entry hands stand-ins in.' },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
        ].map((member) => ({ ...member, message: 'Hermes lacks it.' })),
      ],
    },
  },
]);
