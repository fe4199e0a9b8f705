import type { SyncService } from '@/services/sync/SyncService';
import type { TripRepository } from '@/services/trips/TripRepository';

import type { QuoteApplication } from './QuoteRequest';
import type { QuoteService } from './QuoteService';

interface Dependencies {
  quotes: QuoteService;
  sync: SyncService;
  trips: TripRepository;
}

/** The commands that need `SyncService`, which itself depends on `QuoteService`. */
export class QuoteCommands {
  constructor(private readonly dependencies: Dependencies) {}

  async refreshOverview(): Promise<void> {
    const { quotes, sync, trips } = this.dependencies;
    await quotes.refreshOverview();
    if ((await trips.countUnsyncedTrips()) === 0) return;
    await sync.syncNow();
    await quotes.refreshOverview();
  }

  async withdrawConsent(): Promise<void> {
    const { quotes, sync } = this.dependencies;
    await quotes.withdrawConsent();
    await quotes.syncConsent().catch(() => sync.requestSync());
  }

  async submitRequest(application: QuoteApplication): Promise<void> {
    await this.dependencies.sync.syncNow();
    await this.dependencies.quotes.submitRequest(application);
  }

  async retryRequest(requestId: string): Promise<void> {
    await this.dependencies.sync.syncNow();
    await this.dependencies.quotes.retryRequest(requestId);
  }
}
