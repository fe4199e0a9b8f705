export const insights = {
  title: 'Insights',
  errorTitle: 'Couldn’t load your insights',
  empty: {
    title: 'Your insights start with your first scored drive',
    message:
      'You’ll see your average score, how it changes, and the crash hotspots you pass most.',
    action: 'Plan a route',
    unsynced:
      'We couldn’t sync, so drives from your other phones may be missing.',
  },
  average: {
    title: '30-day average',
    hint: 'Lower is safer',
    lower: '{{points}} lower than before',
    higher: '{{points}} higher than before',
    unchanged: 'Same as before',
    basis_one: 'From 1 scored drive',
    basis_other: 'From {{count}} scored drives',
    none: 'No scored drives in the last 30 days',
    earlierPeriod: 'Below are the 30 days up to {{date}}.',
  },
  chart: {
    title: 'Trip scores',
    latest: 'Latest {{count}} of {{total}}',
    earlier: 'Show the earlier trip',
    later: 'Show the later trip',
    summary_one: 'Chart of trip scores. One trip, on {{to}}, scored {{max}}.',
    summary_other:
      'Chart of trip scores. {{count}} trips from {{from}} to {{to}}, scoring from {{min}} to {{max}}: {{low}} low, {{moderate}} moderate and {{high}} high.',
  },
  totals: {
    drives_one: 'Drive',
    drives_other: 'Drives',
    distance: 'Distance',
    duration: 'Driving',
    allTime: 'All time: {{total}} drives · {{distance}} · {{duration}}',
  },
  recommendation: {
    section: 'Try a safer route',
    tripCount: 'Driven {{count}} times',
    basis: 'As of {{date}}',
    action: 'Compare routes',
  },
  journey: {
    via: 'Via {{via}}, {{time}}',
    unnamedRoute: 'Another route, {{time}}',
    slower: '{{duration}} longer',
    faster: '{{duration}} faster',
    sameTime: 'same time',
    near: 'Near {{place}}',
    usualOrigin: 'Your usual start',
    usualDestination: 'Your usual destination',
  },
  hotspots: {
    title_one: 'Hotspots you passed',
    title_other: 'Hotspots you pass most',
    limitedTitle: 'Hotspots you pass most · latest {{count}} drives',
    passCount: '{{count}}×',
    none: 'These drives passed no recorded crash hotspots.',
  },
} as const;
