import type { LatLon } from '@scoring';

import type { RouteOption } from '@/services/routing/RoutingService';
import type { SyncError } from '@/services/sync/SyncTable';

export interface PlanDraft {
  origin: LatLon;
  originLabel: string;
  destination: LatLon;
  destLabel: string;
  route: RouteOption;
  /** The score when the plan was saved; null for an unscored route. */
  score: number | null;
}

export interface SavedPlan extends PlanDraft {
  id: string;
  /** Unix time in milliseconds. */
  createdAt: number;
  syncState: 'local' | 'synced';
  syncError: SyncError | null;
}
