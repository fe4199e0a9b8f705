import {
  formatOsmElement,
  OSM_XML_FOOTER,
  OSM_XML_HEADER,
} from '@server/road-import/osm/format-osm-xml';
import type {
  OsmNode,
  OsmTags,
  OsmWay,
} from '@server/road-import/osm/osm-element';
import { type Point, toPosition } from './localFrame';
import {
  type Area,
  getNodeKey,
  type Road,
  type RoadClass,
  type SampleMap,
} from './sampleMap';

/** `SPEEDS_KPH` holds the mean urban speeds by road class, including signal delays. */
const SPEEDS_KPH: Record<RoadClass, number> = {
  motorway: 40,
  motorway_link: 26,
  primary: 31,
  secondary: 30,
  tertiary: 29,
  residential: 21,
};
const RURAL_FREEWAY = { name: 'Interstate 80', speedKph: 105 };

function getRoadTags({ roadClass, name, isOneWay }: Road): OsmTags {
  return {
    highway: roadClass,
    'maxspeed:practical': String(
      name === RURAL_FREEWAY.name
        ? RURAL_FREEWAY.speedKph
        : SPEEDS_KPH[roadClass],
    ),
    ...(name && { name }),
    ...(isOneWay && { oneway: 'yes' }),
  };
}

function getAreaTags({ kind, name }: Area): OsmTags {
  return {
    name,
    ...(kind === 'park' ? { leisure: 'park' } : { natural: 'water' }),
  };
}

export function formatSampleOsm({
  origin,
  roads,
  areas,
  landmarks,
}: SampleMap): string {
  const nodes: OsmNode[] = [];
  const nodeIdsByKey = new Map<string, number>();

  function addNode(point: Point, tags?: OsmTags): number {
    return nodes.push({
      type: 'node',
      id: nodes.length + 1,
      ...toPosition(origin, point),
      tags,
    });
  }

  function getSharedNodeId(point: Point): number {
    const key = getNodeKey(point);
    const id = nodeIdsByKey.get(key) ?? addNode(point);
    nodeIdsByKey.set(key, id);
    return id;
  }

  landmarks.forEach(({ point, tags }) => addNode(point, tags));
  const ways = [
    ...roads.map((road) => ({ points: road.points, tags: getRoadTags(road) })),
    ...areas.map((area) => ({
      points: [...area.ring, area.ring[0]],
      tags: getAreaTags(area),
    })),
  ].map(({ points, tags }, index): OsmWay => ({
    type: 'way',
    id: index + 1,
    refs: points.map(getSharedNodeId),
    tags,
  }));

  return [
    OSM_XML_HEADER,
    ...[...nodes, ...ways].map(formatOsmElement),
    OSM_XML_FOOTER,
  ].join('');
}
