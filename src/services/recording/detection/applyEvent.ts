import { getDistanceM } from '@scoring';

import type { LocationFix, MotionActivity } from '@/platform/recording';

import type {
  DetectionContext,
  DetectionEvent,
  DetectionState,
  Transition,
} from './detectionState';
import { addFix, getDeadline, getDriveMode, type Drive } from './drive';
import { INITIAL_PROGRESS, type DriveProgress } from './driveProgress';
import { isAccurate } from './fixFilter';
import {
  CONFIRMING_TIMEOUT_MS,
  GEOFENCE_RADIUS_M,
  MOVING_SPEED_MPS,
} from './thresholds';

/** A fix from before GPS was requested is a cached one; older than this, it is from elsewhere. */
const MAX_CACHED_FIX_AGE_MS = 30_000;

/** The drive detector: idle, confirming, recording. Pure, apart from `context.createId`. */
export function applyEvent(
  state: DetectionState,
  event: DetectionEvent,
  context: DetectionContext,
): Transition {
  let step: Transition = { state, endedDrives: [] };
  if (!context.isForeground) step = applyActivity(step, 'unknown', context);
  if (event.kind === 'fixes') {
    for (const fix of event.fixes) step = applyFix(step, fix, context);
  }
  step = closeIfExpired(step, context.now);
  step = applySignal(step, event, context);
  step = applyPermissions(step, context);
  return applyBattery(step, context);
}

function updateState(
  step: Transition,
  changes: Partial<DetectionState>,
): Transition {
  return { ...step, state: { ...step.state, ...changes } };
}

function createDrive(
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

/** The latest accurate fix, unless a later and coarser one contradicts it. */
function findParkedFix({
  position,
  lastFix,
}: DriveProgress): LocationFix | null {
  if (!position || !lastFix) return lastFix;
  return getDistanceM(position, lastFix) <= lastFix.accuracyM
    ? position
    : lastFix;
}

function closeDrive(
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

function closeIfExpired(step: Transition, time: number): Transition {
  const { drive } = step.state;
  return drive && time >= getDeadline(drive) ? closeDrive(step, time) : step;
}

function applyFix(
  previousStep: Transition,
  fix: LocationFix,
  context: DetectionContext,
): Transition {
  const step = closeIfExpired(previousStep, fix.ts);
  const { state } = step;
  if (state.drive) {
    const isNew =
      fix.ts > (state.drive.progress.lastFix?.ts ?? state.drive.afterTs);
    return isNew
      ? updateState(step, { drive: addFix(state.drive, fix) })
      : step;
  }

  // A fix outside the geofence stands in for an exit that the OS reports late or never.
  const hasLeft =
    state.parkedFix !== null &&
    fix.ts > state.closedTs &&
    isAccurate(fix) &&
    getDistanceM(state.parkedFix, fix) > GEOFENCE_RADIUS_M + fix.accuracyM;
  if (!hasLeft || !context.isDetectionOn) return step;
  return updateState(step, {
    drive: addFix(createDrive(state, fix.ts, context), fix),
  });
}

function applySignal(
  step: Transition,
  event: DetectionEvent,
  context: DetectionContext,
): Transition {
  const { state } = step;
  switch (event.kind) {
    case 'geofenceExit':
      if (state.drive || !context.isDetectionOn) return step;
      return updateState(step, {
        drive: createDrive(state, context.now, context),
      });
    case 'parkedPosition':
      return state.drive ? step : updateState(step, { parkedFix: event.fix });
    case 'activity':
      return applyActivity(step, event.activity, context);
    case 'manualStart':
      return startManualDrive(step, event.isGuided, context);
    case 'manualEnd':
      return endManually(step, context);
    case 'gpsRefused':
      return closeDrive(step, context.now, true);
    default:
      return step;
  }
}

function applyActivity(
  step: Transition,
  activity: MotionActivity,
  context: DetectionContext,
): Transition {
  const { state } = step;
  if (activity === 'automotive' && context.isDetectionOn) {
    const drive = state.drive ?? createDrive(state, context.now, context);
    if (drive.isSuppressed) return step;
    return updateState(step, {
      drive: { ...drive, phase: 'recording', nonAutomotiveSince: null },
    });
  }
  if (!state.drive) return step;
  const nonAutomotiveSince =
    activity === 'other'
      ? (state.drive.nonAutomotiveSince ?? context.now)
      : null;
  return updateState(step, { drive: { ...state.drive, nonAutomotiveSince } });
}

/** Takes over a drive that is under way, but not a walk to the car. */
function startManualDrive(
  step: Transition,
  isGuided: boolean,
  context: DetectionContext,
): Transition {
  if (!context.canLocate) return step;
  const current = step.state.drive;
  const isUnderWay =
    current &&
    !current.isSuppressed &&
    (current.phase === 'recording' || current.progress.drivingAt > 0);
  if (isUnderWay) {
    return updateState(step, {
      drive: { ...current, phase: 'recording', source: 'manual', isGuided },
    });
  }

  const idleStep = closeDrive(step, context.now);
  const drive: Drive = {
    ...createDrive(idleStep.state, context.now, context),
    phase: 'recording',
    source: 'manual',
    isGuided,
    parkedFix: null,
    isSuppressed: false,
  };
  return updateState(idleStep, { drive });
}

function endManually(step: Transition, { now }: DetectionContext): Transition {
  const { drive } = step.state;
  if (drive?.phase !== 'recording') return step;
  const isMoving = (drive.progress.speed?.speedMps ?? 0) >= MOVING_SPEED_MPS;
  const suppressedUntil = isMoving ? now + CONFIRMING_TIMEOUT_MS : 0;
  return updateState(closeDrive(step, now), { suppressedUntil });
}

function isAllowed(drive: Drive, context: DetectionContext): boolean {
  if (drive.phase === 'confirming') return context.isDetectionOn;
  return drive.needsBackground
    ? context.canLocateInBackground
    : context.canLocate;
}

function applyPermissions(
  previousStep: Transition,
  context: DetectionContext,
): Transition {
  const { drive } = previousStep.state;
  const step =
    drive && !isAllowed(drive, context)
      ? closeDrive(previousStep, context.now, true)
      : previousStep;
  // Nothing watches the parked position while detection is off, so it would go stale.
  return context.isDetectionOn ? step : updateState(step, { parkedFix: null });
}

function applyBattery(
  step: Transition,
  { now, isBatteryLow }: DetectionContext,
): Transition {
  const { drive } = step.state;
  if (!drive) return step;
  const mode = isBatteryLow ? 'saver' : drive.selectedMode;
  if (mode === getDriveMode(drive)) return step;
  const modeChanges = [...drive.modeChanges, { ts: now, mode }];
  return updateState(step, { drive: { ...drive, modeChanges } });
}
