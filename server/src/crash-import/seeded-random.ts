import { createHash } from 'node:crypto';

/** Returns a deterministic generator of uniform numbers in [0, 1) for `seed`. */
export function createSeededRandom(seed: number): () => number {
  let counter = 0;
  return () =>
    createHash('sha256')
      .update(`${seed}:${counter++}`)
      .digest()
      .readUInt32BE() /
    2 ** 32;
}
