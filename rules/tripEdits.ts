/**
 * `TripEdits` holds the trip fields that the user edits. `mergeEdits` merges each field
 * independently.
 */
export interface TripEdits {
  label: string | null;
  isExcluded: boolean;
  /** `isReviewed` is true once the user has answered whether the trip was a drive. */
  isReviewed: boolean;
}

export const DEFAULT_TRIP_EDITS: TripEdits = {
  label: null,
  isExcluded: false,
  isReviewed: false,
};
