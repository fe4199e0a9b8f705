import { createHmac } from 'node:crypto';

import { Injectable, Logger } from '@nestjs/common';

import {
  InsurerResponseError,
  type Currency,
  type InsurerDecision,
  type QuoteApplication,
} from './insurer-contract';
import { parseInsurerDecision } from './parse-insurer-decision';
import type { Insurer } from './parse-insurers';

export const MAX_RESPONSE_BYTES = 16 * 1024;

export type InsurerOutcome = InsurerDecision | { status: 'failed' };

/**
 * `InsurerClient` is the HTTP client for the contract in docs/insurers.md. `requestQuote` and
 * `sendErasureNotice` log errors and never reject.
 */
@Injectable()
export class InsurerClient {
  private readonly logger = new Logger(InsurerClient.name);

  async requestQuote(
    insurer: Insurer,
    application: QuoteApplication,
    currency: Currency,
    signal: AbortSignal,
  ): Promise<InsurerOutcome> {
    try {
      const response = await postSigned(insurer, 'quotes', application, signal);
      return parseInsurerDecision(
        await readLimitedText(response, signal),
        currency,
      );
    } catch (error) {
      this.logFailure('Quote request', insurer, error);
      return { status: 'failed' };
    }
  }

  /** Resolves to true when `insurer` responds with a 2xx status. */
  async sendErasureNotice(
    insurer: Insurer,
    requestId: string,
    signal: AbortSignal,
  ): Promise<boolean> {
    try {
      const response = await postSigned(
        insurer,
        'erasures',
        { requestId },
        signal,
      );
      await response.body?.cancel();
      return true;
    } catch (error) {
      this.logFailure('Erasure notice', insurer, error);
      return false;
    }
  }

  private logFailure(
    operation: string,
    insurer: Insurer,
    error: unknown,
  ): void {
    // `fetch` reports every network error as "fetch failed", with the reason in `cause`.
    const reason = error instanceof Error ? (error.cause ?? error) : error;
    this.logger.warn(
      `${operation} to insurer ${insurer.id} failed: ${String(reason)}`,
    );
  }
}

async function postSigned(
  insurer: Insurer,
  endpoint: 'quotes' | 'erasures',
  message: { requestId: string },
  signal: AbortSignal,
): Promise<Response> {
  const url = new URL(`${insurer.url.replace(/\/+$/, '')}/${endpoint}`);
  const body = JSON.stringify(message);
  const timestampS = Math.floor(Date.now() / 1000);
  const digest = createHmac('sha256', insurer.signingSecret)
    .update(`${timestampS}.${url.pathname}.${body}`)
    .digest('hex');

  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'Idempotency-Key': `${endpoint}:${message.requestId}`,
      'Fairmile-Timestamp': String(timestampS),
      'Fairmile-Signature': `v1=${digest}`,
    },
    body,
    // Following a redirect would send `body` to a host that the consent does not cover.
    redirect: 'error',
    signal,
  });
  if (!response.ok) {
    await response.body?.cancel();
    throw new InsurerResponseError(
      `HTTP status must be 2xx, received ${response.status}`,
    );
  }
  return response;
}

/** Aborts when the decompressed body exceeds `MAX_RESPONSE_BYTES` or `signal` fires. */
async function readLimitedText(
  response: Response,
  signal: AbortSignal,
): Promise<string> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const sink = new WritableStream<Uint8Array>({
    write(chunk) {
      byteCount += chunk.byteLength;
      if (byteCount > MAX_RESPONSE_BYTES) {
        throw new InsurerResponseError(
          `body must be at most ${MAX_RESPONSE_BYTES} bytes`,
        );
      }
      chunks.push(chunk);
    },
  });
  await response.body?.pipeTo(sink, { signal });
  return Buffer.concat(chunks).toString('utf8');
}
