export const plan = {
  map: 'Map of routes and crash hotspots',
  currentLocation: 'Current location',
  startingPoint: 'Your starting point',
  droppedPin: 'Dropped pin',
  whereTo: 'Where to?',
  origin: 'From: {{label}}',
  destination: 'To: {{label}}',
  swap: 'Swap start and destination',
  clear: 'Clear route',
  locate: 'Show my position',
  showRoutes: 'Show all routes',
  expand: 'Show more',
  collapse: 'Show less',
  idle: {
    title: 'Plan a safer drive',
    message: 'Search for a place, or press and hold the map.',
    legend: 'Dots mark the heaviest crash hotspots in view',
    savedPlans: 'Saved plans',
  },
  location: {
    undetermined: {
      title: 'Start from where you are',
      message:
        'Fairmile uses your location, while the app is open, as the start of your route.',
      action: 'Allow location',
    },
    denied: {
      title: 'Location is off for Fairmile',
      message:
        'Turn it on in your phone’s settings to start from where you are.',
      action: 'Open phone settings',
    },
    noSignal: {
      title: 'Can’t find your position',
      message: 'Move to a spot with a clearer view of the sky.',
      action: 'Try again',
    },
    choosePlace: 'Choose a place instead',
  },
  search: {
    origin: 'Starting point',
    destination: 'Destination',
    placeholder: 'Address, place or intersection',
    clear: 'Clear search',
    recent: 'Recent',
    clearRecent: 'Clear recent places',
    hintTitle: 'Find a place',
    hint: 'Try a name, an address, a ZIP code, or two streets like “24th & Folsom”.',
    noResultsTitle: 'No places match “{{text}}”',
    noResults:
      'Check the spelling, or go back and press and hold the map to drop a pin.',
    errorTitle: 'Search isn’t working',
  },
  loading: 'Finding routes…',
  noRoute: {
    title: 'No driving route found',
    message:
      'No road that Fairmile knows joins these two places. Try somewhere closer to a road.',
    action: 'Change destination',
  },
  errorTitle: 'Couldn’t get routes',
  staleResult: '{{reason}} These are your last routes, to {{destination}}.',
  download: {
    title: 'Getting crash data',
    regionTitle: 'Getting crash data for {{region}}',
    message: 'Just once. Scores then work offline.',
    failed:
      'These routes can’t be scored until the crash data is on this phone.',
  },
  title_one: 'Route to {{destination}}',
  title_other: '{{count}} routes to {{destination}}',
  verdict: {
    avoidsExposure_zero:
      'Just as quick, and avoids {{percent}}% of the crash exposure',
    avoidsExposure_one:
      '1 more minute avoids {{percent}}% of the crash exposure',
    avoidsExposure_other:
      '{{count}} more minutes avoids {{percent}}% of the crash exposure',
    fastestIsSafer: 'The fastest route is also the safer choice',
    hardlyDiffer: 'These routes hardly differ in crash history',
    fastestUnscored: 'The fastest route has too little crash data to compare',
    onlyRoute: 'This is the only sensible route',
    tooShort: 'This route is too short to score',
    saved: 'Your saved route',
  },
  route: {
    saferChoice: 'Safer choice',
    fastest: 'Fastest',
    via: 'via {{road}}',
    extra: '+{{duration}}',
    uncovered: '{{percent}}% is on roads without crash data',
    topHotspots: 'Top hotspots',
    topHotspotsWithPeriod_one: 'Top hotspots · 1 year of crashes',
    topHotspotsWithPeriod_other: 'Top hotspots · {{count}} years of crashes',
    noHotspots: 'No recorded crashes along this route.',
  },
  directions: {
    title: 'Directions',
    heading: 'To {{destination}}',
    credit: 'Roads © OpenStreetMap contributors',
  },
  save: {
    action: 'Save plan',
    saved: 'Saved',
    notSynced: 'Not synced yet',
    deleteLabel: 'Delete the plan to {{destination}}',
    deleteTitle: 'Delete this plan?',
    deleteMessage:
      'The route to {{destination}} will be removed from all your phones.',
  },
} as const;
