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

describe('insurer application', () => {
  it('contains only requestId, the normalized form fields and the verified figures', async () => {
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
        totalDistanceKm: 50,
        removedTripCount: 0,
      });
    }
  });

  it('ignores the client-supplied score in the trips and the request body', async () => {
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

  it('has the previous avgScore while the trips await verification against a new dataset', async () => {
    const user = await stack.createApplicant();
    await seedDataset(stack.server.database, { eRef: 2 });
    onTestFinished(() => seedDataset(stack.server.database));

    expect((await requestQuotes(user)).avgScore).toBe(28);
  });

  it('is not sent to an insurer whose regions exclude the postcode', async () => {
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
  it('returns decimal premiums in ascending order', async () => {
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
  ])('returns quotes for postcode %s in %s', async (postcode, currency) => {
    const user = await stack.createApplicant();

    const { quotes } = await requestQuotes(user, createQuoteBody({ postcode }));

    expect(quotes).toMatchObject([{ currency }, { currency }, { currency }]);
  });

  it('returns the optional offer fields of each insurer', async () => {
    const { quotes } = await requestQuotes(await stack.createApplicant());

    expect(quotes).toMatchObject([
      {
        coverLevel: 'comprehensive',
        excess: '500.00',
        annualPremium: expect.any(String),
      },
      { coverLevel: 'thirdPartyFireTheft', phoneNumber: '+16145550142' },
      { coverLevel: null, excess: null, annualPremium: null, reference: null },
    ]);
  });

  it('returns one quote when the other insurers return 503 and a malformed body', async () => {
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

  it('returns the remaining quotes when one insurer times out', async () => {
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
  ] as const)(
    'maps the insurer behaviors %j to status %s',
    async (behaviors, status) => {
      stack.setBehaviors(...behaviors);

      expect(await requestQuotes(await stack.createApplicant())).toMatchObject({
        status,
        quotes: [],
      });
    },
  );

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

describe('rejected requests', () => {
  it('returns too_few_trips for 4 scored trips', async () => {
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
    'returns region_not_served for postcode %s',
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
  ])('returns a field error for %s with the value %j', async (field, value) => {
    const user = await stack.server.createUser();

    const response = await postQuoteRequest(user, {
      ...createQuoteBody(),
      [field]: value,
    });

    expect(response.status).toBe(422);
    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });

  it.each([
    [60, 200],
    [-420, 422],
  ])(
    'on the 17th birthday at UTC+1, utcOffsetMinutes %d returns %d',
    async (utcOffsetMinutes, expectedStatus) => {
      const user = await stack.createApplicant();
      vi.setSystemTime('2025-06-14T23:30:00Z');
      onTestFinished(() => void vi.useRealTimers());

      await postQuoteRequest(
        user,
        createQuoteBody({ birthDate: '2008-06-15', utcOffsetMinutes }),
      ).expect(expectedStatus);
    },
  );
});

describe('authorization', () => {
  it.each([
    ['get', '/quote-consent'],
    ['put', '/quote-consent'],
    ['get', '/quote-requests'],
    ['post', '/quote-requests'],
    ['delete', '/quote-requests'],
  ] as const)('returns 401 for %s %s without a token', async (method, path) => {
    await stack.server.api[method](path).expect(401);
  });

  it("lists none of another user's requests", async () => {
    await requestQuotes(await stack.createApplicant());

    expect(await listQuoteRequests(await stack.createApplicant())).toEqual([]);
  });

  it("returns 409 for the id of another user's request", async () => {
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

  it("retains another user's requests after a withdrawal", async () => {
    const user = await stack.createApplicant();
    const request = await requestQuotes(user);

    await withdrawConsent(await stack.createApplicant());

    expect(await listQuoteRequests(user)).toEqual([request]);
  });
});
