import { dirname } from 'node:path';

/** The package's root, whether the code runs from src/ or from dist/. */
export const SERVER_DIRECTORY = dirname(
  require.resolve('fairmile-server/package.json'),
);
