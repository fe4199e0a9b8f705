import { accountErrors } from './auth';
import { quoteErrors } from './quotes';

export const common = {
  appName: 'Fairmile',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  loading: 'Loading',
  retry: 'Try again',
  save: 'Save',
  today: 'Today',
  yesterday: 'Yesterday',
  openSettings: 'Open phone settings',
  startDrive: 'Start drive',
  favorites: { home: 'Home', work: 'Work' },
  tabs: {
    Plan: 'Plan',
    Trips: 'Trips',
    Insights: 'Insights',
    Settings: 'Settings',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your trips are still on this phone.',
  },
} as const;

/**
 * The texts in `units` use a no-break space (U+00A0) to prevent a line break between a number and
 * its unit.
 */
export const units = {
  distance: '{{value}}\u00A0{{unit}}',
  miles: 'mi',
  feet: 'ft',
  yards: 'yd',
  kilometers: 'km',
  meters: 'm',
  minutes: '{{minutes}}\u00A0min',
  hours: '{{hours}}\u00A0h',
  hoursAndMinutes: '{{hours}}\u00A0h {{minutes}}\u00A0min',
} as const;

export const risk = {
  band: { low: 'Low', moderate: 'Moderate', high: 'High' },
  noScore: 'No score',
  scoreLabel: 'Risk score {{score}}, {{band}}',
  whyThisScore: 'Why this score?',
  fatal: '{{count}}\u00A0fatal',
  serious: '{{count}}\u00A0serious',
  slight: '{{count}}\u00A0slight',
  unnamedHotspot: 'Unnamed road',
  profile: {
    start: 'Start',
    summary_zero: 'Risk along the way: no high-risk sections',
    summary_one: 'Risk along the way: 1 of {{total}} sections is high risk',
    summary_other:
      'Risk along the way: {{count}} of {{total}} sections are high risk',
  },
} as const;

/** `errors` is keyed by the API's error code. */
export const errors = {
  ...accountErrors,
  ...quoteErrors,
  unknown: 'Something went wrong. Please try again.',
  network_unreachable:
    'Can’t reach Fairmile. Check your connection and try again.',
  timeout: 'Fairmile is taking too long to answer. Please try again.',
  unexpected_response:
    'Fairmile’s answer didn’t come through properly. If you’re on public Wi-Fi, sign in to it, then try again.',
  rate_limited: 'Too many attempts. Wait a minute and try again.',
  service_unavailable:
    'Fairmile is busy right now. Please try again in a moment.',
} as const;
