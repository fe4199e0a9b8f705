import type { PushResultDto, PushResultListDto } from '../../sync/dto/sync.dto';
import type { ApiClient } from '../../testing/api-client';
import type { TripDto, TripPageDto } from '../dto/trip.dto';

export async function pushTrips(
  api: ApiClient,
  ...trips: unknown[]
): Promise<PushResultDto[]> {
  const response = await api.put('/trips').send({ trips }).expect(200);
  return (response.body as PushResultListDto).results;
}

export async function pullTripPage(
  api: ApiClient,
  cursor?: string,
): Promise<TripPageDto> {
  const response = await api.get('/trips').query({ cursor }).expect(200);
  return response.body as TripPageDto;
}

export async function pullAllTrips(api: ApiClient): Promise<TripDto[]> {
  let page = await pullTripPage(api);
  const trips = [...page.trips];
  while (page.hasMore) {
    page = await pullTripPage(api, page.nextCursor);
    trips.push(...page.trips);
  }
  return trips;
}
