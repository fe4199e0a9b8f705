import { type ArgumentsHost, Catch } from '@nestjs/common';
import type { Request, Response } from 'express';
import { PASSWORD_ATTEMPT_WINDOW_MINUTES } from '@rules/account';
import type { ApiError } from '../common/api-error';
import { ApiErrorFilter } from '../common/api-error.filter';
import type { ErrorCode } from '../common/error-codes';
import { renderDeletionForm } from './deletion-pages';

const DEFAULT_ERROR_TEXT =
  "We couldn't finish that just now. Try again in a few minutes.";
const ERROR_TEXTS: Partial<Record<ErrorCode, string>> = {
  validation_failed:
    'Check the email address of your account, and your password or code.',
  invalid_credentials: "That email and password don't match an account.",
  invalid_reset_code: 'That code is wrong or has expired.',
  rate_limited: 'Too many attempts. Wait a minute, then try again.',
  mail_unavailable:
    "We can't send email from this server. Use your password instead.",
  too_many_password_attempts: `Too many wrong passwords for this address. Wait ${PASSWORD_ATTEMPT_WINDOW_MINUTES} minutes, or ask for a code by email.`,
  too_many_codes:
    'Too many codes were requested for this address, so we sent no new one. Use the latest, or try again in an hour.',
};

/** Renders `error` in the HTML form instead of as JSON. */
@Catch()
export class DeletionFormFilter extends ApiErrorFilter {
  protected override sendError(error: ApiError, host: ArgumentsHost): void {
    const http = host.switchToHttp();
    const { email, code } = (http.getRequest<Request>().body ?? {}) as Record<
      string,
      unknown
    >;
    const page = renderDeletionForm({
      email: typeof email === 'string' ? email : '',
      usesCode: code !== undefined || error.code === 'too_many_codes',
      errorText: ERROR_TEXTS[error.code] ?? DEFAULT_ERROR_TEXT,
    });
    http.getResponse<Response>().status(error.getStatus()).send(page);
  }
}
