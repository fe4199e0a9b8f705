import { i18n } from '.';
import { errors } from './en/common';

/** The driver's words for an `ApiError`, a `ServiceError` or any other failure. */
export function describeError(error: unknown): string {
  const { code, message } = (error ?? {}) as {
    code?: string;
    message?: string;
  };
  if (code === 'validation_failed' && message) return message;
  if (code && code in errors)
    return i18n.t(`errors.${code as keyof typeof errors}`);
  return i18n.t('errors.unknown');
}
