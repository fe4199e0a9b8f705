import { getCalendarDate } from './calendarDates';
import {
  isValidBirthDate,
  isValidVehicleName,
  isValidVehicleYear,
} from './quotes';

describe('isValidVehicleYear', () => {
  it.each([
    [1979, false],
    [1980, true],
    [2027, true],
    [2028, false],
    [2019.5, false],
    [NaN, false],
  ])('in 2026, validates year %d as %s', (year, isExpectedValid) => {
    expect(isValidVehicleYear(year, '2026-12-31')).toBe(isExpectedValid);
  });
});

describe('isValidVehicleName', () => {
  it.each(['Škoda', 'ID.3', 'Mercedes-Benz', "Cee'd", ' 500 ', 'x'.repeat(40)])(
    'accepts %j',
    (name) => expect(isValidVehicleName(name)).toBe(true),
  );

  it.each(['', '  ', '--', 'Ford\u0000', 'Ford\ud800', 'x'.repeat(41)])(
    'rejects %j',
    (name) => expect(isValidVehicleName(name)).toBe(false),
  );
});

describe('isValidBirthDate', () => {
  it.each([
    ['on the 17th birthday', '2009-06-15', '2026-06-15', true],
    ['the day before the 17th birthday', '2009-06-15', '2026-06-14', false],
    ['the day before the 101st birthday', '1925-06-15', '2026-06-14', true],
    ['on the 101st birthday', '1925-06-15', '2026-06-15', false],
    [
      'a leap-day birth on 28 February, 17 years on',
      '2008-02-29',
      '2025-02-28',
      false,
    ],
    [
      'a leap-day birth on 1 March, 17 years on',
      '2008-02-29',
      '2025-03-01',
      true,
    ],
    [
      'a leap-day birth on 28 February, 101 years on',
      '1924-02-29',
      '2025-02-28',
      true,
    ],
    ['29 February of a common year', '1991-02-29', '2026-06-15', false],
    ['a thirteenth month', '1991-13-01', '2026-06-15', false],
    ['a timestamp', '1991-04-18T00:00:00Z', '2026-06-15', false],
    ['a future date', '2050-01-01', '2026-06-15', false],
  ])(
    'validates the age for %s',
    (_title, birthDate, currentDate, isExpectedValid) => {
      expect(isValidBirthDate(birthDate, currentDate)).toBe(isExpectedValid);
    },
  );

  it.each([
    ['London', 60, true],
    ['Los Angeles', -420, false],
  ])(
    'increments the age to 17 at local midnight in %s',
    (_city, offsetMinutes, isExpectedValid) => {
      const currentDate = getCalendarDate(
        Date.parse('2026-06-14T23:30:00Z'),
        offsetMinutes,
      );

      expect(isValidBirthDate('2009-06-15', currentDate)).toBe(isExpectedValid);
    },
  );
});
