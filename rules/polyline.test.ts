import { decodePolyline, encodePolyline } from './polyline';

// `POLYLINE` is the example in Google's algorithm description, with its coordinates divided by 10
// for precision 6.
const POLYLINE = '_p~iF~ps|U_ulLnnqC_mqNvxq`@';
const POINTS = [
  { lat: 3.85, lon: -12.02 },
  { lat: 4.07, lon: -12.095 },
  { lat: 4.3252, lon: -12.6453 },
];

it('encodes the reference points', () => {
  expect(encodePolyline(POINTS)).toBe(POLYLINE);
});

it('decodes the reference polyline', () => {
  expect(decodePolyline(POLYLINE)).toEqual(POINTS);
});

it.each([
  ['a latitude without a longitude', '_p~iF'],
  ['an unterminated integer', '~'.repeat(100)],
  ['a character outside the alphabet', '1 2'],
  ['a latitude of 91', encodePolyline([{ lat: 91, lon: 0 }])],
])('rejects %s', (_title, polyline) => {
  expect(() => decodePolyline(polyline)).toThrow(RangeError);
});
