import { parseId } from '../../file-import/parse-cell';
import type { ProgressListener } from '../../file-import/progress';
import { readTable } from '../../file-import/read-table';
import type { CrashFormat } from '../formats/crash-format';
import { InjuryIndex } from './injury-index';
import { createSeverityParser } from './parse-severity';

/** Returns null when `format.injuryColumns` is undefined. */
export async function readInjuries(
  paths: string[],
  format: CrashFormat,
  onProgress?: ProgressListener,
): Promise<InjuryIndex | null> {
  if (!format.injuryColumns) {
    if (paths.length > 0)
      throw new Error(
        `${format.sourceName} has no injury file; remove --injuries`,
      );
    return null;
  }
  if (paths.length === 0) {
    throw new Error(
      `${format.sourceName} records severity in a second file; pass it as --injuries`,
    );
  }

  const parseSeverity = createSeverityParser(format);
  const injuries = new InjuryIndex();
  for (const path of paths) {
    await readTable(path, {
      headers: format.injuryColumns,
      requiredGroups: [['id'], ['severity']],
      missingValues: format.missingValues,
      onProgress,
      onRow: (row) => {
        const id = row.parseCell('id', parseId);
        const level = row.parseCell('severity', parseSeverity);
        if (id !== null && level !== null) injuries.addInjury(id, level);
      },
    });
  }
  return injuries;
}
