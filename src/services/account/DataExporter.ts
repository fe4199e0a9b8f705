import { format } from 'date-fns';

import type { Clock, FileSharingService } from '@/platform/device';
import type { ApiClient } from '@/services/api/ApiClient';
import type { PlanRepository } from '@/services/planning/PlanRepository';
import type { QuoteService } from '@/services/quotes/QuoteService';
import type { UserValueStore } from '@/services/session/UserValueStore';
import type { TripRepository } from '@/services/trips/TripRepository';

/** `GET /export` returns every track, which can exceed the default request timeout. */
const EXPORT_TIMEOUT_MS = 5 * 60_000;

interface Dependencies {
  api: ApiClient;
  clock: Clock;
  fileSharing: FileSharingService;
  plans: PlanRepository;
  quotes: QuoteService;
  trips: TripRepository;
  userValues: UserValueStore;
}

export class DataExporter {
  constructor(private readonly dependencies: Dependencies) {}

  /** Shares one JSON file with the keys `server` and `phone`. */
  async shareExport(): Promise<void> {
    const { api, clock, fileSharing, plans, quotes, trips, userValues } =
      this.dependencies;
    const serverJson = await api.downloadExport(EXPORT_TIMEOUT_MS);
    const tripJsons = await trips.exportTrips();
    await fileSharing.shareJsonFile(
      `fairmile-export-${format(clock.getTime(), 'yyyy-MM-dd')}.json`,
      [
        '{"server":',
        serverJson,
        ',"phone":{"trips":[',
        ...tripJsons.map((json, index) => (index === 0 ? json : `,${json}`)),
        `],"savedPlans":${JSON.stringify(await plans.listPlans())}`,
        `,"quotes":${JSON.stringify(await quotes.getOverview())}`,
        `,"settings":${JSON.stringify(await userValues.exportValues())}}}`,
      ],
    );
  }
}
