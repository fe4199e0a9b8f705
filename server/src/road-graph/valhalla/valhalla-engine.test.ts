import { afterAll, describe, expect, it } from 'vitest';

import { setUpTemporaryDirectory } from '../../road-import/testing/temporary-directory';
import { MAX_PROCESS_COUNT, ValhallaEngine } from './valhalla-engine';
import {
  EngineUnavailableError,
  type ValhallaClient,
} from './valhalla-process';

const engine = new ValhallaEngine(setUpTemporaryDirectory());
afterAll(() => engine.close());

function locatePoint(client: ValhallaClient): Promise<unknown> {
  return client.request('locate', {
    locations: [{ lat: 38, lon: -121 }],
    costing: 'auto',
  });
}

/** Sends requests through `client` in a loop until the session is aborted. */
async function locateUntilAborted(client: ValhallaClient): Promise<never> {
  for (;;) await locatePoint(client);
}

describe('ValhallaEngine', () => {
  it('rejects a running session with EngineUnavailableError when its signal aborts', async () => {
    const session = engine.runSession(
      locateUntilAborted,
      AbortSignal.timeout(50),
    );

    await expect(session).rejects.toThrow(EngineUnavailableError);
  });

  it('rejects a session whose signal aborted before it started', async () => {
    const session = engine.runSession(locatePoint, AbortSignal.abort());

    await expect(session).rejects.toThrow(EngineUnavailableError);
  });

  it('completes a session while another is running and is then aborted', async () => {
    const controller = new AbortController();
    const longSession = engine.runSession(
      locateUntilAborted,
      controller.signal,
    );

    const results = await Promise.allSettled([
      longSession,
      engine.runSession(async (client) => {
        await locatePoint(client);
        controller.abort();
        return locatePoint(client);
      }),
    ]);

    expect(results.map(({ status }) => status)).toEqual([
      'rejected',
      'fulfilled',
    ]);
  });

  it('runs a queued session after the sessions of every process are aborted', async () => {
    const longSessions = Array.from({ length: MAX_PROCESS_COUNT }, () =>
      engine.runSession(locateUntilAborted, AbortSignal.timeout(50)),
    );

    const results = await Promise.allSettled([
      ...longSessions,
      engine.runSession(locatePoint),
    ]);

    expect(results.at(-1)).toMatchObject({ status: 'fulfilled' });
  });
});
