import { PATTERN_KINDS } from '@scoring';
import { formatCount } from '../../file-import/format-report';
import type { Crash } from '../crash';
import type { CrashFormat } from '../formats/crash-format';
import { countKind } from './find-patterns';

/** Returns a report note for each kind that `format` defines but the files do not record for all `crashes`. */
export function describePatternRecords(
  crashes: Crash[],
  { patterns, casualties, vehicles }: CrashFormat,
): string[] {
  return PATTERN_KINDS.flatMap((kind) => {
    const sources = [
      patterns?.[kind] && "the crash files' columns",
      casualties?.patterns[kind] && '--casualties',
      vehicles?.patterns[kind] && '--vehicles',
    ].filter(Boolean);
    const { recordedCount } = countKind(crashes, kind);
    if (sources.length === 0 || recordedCount === crashes.length) return [];
    return `the ${kind} pattern is recorded for ${formatCount(recordedCount)} of ${formatCount(crashes.length)} crashes; it comes from ${sources.join(' or ')}`;
  });
}
