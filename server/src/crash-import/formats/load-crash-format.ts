import { readJsonFile } from '../../file-import/input-file';
import type { CrashFormat } from './crash-format';
import { CRASH_FORMAT_NAMES, CRASH_FORMATS } from './crash-formats';
import { parseMapping } from './parse-mapping';

/** `nameOrPath` is the name of a built-in format or the path of a JSON mapping. */
export async function loadCrashFormat(
  nameOrPath: string,
): Promise<CrashFormat> {
  const name = CRASH_FORMAT_NAMES.find(
    (candidate) => candidate === nameOrPath.toLowerCase(),
  );
  if (name) return CRASH_FORMATS[name];
  if (/\.json$/i.test(nameOrPath))
    return readJsonFile(nameOrPath, parseMapping);
  throw new Error(
    `format must be ${CRASH_FORMAT_NAMES.join(', ')} or a .json mapping file, received "${nameOrPath}"`,
  );
}
