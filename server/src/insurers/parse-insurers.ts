import { z } from 'zod';
import { MAX_INSURER_COUNT, MAX_INSURER_ID_LENGTH } from '@rules/quotes';
import { REGION_CODES } from '@rules/regions';
import { isLoopbackUrl } from '../common/is-loopback-url';

const MAX_LABEL_LENGTH = 60;
const MIN_SIGNING_SECRET_LENGTH = 32;

function isPermittedBaseUrl(text: string): boolean {
  if (!URL.canParse(text)) return false;
  const url = new URL(text);
  const { protocol, username, password, search, hash } = url;
  if (username || password || search || hash) return false;
  return protocol === 'https:' || (protocol === 'http:' && isLoopbackUrl(url));
}

const insurerSchema = z.strictObject({
  id: z
    .string()
    .max(MAX_INSURER_ID_LENGTH)
    .regex(/^[a-z0-9-]+$/),
  label: z.string().min(1).max(MAX_LABEL_LENGTH),
  url: z
    .string()
    .refine(
      isPermittedBaseUrl,
      'must be HTTPS (HTTP only on loopback), without credentials, query or fragment',
    ),
  signingSecret: z.string().min(MIN_SIGNING_SECRET_LENGTH),
  /** An insurer with empty `regions` receives only erasure notices. */
  regions: z.array(z.enum(REGION_CODES)),
});

export type Insurer = z.infer<typeof insurerSchema>;

/** Parses `INSURERS`. An error names the entry index and the field, never `signingSecret`'s value. */
export function parseInsurers(insurersJson: string): Insurer[] {
  if (!insurersJson.trim()) return [];

  const insurers = parseJsonArray(insurersJson).map(parseInsurer);
  const duplicate = insurers.find(
    ({ id }, index) => insurers.findIndex((other) => other.id === id) < index,
  );
  if (duplicate) {
    throw new Error(`INSURERS contains the id "${duplicate.id}" twice`);
  }
  return insurers;
}

function parseJsonArray(insurersJson: string): unknown[] {
  let entries: unknown;
  try {
    entries = JSON.parse(insurersJson);
  } catch {
    // The `SyntaxError` message includes part of `insurersJson`, which contains secrets.
    throw new Error('INSURERS must be valid JSON');
  }
  if (!Array.isArray(entries) || entries.length > MAX_INSURER_COUNT) {
    throw new Error(
      `INSURERS must be a JSON array of at most ${MAX_INSURER_COUNT} entries`,
    );
  }
  return entries;
}

function parseInsurer(entry: unknown, index: number): Insurer {
  const result = insurerSchema.safeParse(entry);
  if (result.success) return result.data;
  const messages = result.error.issues.map(({ path, message }) =>
    `${path.join('.')} ${message}`.trim(),
  );
  throw new Error(`INSURERS[${index}] is invalid: ${messages.join('; ')}`);
}
