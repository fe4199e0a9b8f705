import { createHmac, randomBytes } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import type { QuoteApplication } from '../../server/src/insurers/insurer-contract';
import { createOffer } from './createOffer';
import {
  findScenarioBehavior,
  type FakeInsurerProfile,
  type InsurerBehavior,
} from './insurerCatalog';

const MAX_TIMESTAMP_SKEW_S = 300;

/** Implements the insurer endpoints of docs/insurers.md; `setBehavior` injects faults. */
export class FakeInsurer {
  readonly signingSecret = randomBytes(32).toString('hex');
  /**
   * `receivedApplications` holds the body of each `POST /quotes` with a valid signature, in arrival
   * order.
   */
  readonly receivedApplications: QuoteApplication[] = [];
  /**
   * `erasedRequestIds` holds the `requestId` of each acknowledged `POST /erasures`, in arrival
   * order.
   */
  readonly erasedRequestIds: string[] = [];

  private behavior: InsurerBehavior = 'quote';
  private stalledResponses: (() => void)[] = [];

  constructor(readonly profile: FakeInsurerProfile) {}

  /** `fail` and `stall` also apply to `POST /erasures`. Each call resumes `stalledResponses`. */
  setBehavior(behavior: InsurerBehavior): void {
    this.behavior = behavior;
    this.stalledResponses.splice(0).forEach((resume) => resume());
  }

  async handleRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const body = await text(request);
    if (!this.hasValidSignature(request, body)) {
      return sendJson(response, 401, { error: 'invalid signature' });
    }
    if (request.url === '/quotes') {
      return this.handleApplication(JSON.parse(body), response);
    }
    if (request.url === '/erasures') {
      return this.handleErasure(JSON.parse(body).requestId, response);
    }
    sendJson(response, 404, { error: 'unknown path' });
  }

  private hasValidSignature(request: IncomingMessage, body: string): boolean {
    const timestamp = Number(request.headers['fairmile-timestamp']);
    const expectedDigest = createHmac('sha256', this.signingSecret)
      .update(`${timestamp}.${request.url}.${body}`)
      .digest('hex');
    return (
      Math.abs(Date.now() / 1000 - timestamp) <= MAX_TIMESTAMP_SKEW_S &&
      request.headers['fairmile-signature'] === `v1=${expectedDigest}`
    );
  }

  private async handleApplication(
    application: QuoteApplication,
    response: ServerResponse,
  ): Promise<void> {
    const { requestId, postcode } = application;
    if (this.erasedRequestIds.includes(requestId)) {
      return sendJson(response, 410, { error: 'request erased' });
    }
    const isRetry = this.receivedApplications.some(
      (received) => received.requestId === requestId,
    );
    this.receivedApplications.push(application);

    const behavior = await this.resolveStall(
      findScenarioBehavior(postcode, this.profile.id, isRetry) ?? this.behavior,
    );
    if (behavior === 'fail') {
      return sendJson(response, 503, { error: 'unavailable' });
    }
    if (behavior === 'decline') {
      return sendJson(response, 200, { status: 'declined' });
    }
    if (behavior === 'malformed') {
      return sendJson(response, 200, { status: 'quoted', monthlyPremium: -1 });
    }
    sendJson(response, 200, createOffer(this.profile, application));
  }

  private async handleErasure(
    requestId: string,
    response: ServerResponse,
  ): Promise<void> {
    if ((await this.resolveStall(this.behavior)) === 'fail') {
      return sendJson(response, 503, { error: 'unavailable' });
    }
    this.erasedRequestIds.push(requestId);
    response.writeHead(204).end();
  }

  /** Blocks while `behavior` is `stall`, and resolves to the next behavior. */
  private async resolveStall(
    behavior: InsurerBehavior,
  ): Promise<InsurerBehavior> {
    if (behavior !== 'stall') return behavior;
    await new Promise<void>((resume) => this.stalledResponses.push(resume));
    return this.resolveStall(this.behavior);
  }
}

function sendJson(
  response: ServerResponse,
  statusCode: number,
  body: Record<string, unknown>,
): void {
  response
    .writeHead(statusCode, { 'Content-Type': 'application/json' })
    .end(JSON.stringify(body));
}
