import { expect, it } from 'vitest';
import {
  parseCoverage,
  parseNonBlankText,
  parseERef,
  parseRegionCode,
  parseYearRange,
} from './parse-options';

it.each([
  ['2020-2024', 2020, 2024],
  ['2024', 2024, 2024],
])('parses --years %s', (text, firstYear, lastYear) => {
  expect(parseYearRange(text)).toEqual({ firstYear, lastYear });
});

it.each(['2024-2020', '20-24', '2020-', ''])(
  'rejects the years "%s"',
  (text) => {
    expect(() => parseYearRange(text)).toThrow(
      'an ascending range such as 2020-2024',
    );
  },
);

it.each(['0', '-1', 'Infinity', '2,5', ''])('rejects the eRef "%s"', (text) => {
  expect(() => parseERef(text)).toThrow('--e-ref must be a positive number');
});

it('rejects a state that is not covered', () => {
  expect(() => parseRegionCode('US-GA')).toThrow(
    '--region must be one of GB, US-AZ',
  );
});

it('rejects an unknown --coverage value', () => {
  expect(() => parseCoverage('hul')).toThrow(
    '--coverage must be region, hull or a .geojson file',
  );
});

it('rejects a blank --attribution', () => {
  expect(() => parseNonBlankText('--attribution', ' ')).toThrow(
    '--attribution must not be blank',
  );
});
