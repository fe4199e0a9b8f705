import { describe, expect, it } from 'vitest';
import { SCENARIO_ZIP_CODES } from '@dev/insurers/insurerCatalog';
import type { TestUser } from '../testing/api-client';
import { pushVerifiedTrips } from '../trip-verification/testing/verified-trips';
import {
  createQuoteBody,
  createScoredTrips,
  grantConsent,
  listQuoteRequests,
  postQuoteRequest,
  requestQuotes,
  withdrawConsent,
} from './testing/quote-requests';
import { QuoteServer } from './testing/quote-server';

const stack = new QuoteServer();

describe('a repeated request id', () => {
  it('returns the stored result and calls no insurer again', async () => {
    const user = await stack.createApplicant();
    const body = createQuoteBody();
    const first = await requestQuotes(user, body);

    expect(
      await requestQuotes(user, { ...body, id: body.id.toUpperCase() }),
    ).toEqual(first);
    expect(stack.countApplications(body.id)).toEqual([1, 1, 1]);
  });

  it('creates one request when two instances receive it concurrently', async () => {
    const user = await stack.createApplicant();
    const sameUser = await stack.reconnectUser(user);
    const body = createQuoteBody();

    await Promise.all(
      [user, sameUser, user, sameUser].map((each) => requestQuotes(each, body)),
    );

    expect(await listQuoteRequests(user)).toMatchObject([
      { id: body.id, status: 'quoted' },
    ]);
    expect(stack.countApplications(body.id)).toEqual([1, 1, 1]);
  });

  it('returns 409 with a different vehicleYear', async () => {
    const user = await stack.createApplicant();
    const { id } = await requestQuotes(user);

    await postQuoteRequest(
      user,
      createQuoteBody({ id, vehicleYear: 2020 }),
    ).expect(409);
  });
});

describe('a retry', () => {
  it('calls only the insurers whose submission failed', async () => {
    const user = await stack.createApplicant();
    const body = createQuoteBody();
    stack.setBehaviors('quote', 'decline', 'fail');
    await requestQuotes(user, body);
    stack.setBehaviors('quote', 'quote', 'quote');

    const { quotes } = await requestQuotes(user, body);

    expect(stack.countApplications(body.id)).toEqual([1, 1, 2]);
    expect(quotes).toHaveLength(2);
  });

  it('sends the original body after tripCount has changed', async () => {
    const trips = createScoredTrips(6);
    const user = await stack.createApplicant(trips.slice(1));
    const body = createQuoteBody();
    stack.setBehaviors('fail');
    await requestQuotes(user, body);
    await pushVerifiedTrips(stack.server, user, [trips[0]]);

    await requestQuotes(user, body);

    const [original, retry] = stack.insurers[0].receivedApplications.slice(-2);
    expect(JSON.stringify(retry)).toBe(JSON.stringify(original));
  });

  it('returns retry_window_closed after 24 hours', async () => {
    const user = await stack.createApplicant();
    const body = createQuoteBody();
    stack.setBehaviors('fail');
    await requestQuotes(user, body);
    await stack.server.database.query(
      "UPDATE quote_requests SET created_at = now() - interval '25 hours' WHERE id = $1",
      [body.id],
    );

    const response = await postQuoteRequest(user, body);

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'retry_window_closed' },
    });
  });

  it('supersedes an attempt whose lease has expired', async () => {
    const user = await stack.createApplicant();
    const body = createQuoteBody({ postcode: SCENARIO_ZIP_CODES.allStallOnce });
    const abandonedRequest = requestQuotes(user, body);
    await stack.waitForApplications(body.id);
    await stack.server.database.query(
      'UPDATE insurer_submissions SET lease_expires_at = now() WHERE request_id = $1',
      [body.id],
    );

    const retried = await requestQuotes(user, body);
    stack.setBehaviors('decline', 'decline', 'decline');
    await abandonedRequest;

    expect(retried.quotes).toHaveLength(3);
    expect(await listQuoteRequests(user)).toEqual([retried]);
  });
});

describe('with QUOTE_RATE_LIMIT_PER_DAY of 1', () => {
  async function createLimitedApplicant(): Promise<TestUser> {
    return stack.reconnectUser(await stack.createApplicant(), {
      QUOTE_RATE_LIMIT_PER_DAY: '1',
    });
  }

  it('rejects the second request with 429 before any side effect', async () => {
    const user = await createLimitedApplicant();
    await requestQuotes(user);
    const body = createQuoteBody({ vehicleYear: 2020 });

    const response = await postQuoteRequest(user, body);

    expect(response).toMatchObject({
      status: 429,
      body: { code: 'quote_limit_reached' },
    });
    expect(await listQuoteRequests(user)).toHaveLength(1);
    expect(stack.countApplications(body.id)).toEqual([0, 0, 0]);
  });

  it('does not count a repeated id that calls no insurer', async () => {
    const user = await createLimitedApplicant();
    const body = createQuoteBody();
    await requestQuotes(user, body);

    await postQuoteRequest(user, body).expect(200);
  });

  it("does not count another user's requests", async () => {
    await requestQuotes(await stack.createApplicant());

    await postQuoteRequest(await createLimitedApplicant()).expect(200);
  });

  it('does not reset the counter on withdrawing and granting consent', async () => {
    const user = await createLimitedApplicant();
    await requestQuotes(user);
    await withdrawConsent(user);
    await grantConsent(user);

    await postQuoteRequest(user).expect(429);
  });

  it('resets the counter on the next UTC day', async () => {
    const user = await createLimitedApplicant();
    await requestQuotes(user);
    await stack.server.database.query(
      'UPDATE insurer_call_counts SET utc_date = utc_date - 1 WHERE user_id = $1',
      [user.id],
    );

    await postQuoteRequest(user, createQuoteBody({ vehicleYear: 2020 })).expect(
      200,
    );
  });
});
