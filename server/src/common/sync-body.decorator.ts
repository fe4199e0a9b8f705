import { createParamDecorator, SetMetadata } from '@nestjs/common';
import type { Request } from 'express';
import { createValidationError } from './api-error';

export const HAS_SYNC_BODY_KEY = 'hasSyncBody';

/** Makes `JsonBodyInterceptor` read up to `MAX_SYNC_BODY_BYTES` without parsing them. */
export function AcceptSyncBody(): MethodDecorator {
  return SetMetadata(HAS_SYNC_BODY_KEY, true);
}

/** Injects the bytes of the body on a route with `@AcceptSyncBody()`. */
export const SyncBody = createParamDecorator((_data, context): Buffer => {
  const body: unknown = context.switchToHttp().getRequest<Request>().body;
  if (Buffer.isBuffer(body)) return body;
  throw createValidationError('The body must have the type application/json');
});
