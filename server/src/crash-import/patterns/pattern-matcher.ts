import { PATTERN_KINDS, type PatternKind } from '@scoring';
import { memoizeParser, normalizeCode } from '../../file-import/parse-cell';
import type { ColumnHeaders } from '../../file-import/table-header';
import type { TableRow } from '../../file-import/table-row';
import type { PatternFlags } from '../crash';
import {
  type PatternRules,
  POSITIVE_COUNT_CODE,
} from '../formats/crash-format';

/** The `pattern:` prefix prevents a header name from colliding with a `CrashColumn`. */
export type PatternColumn = `pattern:${string}`;

interface CellMatcher {
  column: PatternColumn;
  matchText: (text: string) => boolean;
}

/** Evaluates `PatternRules` on table rows. */
export class PatternMatcher {
  readonly headers: ColumnHeaders<PatternColumn> = {};
  private readonly conditions: { kind: PatternKind; cells: CellMatcher[] }[];

  constructor(rules: PatternRules = {}) {
    this.conditions = PATTERN_KINDS.flatMap((kind) =>
      (rules[kind] ?? []).map((condition) => ({
        kind,
        cells: Object.entries(condition).map(([header, codes]) => {
          const column = `pattern:${header}` as const;
          this.headers[column] = [header];
          return { column, matchText: createCodeMatcher(codes) };
        }),
      })),
    );
  }

  /** Merges the result for `row` into `flags`. A condition is ignored when the file lacks one of its columns. */
  updateFlags(flags: PatternFlags, row: TableRow<PatternColumn>): void {
    for (const { kind, cells } of this.conditions) {
      if (cells.every(({ column }) => row.hasColumn(column)))
        flags[kind] ||= cells.every(({ column, matchText }) =>
          matchText(row.getText(column)),
        );
    }
  }
}

function createCodeMatcher(codes: string[]): (text: string) => boolean {
  const normalizedCodes = new Set(codes.map(normalizeCode));
  return memoizeParser((text) => {
    const code = normalizeCode(text);
    return (
      normalizedCodes.has(code) ||
      (normalizedCodes.has(POSITIVE_COUNT_CODE) && Number(code) > 0)
    );
  });
}
