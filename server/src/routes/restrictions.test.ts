import { beforeAll, describe, expect, it } from 'vitest';

import type { LatLon } from '@scoring';
import type { OsmTags } from '../road-import/osm/osm-element';
import { setUpMapServer } from '../road-import/testing/map-server';
import {
  CALIFORNIA_ORIGIN,
  ENGLAND_ORIGIN,
  OsmMap,
} from '../road-import/testing/osm-map';

const { importMap, findRoutes } = setUpMapServer();

const RUSH_HOUR = '(Mo-Fr 07:00-09:00; 16:00-18:00)';
const DIRECT_LENGTH_M = 1500;
const ROW_SPACING_M = 2000;

/** `open` names the directions in which a car may use the middle way, which runs east. */
type Case = [
  open: 'both' | 'east' | 'west' | 'neither',
  tags: Partial<Record<'way' | 'node' | 'relation', OsmTags>>,
];

const US_CASES: Case[] = [
  ['both', {}],
  ['west', { relation: { restriction: 'no_straight_on' } }],
  [
    'west',
    {
      relation: { 'restriction:conditional': `no_straight_on @ ${RUSH_HOUR}` },
    },
  ],
  [
    'west',
    {
      relation: {
        'restriction:motorcar:conditional': 'no_straight_on@07:00-09:00',
      },
    },
  ],
  [
    'west',
    {
      relation: {
        restriction: 'no_straight_on',
        hour_on: '07:00',
        hour_off: '09:00',
      },
    },
  ],
  [
    'west',
    {
      relation: {
        restriction: 'no_straight_on',
        'restriction:conditional': 'none @ Su',
      },
    },
  ],
  [
    'both',
    {
      relation: { 'restriction:conditional': 'no_straight_on @ (weight>7.5)' },
    },
  ],
  ['neither', { way: { 'motor_vehicle:conditional': `no @ ${RUSH_HOUR}` } }],
  [
    'neither',
    { way: { 'access:conditional': 'yes @ Su; permit @ (Mo-Fr 08:00-09:00)' } },
  ],
  [
    'neither',
    {
      way: {
        motor_vehicle: 'no',
        'motor_vehicle:conditional': 'yes @ (19:00-07:00)',
      },
    },
  ],
  [
    'both',
    { way: { motorcar: 'yes', 'access:conditional': `no @ ${RUSH_HOUR}` } },
  ],
  ['both', { way: { 'hgv:conditional': `no @ ${RUSH_HOUR}` } }],
  ['east', { way: { 'oneway:conditional': `yes @ ${RUSH_HOUR}` } }],
  [
    'west',
    { way: { 'motor_vehicle:forward:conditional': `no @ ${RUSH_HOUR}` } },
  ],
  ['east', { way: { 'motor_vehicle:lanes': 'no|yes' } }],
  ['east', { way: { 'access:lanes:backward': 'no|no' } }],
  ['east', { way: { oneway: 'yes', 'motor_vehicle:lanes': 'yes|no' } }],
  [
    'neither',
    { node: { barrier: 'gate', 'vehicle:conditional': 'no @ (22:00-05:00)' } },
  ],
  ['neither', { node: { barrier: 'bus_trap' } }],
];

const GB_CASES: Case[] = [
  ['west', { way: { 'motor_vehicle:lanes': 'no|yes' } }],
  ['both', { way: { 'vehicle:lanes': 'no|yes|yes' } }],
  ['west', { way: { 'vehicle:lanes': 'no|yes|yes', 'lanes:forward': '1' } }],
  [
    'neither',
    {
      way: {
        'motor_vehicle:conditional': `destination; disabled @ ${RUSH_HOUR}`,
      },
    },
  ],
];

/**
 * Creates one row per element of `cases`: a straight road of three ways, and a detour around the
 * middle way.
 */
function createMap(origin: LatLon, cases: Case[]): OsmMap {
  const map = new OsmMap(origin);
  for (const [index, [, tags]] of cases.entries()) {
    const northM = index * ROW_SPACING_M;
    map.addNode([750, northM], tags.node);
    const fromId = map.addRoad('Main Street', [
      [0, northM],
      [400, northM],
      [500, northM],
    ]);
    const toId = map.addRoad(
      'Main Street',
      [
        [500, northM],
        [750, northM],
        [1000, northM],
      ],
      tags.way,
    );
    map.addRoad('Main Street', [
      [1000, northM],
      [1500, northM],
    ]);
    map.addRoad('Ring Road', [
      [400, northM],
      [400, northM + 300],
      [1000, northM + 300],
      [1000, northM],
    ]);
    if (!tags.relation) continue;
    map.addRelation(
      [
        { type: 'way', ref: fromId, role: 'from' },
        { type: 'node', ref: map.addNode([500, northM]), role: 'via' },
        { type: 'way', ref: toId, role: 'to' },
      ],
      { type: 'restriction', ...tags.relation },
    );
  }
  return map;
}

async function isDirect(origin: LatLon, destination: LatLon): Promise<boolean> {
  const [route] = await findRoutes(origin, destination);
  return route.distanceM < DIRECT_LENGTH_M + 50;
}

describe.each([
  ['the United States', CALIFORNIA_ORIGIN, US_CASES],
  ['Great Britain', ENGLAND_ORIGIN, GB_CASES],
])('restrictions in %s', (_country, origin, cases) => {
  const map = createMap(origin, cases);
  beforeAll(() => importMap(map));

  it.each(cases.map(([open, tags], index) => [open, tags, index] as const))(
    'permits the direction "%s" for %j',
    async (open, _tags, index) => {
      const west = map.getPoint([0, index * ROW_SPACING_M]);
      const east = map.getPoint([DIRECT_LENGTH_M, index * ROW_SPACING_M]);

      const directions = {
        east: await isDirect(west, east),
        west: await isDirect(east, west),
      };

      expect(directions).toEqual({
        east: open === 'both' || open === 'east',
        west: open === 'both' || open === 'west',
      });
    },
  );
});
