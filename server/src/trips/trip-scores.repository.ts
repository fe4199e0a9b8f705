import { Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service';

const STALE_TRIP_BATCH_SIZE = 20;

export interface Verification {
  verifiedScore: number | null;
  /** Identifies the crash datasets from which `verifiedScore` was computed. */
  datasetFingerprint: string;
}

interface StoredTrack {
  userId: string;
  id: string;
  track: string;
}

export interface ScoreSummary {
  avgScore: number | null;
  tripCount: number;
  /** True while some trips still have the score of a replaced dataset. */
  isStale: boolean;
}

@Injectable()
export class TripScoresRepository {
  constructor(private readonly database: DatabaseService) {}

  /** Lists some of the trips, of one user or of all, that were verified on other datasets. */
  async listStaleTracks(
    datasetFingerprint: string,
    userId: string | null,
  ): Promise<StoredTrack[]> {
    // `<>` could not use the index on dataset_fingerprint.
    const { rows } = await this.database.query<StoredTrack>(
      `SELECT user_id AS "userId", id, track FROM trips
       WHERE (dataset_fingerprint < $1 OR dataset_fingerprint > $1)
         AND ($2::uuid IS NULL OR user_id = $2)
       LIMIT $3`,
      [datasetFingerprint, userId, STALE_TRIP_BATCH_SIZE],
    );
    return rows;
  }

  async saveVerification(
    { userId, id }: StoredTrack,
    { verifiedScore, datasetFingerprint }: Verification,
  ): Promise<void> {
    await this.database.query(
      `UPDATE trips SET verified_score = $3, dataset_fingerprint = $4
       WHERE user_id = $1 AND id = $2`,
      [userId, id, verifiedScore, datasetFingerprint],
    );
  }

  /**
   * Nobody is on two drives at once, so trips whose points overlap in time are one drive,
   * uploaded twice or recorded by two phones. Its longest recording counts.
   */
  async getScoreSummary(
    userId: string,
    datasetFingerprint: string,
  ): Promise<ScoreSummary> {
    const { rows } = await this.database.query<ScoreSummary>(
      `WITH eligible AS (
         SELECT id, verified_score, lower(track_period) AS start_time, upper(track_period) AS end_time
         FROM trips
         WHERE user_id = $1 AND verified_score IS NOT NULL AND NOT is_excluded AND NOT has_failed
           AND NOT isempty(track_period)
       ), marked AS (
         SELECT *, start_time >= max(end_time) OVER (
           ORDER BY start_time, id ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING
         ) AS starts_drive
         FROM eligible
       ), numbered AS (
         SELECT *, count(*) FILTER (WHERE starts_drive) OVER (ORDER BY start_time, id) AS drive_number
         FROM marked
       ), drives AS (
         SELECT DISTINCT ON (drive_number) verified_score FROM numbered
         ORDER BY drive_number, end_time - start_time DESC, verified_score DESC
       )
       SELECT round(avg(verified_score))::integer AS "avgScore", count(*)::integer AS "tripCount",
         EXISTS (SELECT FROM trips WHERE user_id = $1 AND dataset_fingerprint <> $2) AS "isStale"
       FROM drives`,
      [userId, datasetFingerprint],
    );
    return rows[0];
  }
}
