import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/database.service';
import { InsurerRegistry } from '../insurers/insurer.registry';
import { TripScoresService } from '../trips/trip-scores.service';
import { computeConsentVersion } from './consent-version';
import type { ConsentStatus, QuoteConsentDto } from './dto/quote-consent.dto';
import {
  QuoteConsentRepository,
  type StoredConsent,
} from './quote-consent.repository';
import { createQuoteError } from './quote-errors';

@Injectable()
export class QuoteConsentService {
  private readonly consentVersion: string;

  constructor(
    private readonly registry: InsurerRegistry,
    private readonly consents: QuoteConsentRepository,
    private readonly tripScores: TripScoresService,
  ) {
    this.consentVersion = computeConsentVersion(registry.listActiveInsurers());
  }

  async getConsent(userId: string): Promise<QuoteConsentDto> {
    const [consent, { avgScore, tripCount }] = await Promise.all([
      this.consents.findConsent(userId),
      this.tripScores.getScoreSummary(userId),
    ]);
    return {
      consentVersion: this.consentVersion,
      status: this.getConsentStatus(consent),
      grantedAt: consent?.grantedAt.toISOString() ?? null,
      insurers: this.registry
        .listActiveInsurers()
        .map(({ id, label, regions }) => ({ id, label, regionCodes: regions })),
      eligibility: { avgScore, tripCount },
    };
  }

  async grantConsent(
    userId: string,
    consentVersion: string,
  ): Promise<QuoteConsentDto> {
    const labels = this.registry.listActiveInsurers().map(({ label }) => label);
    if (labels.length === 0) throw createQuoteError('quotes_unavailable');
    if (consentVersion !== this.consentVersion) {
      throw createQuoteError('consent_outdated');
    }
    await this.consents.saveGrant(userId, consentVersion, labels);
    return this.getConsent(userId);
  }

  withdrawConsent(userId: string): Promise<void> {
    return this.consents.deleteConsent(userId);
  }

  async assertCurrentConsent(
    transaction: Queryable,
    userId: string,
  ): Promise<void> {
    const consent = await this.consents.findConsent(userId, transaction);
    if (this.getConsentStatus(consent) !== 'granted') {
      throw createQuoteError('consent_required');
    }
  }

  private getConsentStatus(consent: StoredConsent | null): ConsentStatus {
    if (!consent) return 'none';
    return consent.consentVersion === this.consentVersion
      ? 'granted'
      : 'outdated';
  }
}
