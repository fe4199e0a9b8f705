import { randomUUID } from 'node:crypto';
import { expect, it, onTestFinished } from 'vitest';
import {
  createQuoteBody,
  requestQuotes,
} from '../quotes/testing/quote-requests';
import { QuoteServer, WAIT_TIMEOUT_MS } from '../quotes/testing/quote-server';
import { createApiClient } from '../testing/api-client';
import { runCli } from '../testing/cli-process';
import { startServerProcess } from '../testing/server-process';

const stack = new QuoteServer();

function eraseSubmissions(...submissionIds: string[]) {
  return runCli({ DATABASE_URL: stack.server.databaseUrl }, [
    'erase-lost-submissions',
    ...submissionIds,
  ]);
}

it('logs the submissionId of each insurer call at level warn', async () => {
  const user = await stack.createApplicant();
  const { url, getOutput, stop } = await startServerProcess({
    DATABASE_URL: stack.server.databaseUrl,
    INSURERS: JSON.stringify(stack.insurerConfigs),
  });
  onTestFinished(() => stop());
  const body = createQuoteBody();

  await requestQuotes(
    { ...user, api: createApiClient(url, user.accessToken) },
    body,
  );

  await expect
    .poll(() => getOutput().match(/(?<="level":40.*"submissionId":")[^"]*/g))
    .toEqual(stack.insurerConfigs.map(({ id }) => `${body.id}/${id}`));
});

it('sends an erasure notice to the insurer of a submission that the database lacks', async () => {
  const requestId = randomUUID();
  const submissionId = `${requestId}/${stack.insurerConfigs[1].id}`;

  await eraseSubmissions(submissionId, submissionId);

  await expect
    .poll(() => stack.countErasures(requestId), { timeout: WAIT_TIMEOUT_MS })
    .toEqual([0, 1, 0]);
});

it('queues no notice for a stored submission', async () => {
  const { id } = await requestQuotes(await stack.createApplicant());

  const { stdout } = await eraseSubmissions(
    `${id}/${stack.insurerConfigs[0].id}`,
  );

  expect(stdout).toContain('Erasure notices queued: 0.');
});

it('rejects a submission id without an insurer id', async () => {
  await expect(eraseSubmissions(randomUUID())).rejects.toMatchObject({
    stderr: expect.stringContaining('REQUEST_UUID/INSURER_ID'),
  });
});
