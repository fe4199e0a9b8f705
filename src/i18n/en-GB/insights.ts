import type { en } from '../en';
import type { Overrides } from './Overrides';

export const insights: Overrides<typeof en.insights> = {};
