import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { InputFileError, streamText } from './input-file';
import type { ProgressListener } from './progress';
import {
  HeaderFinder,
  type TableHeader,
  type TableLayout,
} from './table-header';
import { COMMON_MISSING_VALUES, TableRow } from './table-row';

/**
 * `MAX_ROW_LENGTH` limits the text that Papa Parse buffers and parses again after an unclosed
 * quote.
 */
const MAX_ROW_LENGTH = 1_000_000;
const MAX_TITLE_ROW_COUNT = 100;

interface TableOptions<Column extends string> extends TableLayout<Column> {
  missingValues?: string[];
  onRow: (row: TableRow<Column>) => void;
  onProgress?: ProgressListener;
}

/**
 * Calls `options.onRow` for each data row of the CSV file at `path`. Errors, including those thrown
 * by `onRow`, are wrapped in an `InputFileError` with the 1-based row number.
 */
export async function readTable<Column extends string>(
  path: string,
  options: TableOptions<Column>,
): Promise<void> {
  const missingValues = [
    ...COMMON_MISSING_VALUES,
    ...(options.missingValues ?? []),
  ];
  const headerFinder = new HeaderFinder(options);
  const createHeaderError = (): Error =>
    new InputFileError(path, null, headerFinder.describeMissingColumns());
  let header = null as TableHeader<Column> | null;

  await parseCsv(
    path,
    headerFinder,
    options.onProgress,
    (cells, rowNumber, syntaxError) => {
      if (!header) {
        header = headerFinder.matchRow(cells);
        if (!header && rowNumber > MAX_TITLE_ROW_COUNT)
          throw createHeaderError();
      } else if (syntaxError) {
        throw new Error(syntaxError.message.toLowerCase());
      } else if (isDataRow(cells, header.cells)) {
        assertCellCount(cells, header.cells);
        options.onRow(new TableRow(header, cells, missingValues));
      }
    },
  );
  if (!header) throw createHeaderError();
}

function parseCsv<Column extends string>(
  path: string,
  headerFinder: HeaderFinder<Column>,
  onProgress: ProgressListener | undefined,
  onCells: (
    cells: string[],
    rowNumber: number,
    syntaxError?: Papa.ParseError,
  ) => void,
): Promise<void> {
  // `input` replaces CRLF with LF, because Papa Parse uses one line ending per file and
  // concatenated files can mix both.
  const input = Readable.from(streamText(path, onProgress)).map(
    (chunk: string) => chunk.replaceAll('\r\n', '\n'),
  );
  let rowNumber = 1;
  let unparsedLength = 0;
  input.on('data', (chunk: string) => (unparsedLength += chunk.length));

  function visitRows({ data, errors }: Papa.ParseResult<string[]>): void {
    if (data.length > 0) unparsedLength = 0;
    if (unparsedLength > MAX_ROW_LENGTH) {
      throw new Error(
        `the row exceeds ${MAX_ROW_LENGTH} characters; a quote may be unclosed`,
      );
    }
    for (const [index, cells] of data.entries()) {
      onCells(
        cells,
        rowNumber,
        errors.find(({ row }) => row === index),
      );
      rowNumber++;
    }
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(input, {
      // Title rows and decimal commas mislead Papa Parse's delimiter guess, so `delimiter` is
      // guessed from the header line only.
      delimiter: (sample) =>
        Papa.parse(headerFinder.findHeaderLine(sample) ?? sample).meta
          .delimiter,
      chunk: visitRows,
      complete: () => resolve(),
      error: (error) => {
        input.destroy();
        reject(
          error instanceof InputFileError
            ? error
            : new InputFileError(path, rowNumber, error),
        );
      },
    });
  });
}

/** Returns false when `cells` is blank or equals `headerCells`, which repeats in concatenated files. */
function isDataRow(cells: string[], headerCells: string[]): boolean {
  return (
    cells.some((cell) => cell.trim() !== '') &&
    cells.some((cell, index) => cell.trim() !== headerCells[index]?.trim())
  );
}

/**
 * Throws when `cells` has too few elements (a truncated row) or too many (an unquoted delimiter).
 * Blank trailing cells are allowed.
 */
function assertCellCount(cells: string[], headerCells: string[]): void {
  if (cells.length === headerCells.length) return;
  const [shorter, longer] = [cells, headerCells].sort(
    (a, b) => a.length - b.length,
  );
  if (longer.slice(shorter.length).some((cell) => cell.trim() !== '')) {
    throw new Error(
      `expected ${headerCells.length} cells, found ${cells.length}`,
    );
  }
}
