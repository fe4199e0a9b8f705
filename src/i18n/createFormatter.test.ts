import { FakeClock } from '@dev/fakes/FakeClock';

import { selectDialect } from '.';
import { createFormatter } from './createFormatter';

const clock = new FakeClock(new Date(2027, 0, 10, 0, 30).getTime());

afterEach(() => selectDialect('en-US'));

it.each([
  [120, 'miles', '400\u00A0ft'],
  [6276, 'miles', '3.9\u00A0mi'],
  [228_500, 'miles', '142\u00A0mi'],
  [124, 'kilometres', '120\u00A0m'],
  [996, 'kilometres', '1.0\u00A0km'],
  [9980, 'kilometres', '10\u00A0km'],
])('formats %d m in %s as %s', (distanceM, units, expectedText) => {
  expect(createFormatter('en-US', units, clock).formatDistance(distanceM)).toBe(
    expectedText,
  );
});

it.each([
  [120, '130\u00A0yd'],
  [400, '440\u00A0yd'],
  [480, '0.3\u00A0mi'],
])('formats %d m in en-GB as %s', (distanceM, expectedText) => {
  selectDialect('en-GB');

  expect(
    createFormatter('en-GB', 'miles', clock).formatDistance(distanceM),
  ).toBe(expectedText);
});

it.each([
  [10, '1\u00A0min'],
  [780, '13\u00A0min'],
  [3590, '1\u00A0h'],
  [24_000, '6\u00A0h 40\u00A0min'],
])('formats %d s as %s', (durationS, expectedText) => {
  expect(
    createFormatter('en-US', 'miles', clock).formatDuration(durationS),
  ).toBe(expectedText);
});

it('formats 23:00 of the previous day as "Yesterday"', () => {
  const time = new Date(2027, 0, 9, 23).getTime();

  expect(createFormatter('en-US', 'miles', clock).formatDay(time)).toBe(
    'Yesterday',
  );
});

it('formats an en-GB date of an earlier year as day, month and year', () => {
  const time = new Date(2026, 11, 12).getTime();

  expect(createFormatter('en-GB', 'miles', clock).formatDate(time)).toBe(
    '12 Dec 2026',
  );
});
