import { Injectable } from '@nestjs/common';
import {
  CONSENT_TEXT_REVISION,
  getWithdrawalEffect,
} from '@rules/quoteConsent';
import { DatabaseService, type Queryable } from '../database/database.service';
import { lockUser } from '../database/lock-user';
import { InsurerRegistry } from '../insurers/insurer.registry';
import { computeConsentVersion } from './consent-version';
import type {
  ConsentStatus,
  GrantQuoteConsentDto,
  QuoteConsentDto,
  WithdrawalQueryDto,
} from './dto/quote-consent.dto';
import {
  QuoteConsentRepository,
  type StoredConsent,
} from './quote-consent.repository';
import { createQuoteError } from './quote-errors';
import { QuoteFiguresRepository } from './quote-figures.repository';

@Injectable()
export class QuoteConsentService {
  private readonly consentVersion: string;

  constructor(
    private readonly database: DatabaseService,
    private readonly registry: InsurerRegistry,
    private readonly consents: QuoteConsentRepository,
    private readonly figures: QuoteFiguresRepository,
  ) {
    this.consentVersion = computeConsentVersion(registry.listActiveInsurers());
  }

  async getConsent(userId: string): Promise<QuoteConsentDto> {
    const consent = await this.consents.findConsent(userId);
    return {
      consentVersion: this.consentVersion,
      textRevision: CONSENT_TEXT_REVISION,
      status: this.getConsentStatus(consent),
      optedInAt: consent?.optedInAt.toISOString() ?? null,
      grantedAt: consent?.grantedAt.toISOString() ?? null,
      insurers: this.registry
        .listActiveInsurers()
        .map(({ id, label, regions }) => ({ id, label, regionCodes: regions })),
      eligibility: await this.figures.getEligibility(userId),
    };
  }

  async grantConsent(
    userId: string,
    { consentVersion, textRevision }: GrantQuoteConsentDto,
  ): Promise<QuoteConsentDto> {
    const labels = this.registry.listActiveInsurers().map(({ label }) => label);
    if (labels.length === 0) throw createQuoteError('quotes_unavailable');
    if (textRevision !== CONSENT_TEXT_REVISION) {
      throw createQuoteError('consent_text_outdated');
    }
    if (consentVersion !== this.consentVersion) {
      throw createQuoteError('consent_outdated');
    }
    await this.database.runInTransaction(async (transaction) => {
      await lockUser(transaction, userId);
      await this.consents.saveGrant(
        transaction,
        userId,
        consentVersion,
        labels,
      );
    });
    return this.getConsent(userId);
  }

  withdrawConsent(
    userId: string,
    { elapsedMs = 0, knownGrantedAt }: WithdrawalQueryDto,
  ): Promise<void> {
    return this.database.runInTransaction(async (transaction) => {
      await lockUser(transaction, userId);
      const consent = await this.consents.findConsent(userId, transaction);
      if (!consent) return;

      const effect = getWithdrawalEffect(
        {
          optedInAt: consent.optedInAt.getTime(),
          grantedAt: consent.grantedAt.getTime(),
        },
        {
          withdrawnAt: (await this.consents.getTime(transaction)) - elapsedMs,
          knownGrantedAt: Date.parse(knownGrantedAt ?? '') || null,
        },
      );
      if (effect === 'none') return;
      await this.consents[effect](transaction, userId);
      await this.consents.insertWithdrawalEvent(
        transaction,
        userId,
        consent.consentVersion,
      );
    });
  }

  /** A different `expectedOptedInAt` means that the consent shown to the user has been withdrawn. */
  async assertCurrentConsent(
    transaction: Queryable,
    userId: string,
    expectedOptedInAt: string | undefined,
  ): Promise<void> {
    const consent = await this.consents.findConsent(userId, transaction);
    const isExpectedConsent =
      expectedOptedInAt === undefined ||
      Date.parse(expectedOptedInAt) === consent?.optedInAt.getTime();
    if (this.getConsentStatus(consent) !== 'granted' || !isExpectedConsent) {
      throw createQuoteError('consent_required');
    }
  }

  private getConsentStatus(consent: StoredConsent | null): ConsentStatus {
    if (!consent) return 'none';
    if (consent.isSuspended) return 'suspended';
    return consent.consentVersion === this.consentVersion
      ? 'granted'
      : 'outdated';
  }
}
