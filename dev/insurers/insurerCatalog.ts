export const INSURER_BEHAVIORS = [
  'quote',
  'decline',
  'stall',
  'fail',
  'malformed',
] as const;

export type InsurerBehavior = (typeof INSURER_BEHAVIORS)[number];

export interface FakeInsurerProfile {
  id: string;
  label: string;
  basePremiumCents: number;
  /** `scoreLoading` is the fraction of `basePremiumCents` that an `avgScore` of 100 adds. */
  scoreLoading: number;
  /** `offerUrl` and `phoneNumber` name the response field that the insurer fills. */
  contactMethod: 'offerUrl' | 'phoneNumber' | 'none';
  /** `policy` is null when the response omits `coverLevel`, `excess` and `annualPremium`. */
  policy: { coverLevel: string; excess: string } | null;
}

export const FAKE_INSURER_PROFILES: FakeInsurerProfile[] = [
  {
    id: 'sample-mutual',
    label: 'Sample Mutual',
    basePremiumCents: 6400,
    scoreLoading: 0.9,
    contactMethod: 'offerUrl',
    policy: { coverLevel: 'comprehensive', excess: '500' },
  },
  {
    id: 'example-auto',
    label: 'Example Auto',
    basePremiumCents: 8600,
    scoreLoading: 0.35,
    contactMethod: 'phoneNumber',
    policy: { coverLevel: 'thirdPartyFireTheft', excess: '250' },
  },
  {
    id: 'demo-direct',
    label: 'Demo Direct',
    basePremiumCents: 8100,
    scoreLoading: 0.7,
    contactMethod: 'none',
    policy: null,
  },
];

/**
 * `SCENARIO_ZIP_CODES` holds the `postcode` values that override `InsurerBehavior` for a single
 * request.
 */
export const SCENARIO_ZIP_CODES = {
  allDecline: '43291',
  allFailOnce: '43292',
  allStallOnce: '43293',
  oneStallsOnce: '43294',
} as const;

export function findScenarioBehavior(
  postcode: string,
  insurerId: string,
  isRetry: boolean,
): InsurerBehavior | null {
  if (postcode === SCENARIO_ZIP_CODES.allDecline) return 'decline';
  if (isRetry) return null;
  if (postcode === SCENARIO_ZIP_CODES.allFailOnce) return 'fail';
  if (postcode === SCENARIO_ZIP_CODES.allStallOnce) return 'stall';
  if (postcode === SCENARIO_ZIP_CODES.oneStallsOnce) {
    return insurerId === 'demo-direct' ? 'stall' : null;
  }
  return null;
}
