import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createCorruptionArbitrary } from '../testing/corruption';
import { createDataSfRow, formatCsv, readCsv } from '../testing/crash-builders';
import { writeInputFile } from '../testing/input-files';

const ROWS = [
  createDataSfRow({ tb_latitude: 38.51, collision_severity: 'Fatal' }),
  createDataSfRow({
    tb_latitude: 38.52,
    collision_severity: 'Injury (Severe)',
  }),
  createDataSfRow({ tb_latitude: 38.53 }),
];
const REFERENCE_CSV = formatCsv(ROWS);
const [HEADER, ...LINES] = REFERENCE_CSV.trimEnd().split('\n');
const BODY = LINES.join('\n');

function createLargeCsv(rowCount: number): string {
  return formatCsv(
    Array.from({ length: rowCount }, () =>
      createDataSfRow({ primary_rd: '"É ST,\nREAR"' }),
    ),
  );
}

describe('CSV dialects', () => {
  it.each([
    ['a byte order mark', `\uFEFF${REFERENCE_CSV}`],
    ['CRLF line endings', REFERENCE_CSV.replaceAll('\n', '\r\n')],
    ['CR line endings', REFERENCE_CSV.replaceAll('\n', '\r')],
    ['mixed line endings', `${HEADER}\r\n${BODY}\n`],
    ['no final line ending', REFERENCE_CSV.trimEnd()],
    ['semicolons', formatCsv(ROWS, ';')],
    [
      'semicolons and decimal commas',
      formatCsv(ROWS, ';').replaceAll('.', ','),
    ],
    ['tabs', formatCsv(ROWS, '\t')],
    ['an upper-case header', `${HEADER.toUpperCase()}\n${BODY}`],
    [
      'spaces for underscores in the header',
      `${HEADER.replaceAll('_', ' ')}\n${BODY}`,
    ],
    ['padded cells', formatCsv(ROWS, ' ,\t')],
    [
      'quoted cells and CRLF',
      REFERENCE_CSV.replace(/[^,\n]+/g, '"$&"').replaceAll('\n', '\r\n'),
    ],
    [
      'title rows',
      `Crashes; all districts\n"Exported on May 1, 2025"\n\n${REFERENCE_CSV}`,
    ],
    ['blank rows', `${HEADER}\n\n${LINES.join('\n,,,,,\n \n')}\n\n`],
    ['a trailing delimiter', `${HEADER}\n${LINES.join(',\n')},\n`],
    ['a repeated header', LINES.map((line) => `${HEADER}\n${line}\n`).join('')],
    [
      '12 title rows and semicolons',
      'Title, as exported\n'.repeat(12) + formatCsv(ROWS, ';'),
    ],
    [
      'an id column that occurs three times with equal values',
      REFERENCE_CSV.replace(/^[^,\n]+/gm, '$&,$&,$&'),
    ],
    [
      'a NUL in an unused cell',
      formatCsv(ROWS.map((row) => ({ ...row, remarks: 'a\0b' }))),
    ],
    ['reordered rows', formatCsv(ROWS.toReversed())],
    [
      'reordered columns',
      formatCsv(
        ROWS.map((row) => Object.fromEntries(Object.entries(row).reverse())),
      ),
    ],
  ])(
    'parses a file with %s to the same result as the reference file',
    async (_, content) => {
      expect(await readCsv(content)).toEqual(await readCsv(REFERENCE_CSV));
    },
  );

  it('parses a gzipped file to the same result as the reference file', async () => {
    const path = writeInputFile(gzipSync(REFERENCE_CSV), 'crashes.csv.gz');

    expect(await readCsv('', { files: [path] })).toEqual(
      await readCsv(REFERENCE_CSV),
    );
  });

  it('reads quoted line breaks across the chunks of a large file', async () => {
    const { rows } = await readCsv(createLargeCsv(20_000));

    expect(rows.usedCount).toBe(20_000);
  });
});

it('reports progress up to 100%', async () => {
  const messages: string[] = [];

  await readCsv(createLargeCsv(10_000), {
    onProgress: (message) => messages.push(message),
  });

  expect(messages.length).toBeGreaterThan(1);
  expect(messages.at(-1)).toMatch(/crashes\.csv: 100%$/);
});

describe('invalid files', () => {
  it.each([
    [
      'a missing column',
      REFERENCE_CSV.replace('tb_latitude', 'y'),
      'crashes.csv: the header lacks these columns: tb_latitude.',
    ],
    [
      'a repeated column with different values',
      REFERENCE_CSV.replace('primary_rd', 'TB_LATITUDE'),
      'crashes.csv, row 2: column "tb_latitude": "38.51" differs from "J ST" in another column of that name',
    ],
    ['no content', '', 'crashes.csv: the header lacks these columns'],
    [
      'a truncated row',
      `${REFERENCE_CSV}9,38.5,-12`,
      'crashes.csv, row 5: expected 6 cells, found 3',
    ],
    [
      'an unquoted delimiter',
      REFERENCE_CSV.replace('J ST', 'J ST, REAR'),
      'crashes.csv, row 2: expected 6 cells, found 7',
    ],
    [
      'an unclosed quote',
      REFERENCE_CSV.replace('J ST', '"J ST'),
      'crashes.csv, row 2: quoted field unterminated',
    ],
    [
      'an invalid row below title and blank rows',
      `Title\n${HEADER}\n\n9,38.5\n`,
      'crashes.csv, row 4: expected',
    ],
  ])(
    'reports the cause for a file with %s',
    async (_, content, expectedMessage) => {
      await expect(readCsv(content)).rejects.toThrow(expectedMessage);
    },
  );

  it('reports the row number of an invalid row in a later chunk', async () => {
    await expect(readCsv(`${createLargeCsv(10_000)}9,38.5\n`)).rejects.toThrow(
      'row 10002: expected',
    );
  });

  it('stops at an unclosed quote without buffering the rest of the file', async () => {
    const content = `${HEADER}\n"${`${BODY}\n`.repeat(20_000)}`;

    await expect(readCsv(content)).rejects.toThrow(
      'row 2: the row exceeds 1000000 characters',
    );
  });

  it.each([
    ['with a byte order mark', `\uFEFF${REFERENCE_CSV}`],
    ['without a byte order mark', REFERENCE_CSV],
  ])('names the encoding of a UTF-16 file %s', async (_, content) => {
    const path = writeInputFile(Buffer.from(content, 'utf16le'));

    await expect(readCsv('', { files: [path] })).rejects.toThrow(
      'crashes.csv: the file is UTF-16',
    );
  });

  it('rejects a truncated gzip file', async () => {
    const path = writeInputFile(
      gzipSync(createLargeCsv(20_000)).subarray(0, -100),
      'crashes.csv.gz',
    );

    await expect(readCsv('', { files: [path] })).rejects.toThrow(
      'crashes.csv.gz: unexpected end of file',
    );
  });

  it('reports the path of a file that does not exist', async () => {
    await expect(readCsv('', { files: ['absent.csv'] })).rejects.toThrow(
      'absent.csv: ENOENT',
    );
  });

  it('returns valid crashes or an error with the file name for any corrupted file', async () => {
    await fc.assert(
      fc.asyncProperty(
        createCorruptionArbitrary(REFERENCE_CSV),
        async (content) => {
          const result = await readCsv('', {
            files: [writeInputFile(content)],
          }).catch((error: Error) => error);

          if (result instanceof Error) {
            expect(result.message).toMatch(
              /crashes\.csv(: the header|: the file is UTF-16|: no usable row|, row \d+: (column|expected|quoted|trailing))/,
            );
          } else {
            expect(result.crashes).toHaveLength(result.rows.usedCount);
            expect(
              result.crashes.every(({ lat, lon }) => lat > 32 && lon < -114),
            ).toBe(true);
          }
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
