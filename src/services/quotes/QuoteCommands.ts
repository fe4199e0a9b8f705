import type { FileSharingService } from '@/platform/device';
import { ApiError } from '@/services/api/ApiError';
import type { SyncService } from '@/services/sync/SyncService';
import type { TripRepository } from '@/services/trips/TripRepository';
import type { QuoteForm } from '@rules/quoteRequests';

import type { QuotePreview } from './QuoteRequest';
import type { QuoteService } from './QuoteService';

interface Dependencies {
  fileSharing: FileSharingService;
  quotes: QuoteService;
  sync: SyncService;
  trips: TripRepository;
}

/**
 * `QuoteCommands` holds the commands that need `SyncService`, which itself depends on
 * `QuoteService`.
 */
export class QuoteCommands {
  constructor(private readonly dependencies: Dependencies) {}

  /**
   * Calls `syncConsent`, which rejects on a failure, and `syncNow`, which syncs the trips and never
   * rejects.
   */
  async refreshOverview(): Promise<void> {
    await this.dependencies.quotes.syncConsent();
    await this.dependencies.sync.syncNow();
  }

  /** Resolves to true when the server has confirmed the withdrawal. */
  async withdrawConsent(): Promise<boolean> {
    const { fileSharing, quotes, sync } = this.dependencies;
    await quotes.withdrawConsent();
    await Promise.all([
      quotes.syncConsent().catch(() => sync.requestSync()),
      // A file from `shareExport` contains the draft and the requests.
      fileSharing.deleteSharedFiles(),
    ]);
    return !(await quotes.hasPendingWithdrawal());
  }

  /** Syncs first, so that `preview` is compared with figures that include the local trip edits. */
  async submitRequest(form: QuoteForm, preview: QuotePreview): Promise<string> {
    await this.syncRemovals();
    return this.dependencies.quotes.submitRequest(form, preview);
  }

  async retryRequest(requestId: string): Promise<void> {
    await this.syncRemovals();
    await this.dependencies.quotes.retryRequest(requestId);
  }

  /** Rejects with `removals_unsynced` when the server's figures may include a removed trip. */
  private async syncRemovals(): Promise<void> {
    const { sync, trips } = this.dependencies;
    await sync.syncNow();
    if (await trips.hasUnsyncedRemovals()) {
      throw new ApiError(
        'removals_unsynced',
        'The server has not confirmed a trip deletion or exclusion',
      );
    }
  }
}
