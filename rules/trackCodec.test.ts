import fc from 'fast-check';

import { decodeTrack, encodeTrack } from './trackCodec';

const POINT = {
  ts: 1_768_464_000_123,
  lat: 38.58,
  lon: -121.49,
  speedMps: 12.5,
  accuracyM: 4.2,
  bearingDeg: 271,
};

function createFixedArbitrary(min: number, max: number, scale: number) {
  return fc
    .integer({ min: min * scale, max: max * scale })
    .map((units) => units / scale);
}

it('round-trips any track whose values are multiples of the encoding precision', () => {
  const point = fc.record({
    ts: fc.integer({ min: 0, max: 4e12 }),
    lat: createFixedArbitrary(-90, 90, 1e6),
    lon: createFixedArbitrary(-180, 180, 1e6),
    speedMps: createFixedArbitrary(0, 100, 10),
    accuracyM: createFixedArbitrary(0, 50, 10),
    bearingDeg: fc.option(fc.integer({ min: 0, max: 359 })),
  });

  fc.assert(
    fc.property(fc.array(point), (points) => {
      expect(decodeTrack(encodeTrack(points))).toEqual(points);
    }),
    { seed: 1 },
  );
});

it('rounds a bearingDeg of 359.7 to 0', () => {
  const [point] = decodeTrack(encodeTrack([{ ...POINT, bearingDeg: 359.7 }]));

  expect(point.bearingDeg).toBe(0);
});

it('throws a RangeError when encoding a non-finite field', () => {
  expect(() => encodeTrack([{ ...POINT, speedMps: NaN }])).toThrow(RangeError);
});

it.each([
  ['a truncated point', encodeTrack([POINT]).slice(0, -1)],
  ['a character outside the alphabet', ' '],
  ['an unterminated integer', '~'.repeat(100)],
  ['a latitude of 91', encodeTrack([{ ...POINT, lat: 91 }])],
])('throws a RangeError when decoding %s', (_description, text) => {
  expect(() => decodeTrack(text)).toThrow(RangeError);
});
