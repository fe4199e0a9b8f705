import { createParamDecorator } from '@nestjs/common';
import type { Request } from 'express';

export interface AuthenticatedRequest extends Request {
  /** Set by `authenticateRequest` on every route that is not public. */
  userId?: string;
}

export const CurrentUserId = createParamDecorator(
  (_data, context) =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().userId,
);
