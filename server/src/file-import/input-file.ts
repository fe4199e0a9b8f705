import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { pipeline, type Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import type { ProgressListener } from './progress';

const CHUNK_BYTES = 64 * 1024;

/**
 * UTF-16 text, gzip and ZIP files have a zero byte among the first `SIGNATURE_BYTES` bytes, and
 * UTF-8 text has none.
 */
const SIGNATURE_BYTES = 8;

/** Prefixes the message of `cause` with `path`, and with `rowNumber` unless it is null. */
export class InputFileError extends Error {
  constructor(path: string, rowNumber: number | null, cause: unknown) {
    const location = rowNumber === null ? path : `${path}, row ${rowNumber}`;
    super(
      `${location}: ${cause instanceof Error ? cause.message : String(cause)}`,
      { cause },
    );
  }
}

/** Streams `path` as UTF-8 text, decompressing it when it ends in `.gz`. */
export async function* streamText(
  path: string,
  onProgress?: ProgressListener,
): AsyncGenerator<string> {
  try {
    const { size } = await stat(path);
    const file = createReadStream(path, { highWaterMark: CHUNK_BYTES });
    // `pipeline` destroys the gunzip stream on any error, so the loop below rethrows it.
    const bytes: Readable = /\.gz$/i.test(path)
      ? pipeline(file, createGunzip({ chunkSize: CHUNK_BYTES }), () => {})
      : file;
    let isFirstChunk = true;
    const decoder = new TextDecoder();
    for await (const chunk of bytes as AsyncIterable<Buffer>) {
      onProgress?.(
        `Reading ${basename(path)}: ${Math.round((100 * file.bytesRead) / size)}%`,
      );
      if (isFirstChunk && chunk.subarray(0, SIGNATURE_BYTES).includes(0))
        throw new Error(
          'the file is UTF-16 or binary; save it as UTF-8, and name it .gz if it is gzipped',
        );
      isFirstChunk = false;
      yield decoder.decode(chunk, { stream: true });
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
