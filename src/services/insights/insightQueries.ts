import type { SqlExecutor } from '@/services/database/Database';
import { convertRowToTrip, type TripRow } from '@/services/trips/tripRows';

import type { DrivingTotals, FrequentHotspot, ScoredTrip } from './Insights';

/**
 * `TripRange` selects a user's trips that started after `since` and at or before `until`, in Unix
 * milliseconds.
 */
export interface TripRange {
  userId: string;
  since: number;
  until: number;
}

const IN_RANGE = 'user_id = ? AND started_at > ? AND started_at <= ?';
const SCORED_TRIPS = `FROM trips WHERE ${IN_RANGE} AND status = 'scored'`;
const LATEST_SCORED_TRIPS = `${SCORED_TRIPS} ORDER BY started_at DESC LIMIT ?`;

function listParams({ userId, since, until }: TripRange): (string | number)[] {
  return [userId, since, until];
}

export async function selectScoreStatistics(
  sql: SqlExecutor,
  range: TripRange,
): Promise<{ averageScore: number | null; tripCount: number }> {
  const [statistics] = await sql.selectRows<{
    averageScore: number | null;
    tripCount: number;
  }>(
    `SELECT round(avg(score)) AS averageScore, count(*) AS tripCount ${SCORED_TRIPS}`,
    listParams(range),
  );
  return statistics;
}

/** Returns at most `limit` trips, in descending order of `startedAt`. */
export async function selectLatestScoredTrips(
  sql: SqlExecutor,
  range: TripRange,
  limit: number,
  conditionSql = 'TRUE',
): Promise<ScoredTrip[]> {
  const rows = await sql.selectRows<TripRow>(
    `SELECT * ${SCORED_TRIPS} AND ${conditionSql} ORDER BY started_at DESC LIMIT ?`,
    [...listParams(range), limit],
  );
  return rows.map(convertRowToTrip) as ScoredTrip[];
}

export async function selectTotals(
  sql: SqlExecutor,
  range: TripRange,
): Promise<DrivingTotals> {
  const [totals] = await sql.selectRows<DrivingTotals>(
    `SELECT count(*) AS tripCount, total(distance_m) AS distanceM,
       total(duration_s) AS durationS
     FROM trips WHERE ${IN_RANGE} AND NOT is_excluded`,
    listParams(range),
  );
  return totals;
}

/** Sorts by descending `tripCount`, then by descending `weight`. */
export async function selectFrequentHotspots(
  sql: SqlExecutor,
  range: TripRange,
  limits: { tripCount: number; hotspotCount: number },
): Promise<FrequentHotspot[]> {
  // The subquery reads only the `trip_passes_by_trip` index; the join reads one `hotspot_json` per group.
  const rows = await sql.selectRows<{ hotspotJson: string; tripCount: number }>(
    `SELECT hotspot_json AS hotspotJson, tripCount
     FROM (
       SELECT max(rowid) AS passRowId, count(DISTINCT trip_id) AS tripCount FROM trip_passes
       WHERE trip_id IN (SELECT id ${LATEST_SCORED_TRIPS})
       GROUP BY hotspot_id
     ) JOIN trip_passes ON trip_passes.rowid = passRowId
     ORDER BY tripCount DESC, hotspot_json ->> 'weight' DESC, hotspot_id LIMIT ?`,
    [...listParams(range), limits.tripCount, limits.hotspotCount],
  );
  return rows.map(({ hotspotJson, tripCount }) => ({
    hotspot: JSON.parse(hotspotJson),
    tripCount,
  }));
}
