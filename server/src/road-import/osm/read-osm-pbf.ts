import { createReadStream } from 'node:fs';
import { pipeline, type TransformCallback } from 'node:stream';

import { OSMTransform } from 'osm-pbf-parser-node';

import type { OsmElement } from './osm-element';

const READ_CHUNK_BYTES = 256 * 1024;

/**
 * `OSMTransform` throws from its stream callbacks on malformed input, which
 * would end the process. This subclass reports a stream error instead.
 */
class PbfDecoder extends OSMTransform {
  override _transform(
    chunk: Buffer,
    encoding: BufferEncoding,
    callback: TransformCallback,
  ): void {
    try {
      super._transform(chunk, encoding, callback);
    } catch (cause) {
      callback(new Error('the file is not valid OSM PBF', { cause }));
    }
  }

  override _flush(callback: TransformCallback): void {
    try {
      super._flush(callback);
    } catch (cause) {
      callback(new Error('the file is truncated or is not OSM PBF', { cause }));
    }
  }
}

export async function* readOsmPbf(path: string): AsyncGenerator<OsmElement[]> {
  const decoder = pipeline(
    createReadStream(path, { highWaterMark: READ_CHUNK_BYTES }),
    new PbfDecoder({ withTags: true }, { readableHighWaterMark: 1 }),
    // The `pipeline` callback ignores an error, because the error destroys the decoder and the loop
    // below rethrows it.
    () => undefined,
  );
  for await (const block of decoder as AsyncIterable<object[]>) {
    const isFileHeader = block.length > 0 && !('type' in block[0]);
    if (!isFileHeader) yield block as OsmElement[];
  }
}
