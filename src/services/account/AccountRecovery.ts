import type { ChangeFeed } from '@/services/ChangeFeed';
import type { Database } from '@/services/database/Database';
import type { PreferenceService } from '@/services/preferences/PreferenceService';
import type { QuoteService } from '@/services/quotes/QuoteService';
import type {
  LocalUser,
  SessionService,
} from '@/services/session/SessionService';
import { requeueRecords } from '@/services/sync/requeueRecords';
import type { SyncService } from '@/services/sync/SyncService';

const TRANSFERRED_TABLES = ['trips', 'plans', 'deleted_records'];

/** `InactiveUser` is a `LocalUser` whose session expired before a different user signed in. */
export interface InactiveUser extends LocalUser {
  /**
   * `isTransferable` is true when `email` equals that of the active session, which `transferData`
   * requires.
   */
  isTransferable: boolean;
}

interface Dependencies {
  changes: ChangeFeed;
  database: Database;
  preferences: PreferenceService;
  quotes: QuoteService;
  session: SessionService;
  sync: SyncService;
}

/**
 * Recovers local data that the server may lack, either after a server restore or because the data
 * belongs to an `InactiveUser`.
 */
export class AccountRecovery {
  constructor(private readonly dependencies: Dependencies) {}

  /** Marks all local data of `userId` for upload when `restoredAt` differs from that of the previous sign-in. */
  async requeueAfterRestore(
    userId: string,
    restoredAt: string | null,
  ): Promise<void> {
    const { database, preferences, quotes, session } = this.dependencies;
    const localUser = (await session.listLocalUsers()).find(
      (user) => user.userId === userId,
    );
    if (!localUser || localUser.serverRestoredAt === restoredAt) return;
    await quotes.requeueWithdrawal(userId);
    await preferences.requeueEdits(userId);
    await database.runTransaction((transaction) =>
      requeueRecords(transaction, userId),
    );
  }

  async listInactiveUsers(): Promise<InactiveUser[]> {
    const { session } = this.dependencies;
    const activeSession = await session.getSession();
    return (await session.listLocalUsers())
      .filter(({ userId }) => userId !== activeSession?.userId)
      .map((user) => ({
        ...user,
        isTransferable: user.email === activeSession?.email,
      }));
  }

  /** Moves the trips, plans and preferences of `sourceUserId` to the active user, and deletes the rest of its data. */
  async transferData(sourceUserId: string): Promise<void> {
    const { changes, database, preferences, session, sync } = this.dependencies;
    const userId = await session.requireUserId();
    const source = (await this.listInactiveUsers()).find(
      (user) => user.userId === sourceUserId,
    );
    if (!source?.isTransferable)
      throw new Error('sourceUserId must have the email of the active session');

    await preferences.requeueEdits(userId, sourceUserId);
    await database.runTransaction(async (transaction) => {
      await requeueRecords(transaction, sourceUserId);
      for (const table of TRANSFERRED_TABLES) {
        await transaction.runStatement(
          `UPDATE OR IGNORE ${table} SET user_id = ? WHERE user_id = ?`,
          [userId, sourceUserId],
        );
      }
    });
    await session.deleteLocalUser(sourceUserId);
    changes.publish('trips');
    changes.publish('plans');
    sync.requestSync();
  }
}
