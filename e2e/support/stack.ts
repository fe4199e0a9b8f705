import { randomUUID } from 'node:crypto';

import { type APIRequestContext, expect, request } from '@playwright/test';

import type { ApiSchemas } from '@/services/api/apiTypes';
import {
  type Credentials,
  SAMPLE_DRIVERS,
  SAMPLE_PASSWORD,
  type SampleDriverName,
} from '@dev/seed/sampleDrivers';
import type { Mail } from '@dev/stack/startMailSink';
import type { TestStackUrls } from '@dev/stack/testStack';

export function getStackUrls(): TestStackUrls {
  return JSON.parse(process.env.E2E_STACK_URLS ?? '{}');
}

/** Returns `Credentials` with a unique, unregistered `email`. */
export function createCredentials(): Credentials {
  return {
    email: `driver.${randomUUID().slice(0, 8)}@example.com`,
    password: SAMPLE_PASSWORD,
  };
}

/** Returns an API client authenticated with `credentials`, whose requests throw on an error status. */
export async function createApiClient(
  credentials: Credentials,
): Promise<APIRequestContext> {
  const options = { baseURL: getStackUrls().apiUrl, failOnStatusCode: true };
  const anonymousClient = await request.newContext(options);
  const { accessToken } = await (
    await anonymousClient.post('/auth/signin', { data: credentials })
  ).json();
  return request.newContext({
    ...options,
    extraHTTPHeaders: { Authorization: `Bearer ${accessToken}` },
  });
}

const VERIFICATION_TIMEOUT_MS = 60_000;

async function waitForVerification(api: APIRequestContext): Promise<void> {
  await expect
    .poll(async () => (await api.get('/quote-consent')).json(), {
      timeout: VERIFICATION_TIMEOUT_MS,
    })
    .toMatchObject({ eligibility: { pendingTripCount: 0 } });
}

/** Waits until no trip has the `verificationStatus` `pending`. */
export async function listServerTrips(
  credentials: Credentials,
): Promise<ApiSchemas['TripDto'][]> {
  const api = await createApiClient(credentials);
  await waitForVerification(api);
  const trips: ApiSchemas['TripDto'][] = [];
  let page: ApiSchemas['TripPageDto'] | undefined;
  do {
    const response = await api.get('/trips', {
      params: page?.nextCursor ? { cursor: page.nextCursor } : {},
    });
    page = (await response.json()) as ApiSchemas['TripPageDto'];
    trips.push(...page.trips);
  } while (page.hasMore);
  return trips;
}

/** Uploads a copy of each trip of `sampleDriver` to the account of `credentials`. */
export async function copySampleTrips(
  sampleDriver: SampleDriverName,
  credentials: Credentials,
): Promise<void> {
  const trips = (await listServerTrips(SAMPLE_DRIVERS[sampleDriver])).map(
    ({ verifiedScore: _verifiedScore, ...trip }) => ({
      ...trip,
      id: randomUUID(),
    }),
  );
  const api = await createApiClient(credentials);
  const { results } = await (
    await api.put('/trips', { data: { trips } })
  ).json();
  expect(results).toMatchObject(trips.map(() => ({ outcome: 'saved' })));
  await waitForVerification(api);
}

/** Creates an account on the server, with its own copy of the trips of `sampleDriver`, if given. */
export async function createAccount(
  sampleDriver?: SampleDriverName,
): Promise<Credentials> {
  const credentials = createCredentials();
  const client = await request.newContext({ baseURL: getStackUrls().apiUrl });
  await expect(
    await client.post('/auth/signup', { data: credentials }),
  ).toBeOK();
  if (sampleDriver) await copySampleTrips(sampleDriver, credentials);
  return credentials;
}

/** Resolves to the latest message that the server has sent to `email`. */
export async function waitForMail(email: string): Promise<Mail> {
  let messages: Mail[] = [];
  await expect(async () => {
    const inbox = (await (
      await fetch(getStackUrls().inboxUrl)
    ).json()) as Mail[];
    messages = inbox.filter(({ recipients }) => recipients.includes(email));
    expect(messages).not.toHaveLength(0);
  }).toPass();
  return messages[messages.length - 1];
}
