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

  async submitRequest(form: QuoteForm, preview: QuotePreview): Promise<string> {
    await this.prepareRequest();
    return this.dependencies.quotes.submitRequest(form, preview);
  }

  async retryRequest(requestId: string): Promise<void> {
    await this.prepareRequest();
    await this.dependencies.quotes.retryRequest(requestId);
  }

  /**
   * Updates the stored figures, and rejects with `removals_unsynced` when they may include a removed
   * trip. Only a removal needs `syncNow`, which also awaits any hotspot download.
   */
  private async prepareRequest(): Promise<void> {
    const { quotes, sync, trips } = this.dependencies;
    if (!(await trips.hasUnsyncedRemovals())) {
      // After a failed `syncConsent`, the server still compares the request with its own figures.
      return quotes.syncConsent().catch(() => undefined);
    }
    await sync.syncNow();
    if (await trips.hasUnsyncedRemovals()) {
      throw new ApiError(
        'removals_unsynced',
        'The server has not confirmed a trip deletion or exclusion',
      );
    }
  }
}
