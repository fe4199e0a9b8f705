import type { en } from '../en';
import type { Overrides } from './Overrides';

export const plan: Overrides<typeof en.plan> = {
  search: {
    placeholder: 'Address, place or postcode',
    hint: 'Try a name, an address, a postcode, or two streets like “High St & Station Rd”.',
  },
  categories: { fuel: 'Petrol', groceries: 'Supermarket' },
  avoid: {
    options: { freeways: 'Avoid motorways' },
    kinds: { freeways: 'motorways' },
  },
};
