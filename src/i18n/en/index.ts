import { auth } from './auth';
import { common, errors, risk, units } from './common';
import { coverage } from './coverage';
import { guidance } from './guidance';
import { insights } from './insights';
import { plan } from './plan';
import { quotes } from './quotes';
import { recording } from './recording';
import { scoreDetails } from './scoreDetails';
import { settings } from './settings';
import { trips } from './trips';

export const en = {
  auth,
  common,
  coverage,
  errors,
  guidance,
  insights,
  plan,
  quotes,
  recording,
  risk,
  scoreDetails,
  settings,
  trips,
  units,
} as const;
