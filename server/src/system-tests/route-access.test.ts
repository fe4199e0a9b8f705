import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { beforeAll, expect, it } from 'vitest';
import { MAX_SYNC_BODY_BYTES } from '@rules/limits';
import { type PopulatedUser, setUpFullServer } from './testing/full-server';
import {
  PROTECTED_REQUESTS,
  PUBLIC_REQUESTS,
  SAMPLE_REQUESTS,
  sendRequest,
} from './testing/sample-requests';
import { readUserRows } from './testing/user-rows';

const { server, createPopulatedUser } = setUpFullServer();
let owner: PopulatedUser;

beforeAll(async () => {
  owner = await createPopulatedUser();
});

it('has a sample request for every route', () => {
  const { paths } = SwaggerModule.createDocument(
    server.app,
    new DocumentBuilder().build(),
  );

  const routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );

  expect(Object.keys(SAMPLE_REQUESTS).sort()).toEqual(routes.sort());
});

it.each(Object.entries(PROTECTED_REQUESTS))(
  '%s rejects a request without a token',
  async (route, createRequest) => {
    const response = await sendRequest(
      server.api,
      route,
      await createRequest(owner, owner),
    );

    expect([response.status, response.body.code]).toEqual([
      401,
      'unauthorized',
    ]);
  },
);

it.each(Object.entries(PUBLIC_REQUESTS))(
  '%s accepts a request without a token',
  async (route, createRequest) => {
    const caller = await server.createUser();

    const response = await sendRequest(
      server.api,
      route,
      await createRequest(caller, owner),
    );

    expect(response.status).toBeLessThan(500);
    expect(response.body.code).not.toBe('unauthorized');
  },
);

it.each(Object.entries(SAMPLE_REQUESTS))(
  "%s isolates the owner's records from another user's token",
  async (route, createRequest) => {
    const caller = await createPopulatedUser();
    const request = await createRequest(caller, owner);
    const expectedRows = await readUserRows(server.database, owner.id);

    const response = await sendRequest(caller.api, route, request);

    const identifiers = [
      owner.id,
      owner.email,
      owner.tripId,
      owner.planId,
      owner.quoteRequestId,
    ];
    const unsentIdentifiers = identifiers.filter(
      (value) => !JSON.stringify(request.body ?? {}).includes(value),
    );
    expect(response.status).toBeLessThan(500);
    expect(
      unsentIdentifiers.filter((value) => response.text.includes(value)),
    ).toEqual([]);
    expect(await readUserRows(server.database, owner.id)).toEqual(expectedRows);
  },
);

it('sends Cache-Control: no-store with personal data', async () => {
  await owner.api.get('/trips').expect('Cache-Control', 'no-store');
});

it.each(['/trips', '/planned-routes'])(
  'PUT %s checks the token before it parses a large body',
  async (path) => {
    const unparsableBody = '{'.repeat(MAX_SYNC_BODY_BYTES);

    await server.api
      .put(path)
      .auth('expired', { type: 'bearer' })
      .set('Connection', 'close')
      .type('json')
      .send(unparsableBody)
      .expect(401);
  },
);
