import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..', '..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
export const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.dev-data');
