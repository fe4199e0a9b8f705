import { Injectable } from '@nestjs/common';
import { DatabaseService, type Queryable } from '../database/database.service';
import type { InsurerOutcome } from '../insurers/insurer.client';
import type { QuoteApplication } from '../insurers/insurer-contract';
import type { Insurer } from '../insurers/parse-insurers';
import type { QuoteRequestDto } from './dto/quote-request.dto';
import { type QuoteRequestRow, toQuoteRequestDto } from './quote-request';

const MAX_LISTED_REQUESTS = 100;

const SELECT_REQUESTS_SQL = `
  SELECT id, postcode, vehicle_year AS "vehicleYear", vehicle_make AS "vehicleMake",
    vehicle_model AS "vehicleModel", birth_date AS "birthDate",
    avg_score AS "avgScore", trip_count AS "tripCount", total_distance_km AS "totalDistanceKm",
    removed_trip_count AS "removedTripCount", created_at AS "createdAt",
    (SELECT coalesce(json_agg(json_build_object(
        'insurerId', insurer_id,
        'insurerLabel', insurer_label,
        'monthlyPremium', monthly_premium::text,
        'currency', currency,
        'expiresAt', expires_at,
        'offerUrl', offer_url,
        'coverLevel', cover_level,
        'excess', excess::text,
        'annualPremium', annual_premium::text,
        'reference', reference,
        'phoneNumber', phone_number
      ) ORDER BY monthly_premium, insurer_label), '[]')
     FROM quotes JOIN insurer_submissions USING (request_id, insurer_id)
     WHERE request_id = request.id) AS quotes,
    (SELECT coalesce(json_agg(json_build_object(
        'insurerId', insurer_id,
        'insurerLabel', insurer_label,
        'status', CASE WHEN status = 'pending' AND lease_expires_at <= now()
                    THEN 'failed' ELSE status END
      ) ORDER BY insurer_label), '[]')
     FROM insurer_submissions WHERE request_id = request.id) AS submissions
  FROM quote_requests AS request
  WHERE user_id = $1`;

export interface SubmissionAttempt {
  insurer: Insurer;
  attemptCount: number;
}

export type SubmissionResult = SubmissionAttempt & { outcome: InsurerOutcome };

@Injectable()
export class QuoteRequestsRepository {
  constructor(private readonly database: DatabaseService) {}

  async listRequests(
    userId: string,
    client: Queryable = this.database,
  ): Promise<QuoteRequestDto[]> {
    const { rows } = await client.query<QuoteRequestRow>(
      `${SELECT_REQUESTS_SQL} ORDER BY created_at DESC LIMIT $2`,
      [userId, MAX_LISTED_REQUESTS],
    );
    return rows.map(toQuoteRequestDto);
  }

  async findRequest(
    transaction: Queryable,
    userId: string,
    requestId: string,
  ): Promise<QuoteRequestDto | null> {
    const { rows } = await transaction.query<QuoteRequestRow>(
      `${SELECT_REQUESTS_SQL} AND id = $2`,
      [userId, requestId],
    );
    return rows.length > 0 ? toQuoteRequestDto(rows[0]) : null;
  }

  /** Resolves to false when another user's request has `application.requestId`. */
  async insertRequest(
    transaction: Queryable,
    userId: string,
    application: QuoteApplication,
  ): Promise<boolean> {
    const { rowCount } = await transaction.query(
      `INSERT INTO quote_requests (id, user_id, postcode, vehicle_year, vehicle_make,
         vehicle_model, birth_date, avg_score, trip_count, total_distance_km, removed_trip_count)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
       ON CONFLICT (id) DO NOTHING`,
      [
        application.requestId,
        userId,
        application.postcode,
        application.vehicleYear,
        application.vehicleMake,
        application.vehicleModel,
        application.birthDate,
        application.avgScore,
        application.tripCount,
        application.totalDistanceKm,
        application.removedTripCount,
      ],
    );
    return rowCount === 1;
  }

  /** Upserts a `pending` submission for each of `insurers`, with a lease of `leaseMs`. */
  async startAttempts(
    transaction: Queryable,
    userId: string,
    requestId: string,
    insurers: Insurer[],
    leaseMs: number,
  ): Promise<SubmissionAttempt[]> {
    const attempts: SubmissionAttempt[] = [];
    for (const insurer of insurers) {
      const { rows } = await transaction.query<{ attempt_count: number }>(
        `INSERT INTO insurer_submissions
           (request_id, insurer_id, user_id, insurer_label, status, lease_expires_at)
         VALUES ($1, $2, $3, $4, 'pending', now() + $5 * interval '1 millisecond')
         ON CONFLICT (request_id, insurer_id) DO UPDATE
           SET status = 'pending', lease_expires_at = excluded.lease_expires_at,
               attempt_count = insurer_submissions.attempt_count + 1
         RETURNING attempt_count`,
        [requestId, insurer.id, userId, insurer.label, leaseMs],
      );
      attempts.push({ insurer, attemptCount: rows[0].attempt_count });
    }
    return attempts;
  }

  /** Writes nothing when the submission is deleted or its `attempt_count` differs from `attemptCount`. */
  async saveResult(
    transaction: Queryable,
    requestId: string,
    { insurer, attemptCount, outcome }: SubmissionResult,
  ): Promise<void> {
    const offer = outcome.status === 'quoted' ? outcome.offer : undefined;
    await transaction.query(
      `WITH answered AS (
         UPDATE insurer_submissions SET status = $4
         WHERE request_id = $1 AND insurer_id = $2
           AND attempt_count = $3 AND status = 'pending'
         RETURNING request_id, insurer_id, user_id, status
       )
       INSERT INTO quotes
         (request_id, insurer_id, user_id, monthly_premium, currency, expires_at, offer_url,
          cover_level, excess, annual_premium, reference, phone_number)
       SELECT request_id, insurer_id, user_id, $5, $6, $7, $8, $9, $10, $11, $12, $13
       FROM answered WHERE status = 'quoted'`,
      [
        requestId,
        insurer.id,
        attemptCount,
        outcome.status,
        offer?.monthlyPremium,
        offer?.currency,
        offer?.expiresAt,
        offer?.offerUrl,
        offer?.coverLevel,
        offer?.excess,
        offer?.annualPremium,
        offer?.reference,
        offer?.phoneNumber,
      ],
    );
  }

  /** Resolves to the incremented `call_count` of the current UTC day. */
  async incrementCallCount(
    transaction: Queryable,
    userId: string,
  ): Promise<number> {
    const { rows } = await transaction.query<{ call_count: number }>(
      `INSERT INTO insurer_call_counts AS counts (user_id, utc_date, call_count)
       VALUES ($1, (now() AT TIME ZONE 'UTC')::date, 1)
       ON CONFLICT (user_id) DO UPDATE
         SET utc_date = excluded.utc_date,
             call_count = CASE WHEN counts.utc_date = excluded.utc_date
                            THEN counts.call_count + 1 ELSE 1 END
       RETURNING call_count`,
      [userId],
    );
    return rows[0].call_count;
  }
}
