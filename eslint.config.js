const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TESTS = [
  '**/*.test.ts',
  '**/*.test.tsx',
  '**/*.spec.ts',
  '**/testing/**',
  'e2e/**',
];

const DEEP_RELATIVE = { regex: '^(\\.\\./){3}', message: 'Use an alias.' };
const DEV = { group: ['@dev/*', '**/dev/**'] };
const SERVER = { group: ['@server/*'] };
const NATIVE = { group: ['@/platform/native/*'] };
const SCREENS = { group: ['@/screens/*'] };
const COMPONENTS = { group: ['@/components/*'] };
const HOOKS = { group: ['@/hooks/*'] };
const STORE = { group: ['@/store/*'] };
const SERVICE_VALUES = {
  group: ['@/services/*'],
  allowTypeImports: true,
  message: 'Screens and components reach the services through hooks.',
};
const REACT = {
  group: ['react', 'react-native', 'react-native-*', 'expo', 'expo-*'],
};
const PACKAGES = {
  regex: '^(?!\\./|\\.\\./scoring)',
  message: 'scoring/ and rules/ have no dependencies.',
};
const OUTSIDE_APP = [DEV, SERVER, NATIVE];

/** For a file that matches several `forbidImports` entries, ESLint applies only the last. */
function forbidImports(files, patterns) {
  return {
    files,
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEEP_RELATIVE, ...patterns] },
      ],
    },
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
    rules: {
      // tsc already resolves imports, and the `import/*` rules would parse every package again.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-restricted-imports': ['error', { patterns: [DEEP_RELATIVE] }],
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
  forbidImports(['index.ts', 'server/src/**'], [DEV]),
  forbidImports(['App.tsx', 'src/**'], OUTSIDE_APP),
  forbidImports(['src/screens/**'], [...OUTSIDE_APP, STORE, SERVICE_VALUES]),
  forbidImports(
    ['src/components/**'],
    [...OUTSIDE_APP, SCREENS, STORE, SERVICE_VALUES],
  ),
  forbidImports(['src/hooks/**'], [...OUTSIDE_APP, SCREENS, COMPONENTS]),
  forbidImports(['src/store/**'], [...OUTSIDE_APP, SCREENS, COMPONENTS, HOOKS]),
  forbidImports(
    ['src/services/**'],
    [...OUTSIDE_APP, SCREENS, COMPONENTS, HOOKS, STORE, REACT],
  ),
  forbidImports(['src/platform/native/**'], [DEV, SERVER, SCREENS, STORE]),
  forbidImports(['scoring/**', 'rules/**'], [PACKAGES]),
  {
    files: ['App.tsx', 'index.ts', 'src/**', 'scoring/**', 'rules/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Inject fakes from dev/index.tsx.' },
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
        ].map((member) => ({
          ...member,
          message: 'Hermes does not implement this member.',
        })),
      ],
    },
  },
]);
