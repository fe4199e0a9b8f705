import type { OsmElement } from './osm-element';
import { readOsmFile } from './read-osm-file';

const TYPE_ORDER = { node: 0, way: 1, relation: 2 };

interface Cursor {
  batches: AsyncGenerator<OsmElement[]>;
  batch: OsmElement[];
  index: number;
}

/**
 * Merges the sorted files at `paths` into one sorted stream. For an id that occurs in several files,
 * only the element from the first path is kept, because Valhalla would create duplicate edges.
 */
export async function* mergeOsmFiles(
  paths: string[],
): AsyncGenerator<OsmElement[]> {
  const cursors = paths.map((path): Cursor => ({
    batches: readSortedOsmFile(path),
    batch: [],
    index: 0,
  }));
  try {
    let openCursors = await refillCursors(cursors);
    while (openCursors.length > 0) {
      yield mergeUntilBatchEnds(openCursors);
      openCursors = await refillCursors(openCursors);
    }
  } finally {
    await Promise.all(cursors.map(({ batches }) => batches.return(undefined)));
  }
}

async function* readSortedOsmFile(path: string): AsyncGenerator<OsmElement[]> {
  let previous: OsmElement | undefined;
  for await (const batch of readOsmFile(path)) {
    for (const element of batch) {
      if (
        element.id <= 0 ||
        (previous && compareElements(previous, element) >= 0)
      ) {
        throw new Error(
          `${path}: ${element.type} ${element.id} is out of order. Expected nodes, ways, then relations, each by ascending positive id; run "osmium sort" and, for negative ids, "osmium renumber".`,
        );
      }
      previous = element;
    }
    if (batch.length > 0) yield batch;
  }
}

/**
 * Loads the next batch of each consumed element of `cursors`, and returns those that are not at end
 * of file.
 */
async function refillCursors(cursors: Cursor[]): Promise<Cursor[]> {
  for (const cursor of cursors.filter(isBatchConsumed)) {
    const next = await cursor.batches.next();
    cursor.batch = next.done ? [] : next.value;
    cursor.index = 0;
  }
  return cursors.filter((cursor) => !isBatchConsumed(cursor));
}

function mergeUntilBatchEnds(cursors: Cursor[]): OsmElement[] {
  const merged: OsmElement[] = [];
  while (!cursors.some(isBatchConsumed)) {
    let lowest = cursors[0].batch[cursors[0].index];
    for (const { batch, index } of cursors) {
      if (compareElements(batch[index], lowest) < 0) lowest = batch[index];
    }
    for (const cursor of cursors) {
      if (compareElements(cursor.batch[cursor.index], lowest) === 0)
        cursor.index += 1;
    }
    merged.push(lowest);
  }
  return merged;
}

function isBatchConsumed({ batch, index }: Cursor): boolean {
  return index === batch.length;
}

function compareElements(left: OsmElement, right: OsmElement): number {
  return left.type === right.type
    ? left.id - right.id
    : TYPE_ORDER[left.type] - TYPE_ORDER[right.type];
}
