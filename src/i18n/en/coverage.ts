export const coverage = {
  title: 'Coverage',
  introduction:
    'Crash data downloads by itself where you drive or plan. Download an area now to score drives there with no signal.',
  search: 'City, state or country',
  clearSearch: 'Clear search',
  sections: {
    stored: 'On this phone',
    available: 'Ready to download',
    unavailable: 'No crash data yet',
  },
  size: {
    kilobytes: '{{size}}\u00A0KB',
    megabytes: '{{size}}\u00A0MB',
  },
  hotspots_one: '1 hotspot · {{size}}',
  hotspots_other: '{{total}} hotspots · {{size}}',
  partOf: 'Part of {{region}}',
  areaPair: '{{first}} and {{last}}',
  includes: 'Includes {{city}}',
  omitsMotorways: 'Freeways not included',
  showMap: 'Show on map',
  mapLabel: 'Map of the crash data for {{area}}',
  updateAvailable: 'Newer data available',
  interrupted: 'Download paused',
  progress: 'Downloading… {{percent}}%',
  progressLabel: 'Downloading {{region}}',
  actions: {
    download: 'Download {{region}}',
    update: 'Update {{region}}',
    resume: 'Resume the download of {{region}}',
    cancel: 'Cancel the download of {{region}}',
    remove: 'Remove {{region}}',
  },
  removal: {
    title: 'Remove {{region}} from this phone?',
    message:
      'Your trips keep their scores. The data downloads again if you’re in the area or plan a route there.',
    confirm: 'Remove',
  },
  outdated: 'Couldn’t check for new data.',
  errorTitle: 'Couldn’t load the areas',
  noResults: {
    title: 'No area matches “{{query}}”',
    message:
      'Try a nearby city, or its state or country. Only Great Britain and 29 US states can be covered.',
    action: 'Show all areas',
  },
  /** `britishNames` holds the other names by which drivers search for Great Britain. */
  britishNames: 'UK, United Kingdom, England, Scotland, Wales',
} as const;
