import type { LatLon } from '../../../../scoring';
import {
  formatOsmElement,
  OSM_XML_FOOTER,
  OSM_XML_HEADER,
} from '../../road-import/osm/format-osm-xml';
import type { ClassifiedRoad } from '../coverage/survey-motorways';
import { createGridPoints, getOffsetPoint } from './crash-builders';

const TOWN_SIDE_M = 3000;
const BLOCK_M = 300;

/** The motorway runs from south to north, halfway between two avenues. */
export const MOTORWAY_EAST_M = 1350;

const OFFSETS_M = Array.from(
  { length: TOWN_SIDE_M / BLOCK_M + 1 },
  (_, index) => index * BLOCK_M,
);

export const TOWN_JUNCTIONS = createGridPoints(TOWN_SIDE_M, BLOCK_M);

export const TOWN_ROADS: (ClassifiedRoad & { name: string })[] = [
  ...OFFSETS_M.map((northM, index) => ({
    name: `Street ${index}`,
    roadClass: 'secondary',
    points: OFFSETS_M.map((eastM) => getOffsetPoint(eastM, northM)),
  })),
  ...OFFSETS_M.map((eastM, index) => ({
    name: `Avenue ${index}`,
    roadClass: 'secondary',
    points: OFFSETS_M.map((northM) => getOffsetPoint(eastM, northM)),
  })),
  {
    name: 'Motorway',
    roadClass: 'motorway',
    points: OFFSETS_M.map((northM) => getOffsetPoint(MOTORWAY_EAST_M, northM)),
  },
];

export function formatTownOsm(): string {
  const points = TOWN_ROADS.flatMap((road) => road.points);
  const getNodeId = ({ lat, lon }: LatLon): number =>
    points.findIndex((point) => point.lat === lat && point.lon === lon) + 1;
  const nodes = points
    .filter((point, index) => getNodeId(point) === index + 1)
    .map((point) =>
      formatOsmElement({ type: 'node', id: getNodeId(point), ...point }),
    );
  const ways = TOWN_ROADS.map((road, index) =>
    formatOsmElement({
      type: 'way',
      id: index + 1,
      refs: road.points.map(getNodeId),
      tags: { highway: road.roadClass, name: road.name },
    }),
  );
  return [OSM_XML_HEADER, ...nodes, ...ways, OSM_XML_FOOTER].join('');
}
