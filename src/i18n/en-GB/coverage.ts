import type { en } from '../en';
import type { Overrides } from './Overrides';

export const coverage: Overrides<typeof en.coverage> = {
  omitsMotorways: 'Motorways not included',
};
