import { Injectable } from '@nestjs/common';
import { decodeTrack } from '@rules/trackCodec';
import { PlannedRoutesRepository } from '../planned-routes/planned-routes.repository';
import { ProfileService } from '../profile/profile.service';
import type { TripDto } from '../trips/dto/trip.dto';
import { TripsRepository } from '../trips/trips.repository';
import {
  EXPORTED_TABLES,
  ExportRepository,
  toCamelCase,
} from './export.repository';

const RECORDS_PER_QUERY = 10;

function formatTrip({ track, ...trip }: TripDto): object {
  const trackPoints = decodeTrack(track).map((point) => ({
    ...point,
    ts: new Date(point.ts).toISOString(),
  }));
  return { ...trip, trackPoints };
}

async function* streamArray<Item>(
  ids: string[],
  loadItems: (ids: string[]) => Promise<Item[]>,
  formatItem: (item: Item) => unknown = (item) => item,
): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for (let start = 0; start < ids.length; start += RECORDS_PER_QUERY) {
    for (const item of await loadItems(
      ids.slice(start, start + RECORDS_PER_QUERY),
    )) {
      yield separator + JSON.stringify(formatItem(item));
      separator = ',';
    }
  }
  yield ']';
}

@Injectable()
export class ExportService {
  constructor(
    private readonly userRows: ExportRepository,
    private readonly profiles: ProfileService,
    private readonly trips: TripsRepository,
    private readonly plans: PlannedRoutesRepository,
  ) {}

  /** Yields the chunks of one JSON document. No database connection is held across a `yield`. */
  async *streamExport(userId: string): AsyncGenerator<string> {
    const profile = await this.profiles.getProfile(userId);
    yield `{"exportedAt":${JSON.stringify(new Date())},"profile":${JSON.stringify(profile)}`;

    yield ',"trips":';
    yield* streamArray(
      await this.userRows.listIds('trips', userId),
      (ids) => this.trips.listTrips(userId, ids),
      formatTrip,
    );

    yield ',"plannedRoutes":';
    yield* streamArray(
      await this.userRows.listIds('planned_routes', userId),
      (ids) => this.plans.listPlannedRoutes(userId, ids),
    );

    for (const table of EXPORTED_TABLES) {
      const rows = await this.userRows.listRows(table, userId);
      yield `,"${toCamelCase(table)}":${JSON.stringify(rows)}`;
    }
    yield '}';
  }
}
