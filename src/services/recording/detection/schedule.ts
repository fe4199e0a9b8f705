import type {
  DetectionContext,
  DetectionEvent,
  DetectionState,
} from './detectionState';
import { getDeadline, getSilenceCheckTime } from './drive';

const POSITION_RETRY_MS = 60_000;

/** When to evaluate the state again if no event comes first; null when nothing is pending. */
export function getNextCheckTime(
  { drive, parkedFix }: DetectionState,
  { now, isDetectionOn }: DetectionContext,
): number | null {
  if (!drive)
    return isDetectionOn && !parkedFix ? now + POSITION_RETRY_MS : null;
  const silenceCheckTime = getSilenceCheckTime(drive) ?? 0;
  return Math.min(
    getDeadline(drive),
    silenceCheckTime > now ? silenceCheckTime : Infinity,
  );
}

/**
 * One position is needed to place the geofence, and to tell a tunnel from a
 * stop: the distance filter of iOS is silent in both.
 */
export function isPositionNeeded(
  { drive, parkedFix }: DetectionState,
  event: DetectionEvent,
  { now, isDetectionOn }: DetectionContext,
): boolean {
  if (!drive) return isDetectionOn && !parkedFix;
  return (
    event.kind === 'wakeUp' && now >= (getSilenceCheckTime(drive) ?? Infinity)
  );
}
