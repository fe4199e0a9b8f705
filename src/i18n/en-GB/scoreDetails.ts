import type { en } from '../en';
import type { Overrides } from './Overrides';

export const scoreDetails: Overrides<typeof en.scoreDetails> = {
  partlyOnMotorway:
    '{{percent}}% of this route is on motorways, which the crash data leaves out, so its score could be higher.',
  source: {
    omitsMotorways:
      'These records leave out motorways, so routes that rely on them get no score.',
  },
  unscored: {
    motorwayNote: 'The crash data here leaves out motorways.',
    omittedMotorway: {
      title: 'The crash data leaves out motorways',
      message:
        '{{motorwayPercent}}% of this {{subject}} is on motorways, so it has no score. That doesn’t mean they have no crashes.',
    },
  },
  traffic: {
    omittedMotorways:
      'Motorways, which the crash data leaves out, are given a typical motorway’s crash rate.',
  },
  limits: {
    conditions: {
      message:
        'Weather, time of day and recent roadworks aren’t included. A low score still needs your full attention.',
    },
  },
  hotspot: { patterns: { cyclist: { title: 'Cyclists' } } },
};
