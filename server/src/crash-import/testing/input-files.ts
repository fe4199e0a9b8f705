import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setUpTemporaryDirectory } from '../../road-import/testing/temporary-directory';

/** Holds the files of the test file that imports this module. */
export const TEST_DIRECTORY = setUpTemporaryDirectory();

/** Returns the path, which ends with `fileName`. */
export function writeInputFile(
  content: string | Buffer,
  fileName = 'crashes.csv',
): string {
  const path = join(TEST_DIRECTORY, `${randomUUID()}-${fileName}`);
  writeFileSync(path, content);
  return path;
}

export function writeJsonFile(value: unknown, fileName = 'input.json'): string {
  return writeInputFile(JSON.stringify(value), fileName);
}
