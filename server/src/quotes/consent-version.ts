import { createHash } from 'node:crypto';
import { CONSENT_TEXT_REVISION } from '@rules/quoteConsent';
import type { Insurer } from '../insurers/parse-insurers';

const DIGEST_LENGTH = 16;

/**
 * Returns a version that depends on `CONSENT_TEXT_REVISION` and each `id` and `label`, but not on
 * the order of `insurers`.
 */
export function computeConsentVersion(
  insurers: Pick<Insurer, 'id' | 'label'>[],
): string {
  const identities = insurers.map(({ id, label }) => `${id}:${label}`).sort();
  const digest = createHash('sha256')
    .update(JSON.stringify(identities))
    .digest('hex');
  return `${CONSENT_TEXT_REVISION}-${digest.slice(0, DIGEST_LENGTH)}`;
}
