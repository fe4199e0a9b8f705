import { copyText, parseId } from '../../file-import/parse-cell';
import type { ProgressListener } from '../../file-import/progress';
import { readTable } from '../../file-import/read-table';
import type { PatternFlags } from '../crash';
import type { CrashFormat } from '../formats/crash-format';
import { type PatternColumn, PatternMatcher } from './pattern-matcher';

const DETAIL_TYPES = ['casualties', 'vehicles'] as const;

/** `DetailFiles` holds the paths of `--casualties` and `--vehicles`. */
export type DetailFiles = Partial<
  Record<(typeof DETAIL_TYPES)[number], string[]>
>;

/** Returns the `PatternFlags` of each crash id in `detailFiles`. */
export async function readDetailFiles(
  detailFiles: DetailFiles,
  format: CrashFormat,
  onProgress?: ProgressListener,
): Promise<Map<string, PatternFlags>> {
  const flagsById = new Map<string, PatternFlags>();
  for (const detailType of DETAIL_TYPES) {
    for (const path of detailFiles[detailType] ?? []) {
      const detailFormat = format[detailType];
      if (!detailFormat)
        throw new Error(
          `${format.sourceName} has no ${detailType} file; remove --${detailType}`,
        );
      const matcher = new PatternMatcher(detailFormat.patterns);
      await readTable<'id' | PatternColumn>(path, {
        headers: { id: detailFormat.id, ...matcher.headers },
        requiredGroups: [
          ['id'],
          Object.keys(matcher.headers) as PatternColumn[],
        ],
        missingValues: format.missingValues,
        onProgress,
        onRow: (row) => {
          const id = row.parseCell('id', parseId);
          if (id === null) return;
          if (!flagsById.has(id)) flagsById.set(copyText(id), {});
          matcher.updateFlags(flagsById.get(id)!, row);
        },
      });
    }
  }
  return flagsById;
}
