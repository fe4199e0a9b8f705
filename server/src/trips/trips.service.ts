import { HttpStatus, Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import type { Queryable } from '../database/database.service';
import type { PushResultDto } from '../sync/dto/sync.dto';
import { SyncService } from '../sync/sync.service';
import { formatTripMembers } from './format-trip-json';
import {
  type PreparedTrip,
  TripsRepository,
  type TripWrite,
} from './trips.repository';

const table = 'trips';

@Injectable()
export class TripsService {
  constructor(
    private readonly trips: TripsRepository,
    private readonly sync: SyncService,
  ) {}

  /** Returns the JSON text of a `TripPageDto`. */
  async pullTrips(userId: string, cursor?: string): Promise<string> {
    const { changedIds, ...page } = await this.sync.getChangePage(
      { userId, table },
      cursor,
    );
    const trips = await this.trips.listTrips(userId, changedIds);
    const tripJsons = trips.map((trip) => `{${formatTripMembers(trip)}}`);
    return `{"trips":[${tripJsons.join(',')}],${JSON.stringify(page).slice(1)}`;
  }

  pushTrips(userId: string, body: Buffer): Promise<PushResultDto[]> {
    return this.sync.pushRecords<PreparedTrip>({ userId, table }, body, {
      workerPath: require.resolve('./prepare-trips.worker'),
      // An edit adds no data, so `isQuotaExempt` accepts it above the quota.
      isQuotaExempt: (trip) =>
        trip.track === null && trip.analysisJson === null,
      saveEdits: async (client, trip, changeNumber) => {
        await this.trips.mergeTrip(client, {
          userId,
          changeNumber,
          trip: { ...trip, analysisJson: null, analysisVersion: 0 },
        });
      },
      save: (client, trip, changeNumber) =>
        this.saveTrip(client, { userId, changeNumber, trip }),
    });
  }

  deleteTrips(userId: string, ids: string[]): Promise<void> {
    return this.sync.deleteRecords({ userId, table }, ids);
  }

  private async saveTrip(client: Queryable, write: TripWrite): Promise<void> {
    const isInserted =
      write.trip.track !== null && (await this.trips.insertTrip(client, write));
    if (isInserted || (await this.trips.mergeTrip(client, write))) return;
    throw new ApiError(
      HttpStatus.UNPROCESSABLE_ENTITY,
      'track_required',
      'track and analysis are required, because the server does not store them',
    );
  }
}
