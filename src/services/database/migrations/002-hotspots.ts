export const HOTSPOT_SCHEMA = '';
