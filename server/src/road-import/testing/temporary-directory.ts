import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll } from 'vitest';

/** A directory that lasts for the enclosing file or `describe`. */
export function setUpTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'fairmile-roads-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}
