/**
 * `MAX_AREA_NAME_POSITIONS` limits the `positions` of one `POST /area-names` to both endpoints of
 * 100 trips.
 */
export const MAX_AREA_NAME_POSITIONS = 200;
