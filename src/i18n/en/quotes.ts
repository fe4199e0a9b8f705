import { MIN_SCORED_TRIP_COUNT } from '@rules/quotes';
import { COUNTED_PERIOD_MONTHS } from '@rules/tripVerification';

const PERIOD = `${COUNTED_PERIOD_MONTHS} months`;

export const quotes = {
  title: 'Insurance quotes',
  listPair: '{{first}} and {{last}}',
  drives_one: '1 drive',
  drives_other: '{{count}} drives',
  goBack: 'Go back',
  loadFailed: 'Couldn’t load quotes',
  settings: {
    unknown: 'Not checked yet. Tap to check.',
    none: 'Off. Nothing is shared.',
    noneUnconfirmed: 'Off when last checked.',
    granted: 'On. Tap to get or see quotes.',
    grantedUnconfirmed: 'On when last checked.',
    outdated: 'Paused. Tap to review what’s changed.',
    suspended: 'Paused. Tap to confirm your choice.',
    withdrawalPending: 'Withdrawal pending. We’ll keep trying.',
    toggle: 'Share my score for insurance quotes',
  },
  notice: {
    outdated:
      'The insurers or terms have changed. Nothing more is shared until you agree again.',
    suspended:
      'We had to restore Fairmile from a backup, which may have missed your latest choice. Nothing more is shared until you agree again.',
    withdrawalPending:
      'Withdrawal pending. Your details are erased from this phone, but we couldn’t confirm yet that your quotes are deleted. We’ll keep trying.',
    erased:
      'Your earlier consent has ended, for example on another phone, so your details and quotes were erased here too.',
  },
  consent: {
    headline: 'Let your safer routes speak for you',
    introduction:
      'Ask insurers for a price based on your Route Risk Scores. You can withdraw at any time.',
    sharedTitle: 'Shared when you ask for quotes',
    sharedScore: 'Average score, drives, distance',
    sharedScoreNote: `Last ${PERIOD}; longer drives count more.`,
    sharedRemovals: 'How many drives you remove',
    sharedRemovalsNote:
      'Counted drives that you delete or mark “Not a drive” once you’ve agreed.',
    sharedDetails: 'ZIP code, date of birth, vehicle',
    neverSharedTitle: 'Never shared',
    neverShared: 'Where or when you drive, or your email',
    recipientsTitle: 'Who receives it',
    recipientsNote:
      'Only those that quote in your area. If you withdraw, we delete your requests and tell them to do the same.',
    agreement: 'I agree to share this with these insurers',
    submit: 'Agree and continue',
  },
  figure: {
    title: 'What insurers would see',
    basis: `{{drives}}, {{distance}} in the last ${PERIOD}. Longer drives count for more.`,
    removed_one: 'They also see that you removed 1 drive.',
    removed_other: 'They also see that you removed {{count}} drives.',
    safer: 'Safer',
    you: 'You',
    wouldHaveBeen: 'Would have been {{score}}',
    scale: 'Your average is {{score}} out of 100. Lower is safer.',
    high: 'A high score can raise a price. Nothing is sent until you tap Get quotes.',
  },
  journeys: {
    title: 'Lower it first',
    reduction: '−{{points}}',
    reductionLabel:
      '{{journey}}. {{route}}. Your average would have been {{points}} lower.',
    note: `Worked out from your own drives. Past drives count for ${PERIOD}, so your average moves gradually, and a lower score doesn’t guarantee a lower price.`,
  },
  progress: {
    count: '{{tripCount}} of {{requiredCount}} scored trips',
    counted: '{{tripCount}} of {{requiredCount}} trips counted',
    remaining: '{{count}} to go',
    averageSoFar: 'Your average so far is {{score}} ({{band}}).',
    noTrips: 'Drive as usual. Your scored trips count up here.',
    ready: 'Ready for quotes',
    readyNote: 'Insurers would see {{score}}, from {{drives}}',
    remainingNote_one: '1 more trip until you can get quotes',
    remainingNote_other: '{{count}} more trips until you can get quotes',
  },
  uncounted: {
    title: 'Not counted',
    unsynced_one: '1 trip is waiting to sync.',
    unsynced_other: '{{count}} trips are waiting to sync.',
    pending_one: '1 trip is still being checked.',
    pending_other: '{{count}} trips are still being checked.',
    tooOld_one: `1 trip is over ${PERIOD} old.`,
    tooOld_other: `{{count}} trips are over ${PERIOD} old.`,
    duplicate_one: '1 trip is a second recording of the same drive.',
    duplicate_other:
      '{{count}} trips are second recordings of the same drives.',
    unscored_one: '1 trip can’t be scored with the latest crash data.',
    unscored_other:
      '{{count}} trips can’t be scored with the latest crash data.',
    implausibleTimes_one: '1 trip has dates or times that can’t be right.',
    implausibleTimes_other:
      '{{count}} trips have dates or times that can’t be right.',
    implausibleSpeed_one: '1 trip is too fast or too slow for a car.',
    implausibleSpeed_other:
      '{{count}} trips are too fast or too slow for a car.',
    sparsePoints_one: '1 trip has too few GPS positions to check.',
    sparsePoints_other: '{{count}} trips have too few GPS positions to check.',
    offRoad_one: '1 trip doesn’t follow the roads on our map.',
    offRoad_other: '{{count}} trips don’t follow the roads on our map.',
  },
  tripNote: {
    title: 'Doesn’t count toward quotes',
    waitingTitle: 'Doesn’t count toward quotes yet',
    unsynced: 'It’s waiting to sync.',
    pending: 'We’re still checking it.',
    tooOld: `Only the last ${PERIOD} count.`,
    duplicate:
      'Another recording of the same drive counts instead, for example from your other phone.',
    unscored: 'It can’t be scored with the latest crash data.',
    implausibleTimes:
      'Its dates or times can’t be right. Check that your phone sets its clock automatically.',
    implausibleSpeed: 'Its speeds are too fast or too slow for a car.',
    sparsePoints: 'It has too few GPS positions for us to check.',
    offRoad:
      'Much of it doesn’t follow the roads on our map, as on a train or ferry, or with a poor GPS signal.',
  },
  form: {
    yourDetails: 'Your details',
    aboutYou: 'About you',
    yourVehicle: 'Your vehicle',
    summary: '{{postcode}} · born {{birthDate}}',
    postcode: 'ZIP code',
    birthDate: 'Date of birth',
    vehicleYear: 'Year',
    vehicleMake: 'Make',
    vehicleModel: 'Model',
    makeExample: 'e.g. Ford',
    modelExample: 'e.g. Focus',
    datePart: { day: 'DD', month: 'MM', year: 'YYYY' },
    preview: 'See what will be sent',
    submit: 'Get quotes',
    syncing: 'Checking your trips…',
    invalid: {
      postcode: 'Enter a 5-digit ZIP code',
      birthDate: 'Enter a date as {{pattern}}',
      age: 'You must be {{minimum}} to {{maximum}} years old',
      vehicleYear: 'Enter a year from {{minimum}} to {{maximum}}',
      vehicleMake: 'Enter the make',
      vehicleModel: 'Enter the model',
    },
  },
  details: {
    previewTitle: 'What will be sent',
    previewMessage: `This and a random reference number, nothing else. It covers ${PERIOD}, and longer drives count for more.`,
    changedTitle: 'This has changed',
    changedMessage:
      'Your figures or the insurers differ from what you last saw. Check them before sending.',
    confirm: 'Send and get quotes',
    sharedTitle: 'What was shared',
    sharedMessage: 'Sent on {{date}} at {{time}}. Nothing else was shared.',
    unconfirmedTitle: 'What’s in this request',
    avgScore: 'Average score',
    tripCount: 'Drives counted',
    totalDistance: 'Distance',
    removedTripCount: 'Drives removed',
    vehicle: 'Vehicle',
    recipients: 'Insurers',
    reference: 'Reference',
    notEntered: 'Not entered yet',
    notValid: 'Needs correcting',
    noScore: 'No score yet',
    noRecipients: 'None in this area yet',
    anyRecipients: 'Those that quote in your area',
  },
  offer: {
    perMonth: 'a month',
    perYear: '{{price}} a year',
    excess: '{{amount}} deductible',
    coverLevel: {
      thirdParty: 'Liability only',
      thirdPartyFireTheft: 'Liability, fire and theft',
      comprehensive: 'Full coverage',
    },
    validUntil: 'Valid until {{date}}',
    expiredOn: 'Expired {{date}}',
    lowestPrice: 'Lowest price',
    view: 'View offer',
    viewFrom: 'View offer from {{insurer}}',
    call: 'Call {{insurer}}',
    callHint: 'When you call, give this reference:',
    contactHint: 'To accept it, contact {{insurer}} and give this reference:',
  },
  results: {
    seeShared: 'See what was shared',
    seeUnconfirmed: 'See what’s in it',
    requested: 'Requested {{day}}',
    summary: '{{outcome}} · {{day}}',
    quoted_one: '1 quote · Requested {{day}}',
    quoted_other: '{{count}} quotes · Requested {{day}}',
    repeated:
      'You’ve already asked with exactly these details, so nothing was sent again.',
    disclaimer:
      'Prices are estimates, and coverage can differ. The insurer confirms the final price.',
    newRequest: 'Request new quotes',
    editRequest: 'Change details',
    earlierRequest: 'Earlier request',
    earlierTitle: 'Other requests',
    fromPrice: 'From {{price}} a month',
    missing: 'This request was deleted',
    submission: {
      pending: 'Waiting for {{insurer}}',
      declined: '{{insurer}} can’t offer a quote',
      failed: '{{insurer}} didn’t answer',
    },
    outcome: {
      sending: 'Asking insurers',
      received: 'Received',
      expired: 'Expired',
      declined: 'No offers',
      error: 'No answer',
      unconfirmed: 'Couldn’t confirm',
    },
    explanation: {
      sending: {
        title: 'Asking insurers for prices',
        message: 'This takes a few seconds. You can leave and come back.',
      },
      received: {
        title: 'We received your request',
        message: 'The results will appear here once the app can connect.',
      },
      expired: {
        title: 'These quotes have expired',
        message: 'Request new ones to get prices for your latest score.',
      },
      declined: {
        title: 'No offers this time',
        message:
          'Insurers don’t give us a reason. Check your details, or ask again after more trips.',
      },
      error: {
        title: 'We couldn’t get your quotes',
        message: 'We didn’t hear back from every insurer.',
      },
      unconfirmed: {
        title: 'Couldn’t confirm your request',
        message:
          'We can’t tell whether it reached the insurers. Check your connection and try again: it stays the same request, not a second one.',
      },
    },
  },
  unavailable: {
    title: 'Quotes aren’t available yet',
    message:
      'No insurer offers quotes through Fairmile yet. Your scored trips will count when one does.',
  },
  updateRequired: {
    title: 'Update Fairmile to get quotes',
    message:
      'What insurers receive has changed, and this version of the app can’t show you the new terms.',
  },
  withdrawal: {
    action: 'Withdraw consent',
    title: 'Withdraw consent?',
    message:
      'We’ll delete all your quote requests and quotes, and tell every insurer that received your details to erase them. Your trips stay as they are.',
    confirm: 'Withdraw and delete',
    cancel: 'Cancel',
    done: 'Consent withdrawn. Your quotes are deleted.',
  },
} as const;

/** `quoteErrors` is keyed by `ErrorCode`. */
export const quoteErrors = {
  consent_required: 'Your consent has changed. Please review it first.',
  consent_outdated: 'The insurers have just changed. Please review them again.',
  consent_text_outdated:
    'Quotes can’t be turned on from this version of Fairmile right now.',
  preview_outdated:
    'Your score or the insurers have changed. Check them, then ask again.',
  removals_unsynced:
    'Couldn’t sync the trips you removed, so your quotes could still include them. Check your connection and try again.',
  quotes_unavailable: 'Quotes aren’t available yet.',
  region_not_served: 'No insurer quotes in this area yet.',
  too_few_trips: `At least ${MIN_SCORED_TRIP_COUNT} scored trips needed`,
  retry_window_closed: 'This request is too old to retry. Request new quotes.',
  quote_limit_reached:
    'You’ve reached the daily limit for quote requests. Try again tomorrow.',
} as const;
