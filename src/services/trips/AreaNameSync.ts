import { millisecondsInWeek } from 'date-fns/constants';

import { MAX_AREA_NAME_POSITIONS } from '@rules/areaNames';

import type { Clock } from '@/platform/device';
import type { ApiClient } from '@/services/api/ApiClient';
import type { Database } from '@/services/database/Database';
import type { SyncTable } from '@/services/sync/SyncTable';

/**
 * A missing name is requested again after `RETRY_INTERVAL_MS`, since the server may have imported
 * more roads.
 */
const RETRY_INTERVAL_MS = millisecondsInWeek;

interface Dependencies {
  api: ApiClient;
  clock: Clock;
  database: Database;
  tripTable: SyncTable;
}

interface EndpointRow {
  id: string;
  start_lat: number;
  start_lon: number;
  end_lat: number;
  end_lon: number;
}

/** Stores the server's `areaName` for both endpoints of each trip. */
export class AreaNameSync {
  constructor(private readonly dependencies: Dependencies) {}

  async fetchMissingNames(userId: string): Promise<void> {
    const { clock, database } = this.dependencies;
    const now = Math.round(clock.getTime());
    const rows = await database.selectRows<EndpointRow>(
      `SELECT id, start_lat, start_lon, end_lat, end_lon FROM trips
       WHERE user_id = ? AND (start_area IS NULL OR end_area IS NULL) AND start_lat IS NOT NULL
         AND (areas_requested_at IS NULL OR areas_requested_at <= ?)
       ORDER BY +started_at DESC`,
      [userId, now - RETRY_INTERVAL_MS],
    );
    while (rows.length > 0)
      await this.fetchNames(
        userId,
        rows.splice(0, MAX_AREA_NAME_POSITIONS / 2),
        now,
      );
  }

  private async fetchNames(
    userId: string,
    rows: EndpointRow[],
    now: number,
  ): Promise<void> {
    const { api, database, tripTable } = this.dependencies;
    const positions = rows.flatMap((row) => [
      { lat: row.start_lat, lon: row.start_lon },
      { lat: row.end_lat, lon: row.end_lon },
    ]);
    const { names } = await api.request('post', '/area-names', {
      body: { positions },
      userId,
    });

    await database.runStatement(
      `UPDATE trips SET start_area = value ->> 1, end_area = value ->> 2, areas_requested_at = ?
       FROM json_each(?) WHERE trips.id = value ->> 0`,
      [
        now,
        JSON.stringify(
          rows.map(({ id }, index) => [
            id,
            names[2 * index],
            names[2 * index + 1],
          ]),
        ),
      ],
    );
    tripTable.publishChange();
  }
}
