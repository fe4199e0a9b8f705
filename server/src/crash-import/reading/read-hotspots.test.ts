import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createHotspot } from '@scoring/testing/builders';
import { createCorruptionArbitrary } from '../testing/corruption';
import { writeInputFile, writeJsonFile } from '../testing/input-files';
import { type HotspotReading, readHotspots } from './read-hotspots';

function readContent(content: string | Buffer): Promise<HotspotReading> {
  return readHotspots([writeInputFile(content, 'hotspots.json')], 'US-CA');
}

function readElements(...elements: unknown[]): Promise<HotspotReading> {
  return readHotspots([writeJsonFile(elements, 'hotspots.json')], 'US-CA');
}

it('reads a hotspot without road names', async () => {
  const hotspot = {
    id: 'h1',
    regionCode: 'US-CA',
    lat: 34.05,
    lon: -118.24,
    fatal: 1,
    serious: 0,
    slight: 0,
    periodYears: 5,
    weight: 2,
  };

  const { hotspots } = await readElements(hotspot);

  expect(hotspots).toEqual([{ ...hotspot, roadNames: [] }]);
});

it.each([undefined, 0.33])(
  'computes the weight when the weight in the file is %s',
  async (weight) => {
    const { hotspots } = await readElements({
      ...createHotspot({ slight: 1, periodYears: 3 }),
      weight,
    });

    expect(hotspots[0].weight).toBe(1 / 3);
  },
);

it('reads a file with a byte order mark and CRLF', async () => {
  const { hotspots } = await readContent(
    `\uFEFF[\r\n${JSON.stringify(createHotspot())}\r\n]\r\n`,
  );

  expect(hotspots).toHaveLength(1);
});

it.each([
  ['of another region', { regionCode: 'US-NV' }, 'outsideRegion'],
  ['that lies outside its region', { lat: 0, lon: 0 }, 'outsideRegion'],
  ['without crashes', { slight: 0 }, 'noInjury'],
  ['with a repeated id', { id: 'first' }, 'repeatedId'],
])('skips and counts a hotspot %s', async (_, overrides, expectedReason) => {
  const { rows } = await readElements(
    createHotspot({ id: 'first' }),
    createHotspot(overrides),
  );

  expect(rows.skippedCounts).toEqual({ [expectedReason]: 1 });
});

it.each([
  [{ lat: '38.5' }, 'lat: Invalid input'],
  [{ fatal: -1 }, 'fatal: Too small'],
  [{ periodYears: 0 }, 'periodYears: Too small'],
  [{ regionCode: 'US-GA' }, 'regionCode: Invalid option'],
  [{ id: 'a\0' }, 'id: must not contain control characters'],
  [
    { patterns: [{ kind: 'cyclist', crashCount: 3, shareRatio: 2 }] },
    "patterns: cyclist needs a crashCount from 3 to the hotspot's total of 1",
  ],
  [{ weight: 9 }, 'weight: 9 contradicts the crash counts, which give 0.2'],
])('names the file, row and cause for %j', async (overrides, expectedCause) => {
  await expect(
    readElements(createHotspot(), { ...createHotspot(), ...overrides }),
  ).rejects.toThrow(`hotspots.json, row 2: ${expectedCause}`);
});

it('reads the hotspots and eRef of one region from the output of export-hotspots', async () => {
  const hotspot = createHotspot({
    slight: 5,
    patterns: [{ kind: 'cyclist', crashCount: 4, shareRatio: 2.5 }],
  });
  const regions = [
    { regionCode: 'US-CA', eRef: 7, hotspots: [hotspot] },
    {
      regionCode: 'US-NV',
      eRef: 9,
      hotspots: [createHotspot({ regionCode: 'US-NV' })],
    },
  ];

  expect(await readContent(JSON.stringify({ regions }))).toMatchObject({
    hotspots: [hotspot],
    eRef: 7,
  });
});

it('names the encoding of a UTF-16 file', async () => {
  await expect(readContent(Buffer.from('\uFEFF[]', 'utf16le'))).rejects.toThrow(
    'the file is UTF-16',
  );
});

it('fails the rounded-coordinates check for 20 hotspots with two decimals', async () => {
  const hotspots = Array.from({ length: 20 }, () =>
    createHotspot({ lat: 38.58 }),
  );

  expect((await readElements(...hotspots)).failedChecks).toMatchObject([
    { name: 'rounded-coordinates' },
  ]);
});

it('rejects a file that is not an array', async () => {
  await expect(readContent(JSON.stringify(createHotspot()))).rejects.toThrow(
    'must be a JSON array',
  );
});

it('rejects a file that ends after a complete hotspot', async () => {
  await expect(
    readContent(`[${JSON.stringify(createHotspot())}`),
  ).rejects.toThrow('hotspots.json, row 2');
});

it('returns valid hotspots or an error with the file name for any corrupted file', async () => {
  const content = JSON.stringify([
    createHotspot({ roadNames: ['J St'] }),
    createHotspot(),
  ]);

  await fc.assert(
    fc.asyncProperty(createCorruptionArbitrary(content), async (corrupted) => {
      const result = await readContent(corrupted).catch(
        (error: Error) => error,
      );

      if (result instanceof Error)
        expect(result.message).toContain('hotspots.json');
      else
        expect(
          result.hotspots.every(
            ({ weight }) => weight > 0 && weight < Infinity,
          ),
        ).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
