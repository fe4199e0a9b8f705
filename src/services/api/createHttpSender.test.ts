import { AxiosError } from 'axios';

import { FakeClock } from '@dev/fakes/FakeClock';
import { createResponse } from '@dev/memoryServer/responses';

import { createHttpSender } from './createHttpSender';

/** Emulates Android: `config.timeout` covers the whole request, and its expiry is reported as `ERR_NETWORK`. */
function createAndroidSender(requestDurationMs: number) {
  const clock = new FakeClock(0);
  return createHttpSender('https://api.example.com', clock, async (config) => {
    await clock.advanceBy(Math.min(requestDurationMs, config.timeout));
    if (requestDurationMs > config.timeout) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return {
      data: { results: [] },
      status: 200,
      statusText: 'OK',
      headers: {},
      config,
    };
  });
}

it('reports a network error at the 10 s deadline as a timeout', async () => {
  const sendRequest = createAndroidSender(11_000);

  await expect(sendRequest({ url: '/trips' })).rejects.toMatchObject({
    code: 'timeout',
  });
});

it('extends the timeout of a 500 kB upload beyond 30 s', async () => {
  const sendRequest = createAndroidSender(30_000);
  const data = { track: 'x'.repeat(500_000) };

  await expect(
    sendRequest({ method: 'put', url: '/trips', data }),
  ).resolves.toEqual({ results: [] });
});

describe('a 200 response', () => {
  function sendWithResponse(method, url, data) {
    const sendRequest = createHttpSender(
      'https://api.example.com',
      new FakeClock(0),
      async (config) => createResponse(config, 200, data),
    );
    return sendRequest({ method, url });
  }

  it.each([
    ['HTML', 'get', '/regions', '<html>Sign in to Wi-Fi</html>'],
    ['HTML in place of an empty body', 'delete', '/account', '<html></html>'],
    ['an empty body', 'get', '/trips', undefined],
    ['a missing field', 'post', '/auth/signin', { accessToken: 'a' }],
    ['null in place of an array', 'get', '/regions', { regions: null }],
    [
      'a nested value of the wrong type',
      'put',
      '/trips',
      { results: [{ id: 7, outcome: 'saved' }] },
    ],
  ])(
    'is rejected with unexpected_response for %s',
    async (_title, method, url, data) => {
      await expect(sendWithResponse(method, url, data)).rejects.toMatchObject({
        code: 'unexpected_response',
      });
    },
  );

  it('is accepted with an unknown field and an unknown enum member', async () => {
    const data = {
      results: [{ id: 'a', outcome: 'rejected', code: 'added_later' }],
      quota: 1,
    };

    await expect(sendWithResponse('put', '/trips', data)).resolves.toEqual(
      data,
    );
  });
});
