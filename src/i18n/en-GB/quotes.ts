import type { en } from '../en';
import type { Overrides } from './Overrides';

export const quotes: Overrides<typeof en.quotes> = {};
