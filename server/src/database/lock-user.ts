import type { Queryable } from './database.service';

/**
 * Serializes the writes of `userId` until `transaction` ends. Account deletion
 * also locks the `users` row first, so the two transactions cannot deadlock.
 */
export async function lockUser(
  transaction: Queryable,
  userId: string,
): Promise<void> {
  await transaction.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [
    userId,
  ]);
}
