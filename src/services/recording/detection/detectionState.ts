import type { TrackingMode } from '@rules/account';
import type { LatLon } from '@scoring';

import type { LocationFix, MotionActivity } from '@/platform/recording';

import type { Drive } from './drive';

export interface DetectionState {
  /** `drive` is null while idle. */
  drive: Drive | null;
  /**
   * `pausedDrive` is an unconfirmed drive that reached `DRIVING_SPEED_MPS` and timed out;
   * `openDrive` can resume it.
   */
  pausedDrive: Drive | null;
  /** `parkedFix` is the center of the geofence; null until a position is available. */
  parkedFix: LocationFix | null;
  /**
   * `carPosition` is the last point of the previous trip, which differs from `parkedFix` after a
   * walk.
   */
  carPosition: LatLon | null;
  /** `closedTs` is the `ts` of the last fix of the previous drive. */
  closedTs: number;
}

export const IDLE_STATE: DetectionState = {
  drive: null,
  pausedDrive: null,
  parkedFix: null,
  carPosition: null,
  closedTs: 0,
};

export type DetectionEvent =
  /** `applyEvent` requires `fixes` to be the output of `cleanFixes`. */
  | { kind: 'fixes'; fixes: LocationFix[] }
  | { kind: 'parkedPosition'; fix: LocationFix }
  | { kind: 'activity'; activity: MotionActivity }
  | { kind: 'manualStart'; isGuided: boolean }
  | { kind: 'geofenceExit' | 'wakeUp' | 'manualEnd' | 'gpsRefused' };

/** `DetectionContext` holds the device state and preferences at the time of an event. */
export interface DetectionContext {
  now: number;
  selectedMode: TrackingMode;
  isDetectionOn: boolean;
  canLocate: boolean;
  canLocateInBackground: boolean;
  isBatteryLow: boolean;
  isForeground: boolean;
  createId: () => string;
}

/**
 * `EndedDrive` is a drive that closed in the `recording` phase. `buildRecordedTrips` applies the
 * minimum length.
 */
export interface EndedDrive {
  drive: Drive;
  closedAt: number;
  hasFailed: boolean;
}

export interface Transition {
  state: DetectionState;
  /** `endedDrives` is an array because one delayed batch of fixes can close several drives. */
  endedDrives: EndedDrive[];
}
