import { defineConfig } from '@playwright/test';

import { findChromium } from './support/findChromium';

const MINUTE_MS = 60_000;

// Workers reload this file and inherit `E2E_RUN_ID`, so each run has one `outputDir`.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  outputDir: `../test-results/${process.env.E2E_RUN_ID}`,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: process.env.E2E_APP_URL ? 1 : 2,
  reporter: 'list',
  timeout: 3 * MINUTE_MS,
  expect: { timeout: 20_000 },
  use: {
    locale: 'en-US',
    colorScheme: 'light',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    { name: 'acceptance', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: 'screenshots/*.capture.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    name: 'stack',
    command: 'node --import tsx dev/commands/startTestStack.ts',
    cwd: '..',
    // Playwright exports the named capture group as the environment variable `E2E_STACK_URLS`.
    wait: { stdout: /Test stack ready: (?<e2e_stack_urls>\{.*\})/ },
    timeout: 15 * MINUTE_MS,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
  },
});
