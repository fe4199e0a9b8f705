import path from 'node:path';

import { PROJECT_DIRECTORY } from './directories';
import type { Supervisor } from './Supervisor';

const EXPO_CLI_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules',
  'expo',
  'bin',
  'cli',
);

/**
 * Runs the Expo CLI in dev/ when `entry` is `preview`, and in the repository root when it is
 * `production`.
 */
export function runExpo(
  supervisor: Supervisor,
  entry: 'preview' | 'production',
  args: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  return supervisor.runNode('Expo', [EXPO_CLI_PATH, ...args], {
    cwd:
      entry === 'preview'
        ? path.join(PROJECT_DIRECTORY, 'dev')
        : PROJECT_DIRECTORY,
    // `EXPO_OFFLINE` lets the preview start without a network connection or an Expo account.
    env: {
      ...process.env,
      ...(entry === 'preview' && { EXPO_OFFLINE: '1' }),
      ...environment,
    },
    stdio: 'inherit',
  });
}
