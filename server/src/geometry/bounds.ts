import type { Bounds } from '@scoring';

/** Returns the input syntax of PostgreSQL's `box` type. */
export function formatBox({ west, south, east, north }: Bounds): string {
  return `(${west},${south}),(${east},${north})`;
}
