import type { Clock, LifecycleService } from '@/platform/device';
import type {
  BatteryService,
  PermissionState,
  SystemPermissions,
} from '@/platform/recording';
import type { Preferences } from '@rules/preferences';

import type { DetectionContext } from './detection/detectionState';
import {
  LOW_BATTERY_LEVEL,
  RECHARGED_BATTERY_LEVEL,
} from './detection/thresholds';
import { findLocationBlocker } from './PermissionService';

export interface RecorderContext extends DetectionContext {
  /**
   * `isDetectionPaused` is true when `autoDetect` is on and the only blocker is a false
   * `isLocationEnabled`, which can change in the background.
   */
  isDetectionPaused: boolean;
  isBatteryRecharged: boolean;
  notifications: PermissionState;
}

export interface ContextSources {
  battery: BatteryService;
  clock: Clock;
  createId: () => string;
  lifecycle: LifecycleService;
  preferences: {
    getPreferences(): Promise<Pick<Preferences, 'trackingMode' | 'autoDetect'>>;
  };
  systemPermissions: SystemPermissions;
}

/** Polls `sources`, because the OS sends no reliable event for a revocation or a battery level change. */
export async function readRecorderContext(
  sources: ContextSources,
): Promise<RecorderContext> {
  const [permissions, battery, preferences] = await Promise.all([
    sources.systemPermissions.getStatus(),
    sources.battery.getState(),
    sources.preferences.getPreferences(),
  ]);
  const blocker = findLocationBlocker(permissions);
  return {
    now: sources.clock.getTime(),
    selectedMode: preferences.trackingMode,
    isDetectionOn: preferences.autoDetect && blocker === null,
    isDetectionPaused: preferences.autoDetect && blocker === 'locationOff',
    canLocate: blocker === null || blocker === 'background',
    canLocateInBackground: blocker === null,
    notifications: permissions.notifications,
    isBatteryRecharged: (battery.level ?? 0) >= RECHARGED_BATTERY_LEVEL,
    isBatteryLow:
      battery.level !== null &&
      battery.level < LOW_BATTERY_LEVEL &&
      !battery.isCharging,
    isForeground: sources.lifecycle.isForeground(),
    createId: sources.createId,
  };
}
