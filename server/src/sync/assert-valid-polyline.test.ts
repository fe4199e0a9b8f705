import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ApiError } from '../common/api-error';
import { decodePolyline, encodePolyline } from '../road-graph/polyline';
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

const CORRUPTED_POLYLINES = fc
  .tuple(POLYLINES, fc.nat(), fc.string({ unit: 'binary' }))
  .map(([text, index, suffix]) => text.slice(0, index % text.length) + suffix);

it('accepts the polyline of any positions', () => {
  fc.assert(
    fc.property(POLYLINES, (polyline) => assertValidPolyline('line', polyline)),
    RUN_OPTIONS,
  );
});

it.each([
  ['empty text', ''],
  ['a latitude without its longitude', '_ywqhA'],
  ['an unfinished number', '~'.repeat(100_000)],
  ['characters outside the alphabet', '1 2'],
  ['a position off the globe', encodePolyline([{ lat: 91, lon: 0 }])],
])('refuses %s', (_title, polyline) => {
  expect(() => assertValidPolyline('line', polyline)).toThrow(ApiError);
});

it('decodes any corrupted polyline to finite numbers', () => {
  fc.assert(
    fc.property(CORRUPTED_POLYLINES, (polyline) =>
      decodePolyline(polyline).every(({ lat, lon }) =>
        Number.isFinite(lat + lon),
      ),
    ),
    RUN_OPTIONS,
  );
});
