export const trips = {
  title: 'Trips',
  empty: 'No drives yet – your first drive will appear here automatically',
  loadFailed: 'Couldn’t load your trips',
  offline:
    'You’re offline. Drives are still recorded, and sync when you reconnect.',
  syncFailed: 'Couldn’t sync. Your trips are kept on this phone.',
  defaultName: {
    morning: 'Morning drive',
    afternoon: 'Afternoon drive',
    evening: 'Evening drive',
    night: 'Night drive',
  },
  derivedTitle: {
    between: '{{start}} → {{end}}',
    around: 'Around {{start}}',
    roundTrip: 'Round trip from {{start}}',
    from: 'From {{start}}',
    to: 'To {{end}}',
  },
  question: {
    title: 'Was this a drive?',
    reasons: {
      flightSpeed: 'It was as fast as a plane.',
      railSpeed: 'It was as fast as a train.',
      lowSpeed: 'It never got faster than a bike.',
      offRoad:
        'It didn’t follow the roads, so it may have been a train or a ferry.',
    },
    note: 'Only your own driving should count toward your average.',
    yes: 'Yes',
    no: 'No',
    yesLabel: 'Yes, {{title}} was a drive',
    noLabel: 'No, {{title}} was not a drive',
    confirm: 'Yes, I drove',
    reject: 'Not a drive',
  },
  tag: {
    processing: 'Waiting for crash data',
    unscored: 'Not scored',
    excluded: 'Not a drive',
    failed: 'Recording failed',
    saferRoute: 'Safer route found',
    notSynced: 'Not synced yet',
    syncFailed: 'Couldn’t sync',
  },
  recording: {
    title: 'Drive in progress',
    subtitle: 'Since {{time}} · {{distance}}',
  },
  delete: {
    action: 'Delete trip',
    title: 'Delete this trip?',
    message:
      '“{{name}}” and its route, score and feedback will be erased from all your phones. This can’t be undone.',
    done: 'Trip deleted',
  },
  rename: {
    action: 'Rename trip',
    label: 'Trip name',
    hint: 'Leave it empty to use “{{name}}”.',
  },
  exclude: {
    action: 'Not a drive (I was a passenger)',
    note: 'Leaves it out of your average and quotes',
    undoAction: 'Count as a drive',
    undo: 'Undo',
  },
  detail: {
    map: 'Map of the trip',
    moreActions: 'More actions',
    timeRange: '{{start}}–{{end}}',
    riskProfile: 'Risk along the way',
    hotspots: 'Hotspots passed · {{total}}',
    noHotspots: 'No crash hotspots on this route',
    showMoreHotspots: 'Show more hotspots',
    gaps: 'Gray dots mark {{distance}} that GPS didn’t record. That part is left out of the score.',
    syncRefused: 'This trip couldn’t sync. {{reason}}',
    missingTitle: 'This trip was deleted',
    loadFailed: 'Couldn’t load this trip',
  },
  notice: {
    processing: {
      title: 'Waiting for crash data',
      message:
        'This trip gets its score as soon as the crash data for the area has downloaded.',
      action: 'Download now',
    },
    excluded: {
      title: 'Marked as not a drive',
      message: 'It doesn’t count toward your average or insurance quotes.',
    },
    autoExcluded: {
      title: 'Too fast to be a drive',
      message:
        'This looks like a flight or a high-speed train, so it doesn’t count toward your average or insurance quotes.',
    },
    failed: {
      emptyMessage:
        'Location access was turned off before any driving was recorded.',
      title: 'Recording stopped early',
      message:
        'Location access was turned off during the drive. The part recorded until then is kept, without a score.',
      action: 'Check location access',
    },
    seeCoverage: 'See covered areas',
  },
  feedback: {
    saferRoute: 'A safer route was {{points}} points lower',
    via: 'Via {{road}}, {{time}}',
    alternative: 'Dotted on the map, {{time}}',
    longer: '{{duration}} longer',
    shorter: '{{duration}} quicker',
    sameTime: 'about the same time',
    useRoute: 'Use this route next time',
    stretch: 'High-risk stretch',
    stretchAlong: '{{distance}} along {{road}}',
    stretchFrom: '{{distance}}, starting {{offset}} into the trip',
    improved: '{{points}} points below your average',
    improvedNote: 'Less crash history than your previous 30 days',
    showOnMap: 'Shows it on the map',
    showMore: 'Show all feedback',
  },
} as const;
