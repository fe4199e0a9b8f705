import { encodePolyline } from '@rules/polyline';
import type { TripEdits } from '@rules/tripEdits';
import { findTripSuspicion } from '@rules/tripSuspicion';
import type { TrackScore } from '@scoring';

import type { SqlExecutor } from '@/services/database/Database';
import type { LocalEdits } from '@/services/sync/localEdits';
import { samplePoints } from '@/utils/samplePoints';

import type { RecordedTrip, TripAnalysis } from './Trip';
import type { TripRow } from './tripRows';

const THUMBNAIL_POINT_COUNT = 32;

/** `TripRecording` holds the immutable fields of a trip. */
interface TripRecording extends RecordedTrip {
  distanceM: number;
  durationS: number;
  encodedPoints: string;
}

interface PassRow {
  offset_m: number;
  passed_at: number;
  hotspot_json: string;
}

export function selectTripRow(
  executor: SqlExecutor,
  id: string,
): Promise<TripRow | null> {
  return executor.selectRow<TripRow>('SELECT * FROM trips WHERE id = ?', [id]);
}

/** Inserts a `flightSpeed` trip as excluded; a pulled trip then gets its stored edits from `updateEdits`. */
export async function insertRecording(
  executor: SqlExecutor,
  userId: string,
  recording: TripRecording,
  syncState: TripRow['sync_state'],
): Promise<void> {
  const start = recording.points.at(0);
  const end = recording.points.at(-1);
  const suspicion =
    recording.source === 'auto' ? findTripSuspicion(recording.points) : null;
  await executor.runStatement(
    `INSERT INTO trips (
       id, user_id, source, started_at, ended_at, distance_m, duration_s, has_failed,
       start_lat, start_lon, end_lat, end_lon, thumbnail_polyline, sync_state,
       suspicion, is_excluded
     ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      recording.id,
      userId,
      recording.source,
      recording.startedAt,
      recording.endedAt,
      recording.distanceM,
      recording.durationS,
      Number(recording.hasFailed),
      start?.lat ?? null,
      start?.lon ?? null,
      end?.lat ?? null,
      end?.lon ?? null,
      encodePolyline(samplePoints(recording.points, THUMBNAIL_POINT_COUNT)),
      syncState,
      suspicion,
      Number(suspicion === 'flightSpeed'),
    ],
  );
  await executor.runStatement('INSERT INTO trip_tracks VALUES (?, ?)', [
    recording.id,
    recording.encodedPoints,
  ]);
}

export async function updateEdits(
  executor: SqlExecutor,
  id: string,
  { values, editTimes, pendingFields }: LocalEdits<TripEdits>,
): Promise<void> {
  await executor.runStatement(
    `UPDATE trips SET label = ?, is_excluded = ?, is_reviewed = ?,
       edit_times_json = ?, pending_fields_json = ?
     WHERE id = ?`,
    [
      values.label,
      Number(values.isExcluded),
      Number(values.isReviewed),
      JSON.stringify(editTimes),
      JSON.stringify(pendingFields),
      id,
    ],
  );
}

export async function selectEncodedPoints(
  executor: SqlExecutor,
  id: string,
): Promise<string> {
  const [row] = await executor.selectRows<{ encoded_points: string }>(
    'SELECT encoded_points FROM trip_tracks WHERE trip_id = ?',
    [id],
  );
  return row.encoded_points;
}

export async function replaceAnalysis(
  executor: SqlExecutor,
  id: string,
  analysis: TripAnalysis,
  version: number,
): Promise<void> {
  const { routeScore, saferAlternative } = analysis;
  const scored = routeScore.status === 'scored' ? routeScore : null;
  await executor.runStatement(
    `UPDATE trips SET analysis_version = ?, region_code = ?, score = ?, band = ?,
       safer_alt_score = ?, safer_alt_extra_s = ?
     WHERE id = ?`,
    [
      version,
      scored?.regionCode ?? null,
      scored?.score ?? null,
      scored?.band ?? null,
      saferAlternative?.score ?? null,
      saferAlternative?.extraS ?? null,
      id,
    ],
  );
  await executor.runStatement(
    'INSERT OR REPLACE INTO trip_analyses VALUES (?, ?)',
    [
      id,
      JSON.stringify({
        ...analysis,
        routeScore: { ...routeScore, passes: undefined },
      }),
    ],
  );
  await executor.runStatement('DELETE FROM trip_passes WHERE trip_id = ?', [
    id,
  ]);
  // `json_each` inserts all passes in one statement, because each statement is an asynchronous native
  // call.
  await executor.runStatement(
    `INSERT INTO trip_passes (trip_id, hotspot_id, offset_m, passed_at, hotspot_json)
     SELECT ?, value ->> '$.hotspot.id', value ->> '$.offsetM', value ->> '$.passedAt',
       value -> '$.hotspot'
     FROM json_each(?)`,
    [id, JSON.stringify(routeScore.passes)],
  );
}

export async function selectAnalysis(
  executor: SqlExecutor,
  id: string,
): Promise<TripAnalysis | null> {
  const row = await executor.selectRow<{ analysis_json: string }>(
    'SELECT analysis_json FROM trip_analyses WHERE trip_id = ?',
    [id],
  );
  if (!row) return null;
  const analysis = JSON.parse(row.analysis_json) as TripAnalysis;
  const passRows = await executor.selectRows<PassRow>(
    `SELECT offset_m, passed_at, hotspot_json FROM trip_passes
     WHERE trip_id = ? ORDER BY offset_m, rowid`,
    [id],
  );
  const routeScore: TrackScore = {
    ...analysis.routeScore,
    passes: passRows.map((passRow) => ({
      hotspot: JSON.parse(passRow.hotspot_json),
      offsetM: passRow.offset_m,
      passedAt: passRow.passed_at,
    })),
  };
  return { ...analysis, routeScore };
}
