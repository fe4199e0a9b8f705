import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { findHeader, type TableHeader, type TableLayout } from './find-header';
import {
  InputFileError,
  type ProgressListener,
  streamText,
} from './input-file';
import { COMMON_MISSING_VALUES, TableRow } from './table-row';

/** Bounds the text that is buffered and parsed again while a quote stays unclosed. */
const MAX_ROW_LENGTH = 1_000_000;
const HEADER_SAMPLE_LENGTH = 100_000;

interface TableOptions<Column extends string> extends TableLayout<Column> {
  missingValues?: string[];
  onRow: (row: TableRow<Column>) => void;
  onProgress?: ProgressListener;
}

/**
 * Streams the data rows of a CSV file. Every error, those of `onRow` included, names the file
 * and the row, which is numbered as a spreadsheet shows it.
 */
export async function readTable<Column extends string>(
  path: string,
  options: TableOptions<Column>,
): Promise<void> {
  const chunks = streamText(path, options.onProgress);
  try {
    const sample = await readSample(chunks);
    const header = findFileHeader(path, sample, options);
    const missingValues = [
      ...COMMON_MISSING_VALUES,
      ...(options.missingValues ?? []),
    ];
    await parseRows(path, prependChunk(sample, chunks), header, (cells) => {
      if (!isDataRow(cells, header.cells)) return;
      assertCellCount(cells, header.cells);
      options.onRow(new TableRow(header, cells, missingValues));
    });
  } finally {
    await chunks.return(undefined);
  }
}

async function readSample(chunks: AsyncIterator<string>): Promise<string> {
  let sample = '';
  while (sample.length < HEADER_SAMPLE_LENGTH) {
    const chunk = await chunks.next();
    if (chunk.done) break;
    sample += chunk.value;
  }
  return sample;
}

async function* prependChunk(
  chunk: string,
  chunks: AsyncIterable<string>,
): AsyncGenerator<string> {
  yield chunk;
  yield* chunks;
}

function findFileHeader<Column extends string>(
  path: string,
  sample: string,
  layout: TableLayout<Column>,
): TableHeader<Column> {
  try {
    return findHeader(sample, layout);
  } catch (error) {
    throw new InputFileError(path, null, error);
  }
}

/** Calls `onCells` for each row below the header. */
function parseRows(
  path: string,
  chunks: AsyncIterable<string>,
  { delimiter, newline, rowNumber: headerRowNumber }: TableHeader<string>,
  onCells: (cells: string[]) => void,
): Promise<void> {
  const input = Readable.from(chunks);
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
      if (rowNumber > headerRowNumber) {
        const error = errors.find(({ row }) => row === index);
        if (error) throw new Error(error.message.toLowerCase());
        onCells(cells);
      }
      rowNumber++;
    }
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(input, {
      delimiter,
      newline,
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

/** False for a blank row, and for the header repeated where files were concatenated. */
function isDataRow(cells: string[], headerCells: string[]): boolean {
  return (
    cells.some((cell) => cell.trim() !== '') &&
    cells.some((cell, index) => cell.trim() !== headerCells[index]?.trim())
  );
}

/** A short row is truncated, and a long one has an unquoted delimiter that shifts its columns. */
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
