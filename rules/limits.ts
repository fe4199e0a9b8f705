const KIBIBYTE = 1024;
const MEBIBYTE = 1024 * KIBIBYTE;

/** Body limit of every route except the two below. */
export const MAX_BODY_BYTES = 64 * KIBIBYTE;
/** Body limit of `PUT /trips` and `PUT /planned-routes`. */
export const MAX_SYNC_BODY_BYTES = 8 * MEBIBYTE;
export const MAX_JSON_DEPTH = 12;

/** Trips or planned routes in one push, and in one page of a pull. */
export const MAX_SYNC_BATCH_SIZE = 50;
/** Size limit of a pull page, unless its only record is larger. */
export const SYNC_PAGE_BYTES = MEBIBYTE;
export const MAX_DELETE_BATCH_SIZE = 500;

/** Over 27 hours at one point a second. */
export const MAX_TRACK_POINTS = 100_000;

export const MAX_TRIP_LABEL_LENGTH = 100;
export const MAX_PLACE_LABEL_LENGTH = 500;
