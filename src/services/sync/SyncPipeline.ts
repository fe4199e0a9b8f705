import type { Unsubscribe } from '@/platform/device';
import type { ApiClient } from '@/services/api/ApiClient';
import type { ChangeFeed } from '@/services/ChangeFeed';
import type { Database } from '@/services/database/Database';
import type { HotspotCache } from '@/services/hotspots/HotspotCache';
import { PlanCollection } from '@/services/planning/PlanCollection';
import type { PreferenceService } from '@/services/preferences/PreferenceService';
import type { QuoteService } from '@/services/quotes/QuoteService';
import type { UserValueStore } from '@/services/session/UserValueStore';
import type { AreaNameSync } from '@/services/trips/AreaNameSync';
import { TripCollection } from '@/services/trips/TripCollection';
import type { TripScorer } from '@/services/trips/TripScorer';

import { CollectionSync } from './CollectionSync';
import type { SyncTable } from './SyncTable';

type SyncStep = (userId: string) => Promise<unknown>;

interface Dependencies {
  api: ApiClient;
  areaNames: AreaNameSync;
  changes: ChangeFeed;
  database: Database;
  hotspotCache: HotspotCache;
  planTable: SyncTable;
  preferences: PreferenceService;
  quotes: QuoteService;
  tripScorer: TripScorer;
  tripTable: SyncTable;
  userValues: UserValueStore;
}

/** Defines the ordered `steps` of a sync run, and the local changes that trigger one. */
export class SyncPipeline {
  readonly steps: SyncStep[];
  private readonly tripSync;

  constructor(private readonly dependencies: Dependencies) {
    const {
      api,
      areaNames,
      database,
      hotspotCache,
      planTable,
      preferences,
      quotes,
      tripScorer,
      tripTable,
      userValues,
    } = dependencies;
    const syncDependencies = { api, database, userValues };
    this.tripSync = new CollectionSync(
      new TripCollection(tripTable),
      syncDependencies,
    );
    const planSync = new CollectionSync(
      new PlanCollection(planTable),
      syncDependencies,
    );

    this.steps = [
      // `syncConsent` runs first, so that a pending withdrawal precedes every upload.
      () => quotes.syncConsent(),
      (userId) => preferences.syncProfile(userId),
      (userId) => this.tripSync.exchangeChanges(userId),
      (userId) => planSync.exchangeChanges(userId),
      (userId) => areaNames.fetchMissingNames(userId),
      () => tripScorer.scorePendingTrips(),
      () => tripScorer.findPendingSaferRoutes(),
      (userId) => this.tripSync.exchangeNewChanges(userId),
      async (userId) => {
        await hotspotCache.refreshStaleRegions();
        await tripScorer.rescoreStaleTrips();
        await this.tripSync.exchangeNewChanges(userId);
      },
      () => quotes.refreshFigures(),
    ];
  }

  hasPulledTrips(): Promise<boolean> {
    return this.tripSync.hasPulled();
  }

  async isStorageFull(userId: string | null): Promise<boolean> {
    const { planTable, tripTable } = this.dependencies;
    return (
      (await tripTable.hasErrorCode(userId, 'storage_quota_exceeded')) ||
      planTable.hasErrorCode(userId, 'storage_quota_exceeded')
    );
  }

  /** Calls `requestSync` after each local change that needs an upload. */
  subscribeToTriggers(requestSync: () => void): Unsubscribe[] {
    const { changes, planTable, preferences, tripTable } = this.dependencies;
    this.scoreCachedTrips(requestSync);
    return [
      tripTable.localChanges.subscribe(requestSync),
      planTable.localChanges.subscribe(requestSync),
      preferences.localChanges.subscribe(requestSync),
      changes.subscribe((topic) => {
        if (topic === 'hotspots') this.scoreCachedTrips(requestSync);
      }),
    ];
  }

  private scoreCachedTrips(requestSync: () => void): void {
    // On a rejection the trip stays `processing`, and `scorePendingTrips` retries it.
    this.dependencies.tripScorer.scoreCachedTrips().then(
      (scoredCount) => scoredCount > 0 && requestSync(),
      () => undefined,
    );
  }
}
