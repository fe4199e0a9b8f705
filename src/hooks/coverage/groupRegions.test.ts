import { REGION_CODES } from '@rules/regions';

import { groupRegions } from './groupRegions';

const REGIONS = REGION_CODES.map((regionCode) => ({
  regionCode,
  listed: null,
  stored: null,
  hasPartialDownload: false,
}));

function searchRegionCodes(query: string): string[] {
  return groupRegions(REGIONS, query)
    .flatMap(({ regions }) => regions)
    .map(({ regionCode }) => regionCode);
}

it('lists all 30 regions for a blank query', () => {
  expect(searchRegionCodes(' ')).toHaveLength(30);
});

it.each([
  ['  CALIF', ['US-CA']],
  ['new  y', ['US-NY']],
  ['dakota', ['US-SD']],
  ['tx', ['US-TX']],
  ['Scotland', ['GB']],
  ['kansas', ['US-KS']],
  ['(', []],
])('for "%s" finds %j', (query, expectedCodes) => {
  expect(searchRegionCodes(query)).toEqual(expectedCodes);
});

it.each([
  ['san fr', null],
  ['jose', 'San José'],
  ['st helena', 'St. Helena'],
  ['richmond', 'Richmond'],
])(
  'for "%s" returns California with matchingCity %j',
  (query, expectedCity) => {
    const listed = {
      source: { coversWholeRegion: false },
      areaNames: ['San Francisco'],
      cityNames: [
        'San Francisco',
        'San José',
        'North Richmond',
        'Richmond',
        'St. Helena',
      ],
    };
    const regions = REGIONS.map((region) =>
      region.regionCode === 'US-CA' ? { ...region, listed } : region,
    );

    expect(groupRegions(regions, query)).toMatchObject([
      {
        kind: 'available',
        regions: [{ regionCode: 'US-CA', matchingCity: expectedCity }],
      },
    ]);
  },
);
