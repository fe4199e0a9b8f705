import { PATTERN_KINDS } from '@scoring';
import { formatCount } from '../../file-import/format-report';
import type { Crash } from '../crash';
import type { CrashFormat } from '../formats/crash-format';
import { countKind } from './find-patterns';

/** Returns a report note for the kinds that `format` defines but the files do not record for all `crashes`. */
export function describePatternRecords(
  crashes: Crash[],
  { patterns, casualties, vehicles }: CrashFormat,
): string[] {
  const sources = [
    { sourceName: "the crash files' pattern columns", rules: patterns },
    { sourceName: '--casualties', rules: casualties?.patterns },
    { sourceName: '--vehicles', rules: vehicles?.patterns },
  ];
  return sources.flatMap(({ sourceName, rules = {} }) => {
    const gaps = PATTERN_KINDS.filter((kind) => rules[kind])
      .map((kind) => ({
        kind,
        recordedCount: countKind(crashes, kind).recordedCount,
      }))
      .filter(({ recordedCount }) => recordedCount < crashes.length)
      .map(
        ({ kind, recordedCount }) =>
          `${kind} for ${formatCount(recordedCount)}`,
      );
    return gaps.length === 0
      ? []
      : `patterns from ${sourceName} are incomplete: the files record ${gaps.join(', ')} of ${formatCount(crashes.length)} crashes`;
  });
}
