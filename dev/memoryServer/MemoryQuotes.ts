import { addDays } from 'date-fns';

import type { Clock } from '@/platform/device';
import type { ApiSchemas } from '@/services/api/apiTypes';
import { getLocalCalendarDate } from '@rules/calendarDates';
import { MIN_SCORED_TRIP_COUNT } from '@rules/quotes';
import { REGION_CODES } from '@rules/regions';

import { FAKE_INSURER_PROFILES } from '../insurers/insurerCatalog';
import { RouteError, type Routes } from './routeTypes';

type StoredRequest = ApiSchemas['QuoteRequestDto'];

const OFFER_VALIDITY_DAYS = 30;

/** Every insurer quotes its base premium. */
export class MemoryQuotes {
  consentVersion = 'version-1';
  /** Applies to every user. */
  eligibility: ApiSchemas['QuoteEligibilityDto'] = {
    avgScore: null,
    tripCount: 0,
  };

  private readonly grants = new Map<
    string,
    { consentVersion: string; grantedAt: string; requests: StoredRequest[] }
  >();

  constructor(private readonly clock: Clock) {}

  readonly routes: Routes = {
    'get /quote-consent': ({ userId }) => this.getConsent(userId),
    'put /quote-consent': ({ userId, body }) =>
      this.grantConsent(userId, body.consentVersion),
    'get /quote-requests': ({ userId }) => ({
      requests: this.listRequests(userId),
    }),
    'post /quote-requests': ({ userId, body }) =>
      this.submitRequest(userId, body),
    'delete /quote-requests': ({ userId }) => this.withdrawConsent(userId),
  };

  getConsent(userId: string): ApiSchemas['QuoteConsentDto'] {
    const grant = this.grants.get(userId);
    const grantStatus =
      grant?.consentVersion === this.consentVersion ? 'granted' : 'outdated';
    return {
      consentVersion: this.consentVersion,
      status: grant ? grantStatus : 'none',
      grantedAt: grant?.grantedAt ?? null,
      insurers: FAKE_INSURER_PROFILES.map(({ id, label }) => ({
        id,
        label,
        regionCodes: REGION_CODES,
      })),
      eligibility: this.eligibility,
    };
  }

  listRequests(userId: string): StoredRequest[] {
    return this.grants.get(userId)?.requests ?? [];
  }

  withdrawConsent(userId: string): void {
    this.grants.delete(userId);
  }

  private grantConsent(
    userId: string,
    consentVersion: string,
  ): ApiSchemas['QuoteConsentDto'] {
    if (consentVersion !== this.consentVersion)
      throw new RouteError(409, 'consent_outdated');
    this.grants.set(userId, {
      consentVersion,
      grantedAt: new Date(this.clock.getTime()).toISOString(),
      requests: this.listRequests(userId),
    });
    return this.getConsent(userId);
  }

  private submitRequest(
    userId: string,
    {
      utcOffsetMinutes: _utcOffsetMinutes,
      ...form
    }: ApiSchemas['CreateQuoteRequestDto'],
  ): StoredRequest {
    if (this.getConsent(userId).status !== 'granted')
      throw new RouteError(403, 'consent_required');
    const requests = this.listRequests(userId);
    const existing = requests.find(({ id }) => id === form.id);
    if (existing) return existing;

    const { avgScore, tripCount } = this.eligibility;
    if (avgScore === null || tripCount < MIN_SCORED_TRIP_COUNT) {
      throw new RouteError(422, 'too_few_trips');
    }
    const time = this.clock.getTime();
    const quotes = FAKE_INSURER_PROFILES.map(
      ({ id, label, basePremiumCents }) => ({
        insurerId: id,
        insurerLabel: label,
        monthlyPremium: (basePremiumCents / 100).toFixed(2),
        currency: 'USD' as const,
        expiresAt: getLocalCalendarDate(
          addDays(time, OFFER_VALIDITY_DAYS).getTime(),
        ),
        offerUrl: null,
      }),
    ).sort(
      (first, second) =>
        Number(first.monthlyPremium) - Number(second.monthlyPremium),
    );

    requests.unshift({
      ...form,
      avgScore,
      tripCount,
      status: 'quoted',
      createdAt: new Date(time).toISOString(),
      quotes,
      submissions: quotes.map(({ insurerId, insurerLabel }) => ({
        insurerId,
        insurerLabel,
        status: 'quoted',
      })),
    });
    return requests[0];
  }
}
