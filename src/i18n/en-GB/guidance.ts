import type { en } from '../en';
import type { Overrides } from './Overrides';

export const guidance: Overrides<typeof en.guidance> = {
  minimize: 'Minimise, and keep recording',
  recenter: 'Re-centre',
  acquiringHint:
    'This can take a moment in a car park or between tall buildings.',
  speech: {
    meters: '{{count}} metres',
    quarterMile: 'a quarter of a mile',
    kilometers_one: '1 kilometre',
    kilometers_other: '{{count}} kilometres',
  },
};
