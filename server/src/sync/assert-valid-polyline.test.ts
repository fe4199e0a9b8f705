import fc from 'fast-check';
import { expect, it } from 'vitest';
import { encodePolyline } from '@rules/polyline';
import { ApiError } from '../common/api-error';
import { assertValidPolyline } from './assert-valid-polyline';

const RUN_OPTIONS = { seed: 1, numRuns: 1000 };

const POLYLINES = fc
  .array(
    fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lon: fc.double({ min: -180, max: 180, noNaN: true }),
    }),
    { minLength: 1 },
  )
  .map(encodePolyline);

it('accepts the polyline of any positions', () => {
  fc.assert(
    fc.property(POLYLINES, (polyline) => assertValidPolyline('line', polyline)),
    RUN_OPTIONS,
  );
});

it.each([
  ['empty text', ''],
  ['a latitude without its longitude', '_ywqhA'],
  ['a truncated number', '~'.repeat(100_000)],
  ['characters outside the alphabet', '1 2'],
  ['a latitude of 91', encodePolyline([{ lat: 91, lon: 0 }])],
])('rejects %s', (_title, polyline) => {
  expect(() => assertValidPolyline('line', polyline)).toThrow(ApiError);
});
