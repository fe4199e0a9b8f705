import { getBounds, getDistanceM, type LatLon } from '@scoring';
import { PointIndex } from '../../geometry/point-index';
import type { OsmNode } from '../osm/osm-element';
import { listInitials, listTagAliases } from './place-aliases';

interface LocalityType {
  /** `radiusM` is the typical extent of this locality type around its node. */
  radiusM: number;
  importance: number;
  isDistrict: boolean;
}

/** `LOCALITY_TYPES` is keyed by the value of the OSM `place` tag. */
const LOCALITY_TYPES = new Map<string, LocalityType>([
  ['city', { radiusM: 25_000, importance: 1, isDistrict: false }],
  ['town', { radiusM: 6_000, importance: 0.8, isDistrict: false }],
  ['village', { radiusM: 2_500, importance: 0.6, isDistrict: false }],
  ['suburb', { radiusM: 2_000, importance: 0.6, isDistrict: true }],
  ['quarter', { radiusM: 1_500, importance: 0.5, isDistrict: true }],
  ['neighbourhood', { radiusM: 1_000, importance: 0.45, isDistrict: true }],
  ['hamlet', { radiusM: 700, importance: 0.4, isDistrict: true }],
]);

export const CITY_CATEGORY = 'place/city';

export interface Locality extends LocalityType, LatLon {
  name: string;
  aliases: string[];
  category: string;
}

export function findLocality({
  lat,
  lon,
  tags = {},
}: OsmNode): Locality | null {
  const { place = '', name } = tags;
  const type = LOCALITY_TYPES.get(place);
  if (!type || !name) return null;
  const category = `place/${place}`;
  const initials = category === CITY_CATEGORY ? listInitials(name, 2) : [];
  return {
    ...type,
    name,
    aliases: [...listTagAliases(tags), ...initials],
    category,
    lat,
    lon,
  };
}

/** Indexes OSM `place` nodes, because extracts rarely contain complete boundary relations. */
export class LocalityIndex {
  /** `indexesByRadiusM` has one index per `radiusM`, so that a city's radius does not widen the search for villages. */
  private readonly indexesByRadiusM = new Map<number, PointIndex<Locality>>();

  constructor(localities: Locality[]) {
    for (const radiusM of new Set(
      localities.map((locality) => locality.radiusM),
    )) {
      const points = localities.filter(
        (locality) => locality.radiusM === radiusM,
      );
      this.indexesByRadiusM.set(radiusM, new PointIndex(points));
    }
  }

  /** Returns the localities whose `radiusM` contains `point`, by ascending ratio of distance to `radiusM`. */
  listLocalitiesAt(point: LatLon): Locality[] {
    const bounds = getBounds([point]);
    return [...this.indexesByRadiusM]
      .flatMap(([radiusM, index]) => index.listNearBounds(bounds, radiusM))
      .map((locality) => ({
        locality,
        ratio: getDistanceM(point, locality) / locality.radiusM,
      }))
      .filter(({ ratio }) => ratio < 1)
      .sort((left, right) => left.ratio - right.ratio)
      .map(({ locality }) => locality);
  }
}
