export const TRIP_SCHEMA = '';
