export const QUOTE_SCHEMA = '';
