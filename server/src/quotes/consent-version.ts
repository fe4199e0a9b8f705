import { createHash } from 'node:crypto';
import type { Insurer } from '../insurers/parse-insurers';

/** Increment when the app's consent text or the shared fields change. */
const CONSENT_TEXT_REVISION = 1;
const DIGEST_LENGTH = 16;

/** Depends on who the insurers are, and not on their order, URLs, secrets or regions. */
export function computeConsentVersion(
  insurers: Pick<Insurer, 'id' | 'label'>[],
): string {
  const identities = insurers.map(({ id, label }) => `${id}:${label}`).sort();
  const digest = createHash('sha256')
    .update(JSON.stringify(identities))
    .digest('hex');
  return `${CONSENT_TEXT_REVISION}-${digest.slice(0, DIGEST_LENGTH)}`;
}
