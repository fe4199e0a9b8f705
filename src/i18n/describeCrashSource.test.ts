import type { CrashSource } from '@/services/hotspots/Dataset';

import {
  formatAreaName,
  formatCrashSource,
  listSourceLimitations,
} from './describeCrashSource';

const SOURCE: CrashSource = {
  name: 'DataSF',
  attribution: 'DataSF',
  firstYear: 2020,
  lastYear: 2024,
  severityDetail: 'full',
  omitsMotorways: false,
  coversWholeRegion: true,
};

it.each([
  [{}, 'DataSF, 2020–2024'],
  [{ firstYear: 2024 }, 'DataSF, 2024'],
  [{ firstYear: null, lastYear: null }, 'DataSF'],
])('formats the years %j as "%s"', (years, expectedText) => {
  expect(formatCrashSource({ ...SOURCE, ...years })).toBe(expectedText);
});

it('lists no limitation of a complete source', () => {
  expect(
    listSourceLimitations('US-CA', { source: SOURCE, areaNames: [] }),
  ).toEqual([]);
});

it.each<[Partial<CrashSource>, string]>([
  [{ coversWholeRegion: false }, 'only part of California'],
  [{ omitsMotorways: true }, 'leave out freeways'],
  [{ severityDetail: 'fatalOnly' }, 'only fatal crashes'],
  [{ severityDetail: 'noSeriousLevel' }, 'both count as slight'],
])('lists the limitation for %j', (overrides, expectedText) => {
  expect(
    listSourceLimitations('US-CA', {
      source: { ...SOURCE, ...overrides },
      areaNames: [],
    }),
  ).toEqual([expect.stringContaining(expectedText)]);
});

it.each([
  [true, ['London'], 'Great Britain'],
  [false, [], 'Great Britain'],
  [false, ['Bristol'], 'Bristol'],
  [false, ['Leeds', 'Bristol', 'York'], 'Leeds, Bristol and York'],
])(
  'formats coversWholeRegion %s and areaNames %j as "%s"',
  (coversWholeRegion, areaNames, expectedName) => {
    expect(
      formatAreaName('GB', {
        source: { ...SOURCE, coversWholeRegion },
        areaNames,
      }),
    ).toBe(expectedName);
  },
);
