import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import { MIN_SCORED_TRIP_COUNT } from '@rules/quotes';
import type { TestUser } from '../../testing/api-client';
import type { TripUploadDto } from '../../trips/dto/trip.dto';
import {
  createDrivePoints,
  createTripUpload,
} from '../../trips/testing/trip-builders';
import { pushTrips } from '../../trips/testing/trip-requests';
import type { CreateQuoteRequestDto } from '../dto/create-quote-request.dto';
import type { QuoteConsentDto } from '../dto/quote-consent.dto';
import type {
  QuoteRequestDto,
  QuoteRequestListDto,
} from '../dto/quote-request.dto';

export function createQuoteBody(
  overrides: Partial<CreateQuoteRequestDto> = {},
): CreateQuoteRequestDto {
  return {
    id: randomUUID(),
    postcode: '43215',
    vehicleYear: 2019,
    vehicleMake: 'Toyota',
    vehicleModel: 'Corolla',
    birthDate: '1991-04-18',
    ...overrides,
  };
}

/** Creates `tripCount` non-overlapping trips that score 28 against `seedDataset`. */
export function createScoredTrips(
  tripCount = MIN_SCORED_TRIP_COUNT,
  overrides: Partial<TripUploadDto> = {},
): TripUploadDto[] {
  return Array.from({ length: tripCount }, (_, index) =>
    createTripUpload({
      points: createDrivePoints({ startMinute: index * 60 }),
      ...overrides,
    }),
  );
}

export async function getConsent(user: TestUser): Promise<QuoteConsentDto> {
  return (await user.api.get('/quote-consent').expect(200)).body;
}

export async function grantConsent(user: TestUser): Promise<QuoteConsentDto> {
  const { consentVersion } = await getConsent(user);
  return (
    await user.api.put('/quote-consent').send({ consentVersion }).expect(200)
  ).body;
}

/** Uploads `trips` and grants consent. */
export async function prepareApplicant(
  user: TestUser,
  trips = createScoredTrips(),
): Promise<TestUser> {
  await pushTrips(user.api, ...trips);
  await grantConsent(user);
  return user;
}

export function postQuoteRequest(
  user: TestUser,
  body: object = createQuoteBody(),
): Test {
  return user.api.post('/quote-requests').send(body);
}

export async function requestQuotes(
  user: TestUser,
  body: object = createQuoteBody(),
): Promise<QuoteRequestDto> {
  return (await postQuoteRequest(user, body).expect(200)).body;
}

export async function listQuoteRequests(
  user: TestUser,
): Promise<QuoteRequestDto[]> {
  const response = await user.api.get('/quote-requests').expect(200);
  return (response.body as QuoteRequestListDto).requests;
}

export async function withdrawConsent(user: TestUser): Promise<void> {
  await user.api.delete('/quote-requests').expect(204);
}
