import type { TrackingMode } from '@rules/account';

import type { LocationFix, MotionActivity } from '@/platform/recording';

import type { Drive } from './drive';

export interface DetectionState {
  /** Null while idle. */
  drive: Drive | null;
  /** The centre of the geofence; null until the position is known. */
  parkedFix: LocationFix | null;
  /** The time of the last fix of the previous drive. */
  closedTs: number;
  /** Movement before this time continues a drive that the user ended. */
  suppressedUntil: number;
}

export const IDLE_STATE: DetectionState = {
  drive: null,
  parkedFix: null,
  closedTs: 0,
  suppressedUntil: 0,
};

export type DetectionEvent =
  /** Cleaned, and in time order. */
  | { kind: 'fixes'; fixes: LocationFix[] }
  | { kind: 'parkedPosition'; fix: LocationFix }
  | { kind: 'activity'; activity: MotionActivity }
  | { kind: 'manualStart'; isGuided: boolean }
  | { kind: 'geofenceExit' | 'wakeUp' | 'manualEnd' | 'gpsRefused' };

/** The phone and its settings at the time of an event. */
export interface DetectionContext {
  now: number;
  selectedMode: TrackingMode;
  isDetectionOn: boolean;
  /** Only the phone's location switch stands in the way, and it may come back on with the app closed. */
  isDetectionPaused: boolean;
  canLocate: boolean;
  canLocateInBackground: boolean;
  canAskToNotify: boolean;
  isBatteryLow: boolean;
  isForeground: boolean;
  createId: () => string;
}

/** A confirmed drive that has ended, and may still be too short to keep. */
export interface EndedDrive {
  drive: Drive;
  closedAt: number;
  hasFailed: boolean;
}

export interface Transition {
  state: DetectionState;
  /** A late batch of fixes can hold several drives. */
  endedDrives: EndedDrive[];
}
