import type { OsmTags } from '../osm/osm-element';

/**
 * `ROAD_CLASS_IMPORTANCE` maps an OSM `highway` value to its search importance. Its keys define the
 * public road classes.
 */
const ROAD_CLASS_IMPORTANCE = new Map([
  ['motorway', 0.5],
  ['trunk', 0.5],
  ['primary', 0.45],
  ['secondary', 0.4],
  ['tertiary', 0.35],
  ['unclassified', 0.25],
  ['residential', 0.25],
  ['living_street', 0.25],
]);

const EXCLUDED_SERVICE_TYPES = new Set([
  'driveway',
  'parking_aisle',
  'drive-through',
  'emergency_access',
]);
const CAR_FERRY_ROUTES = new Set(['ferry', 'shuttle_train']);
const SEARCHABLE_MINOR_CLASSES = new Set(['service', 'pedestrian']);
const MINOR_STREET_IMPORTANCE = 0.1;

export function isPublicRoad({ highway = '', area }: OsmTags): boolean {
  return (
    area !== 'yes' && ROAD_CLASS_IMPORTANCE.has(highway.replace('_link', ''))
  );
}

/** Filters by `highway`, `service` and `route` only, because Valhalla evaluates the access tags. */
export function isRoutableWay(tags: OsmTags): boolean {
  const { highway, service = '', route = '', area } = tags;
  if (highway === 'service')
    return area !== 'yes' && !EXCLUDED_SERVICE_TYPES.has(service);
  return isPublicRoad(tags) || CAR_FERRY_ROUTES.has(route);
}

export function isRoutingRelation({ type = '', route }: OsmTags): boolean {
  return type.startsWith('restriction') || route === 'road';
}

export function isSearchableStreet(tags: OsmTags): boolean {
  const isStreet =
    isPublicRoad(tags) || SEARCHABLE_MINOR_CLASSES.has(tags.highway ?? '');
  return isStreet && getRoadName(tags) !== null;
}

/** Returns `name`, or the first `ref` value (such as "M32") when `name` is empty. */
export function getRoadName({ name, ref }: OsmTags): string | null {
  return name || ref?.split(';')[0] || null;
}

export function getStreetImportance({ highway = '' }: OsmTags): number {
  return ROAD_CLASS_IMPORTANCE.get(highway) ?? MINOR_STREET_IMPORTANCE;
}
