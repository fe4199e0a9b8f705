import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import { CONSENT_TEXT_REVISION } from '@rules/quoteConsent';
import { TOWN_JUNCTIONS } from '../../crash-import/testing/grid-town';
import { createPlannedRoute } from '../../planned-routes/testing/planned-route-builders';
import {
  createQuoteBody,
  getConsent,
} from '../../quotes/testing/quote-requests';
import type { ApiClient, TestUser } from '../../testing/api-client';
import {
  createAnalysis,
  createTripUpload,
} from '../../trips/testing/trip-builders';
import type { PopulatedUser } from './full-server';

interface SampleRequest {
  query?: object;
  body?: object;
}

/** Builds a well-formed request from `caller` that references the record ids of `owner`. */
type RequestFactory = (
  caller: TestUser,
  owner: PopulatedUser,
) => SampleRequest | Promise<SampleRequest>;

const FUTURE_TIME = '2999-01-01T00:00:00Z';

const createEmptyRequest: RequestFactory = () => ({});

export const PUBLIC_REQUESTS: Record<string, RequestFactory> = {
  'GET /health': createEmptyRequest,
  'GET /privacy': createEmptyRequest,
  'GET /delete-account': createEmptyRequest,
  'POST /delete-account': ({ password }, { email }) => ({
    body: { email, password, code: null, intent: null },
  }),
  'POST /auth/signup': ({ password }, { email }) => ({
    body: { email, password },
  }),
  'POST /auth/signin': ({ password }, { email }) => ({
    body: { email, password },
  }),
  'POST /auth/refresh': ({ refreshToken }) => ({ body: { refreshToken } }),
  'POST /auth/signout': ({ refreshToken }) => ({ body: { refreshToken } }),
  'POST /auth/password-reset': ({ email }) => ({ body: { email } }),
  'POST /auth/password-reset/confirm': ({ email, password }) => ({
    body: { email, password, code: '12345678' },
  }),
};

export const PROTECTED_REQUESTS: Record<string, RequestFactory> = {
  'GET /profile': (_caller, { id }) => ({ query: { userId: id } }),
  'PATCH /profile': (_caller, { id }) => ({
    body: {
      id,
      updatedAt: FUTURE_TIME,
      trackingMode: 'high',
      autoDetect: false,
      homeRegion: 'GB',
    },
  }),
  'GET /export': (_caller, { id }) => ({ query: { userId: id } }),
  'DELETE /account': (_caller, { password }) => ({ body: { password } }),
  'GET /regions': createEmptyRequest,
  'GET /hotspots': () => ({ query: { region: 'US-CA', cursor: undefined } }),
  'GET /places': () => ({ query: { query: 'avenue', ...TOWN_JUNCTIONS[0] } }),
  'POST /places/search': () => ({
    body: { query: 'avenue', ...TOWN_JUNCTIONS[0] },
  }),
  'POST /area-names': () => ({ body: { positions: [TOWN_JUNCTIONS[0]] } }),
  'POST /places/nearest': () => ({ body: TOWN_JUNCTIONS[0] }),
  'POST /routes': () => ({
    body: { origin: TOWN_JUNCTIONS[0], destination: TOWN_JUNCTIONS.at(-1) },
  }),
  'GET /trips': () => ({ query: { cursor: '0' } }),
  'PUT /trips': (_caller, { id: userId, tripId }) => ({
    body: {
      trips: [
        {
          ...createTripUpload({
            id: tripId,
            label: 'Renamed',
            updatedAt: FUTURE_TIME,
            track: null,
          }),
          userId,
        },
        createTripUpload({ id: tripId, analysis: createAnalysis() }),
      ],
    },
  }),
  'DELETE /trips': (_caller, { tripId }) => ({ body: { ids: [tripId] } }),
  'GET /planned-routes': () => ({ query: { cursor: '0' } }),
  'PUT /planned-routes': (_caller, { planId }) => ({
    body: {
      plannedRoutes: [
        createPlannedRoute({ id: planId, destLabel: randomUUID() }),
      ],
    },
  }),
  'DELETE /planned-routes': (_caller, { planId }) => ({
    body: { ids: [planId] },
  }),
  'GET /quote-consent': createEmptyRequest,
  'PUT /quote-consent': async (caller) => ({
    body: {
      consentVersion: (await getConsent(caller)).consentVersion,
      textRevision: CONSENT_TEXT_REVISION,
    },
  }),
  'GET /quote-requests': createEmptyRequest,
  'POST /quote-requests': (_caller, { quoteRequestId }) => ({
    body: createQuoteBody({ id: quoteRequestId, utcOffsetMinutes: 0 }),
  }),
  'DELETE /quote-requests': createEmptyRequest,
};

export const SAMPLE_REQUESTS = { ...PUBLIC_REQUESTS, ...PROTECTED_REQUESTS };

/** `route` is a key of `SAMPLE_REQUESTS`. */
export function sendRequest(
  api: ApiClient,
  route: string,
  { query = {}, body }: SampleRequest,
): Test {
  const [method, path] = route.split(' ');
  return api[method.toLowerCase() as 'get'](path).query(query).send(body);
}
