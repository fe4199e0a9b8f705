import { z, type ZodType } from 'zod';
import { readJsonFile } from './input-file';
import { parseWithSchema } from './parse-with-schema';

export const MAPPING_TEXT_SCHEMA = z.string().trim().min(1);

/** `MAPPING_LIST_SCHEMA` converts a scalar to a one-element array, and numbers to strings. */
export const MAPPING_LIST_SCHEMA = z.preprocess(
  (value) =>
    [value]
      .flat()
      .map((item) => (typeof item === 'number' ? String(item) : item)),
  z.array(MAPPING_TEXT_SCHEMA).min(1),
);

/** `nameOrPath` is a key of `builtInFormats` or the path of a JSON file that matches `mappingSchema`. */
export async function loadFormat<Format>(
  nameOrPath: string,
  builtInFormats: Record<string, Format>,
  mappingSchema: ZodType<Format>,
): Promise<Format> {
  const name = nameOrPath.toLowerCase();
  if (Object.hasOwn(builtInFormats, name)) return builtInFormats[name];
  if (name.endsWith('.json'))
    return readJsonFile(nameOrPath, (json) =>
      parseWithSchema(mappingSchema, json),
    );
  throw new Error(
    `format must be ${Object.keys(builtInFormats).join(', ')} or a .json mapping file, received "${nameOrPath}"`,
  );
}
