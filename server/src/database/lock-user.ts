import type { Queryable } from './database.service';

/**
 * Serialises one user's writes until the transaction ends. Account deletion
 * also locks this row first, so the two cannot deadlock.
 */
export async function lockUser(
  transaction: Queryable,
  userId: string,
): Promise<void> {
  await transaction.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [
    userId,
  ]);
}
