import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deflateSync } from 'node:zlib';

import fc from 'fast-check';
import { PbfWriter } from 'pbf';
import { describe, expect, it } from 'vitest';

import { writeOsmFile } from '../testing/osm-map';
import { setUpTemporaryDirectory } from '../testing/temporary-directory';
import { mergeOsmFiles } from './merge-osm-files';
import type { OsmElement, OsmNode } from './osm-element';
import { readOsmFile } from './read-osm-file';

const directory = setUpTemporaryDirectory();

async function collectElements(
  batches: AsyncIterable<OsmElement[]>,
): Promise<OsmElement[]> {
  const elements: OsmElement[] = [];
  for await (const batch of batches) elements.push(...batch);
  return elements;
}

async function readContent(
  fileName: string,
  content: string | Uint8Array,
): Promise<OsmElement[]> {
  await writeFile(join(directory, fileName), content);
  return collectElements(readOsmFile(join(directory, fileName)));
}

function createNode(id: number, name = 'Node'): OsmNode {
  return { type: 'node', id, lat: 38.5, lon: -121.25, tags: { name } };
}

function encodeMessage(writeFields: (writer: PbfWriter) => void): Uint8Array {
  const writer = new PbfWriter();
  writeFields(writer);
  return writer.finish();
}

function encodeFileBlock(type: string, payload: Uint8Array): Buffer {
  const blob = encodeMessage((writer) =>
    writer.writeBytesField(3, deflateSync(payload)),
  );
  const header = encodeMessage((writer) => {
    writer.writeStringField(1, type);
    writer.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

/** Encodes one untagged node with id 7 at 38.5, -121.25. Field numbers follow osmformat.proto. */
function encodePbfFile(): Buffer {
  const node = encodeMessage((writer) => {
    writer.writeSVarintField(1, 7);
    writer.writeSVarintField(8, 385_000_000);
    writer.writeSVarintField(9, -1_212_500_000);
  });
  const block = encodeMessage((writer) => {
    writer.writeBytesField(
      1,
      encodeMessage((table) => table.writeStringField(1, '')),
    );
    writer.writeBytesField(
      2,
      encodeMessage((group) => group.writeBytesField(1, node)),
    );
  });
  return Buffer.concat([
    encodeFileBlock('OSMHeader', new Uint8Array()),
    encodeFileBlock('OSMData', block),
  ]);
}

describe('readOsmFile', () => {
  it('round-trips elements through XML, including markup characters in tag values', async () => {
    const elements: OsmElement[] = [
      createNode(1, 'Tom & Jerry’s <"Café">'),
      { type: 'way', id: 1, refs: [1, 2], tags: { highway: 'primary' } },
      {
        type: 'relation',
        id: 1,
        members: [{ type: 'way', ref: 1, role: 'from' }],
      },
    ];
    const path = await writeOsmFile(join(directory, 'all.osm'), elements);

    expect(await collectElements(readOsmFile(path))).toEqual(elements);
  });

  it('omits the OSMHeader block from the elements of a PBF file', async () => {
    expect(await readContent('node.osm.pbf', encodePbfFile())).toEqual([
      { type: 'node', id: 7, lat: 38.5, lon: -121.25 },
    ]);
  });

  it.each([
    [
      'cut.osm.pbf',
      encodePbfFile().subarray(0, -3),
      /cut\.osm\.pbf: the file is truncated/,
    ],
    [
      'cut.osm',
      '<osm><node id="1" lat="1" lon="1"/>',
      /cut\.osm: .*unclosed tag/,
    ],
    [
      'blank.osm',
      '<osm>\n<node id="1" lat="" lon="1"/></osm>',
      /blank\.osm: 2:\d+: <node> has an invalid lat/,
    ],
    [
      'roads.csv',
      'id,name',
      /roads\.csv: the file name must end in \.osm\.pbf or \.osm/,
    ],
  ])(
    'names the file and the cause when %s is unreadable',
    async (fileName, content, expectedMessage) => {
      await expect(readContent(fileName, content)).rejects.toThrow(
        expectedMessage,
      );
    },
  );

  it('accepts an uppercase file extension', async () => {
    expect(await readContent('NODE.OSM.PBF', encodePbfFile())).toHaveLength(1);
  });

  it('rejects a missing PBF file', async () => {
    await expect(
      collectElements(readOsmFile(join(directory, 'missing.osm.pbf'))),
    ).rejects.toThrow(/ENOENT/);
  });

  it('rejects arbitrary bytes as PBF', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.uint8Array({ minLength: 1, maxLength: 200 }),
        async (bytes) => {
          await expect(readContent('random.osm.pbf', bytes)).rejects.toThrow(
            /^Cannot read/,
          );
        },
      ),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe('mergeOsmFiles', () => {
  it('yields each id once, in ascending order, from the first file that contains it', async () => {
    const idLists = fc.array(fc.uniqueArray(fc.integer({ min: 1, max: 20 })), {
      minLength: 1,
      maxLength: 3,
    });

    await fc.assert(
      fc.asyncProperty(idLists, async (lists) => {
        const files = lists.map((ids, index) =>
          ids
            .toSorted((a, b) => a - b)
            .map((id) => createNode(id, `File ${index}`)),
        );
        const paths = await Promise.all(
          files.map((nodes, index) =>
            writeOsmFile(join(directory, `${index}.osm`), nodes),
          ),
        );
        const expectedNodes = [...new Set(lists.flat())]
          .sort((a, b) => a - b)
          .map((id) => files.flat().find((node) => node.id === id));

        expect(await collectElements(mergeOsmFiles(paths))).toEqual(
          expectedNodes,
        );
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it('rejects an unsorted file with an error that names osmium sort', async () => {
    const path = await writeOsmFile(join(directory, 'unsorted.osm'), [
      createNode(2),
      createNode(1),
    ]);

    await expect(collectElements(mergeOsmFiles([path]))).rejects.toThrow(
      /node 1 is out of order.*osmium sort/,
    );
  });
});
