import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';

/** Holds the files of the test file that imports this module. */
export const TEST_DIRECTORY = mkdtempSync(
  join(tmpdir(), 'fairmile-crash-import-'),
);

afterAll(() => rmSync(TEST_DIRECTORY, { recursive: true }));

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
