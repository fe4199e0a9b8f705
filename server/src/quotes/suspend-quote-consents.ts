import type { Queryable } from '../database/database.service';

/** Blocks quote requests until each user grants consent again, because a restore can revert a withdrawal. */
export async function suspendQuoteConsents(
  transaction: Queryable,
): Promise<void> {
  await transaction.query('UPDATE quote_consents SET is_suspended = true');
}
