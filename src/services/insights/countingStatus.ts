import { subMonths } from 'date-fns';
import { millisecondsInHour } from 'date-fns/constants';

import type { SqlExecutor } from '@/services/database/Database';
import {
  COUNTED_PERIOD_MONTHS,
  MAX_TRIP_DURATION_HOURS,
  type VerificationStatus,
} from '@rules/tripVerification';

/**
 * `UncountedReason` is the reason for which a trip with status `scored` is omitted from the
 * server's `QuoteFigures`.
 */
export type UncountedReason =
  Exclude<VerificationStatus, 'verified'> | 'unsynced' | 'tooOld' | 'duplicate';

export type CountingStatus = 'counted' | UncountedReason;

/** Applies the rules of the server's `QuoteFiguresRepository` to the `trips` row in scope. */
export function getCountingStatusSql(currentTime: number): string {
  const periodStart = subMonths(currentTime, COUNTED_PERIOD_MONTHS).getTime();
  return `CASE
    WHEN trips.verification_status NOT IN ('pending', 'verified') THEN trips.verification_status
    WHEN trips.started_at <= ${periodStart} THEN 'tooOld'
    WHEN trips.server_analysis_version IS NULL THEN 'unsynced'
    WHEN trips.verification_status = 'pending' THEN 'pending'
    WHEN EXISTS (
      SELECT 1 FROM trips AS other
      WHERE other.user_id = trips.user_id AND other.status = 'scored'
        AND other.started_at > trips.started_at - ${MAX_TRIP_DURATION_HOURS * millisecondsInHour}
        AND other.started_at < trips.ended_at AND other.ended_at > trips.started_at
        AND other.verification_status = 'verified'
        AND (other.distance_m, other.id) > (trips.distance_m, trips.id)
    ) THEN 'duplicate'
    ELSE 'counted'
  END`;
}

/** Resolves to null unless `tripId` has the status `scored`. */
export async function selectCountingStatus(
  sql: SqlExecutor,
  userId: string,
  tripId: string,
  currentTime: number,
): Promise<CountingStatus | null> {
  const row = await sql.selectRow<{ countingStatus: CountingStatus }>(
    `SELECT ${getCountingStatusSql(currentTime)} AS countingStatus
     FROM trips WHERE user_id = ? AND id = ? AND status = 'scored'`,
    [userId, tripId],
  );
  return row?.countingStatus ?? null;
}

/** Sorts by descending `tripCount`. */
export function selectUncountedGroups(
  sql: SqlExecutor,
  userId: string,
  currentTime: number,
): Promise<{ reason: UncountedReason; tripCount: number }[]> {
  return sql.selectRows(
    `SELECT ${getCountingStatusSql(currentTime)} AS reason, count(*) AS tripCount
     FROM trips WHERE user_id = ? AND status = 'scored'
     GROUP BY reason HAVING reason <> 'counted' ORDER BY tripCount DESC`,
    [userId],
  );
}
