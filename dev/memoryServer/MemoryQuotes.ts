import { addDays } from 'date-fns';

import type { Clock } from '@/platform/device';
import type { ApiQuery, ApiSchemas } from '@/services/api/apiTypes';
import { getLocalCalendarDate } from '@rules/calendarDates';
import {
  CONSENT_TEXT_REVISION,
  getWithdrawalEffect,
} from '@rules/quoteConsent';
import {
  findRepeatedRequest,
  hasSameFigures,
  pickFigures,
  pickForm,
} from '@rules/quoteRequests';
import { MIN_SCORED_TRIP_COUNT } from '@rules/quotes';
import { REGION_CODES } from '@rules/regions';

import { FAKE_INSURER_PROFILES } from '../insurers/insurerCatalog';
import { RouteError, type Routes } from './routeTypes';

type StoredRequest = ApiSchemas['QuoteRequestDto'];
type WithdrawalQuery = NonNullable<ApiQuery<'delete', '/quote-requests'>>;

const OFFER_VALIDITY_DAYS = 30;

interface StoredConsent {
  consentVersion: string;
  optedInAt: number;
  grantedAt: number;
  isSuspended: boolean;
  /** `requests` is in descending order of `createdAt`. */
  requests: StoredRequest[];
}

/** Implements the quote routes. Each of `FAKE_INSURER_PROFILES` quotes its `basePremiumCents`. */
export class MemoryQuotes {
  consentVersion = 'version-1';
  textRevision = CONSENT_TEXT_REVISION;
  /** `sentRequests` holds every request that was sent to the insurers, including the deleted ones. */
  readonly sentRequests: StoredRequest[] = [];

  private readonly consents = new Map<string, StoredConsent>();
  private eligibility: ApiSchemas['QuoteEligibilityDto'] = {
    avgScore: null,
    tripCount: 0,
    totalDistanceKm: 0,
    removedTripCount: 0,
    pendingTripCount: 0,
  };

  constructor(private readonly clock: Clock) {}

  readonly routes: Routes = {
    'get /quote-consent': ({ userId }) => this.getConsent(userId),
    'put /quote-consent': ({ userId, body }) => this.grantConsent(userId, body),
    'get /quote-requests': ({ userId }) => ({
      requests: this.listRequests(userId),
    }),
    'post /quote-requests': ({ userId, body }) =>
      this.submitRequest(userId, body),
    'delete /quote-requests': ({ userId, query }) =>
      this.withdrawConsent(userId, query),
  };

  /** `changes` applies to every user. */
  updateEligibility(changes: Partial<ApiSchemas['QuoteEligibilityDto']>): void {
    this.eligibility = { ...this.eligibility, ...changes };
  }

  suspendConsents(): void {
    for (const consent of this.consents.values()) consent.isSuspended = true;
  }

  getConsent(userId: string): ApiSchemas['QuoteConsentDto'] {
    const consent = this.consents.get(userId);
    return {
      consentVersion: this.consentVersion,
      textRevision: this.textRevision,
      status: this.getConsentStatus(consent),
      optedInAt: consent ? new Date(consent.optedInAt).toISOString() : null,
      grantedAt: consent ? new Date(consent.grantedAt).toISOString() : null,
      insurers: FAKE_INSURER_PROFILES.map(({ id, label }) => ({
        id,
        label,
        regionCodes: REGION_CODES,
      })),
      eligibility: this.eligibility,
    };
  }

  listRequests(userId: string): StoredRequest[] {
    return this.consents.get(userId)?.requests ?? [];
  }

  withdrawConsent(
    userId: string,
    { elapsedMs = 0, knownGrantedAt }: WithdrawalQuery = {},
  ): void {
    const consent = this.consents.get(userId);
    if (!consent) return;
    const effect = getWithdrawalEffect(consent, {
      withdrawnAt: this.clock.getTime() - elapsedMs,
      knownGrantedAt: knownGrantedAt ? Date.parse(knownGrantedAt) : null,
    });
    if (effect === 'deleteConsent') this.consents.delete(userId);
    if (effect === 'deleteEarlierData') {
      consent.optedInAt = consent.grantedAt;
      consent.requests = consent.requests.filter(
        ({ createdAt }) => Date.parse(createdAt) >= consent.grantedAt,
      );
    }
  }

  private getConsentStatus(
    consent: StoredConsent | undefined,
  ): ApiSchemas['QuoteConsentDto']['status'] {
    if (!consent) return 'none';
    if (consent.isSuspended) return 'suspended';
    return consent.consentVersion === this.consentVersion
      ? 'granted'
      : 'outdated';
  }

  private grantConsent(
    userId: string,
    { consentVersion, textRevision }: ApiSchemas['GrantQuoteConsentDto'],
  ): ApiSchemas['QuoteConsentDto'] {
    if (textRevision !== this.textRevision)
      throw new RouteError(409, 'consent_text_outdated');
    if (consentVersion !== this.consentVersion)
      throw new RouteError(409, 'consent_outdated');
    const grantedAt = this.clock.getTime();
    this.consents.set(userId, {
      consentVersion,
      optedInAt: this.consents.get(userId)?.optedInAt ?? grantedAt,
      grantedAt,
      isSuspended: false,
      requests: this.listRequests(userId),
    });
    return this.getConsent(userId);
  }

  private submitRequest(
    userId: string,
    body: ApiSchemas['CreateQuoteRequestDto'],
  ): StoredRequest {
    const { preview } = body;
    const { status, optedInAt, insurers } = this.getConsent(userId);
    if (status !== 'granted' || (preview && preview.optedInAt !== optedInAt))
      throw new RouteError(403, 'consent_required');

    const { avgScore, tripCount } = this.eligibility;
    const figures = pickFigures({
      ...this.eligibility,
      avgScore: avgScore ?? 0,
    });
    const requests = this.listRequests(userId);
    const existing =
      requests.find(({ id }) => id === body.id) ??
      findRepeatedRequest(
        requests,
        { ...body, ...(preview ?? figures) },
        insurers.map(({ id }) => id),
        this.clock.getTime(),
      );
    if (existing) return existing;
    if (tripCount < MIN_SCORED_TRIP_COUNT)
      throw new RouteError(422, 'too_few_trips');
    if (preview && !hasSameFigures(preview, figures))
      throw new RouteError(409, 'preview_outdated');

    const quotes = createQuotes(this.clock.getTime());
    const request: StoredRequest = {
      id: body.id,
      ...pickForm(body),
      ...figures,
      status: 'quoted',
      createdAt: new Date(this.clock.getTime()).toISOString(),
      quotes,
      submissions: quotes.map(({ insurerId, insurerLabel }) => ({
        insurerId,
        insurerLabel,
        status: 'quoted',
      })),
    };
    requests.unshift(request);
    this.sentRequests.push(request);
    return request;
  }
}

function createQuotes(currentTime: number): ApiSchemas['QuoteDto'][] {
  return [...FAKE_INSURER_PROFILES]
    .sort((first, second) => first.basePremiumCents - second.basePremiumCents)
    .map(({ id, label, basePremiumCents }) => ({
      insurerId: id,
      insurerLabel: label,
      monthlyPremium: (basePremiumCents / 100).toFixed(2),
      currency: 'USD',
      expiresAt: getLocalCalendarDate(
        addDays(currentTime, OFFER_VALIDITY_DAYS).getTime(),
      ),
      offerUrl: null,
      coverLevel: null,
      excess: null,
      annualPremium: null,
      reference: null,
      phoneNumber: null,
    }));
}
