import { i18n } from '.';
import { errors } from './en/common';

/** Maps `error.code` to a translated message; an unknown code maps to `errors.unknown`. */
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
