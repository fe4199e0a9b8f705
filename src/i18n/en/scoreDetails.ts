export const scoreDetails = {
  headline: {
    low: 'Little crash history',
    moderate: 'Some crash history',
    high: 'Heavy crash history',
  },
  summary_zero: 'No recorded injury crashes in {{distance}}',
  summary_one: '1 crash hotspot in {{distance}}',
  summary_other: '{{total}} crash hotspots in {{distance}}',
  partlyCovered:
    'We have no crash data for {{percent}}% of this route, so its score could be higher.',
  unscored: {
    subjects: { route: 'route', trip: 'trip' },
    outsideCoverage: {
      title: 'Risk scoring not available in this area',
      message:
        'We have crash data for {{coveredPercent}}% of this {{subject}}, and a score needs at least 80%.',
    },
    uncoveredEnd: 'It starts or ends where we have no crash data.',
    omittedMotorway: {
      title: 'No crash records for the freeway',
      message:
        '{{motorwayPercent}}% of this {{subject}} is on freeways, which the crash records here leave out, so it has no score.',
    },
    tooShort: {
      title: 'Too short to score',
      message: 'A score needs at least {{distance}} of driving.',
    },
    mostlyGaps: {
      title: 'Too little GPS signal to score',
      message:
        'More than half of this trip wasn’t recorded, so we can’t tell which roads you took.',
    },
  },
  crashes: {
    title: 'Crashes on this route',
    titleWithYears_one: 'Crashes on this route · 1 year',
    titleWithYears_other: 'Crashes on this route · {{count}} years',
    fatal: 'Fatal',
    serious: 'Serious',
    slight: 'Slight',
    weights:
      'A fatal crash adds {{fatal}} crash points, a serious one adds {{serious}} and a slight one adds {{slight}}.',
  },
  comparison: {
    title: 'How it compares',
    route: 'This route',
    reference: '{{distance}} of high-crash road',
    points: '{{points}} points a year',
    share:
      'This route has {{score}}% of the crash points of a high-crash road, so it scores {{score}}.',
    capped:
      'This route has at least as many crash points as a high-crash road, so it scores {{score}}.',
    definition:
      'Only about 1 in 20 stretches of road in this area reaches that level.',
  },
  profileTitle: 'Risk along the way',
  hotspots: {
    title: 'Hotspots passed, worst first',
    showMore: 'Show more ({{total}} left)',
  },
  source: {
    title: 'Where the data comes from',
    years: '{{firstYear}}–{{lastYear}}',
    unknown: 'Official crash records. Connect to see their source.',
    earlierDataset:
      'This trip was scored with an earlier release of the data, and keeps that score.',
    partOfRegion: 'These records cover only part of {{region}}.',
    omitsMotorways: {
      US: 'These records leave out freeways, so routes that rely on them get no score.',
      GB: 'These records leave out motorways, so routes that rely on them get no score.',
    },
    noSeriousLevel:
      'These records don’t separate serious from slight injuries, so both count as slight.',
    fatalOnly: 'These records hold only fatal crashes.',
  },
  limits: {
    title: 'What the score doesn’t say',
    chance: {
      title: 'Your chance of a crash',
      message:
        'It counts past crashes. Busy roads have more of them partly because more people use them.',
    },
    driving: {
      title: 'How well you drive',
      message: 'Your speed and braking play no part. Only the roads do.',
    },
    conditions: {
      title: 'What the road is like today',
      message:
        'Weather, time of day and recent roadworks aren’t included. A low score still needs your full attention.',
    },
  },
  hotspot: {
    title: 'Crash hotspot',
    mapLabel: 'Map of {{name}}',
    crashCount_one: '1 injury crash',
    crashCount_other: '{{count}} injury crashes',
    period_one: 'in 1 year',
    period_other: 'in {{count}} years',
    contribution:
      'Each crash is counted by its worst injury. Together they add {{points}} crash points a year to any route that passes here.',
  },
} as const;
