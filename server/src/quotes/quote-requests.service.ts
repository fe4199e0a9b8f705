import { Injectable, Logger } from '@nestjs/common';
import {
  findRepeatedRequest,
  hasSameFigures,
  hasSameForm,
  pickFigures,
} from '@rules/quoteRequests';
import { isWithinRetryWindow, MIN_SCORED_TRIP_COUNT } from '@rules/quotes';
import { getRegionCountry } from '@rules/regions';
import { type AppConfig, InjectConfig } from '../config/app-config';
import { DatabaseService, type Queryable } from '../database/database.service';
import { lockUser } from '../database/lock-user';
import { InsurerClient } from '../insurers/insurer.client';
import type { QuoteApplication } from '../insurers/insurer-contract';
import { InsurerRegistry } from '../insurers/insurer.registry';
import type { Insurer } from '../insurers/parse-insurers';
import type { CreateQuoteRequestDto } from './dto/create-quote-request.dto';
import type { QuoteRequestDto } from './dto/quote-request.dto';
import { QuoteConsentService } from './quote-consent.service';
import { createQuoteError } from './quote-errors';
import { QuoteFiguresRepository } from './quote-figures.repository';
import {
  type NormalizedRequest,
  normalizeRequest,
  toQuoteApplication,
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
  private readonly logger = new Logger(QuoteRequestsService.name);

  constructor(
    @InjectConfig() private readonly config: AppConfig,
    private readonly database: DatabaseService,
    private readonly requests: QuoteRequestsRepository,
    private readonly consent: QuoteConsentService,
    private readonly figures: QuoteFiguresRepository,
    private readonly registry: InsurerRegistry,
    private readonly client: InsurerClient,
  ) {}

  listRequests(userId: string): Promise<QuoteRequestDto[]> {
    return this.requests.listRequests(userId);
  }

  /** Holds no lock or connection during `requestQuote`, so that `withdrawConsent` never blocks on an insurer. */
  async submitRequest(
    userId: string,
    body: CreateQuoteRequestDto,
  ): Promise<QuoteRequestDto> {
    // `deadline` starts before the lease, so every insurer call is aborted before `lease_expires_at`.
    const deadline = AbortSignal.timeout(this.config.INSURER_TIMEOUT_MS);
    const { regionCode, application, attempts } =
      await this.database.runInTransaction(async (transaction) => {
        await lockUser(transaction, userId);
        await this.consent.assertCurrentConsent(
          transaction,
          userId,
          body.preview?.optedInAt,
        );
        const request = normalizeRequest(body);
        const dispatch = await this.prepareDispatch(
          transaction,
          userId,
          request,
        );
        return {
          regionCode: request.regionCode,
          application: dispatch.application,
          attempts: await this.startAttempts(transaction, userId, dispatch),
        };
      });

    // After a restore, operators pass the `submissionId` values of this log to `erase-lost-submissions`.
    for (const { insurer } of attempts) {
      const submissionId = `${application.requestId}/${insurer.id}`;
      this.logger.warn({ submissionId }, 'Sending quote request');
    }

    const currency = COUNTRY_CURRENCIES[getRegionCountry(regionCode)];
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
    return this.completeRequest(userId, application.requestId, results);
  }

  private async prepareDispatch(
    transaction: Queryable,
    userId: string,
    request: NormalizedRequest,
  ): Promise<Dispatch> {
    const { id, preview, regionCode } = request;
    const insurers = this.registry.listRegionInsurers(regionCode);
    const existing = await this.requests.findRequest(transaction, userId, id);
    if (existing) return prepareRetry(existing, request, insurers);

    const eligibility = await this.figures.getEligibility(userId, transaction);
    const { avgScore, tripCount } = eligibility;
    const figures = pickFigures({ ...eligibility, avgScore: avgScore ?? 0 });
    const insurerIds = insurers.map((insurer) => insurer.id);
    const repeated = findRepeatedRequest(
      await this.requests.listRequests(userId, transaction),
      { ...request, ...(preview ?? figures) },
      insurerIds,
      Date.now(),
    );
    if (repeated) {
      return { application: toQuoteApplication(repeated), insurers: [] };
    }

    if (tripCount < MIN_SCORED_TRIP_COUNT) {
      throw createQuoteError('too_few_trips');
    }
    if (insurers.length === 0) throw createQuoteError('region_not_served');
    if (
      preview &&
      !(
        hasSameFigures(preview, figures) &&
        String(preview.insurerIds.toSorted()) === String(insurerIds.toSorted())
      )
    ) {
      throw createQuoteError('preview_outdated');
    }

    const application = toQuoteApplication({ ...request, ...figures });
    if (
      !(await this.requests.insertRequest(transaction, userId, application))
    ) {
      throw createQuoteError('request_id_conflict');
    }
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
      return request;
    });
  }
}

/**
 * Selects the `regionInsurers` whose submission is `failed`. A retry must repeat the stored body,
 * so no insurer is selected when the figures of `preview` differ from that body.
 */
function prepareRetry(
  existing: QuoteRequestDto,
  request: NormalizedRequest,
  regionInsurers: Insurer[],
): Dispatch {
  if (!hasSameForm(existing, request)) {
    throw createQuoteError('request_id_conflict');
  }
  const application = toQuoteApplication(existing);
  const failedIds = existing.submissions
    .filter(({ status }) => status === 'failed')
    .map(({ insurerId }) => insurerId);
  if (
    failedIds.length === 0 ||
    !hasSameFigures(existing, request.preview ?? existing)
  ) {
    return { application, insurers: [] };
  }

  if (!isWithinRetryWindow(Date.parse(existing.createdAt), Date.now())) {
    throw createQuoteError('retry_window_closed');
  }
  const insurers = regionInsurers.filter(({ id }) => failedIds.includes(id));
  if (insurers.length === 0) throw createQuoteError('region_not_served');
  return { application, insurers };
}
