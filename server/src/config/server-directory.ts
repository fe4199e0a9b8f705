import { dirname } from 'node:path';

/** `SERVER_DIRECTORY` is the package root when the code runs from either src/ or dist/. */
export const SERVER_DIRECTORY = dirname(
  require.resolve('fairmile-server/package.json'),
);
