import { TEST_FORM } from '@/services/quotes/testing/builders';

import { createOffer } from './createOffer';
import { FAKE_INSURER_PROFILES } from './insurerCatalog';

const APPLICATION = {
  ...TEST_FORM,
  requestId: 'request-1',
  avgScore: 31,
  tripCount: 18,
};
const CURRENT_YEAR = new Date().getFullYear();

describe.each(FAKE_INSURER_PROFILES)('$label', (profile) => {
  it.each([
    ['a higher score', { avgScore: 80 }],
    ['a young driver', { birthDate: `${CURRENT_YEAR - 19}-01-01` }],
    ['a newer vehicle', { vehicleYear: CURRENT_YEAR }],
    ['a premium make', { vehicleMake: 'Porsche' }],
  ])('returns a higher monthlyPremium for %s', (_title, changes) => {
    const baseOffer = createOffer(profile, APPLICATION);

    const offer = createOffer(profile, { ...APPLICATION, ...changes });

    expect(Number(offer.monthlyPremium)).toBeGreaterThan(
      Number(baseOffer.monthlyPremium),
    );
  });
});
