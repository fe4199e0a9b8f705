/** Increment `CONSENT_TEXT_REVISION` when `quotes.consent` in src/i18n or `QuoteApplication` changes. */
export const CONSENT_TEXT_REVISION = 2;

/** The fields of `ConsentTimes` are Unix milliseconds on the server's clock. */
interface ConsentTimes {
  /** `optedInAt` is the time of the first grant since the previous withdrawal. */
  optedInAt: number;
  /** `grantedAt` is the time of the latest grant. */
  grantedAt: number;
}

export interface Withdrawal {
  withdrawnAt: number;
  /**
   * `knownGrantedAt` is the `grantedAt` that the withdrawing phone had stored; null when it had
   * none.
   */
  knownGrantedAt: number | null;
}

type WithdrawalEffect = 'deleteConsent' | 'deleteEarlierData' | 'none';

/**
 * Orders a delayed `withdrawal` against the grants of `consent`. A later grant remains in force,
 * but the data collected before that grant is still deleted. `knownGrantedAt` proves that the
 * withdrawal is the later event even when a clock change has falsified `withdrawnAt`.
 */
export function getWithdrawalEffect(
  { optedInAt, grantedAt }: ConsentTimes,
  { withdrawnAt, knownGrantedAt }: Withdrawal,
): WithdrawalEffect {
  const effectiveAt = Math.max(withdrawnAt, knownGrantedAt ?? withdrawnAt);
  if (grantedAt <= effectiveAt) return 'deleteConsent';
  return optedInAt <= effectiveAt ? 'deleteEarlierData' : 'none';
}
