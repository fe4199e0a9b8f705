import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundSyncScheduler } from '../device';

const SYNC_TASK_NAME = 'fairmile.sync';
const SYNC_INTERVAL_MINUTES = 60;

/**
 * `defineBackgroundSyncTask` must be called at module scope, because the OS runs the task without
 * mounting the root component.
 */
export function defineBackgroundSyncTask(
  runSync: () => Promise<{ isComplete: boolean }>,
): void {
  defineTask(SYNC_TASK_NAME, async () => {
    const { isComplete } = await runSync();
    return isComplete
      ? BackgroundTaskResult.Success
      : BackgroundTaskResult.Failed;
  });
}

export const backgroundSyncScheduler: BackgroundSyncScheduler = {
  register: () =>
    registerTaskAsync(SYNC_TASK_NAME, {
      minimumInterval: SYNC_INTERVAL_MINUTES,
    }),
  unregister: () => unregisterTaskAsync(SYNC_TASK_NAME),
};
