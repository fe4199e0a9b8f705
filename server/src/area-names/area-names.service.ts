import { Injectable } from '@nestjs/common';

import { getDistanceM, type LatLon } from '@scoring';
import { type Area, AreaNamesRepository } from './area-names.repository';

const STATION_CATEGORY = 'railway/station';

/**
 * `RADIUS_M_TIERS` holds the radius within which an area of each category names a position. The
 * first tier with a match is selected, and within it the area whose distance is the smallest fraction of
 * its radius.
 */
const RADIUS_M_TIERS: Record<string, number>[] = [
  { [STATION_CATEGORY]: 250 },
  {
    'place/neighbourhood': 800,
    'place/hamlet': 800,
    'place/quarter': 1_200,
    'place/suburb': 1_800,
    'place/village': 2_000,
    'place/town': 3_000,
  },
  { 'place/town': 8_000, 'place/city': 12_000 },
];

@Injectable()
export class AreaNamesService {
  constructor(private readonly repository: AreaNamesRepository) {}

  async findAreaNames(positions: LatLon[]): Promise<(string | null)[]> {
    const areasByIndex = positions.map((): Area[] => []);
    for (const area of await this.repository.listNearestAreas(positions))
      areasByIndex[area.positionIndex].push(area);

    return positions.map((position, index) => {
      const area = selectArea(position, areasByIndex[index]);
      if (area?.category === STATION_CATEGORY)
        return shortenStationName(area.name, areasByIndex[index]);
      return area?.name ?? null;
    });
  }
}

function selectArea(position: LatLon, areas: Area[]): Area | null {
  for (const radiiM of RADIUS_M_TIERS) {
    const matches = areas
      .filter(({ category }) => category in radiiM)
      .map((area) => ({
        area,
        ratio: getDistanceM(position, area) / radiiM[area.category],
      }))
      .filter(({ ratio }) => ratio <= 1)
      .sort((first, second) => first.ratio - second.ratio);
    if (matches.length > 0) return matches[0].area;
  }
  return null;
}

/**
 * Removes the city prefix from `name`, as in "Bristol Temple Meads", unless only one word would
 * remain, as in "London Bridge".
 */
function shortenStationName(name: string, areas: Area[]): string {
  const city = areas.find(
    (area) =>
      area.category === 'place/city' && name.startsWith(`${area.name} `),
  );
  const remainder = name.slice(city ? city.name.length + 1 : 0);
  return remainder.includes(' ') ? remainder : name;
}
