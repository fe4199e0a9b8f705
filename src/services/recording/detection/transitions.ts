import { getDistanceM } from '@scoring';

import type { LocationFix } from '@/platform/recording';

import type {
  DetectionContext,
  DetectionState,
  Transition,
} from './detectionState';
import { getDeadline, type Drive } from './drive';
import { INITIAL_PROGRESS, type DriveProgress } from './driveProgress';

/** The OS first delivers its cached fix; a drive ignores one older than `MAX_CACHED_FIX_AGE_MS`. */
const MAX_CACHED_FIX_AGE_MS = 30_000;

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
): Drive {
  return {
    id: context.createId(),
    phase: 'confirming',
    source: 'auto',
    openedAt,
    afterTs: Math.max(state.closedTs, openedAt - MAX_CACHED_FIX_AGE_MS),
    parkedFix: state.parkedFix,
    selectedMode: context.selectedMode,
    modeChanges: [],
    isGuided: false,
    isSuppressed: openedAt < state.suppressedUntil,
    needsBackground: context.canLocateInBackground,
    needsOwnService: !context.isDetectionOn,
    nonAutomotiveSince: null,
    progress: INITIAL_PROGRESS,
  };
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
      drive: null,
      parkedFix: findParkedFix(drive.progress),
      closedTs: drive.progress.lastFix?.ts ?? closedTs,
      suppressedUntil: 0,
    },
    endedDrives: [...step.endedDrives, ...ended],
  };
}

export function closeIfExpired(step: Transition, time: number): Transition {
  const { drive } = step.state;
  return drive && time >= getDeadline(drive) ? closeDrive(step, time) : step;
}
