import type { en } from '../en';
import type { Overrides } from './Overrides';

export const quotes: Overrides<typeof en.quotes> = {
  consent: { sharedDetails: 'Postcode, date of birth, vehicle' },
  tripNote: {
    title: 'Doesn’t count towards quotes',
    waitingTitle: 'Doesn’t count towards quotes yet',
  },
  form: {
    postcode: 'Postcode',
    modelExample: 'e.g. Fiesta',
    invalid: { postcode: 'Enter a full postcode, like BS1 4DJ' },
  },
  offer: {
    excess: '{{amount}} excess',
    coverLevel: {
      thirdParty: 'Third party only',
      thirdPartyFireTheft: 'Third party, fire and theft',
      comprehensive: 'Comprehensive',
    },
  },
  results: {
    disclaimer:
      'Prices are estimates, and cover can differ. The insurer confirms the final price.',
  },
};
