import type { TrackingMode } from '@rules/account';
import { MAX_TRACK_POINTS } from '@rules/limits';
import type { TrackPoint } from '@scoring';

import type { LocationFix } from '@/platform/recording';
import type { TripSource } from '@/services/trips/Trip';

import {
  advanceProgress,
  INITIAL_PROGRESS,
  type DriveProgress,
} from './driveProgress';
import {
  CONFIRMING_TIMEOUT_MS,
  DRIVING_SPEED_MPS,
  MANUAL_STOP_TIMEOUT_MS,
  MAX_WALKING_SPEED_MPS,
  MOVING_SPEED_MPS,
  SAMPLING_BY_MODE,
  STOP_TIMEOUT_MS,
  TUNNEL_TIMEOUT_MS,
} from './thresholds';

/** Reserves two of `MAX_TRACK_POINTS` for the origin and the arrival. */
const MAX_POINT_COUNT = MAX_TRACK_POINTS - 2;

interface ModeChange {
  ts: number;
  mode: TrackingMode;
}

/** The state of one continuous GPS subscription. */
export interface Drive {
  id: string;
  phase: 'confirming' | 'recording';
  source: TripSource;
  openedAt: number;
  /** Only fixes with `ts > afterTs` belong to this drive. */
  afterTs: number;
  parkedFix: LocationFix | null;
  /** The `trackingMode` preference at `openedAt`. */
  selectedMode: TrackingMode;
  /** The changes to and from saver mode that `isBatteryLow` caused. */
  modeChanges: ModeChange[];
  /** True when the drive was started with a planned route. */
  isGuided: boolean;
  /** True for movement that continues after `manualEnd`; such a drive never enters `recording`. */
  isSuppressed: boolean;
  /** True when the drive opened with the background permission; its revocation then fails the trip. */
  needsBackground: boolean;
  /** True when the drive opened without `isDetectionOn`, and thus without the standby service. */
  needsOwnService: boolean;
  /** The timestamp from which the motion activity has been `other`. */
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
  return advanceProgress(progress, fix, {
    sampling: SAMPLING_BY_MODE[getDriveMode(drive, fix.ts)],
    resumeSpeedMps:
      drive.source === 'manual' ? MOVING_SPEED_MPS : MAX_WALKING_SPEED_MPS,
  });
}

export function applyProgress(drive: Drive, progress: DriveProgress): Drive {
  const isConfirmed = progress.meetsStartRule && !drive.isSuppressed;
  return { ...drive, progress, phase: isConfirmed ? 'recording' : drive.phase };
}

export function addFix(drive: Drive, fix: LocationFix): Drive {
  return applyProgress(drive, advanceDriveProgress(drive, drive.progress, fix));
}

/**
 * Recomputes `progress` from `fixes`, which must be sorted by `ts`. `positions` are the
 * accurate fixes, and `points` the sampled subset.
 */
export function replayFixes(
  drive: Drive,
  fixes: readonly LocationFix[],
): { progress: DriveProgress; points: TrackPoint[]; positions: TrackPoint[] } {
  const points: TrackPoint[] = [];
  const positions: TrackPoint[] = [];
  let progress = INITIAL_PROGRESS;
  for (const fix of fixes) {
    progress = advanceDriveProgress(drive, progress, fix);
    if (progress.lastPoint && progress.pointCount > points.length)
      points.push(progress.lastPoint);
    if (progress.position?.ts === fix.ts) positions.push(progress.position);
  }
  return { progress, points, positions };
}

/**
 * The time at which to request a position if no fix arrives; null when the last speed was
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

/** The timestamp at which the drive closes, unless a later fix shows movement. */
export function getDeadline(drive: Drive): number {
  const { openedAt, progress, nonAutomotiveSince } = drive;
  if (progress.pointCount >= MAX_POINT_COUNT) return openedAt;

  const movingAt = Math.max(openedAt, progress.movingAt);
  const drivingAt = Math.max(openedAt, progress.drivingAt);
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
