export const settings = {
  title: 'Settings',
  insurance: 'Insurance',
  display: {
    title: 'Display',
    units: 'Distances',
    miles: 'Miles',
    kilometres: 'Kilometres',
    appearance: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  data: {
    title: 'Your data',
    coverage: 'Coverage',
    coverageNote: 'Great Britain and {{count}} US states',
    export: 'Export my data',
    exportNote: 'All of it, in one JSON file',
  },
  account: {
    title: 'Account',
    about: 'About Fairmile',
    version: 'Version {{version}}',
  },
  signOut: {
    action: 'Sign out',
    anyway: 'Sign out anyway',
    title: 'Sign out?',
    synced:
      'Everything is backed up. Your trips will be removed from this phone, and recording will stop.',
    unsyncedTrips_one: '{{count}} trip hasn’t synced yet and will be lost.',
    unsyncedTrips_other: '{{count}} trips haven’t synced yet and will be lost.',
    otherChanges:
      'Fairmile couldn’t sync just now, so recent changes may be lost.',
    withdrawal:
      'Your withdrawal from insurance quotes hasn’t been sent yet, and won’t be.',
    recording: 'The drive being recorded will be lost.',
  },
  deleteAccount: {
    action: 'Delete account',
    title: 'Delete your account?',
    message: 'This can’t be undone. To keep a copy, export your data first.',
    consequences: 'What happens',
    trips: 'Your trips, plans and scores are erased',
    tripsNote: 'From Fairmile’s servers and from this phone',
    insurers: 'Insurers are told to erase your requests',
    phones: 'Recording stops and every phone is signed out',
    password: 'Confirm with your password',
    submit: 'Delete my account',
    done: 'Your account has been deleted.',
  },
  about: {
    title: 'About',
    tagline: 'Know the road before you drive it.',
    score: 'How the score works',
    hotspots: 'Crashes form hotspots',
    hotspotsNote:
      'Injury crashes on record are grouped by place. A fatal crash counts {{fatal}} times as much as a slight one, and a serious one {{serious}} times.',
    exposure: 'Your route collects them',
    exposureNote:
      'Every hotspot you pass counts once. The total is spread over the route’s length, so long and short drives compare.',
    scale: 'The result runs from 0 to 100',
    scaleNote:
      '100 matches the worst 5% of road in the region. Up to {{low}} is low, up to {{moderate}} is moderate, and above that is high.',
    limits: 'It describes the past',
    limitsNote:
      'The score is crash history, not a forecast, and busy roads collect more crashes. It says nothing about how you drive.',
    credits: 'Data credits',
    map: 'Roads and places',
    mapCredit: '© OpenStreetMap contributors, Open Database License',
    crashes: 'Crashes: {{region}}',
    privacy: 'Privacy',
    privacyNotice: 'Privacy notice',
    privacyNote: 'What is stored, why, and how to erase it',
  },
} as const;
