import type { LatLon } from '@scoring';

import type { RouteOption } from './RoutingService';
import type { SyncError } from '@/services/sync/SyncTable';

export interface Plan {
  origin: LatLon;
  originLabel: string;
  destination: LatLon;
  destLabel: string;
  route: RouteOption;
  /** The score when the plan was saved; null for an unscored route. */
  score: number | null;
}

export interface SavedPlan extends Plan {
  id: string;
  /** Unix time in milliseconds. */
  createdAt: number;
  syncState: 'local' | 'synced';
  syncError: SyncError | null;
}
