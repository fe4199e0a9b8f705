import { Injectable } from '@nestjs/common';
import { isWithinRetryWindow, MIN_SCORED_TRIP_COUNT } from '@rules/quotes';
import { getRegionCountry } from '@rules/regions';
import { type AppConfig, InjectConfig } from '../config/app-config';
import { DatabaseService, type Queryable } from '../database/database.service';
import { lockUser } from '../database/lock-user';
import { InsurerClient } from '../insurers/insurer.client';
import type { QuoteApplication } from '../insurers/insurer-contract';
import { InsurerRegistry } from '../insurers/insurer.registry';
import type { Insurer } from '../insurers/parse-insurers';
import type { ScoreSummary } from '../trips/trip-scores.repository';
import { TripScoresService } from '../trips/trip-scores.service';
import type { CreateQuoteRequestDto } from './dto/create-quote-request.dto';
import type { QuoteRequestDto } from './dto/quote-request.dto';
import { QuoteConsentService } from './quote-consent.service';
import { createQuoteError } from './quote-errors';
import {
  matchesForm,
  toQuoteApplication,
  toQuoteForm,
  toQuoteRequestDto,
  type QuoteForm,
  type StoredQuoteRequest,
} from './quote-request';
import {
  QuoteRequestsRepository,
  type SubmissionAttempt,
  type SubmissionResult,
} from './quote-requests.repository';

/** The lease exceeds `INSURER_TIMEOUT_MS` by `LEASE_MARGIN_MS`, in which `completeRequest` stores the results. */
const LEASE_MARGIN_MS = 2_000;
const COUNTRY_CURRENCIES = { GB: 'GBP', US: 'USD' } as const;

interface Dispatch {
  application: QuoteApplication;
  insurers: Insurer[];
}

@Injectable()
export class QuoteRequestsService {
  constructor(
    @InjectConfig() private readonly config: AppConfig,
    private readonly database: DatabaseService,
    private readonly requests: QuoteRequestsRepository,
    private readonly consent: QuoteConsentService,
    private readonly tripScores: TripScoresService,
    private readonly registry: InsurerRegistry,
    private readonly client: InsurerClient,
  ) {}

  async listRequests(userId: string): Promise<QuoteRequestDto[]> {
    return (await this.requests.listRequests(userId)).map(toQuoteRequestDto);
  }

  /**
   * Holds no lock or connection during `requestQuote`, so that `withdrawConsent` never blocks
   * on an insurer.
   */
  async submitRequest(
    userId: string,
    body: CreateQuoteRequestDto,
  ): Promise<QuoteRequestDto> {
    // `deadline` starts before the lease, so every insurer call is aborted before `lease_expires_at`.
    const deadline = AbortSignal.timeout(this.config.INSURER_TIMEOUT_MS);
    const eligibility = await this.tripScores.getScoreSummary(userId);

    const { form, application, attempts } =
      await this.database.runInTransaction(async (transaction) => {
        await lockUser(transaction, userId);
        await this.consent.assertCurrentConsent(transaction, userId);
        const form = toQuoteForm(body);
        const existing = await this.requests.findRequest(
          transaction,
          userId,
          form.id,
        );
        const dispatch = existing
          ? this.prepareRetry(existing, form)
          : await this.createRequest(transaction, userId, form, eligibility);
        const attempts = await this.startAttempts(
          transaction,
          userId,
          dispatch,
        );
        return { form, application: dispatch.application, attempts };
      });

    const currency = COUNTRY_CURRENCIES[getRegionCountry(form.regionCode)];
    const results = await Promise.all(
      attempts.map(async (attempt) => ({
        ...attempt,
        outcome: await this.client.requestQuote(
          attempt.insurer,
          application,
          currency,
          deadline,
        ),
      })),
    );
    return this.completeRequest(userId, form.id, results);
  }

  private async createRequest(
    transaction: Queryable,
    userId: string,
    form: QuoteForm,
    { avgScore, tripCount, isStale }: ScoreSummary,
  ): Promise<Dispatch> {
    if (isStale) throw createQuoteError('service_unavailable');
    if (avgScore === null || tripCount < MIN_SCORED_TRIP_COUNT) {
      throw createQuoteError('too_few_trips');
    }
    const insurers = this.registry.listRegionInsurers(form.regionCode);
    if (insurers.length === 0) throw createQuoteError('region_not_served');

    const application = toQuoteApplication({ ...form, avgScore, tripCount });
    const isInserted = await this.requests.insertRequest(
      transaction,
      userId,
      application,
    );
    if (!isInserted) throw createQuoteError('request_id_conflict');
    return { application, insurers };
  }

  /** Returns the stored application of `request` and the insurers whose submission is `failed`. */
  private prepareRetry(request: StoredQuoteRequest, form: QuoteForm): Dispatch {
    if (!matchesForm(request, form)) {
      throw createQuoteError('request_id_conflict');
    }
    const application = toQuoteApplication(request);
    const failedIds = request.submissions
      .filter(({ status }) => status === 'failed')
      .map(({ insurerId }) => insurerId);
    if (failedIds.length === 0) return { application, insurers: [] };

    if (!isWithinRetryWindow(request.createdAt.getTime(), Date.now())) {
      throw createQuoteError('retry_window_closed');
    }
    const insurers = this.registry
      .listRegionInsurers(form.regionCode)
      .filter(({ id }) => failedIds.includes(id));
    if (insurers.length === 0) throw createQuoteError('region_not_served');
    return { application, insurers };
  }

  private async startAttempts(
    transaction: Queryable,
    userId: string,
    { application, insurers }: Dispatch,
  ): Promise<SubmissionAttempt[]> {
    if (insurers.length === 0) return [];

    const callCount = await this.requests.incrementCallCount(
      transaction,
      userId,
    );
    if (callCount > this.config.QUOTE_RATE_LIMIT_PER_DAY) {
      throw createQuoteError('quote_limit_reached');
    }
    return this.requests.startAttempts(
      transaction,
      userId,
      application.requestId,
      insurers,
      this.config.INSURER_TIMEOUT_MS + LEASE_MARGIN_MS,
    );
  }

  private completeRequest(
    userId: string,
    requestId: string,
    results: SubmissionResult[],
  ): Promise<QuoteRequestDto> {
    return this.database.runInTransaction(async (transaction) => {
      await lockUser(transaction, userId);
      for (const result of results) {
        await this.requests.saveResult(transaction, requestId, result);
      }
      const request = await this.requests.findRequest(
        transaction,
        userId,
        requestId,
      );
      // `request` is null after a concurrent withdrawal or account deletion.
      if (!request) throw createQuoteError('consent_required');
      return toQuoteRequestDto(request);
    });
  }
}
