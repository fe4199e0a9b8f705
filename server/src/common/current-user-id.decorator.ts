import { createParamDecorator } from '@nestjs/common';
import type { Request } from 'express';

export interface AuthenticatedRequest extends Request {
  /** `authenticateRequest` sets `userId` on every route without `@Public()`. */
  userId?: string;
}

export const CurrentUserId = createParamDecorator(
  (_data, context) =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().userId,
);
