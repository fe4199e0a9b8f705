import { encodePolyline } from '@rules/polyline';
import { type LatLon, METERS_PER_KM } from '@scoring';
import type {
  NarratedRoute,
  RoadClass,
  RoadRoute,
  RouteEdge,
} from '../road-route';
import type { ValhallaClient } from './valhalla-process';

const EDGE_ATTRIBUTES = [
  'edge.id',
  'edge.names',
  'edge.length',
  'edge.road_class',
  'edge.use',
  'edge.toll',
  'edge.begin_shape_index',
  'edge.end_shape_index',
];

interface TracedEdge {
  id: number;
  names?: string[];
  /** In kilometers. */
  length: number;
  road_class: Exclude<RoadClass, 'service'> | 'service_other';
  use: string;
  toll?: boolean;
  begin_shape_index: number;
  end_shape_index: number;
  source_percent_along?: number;
  target_percent_along?: number;
}

/** A route response lists no edges, so each leg's shape is walked along the graph. */
export async function traceEdges(
  client: ValhallaClient,
  route: NarratedRoute,
): Promise<RoadRoute> {
  const edgesByLeg = await Promise.all(
    route.legs.map(async ({ endShapeIndex, distanceM }, legIndex) => {
      if (distanceM === 0) return [];
      const shapeOffset = route.legs[legIndex - 1]?.endShapeIndex ?? 0;
      const edges = await traceShape(
        client,
        route.points.slice(shapeOffset, endShapeIndex + 1),
      );
      return edges.map((edge) => convertEdge(edge, shapeOffset, endShapeIndex));
    }),
  );
  return { ...route, edges: edgesByLeg.flat() };
}

async function traceShape(
  client: ValhallaClient,
  points: LatLon[],
): Promise<TracedEdge[]> {
  const { edges } = await client.request<{ edges: TracedEdge[] }>(
    'traceAttributes',
    {
      encoded_polyline: encodePolyline(points),
      costing: 'auto',
      shape_match: 'walk_or_snap',
      filters: { action: 'include', attributes: EDGE_ATTRIBUTES },
    },
  );
  return edges;
}

/** The traced shape of a leg that required map matching can have more points than the leg, so indexes are clamped. */
function convertEdge(
  edge: TracedEdge,
  shapeOffset: number,
  maxIndex: number,
): RouteEdge {
  return {
    id: edge.id,
    roadClass:
      edge.road_class === 'service_other' ? 'service' : edge.road_class,
    name: edge.names?.[0] ?? null,
    isRamp: edge.use === 'ramp',
    isFerry: edge.use === 'ferry' || edge.use === 'rail-ferry',
    hasToll: edge.toll ?? false,
    lengthM: edge.length * METERS_PER_KM,
    traversedShare:
      (edge.target_percent_along ?? 1) - (edge.source_percent_along ?? 0),
    startIndex: Math.min(maxIndex, shapeOffset + edge.begin_shape_index),
    endIndex: Math.min(maxIndex, shapeOffset + edge.end_shape_index),
  };
}
