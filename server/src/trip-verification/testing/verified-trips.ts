import type { LatLon } from '@scoring';
import { createTrack } from '@scoring/testing/builders';
import type { TestUser } from '../../testing/api-client';
import type { TestServer } from '../../testing/test-server';
import type { TripUploadDto } from '../../trips/dto/trip.dto';
import {
  createTripUpload,
  TEST_ROUTE,
} from '../../trips/testing/trip-builders';
import { pushTrips } from '../../trips/testing/trip-requests';
import { TripVerificationService } from '../trip-verification.service';

const HOUR_MS = 3_600_000;
const REFERENCE_TIME = Date.now();

interface RecentTripOptions extends Partial<TripUploadDto> {
  hoursAgo?: number;
  route?: LatLon[];
  speedMps?: number;
  intervalS?: number;
}

/** The default `route` scores 28 against `seedDataset`, and takes under 17 minutes. */
export function createRecentTrip({
  hoursAgo = 1,
  route = TEST_ROUTE,
  speedMps,
  intervalS,
  ...overrides
}: RecentTripOptions = {}): TripUploadDto {
  const startTime = Math.round(REFERENCE_TIME - hoursAgo * HOUR_MS);
  return createTripUpload({
    points: createTrack(route, { startTime, speedMps, intervalS }),
    ...overrides,
  });
}

export function verifyDueTrips(server: TestServer): Promise<void> {
  return server.app.get(TripVerificationService).verifyDueTrips();
}

export async function pushVerifiedTrips(
  server: TestServer,
  user: TestUser,
  trips: TripUploadDto[],
): Promise<void> {
  await pushTrips(user.api, ...trips);
  await verifyDueTrips(server);
}
