import type { LocationFix } from '@/platform/recording';

import type { DetectionEvent } from './detection/detectionState';
import { applyProgress, replayFixes } from './detection/drive';
import {
  detectClockChangeMs,
  shiftTimestamps,
  updateFixTimeCorrection,
  type ClockReading,
} from './deviceClock';
import type { RecorderRepository, RecorderState } from './RecorderRepository';

/**
 * Loads the state with its timestamps on the system clock of `reading`, and with the
 * `fixTimeCorrection` that applies to the fixes of `event`.
 */
export async function loadStateAtTime(
  repository: RecorderRepository,
  userId: string,
  reading: ClockReading,
  event: DetectionEvent,
): Promise<RecorderState> {
  const state = await repository.loadState(userId);
  const latestFix =
    event.kind === 'fixes' ? findLatestFix(event.fixes) : undefined;
  const changeMs = state.clockReading
    ? detectClockChangeMs(
        state.clockReading,
        reading,
        state.detection.drive,
        latestFix,
      )
    : 0;
  const fixTimeCorrection = latestFix
    ? updateFixTimeCorrection(
        state.fixTimeCorrection,
        latestFix,
        reading.time,
        changeMs !== 0,
      )
    : state.fixTimeCorrection;
  if (changeMs === 0) return { ...state, fixTimeCorrection };

  const { drive } = state.detection;
  const detection = shiftTimestamps(state.detection, changeMs);
  const fixes = (
    drive ? await repository.listDriveFixes(userId, drive) : []
  ).map((fix) => ({
    ...fix,
    ts: fix.ts + changeMs,
  }));
  detection.drive &&= applyProgress(
    detection.drive,
    replayFixes(detection.drive, fixes).progress,
  );
  const shiftedState = {
    ...state,
    detection,
    clockReading: reading,
    fixTimeCorrection,
  };
  await repository.saveShiftedState(userId, shiftedState, changeMs);
  return shiftedState;
}

function findLatestFix(fixes: LocationFix[]): LocationFix | undefined {
  return fixes.reduce(
    (latest, fix) => (fix.ts > latest.ts ? fix : latest),
    fixes[0],
  );
}
