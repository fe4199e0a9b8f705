import { expandBounds, getBounds, type LatLon } from '@scoring';

import type { Clock } from '@/platform/device';
import type { Database } from '@/services/database/Database';
import type { SessionService } from '@/services/session/SessionService';

import { getAveragePeriodStart } from './averagePeriod';
import type { Trip } from './Trip';
import { convertRowToTrip, type TripRow } from './tripRows';

/**
 * `POSITION_TOLERANCE_M` allows for a dataset refresh, which can change a hotspot's `id` and move
 * its center by a few meters.
 */
const POSITION_TOLERANCE_M = 10;

export interface PassingTrip {
  trip: Trip;
  passCount: number;
}

interface Dependencies {
  clock: Clock;
  database: Database;
  session: SessionService;
}

/**
 * Returns the non-excluded trips of the last 30 days that passed the hotspot at `position`, newest
 * first.
 */
export async function listPassingTrips(
  { clock, database, session }: Dependencies,
  position: LatLon,
): Promise<PassingTrip[]> {
  const { south, west, north, east } = expandBounds(
    getBounds([position]),
    POSITION_TOLERANCE_M,
  );
  const rows = await database.selectRows<TripRow & { passCount: number }>(
    `SELECT trips.*, count(*) AS passCount
     FROM trips JOIN trip_passes ON trip_id = trips.id
     WHERE user_id = ? AND started_at > ? AND NOT is_excluded
       AND hotspot_json ->> 'lat' BETWEEN ? AND ? AND hotspot_json ->> 'lon' BETWEEN ? AND ?
     GROUP BY trips.id ORDER BY started_at DESC`,
    [
      await session.getUserId(),
      getAveragePeriodStart(clock.getTime()),
      south,
      north,
      west,
      east,
    ],
  );
  return rows.map((row) => ({
    trip: convertRowToTrip(row),
    passCount: row.passCount,
  }));
}
