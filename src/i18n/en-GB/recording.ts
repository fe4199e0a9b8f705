import type { en } from '../en';
import type { Overrides } from './Overrides';

export const recording: Overrides<typeof en.recording> = {
  permissions: {
    background: {
      deniedMessage:
        'You can still tap “Start drive” before you set off. To record automatically, set location to “Always” in your phone’s settings.',
    },
  },
};
