import { Injectable } from '@nestjs/common';
import { decodeTrack } from '@rules/trackCodec';
import { PlannedRoutesRepository } from '../planned-routes/planned-routes.repository';
import { ProfileService } from '../profile/profile.service';
import { formatTripMembers, type StoredTrip } from '../trips/format-trip-json';
import { TripsRepository } from '../trips/trips.repository';
import {
  EXPORTED_TABLES,
  ExportRepository,
  toCamelCase,
} from './export.repository';
import { runBlockingTask } from './run-blocking-task';

const POINTS_PER_CHUNK = 2000;
/**
 * `MIN_CHUNK_LENGTH` limits the number of chunks, each of which costs one asynchronous zlib call in
 * the compression middleware.
 */
const MIN_CHUNK_LENGTH = 256 * 1024;

async function* joinChunks(
  parts: AsyncIterable<string>,
): AsyncGenerator<string> {
  let chunk = '';
  for await (const part of parts) {
    chunk += part;
    if (chunk.length < MIN_CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
  }
  yield chunk;
}

/** Yields the JSON array of the elements of `batches`, one chunk per batch. */
async function* streamArray(
  batches: AsyncIterable<object[]> | Iterable<object[]>,
): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const batch of batches) {
    if (batch.length === 0) continue;
    yield (
      separator +
      (await runBlockingTask(() => JSON.stringify(batch))).slice(1, -1)
    );
    separator = ',';
  }
  yield ']';
}

async function* streamTrackPoints(track: string): AsyncGenerator<object[]> {
  const points = await runBlockingTask(() => decodeTrack(track));
  while (points.length > 0) {
    yield points
      .splice(0, POINTS_PER_CHUNK)
      .map((point) => ({ ...point, ts: new Date(point.ts).toISOString() }));
  }
}

async function* streamTrip({
  track,
  ...trip
}: StoredTrip): AsyncGenerator<string> {
  yield `{${formatTripMembers(trip)},"trackPoints":`;
  yield* streamArray(streamTrackPoints(track));
  yield '}';
}

@Injectable()
export class ExportService {
  constructor(
    private readonly userRows: ExportRepository,
    private readonly profiles: ProfileService,
    private readonly trips: TripsRepository,
    private readonly plans: PlannedRoutesRepository,
  ) {}

  /** Yields the chunks of one JSON document. Across a `yield` it holds one pull page and no database connection. */
  streamExport(userId: string): AsyncGenerator<string> {
    return joinChunks(this.streamDocument(userId));
  }

  private async *streamDocument(userId: string): AsyncGenerator<string> {
    const profile = await this.profiles.getProfile(userId);
    yield `{"exportedAt":${JSON.stringify(new Date())},"profile":${JSON.stringify(profile)},"trips":[`;
    yield* this.streamTrips(userId);
    yield '],"plannedRoutes":';
    yield* streamArray(this.streamPlans(userId));
    for (const table of EXPORTED_TABLES) {
      yield `,"${toCamelCase(table)}":`;
      yield* streamArray(this.userRows.streamRows(table, userId));
    }
    yield '}';
  }

  private async *streamTrips(userId: string): AsyncGenerator<string> {
    let isFirst = true;
    for await (const ids of this.userRows.streamIds('trips', userId)) {
      for (const trip of await this.trips.listTrips(userId, ids)) {
        if (!isFirst) yield ',';
        isFirst = false;
        yield* streamTrip(trip);
      }
    }
  }

  private async *streamPlans(userId: string): AsyncGenerator<object[]> {
    for await (const ids of this.userRows.streamIds('planned_routes', userId)) {
      yield await this.plans.listPlannedRoutes(userId, ids);
    }
  }
}
