import { HttpStatus, Injectable } from '@nestjs/common';
import { ApiError, createValidationError } from '../common/api-error';
import type { Queryable } from '../database/database.service';
import { assertValidPolyline } from '../sync/assert-valid-polyline';
import { createRecordParser } from '../sync/create-record-parser';
import type { PushResultDto } from '../sync/dto/sync.dto';
import { SyncService } from '../sync/sync.service';
import { type TripPageDto, TripUploadDto } from './dto/trip.dto';
import { parseTrack } from './parse-track';
import { TripsRepository, type TripWrite } from './trips.repository';

const table = 'trips';
const parseTrip = createRecordParser(TripUploadDto);

@Injectable()
export class TripsService {
  constructor(
    private readonly trips: TripsRepository,
    private readonly sync: SyncService,
  ) {}

  async pullTrips(userId: string, cursor?: string): Promise<TripPageDto> {
    const { changedIds, ...page } = await this.sync.getChangePage(
      { userId, table },
      cursor,
    );
    return { trips: await this.trips.listTrips(userId, changedIds), ...page };
  }

  pushTrips(userId: string, records: unknown[]): Promise<PushResultDto[]> {
    return this.sync.pushRecords<TripUploadDto>({ userId, table }, records, {
      prepare: (record) => this.prepareTrip(record),
      save: (client, trip, changeNumber) =>
        this.saveTrip(client, { userId, changeNumber, trip }),
    });
  }

  deleteTrips(userId: string, ids: string[]): Promise<void> {
    return this.sync.deleteRecords({ userId, table }, ids);
  }

  private prepareTrip(record: unknown): TripUploadDto {
    const trip = parseTrip(record);
    if (Date.parse(trip.endedAt) < Date.parse(trip.startedAt)) {
      throw createValidationError('endedAt must not precede startedAt');
    }
    const alternative = trip.analysis?.saferAlternative;
    if (alternative) {
      assertValidPolyline(
        'analysis.saferAlternative.polyline',
        alternative.polyline,
      );
    }
    if (trip.track !== null) parseTrack(trip.track);
    return trip;
  }

  private async saveTrip(client: Queryable, write: TripWrite): Promise<void> {
    const isInserted =
      write.trip.track !== null && (await this.trips.insertTrip(client, write));
    if (isInserted || (await this.trips.mergeTrip(client, write))) return;
    throw new ApiError(
      HttpStatus.UNPROCESSABLE_ENTITY,
      'track_required',
      'track is required, because no trip with this id is stored',
    );
  }
}
