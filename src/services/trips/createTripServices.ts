import type { ApiClient } from '@/services/api/ApiClient';
import { PlanCollection } from '@/services/plans/PlanCollection';
import {
  PlanRepository,
  type PlanRepositoryDependencies,
} from '@/services/plans/PlanRepository';
import type { UserValueStore } from '@/services/session/UserValueStore';
import { CollectionSync } from '@/services/sync/CollectionSync';
import {
  SyncService,
  type SyncDependencies,
  type SyncStep,
  type SyncTrigger,
} from '@/services/sync/SyncService';
import { SyncTable } from '@/services/sync/SyncTable';

import { TripCollection } from './TripCollection';
import { TripRepository } from './TripRepository';
import { TripScorer, type TripScorerDependencies } from './TripScorer';

interface Dependencies
  extends PlanRepositoryDependencies, SyncDependencies, TripScorerDependencies {
  api: ApiClient;
  preferences: { syncProfile(): Promise<void> };
  quotes: { syncConsent(): Promise<void> };
  userValues: UserValueStore;
}

interface TripServices {
  trips: TripRepository;
  tripScorer: TripScorer;
  plans: PlanRepository;
  sync: SyncService;
}

export function createTripServices(dependencies: Dependencies): TripServices {
  const { api, changes, database, hotspotCache, preferences, quotes } =
    dependencies;
  const tripTable = new SyncTable('trips', database, changes);
  const planTable = new SyncTable('plans', database, changes);
  const trips = new TripRepository(tripTable, dependencies);
  const plans = new PlanRepository(planTable, dependencies);
  const tripScorer = new TripScorer(trips, dependencies);
  const tripSync = new CollectionSync(
    new TripCollection(tripTable, api),
    dependencies,
  );
  const planSync = new CollectionSync(
    new PlanCollection(planTable, api),
    dependencies,
  );

  const steps: SyncStep[] = [
    () => quotes.syncConsent(),
    () => preferences.syncProfile(),
    (userId) => tripSync.exchangeChanges(userId),
    (userId) => planSync.exchangeChanges(userId),
    () => tripScorer.scorePendingTrips(),
    () => tripScorer.findPendingSaferRoutes(),
    (userId) => tripSync.exchangeNewChanges(userId),
    () => hotspotCache.refreshStaleRegions(),
  ];

  const scoreOnNewHotspots: SyncTrigger = (requestSync) => {
    function scoreTrips(): void {
      // After a failure the trip stays `processing`, and the next sync scores it.
      tripScorer.scoreCachedTrips().then(
        (scoredCount) => scoredCount > 0 && requestSync(),
        () => undefined,
      );
    }
    scoreTrips();
    return changes.subscribe((topic) => topic === 'hotspots' && scoreTrips());
  };
  const triggers: SyncTrigger[] = [
    (requestSync) => tripTable.localChanges.subscribe(requestSync),
    (requestSync) => planTable.localChanges.subscribe(requestSync),
    scoreOnNewHotspots,
  ];

  return {
    trips,
    tripScorer,
    plans,
    sync: new SyncService(steps, triggers, {
      ...dependencies,
      hasPulledTrips: () => tripSync.hasPulled(),
    }),
  };
}
