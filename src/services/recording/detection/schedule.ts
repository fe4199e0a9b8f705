import type {
  DetectionContext,
  DetectionEvent,
  DetectionState,
} from './detectionState';
import { getDeadline, getFixTimeoutDeadline } from './drive';

const POSITION_RETRY_MS = 60_000;

/** Returns the timestamp of the next timer-driven `wakeUp` event, or null when no timer is needed. */
export function getNextCheckTime(
  { drive, parkedFix }: DetectionState,
  { now, isDetectionOn }: DetectionContext,
): number | null {
  if (!drive)
    return isDetectionOn && !parkedFix ? now + POSITION_RETRY_MS : null;
  const fixTimeoutDeadline = getFixTimeoutDeadline(drive) ?? 0;
  return Math.min(
    getDeadline(drive),
    fixTimeoutDeadline > now ? fixTimeoutDeadline : Infinity,
  );
}

/**
 * Returns true when `event` requires a `getCurrentPosition` call: to center the geofence, or to
 * distinguish signal loss from a stop, since the iOS distance filter delivers no fix in either
 * case.
 */
export function isPositionNeeded(
  { drive, parkedFix }: DetectionState,
  event: DetectionEvent,
  { now, isDetectionOn }: DetectionContext,
): boolean {
  // `getCurrentPosition` can take 30 s, which the user's commands must not wait for.
  if (event.kind === 'manualStart' || event.kind === 'manualEnd') return false;
  if (!drive) return isDetectionOn && !parkedFix;
  return (
    event.kind === 'wakeUp' && now >= (getFixTimeoutDeadline(drive) ?? Infinity)
  );
}
