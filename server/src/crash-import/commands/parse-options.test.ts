import { expect, it } from 'vitest';
import {
  parseCoverage,
  parseCredit,
  parseERef,
  parseRegionCode,
  parseYearRange,
} from './parse-options';

it.each([
  ['2020-2024', 2020, 2024],
  ['2024', 2024, 2024],
])('reads the years %s', (text, firstYear, lastYear) => {
  expect(parseYearRange(text)).toEqual({ firstYear, lastYear });
});

it.each(['2024-2020', '20-24', '2020-', ''])(
  'refuses the years "%s"',
  (text) => {
    expect(() => parseYearRange(text)).toThrow(
      'an ascending range such as 2020-2024',
    );
  },
);

it.each(['0', '-1', 'Infinity', '2,5', ''])('refuses the eRef "%s"', (text) => {
  expect(() => parseERef(text)).toThrow('--e-ref must be a positive number');
});

it('refuses a state that is not covered', () => {
  expect(() => parseRegionCode('US-GA')).toThrow(
    '--region must be one of GB, US-AZ',
  );
});

it('refuses a misspelled coverage before reading any file', () => {
  expect(() => parseCoverage('hul')).toThrow(
    '--coverage must be region, hull or a .geojson file',
  );
});

it('refuses a blank credit', () => {
  expect(() => parseCredit('--attribution', ' ')).toThrow(
    '--attribution must not be blank',
  );
});
