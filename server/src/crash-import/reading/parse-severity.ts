import { memoizeParser, normalizeCode } from '../../file-import/parse-cell';
import { INJURY_LEVELS, type InjuryLevel } from '../crash';
import type { CrashFormat } from '../formats/crash-format';

const LABEL_SEPARATOR = / [-–] /;

/** Returns a parser for `severityCodes` that also accepts a label suffix, as in "K - FATAL INJURY". */
export function createSeverityParser({
  severityCodes = {},
}: CrashFormat): (text: string) => InjuryLevel {
  const levels = new Map<string, InjuryLevel>();
  for (const level of INJURY_LEVELS) {
    for (const code of severityCodes[level] ?? [])
      levels.set(normalizeCode(code), level);
  }
  return memoizeParser((text) => {
    const level =
      levels.get(normalizeCode(text)) ??
      levels.get(normalizeCode(text.split(LABEL_SEPARATOR)[0]));
    if (level) return level;
    const codes = Object.values(severityCodes).flat();
    throw new Error(`is not a severity code; expected ${codes.join(', ')}`);
  });
}
