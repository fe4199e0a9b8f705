import { Injectable } from '@nestjs/common';
import type { VerificationStatus } from '@rules/tripVerification';
import { type Bounds, SCORING_VERSION } from '@scoring';
import { DatabaseService, type Queryable } from '../database/database.service';
import { formatBox } from '../geometry/bounds';

/** `claimDueTrip` leases a row for `LEASE_S`, and the lease doubles after each failed attempt. */
const LEASE_S = 60;
const MAX_LEASE_DOUBLINGS = 10;
const STALE_PAGE_SIZE = 2_000;
const REVERIFICATION_PRIORITY = 3;
const MIN_UUID = '00000000-0000-0000-0000-000000000000';

const ROAD_KEY_SQL = `(
  SELECT coalesce(string_agg(base_tiles_id::text, ',' ORDER BY country_code), '') FROM road_graphs)`;

/** Selects the versions of the datasets that overlap the box in `boundsSql`. */
function getDatasetKeySql(boundsSql: string): string {
  return `(
    SELECT coalesce(string_agg(region_code || ':' || dataset_version, ',' ORDER BY region_code), '')
    FROM region_datasets WHERE coverage_bounds && ${boundsSql})`;
}

export interface TripKey {
  userId: string;
  tripId: string;
}

export interface ClaimedTrip extends TripKey {
  status: VerificationStatus;
}

/**
 * `InputKeys` identifies the crash datasets and road graphs that a `Verification` was computed
 * from.
 */
interface InputKeys {
  datasetKey: string;
  roadKey: string;
}

interface TrackMeasures extends InputKeys {
  bounds: Bounds;
  score: number | null;
  distanceM: number;
  startedAt: Date;
  endedAt: Date;
  isSuspicious: boolean;
}

export interface Verification {
  status: VerificationStatus;
  /** `measures` is null when `status` depends on the track alone, so that no import can change it. */
  measures: TrackMeasures | null;
}

interface StoredTrack {
  track: string;
  source: 'auto' | 'manual';
  receivedAt: Date;
}

/** Accesses `trip_verifications`. The `queue_trip_verification` trigger inserts its rows. */
@Injectable()
export class TripVerificationsRepository {
  constructor(private readonly database: DatabaseService) {}

  /** Advances `due_at` of the returned trip, so that no other instance claims it. */
  async claimDueTrip(): Promise<ClaimedTrip | null> {
    const { rows } = await this.database.query<ClaimedTrip>(
      `UPDATE trip_verifications
       SET attempt_count = attempt_count + 1,
           due_at = now() + make_interval(secs => $1 * 2 ^ least(attempt_count, $2))
       WHERE (user_id, trip_id) = (
         SELECT user_id, trip_id FROM trip_verifications WHERE due_at <= now()
         ORDER BY priority, due_at LIMIT 1 FOR UPDATE SKIP LOCKED
       )
       RETURNING user_id AS "userId", trip_id AS "tripId", status`,
      [LEASE_S, MAX_LEASE_DOUBLINGS],
    );
    return rows[0] ?? null;
  }

  async findTrack({ userId, tripId }: TripKey): Promise<StoredTrack | null> {
    const { rows } = await this.database.query<StoredTrack>(
      `SELECT track, source, received_at AS "receivedAt"
       FROM trips JOIN trip_verifications USING (user_id)
       WHERE user_id = $1 AND id = $2 AND trip_id = $2`,
      [userId, tripId],
    );
    return rows[0] ?? null;
  }

  async getInputKeys(bounds: Bounds): Promise<InputKeys> {
    const { rows } = await this.database.query<InputKeys>(
      `SELECT ${getDatasetKeySql('$1::box')} AS "datasetKey", ${ROAD_KEY_SQL} AS "roadKey"`,
      [formatBox(bounds)],
    );
    return rows[0];
  }

  async saveVerification(
    { userId, tripId }: TripKey,
    { status, measures }: Verification,
    client: Queryable = this.database,
  ): Promise<void> {
    await client.query(
      `UPDATE trip_verifications
       SET status = $3, score = $4, distance_m = $5, started_at = $6, ended_at = $7,
           is_suspicious = $8, bounds = $9, dataset_key = $10, road_key = $11,
           scoring_version = $12, due_at = NULL, attempt_count = 0
       WHERE user_id = $1 AND trip_id = $2`,
      [
        userId,
        tripId,
        status,
        measures?.score,
        measures?.distanceM,
        measures?.startedAt,
        measures?.endedAt,
        measures?.isSuspicious ?? false,
        measures && formatBox(measures.bounds),
        measures?.datasetKey,
        measures?.roadKey,
        SCORING_VERSION,
      ],
    );
  }

  async setChangeNumber(
    transaction: Queryable,
    { userId, tripId }: TripKey,
    changeNumber: number,
  ): Promise<void> {
    await transaction.query(
      'UPDATE trips SET change_number = $3 WHERE user_id = $1 AND id = $2',
      [userId, tripId, changeNumber],
    );
  }

  /**
   * Queues each trip whose `scoring_version` or `dataset_key` is outdated, and each `offRoad` trip
   * whose `road_key` is outdated. The stored result stays in use until it is replaced.
   */
  async queueStaleTrips(): Promise<void> {
    let cursor: TripKey | undefined = { userId: MIN_UUID, tripId: MIN_UUID };
    while (cursor) cursor = await this.queueStalePage(cursor);
  }

  private async queueStalePage(after: TripKey): Promise<TripKey | undefined> {
    const { rows } = await this.database.query<TripKey>(
      `WITH page AS MATERIALIZED (
         SELECT user_id, trip_id FROM trip_verifications WHERE (user_id, trip_id) > ($1, $2)
         ORDER BY user_id, trip_id LIMIT $3
       ), stale AS MATERIALIZED (
         SELECT user_id, trip_id FROM trip_verifications JOIN page USING (user_id, trip_id)
         WHERE due_at IS NULL AND bounds IS NOT NULL AND (
           scoring_version < $4
           OR dataset_key <> ${getDatasetKeySql('bounds')}
           OR (status = 'offRoad' AND road_key <> ${ROAD_KEY_SQL})
         )
         FOR UPDATE OF trip_verifications SKIP LOCKED
       ), queued AS (
         UPDATE trip_verifications SET due_at = now(), priority = $5
         WHERE (user_id, trip_id) IN (SELECT user_id, trip_id FROM stale)
       )
       SELECT user_id AS "userId", trip_id AS "tripId" FROM page
       ORDER BY user_id DESC, trip_id DESC LIMIT 1`,
      [
        after.userId,
        after.tripId,
        STALE_PAGE_SIZE,
        SCORING_VERSION,
        REVERIFICATION_PRIORITY,
      ],
    );
    return rows[0];
  }
}
