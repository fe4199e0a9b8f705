import { loadFormat } from '../../file-import/load-format';
import type { CrashFormat } from './crash-format';
import { CRASH_FORMATS } from './crash-formats';
import { MAPPING_SCHEMA } from './mapping-schema';

export function loadCrashFormat(nameOrPath: string): Promise<CrashFormat> {
  return loadFormat<CrashFormat>(nameOrPath, CRASH_FORMATS, MAPPING_SCHEMA);
}
