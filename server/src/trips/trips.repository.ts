import { Injectable } from '@nestjs/common';
import { DatabaseService, type Queryable } from '../database/database.service';
import type { TripDto, TripUploadDto } from './dto/trip.dto';
import type { Verification } from './trip-scores.repository';

/** What the server derives from the track of a new trip. */
export interface VerifiedTrack extends Verification {
  firstPointMs: number;
  lastPointMs: number;
}

export interface TripWrite {
  userId: string;
  changeNumber: number;
  trip: TripUploadDto;
}

type TripRow = Omit<TripDto, 'startedAt' | 'endedAt' | 'updatedAt'> &
  Record<'startedAt' | 'endedAt' | 'updatedAt', Date>;

/** Parameters $1 to $8 of both the insert and the merge. */
function listMutableValues({
  userId,
  changeNumber,
  trip,
}: TripWrite): unknown[] {
  return [
    userId,
    trip.id,
    changeNumber,
    trip.label,
    trip.isExcluded,
    trip.updatedAt && new Date(trip.updatedAt),
    trip.analysis ? trip.analysisVersion : 0,
    trip.analysis && JSON.stringify(trip.analysis),
  ];
}

@Injectable()
export class TripsRepository {
  constructor(private readonly database: DatabaseService) {}

  /** Returns false when the trip exists already. */
  async insertTrip(
    client: Queryable,
    write: TripWrite,
    verifiedTrack: VerifiedTrack,
  ): Promise<boolean> {
    const { trip } = write;
    const { rowCount } = await client.query(
      `INSERT INTO trips (
         user_id, id, change_number, label, is_excluded, updated_at, analysis_version, analysis,
         source, started_at, ended_at, distance_m, duration_s, has_failed, track,
         track_period, verified_score, dataset_fingerprint
       ) VALUES (
         $1, $2, $3, $4, $5, least(coalesce($6::timestamptz, 'epoch'), date_trunc('ms', clock_timestamp())), $7, $8,
         $9, $10, $11, $12, $13, $14, $15,
         tstzrange($16, $17), $18, $19
       ) ON CONFLICT DO NOTHING`,
      [
        ...listMutableValues(write),
        trip.source,
        new Date(trip.startedAt),
        new Date(trip.endedAt),
        trip.distanceM,
        trip.durationS,
        trip.hasFailed,
        trip.track,
        new Date(verifiedTrack.firstPointMs),
        new Date(verifiedTrack.lastPointMs),
        verifiedTrack.verifiedScore,
        verifiedTrack.datasetFingerprint,
      ],
    );
    return rowCount === 1;
  }

  /**
   * Merges the edits and the analysis independently, and returns false when the trip does
   * not exist. An upload that loses also advances `change_number`, so that its phone pulls
   * the version that won.
   */
  async mergeTrip(client: Queryable, write: TripWrite): Promise<boolean> {
    const { rowCount } = await client.query(
      `UPDATE trips SET
         change_number = $3,
         label = CASE WHEN $6 >= updated_at THEN $4 ELSE label END,
         is_excluded = CASE WHEN $6 >= updated_at THEN $5 ELSE is_excluded END,
         updated_at = CASE WHEN $6 >= updated_at THEN least($6, date_trunc('ms', clock_timestamp())) ELSE updated_at END,
         analysis = CASE WHEN $7 > analysis_version THEN $8 ELSE analysis END,
         analysis_version = greatest($7, analysis_version)
       WHERE user_id = $1 AND id = $2`,
      listMutableValues(write),
    );
    return rowCount === 1;
  }

  async listTrips(userId: string, ids: string[]): Promise<TripDto[]> {
    const { rows } = await this.database.query<TripRow>(
      `SELECT id, source, started_at AS "startedAt", ended_at AS "endedAt",
         distance_m AS "distanceM", duration_s AS "durationS", has_failed AS "hasFailed", track,
         label, is_excluded AS "isExcluded", updated_at AS "updatedAt",
         analysis_version AS "analysisVersion", analysis, verified_score AS "verifiedScore"
       FROM trips WHERE user_id = $1 AND id = ANY($2) ORDER BY change_number`,
      [userId, ids],
    );
    return rows.map((row) => ({
      ...row,
      startedAt: row.startedAt.toISOString(),
      endedAt: row.endedAt.toISOString(),
      updatedAt: row.updatedAt.toISOString(),
    }));
  }
}
