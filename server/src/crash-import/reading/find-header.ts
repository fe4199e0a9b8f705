import Papa from 'papaparse';
import type { ColumnHeaders } from '../formats/crash-format';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_PREAMBLE_ROW_COUNT = 100;

export interface TableLayout<Column extends string> {
  headers: ColumnHeaders<Column>;
  /** The header row must hold at least one column of each group. */
  requiredGroups: Column[][];
}

export interface TableHeader<Column extends string> {
  delimiter: string;
  newline: '\n' | '\r';
  rowNumber: number;
  cells: string[];
  columnIndexes: Partial<Record<Column, number>>;
}

/**
 * Finds the first row of `sample` that holds the required columns under some delimiter, which
 * skips any title rows. Headers match regardless of case, spaces and punctuation.
 */
export function findHeader<Column extends string>(
  sample: string,
  layout: TableLayout<Column>,
): TableHeader<Column> {
  // The CR of a CRLF ending remains in the last cell, and cells are trimmed.
  const newline = sample.includes('\n') ? '\n' : '\r';
  let fewestMissingGroups = layout.requiredGroups;
  for (const delimiter of DELIMITERS) {
    const config = {
      delimiter,
      newline,
      preview: MAX_PREAMBLE_ROW_COUNT + 1,
    } as const;
    for (const [rowIndex, cells] of Papa.parse<string[]>(
      sample,
      config,
    ).data.entries()) {
      const columnIndexes = indexColumns(cells, layout.headers);
      const missingGroups = layout.requiredGroups.filter((group) =>
        group.every((column) => columnIndexes[column] === undefined),
      );
      if (missingGroups.length === 0) {
        assertDistinctHeaders(cells, columnIndexes);
        return {
          delimiter,
          newline,
          rowNumber: rowIndex + 1,
          cells,
          columnIndexes,
        };
      }
      if (missingGroups.length < fewestMissingGroups.length)
        fewestMissingGroups = missingGroups;
    }
  }

  const descriptions = fewestMissingGroups.map((group) =>
    group.flatMap((column) => layout.headers[column] ?? []).join(' or '),
  );
  throw new Error(
    `the header lacks these columns: ${descriptions.join('; ')}. Check --format, and that the file is CSV in UTF-8 (named .gz if gzipped)`,
  );
}

function indexColumns<Column extends string>(
  cells: string[],
  headers: ColumnHeaders<Column>,
): Partial<Record<Column, number>> {
  const names = cells.map(normalizeHeader);
  const columnIndexes: Partial<Record<Column, number>> = {};
  for (const column of Object.keys(headers) as Column[]) {
    columnIndexes[column] = headers[column]
      ?.map((header) => names.indexOf(normalizeHeader(header)))
      .find((index) => index >= 0);
  }
  return columnIndexes;
}

function assertDistinctHeaders(
  cells: string[],
  columnIndexes: Partial<Record<string, number>>,
): void {
  const names = cells.map(normalizeHeader);
  for (const index of Object.values(columnIndexes)) {
    if (index !== undefined && names.lastIndexOf(names[index]) !== index) {
      throw new Error(
        `the header has more than one column "${cells[index].trim()}"`,
      );
    }
  }
}

function normalizeHeader(header: string): string {
  return header.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}
