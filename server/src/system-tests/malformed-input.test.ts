import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { MAX_BODY_BYTES } from '@rules/limits';
import { type PopulatedUser, setUpFullServer } from './testing/full-server';
import { SAMPLE_REQUESTS, sendRequest } from './testing/sample-requests';

const SEED = 7;
const RUNS_PER_ROUTE = 60;
const RESPONSE_TIMEOUT_MS = 20_000;
const DEEP_NESTING = '['.repeat(20_000) + ']'.repeat(20_000);

const MALFORMED_VALUES = fc.oneof(
  fc.constantFrom<unknown>(
    ...[
      undefined,
      null,
      true,
      [],
      [[]],
      [null],
      {},
      { toString: null },
      { constructor: 'x' },
      { length: 1 },
    ],
    ...[0, 90, -180, -1, 0.5, 2 ** 31, 2 ** 63, 1e308, 5e-324],
    ...[
      '',
      ' ',
      '\0',
      'a\0b',
      "'; --",
      '%',
      '\\',
      ':*&|!(',
      '9'.repeat(30),
      'x'.repeat(3000),
    ],
    ...['0000-00-00', '2026-02-31T25:00:00Z', '9999-12-31T23:59:59-23:59'],
  ),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

const MALFORMED_BODIES = [
  '',
  '{',
  'null',
  '[]',
  '"text"',
  '{"__proto__":{"id":1}}',
  '{"email":"\\ud800","label":1e999}',
  `{"origin":${DEEP_NESTING}}`,
];

const { server, createPopulatedUser, importTown } = setUpFullServer();

beforeAll(importTown);

function listPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

function replaceAtPath<Value>(
  value: Value,
  [key, ...rest]: string[],
  replacement: unknown,
): Value {
  const copy = structuredClone(value) as Record<string, unknown>;
  copy[key] =
    rest.length > 0 ? replaceAtPath(copy[key], rest, replacement) : replacement;
  return copy as Value;
}

it.each([
  ['GET /places', 'places'],
  ['POST /routes', 'routes'],
])('%s returns results for its sample request', async (route, key) => {
  const user = await createPopulatedUser();
  const request = await SAMPLE_REQUESTS[route](user, user);

  const response = await sendRequest(user.api, route, request).expect(200);

  expect(response.body[key]).not.toHaveLength(0);
});

describe.each(Object.entries(SAMPLE_REQUESTS))('%s', (route, createRequest) => {
  let user: PopulatedUser;

  beforeAll(async () => {
    user = await createPopulatedUser();
  });

  it('returns a status below 500 for any field value', async () => {
    const request = {
      query: { unknown: '' },
      ...(await createRequest(user, user)),
    };
    const fieldPaths = listPaths(request).filter((path) => path.length > 1);

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...fieldPaths),
        MALFORMED_VALUES,
        async (path, value) => {
          const response = await sendRequest(
            user.api,
            route,
            replaceAtPath(request, path, value),
          ).timeout(RESPONSE_TIMEOUT_MS);
          expect(response.status).toBeLessThan(500);
        },
      ),
      {
        seed: SEED,
        numRuns: Math.min(RUNS_PER_ROUTE, 10 * fieldPaths.length),
        endOnFailure: true,
      },
    );
  });

  it('returns a status below 500 for a malformed body', async () => {
    for (const body of MALFORMED_BODIES) {
      const response = await sendRequest(user.api, route, {})
        .type('json')
        .send(body)
        .timeout(RESPONSE_TIMEOUT_MS);

      expect(response.status, body.slice(0, 40)).toBeLessThan(500);
    }
  });
});

it.each([
  [400, 'malformed_request', { 'Content-Encoding': 'gzip' }, '{}'],
  [413, 'body_too_large', {}, `{"email":"${'x'.repeat(MAX_BODY_BYTES)}"}`],
  [415, 'unsupported_encoding', { 'Content-Encoding': 'unknown' }, '{}'],
  [
    415,
    'unsupported_encoding',
    { 'Content-Type': 'application/json; charset=utf-16' },
    '{}',
  ],
  [422, 'validation_failed', { 'Content-Type': 'text/plain' }, 'text'],
])(
  'returns %i %s for an unparsable body',
  async (expectedStatus, expectedCode, headers, body) => {
    const response = await server.api
      .post('/auth/signin')
      .type('json')
      .set(headers)
      .send(body);

    expect([response.status, response.body.code]).toEqual([
      expectedStatus,
      expectedCode,
    ]);
  },
);

it.each(['/missing', '/%E0%A4%A'])(
  'returns the error format for the path %s',
  async (path) => {
    const response = await server.api.get(path);

    expect(response.status).toBeLessThan(500);
    expect(Object.keys(response.body)).toEqual(['code', 'message']);
  },
);
