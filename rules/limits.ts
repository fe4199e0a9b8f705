const KIBIBYTE = 1024;
const MEBIBYTE = 1024 * KIBIBYTE;

/** `MAX_BODY_BYTES` applies to every route that `MAX_SYNC_BODY_BYTES` does not cover. */
export const MAX_BODY_BYTES = 64 * KIBIBYTE;
/** `MAX_SYNC_BODY_BYTES` applies to `PUT /trips` and `PUT /planned-routes`. */
export const MAX_SYNC_BODY_BYTES = 8 * MEBIBYTE;
export const MAX_JSON_DEPTH = 12;
/** `MAX_JSON_VALUE_COUNT` is low because class-transformer's time is quadratic in the keys of an object. */
export const MAX_JSON_VALUE_COUNT = 1000;
export const MAX_SYNC_JSON_VALUE_COUNT = 600_000;

/** `MAX_SYNC_BATCH_SIZE` limits the records in one push and in one page of a pull. */
export const MAX_SYNC_BATCH_SIZE = 50;
/** A pull page exceeds `SYNC_PAGE_BYTES` only when it contains a single record. */
export const SYNC_PAGE_BYTES = MEBIBYTE;
export const MAX_DELETE_BATCH_SIZE = 500;

/** `MAX_TRACK_POINTS` allows 27 hours at one point per second. */
export const MAX_TRACK_POINTS = 100_000;

export const MAX_TRIP_LABEL_LENGTH = 100;
export const MAX_PLACE_LABEL_LENGTH = 500;

/** `MAX_POLYLINE_LENGTH` characters encode about 180,000 points of a road route. */
export const MAX_POLYLINE_LENGTH = 1_000_000;
export const MAX_ROUTE_STOP_COUNT = 3;
export const MAX_ROUTE_MANEUVER_COUNT = 5000;
/** `MAX_ROUTE_TEXT_LENGTH` applies to each instruction and road name of a route. */
export const MAX_ROUTE_TEXT_LENGTH = 1000;

/** `MAX_TRACK_LENGTH` allows 20 characters for each of `MAX_TRACK_POINTS`; a recorded point averages about 10. */
export const MAX_TRACK_LENGTH = 2_000_000;
/** A 12-hour urban drive has about a third of `MAX_TRIP_PASS_COUNT` passes. */
export const MAX_TRIP_PASS_COUNT = 30_000;
export const MAX_TRIP_FEEDBACK_COUNT = 5000;
export const MAX_RISK_PROFILE_LENGTH = 256;
export const MAX_HOTSPOT_ROAD_NAME_COUNT = 20;
/** `MAX_IDENTIFIER_LENGTH` applies to a hotspot id, a region code and a dataset version. */
export const MAX_IDENTIFIER_LENGTH = 200;
