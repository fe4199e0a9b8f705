import * as Battery from 'expo-battery';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Location from 'expo-location';

import type {
  BatteryService,
  KeepAwakeService,
  MotionActivity,
  MotionService,
  RecordingPlatform,
} from '@/platform/recording';

import { nativeLocation } from './nativeLocation';
import { createNativeNotifications } from './nativeNotifications';
import { nativePermissions } from './nativePermissions';

const KEEP_AWAKE_TAG = 'liveDrive';

const battery: BatteryService = {
  async getState() {
    const { batteryLevel, batteryState } = await Battery.getPowerStateAsync();
    return {
      level: batteryLevel < 0 ? null : batteryLevel,
      isCharging:
        batteryState === Battery.BatteryState.CHARGING ||
        batteryState === Battery.BatteryState.FULL,
    };
  },
};

function toMotionActivity({
  activities,
}: Location.MotionActivityObject): MotionActivity {
  const isReported = ({
    detected,
    confidence,
  }: Location.MotionActivityState): boolean =>
    detected && confidence !== Location.MotionActivityConfidence.Low;
  const { automotive, stationary, walking, running, cycling } = activities;
  // iOS reports a stopped vehicle as both `automotive` and `stationary`, which must not start or
  // end a drive.
  if (isReported(automotive))
    return stationary.detected ? 'unknown' : 'automotive';
  return [stationary, walking, running, cycling].some(isReported)
    ? 'other'
    : 'unknown';
}

const motion: MotionService = {
  async watchActivity(listener) {
    const subscription = await Location.watchMotionActivityAsync((activity) =>
      listener(toMotionActivity(activity)),
    );
    return () => subscription.remove();
  },
};

// Android rejects the `keepAwake` activation and deactivation after the activity is destroyed; the
// rejection has no effect on the screen.
const keepAwake: KeepAwakeService = {
  keepScreenOn() {
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
    return () =>
      void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
  },
};

export function createNativeRecordingPlatform(): RecordingPlatform {
  return {
    battery,
    keepAwake,
    location: nativeLocation,
    motion,
    notifications: createNativeNotifications(),
    systemPermissions: nativePermissions,
  };
}
