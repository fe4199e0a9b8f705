export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
/** `MAX_TOKEN_LENGTH` applies to a refresh token, and to a code before `normalizeResetCode`. */
export const MAX_TOKEN_LENGTH = 64;
export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_LIFETIME_MINUTES = 15;
export const MAX_CODES_PER_HOUR = 5;
export const MAX_PASSWORD_ATTEMPTS = 10;
export const PASSWORD_ATTEMPT_WINDOW_MINUTES = 15;

export const TRACKING_MODES = ['high', 'balanced', 'saver'] as const;
export const DISTANCE_UNITS = ['miles', 'kilometres'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type TrackingMode = (typeof TRACKING_MODES)[number];
export type DistanceUnits = (typeof DISTANCE_UNITS)[number];
export type Appearance = (typeof APPEARANCES)[number];

// `EMAIL_PATTERN` excludes the separator, quote and comment characters of mail headers.
const EMAIL_PATTERN =
  /^[a-z0-9!#$%&'*+/=?^_`{|}~-]+(\.[a-z0-9!#$%&'*+/=?^_`{|}~-]+)*@[a-z0-9-]+(\.[a-z0-9-]+)+$/;
const RESET_CODE_PATTERN = new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`);

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function isValidEmail(email: string): boolean {
  return (
    email.length <= MAX_EMAIL_LENGTH &&
    EMAIL_PATTERN.test(normalizeEmail(email))
  );
}

export function isValidPassword(password: string): boolean {
  return (
    password.length >= MIN_PASSWORD_LENGTH &&
    password.length <= MAX_PASSWORD_LENGTH
  );
}

/** Removes whitespace and hyphens, which a pasted `code` can contain. */
export function normalizeResetCode(code: string): string {
  return code.replace(/[\s-]/g, '');
}

export function isValidResetCode(code: string): boolean {
  return RESET_CODE_PATTERN.test(normalizeResetCode(code));
}

/** A session, and its ability to detect an account deletion, ends `SESSION_IDLE_DAYS` after its last refresh. */
export const SESSION_IDLE_DAYS = 90;
