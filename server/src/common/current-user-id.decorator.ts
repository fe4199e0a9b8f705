import { createParamDecorator } from '@nestjs/common';
import type { Request } from 'express';

export interface AuthenticatedRequest extends Request {
  /** `AccessTokenGuard` sets `userId` on every route without `@Public()`. */
  userId?: string;
}

export const CurrentUserId = createParamDecorator(
  (_data, context) =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().userId,
);
