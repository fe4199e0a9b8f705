import type { TrackingMode } from '@rules/account';

import type { LocationFix, MotionActivity } from '@/platform/recording';

import type { Drive } from './drive';

export interface DetectionState {
  /** Null while idle. */
  drive: Drive | null;
  /** The center of the geofence; null until a position is available. */
  parkedFix: LocationFix | null;
  /** The `ts` of the last fix of the previous drive. */
  closedTs: number;
  /** A drive opened before this timestamp has `isSuppressed` set. */
  suppressedUntil: number;
}

export const IDLE_STATE: DetectionState = {
  drive: null,
  parkedFix: null,
  closedTs: 0,
  suppressedUntil: 0,
};

export type DetectionEvent =
  /** `fixes` must be the output of `cleanFixes`. */
  | { kind: 'fixes'; fixes: LocationFix[] }
  | { kind: 'parkedPosition'; fix: LocationFix }
  | { kind: 'activity'; activity: MotionActivity }
  | { kind: 'manualStart'; isGuided: boolean }
  | { kind: 'geofenceExit' | 'wakeUp' | 'manualEnd' | 'gpsRefused' };

/** The device state and preferences at the time of an event. */
export interface DetectionContext {
  now: number;
  selectedMode: TrackingMode;
  isDetectionOn: boolean;
  /**
   * True when `autoDetect` is on and only `isLocationEnabled` is false; that can change in the
   * background.
   */
  isDetectionPaused: boolean;
  canLocate: boolean;
  canLocateInBackground: boolean;
  canRequestNotifications: boolean;
  isBatteryLow: boolean;
  isForeground: boolean;
  createId: () => string;
}

/** A drive that closed in the `recording` phase. `buildRecordedTrip` applies the minimum length. */
export interface EndedDrive {
  drive: Drive;
  closedAt: number;
  hasFailed: boolean;
}

export interface Transition {
  state: DetectionState;
  /** One delayed batch of fixes can close several drives. */
  endedDrives: EndedDrive[];
}
