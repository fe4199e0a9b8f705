import type { en } from '../en';
import type { Overrides } from './Overrides';

export const auth: Overrides<typeof en.auth> = {};
