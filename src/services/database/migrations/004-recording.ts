export const RECORDING_SCHEMA = '';
