import { beforeEach, describe, expect, it } from 'vitest';
import type { TestUser } from '../testing/api-client';
import {
  createRecentTrip,
  pushVerifiedTrips,
} from '../trip-verification/testing/verified-trips';
import type { QuotePreviewDto } from './dto/quote-preview.dto';
import {
  createQuoteBody,
  getConsent,
  grantConsent,
  postQuoteRequest,
  requestQuotes,
  withdrawConsent,
} from './testing/quote-requests';
import { QuoteServer } from './testing/quote-server';

const stack = new QuoteServer();
let user: TestUser;
let preview: QuotePreviewDto;

async function getPreview(): Promise<QuotePreviewDto> {
  const { eligibility, insurers, optedInAt } = await getConsent(user);
  return {
    ...eligibility,
    avgScore: eligibility.avgScore!,
    optedInAt: optedInAt!,
    insurerIds: insurers.map(({ id }) => id),
  };
}

function addTrip(): Promise<void> {
  return pushVerifiedTrips(stack.server, user, [
    createRecentTrip({ hoursAgo: 100 }),
  ]);
}

beforeEach(async () => {
  user = await stack.createApplicant();
  preview = await getPreview();
});

describe('preview', () => {
  it('is accepted when it equals the current figures and insurers', async () => {
    const { id } = await requestQuotes(user, createQuoteBody({ preview }));

    expect(stack.countApplications(id)).toEqual([1, 1, 1]);
  });

  it.each([
    { avgScore: 27 },
    { tripCount: 6 },
    { totalDistanceKm: null },
    { removedTripCount: 1 },
    { insurerIds: ['sample-mutual'] },
  ])(
    'returns preview_outdated and calls no insurer for %j',
    async (changes) => {
      const body = createQuoteBody({ preview: { ...preview, ...changes } });

      const response = await postQuoteRequest(user, body);

      expect(response.body.code).toBe('preview_outdated');
      expect(stack.countApplications(body.id)).toEqual([0, 0, 0]);
    },
  );

  it('returns 403 after a withdrawal and a new grant', async () => {
    await withdrawConsent(user);
    await grantConsent(user);

    await postQuoteRequest(user, createQuoteBody({ preview })).expect(403);
  });

  it('prevents a retry when it differs from the stored figures', async () => {
    const body = createQuoteBody({ preview });
    stack.setBehaviors('fail');
    await requestQuotes(user, body);
    await addTrip();

    await requestQuotes(user, { ...body, preview: await getPreview() });

    expect(stack.countApplications(body.id)).toEqual([1, 1, 1]);
  });

  it.each([[[]], ['text'], [{ insurerIds: Array(51).fill('a') }]])(
    'returns 422 for the value %j',
    async (value) => {
      await postQuoteRequest(user, {
        ...createQuoteBody(),
        preview: value,
      }).expect(422);
    },
  );
});

describe('a new id with an unchanged form', () => {
  it('returns the existing request', async () => {
    const first = await requestQuotes(user);

    expect(await requestQuotes(user)).toEqual(first);
  });

  it('returns the existing request that matches preview after a new trip', async () => {
    const first = await requestQuotes(user);
    await addTrip();

    expect(await requestQuotes(user, createQuoteBody({ preview }))).toEqual(
      first,
    );
  });

  it('creates a request with the new figures after a new trip', async () => {
    await requestQuotes(user);
    await addTrip();

    expect((await requestQuotes(user)).tripCount).toBe(6);
  });

  it('creates a request after the existing quotes have expired', async () => {
    const first = await requestQuotes(user);
    await stack.server.database.query(
      `WITH aged AS (UPDATE quote_requests SET created_at = now() - interval '31 days' WHERE id = $1)
       UPDATE quotes SET expires_at = current_date - 2 WHERE request_id = $1`,
      [first.id],
    );

    expect((await requestQuotes(user)).id).not.toBe(first.id);
  });
});
