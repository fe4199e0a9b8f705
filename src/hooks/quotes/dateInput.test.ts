import { formatDateInput, getDateOrder, parseDateInput } from './dateInput';

describe('parseDateInput', () => {
  it.each([
    ['en-US', '04/08/1991', '1991-04-08'],
    ['en-GB', '04/08/1991', '1991-08-04'],
    ['en-GB', '4/8/1991', '1991-08-04'],
    ['ja-JP', '1991/04/08', '1991-04-08'],
    ['en-US', '02/29/1992', '1992-02-29'],
  ])('in %s, parses %s as %s', (locale, text, expectedDate) => {
    expect(parseDateInput(text, getDateOrder(locale))).toBe(expectedDate);
  });

  it.each(['', '04/18', '04/18/91', '18/04/1991', '02/29/1991', '04//1991'])(
    'in en-US, rejects %j',
    (text) => expect(parseDateInput(text, getDateOrder('en-US'))).toBeNull(),
  );
});

it('formats a date in the order of the locale', () => {
  expect(formatDateInput('1991-04-18', getDateOrder('en-GB'))).toBe(
    '18/04/1991',
  );
});
