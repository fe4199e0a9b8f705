import { SESSION_IDLE_DAYS } from '@rules/account';

export const settings = {
  title: 'Settings',
  insurance: 'Insurance',
  display: {
    title: 'Display',
    units: 'Distances',
    miles: 'Miles',
    kilometres: 'Kilometers',
    appearance: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  data: {
    title: 'Your data',
    coverage: 'Coverage',
    coverageNote: 'Where drives can be scored',
    export: 'Export my data',
    exportNote: 'All of it, in one JSON file',
    exportedPhoneOnly:
      'Couldn’t download your backup, so the file has only what’s on this phone.',
    storageFull:
      'Your backup is full, so new trips and plans stay on this phone only. Delete old ones to make room.',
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
    failed:
      'Everything was backed up at the last sync, but Fairmile couldn’t check just now. Your trips will be removed from this phone, and recording will stop.',
    complete:
      'Everything is backed up. Your trips will be removed from this phone, and recording will stop.',
    newTrips_one: '{{count}} trip hasn’t finished syncing and may be lost.',
    newTrips_other: '{{count}} trips haven’t finished syncing and may be lost.',
    editedTrips_one:
      'Your changes to {{count}} trip haven’t finished syncing and may be lost. The trip itself is backed up.',
    editedTrips_other:
      'Your changes to {{count}} trips haven’t finished syncing and may be lost. The trips themselves are backed up.',
    plans_one: '{{count}} saved plan hasn’t finished syncing and may be lost.',
    plans_other:
      '{{count}} saved plans haven’t finished syncing and may be lost.',
    deletions_one:
      '{{count}} trip or plan that you deleted may still be in your backup.',
    deletions_other:
      '{{count}} trips or plans that you deleted may still be in your backup.',
    preferences: 'Your latest changes to settings may be lost.',
    withdrawal:
      'Your withdrawal from insurance quotes isn’t confirmed, and won’t be sent once you sign out.',
    recording: 'The drive being recorded will be lost.',
  },
  removeData: {
    title: 'Remove your trips from this phone?',
    message:
      'Fairmile can’t check your backup until you sign in again, so any trip missing from it is gone for good. Recording will stop. This doesn’t delete your account.',
    confirm: 'Remove trips',
  },
  inactiveUsers: {
    title: 'Left on this phone',
    ownAccount: 'Your earlier account',
    tripCount_one: '{{count}} trip',
    tripCount_other: '{{count}} trips',
    remove: 'Remove',
    removeLabel: 'Remove the data of {{name}}',
    removeTitle: 'Remove this data from the phone?',
    removeMessage:
      'The trips, saved plans and settings of {{name}} will be erased from this phone. Anything that wasn’t backed up will be lost.',
  },
  deleteAccount: {
    action: 'Delete account',
    title: 'Delete your account?',
    message: 'This can’t be undone. To keep a copy, export your data first.',
    consequences: 'What happens',
    trips: 'Your trips, plans and scores are erased',
    tripsNote: 'From Fairmile’s servers and from this phone',
    insurers: 'Insurers are told to erase your requests',
    phones: 'Other signed-in phones stop recording',
    phonesNote: `They erase their copies once online. If a phone stays offline for ${SESSION_IDLE_DAYS} days or is no longer signed in as you, remove your trips there.`,
    password: 'Confirm with your password',
    submit: 'Delete my account',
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
      'A hotspot counts each time you pass it. The total is spread over the route’s length, so long and short drives compare.',
    scale: 'The result runs from 0 to 100',
    scaleNote:
      '100 is a level set for each region, usually that of its worst 5% of road. Up to {{low}} is low, up to {{moderate}} is moderate, and above that is high.',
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
