export const SKIP_REASON_LABELS = {
  deleted: 'deleted by the publisher',
  missingDate: 'no date',
  outsideYears: 'outside the years',
  noInjury: 'no injury',
  unknownSeverity: 'unknown severity',
  missingCoordinates: 'no coordinates',
  outsideRegion: 'outside the region',
  repeatedId: 'repeated id',
  geocoderDefault: 'geocoder default',
};

export type SkipReason = keyof typeof SKIP_REASON_LABELS;
