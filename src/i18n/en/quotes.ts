import { MIN_SCORED_TRIP_COUNT } from '@rules/quotes';

export const quotes = {
  title: 'Insurance quotes',
  listPair: '{{first}} and {{last}}',
  scoredTrips_one: '1 scored trip',
  scoredTrips_other: '{{count}} scored trips',
  loadFailed: 'Couldn’t load quotes',
  settings: {
    none: 'Off. Nothing is shared.',
    granted: 'On. Tap to get or see quotes.',
    outdated: 'Paused. Tap to review the insurers.',
    suspended: 'Paused. Tap to confirm your consent.',
    withdrawalPending: 'Off. Finishing when you’re online.',
    toggle: 'Share my score for insurance quotes',
  },
  consent: {
    headline: 'Let your safer routes speak for you',
    introduction:
      'Ask insurers for a price based on your Route Risk Scores. It’s optional, and you can withdraw at any time.',
    outdated:
      'The insurers or terms have changed. Nothing more is shared until you agree again.',
    sharedTitle: 'Shared when you ask for quotes',
    sharedScore: 'Your average score and trip count',
    sharedDetails: 'ZIP or postcode, birth date, vehicle',
    neverSharedTitle: 'Never shared',
    neverShared: 'Where or when you drive, or your email',
    recipientsTitle: 'Who receives it',
    recipientsNote:
      'Only those that quote in your area. If you withdraw, we delete your requests and tell them to do the same.',
    agreement: 'I agree to share this with these insurers',
    submit: 'Agree and continue',
  },
  progress: {
    count: '{{tripCount}} of {{requiredCount}} scored trips',
    remaining: '{{count}} to go',
    ready: 'Ready',
    averageSoFar: 'Your average so far is {{score}} ({{band}}).',
    average: 'Your average is {{score}} ({{band}}).',
    noTrips: 'Drive as usual. Your scored trips count up here.',
  },
  form: {
    aboutYou: 'About you',
    yourVehicle: 'Your vehicle',
    postcode: 'ZIP or postcode',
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
      postcode: 'Enter a US ZIP code or a UK postcode',
      birthDate: 'Enter a date as {{pattern}}',
      age: 'You must be {{minimum}} to {{maximum}} years old',
      vehicleYear: 'Enter a year from {{minimum}} to {{maximum}}',
      vehicleMake: 'Enter the make',
      vehicleModel: 'Enter the model',
    },
  },
  details: {
    previewTitle: 'What will be sent',
    previewMessage: 'This and a random reference number. Nothing else.',
    sharedTitle: 'What was shared',
    sharedMessage: 'Sent on {{date}} at {{time}}. Nothing else was shared.',
    avgScore: 'Average score',
    tripCount: 'Scored trips',
    vehicle: 'Vehicle',
    recipients: 'Insurers',
    reference: 'Reference',
    notEntered: 'Not entered yet',
    noScore: 'No score yet',
    noRecipients: 'None in this area yet',
    anyRecipients: 'Those that quote in your area',
  },
  results: {
    seeShared: 'See what was shared',
    requested: 'Requested {{day}}',
    summary: '{{outcome}} · {{day}}',
    quoted_one: '1 quote · Requested {{day}}',
    quoted_other: '{{count}} quotes · Requested {{day}}',
    perMonth: '{{currency}} a month',
    validUntil: 'Valid until {{date}}',
    expiredOn: 'Expired {{date}}',
    lowestPrice: 'Lowest price',
    viewOffer: 'View offer',
    viewOfferFrom: 'View offer from {{insurer}}',
    disclaimer: 'Prices are estimates. The insurer confirms the final price.',
    newRequest: 'Request new quotes',
    editRequest: 'Change details',
    earlierRequest: 'Earlier request',
    earlierTitle: 'Earlier requests',
    fromPrice: 'From {{price}} a month',
    missing: 'This request was deleted',
    submission: {
      pending: 'Waiting for {{insurer}}',
      declined: '{{insurer}} can’t offer a quote',
      failed: '{{insurer}} didn’t answer',
    },
    outcome: {
      sending: 'Asking insurers',
      expired: 'Expired',
      declined: 'No offers',
      error: 'No answer',
      undelivered: 'Didn’t go through',
    },
    explanation: {
      sending: {
        title: 'Asking insurers for prices',
        message: 'This takes a few seconds. You can leave and come back.',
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
        message: 'We didn’t hear back from every insurer. Please try again.',
      },
      undelivered: {
        title: 'Your request didn’t go through',
        message: 'Your details are saved. Check your connection and try again.',
      },
    },
  },
  unavailable: {
    title: 'Quotes aren’t available yet',
    message:
      'No insurer offers quotes through Fairmile yet. Your scored trips will count when one does.',
    action: 'Back to Settings',
  },
  withdrawal: {
    action: 'Withdraw consent',
    title: 'Withdraw consent?',
    message:
      'We’ll delete all your quote requests and quotes, and tell every insurer that received your details to erase them. Your trips stay as they are.',
    confirm: 'Withdraw and delete',
    cancel: 'Keep quotes on',
    done: 'Consent withdrawn. Your quotes are deleted.',
    pending:
      'Consent is withdrawn on this phone. We’ll tell the insurers as soon as you’re back online.',
  },
} as const;

/** Keyed by the API's error code. */
export const quoteErrors = {
  consent_required: 'Please agree to share your details first.',
  consent_outdated: 'The insurers have just changed. Please review them again.',
  quotes_unavailable: 'Quotes aren’t available yet.',
  region_not_served: 'No insurer quotes in this ZIP or postcode area yet.',
  too_few_trips: `At least ${MIN_SCORED_TRIP_COUNT} scored trips needed`,
  retry_window_closed: 'This request is too old to retry. Request new quotes.',
  quote_limit_reached:
    'You’ve reached the daily limit for quote requests. Try again tomorrow.',
} as const;
