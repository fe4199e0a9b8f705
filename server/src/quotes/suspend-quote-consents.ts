import type { Queryable } from '../database/database.service';

/**
 * Sets every consent to `suspended`, which blocks quote requests until each user grants consent
 * again, because a restore can revert a withdrawal.
 */
export async function suspendQuoteConsents(
  transaction: Queryable,
): Promise<void> {
  await transaction.query('UPDATE quote_consents SET is_suspended = true');
}
