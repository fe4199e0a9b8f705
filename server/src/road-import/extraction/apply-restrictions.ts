/**
 * Valhalla applies a timed restriction only to a request with a departure time, and does not read
 * per-lane access. This module rewrites both as permanent tags before the tiles are built.
 */
import type { CountryCode } from '@rules/regions';
import type { OsmElement, OsmTags } from '../osm/osm-element';

/** `CAR_ACCESS_KEYS` holds the access keys that apply to a car, most specific first. */
const CAR_ACCESS_KEYS = ['motorcar', 'motor_vehicle', 'vehicle', 'access'];
const TURN_RESTRICTION_KEYS = ['restriction:motorcar', 'restriction'];
const LEGACY_TIME_KEYS = ['day_on', 'day_off', 'hour_on', 'hour_off'];
const PROHIBITING_VALUE = /^(no|psv|bus|emergency|delivery|permit|private)$/;

/**
 * `VEHICLE_CONDITION` matches a condition on a vehicle's size or load, which a car does not meet.
 */
const VEHICLE_CONDITION =
  /weight|length|width|height|axleload|trailer|hazmat|caravan/;

type Direction = 'forward' | 'backward';

export function applyRestrictions(
  element: OsmElement,
  countryCode: CountryCode,
): OsmElement {
  const { type, tags } = element;
  if (!tags) return element;
  const permanentTags = Object.fromEntries(
    Object.entries(tags).filter(
      ([key]) =>
        !key.endsWith(':conditional') && !LEGACY_TIME_KEYS.includes(key),
    ),
  );
  const overrides =
    type === 'way'
      ? getWayOverrides(tags, countryCode)
      : type === 'node'
        ? getNodeOverrides(tags)
        : getRelationOverrides(tags);
  return { ...element, tags: { ...permanentTags, ...overrides } };
}

function getRelationOverrides(tags: OsmTags): OsmTags {
  return Object.fromEntries(
    TURN_RESTRICTION_KEYS.flatMap((key) => {
      const value =
        tags[key] ??
        listConditionalValues(tags, key).find((text) =>
          /^(no|only)_/.test(text),
        );
      return value ? [[key, value]] : [];
    }),
  );
}

function getNodeOverrides(tags: OsmTags): OsmTags {
  const isClosed =
    tags.barrier === 'bus_trap' || listTimedAccess(tags).some(isProhibiting);
  // Valhalla applies a node's access tags only for the `barrier` values that it supports.
  return isClosed ? { barrier: 'gate', motorcar: 'no' } : {};
}

function getWayOverrides(tags: OsmTags, countryCode: CountryCode): OsmTags {
  const directions = listDirections(tags);
  const openDirections = directions.filter(
    (direction) =>
      !isDirectionClosed(tags, direction) &&
      !areAllLanesClosed(tags, direction, countryCode),
  );
  if (openDirections.length === 0) return { motorcar: 'no' };

  const overrides: OsmTags = {};
  if (openDirections.length < directions.length)
    overrides.oneway = openDirections[0] === 'forward' ? 'yes' : '-1';
  if (
    listTimedAccess(tags).includes('destination') &&
    findAccess(tags) !== 'no'
  )
    overrides.motorcar = 'destination';
  return overrides;
}

function listDirections({ oneway, junction, highway }: OsmTags): Direction[] {
  if (oneway === '-1') return ['backward'];
  const isOneway = oneway
    ? ['yes', 'true', '1'].includes(oneway)
    : junction === 'roundabout' || highway === 'motorway';
  return isOneway ? ['forward'] : ['forward', 'backward'];
}

function isDirectionClosed(tags: OsmTags, direction: Direction): boolean {
  const accessValues = [
    ...listTimedAccess(tags),
    ...listTimedAccess(tags, `:${direction}`),
    findAccess(tags, `:${direction}`) ?? '',
  ];
  const opposingOneway = direction === 'forward' ? '-1' : 'yes';
  return (
    accessValues.some(isProhibiting) ||
    listConditionalValues(tags, 'oneway').includes(opposingOneway)
  );
}

function areAllLanesClosed(
  tags: OsmTags,
  direction: Direction,
  countryCode: CountryCode,
): boolean {
  const listLaneValues = (suffix: string): string[][] =>
    [findAccess(tags, suffix), ...listTimedAccess(tags, suffix)].flatMap(
      (value) => (value ? [value.split('|')] : []),
    );
  return [
    ...listLaneValues(`:lanes:${direction}`),
    ...listLaneValues(':lanes').map((lanes) =>
      selectOwnLanes(lanes, tags, direction, countryCode),
    ),
  ].some((lanes) => lanes.every(isProhibiting));
}

/** On a two-way road, `lanes` lists both directions from left to right, as seen along the way. */
function selectOwnLanes(
  lanes: string[],
  tags: OsmTags,
  direction: Direction,
  countryCode: CountryCode,
): string[] {
  if (listDirections(tags).length === 1) return lanes;
  const laneCount =
    Number(tags[`lanes:${direction}`]) || Math.ceil(lanes.length / 2);
  const isOnLeft = (direction === 'forward') === (countryCode === 'GB');
  return isOnLeft ? lanes.slice(0, laneCount) : lanes.slice(-laneCount);
}

function isProhibiting(value: string): boolean {
  return PROHIBITING_VALUE.test(value);
}

function findAccess(tags: OsmTags, suffix = ''): string | undefined {
  return CAR_ACCESS_KEYS.map((key) => tags[key + suffix]).find(Boolean);
}

/** In `tags`, a permanent value of one key overrides the timed values of every less specific key. */
function listTimedAccess(tags: OsmTags, suffix = ''): string[] {
  const values: string[] = [];
  for (const key of CAR_ACCESS_KEYS) {
    values.push(...listConditionalValues(tags, key + suffix));
    if (tags[key + suffix]) break;
  }
  return values;
}

/** Returns the values of `key:conditional`, whose syntax is `value @ (condition); value @ condition`. */
function listConditionalValues(tags: OsmTags, key: string): string[] {
  const text = tags[`${key}:conditional`];
  if (!text) return [];
  return [...text.matchAll(/([^@]+)@\s*(\([^)]*\)|[^;]*)/g)]
    .filter(([, , condition]) => !VEHICLE_CONDITION.test(condition))
    .flatMap(([, values]) => values.split(';').map((value) => value.trim()));
}
