import { getDistanceM } from '@scoring';

import type { LocationFix } from '@/platform/recording';

import type {
  DetectionContext,
  DetectionState,
  Transition,
} from './detectionState';
import { getDeadline, type Drive } from './drive';
import { INITIAL_PROGRESS, type DriveProgress } from './driveProgress';
import { STOP_TIMEOUT_MS } from './thresholds';

/** The OS first delivers its cached fix; a drive ignores one older than `MAX_CACHED_FIX_AGE_MS`. */
const MAX_CACHED_FIX_AGE_MS = 30_000;
/**
 * `MAX_PAUSE_MS` adds 3 minutes to `STOP_TIMEOUT_MS` for the travel to the geofence boundary and
 * the typical latency of the exit event.
 */
const MAX_PAUSE_MS = STOP_TIMEOUT_MS + 3 * 60_000;

export function updateState(
  step: Transition,
  changes: Partial<DetectionState>,
): Transition {
  return { ...step, state: { ...step.state, ...changes } };
}

export function createDrive(
  state: DetectionState,
  openedAt: number,
  context: DetectionContext,
  maxFixAgeMs = MAX_CACHED_FIX_AGE_MS,
): Drive {
  return {
    id: context.createId(),
    phase: 'confirming',
    source: 'auto',
    openedAt,
    afterTs: Math.max(state.closedTs, openedAt - maxFixAgeMs),
    parkedFix: state.parkedFix,
    carPosition: state.carPosition,
    selectedMode: context.selectedMode,
    modeChanges: [],
    isGuided: false,
    isSuppressed: false,
    needsBackground: context.canLocateInBackground,
    nonAutomotiveSince: null,
    progress: INITIAL_PROGRESS,
  };
}

/** Resumes `state.pausedDrive`, or creates a drive in the `confirming` phase. */
export function openDrive(
  step: Transition,
  openedAt: number,
  context: DetectionContext,
  maxFixAgeMs?: number,
): Transition {
  const { pausedDrive } = step.state;
  const drive = pausedDrive
    ? { ...pausedDrive, openedAt }
    : createDrive(step.state, openedAt, context, maxFixAgeMs);
  return updateState(step, { drive, pausedDrive: null });
}

/** Returns `position`, or `lastFix` when `position` lies outside the accuracy radius of `lastFix`. */
function findParkedFix({
  position,
  lastFix,
}: DriveProgress): LocationFix | null {
  if (!position || !lastFix) return lastFix;
  return getDistanceM(position, lastFix) <= lastFix.accuracyM
    ? position
    : lastFix;
}

export function closeDrive(
  step: Transition,
  closedAt: number,
  hasFailed = false,
): Transition {
  const { drive, closedTs } = step.state;
  if (!drive) return step;
  const ended =
    drive.phase === 'recording' ? [{ drive, closedAt, hasFailed }] : [];
  return {
    state: {
      ...step.state,
      drive: null,
      parkedFix:
        findParkedFix(drive.progress) ??
        (drive.isSuppressed ? drive.parkedFix : null),
      closedTs: drive.progress.lastFix?.ts ?? closedTs,
    },
    endedDrives: [...step.endedDrives, ...ended],
  };
}

export function closeIfExpired(step: Transition, time: number): Transition {
  const { drive, pausedDrive } = step.state;
  if (pausedDrive && time - pausedDrive.progress.drivingAt > MAX_PAUSE_MS)
    return updateState(step, { pausedDrive: null });
  if (!drive || time < getDeadline(drive)) return step;

  const { drivingAt } = drive.progress;
  const canResume =
    drive.phase === 'confirming' &&
    !drive.isSuppressed &&
    time - drivingAt <= MAX_PAUSE_MS;
  return updateState(closeDrive(step, time), {
    pausedDrive: canResume ? drive : null,
  });
}
