import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { createUnauthorizedError } from '../common/api-error';
import type { AuthenticatedRequest } from '../common/current-user-id.decorator';
import { IS_PUBLIC_KEY } from '../common/public.decorator';
import { SessionsService } from './sessions.service';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

@Injectable()
export class AccessTokenGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const isPublic = this.reflector.getAllAndOverride<boolean | undefined>(
      IS_PUBLIC_KEY,
      [context.getHandler(), context.getClass()],
    );
    if (isPublic) return true;

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const accessToken =
      request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    if (!accessToken) throw createUnauthorizedError();
    request.userId = await this.sessions.getAuthenticatedUserId(accessToken);
    return true;
  }
}
