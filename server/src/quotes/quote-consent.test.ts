import { describe, expect, it } from 'vitest';
import { CONSENT_TEXT_REVISION } from '@rules/quoteConsent';
import type { TestUser } from '../testing/api-client';
import { pushTrips } from '../trips/testing/trip-requests';
import { suspendQuoteConsents } from './suspend-quote-consents';
import {
  createQuoteBody,
  createScoredTrips,
  getConsent,
  grantConsent,
  listQuoteRequests,
  postQuoteRequest,
  requestQuotes,
  withdrawConsent,
} from './testing/quote-requests';
import { QuoteServer } from './testing/quote-server';

const stack = new QuoteServer();

async function listConsentEvents(user: TestUser): Promise<unknown[]> {
  const { rows } = await stack.server.database.query(
    `SELECT action, consent_version, insurer_labels, recorded_at
     FROM quote_consent_events WHERE user_id = $1 ORDER BY id`,
    [user.id],
  );
  return rows;
}

describe('GET /quote-consent', () => {
  it('returns status none and the configured insurers for a new user', async () => {
    const consent = await getConsent(await stack.server.createUser());

    expect(consent).toMatchObject({
      status: 'none',
      grantedAt: null,
      insurers: [
        { label: 'Sample Mutual' },
        { label: 'Example Auto' },
        { label: 'Demo Direct' },
      ],
    });
  });

  it("omits each insurer's url and signingSecret", async () => {
    const { insurers } = await getConsent(await stack.server.createUser());

    expect(Object.keys(insurers[0])).toEqual(['id', 'label', 'regionCodes']);
  });

  it('returns avgScore and tripCount below MIN_SCORED_TRIP_COUNT', async () => {
    const user = await stack.createApplicant(createScoredTrips(3));

    expect((await getConsent(user)).eligibility).toEqual({
      avgScore: 28,
      tripCount: 3,
      totalDistanceKm: 30,
      removedTripCount: 0,
      pendingTripCount: 0,
    });
  });

  it("returns status none after another user's grant", async () => {
    await stack.createApplicant();

    expect((await getConsent(await stack.server.createUser())).status).toBe(
      'none',
    );
  });
});

describe('PUT /quote-consent', () => {
  it('returns 409 for an outdated consentVersion', async () => {
    const user = await stack.server.createUser();

    const response = await user.api
      .put('/quote-consent')
      .send({ consentVersion: '0-stale', textRevision: CONSENT_TEXT_REVISION });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'consent_outdated' },
    });
  });

  it.each([
    [CONSENT_TEXT_REVISION - 1, 'consent_text_outdated'],
    [CONSENT_TEXT_REVISION + 1, 'consent_text_outdated'],
    [undefined, 'validation_failed'],
  ])('rejects textRevision %s with %s', async (textRevision, expectedCode) => {
    const user = await stack.server.createUser();
    const { consentVersion } = await getConsent(user);

    const response = await user.api
      .put('/quote-consent')
      .send({ consentVersion, textRevision });

    expect(response.body.code).toBe(expectedCode);
  });

  it('returns 409 when INSURERS is empty', async () => {
    const user = await stack.reconnectUser(await stack.server.createUser(), {
      INSURERS: '[]',
    });
    const { consentVersion } = await getConsent(user);

    const response = await user.api
      .put('/quote-consent')
      .send({ consentVersion, textRevision: CONSENT_TEXT_REVISION });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'quotes_unavailable' },
    });
  });

  it('records a grant and a repeated withdrawal as two events', async () => {
    const user = await stack.server.createUser();

    const { consentVersion } = await grantConsent(user);
    await withdrawConsent(user);
    await withdrawConsent(user);

    const common = {
      consent_version: consentVersion,
      recorded_at: expect.any(Date),
    };
    expect(await listConsentEvents(user)).toEqual([
      {
        ...common,
        action: 'granted',
        insurer_labels: ['Sample Mutual', 'Example Auto', 'Demo Direct'],
      },
      { ...common, action: 'withdrawn', insurer_labels: [] },
    ]);
  });
});

describe('without current consent', () => {
  it('returns 403 for a request and calls no insurer', async () => {
    const user = await stack.server.createUser();
    await pushTrips(user.api, ...createScoredTrips());
    const body = createQuoteBody();

    const response = await postQuoteRequest(user, {
      ...body,
      quotesOptIn: true,
    });

    expect(response).toMatchObject({
      status: 403,
      body: { code: 'consent_required' },
    });
    expect(stack.countApplications(body.id)).toEqual([0, 0, 0]);
  });

  it('returns 403 for a request after a withdrawal', async () => {
    const user = await stack.createApplicant();
    await withdrawConsent(user);

    await postQuoteRequest(user).expect(403);
  });
});

describe('after suspendQuoteConsents', () => {
  async function createSuspendedApplicant(): Promise<TestUser> {
    const user = await stack.createApplicant();
    await suspendQuoteConsents(stack.server.database);
    return user;
  }

  it('returns 403 for a request', async () => {
    await postQuoteRequest(await createSuspendedApplicant()).expect(403);
  });

  it('accepts a request after a new grant', async () => {
    const user = await createSuspendedApplicant();

    await grantConsent(user);

    await postQuoteRequest(user).expect(200);
  });

  it('accepts a withdrawal', async () => {
    const user = await createSuspendedApplicant();

    await withdrawConsent(user);

    expect((await getConsent(user)).status).toBe('none');
  });
});

describe('after a change of INSURERS', () => {
  function removeFirstInsurer(user: TestUser): Promise<TestUser> {
    return stack.reconnectUser(user, {
      INSURERS: JSON.stringify(stack.insurerConfigs.slice(1)),
    });
  }

  it('returns status outdated', async () => {
    const user = await removeFirstInsurer(await stack.createApplicant());

    expect((await getConsent(user)).status).toBe('outdated');
  });

  it('returns 403 for a request', async () => {
    const user = await removeFirstInsurer(await stack.createApplicant());

    await postQuoteRequest(user).expect(403);
  });

  it('accepts a request after a new grant', async () => {
    const user = await removeFirstInsurer(await stack.createApplicant());

    await grantConsent(user);

    await postQuoteRequest(user).expect(200);
  });

  it('lists the earlier requests', async () => {
    const user = await stack.createApplicant();
    const request = await requestQuotes(user);

    expect(await listQuoteRequests(await removeFirstInsurer(user))).toEqual([
      request,
    ]);
  });

  it('keeps status granted when only signingSecret and the entry order change', async () => {
    const rotatedConfigs = stack.insurerConfigs
      .map((config) => ({
        ...config,
        signingSecret: `${config.signingSecret}-rotated`,
      }))
      .reverse();

    const user = await stack.reconnectUser(await stack.createApplicant(), {
      INSURERS: JSON.stringify(rotatedConfigs),
    });

    expect((await getConsent(user)).status).toBe('granted');
  });
});
