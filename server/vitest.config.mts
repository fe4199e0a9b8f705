import { resolve } from 'node:path';
import swc from 'unplugin-swc';
import { defineConfig } from 'vitest/config';

const ROOT_DIRECTORY = resolve(import.meta.dirname, '..');

export default defineConfig({
  // Nest needs decorator metadata, which only SWC emits. The options are inline because the
  // tsconfig nearest to scoring/ and rules/ is the app's, which needs the app's packages.
  oxc: false,
  plugins: [
    swc.vite({
      tsconfigFile: false,
      jsc: {
        target: 'es2022',
        parser: { syntax: 'typescript', decorators: true },
        transform: {
          legacyDecorator: true,
          decoratorMetadata: true,
          useDefineForClassFields: false,
        },
      },
    }),
  ],
  resolve: {
    alias: [
      {
        find: /^@(dev|rules|scoring)\b/,
        replacement: `${ROOT_DIRECTORY}/$1`,
      },
    ],
  },
  test: {
    include: ['src/**/*.test.ts'],
    globalSetup: 'src/testing/global-setup.ts',
    // Worker threads inherit `execArgv`, and load their TypeScript without Vite.
    execArgv: ['--require', '@swc-node/register'],
    setupFiles: 'reflect-metadata',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
