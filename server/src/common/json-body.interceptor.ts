import { promisify } from 'node:util';
import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
  UnsupportedMediaTypeException,
} from '@nestjs/common';
import { json, raw, type Request } from 'express';
import type { Observable } from 'rxjs';
import {
  MAX_BODY_BYTES,
  MAX_JSON_VALUE_COUNT,
  MAX_SYNC_BODY_BYTES,
} from '@rules/limits';
import { createValidationError } from './api-error';
import { assertJsonWithinLimits } from './json-limits';
import { HAS_SYNC_BODY_KEY } from './sync-body.decorator';

function verifyBody(
  _request: unknown,
  _response: unknown,
  body: Buffer,
  encoding: string,
): void {
  // `json` also accepts UTF-16, which `assertJsonWithinLimits` cannot scan.
  if (encoding !== 'utf-8') throw new UnsupportedMediaTypeException();
  assertJsonWithinLimits(body, MAX_JSON_VALUE_COUNT);
}

const parseBody = promisify(
  json({ limit: MAX_BODY_BYTES, verify: verifyBody }),
);
const readSyncBody = promisify(
  raw({ limit: MAX_SYNC_BODY_BYTES, type: 'application/json' }),
);

/** Parses `request.body` after the guards, unlike middleware, so that a 401 or 429 response costs no parsing. */
@Injectable()
export class JsonBodyInterceptor implements NestInterceptor {
  async intercept(
    context: ExecutionContext,
    next: CallHandler,
  ): Promise<Observable<unknown>> {
    const http = context.switchToHttp();
    const request = http.getRequest<Request>();
    const hasSyncBody = Reflect.hasMetadata(
      HAS_SYNC_BODY_KEY,
      context.getHandler(),
    );
    await (hasSyncBody ? readSyncBody : parseBody)(request, http.getResponse());
    if (Array.isArray(request.body))
      throw createValidationError('The body must be a JSON object');
    return next.handle();
  }
}
