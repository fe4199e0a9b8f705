import { createUnauthorizedError } from '../common/api-error';
import type { AuthenticatedRequest } from '../common/current-user-id.decorator';
import type { SessionsService } from './sessions.service';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/** Sets `request.userId` from the bearer token, once per request, or throws a 401. */
export async function authenticateRequest(
  request: AuthenticatedRequest,
  sessions: SessionsService,
): Promise<void> {
  const accessToken = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
  if (!accessToken) throw createUnauthorizedError();
  request.userId ??= await sessions.getAuthenticatedUserId(accessToken);
}
