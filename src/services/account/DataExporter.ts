import { format } from 'date-fns';

import type { Clock, FileSharingService } from '@/platform/device';
import type { ApiClient } from '@/services/api/ApiClient';
import { ApiError } from '@/services/api/ApiError';
import type { PlanRepository } from '@/services/planning/PlanRepository';
import type { QuoteService } from '@/services/quotes/QuoteService';
import type { UserValueStore } from '@/services/session/UserValueStore';
import type { SyncService } from '@/services/sync/SyncService';
import { formatExportedTrip } from '@/services/trips/formatExportedTrip';
import type { TripRepository } from '@/services/trips/TripRepository';

/** `GET /export` returns every track, which can exceed the default request timeout. */
const EXPORT_TIMEOUT_MS = 5 * 60_000;
/** `RECORD_ID_PATTERN` cannot match inside a JSON string, where each quote is escaped. */
const RECORD_ID_PATTERN = /"id":"([0-9a-f-]{36})"/g;

type ExportScope = 'serverAndPhone' | 'phoneOnly';

interface Dependencies {
  api: ApiClient;
  clock: Clock;
  fileSharing: FileSharingService;
  plans: PlanRepository;
  quotes: QuoteService;
  sync: SyncService;
  trips: TripRepository;
  userValues: UserValueStore;
}

export class DataExporter {
  constructor(private readonly dependencies: Dependencies) {}

  /** Shares one JSON file. `phone` omits the trips and plans in `server`, which is null when its request fails. */
  async shareExport(): Promise<ExportScope> {
    const { clock, fileSharing } = this.dependencies;
    const serverJson = await this.downloadServerJson();
    const scope = serverJson === null ? 'phoneOnly' : 'serverAndPhone';
    const serverIds = new Set(
      Array.from(serverJson?.matchAll(RECORD_ID_PATTERN) ?? [], ([, id]) => id),
    );
    const suffix = scope === 'phoneOnly' ? '-phone-only' : '';
    await fileSharing.shareJsonFile(
      `fairmile-export-${format(clock.getTime(), 'yyyy-MM-dd')}${suffix}.json`,
      [
        `{"scope":"${scope}","server":`,
        serverJson ?? 'null',
        ',"phone":',
        ...(await this.formatPhoneData(serverIds)),
        '}',
      ],
    );
    return scope;
  }

  private async downloadServerJson(): Promise<string | null> {
    const { api, sync } = this.dependencies;
    await sync.syncNow();
    try {
      // `GET /profile` has the default timeout, so an unresponsive server fails before `EXPORT_TIMEOUT_MS`.
      await api.request('get', '/profile');
      return await api.downloadExport(EXPORT_TIMEOUT_MS);
    } catch (error) {
      if (error instanceof ApiError) return null;
      throw error;
    }
  }

  /**
   * Returns one JSON chunk per trip that is not in `serverIds`, so that only one decoded track is
   * in memory at a time.
   */
  private async formatPhoneData(serverIds: Set<string>): Promise<string[]> {
    const { plans, quotes, trips, userValues } = this.dependencies;
    const tripJsons: string[] = [];
    const unsyncedTripEdits: object[] = [];
    for (const { id, label, status, syncState } of await trips.listTrips({
      limit: Number.MAX_SAFE_INTEGER,
    })) {
      const trip = serverIds.has(id) ? null : await trips.getTrip(id);
      if (trip) tripJsons.push(formatExportedTrip(trip));
      else if (syncState === 'local')
        unsyncedTripEdits.push({ tripId: id, label, status });
    }
    const otherData = {
      unsyncedTripEdits,
      savedPlans: (await plans.listPlans()).filter(
        ({ id }) => !serverIds.has(id),
      ),
      quotes: await quotes.getOverview(),
      settings: await userValues.exportValues(),
    };
    return [
      '{"trips":[',
      ...tripJsons.map((json, index) => (index === 0 ? json : `,${json}`)),
      `],${JSON.stringify(otherData).slice(1)}`,
    ];
  }
}
