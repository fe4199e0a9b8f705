import { MAX_TRIP_LABEL_LENGTH } from '@rules/limits';
import { decodeTrack, encodeTrack } from '@rules/trackCodec';
import type { TripEdits } from '@rules/tripEdits';
import { buildTrackPath } from '@scoring';

import type { SqlValue } from '@/platform/sqlite';
import type { Database } from '@/services/database/Database';
import type { SessionService } from '@/services/session/SessionService';
import { applyEdit } from '@/services/sync/localEdits';
import type { ServerClock } from '@/services/sync/ServerClock';
import { MARK_LOCAL_SQL, type SyncTable } from '@/services/sync/SyncTable';

import {
  ANALYSIS_VERSION,
  type RecordedTrip,
  type Trip,
  type TripAnalysis,
  type TripDetail,
} from './Trip';
import { convertRowToEdits, convertRowToTrip, type TripRow } from './tripRows';
import {
  insertRecording,
  replaceAnalysis,
  selectAnalysis,
  selectEncodedPoints,
  selectTripRow,
  updateEdits,
} from './tripStorage';

export type TripCursor = Pick<Trip, 'startedAt' | 'id'>;

interface Dependencies {
  database: Database;
  serverClock: ServerClock;
  session: SessionService;
}

/**
 * `UNSTORABLE_CHARACTERS` matches control characters and unpaired surrogates, which the server
 * rejects in `label`.
 */
const UNSTORABLE_CHARACTERS = /[\p{Cc}\p{Cs}]+/gu;

const NEWEST_CURSOR: TripCursor = {
  startedAt: Number.MAX_SAFE_INTEGER,
  id: '',
};

/** `TripRepository` reads and writes the `trips` rows of the active user. */
export class TripRepository {
  constructor(
    private readonly table: SyncTable,
    private readonly dependencies: Dependencies,
  ) {}

  /** Does nothing when `trip.id` is already stored or has been deleted. */
  async saveRecordedTrip(trip: RecordedTrip): Promise<void> {
    const { database, session } = this.dependencies;
    const userId = await session.requireUserId();
    const encodedPoints = encodeTrack(trip.points);
    // Derived values use the quantized `points`, so that the server and other devices compute the same
    // results.
    const points = decodeTrack(encodedPoints);
    const recording = {
      ...trip,
      points,
      encodedPoints,
      // `startedAt` and `endedAt` have fractional milliseconds on iOS, which the API's timestamps
      // cannot represent.
      startedAt: Math.round(trip.startedAt),
      endedAt: Math.round(trip.endedAt),
      distanceM: Math.round(buildTrackPath(points).distanceM),
      durationS: Math.round((trip.endedAt - trip.startedAt) / 1000),
    };
    await database.runTransaction(async (transaction) => {
      const deletedIds = await this.table.filterDeletedIds(
        transaction,
        userId,
        [trip.id],
      );
      if (deletedIds.length > 0) return;
      if (await selectTripRow(transaction, trip.id)) return;
      await insertRecording(transaction, userId, recording, 'local');
    });
    this.table.publishChange();
  }

  /**
   * Returns trips in descending order of `startedAt`. `before` is the last trip of the previous
   * page.
   */
  async listTrips({
    limit,
    before = NEWEST_CURSOR,
  }: {
    limit: number;
    before?: TripCursor;
  }): Promise<Trip[]> {
    const rows = await this.selectUserRows<TripRow>(
      `SELECT * FROM trips WHERE user_id = ? AND (started_at, id) < (?, ?)
       ORDER BY started_at DESC, id DESC LIMIT ?`,
      [before.startedAt, before.id, limit],
    );
    return rows.map(convertRowToTrip);
  }

  async getTrip(id: string): Promise<TripDetail | null> {
    const { database, session } = this.dependencies;
    const userId = await session.getUserId();
    return database.runTransaction(async (transaction) => {
      const row = await transaction.selectRow<TripRow>(
        'SELECT * FROM trips WHERE id = ? AND user_id = ?',
        [id, userId],
      );
      if (!row) return null;
      return {
        ...convertRowToTrip(row),
        points: decodeTrack(await selectEncodedPoints(transaction, id)),
        analysis: await selectAnalysis(transaction, id),
      };
    });
  }

  /** A blank `label` is stored as null. */
  async renameTrip(id: string, label: string): Promise<void> {
    const trimmedLabel = label.replace(UNSTORABLE_CHARACTERS, ' ').trim();
    if (trimmedLabel.length > MAX_TRIP_LABEL_LENGTH) {
      throw new RangeError(
        `label must have at most ${MAX_TRIP_LABEL_LENGTH} characters, received ${trimmedLabel.length}`,
      );
    }
    await this.editTrip(id, { label: trimmedLabel || null });
  }

  /** Records the fields of `edit` as user edits. Does nothing when the trip does not exist. */
  async editTrip(id: string, edit: Partial<TripEdits>): Promise<void> {
    const { database, serverClock, session } = this.dependencies;
    const userId = await session.requireUserId();
    const serverTime = await serverClock.getTime();
    await database.runTransaction(async (transaction) => {
      const row = await transaction.selectRow<TripRow>(
        `UPDATE trips SET ${MARK_LOCAL_SQL} WHERE id = ? AND user_id = ? RETURNING *`,
        [id, userId],
      );
      if (!row) return;
      await updateEdits(
        transaction,
        id,
        applyEdit(convertRowToEdits(row), edit, serverTime),
      );
    });
    this.table.publishLocalChange();
  }

  async deleteTrip(id: string): Promise<void> {
    const userId = await this.dependencies.session.requireUserId();
    await this.table.deleteRecord(userId, id);
  }

  /** Does nothing when the trip is deleted or its `analysis_version` is at least `version`. */
  async saveAnalysis(
    id: string,
    analysis: TripAnalysis,
    version: number,
  ): Promise<void> {
    await this.dependencies.database.runTransaction(async (transaction) => {
      const changedCount = await transaction.runStatement(
        `UPDATE trips SET ${MARK_LOCAL_SQL} WHERE id = ? AND analysis_version < ?`,
        [id, version],
      );
      if (changedCount === 0) return;
      await replaceAnalysis(transaction, id, analysis, version);
    });
    this.table.publishChange();
  }

  /**
   * Returns the ids in order of `started_at`, because the `improved` feedback depends on the scores
   * of earlier trips.
   */
  listIdsAwaitingScore(): Promise<string[]> {
    // An excluded `flightSpeed` trip is omitted, because scoring it would download every region
    // that it crosses.
    return this.listIds(
      `analysis_version = ${ANALYSIS_VERSION.none} AND NOT has_failed
       AND NOT (is_excluded AND suspicion IS 'flightSpeed') ORDER BY +started_at`,
    );
  }

  /**
   * Returns the trips analyzed with an earlier `SCORING_VERSION`, ordered as in
   * `listIdsAwaitingScore`.
   */
  listIdsAwaitingRescore(status: 'scored' | 'unscored'): Promise<string[]> {
    return this.listIds(
      `analysis_version > ${ANALYSIS_VERSION.none} AND analysis_version < ${ANALYSIS_VERSION.awaitingSaferRoute}
       AND score IS ${status === 'scored' ? 'NOT NULL' : 'NULL'} ORDER BY +started_at`,
    );
  }

  /** Resolves to true when the safer route search has run for the trip, under any `SCORING_VERSION`. */
  async isAnalysisComplete(id: string): Promise<boolean> {
    const rows = await this.selectUserRows(
      'SELECT 1 FROM trips WHERE user_id = ? AND id = ? AND analysis_version > 0 AND analysis_version % 2 = 0',
      [id],
    );
    return rows.length > 0;
  }

  listIdsAwaitingSaferRoute(): Promise<string[]> {
    return this.listIds(
      `analysis_version = ${ANALYSIS_VERSION.awaitingSaferRoute} AND NOT is_excluded
       ORDER BY +started_at DESC`,
    );
  }

  /**
   * Returns the mean `score` of the scored trips with `started_at` in `[from, to)`; null when there
   * are none.
   */
  async getAverageScore(from: number, to: number): Promise<number | null> {
    const [row] = await this.selectUserRows<{ average: number | null }>(
      `SELECT avg(score) AS average FROM trips
       WHERE user_id = ? AND status = 'scored' AND started_at >= ? AND started_at < ?`,
      [from, to],
    );
    return row.average;
  }

  /**
   * Resolves to true while a deletion or an `isExcluded` edit of a trip that the server stores is
   * not uploaded.
   */
  async hasUnsyncedRemovals(): Promise<boolean> {
    const userId = await this.dependencies.session.requireUserId();
    const deletedIds = await this.table.listPendingDeleteIds(userId);
    const excludedIds = await this.listIds(
      `sync_state = 'local' AND is_excluded AND server_analysis_version IS NOT NULL
       AND 'isExcluded' IN (SELECT value FROM json_each(pending_fields_json))`,
    );
    return deletedIds.length + excludedIds.length > 0;
  }

  private async listIds(conditionSql: string): Promise<string[]> {
    const rows = await this.selectUserRows<{ id: string }>(
      `SELECT id FROM trips WHERE user_id = ? AND ${conditionSql}`,
    );
    return rows.map((row) => row.id);
  }

  /** Binds the user id to the first parameter of `sql`. */
  private async selectUserRows<Row>(
    sql: string,
    params: SqlValue[] = [],
  ): Promise<Row[]> {
    const { database, session } = this.dependencies;
    return database.selectRows(sql, [await session.getUserId(), ...params]);
  }
}
