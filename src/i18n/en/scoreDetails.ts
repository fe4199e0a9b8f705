export const scoreDetails = {
  headline: {
    low: 'Far less crash history than the worst roads',
    moderate: 'Less crash history than the worst roads',
    high: 'Crash history approaching the worst roads',
    capped: 'Crash history like the worst roads',
  },
  summary_zero: 'No recorded injury crashes in {{distance}}',
  summary_one: '1 crash hotspot in {{distance}}',
  summary_other: '{{total}} crash hotspots in {{distance}}',
  partlyCovered:
    'We have no crash data for {{percent}}% of this route, so its score could be higher.',
  partlyOnMotorway:
    '{{percent}}% of this route is on freeways, which the crash data leaves out, so its score could be higher.',
  unscored: {
    subjects: { route: 'route', trip: 'trip' },
    outsideCoverage: {
      title: 'Risk scoring not available in this area',
      message:
        'We have crash data for {{coveredPercent}}% of this {{subject}}, and a score needs at least 80%.',
    },
    motorwayNote: 'The crash data here leaves out freeways.',
    uncoveredEnd: 'It starts or ends where we have no crash data.',
    omittedMotorway: {
      title: 'The crash data leaves out freeways',
      message:
        '{{motorwayPercent}}% of this {{subject}} is on freeways, so it has no score. That doesn’t mean they have no crashes.',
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
      'A fatal crash weighs as much as {{fatal}} slight ones, and a serious crash as much as {{serious}}.',
    repeated: 'A hotspot counts again each time the route comes back to it.',
  },
  comparison: {
    title: 'How it compares',
    route: 'This route',
    reference: '{{distance}} of the worst roads',
    weight: '{{weight}} a year',
    unit: 'Crashes, weighted by injury',
    share:
      'This route has {{score}}% of the crash history of the worst roads, so it scores {{score}}.',
    capped:
      'This route has at least the crash history of the worst roads, so it scores {{score}}.',
    definition:
      'That level is set for each area, usually so that about 1 in 20 stretches of road reaches it.',
  },
  traffic: {
    title: 'Allowing for traffic',
    baseline: {
      fastest: 'the fastest route',
      via: 'the route via {{road}}',
      other: 'the other route',
    },
    lower:
      'Per vehicle, about {{percent}}% less crash history than {{baseline}}',
    higher:
      'Per vehicle, about {{percent}}% more crash history than {{baseline}}',
    multiple:
      'Per vehicle, about {{factor}} times the crash history of {{baseline}}',
    similar: 'Per vehicle, about the same crash history as {{baseline}}',
    single: 'There’s no other route to compare per vehicle',
    labels: {
      selected: 'This route',
      fastest: 'Fastest route',
      via: 'Via {{road}}',
      other: 'Other route',
    },
    explanation:
      'Busy roads have more crashes partly because more people use them. The score doesn’t allow for that, but our choice of routes does: it divides each road’s crashes by its traffic.',
    basis: {
      defaults:
        'We have no traffic counts for these roads, so this is a rough estimate from typical traffic on each kind of road.',
      mixed:
        'Traffic counts cover about {{percent}}% of the distance. The rest uses typical traffic for each kind of road.',
      counts: 'The traffic figures come from counts on these roads.',
    },
    omittedMotorways:
      'Freeways, which the crash data leaves out, are given a typical freeway’s crash rate.',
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
    earlierHotspot:
      'These figures are from an earlier release of the data, saved with your trip.',
    area: 'These records cover the {{area}} area, not all of {{region}}.',
    partOfRegion: 'These records cover only part of {{region}}.',
    omitsMotorways:
      'These records leave out freeways, so routes that rely on them get no score.',
    noSeriousLevel:
      'These records don’t separate serious from slight injuries, so both count as slight.',
    fatalOnly: 'These records hold only fatal crashes.',
  },
  limits: {
    title: 'What the score doesn’t say',
    chance: {
      title: 'Your chance of a crash',
      message: 'It counts past crashes, and busy roads collect more of them.',
    },
    driving: {
      title: 'How well you drive',
      message: 'Your speed and braking play no part. Only the roads do.',
    },
    conditions: {
      title: 'What the road is like today',
      message:
        'Weather, time of day and recent road work aren’t included. A low score still needs your full attention.',
    },
  },
  hotspot: {
    title: 'Crash hotspot',
    mapLabel: 'Map of {{name}}',
    crashCount_one: '1 injury crash',
    crashCount_other: '{{count}} injury crashes',
    period_one: 'in 1 year',
    period_other: 'in {{count}} years',
    severityTitle: 'Crashes by worst injury',
    patterns: {
      title: 'What to watch for',
      pedestrian: {
        title: 'People crossing',
        count: '{{count}} of {{total}} involved someone on foot',
      },
      cyclist: {
        title: 'People on bikes',
        count: '{{count}} of {{total}} involved a cyclist',
      },
      turnAcrossTraffic: {
        US: {
          title: 'Cars turning left',
          count: '{{count}} of {{total}} involved a left turn',
        },
        GB: {
          title: 'Cars turning right',
          count: '{{count}} of {{total}} involved a right turn',
        },
      },
      rearEnd: {
        title: 'Sudden stops',
        count: '{{count}} of {{total}} were rear-end crashes',
      },
      detail: '{{description}}, {{ratio}} times the usual share',
    },
    visits: {
      title: 'You and this spot',
      count_zero: 'Not passed in the last {{days}} days',
      count_one: 'Passed once in the last {{days}} days',
      count_other: 'Passed {{count}} times in the last {{days}} days',
      none: 'On the drives that Fairmile recorded',
      only: 'On {{name}}',
      mostly: 'Mostly on {{name}}',
      latest: 'Most recently on {{name}}',
      error: 'Couldn’t read your trips',
    },
  },
} as const;
