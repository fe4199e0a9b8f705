import type { TableHeader } from './table-header';

const MAX_QUOTED_VALUE_LENGTH = 60;

/** `COMMON_MISSING_VALUES` holds null markers written by databases, R, pandas and spreadsheets. */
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

  hasColumn(column: Column): boolean {
    return this.header.columnIndexes[column] !== undefined;
  }

  /**
   * Returns the trimmed cell, or an empty string when it is in `missingValues` or `column` is absent.
   * Throws when the header of `column` repeats and its non-blank cells differ.
   */
  getText(column: Column): string {
    let text = '';
    for (const index of this.header.columnIndexes[column] ?? []) {
      const cell = this.cells[index].trim();
      if (cell === '' || this.missingValues.includes(cell)) continue;
      if (text !== '' && cell !== text)
        throw new Error(
          `${this.describeCell(column, text)} differs from ${quoteValue(cell)} in another column of that name`,
        );
      text = cell;
    }
    return text;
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
      throw new Error(
        `${this.describeCell(column, text)} ${(error as Error).message}`,
        { cause: error },
      );
    }
  }

  private describeCell(column: Column, text: string): string {
    const [index] = this.header.columnIndexes[column]!;
    return `column "${this.header.cells[index].trim()}": ${quoteValue(text)}`;
  }
}

function quoteValue(text: string): string {
  return JSON.stringify(text.slice(0, MAX_QUOTED_VALUE_LENGTH));
}
