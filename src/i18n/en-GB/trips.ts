import type { en } from '../en';
import type { Overrides } from './Overrides';

export const trips: Overrides<typeof en.trips> = {};
