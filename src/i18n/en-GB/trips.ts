import type { en } from '../en';
import type { Overrides } from './Overrides';

export const trips: Overrides<typeof en.trips> = {
  question: {
    note: 'Only your own driving should count towards your average.',
  },
  detail: {
    gaps: 'Grey dots mark {{distance}} that GPS didn’t record. That part is left out of the score.',
  },
  notice: {
    excluded: {
      message: 'It doesn’t count towards your average or insurance quotes.',
    },
    autoExcluded: {
      message:
        'This looks like a flight or a high-speed train, so it doesn’t count towards your average or insurance quotes.',
    },
  },
};
