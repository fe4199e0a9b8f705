/** `ERROR_CODES` lists every `code` that an error response or a rejected sync record can carry. */
export const ERROR_CODES = [
  'malformed_request',
  'not_found',
  'body_too_large',
  'unsupported_encoding',
  'validation_failed',
  'rate_limited',
  'internal_error',
  'service_unavailable',

  'unauthorized',
  'email_taken',
  'invalid_credentials',
  'wrong_password',
  'invalid_reset_code',
  'mail_unavailable',
  'too_many_password_attempts',
  'too_many_codes',
  'account_deleted',

  'track_required',
  'storage_quota_exceeded',

  'dataset_changed',
  'region_has_no_data',

  'consent_required',
  'consent_outdated',
  'consent_text_outdated',
  'preview_outdated',
  'quotes_unavailable',
  'region_not_served',
  'too_few_trips',
  'request_id_conflict',
  'retry_window_closed',
  'quote_limit_reached',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];
