import type { en } from '../en';
import { coverage } from './coverage';
import { guidance } from './guidance';
import type { Overrides } from './Overrides';
import { plan } from './plan';
import { quotes } from './quotes';
import { recording } from './recording';
import { scoreDetails } from './scoreDetails';
import { settings } from './settings';
import { trips } from './trips';

export const enGB: Overrides<typeof en> = {
  coverage,
  guidance,
  plan,
  quotes,
  recording,
  scoreDetails,
  settings,
  trips,
};
