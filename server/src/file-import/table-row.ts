import type { TableHeader } from './table-header';

const MAX_QUOTED_VALUE_LENGTH = 60;

/** Null markers written by databases, R, pandas and spreadsheets. */
export const COMMON_MISSING_VALUES = [
  'NULL',
  'null',
  'NA',
  'N/A',
  'n/a',
  '#N/A',
  'NaN',
  'nan',
  '\\N',
];

export class TableRow<Column extends string> {
  constructor(
    private readonly header: TableHeader<Column>,
    private readonly cells: string[],
    private readonly missingValues: readonly string[],
  ) {}

  /** Returns the trimmed cell, or an empty string when it is in `missingValues` or `column` is absent. */
  getText(column: Column): string {
    const index = this.header.columnIndexes[column];
    if (index === undefined) return '';
    const text = this.cells[index].trim();
    return this.missingValues.includes(text) ? '' : text;
  }

  /** Returns null for a blank cell. An error from `parse` is rethrown, prefixed with the header and the value. */
  parseCell<Value>(
    column: Column,
    parse: (text: string) => Value,
  ): Value | null {
    const text = this.getText(column);
    if (text === '') return null;
    try {
      return parse(text);
    } catch (error) {
      const header =
        this.header.cells[this.header.columnIndexes[column]!].trim();
      const value = JSON.stringify(text.slice(0, MAX_QUOTED_VALUE_LENGTH));
      throw new Error(
        `column "${header}": ${value} ${(error as Error).message}`,
        {
          cause: error,
        },
      );
    }
  }
}
