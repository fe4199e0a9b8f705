import type { LocationFix } from '@/platform/recording';
import type { Database, SqlExecutor } from '@/services/database/Database';
import { parseDrivePlan, type DrivePlan } from '@/services/guidance/DrivePlan';

import { IDLE_STATE, type DetectionState } from './detection/detectionState';
import type { Drive } from './detection/drive';
import {
  NO_CORRECTION,
  type ClockReading,
  type FixTimeCorrection,
} from './deviceClock';
import { NO_SUBSCRIPTIONS, type Subscriptions } from './locationSubscriptions';
import { NO_NOTICES, type NoticeState } from './notices';

export interface RecorderState {
  detection: DetectionState;
  /**
   * `subscriptions` holds the subscriptions last requested from the OS, which persist across
   * process termination.
   */
  subscriptions: Subscriptions;
  notices: NoticeState;
  /** `clockReading` is the `ClockReading` of the previous event. */
  clockReading: ClockReading | null;
  fixTimeCorrection: FixTimeCorrection;
}

const FIX_COLUMNS =
  'ts, lat, lon, accuracy_m AS accuracyM, speed_mps AS speedMps, bearing_deg AS bearingDeg';

/** Stores `RecorderState` and the fixes of the open drive, from which the track is built. */
export class RecorderRepository {
  constructor(private readonly database: Database) {}

  async loadState(userId: string): Promise<RecorderState> {
    const row = await this.database.selectRow<{ state_json: string }>(
      'SELECT state_json FROM recorder_states WHERE user_id = ?',
      [userId],
    );
    // `IDLE_STATE`, `NO_SUBSCRIPTIONS` and `NO_NOTICES` supply the fields that are absent from a
    // `stored` state of an earlier app version.
    const stored: Partial<RecorderState> = JSON.parse(row?.state_json ?? '{}');
    return {
      detection: { ...IDLE_STATE, ...stored.detection },
      subscriptions: { ...NO_SUBSCRIPTIONS, ...stored.subscriptions },
      notices: { ...NO_NOTICES, ...stored.notices },
      clockReading: stored.clockReading ?? null,
      fixTimeCorrection: stored.fixTimeCorrection ?? NO_CORRECTION,
    };
  }

  saveState(userId: string, state: RecorderState): Promise<void> {
    return upsertState(this.database, userId, state);
  }

  /** Stores `state` and adds `changeMs` to the `ts` of every fix, in one transaction. */
  saveShiftedState(
    userId: string,
    state: RecorderState,
    changeMs: number,
  ): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      // SQLite checks the primary key after each row, so `ts` is temporarily negated to avoid a
      // conflict.
      await transaction.runStatement(
        'UPDATE recorder_fixes SET ts = -(ts + ?) WHERE user_id = ?',
        [changeMs, userId],
      );
      await transaction.runStatement(
        'UPDATE recorder_fixes SET ts = -ts WHERE user_id = ?',
        [userId],
      );
      await upsertState(transaction, userId, state);
    });
  }

  /** On a duplicate `ts`, keeps the fix with the smaller `accuracyM`. */
  appendFixes(userId: string, fixes: readonly LocationFix[]): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      for (const fix of fixes) {
        await transaction.runStatement(
          `INSERT INTO recorder_fixes VALUES (?, ?, ?, ?, ?, ?, ?)
           ON CONFLICT (user_id, ts) DO UPDATE SET
             lat = excluded.lat, lon = excluded.lon, accuracy_m = excluded.accuracy_m,
             speed_mps = excluded.speed_mps, bearing_deg = excluded.bearing_deg
           WHERE excluded.accuracy_m < accuracy_m`,
          [
            userId,
            fix.ts,
            fix.lat,
            fix.lon,
            fix.accuracyM,
            fix.speedMps,
            fix.bearingDeg,
          ],
        );
      }
    });
  }

  /** Returns the fixes of `drive` that are later than `afterTs`, sorted by `ts`. */
  listDriveFixes(
    userId: string,
    drive: Drive,
    afterTs = drive.afterTs,
  ): Promise<LocationFix[]> {
    return this.database.selectRows<LocationFix>(
      `SELECT ${FIX_COLUMNS} FROM recorder_fixes
       WHERE user_id = ? AND ts > ? AND ts <= ? ORDER BY ts`,
      [userId, afterTs, drive.progress.lastFix?.ts ?? afterTs],
    );
  }

  /** Deletes the stored plan and the fixes with `ts <= lastTs`. */
  async clearDrive(userId: string, lastTs: number): Promise<void> {
    await this.database.runStatement(
      'DELETE FROM recorder_fixes WHERE user_id = ? AND ts <= ?',
      [userId, lastTs],
    );
    await this.savePlan(userId, null);
  }

  async savePlan(userId: string, plan: DrivePlan | null): Promise<void> {
    await this.database.runStatement(
      'UPDATE recorder_states SET plan_json = ? WHERE user_id = ?',
      [plan && JSON.stringify(plan), userId],
    );
  }

  async loadPlan(userId: string): Promise<DrivePlan | null> {
    const row = await this.database.selectRow<{ plan_json: string | null }>(
      'SELECT plan_json FROM recorder_states WHERE user_id = ?',
      [userId],
    );
    return row?.plan_json ? parseDrivePlan(row.plan_json) : null;
  }
}

async function upsertState(
  executor: SqlExecutor,
  userId: string,
  state: RecorderState,
): Promise<void> {
  await executor.runStatement(
    `INSERT INTO recorder_states (user_id, state_json) VALUES (?, ?)
     ON CONFLICT (user_id) DO UPDATE SET state_json = excluded.state_json`,
    [userId, JSON.stringify(state)],
  );
}
