const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_CHARACTERS = 8;
const PLACEHOLDER_PATTERN = /(change|replace)[-_ ]?(me|this)|your[-_ ]/i;

export function assertStrongSecret(name: string, secret: string): void {
  const isStrong =
    secret.length >= MIN_SECRET_LENGTH &&
    new Set(secret).size >= MIN_DISTINCT_CHARACTERS &&
    !PLACEHOLDER_PATTERN.test(secret);
  if (!isStrong) {
    throw new Error(
      `${name} must be a random value of at least ${MIN_SECRET_LENGTH} characters; generate one with "openssl rand -hex 32"`,
    );
  }
}
