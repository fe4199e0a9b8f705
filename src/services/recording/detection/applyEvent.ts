import { getDistanceM } from '@scoring';

import type { LocationFix, MotionActivity } from '@/platform/recording';

import type {
  DetectionContext,
  DetectionEvent,
  DetectionState,
  Transition,
} from './detectionState';
import { addFix, getDriveMode, type Drive } from './drive';
import { isAccurate } from './fixFilter';
import {
  CONFIRMING_TIMEOUT_MS,
  GEOFENCE_RADIUS_M,
  MOVING_SPEED_MPS,
} from './thresholds';
import {
  closeDrive,
  closeIfExpired,
  createDrive,
  updateState,
} from './transitions';

/** Reduces `state` by one `event`. The function is pure, except for calls to `context.createId`. */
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
  step = failIfRevokedWhileMoving(step, context);
  step = closeIfExpired(step, context.now);
  step = applySignal(step, event, context);
  step = applyPermissions(step, context);
  return applyBattery(step, context);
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

  // A fix outside `GEOFENCE_RADIUS_M` opens a drive, because the OS can delay or omit the exit
  // event.
  const isOutsideGeofence =
    state.parkedFix !== null &&
    fix.ts > state.closedTs &&
    isAccurate(fix) &&
    getDistanceM(state.parkedFix, fix) > GEOFENCE_RADIUS_M + fix.accuracyM;
  if (!isOutsideGeofence || !context.isDetectionOn) return step;
  const drive = { ...createDrive(state, fix.ts, context), afterTs: fix.ts - 1 };
  return updateState(step, { drive: addFix(drive, fix) });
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

/**
 * Converts the open drive to `source: 'manual'` if it has reached `DRIVING_SPEED_MPS`;
 * otherwise opens a new drive.
 */
function startManualDrive(
  step: Transition,
  isGuided: boolean,
  context: DetectionContext,
): Transition {
  if (!context.canLocate) return step;
  const current = step.state.drive;
  const isInProgress =
    current &&
    !current.isSuppressed &&
    (current.phase === 'recording' || current.progress.drivingAt > 0);
  if (isInProgress) {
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

function hasRequiredPermission(
  drive: Drive,
  context: DetectionContext,
): boolean {
  if (drive.phase === 'confirming') return context.isDetectionOn;
  return drive.needsBackground
    ? context.canLocateInBackground
    : context.canLocate;
}

/**
 * Runs before `closeIfExpired`: Android kills the process on a revocation, so the next event
 * can arrive after the deadline.
 */
function failIfRevokedWhileMoving(
  step: Transition,
  context: DetectionContext,
): Transition {
  const { drive } = step.state;
  const wasMoving = drive?.progress.stopFix === null;
  return wasMoving && !hasRequiredPermission(drive, context)
    ? closeDrive(step, context.now, true)
    : step;
}

function applyPermissions(
  previousStep: Transition,
  context: DetectionContext,
): Transition {
  const { drive } = previousStep.state;
  const step =
    drive && !hasRequiredPermission(drive, context)
      ? closeDrive(previousStep, context.now, true)
      : previousStep;
  // Without `isDetectionOn` no geofence is registered, so `parkedFix` would become stale.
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
