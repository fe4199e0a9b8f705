/** The most `positions` in one `POST /area-names`: both ends of 100 trips. */
export const MAX_AREA_NAME_POSITIONS = 200;
