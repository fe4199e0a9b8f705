import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setUpTemporaryDirectory } from '../../road-import/testing/temporary-directory';

/** `TEST_DIRECTORY` is removed after the importing test file finishes. */
export const TEST_DIRECTORY = setUpTemporaryDirectory();

/** Writes `content` to a unique path that ends with `fileName`, and returns the path. */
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
