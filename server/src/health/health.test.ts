import { expect, it } from 'vitest';
import { setUpTestServer } from '../testing/test-server';
import { HealthModule } from './health.module';

const server = setUpTestServer([HealthModule]);

it('reports ok without a token', async () => {
  const response = await server.api.get('/health').expect(200);

  expect(response.body).toEqual({ status: 'ok' });
});

it('sends security headers', async () => {
  const response = await server.api.get('/health');

  expect(response.headers['x-content-type-options']).toBe('nosniff');
});
