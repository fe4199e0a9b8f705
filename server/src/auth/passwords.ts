import { hash, verify } from '@node-rs/argon2';

/** `ARGON2_OPTIONS` selects Argon2id with OWASP's minimum cost. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Normalizes `password` to NFKC, so that precomposed and decomposed input produce the same hash. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password), ARGON2_OPTIONS);
}

/**
 * Hashes `password` even when `passwordHash` is undefined, so that response time does not reveal
 * whether an account exists.
 */
export async function verifyPassword(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}
