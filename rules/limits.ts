const KIBIBYTE = 1024;
const MEBIBYTE = 1024 * KIBIBYTE;

/** Body limit of every route except the two sync routes. */
export const MAX_BODY_BYTES = 64 * KIBIBYTE;
/** Body limit of `/trips` and `/planned-routes`. */
export const MAX_SYNC_BODY_BYTES = 8 * MEBIBYTE;
export const MAX_JSON_DEPTH = 12;

/** Trips or planned routes in one push, and in one page of a pull. */
export const MAX_SYNC_BATCH_SIZE = 50;
/** A pull page ends with the record that takes it past this size. */
export const SYNC_PAGE_BYTES = MEBIBYTE;
export const MAX_DELETE_BATCH_SIZE = 500;

/** Over 27 hours at one point a second. */
export const MAX_TRACK_POINTS = 100_000;
export const MAX_TRIP_PASSES = 15_000;
export const MAX_TRIP_FEEDBACK_ITEMS = 1_000;
export const MAX_PLAN_MANEUVERS = 2_000;
export const MAX_ROUTE_DISTANCE_M = 10_000_000;
export const MAX_ROUTE_DURATION_S = 30 * 24 * 60 * 60;
export const MAX_POLYLINE_LENGTH = 1_000_000;

export const MAX_TRIP_LABEL_LENGTH = 100;
/** Place labels, road names, instructions and feedback text. */
export const MAX_TEXT_LENGTH = 500;
