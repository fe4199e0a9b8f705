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
