import { readFileSync } from 'node:fs';

import type { ZodType } from 'zod';

import { parseWithSchema } from '@server/file-import/parse-with-schema';

import { InputError } from './runCommand';

/** Throws an `InputError` that names `filePath` and the first invalid property. */
export function readJsonFile<Value>(
  filePath: string,
  schema: ZodType<Value>,
): Value {
  try {
    // `TextDecoder` strips a byte order mark, which `JSON.parse` rejects.
    const text = new TextDecoder().decode(readFileSync(filePath));
    return parseWithSchema(schema, JSON.parse(text));
  } catch (error) {
    throw new InputError(`${filePath}: ${(error as Error).message}`);
  }
}
