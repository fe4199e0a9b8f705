import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { seedDataset } from '../trips/testing/seed-dataset';
import { createAnalysis } from '../trips/testing/trip-builders';
import {
  createQuoteBody,
  createScoredTrips,
  listQuoteRequests,
  postQuoteRequest,
  requestQuotes,
  withdrawConsent,
} from './testing/quote-requests';
import { QuoteServer } from './testing/quote-server';

const stack = new QuoteServer();

describe('what an insurer receives', () => {
  it('is exactly the request id, the form in canonical spelling, avgScore and tripCount', async () => {
    const body = createQuoteBody({
      postcode: 'w1k7da',
      vehicleMake: ' Land  Rover ',
      utcOffsetMinutes: 60,
    });

    await requestQuotes(await stack.createApplicant(), {
      ...body,
      email: 'a@example.com',
    });

    for (const { receivedApplications } of stack.insurers) {
      expect(receivedApplications.at(-1)).toStrictEqual({
        requestId: body.id,
        postcode: 'W1K 7DA',
        vehicleYear: 2019,
        vehicleMake: 'Land Rover',
        vehicleModel: 'Corolla',
        birthDate: '1991-04-18',
        avgScore: 28,
        tripCount: 5,
      });
    }
  });

  it('ignores a forged score, in the trips and in the request', async () => {
    const forgedTrips = createScoredTrips(5, {
      analysis: createAnalysis({ score: 1 }),
    });
    const user = await stack.createApplicant(forgedTrips);

    await requestQuotes(user, {
      ...createQuoteBody(),
      avgScore: 1,
      tripCount: 900,
    });

    expect(stack.insurers[0].receivedApplications.at(-1)).toMatchObject({
      avgScore: 28,
      tripCount: 5,
    });
  });

  it('is nothing while some scores come from a replaced dataset', async () => {
    const { database } = stack.server;
    const user = await stack.createApplicant();
    const body = createQuoteBody();
    // Discarding the new scores stands in for a history too long to verify within one request.
    await database.query(
      'CREATE RULE keep_scores AS ON UPDATE TO trips DO INSTEAD NOTHING',
    );
    onTestFinished(async () => {
      await database.query('DROP RULE keep_scores ON trips');
    });
    await seedDataset(database);

    await postQuoteRequest(user, body).expect(503);

    expect(stack.countApplications(body.id)).toEqual([0, 0, 0]);
  });

  it("is nothing when it does not quote in the postcode's region", async () => {
    const [first, ...others] = stack.insurerConfigs;
    const user = await stack.reconnectUser(await stack.createApplicant(), {
      INSURERS: JSON.stringify([{ ...first, regions: ['US-OH'] }, ...others]),
    });

    const { id } = await requestQuotes(
      user,
      createQuoteBody({ postcode: '95814' }),
    );

    expect(stack.countApplications(id)).toEqual([0, 1, 1]);
  });
});

describe('results', () => {
  it('lists exact premiums, cheapest first', async () => {
    const { status, quotes } = await requestQuotes(
      await stack.createApplicant(),
    );

    const premiums = quotes.map(({ monthlyPremium }) => monthlyPremium);
    expect(status).toBe('quoted');
    expect(premiums).toEqual(
      Array(3).fill(expect.stringMatching(/^\d+\.\d\d$/)),
    );
    expect(premiums).toEqual(
      premiums.toSorted((first, second) => +first - +second),
    );
  });

  it.each([
    ['43215', 'USD'],
    ['BS1 4DJ', 'GBP'],
  ])('prices %s in %s', async (postcode, currency) => {
    const user = await stack.createApplicant();

    const { quotes } = await requestQuotes(user, createQuoteBody({ postcode }));

    expect(quotes).toMatchObject([{ currency }, { currency }, { currency }]);
  });

  it('shows one quote beside a failing and a malformed insurer', async () => {
    stack.setBehaviors('fail', 'quote', 'malformed');

    expect(await requestQuotes(await stack.createApplicant())).toMatchObject({
      status: 'quoted',
      quotes: [{ insurerLabel: 'Example Auto' }],
      submissions: [
        { status: 'failed' },
        { status: 'quoted' },
        { status: 'failed' },
      ],
    });
  });

  it("returns the others' quotes at the deadline when the first insurer stalls", async () => {
    const user = await stack.reconnectUser(await stack.createApplicant(), {
      INSURER_TIMEOUT_MS: '3000',
    });
    stack.setBehaviors('stall');

    expect((await requestQuotes(user)).quotes).toHaveLength(2);
  });

  it.each([
    [['decline', 'decline', 'decline'], 'declined'],
    [['decline', 'fail', 'decline'], 'error'],
    [['fail', 'fail', 'malformed'], 'error'],
  ] as const)('marks %j as %s', async (behaviors, status) => {
    stack.setBehaviors(...behaviors);

    expect(await requestQuotes(await stack.createApplicant())).toMatchObject({
      status,
      quotes: [],
    });
  });

  it('lists requests newest first', async () => {
    const user = await stack.createApplicant();
    const first = await requestQuotes(user);
    const second = await requestQuotes(
      user,
      createQuoteBody({ vehicleModel: "'); DROP TABLE--" }),
    );

    expect(await listQuoteRequests(user)).toEqual([second, first]);
  });
});

describe('refusals', () => {
  it('needs five scored trips', async () => {
    const response = await postQuoteRequest(
      await stack.createApplicant(createScoredTrips(4)),
    );

    expect(response).toMatchObject({
      status: 422,
      body: {
        code: 'too_few_trips',
        message: 'At least 5 scored trips needed',
      },
    });
  });

  it.each(['BT1 5GS', 'JE2 3AB', '30301', '00901'])(
    'serves no region at %s',
    async (postcode) => {
      const user = await stack.createApplicant();

      const response = await postQuoteRequest(
        user,
        createQuoteBody({ postcode }),
      );

      expect(response).toMatchObject({
        status: 422,
        body: { code: 'region_not_served' },
      });
    },
  );

  it.each([
    ['id', 'request-1'],
    ['postcode', 'SW1A 0A['],
    ['postcode', 43215],
    ['vehicleYear', 1979],
    ['vehicleYear', new Date().getUTCFullYear() + 2],
    ['vehicleYear', '2019'],
    ['vehicleMake', '  '],
    ['vehicleModel', 'x'.repeat(41)],
    ['birthDate', '1991-02-29'],
    ['birthDate', '1900-01-01'],
    ['birthDate', null],
    ['utcOffsetMinutes', 1e300],
  ])('names %s when its value is %j', async (field, value) => {
    const user = await stack.server.createUser();

    const response = await postQuoteRequest(user, {
      ...createQuoteBody(),
      [field]: value,
    });

    expect(response.status).toBe(422);
    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });

  it("judges age on the applicant's own date", async () => {
    const user = await stack.createApplicant();
    const birthDate = '2008-06-15';
    vi.setSystemTime('2025-06-14T23:30:00Z');
    onTestFinished(() => void vi.useRealTimers());

    await postQuoteRequest(
      user,
      createQuoteBody({ birthDate, utcOffsetMinutes: 60 }),
    ).expect(200);
    await postQuoteRequest(
      user,
      createQuoteBody({ birthDate, utcOffsetMinutes: -420 }),
    ).expect(422);
  });
});

describe('access', () => {
  it.each([
    ['get', '/quote-consent'],
    ['put', '/quote-consent'],
    ['get', '/quote-requests'],
    ['post', '/quote-requests'],
    ['delete', '/quote-requests'],
  ] as const)('refuses %s %s without a token', async (method, path) => {
    await stack.server.api[method](path).expect(401);
  });

  it("lists none of another user's requests", async () => {
    await requestQuotes(await stack.createApplicant());

    expect(await listQuoteRequests(await stack.createApplicant())).toEqual([]);
  });

  it("does not return another user's request to whoever repeats its id", async () => {
    const body = createQuoteBody();
    await requestQuotes(await stack.createApplicant(), body);

    const response = await postQuoteRequest(
      await stack.createApplicant(),
      body,
    );

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'request_id_conflict' },
    });
  });

  it("leaves another user's requests at withdrawal", async () => {
    const user = await stack.createApplicant();
    const request = await requestQuotes(user);

    await withdrawConsent(await stack.createApplicant());

    expect(await listQuoteRequests(user)).toEqual([request]);
  });
});
