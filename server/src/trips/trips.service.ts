import { HttpStatus, Injectable } from '@nestjs/common';
import { ApiError, createValidationError } from '../common/api-error';
import type { Queryable } from '../database/database.service';
import { assertValidPolyline } from '../sync/assert-valid-polyline';
import { createRecordParser } from '../sync/create-record-parser';
import type { PushResultDto } from '../sync/dto/sync.dto';
import { SyncService } from '../sync/sync.service';
import { assertValidTrack } from './assert-valid-track';
import { TripUploadDto } from './dto/trip.dto';
import { formatTripMembers } from './format-trip-json';
import {
  type PreparedTrip,
  TripsRepository,
  type TripWrite,
} from './trips.repository';

const table = 'trips';
const parseTrip = createRecordParser(TripUploadDto);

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

  pushTrips(userId: string, records: unknown[]): Promise<PushResultDto[]> {
    return this.sync.pushRecords<PreparedTrip>({ userId, table }, records, {
      prepare: (record) => this.prepareTrip(record),
      // An edit adds no data, so it is accepted above the quota.
      isQuotaExempt: (trip) =>
        trip.track === null && trip.analysisJson === null,
      save: (client, trip, changeNumber) =>
        this.saveTrip(client, { userId, changeNumber, trip }),
    });
  }

  deleteTrips(userId: string, ids: string[]): Promise<void> {
    return this.sync.deleteRecords({ userId, table }, ids);
  }

  private prepareTrip(record: unknown): PreparedTrip {
    const { analysis, ...trip } = parseTrip(record);
    if (Date.parse(trip.endedAt) < Date.parse(trip.startedAt)) {
      throw createValidationError('endedAt must not precede startedAt');
    }
    const alternative = analysis?.saferAlternative;
    if (alternative) {
      assertValidPolyline(
        'analysis.saferAlternative.polyline',
        alternative.polyline,
      );
    }
    if (trip.track !== null) assertValidTrack(trip.track);
    return { ...trip, analysisJson: analysis && JSON.stringify(analysis) };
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
