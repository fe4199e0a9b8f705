import {
  EMERGENCY_TAG,
  HERITAGE_STOP_TAG,
  TRAM_STOP_TAG,
} from '../../places/categories/common-categories';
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

/** For each OSM key in `ALLOWED_VALUES`, only the listed values are indexed as POIs. */
const ALLOWED_VALUES: Record<string, string[] | undefined> = {
  aeroway: ['aerodrome', 'terminal'],
  railway: ['station', 'halt', 'tram_stop'],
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
  'shelter',
  'vending_machine',
  'no',
]);

/** A public feature with one of `FACILITY_TAGS` is indexed even without a name. */
const FACILITY_TAGS = new Set([
  'amenity/atm',
  'amenity/car_wash',
  'amenity/charging_station',
  'amenity/fuel',
  'amenity/parking',
  'amenity/toilets',
]);
const RESTRICTED_ACCESS_VALUES = new Set([
  'private',
  'no',
  'permit',
  'residents',
  'staff',
  'employees',
]);
const TRAM_STATION_VALUES = new Set(['light_rail', 'tram']);
const HERITAGE_STATION_VALUES = new Set(['miniature', 'preserved']);

const CATEGORY_IMPORTANCE = new Map([
  ['aeroway/aerodrome', 0.6],
  ['leisure/stadium', 0.4],
  ['amenity/university', 0.4],
  ['amenity/hospital', 0.4],
  ['railway/station', 0.3],
  ['shop/mall', 0.3],
  ['tourism/zoo', 0.3],
  ['tourism/attraction', 0.2],
  ['tourism/museum', 0.2],
  ['leisure/park', 0.2],
  ['shop/supermarket', 0.1],
  ['amenity/school', 0.1],
]);
const BASE_POI_IMPORTANCE = 0.1;
const NOTABLE_POI_BONUS = 0.2;

export interface Poi {
  /** `name` is empty for a facility without a name, brand or operator. */
  name: string;
  /** `category` is the first OSM tag that classifies the feature, as `key/value`. */
  category: string;
  /** `categoryTags` is empty for a facility that the public cannot use. */
  categoryTags: string[];
  importance: number;
}

export function findPoi(tags: OsmTags): Poi | null {
  if (!tags.name && !FACILITY_TAGS.has(`amenity/${tags.amenity}`)) return null;
  const poiTags = listPoiTags(tags);
  const [category] = poiTags;
  const isRestricted =
    FACILITY_TAGS.has(category) && isRestrictedFacility(tags);
  if (!category || (isRestricted && !tags.name)) return null;
  const isNotable = tags.wikidata || tags.wikipedia;
  return {
    name: tags.name ?? tags.brand ?? tags.operator ?? '',
    category,
    categoryTags: isRestricted ? [] : [...poiTags, ...listAttributeTags(tags)],
    importance:
      BASE_POI_IMPORTANCE +
      (CATEGORY_IMPORTANCE.get(category) ?? 0) +
      (isNotable ? NOTABLE_POI_BONUS : 0),
  };
}

function listPoiTags(tags: OsmTags): string[] {
  return POI_KEYS.flatMap((key) => {
    const value = tags[key]?.split(';')[0];
    if (
      !value ||
      EXCLUDED_VALUES.has(value) ||
      ALLOWED_VALUES[key]?.includes(value) === false
    )
      return [];
    return key === 'railway' ? getRailwayTag(tags) : `${key}/${value}`;
  });
}

function getRailwayTag({
  railway,
  station = '',
  tram,
  light_rail,
  subway,
  train,
  usage,
}: OsmTags): string {
  if (usage === 'tourism' || HERITAGE_STATION_VALUES.has(station))
    return HERITAGE_STOP_TAG;
  const isOnlyTram =
    (tram === 'yes' || light_rail === 'yes') &&
    subway !== 'yes' &&
    train !== 'yes';
  const isTramStop =
    railway === 'tram_stop' || TRAM_STATION_VALUES.has(station) || isOnlyTram;
  return isTramStop ? TRAM_STOP_TAG : 'railway/station';
}

function listAttributeTags({ amenity, emergency, cuisine }: OsmTags): string[] {
  return [
    ...(amenity === 'hospital' && emergency === 'yes' ? [EMERGENCY_TAG] : []),
    ...(cuisine?.split(';').map((value) => `cuisine/${value.trim()}`) ?? []),
  ];
}

/**
 * Also returns true for a curbside `parking` value, because OSM maps curbside parking as one
 * unnamed area per block.
 */
function isRestrictedFacility({
  access = '',
  parking = '',
  motorcar,
  name,
}: OsmTags): boolean {
  const isCurbside = [
    'street_side',
    'lane',
    'layby',
    'on_kerb',
    'half_on_kerb',
  ].includes(parking);
  return (
    RESTRICTED_ACCESS_VALUES.has(access) ||
    motorcar === 'no' ||
    (!name && (isCurbside || access === 'customers'))
  );
}

export function findStreetAddress(tags: OsmTags): string | null {
  const { 'addr:housenumber': houseNumber, 'addr:street': street } = tags;
  return houseNumber && street
    ? `${houseNumber.replaceAll(';', ', ')} ${street}`
    : null;
}

export function isPoiOrAddress(tags: OsmTags): boolean {
  return findStreetAddress(tags) !== null || findPoi(tags) !== null;
}

/** Normalizes `addr:postcode` to a five-digit ZIP code or a UK postcode with one space. */
export function findPostcode(tags: OsmTags): string | null {
  const text = tags['addr:postcode']?.toUpperCase() ?? '';
  const ukParts = /^([A-Z]{1,2}\d[A-Z\d]?) ?(\d[A-Z]{2})$/.exec(text);
  if (ukParts) return `${ukParts[1]} ${ukParts[2]}`;
  return /\b\d{5}\b/.exec(text)?.[0] ?? null;
}
