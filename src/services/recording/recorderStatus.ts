import type { TrackingMode } from '@rules/account';
import { getDistanceM, type TrackPoint } from '@scoring';

import type { LocationFix } from '@/platform/recording';

import { getDriveMode, type Drive } from './detection/drive';
import { findOrigin } from './detection/tripOrigin';
import type { RecordingNotice } from './notices';

/**
 * Movement of up to `MAX_ACCELERATION_DISTANCE_M` before `DRIVING_SPEED_MPS` is reached is
 * attributed to the car's acceleration.
 */
const MAX_ACCELERATION_DISTANCE_M = 50;

export interface LiveDrive {
  id: string;
  /** `startedAt` is Unix time in milliseconds. */
  startedAt: number;
  distanceM: number;
  mode: TrackingMode;
  /** `isSaverForced` is true when a low battery level overrides the `trackingMode` preference. */
  isSaverForced: boolean;
  /** `position` is null until the first accurate fix. */
  position: TrackPoint | null;
}

export interface RecorderStatus {
  /** `drive` is the drive that is being recorded; null while idle or confirming. */
  drive: LiveDrive | null;
  /** `isDetectionOff` is true when `autoDetect` is off or a required permission is missing. */
  isDetectionOff: boolean;
  notice: RecordingNotice | null;
}

/** `DriveUpdate` is the result of one recorder event. */
export interface DriveUpdate {
  /** `drive` is null unless the drive is in the `recording` phase. */
  drive: LiveDrive | null;
  isGuided: boolean;
  /** `fixes` holds the valid fixes of the event, sorted by `ts` and not sampled. */
  fixes: LocationFix[];
}

export type DriveListener = (update: DriveUpdate) => Promise<void>;

export function describeLiveDrive(drive: Drive): LiveDrive {
  const {
    firstPoint,
    lastPoint,
    distanceM,
    position,
    stopFix,
    walkedM = 0,
  } = drive.progress;
  const hasWalked =
    drive.source === 'auto' && walkedM > MAX_ACCELERATION_DISTANCE_M;
  const origin =
    firstPoint && !hasWalked ? findOrigin(drive, firstPoint, firstPoint) : null;
  const departureM =
    origin && firstPoint ? getDistanceM(origin, firstPoint) : 0;
  const unsampledM =
    lastPoint && position ? getDistanceM(lastPoint, stopFix ?? position) : 0;
  const mode = getDriveMode(drive);
  return {
    id: drive.id,
    startedAt: origin?.ts ?? drive.openedAt,
    distanceM: departureM + distanceM + unsampledM - (hasWalked ? walkedM : 0),
    mode,
    isSaverForced: mode !== drive.selectedMode,
    position,
  };
}
