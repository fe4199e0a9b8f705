import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import {
  type EditedFields,
  getUpdatedAt,
  mergeEdits,
  pickFields,
} from '@rules/fieldEdits';
import { DEFAULT_TRIP_EDITS, type TripEdits } from '@rules/tripEdits';
import { DatabaseService, type Queryable } from '../database/database.service';
import type { TripDto, TripUploadDto } from './dto/trip.dto';
import type { StoredTrip } from './format-trip-json';

export type PreparedTrip = Omit<TripUploadDto, 'analysis'> &
  Pick<StoredTrip, 'analysisJson'>;

export interface TripWrite {
  userId: string;
  changeNumber: number;
  trip: PreparedTrip;
}

type TripRow = Omit<StoredTrip, 'startedAt' | 'endedAt' | 'updatedAt'> &
  Record<'startedAt' | 'endedAt', Date>;

const EDIT_COLUMNS = `label, is_excluded AS "isExcluded", is_reviewed AS "isReviewed", edit_times AS "editTimes"`;

/** Returns the parameters $1 to $9 of `insertTrip` and `mergeTrip`, with the edits of `trip` merged into `stored`. */
function listMutableValues(
  { userId, changeNumber, trip }: TripWrite,
  stored: EditedFields<TripEdits>,
): unknown[] {
  const { values, editTimes } = mergeEdits(stored, trip, Date.now());
  return [
    userId,
    trip.id,
    changeNumber,
    values.label,
    values.isExcluded,
    values.isReviewed,
    editTimes,
    trip.analysisJson === null ? 0 : trip.analysisVersion,
    trip.analysisJson,
  ];
}

@Injectable()
export class TripsRepository {
  constructor(private readonly database: DatabaseService) {}

  /** Returns false when the trip of `write` already exists. */
  async insertTrip(client: Queryable, write: TripWrite): Promise<boolean> {
    const { trip } = write;
    const { rowCount } = await client.query(
      `INSERT INTO trips (
         user_id, id, change_number, label, is_excluded, is_reviewed, edit_times, analysis_version, analysis,
         source, started_at, ended_at, distance_m, duration_s, has_failed, track
       ) VALUES (
         $1, $2, $3, $4, $5, $6, $7, $8, $9,
         $10, $11, $12, $13, $14, $15, $16
       ) ON CONFLICT DO NOTHING`,
      [
        ...listMutableValues(write, {
          values: pickFields(DEFAULT_TRIP_EDITS, trip),
          editTimes: {},
        }),
        trip.source,
        new Date(trip.startedAt),
        new Date(trip.endedAt),
        trip.distanceM,
        trip.durationS,
        trip.hasFailed,
        trip.track,
      ],
    );
    return rowCount === 1;
  }

  /**
   * Returns false when the trip does not exist, or lacks an analysis that the upload omits. The caller must
   * hold the user's row lock. An outdated upload also advances `change_number`, so that its client pulls
   * the stored version; an upload that equals the stored trip does not.
   */
  async mergeTrip(client: Queryable, write: TripWrite): Promise<boolean> {
    const { trip } = write;
    const { rows } = await client.query<
      TripEdits & Pick<TripDto, 'editTimes' | 'analysisVersion'>
    >(
      `SELECT ${EDIT_COLUMNS}, analysis_version AS "analysisVersion" FROM trips WHERE user_id = $1 AND id = $2`,
      [write.userId, trip.id],
    );
    if (rows.length === 0) return false;
    const { analysisVersion, editTimes, ...values } = rows[0];
    if (trip.analysisJson === null) {
      if (trip.track === null && trip.analysisVersion > analysisVersion)
        return false;
      const isUnchanged =
        isDeepStrictEqual(pickFields(values, trip), values) &&
        isDeepStrictEqual(
          mergeEdits({ values, editTimes }, trip, Date.now()).editTimes,
          editTimes,
        );
      if (isUnchanged) return true;
    }
    await client.query(
      `UPDATE trips SET
         change_number = $3, label = $4, is_excluded = $5, is_reviewed = $6, edit_times = $7,
         analysis = CASE WHEN $8 > analysis_version THEN $9 ELSE analysis END,
         analysis_version = greatest($8, analysis_version)
       WHERE user_id = $1 AND id = $2`,
      listMutableValues(write, { values, editTimes }),
    );
    return true;
  }

  async listTrips(userId: string, ids: string[]): Promise<StoredTrip[]> {
    const { rows } = await this.database.query<TripRow>(
      `SELECT id, source, started_at AS "startedAt", ended_at AS "endedAt",
         distance_m AS "distanceM", duration_s AS "durationS", has_failed AS "hasFailed", track,
         ${EDIT_COLUMNS},
         analysis_version AS "analysisVersion", analysis::text AS "analysisJson", verification.*
       FROM trips, LATERAL (
         SELECT score AS "verifiedScore", status AS "verificationStatus" FROM trip_verifications
         WHERE (user_id, trip_id) = (trips.user_id, trips.id)
       ) AS verification
       WHERE user_id = $1 AND id = ANY($2) ORDER BY change_number`,
      [userId, ids],
    );
    return rows.map((row) => ({
      ...row,
      startedAt: row.startedAt.toISOString(),
      endedAt: row.endedAt.toISOString(),
      updatedAt: getUpdatedAt(row.editTimes),
    }));
  }
}
