export const recording = {
  modes: { high: 'High', balanced: 'Balanced', saver: 'Battery saver' },
  banners: {
    detectionOff: 'Automatic trip detection off – tap to enable',
    dismiss: 'Dismiss',
    permissionRevoked: {
      title: 'Recording stopped',
      message:
        'Location access was turned off during your drive. Anything recorded before that is saved, without a score.',
      action: 'Restore access',
    },
    gpsRefused: {
      title: 'Your phone blocked recording',
      message:
        'In your phone’s settings, check that location is on and that Fairmile may run in the background.',
      action: 'Open phone settings',
    },
    lowBattery: {
      title: 'Battery saver was turned on',
      message:
        'Below 15% battery, Fairmile tracks less often. Your own setting is unchanged.',
      action: 'Got it',
    },
    notificationsOff: {
      title: 'Get your score as you park',
      message: 'Fairmile can send one notification after each drive.',
      action: 'Allow notifications',
    },
  },
  bar: {
    title: 'Recording drive',
    label: 'Recording drive, {{distance}}. Open live drive',
  },
  start: {
    title: 'Fairmile can’t record yet',
    locationOff:
      'Location is switched off on this phone. Turn it on to record a drive.',
    foreground:
      'Allow location access while you use the app to record a drive.',
    approximate:
      'Turn on precise location for Fairmile, so it can tell which roads you take.',
    gpsRefused:
      'Your phone would not start GPS. Check that location is on and try again.',
  },
  permissions: {
    step: 'Step {{number}} of {{total}}',
    skip: 'Not now',
    continue: 'Continue',
    continueWithout: 'Continue without it',
    foreground: {
      title: 'Start where you are',
      message:
        'Fairmile uses your location to plan routes from here and to record the drives you start. Recorded drives are uploaded to your account.',
      firstPoint: 'Drives are scored on your phone',
      secondPoint: 'Insurers never see where you go',
      deniedTitle: 'Location is not allowed',
      deniedMessage:
        'You can still plan routes from an address, but Fairmile can’t record drives. To change that, allow location in your phone’s settings.',
    },
    background: {
      title: 'Record drives without lifting a finger',
      message:
        'Fairmile collects location data to detect and record your drives, even when the app is closed or not in use. Their routes are uploaded to your account.',
      firstPoint: 'GPS stays off while you’re parked',
      secondPoint: 'You choose how much battery it uses',
      deniedTitle: 'Detection is off',
      deniedMessage:
        'You can still tap “Start drive” before you leave. To record automatically, set location to “Always” in your phone’s settings.',
    },
    motion: {
      title: 'Catch drives sooner',
      message:
        'While the app is open, your phone’s motion sensor tells driving from walking, so trips start and end on time.',
      firstPoint: 'Uses almost no battery',
      secondPoint: 'Motion data never leaves your phone',
      deniedTitle: 'Motion is not allowed',
      deniedMessage:
        'Fairmile will detect drives from your speed instead. You can allow motion in your phone’s settings at any time.',
    },
    approximate: {
      deniedTitle: 'Precise location is off',
      deniedMessage:
        'An approximate location can’t tell which road you are on. Turn on precise location for Fairmile in your phone’s settings.',
    },
    locationOff: {
      deniedTitle: 'Location is switched off',
      deniedMessage:
        'Location is off for this whole phone. Turn it on in your phone’s settings to record drives.',
    },
  },
  settings: {
    title: 'Recording',
    frequency: 'Tracking frequency',
    modeNotes: {
      high: 'A point every second. The most exact line, and the most battery.',
      balanced:
        'A point every 5 seconds. Exact enough for city streets, on less battery.',
      saver:
        'A point every 15 seconds. The least battery; may cut some corners.',
    },
    nextDrive: 'Applies from your next drive.',
    detection: 'Automatic detection',
    detectionOn: 'GPS stays off while you’re parked',
    detectionOff: 'Tap “Start drive” to record a trip',
    detectionBlocked: 'Waiting for location access',
    blockers: {
      locationOff: {
        title: 'Turn on location',
        subtitle: 'It is off for this whole phone',
      },
      foreground: {
        title: 'Allow location',
        subtitle: 'Needed to record any drive',
      },
      approximate: {
        title: 'Turn on precise location',
        subtitle: 'Needed to tell which road you are on',
      },
      background: {
        title: 'Set location to “Always”',
        subtitle: 'Now allowed only while using the app',
      },
    },
    motion: {
      title: 'Allow motion',
      subtitle: 'Optional. Starts trips sooner',
    },
    notifications: {
      title: 'Allow notifications',
      subtitle: 'Get your score as you park',
    },
  },
  notifications: {
    channel: 'Drives',
    service: {
      confirming: {
        title: 'Checking whether you’re driving',
        body: 'This stops by itself if you aren’t.',
      },
      recording: {
        title: 'Recording your drive',
        body: 'Tap to see it or end it.',
      },
    },
    scored: {
      title: 'Drive scored {{score}} · {{band}}',
      body: 'See the hotspots you passed and your feedback.',
    },
    unscored: {
      title: 'Drive saved',
      body: 'This one could not be scored. Tap to see why.',
    },
    processing: {
      title: 'Drive saved',
      body: 'It will be scored once the crash data for this area has downloaded.',
    },
    permissionRevoked: {
      title: 'Recording stopped',
      body: 'Location access was turned off during your drive. Open Fairmile to restore it.',
    },
    gpsRefused: {
      title: 'Driving? Tap to record',
      body: 'Your phone didn’t let Fairmile start by itself. Tap only when it’s safe to.',
    },
    lowBattery: {
      title: 'Battery saver is on',
      body: 'Your battery is below 15%, so Fairmile is tracking less often.',
    },
    unconfirmed: {
      title: 'Was this a drive?',
      body: 'Your last trip didn’t look like one. Tap to answer.',
    },
    excluded: {
      title: 'Trip saved as not a drive',
      body: 'It was too fast for a car. Tap to change that.',
    },
  },
} as const;
