import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { pipeline, type Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

const CHUNK_BYTES = 64 * 1024;

export type ProgressListener = (message: string) => void;

/** An error whose message names the file and, where known, the row. */
export class InputFileError extends Error {
  constructor(path: string, rowNumber: number | null, cause: unknown) {
    const location = rowNumber === null ? path : `${path}, row ${rowNumber}`;
    super(
      `${location}: ${cause instanceof Error ? cause.message : String(cause)}`,
      { cause },
    );
  }
}

/** Streams a UTF-8 file without its byte order mark. A `.gz` file is decompressed. */
export async function* streamText(
  path: string,
  onProgress?: ProgressListener,
): AsyncGenerator<string> {
  try {
    const { size } = await stat(path);
    const file = createReadStream(path, { highWaterMark: CHUNK_BYTES });
    // pipeline forwards a failure to its last stream, whose iterator then throws it.
    const bytes: Readable = /\.gz$/i.test(path)
      ? pipeline(file, createGunzip({ chunkSize: CHUNK_BYTES }), () => {})
      : file;
    let isFirstChunk = true;
    for await (const chunk of bytes.setEncoding(
      'utf8',
    ) as AsyncIterable<string>) {
      onProgress?.(
        `Reading ${basename(path)}: ${Math.round((100 * file.bytesRead) / size)}%`,
      );
      yield isFirstChunk ? chunk.replace(/^\uFEFF/, '') : chunk;
      isFirstChunk = false;
    }
  } catch (error) {
    throw new InputFileError(path, null, error);
  }
}

export async function readJsonFile<Value>(
  path: string,
  parse: (json: unknown) => Value,
): Promise<Value> {
  const content = await text(streamText(path));
  try {
    return parse(JSON.parse(content));
  } catch (error) {
    throw new InputFileError(path, null, error);
  }
}
