import { Injectable } from '@nestjs/common';
import {
  COUNTED_PERIOD_MONTHS,
  MAX_TRIP_DURATION_HOURS,
} from '@rules/tripVerification';
import { DatabaseService, type Queryable } from '../database/database.service';
import type { QuoteEligibilityDto } from './dto/quote-consent.dto';

@Injectable()
export class QuoteFiguresRepository {
  constructor(private readonly database: DatabaseService) {}

  /**
   * Trips that overlap in time are recordings of one drive, and only one enters `drives`: a counted
   * trip takes precedence over an excluded trip, and ties resolve by the greater `distance_m`.
   */
  async getEligibility(
    userId: string,
    client: Queryable = this.database,
  ): Promise<QuoteEligibilityDto> {
    const { rows } = await client.query<QuoteEligibilityDto>(
      `WITH period AS (
         SELECT now() - make_interval(months => $2) AS start_time
       ), neighbors AS (
         SELECT *,
           coalesce(max(ended_at) OVER (by_start ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING) > started_at, false)
             OR coalesce(lead(started_at) OVER by_start < ended_at, false) AS has_overlap
         FROM quote_trips
         WHERE user_id = $1 AND started_at > (SELECT start_time FROM period)
         WINDOW by_start AS (ORDER BY started_at, trip_id)
       ), drives AS (
         SELECT * FROM neighbors AS trip
         WHERE NOT has_overlap OR NOT EXISTS (
           SELECT FROM quote_trips AS other
           WHERE other.user_id = $1
             AND other.started_at > trip.started_at - make_interval(hours => $3)
             AND other.started_at < trip.ended_at AND other.ended_at > trip.started_at
             AND (NOT other.is_excluded, other.distance_m, other.trip_id)
               > (NOT trip.is_excluded, trip.distance_m, trip.trip_id)
         )
       ), counted AS (
         SELECT * FROM drives WHERE NOT is_excluded
       )
       SELECT round(sum(score::numeric * distance_m) / sum(distance_m))::integer AS "avgScore",
         count(*)::integer AS "tripCount",
         round(coalesce(sum(distance_m), 0) / 1000.0)::integer AS "totalDistanceKm",
         ((SELECT count(*) FROM drives WHERE is_excluded AND NOT is_suspicious)
           + (SELECT coalesce(sum(trip_count), 0) FROM quote_deleted_trip_counts, period
              WHERE user_id = $1 AND trip_month >= date_trunc('month', start_time AT TIME ZONE 'UTC'))
         )::integer AS "removedTripCount",
         (SELECT count(*) FROM trip_verifications WHERE user_id = $1 AND status = 'pending')::integer
           AS "pendingTripCount"
       FROM counted`,
      [userId, COUNTED_PERIOD_MONTHS, MAX_TRIP_DURATION_HOURS],
    );
    return rows[0];
  }
}
