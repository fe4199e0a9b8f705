import { expect, it } from 'vitest';
import { setUpTestServer } from '../testing/test-server';

const server = setUpTestServer();

it('returns status ok without a token', async () => {
  const response = await server.api.get('/health').expect(200);

  expect(response.body).toEqual({ status: 'ok' });
});

it('sends security headers', async () => {
  const response = await server.api.get('/health');

  expect(response.headers['x-content-type-options']).toBe('nosniff');
});
