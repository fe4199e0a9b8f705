import { finished } from 'node:stream';
import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
  Logger,
} from '@nestjs/common';
import type { Request, Response } from 'express';
import {
  isDeletedUserError,
  isTransientDatabaseError,
  isUnstorableTextError,
} from '../database/database-errors';
import {
  ApiError,
  createUnauthorizedError,
  createValidationError,
} from './api-error';
import type { ErrorCode } from './error-codes';

/** `FRAMEWORK_ERRORS` replaces the messages of Express and body-parser, which include request data. */
const FRAMEWORK_ERRORS: Record<number, [code: ErrorCode, message: string]> = {
  400: ['malformed_request', 'The URL or body could not be parsed'],
  404: ['not_found', 'The route does not exist'],
  413: ['body_too_large', 'The body exceeds the size limit of this route'],
  415: ['unsupported_encoding', 'The body must be JSON in UTF-8'],
  429: ['rate_limited', 'Too many requests; see the Retry-After header'],
  503: ['service_unavailable', 'The service is unavailable; retry shortly'],
};

function getFrameworkStatus(error: unknown): number {
  if (isTransientDatabaseError(error)) return HttpStatus.SERVICE_UNAVAILABLE;
  if (error instanceof HttpException) return error.getStatus();
  return (error as { status?: number } | null)?.status ?? 0;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isDeletedUserError(error)) return createUnauthorizedError();
  if (isUnstorableTextError(error)) {
    return createValidationError('Text must not contain U+0000');
  }
  const status = getFrameworkStatus(error);
  const frameworkError = FRAMEWORK_ERRORS[status];
  if (frameworkError) return new ApiError(status, ...frameworkError);
  return new ApiError(
    HttpStatus.INTERNAL_SERVER_ERROR,
    'internal_error',
    'The server failed to handle the request',
  );
}

@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const apiError = toApiError(error);
    if (apiError.getStatus() >= HttpStatus.INTERNAL_SERVER_ERROR) {
      this.logger.error({ err: error }, apiError.code);
    }
    // `headersSent` is true when a streamed response failed; `pipeline` has closed that connection.
    if (host.switchToHttp().getResponse<Response>().headersSent) return;
    // The unread body of `request` is discarded first, because a client that is still sending would
    // receive EPIPE instead of the status.
    const request = host.switchToHttp().getRequest<Request>();
    finished(request.resume(), () => this.sendError(apiError, host));
  }

  protected sendError(error: ApiError, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    response.status(error.getStatus()).json(error.toDto());
  }
}
