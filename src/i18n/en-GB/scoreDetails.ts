import type { en } from '../en';
import type { Overrides } from './Overrides';

export const scoreDetails: Overrides<typeof en.scoreDetails> = {};
