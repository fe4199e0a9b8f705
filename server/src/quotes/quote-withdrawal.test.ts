import { describe, expect, it, onTestFinished } from 'vitest';
import { ErasureNoticesService } from '../insurers/erasure-notices.service';
import type { TestUser } from '../testing/api-client';
import type { TestServer } from '../testing/test-server';
import {
  createQuoteBody,
  getConsent,
  grantConsent,
  listQuoteRequests,
  postQuoteRequest,
  requestQuotes,
  withdrawConsent,
} from './testing/quote-requests';
import { QuoteServer, WAIT_TIMEOUT_MS } from './testing/quote-server';

const stack = new QuoteServer();

async function countQuoteRows(user: TestUser): Promise<number> {
  const { rows } = await stack.server.database.query(
    `SELECT FROM quote_requests WHERE user_id = $1
     UNION ALL SELECT FROM insurer_submissions WHERE user_id = $1
     UNION ALL SELECT FROM quotes WHERE user_id = $1`,
    [user.id],
  );
  return rows.length;
}

async function listNotices(
  requestId: string,
): Promise<Record<string, unknown>[]> {
  const { rows } = await stack.server.database.query(
    'SELECT * FROM erasure_notices WHERE request_id = $1',
    [requestId],
  );
  return rows;
}

async function makeNoticesDue(): Promise<void> {
  await stack.server.database.query(
    'UPDATE erasure_notices SET next_attempt_at = now()',
  );
}

/** Calls `sendDueNotices` twice, because the first call may await a batch claimed before the notice was inserted. */
async function sendDueNotices(
  server: TestServer = stack.server,
): Promise<void> {
  await server.app.get(ErasureNoticesService).sendDueNotices();
  await server.app.get(ErasureNoticesService).sendDueNotices();
}

describe('withdrawal', () => {
  it('deletes every request, submission and quote', async () => {
    const user = await stack.createApplicant();
    await requestQuotes(user);

    await withdrawConsent(user);

    expect(await countQuoteRows(user)).toBe(0);
  });

  it('discards the insurer responses of an in-flight request, also after a new grant', async () => {
    const user = await stack.createApplicant();
    const body = createQuoteBody();
    stack.setBehaviors('stall');
    const response = postQuoteRequest(user, body).then();
    await stack.waitForApplications(body.id);

    await withdrawConsent(user);
    await grantConsent(user);
    stack.setBehaviors('quote');

    expect((await response).status).toBe(403);
    expect(await countQuoteRows(user)).toBe(0);
  });

  it('sends one erasure notice per application under concurrent requests', async () => {
    const user = await stack.createApplicant();
    const bodies = Array.from({ length: 12 }, (_, index) =>
      createQuoteBody({ vehicleYear: 2000 + index }),
    );

    const responses = bodies.map((body) => postQuoteRequest(user, body).then());
    await Promise.race(responses);
    await withdrawConsent(user);
    const statuses = (await Promise.all(responses)).map(({ status }) => status);
    await makeNoticesDue();
    await sendDueNotices();

    expect(
      statuses.filter((status) => status !== 200 && status !== 403),
    ).toEqual([]);
    expect(await countQuoteRows(user)).toBe(0);
    expect(bodies.map(({ id }) => stack.countErasures(id))).toEqual(
      bodies.map(({ id }) => stack.countApplications(id)),
    );
  });
});

describe('a withdrawal with an elapsedMs of one hour', () => {
  const elapsedMs = 3_600_000;

  async function createEarlierApplicant(): Promise<TestUser> {
    const user = await stack.createApplicant();
    await stack.server.database.query(
      `UPDATE quote_consents
       SET opted_in_at = now() - interval '2 hours', granted_at = now() - interval '2 hours'
       WHERE user_id = $1`,
      [user.id],
    );
    return user;
  }

  it('deletes a consent granted two hours ago', async () => {
    const user = await createEarlierApplicant();

    await withdrawConsent(user, { elapsedMs });

    expect((await getConsent(user)).status).toBe('none');
  });

  it('retains a later consent and its requests', async () => {
    const user = await stack.createApplicant();
    const request = await requestQuotes(user);

    await withdrawConsent(user, { elapsedMs });

    expect(await listQuoteRequests(user)).toEqual([request]);
  });

  it('deletes only the requests that precede a later repeated grant', async () => {
    const user = await createEarlierApplicant();
    await requestQuotes(user);
    await grantConsent(user);
    const laterRequest = await requestQuotes(
      user,
      createQuoteBody({ vehicleYear: 2020 }),
    );

    await withdrawConsent(user, { elapsedMs });

    expect(await listQuoteRequests(user)).toEqual([laterRequest]);
  });

  it('deletes a later consent that knownGrantedAt names', async () => {
    const user = await stack.createApplicant();
    const { grantedAt } = await getConsent(user);

    await withdrawConsent(user, { elapsedMs, knownGrantedAt: grantedAt! });

    expect((await getConsent(user)).status).toBe('none');
  });
});

describe('erasure notices', () => {
  it('are sent by the scheduler to every called insurer, regardless of its response', async () => {
    const user = await stack.createApplicant();
    stack.setBehaviors('quote', 'decline', 'malformed');
    const { id } = await requestQuotes(user);

    await withdrawConsent(user);

    await expect
      .poll(() => listNotices(id), { timeout: WAIT_TIMEOUT_MS })
      .toEqual([]);
    expect(stack.countErasures(id)).toEqual([1, 1, 1]);
  });

  it('are sent after an account deletion', async () => {
    const user = await stack.createApplicant();
    const { id } = await requestQuotes(user);

    await user.api
      .delete('/account')
      .send({ password: user.password })
      .expect(204);
    await sendDueNotices();

    expect(stack.countErasures(id)).toEqual([1, 1, 1]);
  });

  it('remain queued without personal data after a 503', async () => {
    const user = await stack.createApplicant();
    const { id } = await requestQuotes(user);
    stack.setBehaviors('fail');

    await withdrawConsent(user);
    await sendDueNotices();

    expect(await listNotices(id)).toEqual([
      {
        request_id: id,
        insurer_id: 'sample-mutual',
        attempt_count: 1,
        next_attempt_at: expect.any(Date),
      },
    ]);
  });

  it('are retried until acknowledged', async () => {
    const user = await stack.createApplicant();
    const { id } = await requestQuotes(user);
    stack.setBehaviors('fail');
    await withdrawConsent(user);

    for (const behavior of ['fail', 'fail', 'quote', 'quote'] as const) {
      stack.setBehaviors(behavior);
      await makeNoticesDue();
      await sendDueNotices();
    }

    expect(stack.countErasures(id)).toEqual([1, 1, 1]);
  });

  it('are not sent while the request is in flight', async () => {
    const user = await stack.createApplicant();
    const body = createQuoteBody();
    stack.setBehaviors('stall');
    const response = postQuoteRequest(user, body).then();
    onTestFinished(async () => void (await response));
    await stack.waitForApplications(body.id);

    await withdrawConsent(user);
    await sendDueNotices();

    expect(await listNotices(body.id)).toMatchObject(
      Array(3).fill({ attempt_count: 0 }),
    );
  });

  it('are sent once when two instances poll concurrently', async () => {
    const user = await stack.createApplicant();
    const secondInstance = await stack.startInstance();
    const requests = await Promise.all(
      Array.from({ length: 10 }, (_, index) =>
        requestQuotes(user, createQuoteBody({ vehicleYear: 2000 + index })),
      ),
    );

    await withdrawConsent(user);
    await Promise.all([sendDueNotices(), sendDueNotices(secondInstance)]);

    expect(requests.flatMap(({ id }) => stack.countErasures(id))).toEqual(
      Array(30).fill(1),
    );
  });
});
