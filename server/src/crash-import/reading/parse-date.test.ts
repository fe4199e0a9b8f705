import { expect, it } from 'vitest';
import { parseDate } from './parse-date';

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
])('reads %s without an order', (text) => {
  expect(parseDate(text, undefined)).toEqual({ year: 2024, month: 3 });
});

it.each([
  ['DMY', { year: 2003, month: 2 }],
  ['MDY', { year: 2003, month: 1 }],
  ['YMD', { year: 2001, month: 2 }],
] as const)('reads 01/02/03 in %s order', (order, expectedDate) => {
  expect(parseDate('01/02/03', order)).toEqual(expectedDate);
});

it('lets a leading four-digit year override the order', () => {
  expect(parseDate('2024-03-05', 'DMY')).toEqual({ year: 2024, month: 3 });
});

it('refuses a numeric date without an order', () => {
  expect(() => parseDate('01/02/2024', undefined)).toThrow(
    'has an ambiguous order',
  );
});

it.each(['03/25/2024', '30/02/2024', '00/01/2024', '01/02/202', '5 Marz 2024'])(
  'refuses %s in DMY order',
  (text) => {
    expect(() => parseDate(text, 'DMY')).toThrow('is not a date in DMY order');
  },
);

it("refuses a spreadsheet's serial number", () => {
  expect(() => parseDate('45356', 'DMY')).toThrow('is not a date');
});
