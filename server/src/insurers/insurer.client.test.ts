import { createHmac } from 'node:crypto';
import type { IncomingMessage, RequestListener } from 'node:http';
import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { Logger } from '@nestjs/common';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { startLoopbackServer } from '@dev/insurers/startLoopbackServer';
import {
  InsurerClient,
  MAX_RESPONSE_BYTES,
  type InsurerOutcome,
} from './insurer.client';
import { createInsurer, createOfferJson } from './testing/insurer-builders';

const APPLICATION = {
  requestId: '7c9e6679-7425-40de-944b-e07fc1f90ae7',
  postcode: '43215',
  vehicleYear: 2019,
  vehicleMake: 'Škoda',
  vehicleModel: 'Fabia',
  birthDate: '1991-04-18',
  avgScore: 31,
  tripCount: 18,
};

let warnings: string[];

beforeEach(() => {
  warnings = [];
  Logger.overrideLogger({
    log: () => {},
    error: () => {},
    warn: (message: string) => warnings.push(message),
  });
});

async function startServer(listener: RequestListener): Promise<string> {
  const server = await startLoopbackServer(listener);
  onTestFinished(server.stop);
  return server.url;
}

function requestQuote(
  url: string,
  signal = new AbortController().signal,
): Promise<InsurerOutcome> {
  return new InsurerClient().requestQuote(
    createInsurer({ url }),
    APPLICATION,
    'USD',
    signal,
  );
}

async function captureRequest(
  basePath: string,
): Promise<{ request: IncomingMessage; body: string }> {
  const captured: { request: IncomingMessage; body: string }[] = [];
  const url = await startServer(async (request, response) => {
    captured.push({ request, body: await text(request) });
    response.end(createOfferJson());
  });
  await requestQuote(url + basePath);
  return captured[0];
}

describe('InsurerClient.requestQuote', () => {
  it('signs the timestamp, the full path and the body', async () => {
    const { request, body } = await captureRequest('/partner/');

    const expectedDigest = createHmac('sha256', createInsurer().signingSecret)
      .update(
        `${request.headers['fairmile-timestamp']}./partner/quotes.${body}`,
      )
      .digest('hex');
    expect(request.headers['fairmile-signature']).toBe(`v1=${expectedDigest}`);
  });

  it('derives the idempotency key from the request id', async () => {
    const { request } = await captureRequest('');

    expect(request.headers['idempotency-key']).toBe(
      `quotes:${APPLICATION.requestId}`,
    );
  });

  it('does not follow a redirect', async () => {
    let redirectedCount = 0;
    const targetUrl = await startServer((_request, response) => {
      redirectedCount++;
      response.end(createOfferJson());
    });
    const url = await startServer((_request, response) =>
      response.writeHead(307, { Location: targetUrl }).end(),
    );

    expect(await requestQuote(url)).toEqual({ status: 'failed' });
    expect(redirectedCount).toBe(0);
  });

  it('accepts a body of exactly MAX_RESPONSE_BYTES', async () => {
    const url = await startServer((_request, response) =>
      response.end(createOfferJson().padEnd(MAX_RESPONSE_BYTES)),
    );

    expect(await requestQuote(url)).toMatchObject({ status: 'quoted' });
  });

  it('aborts an unterminated body that exceeds MAX_RESPONSE_BYTES', async () => {
    const url = await startServer((_request, response) =>
      response.write(createOfferJson().padEnd(MAX_RESPONSE_BYTES + 1)),
    );

    expect(await requestQuote(url)).toEqual({ status: 'failed' });
  });

  it('applies MAX_RESPONSE_BYTES after decompression', async () => {
    const url = await startServer((_request, response) =>
      response
        .writeHead(200, { 'Content-Encoding': 'gzip' })
        .end(gzipSync(createOfferJson().padEnd(MAX_RESPONSE_BYTES * 100))),
    );

    expect(await requestQuote(url)).toEqual({ status: 'failed' });
  });

  it('returns failed when the signal aborts an unterminated body', async () => {
    const url = await startServer((_request, response) => response.write('{'));

    expect(await requestQuote(url, AbortSignal.timeout(200))).toEqual({
      status: 'failed',
    });
  });

  it('returns failed for status 500 with a valid offer body', async () => {
    const url = await startServer((_request, response) =>
      response.writeHead(500).end(createOfferJson()),
    );

    expect(await requestQuote(url)).toEqual({ status: 'failed' });
  });

  it('logs the error without the response body', async () => {
    const url = await startServer((_request, response) =>
      response.end(`bad ${APPLICATION.birthDate}`),
    );

    await requestQuote(url);

    expect(warnings).toEqual([
      'Quote request to insurer sample-mutual failed: Error: body must be JSON',
    ]);
  });
});
