import type { TrackingMode } from '@rules/account';
import { MAX_TRACK_POINTS } from '@rules/limits';
import type { LatLon, TrackPoint } from '@scoring';

import type { LocationFix } from '@/platform/recording';
import type { TripSource } from '@/services/trips/Trip';

import {
  advanceProgress,
  getMeasuredPosition,
  INITIAL_PROGRESS,
  type DriveProgress,
} from './driveProgress';
import {
  CONFIRMING_TIMEOUT_MS,
  DRIVING_SPEED_MPS,
  MANUAL_STOP_TIMEOUT_MS,
  SAMPLING_BY_MODE,
  STOP_TIMEOUT_MS,
  TUNNEL_TIMEOUT_MS,
} from './thresholds';

/** `MAX_POINT_COUNT` reserves two of `MAX_TRACK_POINTS` for the origin and the arrival. */
const MAX_POINT_COUNT = MAX_TRACK_POINTS - 2;

/** A car that is not driving `SUPPRESSION_CHECK_MS` after `manualEnd` is treated as stopped. */
export const SUPPRESSION_CHECK_MS = 30_000;
/**
 * A car that is about to park can still have `DRIVING_SPEED_MPS` for `BRAKING_DURATION_MS` after
 * `manualEnd`.
 */
const BRAKING_DURATION_MS = 10_000;

interface ModeChange {
  ts: number;
  mode: TrackingMode;
}

/** `Drive` is the state of one continuous GPS subscription. */
export interface Drive {
  id: string;
  phase: 'confirming' | 'recording';
  source: TripSource;
  openedAt: number;
  /** Only fixes with `ts > afterTs` belong to this drive. */
  afterTs: number;
  parkedFix: LocationFix | null;
  carPosition?: LatLon | null;
  /** `selectedMode` is the `trackingMode` preference at `openedAt`. */
  selectedMode: TrackingMode;
  /** `modeChanges` holds the changes to and from saver mode that `isBatteryLow` caused. */
  modeChanges: ModeChange[];
  /** `isGuided` is true when the drive was started with a planned route. */
  isGuided: boolean;
  /**
   * `isSuppressed` is true for movement that continues after `manualEnd`; such a drive never enters
   * `recording`.
   */
  isSuppressed: boolean;
  /**
   * `needsBackground` is true when the drive opened with the background permission; its revocation
   * then fails the trip.
   */
  needsBackground: boolean;
  /** `nonAutomotiveSince` is the timestamp from which the motion activity has been `other`. */
  nonAutomotiveSince: number | null;
  progress: DriveProgress;
}

export function getDriveMode(drive: Drive, ts = Infinity): TrackingMode {
  const changes = drive.modeChanges.filter((change) => change.ts < ts);
  return changes[changes.length - 1]?.mode ?? drive.selectedMode;
}

function advanceDriveProgress(
  drive: Drive,
  progress: DriveProgress,
  fix: LocationFix,
): DriveProgress {
  return advanceProgress(
    progress,
    fix,
    SAMPLING_BY_MODE[getDriveMode(drive, fix.ts)],
  );
}

export function applyProgress(drive: Drive, progress: DriveProgress): Drive {
  const isConfirmed = progress.meetsStartRule && !drive.isSuppressed;
  return { ...drive, progress, phase: isConfirmed ? 'recording' : drive.phase };
}

export function addFix(drive: Drive, fix: LocationFix): Drive {
  return applyProgress(drive, advanceDriveProgress(drive, drive.progress, fix));
}

export interface Replay {
  progress: DriveProgress;
  /** `positions` holds the accurate fixes with a measured speed. */
  positions: TrackPoint[];
  /** `points` holds the subset of `positions` that satisfies the sampling intervals. */
  points: TrackPoint[];
}

/** Recomputes the progress of `drive` from `fixes`, which must be sorted by `ts`. */
export function replayFixes(
  drive: Drive,
  fixes: readonly LocationFix[],
): Replay {
  const points: TrackPoint[] = [];
  const positions: TrackPoint[] = [];
  let progress = INITIAL_PROGRESS;
  for (const fix of fixes) {
    progress = advanceDriveProgress(drive, progress, fix);
    if (progress.lastPoint && progress.pointCount > points.length)
      points.push(progress.lastPoint);
    const position = getMeasuredPosition(progress, fix);
    if (position) positions.push(position);
  }
  return { progress, points, positions };
}

/**
 * Returns the time at which to request a position if no fix arrives; null when the last speed was
 * below `DRIVING_SPEED_MPS`.
 */
export function getFixTimeoutDeadline(drive: Drive): number | null {
  const { position } = drive.progress;
  const mayBeInTunnel =
    drive.phase === 'recording' &&
    position !== null &&
    position.speedMps >= DRIVING_SPEED_MPS;
  return mayBeInTunnel ? position.ts + STOP_TIMEOUT_MS : null;
}

/** Returns the timestamp at which `drive` closes, unless a later fix shows movement. */
export function getDeadline(drive: Drive): number {
  const { openedAt, progress, nonAutomotiveSince } = drive;
  if (progress.pointCount >= MAX_POINT_COUNT) return openedAt;

  const movingAt = Math.max(openedAt, progress.movingAt);
  const drivingAt = Math.max(openedAt, progress.drivingAt);
  if (drive.isSuppressed && drivingAt < openedAt + BRAKING_DURATION_MS)
    return progress.stopFix?.ts ?? openedAt + SUPPRESSION_CHECK_MS;
  if (drive.phase === 'confirming') return drivingAt + CONFIRMING_TIMEOUT_MS;
  if (drive.source === 'manual') return movingAt + MANUAL_STOP_TIMEOUT_MS;

  const fixTimeoutDeadline = getFixTimeoutDeadline(drive);
  const tunnelDeadline =
    fixTimeoutDeadline === null
      ? 0
      : fixTimeoutDeadline - STOP_TIMEOUT_MS + TUNNEL_TIMEOUT_MS;
  const activityDeadline =
    nonAutomotiveSince === null
      ? Infinity
      : Math.max(nonAutomotiveSince, drivingAt) + STOP_TIMEOUT_MS;
  return Math.min(
    Math.max(movingAt + STOP_TIMEOUT_MS, tunnelDeadline),
    activityDeadline,
  );
}
