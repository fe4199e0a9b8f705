import { createHash } from 'node:crypto';

/** Returns a generator of reproducible numbers from 0 up to 1. */
export function createSeededRandom(seed: number): () => number {
  let counter = 0;
  return () =>
    createHash('sha256')
      .update(`${seed}:${counter++}`)
      .digest()
      .readUInt32BE() /
    2 ** 32;
}
