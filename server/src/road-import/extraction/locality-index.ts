import KDBush from 'kdbush';

import { expandBounds, getBounds, getDistanceM, type LatLon } from '@scoring';
import type { OsmNode } from '../osm/osm-element';

interface LocalityType {
  label: string;
  /** Typical radius of this locality type around its node. */
  radiusM: number;
  importance: number;
  isDistrict: boolean;
}

/** Keyed by the value of the OSM `place` tag. */
const LOCALITY_TYPES = new Map<string, LocalityType>([
  [
    'city',
    { label: 'City', radiusM: 25_000, importance: 1, isDistrict: false },
  ],
  [
    'town',
    { label: 'Town', radiusM: 6_000, importance: 0.8, isDistrict: false },
  ],
  [
    'village',
    { label: 'Village', radiusM: 2_500, importance: 0.6, isDistrict: false },
  ],
  [
    'suburb',
    { label: 'District', radiusM: 2_000, importance: 0.6, isDistrict: true },
  ],
  [
    'quarter',
    { label: 'District', radiusM: 1_500, importance: 0.5, isDistrict: true },
  ],
  [
    'neighbourhood',
    { label: 'District', radiusM: 1_000, importance: 0.45, isDistrict: true },
  ],
  [
    'hamlet',
    { label: 'Hamlet', radiusM: 700, importance: 0.4, isDistrict: true },
  ],
]);

export interface Locality extends LocalityType, LatLon {
  name: string;
}

export function findLocality({
  lat,
  lon,
  tags = {},
}: OsmNode): Locality | null {
  const type = LOCALITY_TYPES.get(tags.place ?? '');
  return type && tags.name ? { ...type, name: tags.name, lat, lon } : null;
}

/** Indexes OSM `place` nodes, because extracts rarely contain complete boundary relations. */
export class LocalityIndex {
  private readonly index: KDBush;
  private readonly maxRadiusM: number;

  constructor(private readonly localities: Locality[]) {
    this.index = new KDBush(localities.length);
    for (const { lat, lon } of localities) this.index.add(lon, lat);
    this.index.finish();
    this.maxRadiusM = localities.reduce(
      (max, { radiusM }) => Math.max(max, radiusM),
      0,
    );
  }

  /** Returns the name of the locality with the lowest ratio of distance to `radiusM`, if that ratio is below 1. */
  findNameAt(point: LatLon): string | undefined {
    const { west, south, east, north } = expandBounds(
      getBounds([point]),
      this.maxRadiusM,
    );
    let name: string | undefined;
    let lowestRatio = 1;
    for (const localityIndex of this.index.range(west, south, east, north)) {
      const locality = this.localities[localityIndex];
      const ratio = getDistanceM(point, locality) / locality.radiusM;
      if (ratio < lowestRatio) {
        name = locality.name;
        lowestRatio = ratio;
      }
    }
    return name;
  }
}
