import { getDistanceM } from '@scoring';

import type { LocationFix, MotionActivity } from '@/platform/recording';

import type {
  DetectionContext,
  DetectionEvent,
  DetectionState,
  Transition,
} from './detectionState';
import {
  addFix,
  getDriveMode,
  SUPPRESSION_CHECK_MS,
  type Drive,
} from './drive';
import { isAccurate } from './fixFilter';
import { getNoiseM } from './speedEstimate';
import {
  DRIVING_SPEED_MPS,
  GEOFENCE_RADIUS_M,
  MOVING_SPEED_MPS,
} from './thresholds';
import {
  closeDrive,
  closeIfExpired,
  createDrive,
  openDrive,
  updateState,
} from './transitions';

/**
 * After a stop longer than `MAX_CONVERTED_STOP_MS`, `manualStart` begins a new trip instead of
 * converting the open drive.
 */
const MAX_CONVERTED_STOP_MS = 2 * 60_000;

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

  return context.isDetectionOn && isDeparture(state, fix)
    ? applyFix(openDrive(step, fix.ts, context, 1), fix, context)
    : step;
}

/**
 * Returns true when `fix` is outside the geofence, whose exit event the OS can delay or omit, or
 * exceeds both `DRIVING_SPEED_MPS` and `getNoiseM` from `parkedFix`. A fix that closes an overdue
 * drive can therefore open the next drive.
 */
function isDeparture(
  { parkedFix, closedTs }: DetectionState,
  fix: LocationFix,
): boolean {
  if (!parkedFix || fix.ts <= closedTs || !isAccurate(fix)) return false;
  const isDriving = (fix.speedMps ?? 0) > DRIVING_SPEED_MPS;
  const radiusM = isDriving
    ? getNoiseM(parkedFix, fix)
    : GEOFENCE_RADIUS_M + fix.accuracyM;
  return getDistanceM(parkedFix, fix) > radiusM;
}

function applySignal(
  step: Transition,
  event: DetectionEvent,
  context: DetectionContext,
): Transition {
  const { state } = step;
  switch (event.kind) {
    case 'geofenceExit':
      return state.drive || !context.isDetectionOn
        ? step
        : openDrive(step, context.now, context);
    case 'parkedPosition':
      return state.drive
        ? step
        : updateState(step, {
            parkedFix: {
              ...event.fix,
              ts: Math.min(event.fix.ts, context.now),
            },
          });
    case 'activity':
      return applyActivity(step, event.activity, context);
    case 'manualStart':
      return startManualDrive(step, event.isGuided, context);
    case 'manualEnd':
      return endManually(step, context);
    case 'gpsRefused':
      return closeDrive(step, context.now);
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
    const { drive } = state;
    if (!drive)
      return applyActivity(
        openDrive(step, context.now, context),
        activity,
        context,
      );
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

/** Converts the open drive to `source: 'manual'` if the car is driving; otherwise opens a new drive. */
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
    context.now - current.progress.drivingAt < MAX_CONVERTED_STOP_MS;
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
  };
  return updateState(idleStep, { drive, pausedDrive: null });
}

/**
 * Closes `drive`. `lastFix` can predate a stop, so a drive with `isSuppressed` then detects whether
 * the car is still moving.
 */
function endManually(step: Transition, context: DetectionContext): Transition {
  const { drive } = step.state;
  if (drive?.phase !== 'recording') return step;
  const { now, isDetectionOn } = context;
  const { lastFix, speed } = drive.progress;
  const mayBeMoving =
    (speed?.speedMps ?? 0) >= MOVING_SPEED_MPS &&
    now - (lastFix?.ts ?? 0) < SUPPRESSION_CHECK_MS;

  const idleStep = closeDrive(step, now);
  if (!mayBeMoving || !isDetectionOn) return idleStep;
  return updateState(idleStep, {
    drive: { ...createDrive(idleStep.state, now, context), isSuppressed: true },
  });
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
  return context.isDetectionOn
    ? step
    : updateState(step, { parkedFix: null, pausedDrive: null });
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
