import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import { MIN_SCORED_TRIP_COUNT } from '@rules/quotes';
import type { TestUser } from '../../testing/api-client';
import type { TripUploadDto } from '../../trips/dto/trip.dto';
import { createRecentTrip } from '../../trip-verification/testing/verified-trips';
import type { CreateQuoteRequestDto } from '../dto/create-quote-request.dto';
import type {
  QuoteConsentDto,
  WithdrawalQueryDto,
} from '../dto/quote-consent.dto';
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
    createRecentTrip({ hoursAgo: index + 1, ...overrides }),
  );
}

export async function getConsent(user: TestUser): Promise<QuoteConsentDto> {
  return (await user.api.get('/quote-consent').expect(200)).body;
}

export async function grantConsent(user: TestUser): Promise<QuoteConsentDto> {
  const { consentVersion, textRevision } = await getConsent(user);
  return (
    await user.api
      .put('/quote-consent')
      .send({ consentVersion, textRevision })
      .expect(200)
  ).body;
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

export async function withdrawConsent(
  user: TestUser,
  query: WithdrawalQueryDto = {},
): Promise<void> {
  await user.api.delete('/quote-requests').query(query).expect(204);
}
