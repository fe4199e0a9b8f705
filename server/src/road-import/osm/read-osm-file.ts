import type { OsmElement } from './osm-element';
import { readOsmPbf } from './read-osm-pbf';
import { readOsmXml } from './read-osm-xml';

/**
 * Streams the elements of an `.osm.pbf` or `.osm` file in file order. Elements
 * come in batches, because one promise per element would dominate the run time.
 */
export async function* readOsmFile(path: string): AsyncGenerator<OsmElement[]> {
  try {
    yield* selectReader(path)(path);
  } catch (cause) {
    throw new Error(`Cannot read ${path}: ${(cause as Error).message}`, {
      cause,
    });
  }
}

function selectReader(path: string): typeof readOsmPbf {
  if (/\.pbf$/i.test(path)) return readOsmPbf;
  if (/\.osm$/i.test(path)) return readOsmXml;
  throw new Error('the file name must end in .osm.pbf or .osm');
}
