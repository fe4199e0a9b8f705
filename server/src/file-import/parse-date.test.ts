import { expect, it } from 'vitest';
import { createDateParser } from './parse-date';

it.each([
  '2024-03-05',
  '2024-03-05T23:59:59.000Z',
  '2024/3/5 08:00',
  '20240305',
  '2024 March 05',
  '5 Mar 2024',
  '05-Mar-24',
  'March 5th, 2024',
  'Tuesday, March 5, 2024 8:00 AM',
])('parses %s without an order', (text) => {
  expect(createDateParser(undefined)(text)).toEqual({ year: 2024, month: 3 });
});

it.each([
  ['DMY', { year: 2003, month: 2 }],
  ['MDY', { year: 2003, month: 1 }],
  ['YMD', { year: 2001, month: 2 }],
] as const)('parses 01/02/03 in %s order', (order, expectedDate) => {
  expect(createDateParser(order)('01/02/03')).toEqual(expectedDate);
});

it('ignores the order for a date with a leading four-digit year', () => {
  expect(createDateParser('DMY')('2024-03-05')).toEqual({
    year: 2024,
    month: 3,
  });
});

it('rejects a numeric date without an order', () => {
  expect(() => createDateParser(undefined)('01/02/2024')).toThrow(
    'has an ambiguous order',
  );
});

it.each(['03/25/2024', '30/02/2024', '00/01/2024', '01/02/202', '5 Marz 2024'])(
  'rejects %s in DMY order',
  (text) => {
    expect(() => createDateParser('DMY')(text)).toThrow('is not a date');
  },
);

it('rejects a spreadsheet serial date', () => {
  expect(() => createDateParser('DMY')('45356')).toThrow('is not a date');
});
