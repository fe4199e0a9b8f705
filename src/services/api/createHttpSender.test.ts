import { AxiosError } from 'axios';

import { FakeClock } from '@dev/fakes/FakeClock';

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
      data: 'saved',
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
  ).resolves.toBe('saved');
});
