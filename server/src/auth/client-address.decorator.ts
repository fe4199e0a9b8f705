import { createParamDecorator } from '@nestjs/common';
import { normalizeIp } from '@nestjs/throttler';
import type { Request } from 'express';

/** `ClientAddress` injects the client's IPv4 address, or the prefix of its IPv6 address. */
export const ClientAddress = createParamDecorator((_data, context) =>
  normalizeIp(context.switchToHttp().getRequest<Request>().ip ?? ''),
);
