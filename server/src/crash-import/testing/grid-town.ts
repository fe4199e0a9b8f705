import {
  type Offset,
  OsmMap,
  writeOsmFile,
} from '../../road-import/testing/osm-map';
import type { ClassifiedRoad } from '../coverage/analyze-motorways';
import { createGridPoints, getOffsetPoint } from './crash-builders';

const TOWN_SIDE_M = 3000;
const BLOCK_M = 300;
const OFFSETS_M = Array.from(
  { length: TOWN_SIDE_M / BLOCK_M + 1 },
  (_, index) => index * BLOCK_M,
);

/** `MOTORWAY_EAST_M` is the east offset of the north-south motorway, halfway between two grid lines. */
export const MOTORWAY_EAST_M = 1350;

const WAYS = [
  ...OFFSETS_M.map((northM, index) => ({
    name: `Street ${index}`,
    highway: 'secondary',
    offsets: OFFSETS_M.map((eastM): Offset => [eastM, northM]),
  })),
  ...[...OFFSETS_M, MOTORWAY_EAST_M].map((eastM, index) => ({
    name: `Avenue ${index}`,
    highway: eastM === MOTORWAY_EAST_M ? 'motorway' : 'secondary',
    offsets: OFFSETS_M.map((northM): Offset => [eastM, northM]),
  })),
];

export const TOWN_JUNCTIONS = createGridPoints(TOWN_SIDE_M, BLOCK_M);

export const TOWN_ROADS: ClassifiedRoad[] = WAYS.map(
  ({ highway, offsets }) => ({
    roadClass: highway,
    points: offsets.map((offset) => getOffsetPoint(...offset)),
  }),
);

export function writeTownOsmFile(path: string): Promise<string> {
  const map = new OsmMap();
  for (const { name, highway, offsets } of WAYS)
    map.addRoad(name, offsets, { highway });
  return writeOsmFile(path, map.listElements());
}
