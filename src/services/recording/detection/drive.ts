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

/** Leaves room under the server's limit for the origin and the arrival. */
const MAX_POINT_COUNT = MAX_TRACK_POINTS - 2;

interface ModeChange {
  ts: number;
  mode: TrackingMode;
}

/** One period with GPS on. */
export interface Drive {
  id: string;
  phase: 'confirming' | 'recording';
  source: TripSource;
  openedAt: number;
  /** Only later fixes belong to this drive. */
  afterTs: number;
  parkedFix: LocationFix | null;
  /** The user's setting when the drive opened. */
  selectedMode: TrackingMode;
  /** When a low battery forced saver mode, or stopped forcing it. */
  modeChanges: ModeChange[];
  /** Started from a plan, whose turns Live drive shows. */
  isGuided: boolean;
  /** The remainder of a drive that the user ended: it only waits for the next stop. */
  isSuppressed: boolean;
  /** Opened with the "always" permission, and fails without it. */
  needsBackground: boolean;
  /** Opened with detection off, so no standby service is running. */
  needsOwnService: boolean;
  /** Since when the motion sensor has reported something other than a vehicle. */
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

export function withProgress(drive: Drive, progress: DriveProgress): Drive {
  const isConfirmed = progress.meetsStartRule && !drive.isSuppressed;
  return { ...drive, progress, phase: isConfirmed ? 'recording' : drive.phase };
}

export function addFix(drive: Drive, fix: LocationFix): Drive {
  return withProgress(drive, advanceDriveProgress(drive, drive.progress, fix));
}

/** Recomputes the progress from `fixes`, which must be in time order, and collects the accurate positions and the track points among them. */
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

/** When silence from the receiver becomes either a tunnel or a stop; null when it cannot be a tunnel. */
export function getSilenceCheckTime(drive: Drive): number | null {
  const { position } = drive.progress;
  const mayBeInTunnel =
    drive.phase === 'recording' &&
    position !== null &&
    position.speedMps >= DRIVING_SPEED_MPS;
  return mayBeInTunnel ? position.ts + STOP_TIMEOUT_MS : null;
}

/** When the drive ends unless a later fix shows movement. */
export function getDeadline(drive: Drive): number {
  const { openedAt, progress, nonAutomotiveSince } = drive;
  if (progress.pointCount >= MAX_POINT_COUNT) return openedAt;

  const movingAt = Math.max(openedAt, progress.movingAt);
  const drivingAt = Math.max(openedAt, progress.drivingAt);
  if (drive.phase === 'confirming') return drivingAt + CONFIRMING_TIMEOUT_MS;
  if (drive.source === 'manual') return movingAt + MANUAL_STOP_TIMEOUT_MS;

  const silenceCheckTime = getSilenceCheckTime(drive);
  const tunnelDeadline =
    silenceCheckTime === null
      ? 0
      : silenceCheckTime - STOP_TIMEOUT_MS + TUNNEL_TIMEOUT_MS;
  const activityDeadline =
    nonAutomotiveSince === null
      ? Infinity
      : Math.max(nonAutomotiveSince, drivingAt) + STOP_TIMEOUT_MS;
  return Math.min(
    Math.max(movingAt + STOP_TIMEOUT_MS, tunnelDeadline),
    activityDeadline,
  );
}
