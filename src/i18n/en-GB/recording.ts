import type { en } from '../en';
import type { Overrides } from './Overrides';

export const recording: Overrides<typeof en.recording> = {};
