import type { OsmTags } from '../osm/osm-element';

const POI_KEYS = [
  'aeroway',
  'amenity',
  'shop',
  'leisure',
  'tourism',
  'railway',
  'office',
  'healthcare',
  'historic',
  'craft',
  'natural',
  'landuse',
  'man_made',
  'building',
];

/** For these OSM keys, only the listed values are indexed as POIs. */
const ALLOWED_VALUES: Record<string, string[] | undefined> = {
  aeroway: ['aerodrome', 'terminal'],
  railway: ['station', 'halt'],
  natural: ['beach', 'peak'],
  landuse: ['cemetery', 'retail', 'recreation_ground'],
  man_made: ['bridge', 'lighthouse', 'pier', 'tower'],
};

const EXCLUDED_VALUES = new Set([
  'bench',
  'bicycle_parking',
  'bicycle_rental',
  'information',
  'post_box',
  'vending_machine',
  'no',
]);

/** Overrides the label that `findPoiCategory` derives from the tag value. */
const CATEGORY_LABELS = new Map([
  ['aerodrome', 'Airport'],
  ['convenience', 'Convenience store'],
  ['fuel', 'Fuel station'],
  ['halt', 'Station'],
  ['yes', ''],
]);

const CATEGORY_IMPORTANCE = new Map([
  ['aerodrome', 0.6],
  ['stadium', 0.4],
  ['university', 0.4],
  ['hospital', 0.4],
  ['station', 0.3],
  ['mall', 0.3],
  ['zoo', 0.3],
  ['attraction', 0.2],
  ['museum', 0.2],
  ['park', 0.2],
]);
const BASE_POI_IMPORTANCE = 0.1;
const NOTABLE_POI_BONUS = 0.2;

export interface PoiCategory {
  label: string;
  importance: number;
}

export function findPoiCategory(tags: OsmTags): PoiCategory | null {
  if (!tags.name) return null;
  for (const key of POI_KEYS) {
    const value = tags[key]?.split(';')[0];
    if (
      !value ||
      EXCLUDED_VALUES.has(value) ||
      ALLOWED_VALUES[key]?.includes(value) === false
    )
      continue;
    const bonus = tags.wikidata || tags.wikipedia ? NOTABLE_POI_BONUS : 0;
    return {
      label:
        CATEGORY_LABELS.get(value) ??
        value[0].toUpperCase() + value.slice(1).replaceAll('_', ' '),
      importance:
        BASE_POI_IMPORTANCE + (CATEGORY_IMPORTANCE.get(value) ?? 0) + bonus,
    };
  }
  return null;
}

export function findStreetAddress(tags: OsmTags): string | null {
  const { 'addr:housenumber': houseNumber, 'addr:street': street } = tags;
  return houseNumber && street
    ? `${houseNumber.replaceAll(';', ', ')} ${street}`
    : null;
}

export function isPoiOrAddress(tags: OsmTags): boolean {
  return findStreetAddress(tags) !== null || findPoiCategory(tags) !== null;
}

export function listAliases(tags: OsmTags): string[] {
  return ['alt_name', 'short_name', 'official_name', 'name:en', 'iata'].flatMap(
    (key) => tags[key]?.split(';') ?? [],
  );
}

/** Normalizes `addr:postcode` to a five-digit ZIP code or a UK postcode with one space. */
export function findPostcode(tags: OsmTags): string | null {
  const text = tags['addr:postcode']?.toUpperCase() ?? '';
  const ukParts = /^([A-Z]{1,2}\d[A-Z\d]?) ?(\d[A-Z]{2})$/.exec(text);
  if (ukParts) return `${ukParts[1]} ${ukParts[2]}`;
  return /\b\d{5}\b/.exec(text)?.[0] ?? null;
}
