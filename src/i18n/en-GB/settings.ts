import type { en } from '../en';
import type { Overrides } from './Overrides';

export const settings: Overrides<typeof en.settings> = {
  display: { kilometres: 'Kilometres' },
};
