import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll } from 'vitest';

/** Creates a directory that is removed in `afterAll` of the enclosing suite. */
export function setUpTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'fairmile-roads-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}
