import { decodePolyline, encodePolyline } from '@rules/polyline';
import { type LatLon, METERS_PER_KM } from '@scoring';
import type {
  NarratedRoute,
  RoadClass,
  RoadRoute,
  RouteEdge,
  ShapeRange,
} from '../road-route';
import type { ValhallaClient } from './valhalla-process';

/**
 * `MAX_TRACE_SEGMENT_COUNT` limits a trace, because Valhalla's edge walk recurses once per edge and
 * overflows its stack at about 30,000 edges.
 */
const MAX_TRACE_SEGMENT_COUNT = 5_000;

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
  /** `length` is in kilometers. */
  length: number;
  road_class: Exclude<RoadClass, 'service'> | 'service_other';
  use: string;
  toll?: boolean;
  begin_shape_index: number;
  end_shape_index: number;
  source_percent_along?: number;
  target_percent_along?: number;
}

interface TraceResponse {
  edges: TracedEdge[];
  shape: string;
}

/** Matches the shape of `route` to graph edges, because a Valhalla route response lists no edges. */
export async function traceEdges(
  client: ValhallaClient,
  route: NarratedRoute,
): Promise<RoadRoute> {
  const edgesByRange = await Promise.all(
    listTraceRanges(route).map((range) =>
      traceRange(client, route.points, range),
    ),
  );
  return { ...route, edges: edgesByRange.flat() };
}

/**
 * Divides each leg of non-zero length into equal ranges of at most `MAX_TRACE_SEGMENT_COUNT`
 * segments.
 */
function listTraceRanges({ legs }: NarratedRoute): ShapeRange[] {
  return legs.flatMap(({ endShapeIndex, distanceM }, legIndex) => {
    if (distanceM === 0) return [];
    const legStartIndex = legs[legIndex - 1]?.endShapeIndex ?? 0;
    const segmentCount = endShapeIndex - legStartIndex;
    const rangeCount = Math.ceil(segmentCount / MAX_TRACE_SEGMENT_COUNT);
    const getBoundary = (rangeIndex: number): number =>
      legStartIndex + Math.round((segmentCount * rangeIndex) / rangeCount);
    return Array.from({ length: rangeCount }, (_, rangeIndex) => ({
      startIndex: getBoundary(rangeIndex),
      endIndex: getBoundary(rangeIndex + 1),
    }));
  });
}

async function traceRange(
  client: ValhallaClient,
  points: LatLon[],
  range: ShapeRange,
): Promise<RouteEdge[]> {
  const { edges, shape } = await client.request<TraceResponse>(
    'traceAttributes',
    {
      encoded_polyline: encodePolyline(
        points.slice(range.startIndex, range.endIndex + 1),
      ),
      costing: 'auto',
      shape_match: 'walk_or_snap',
      filters: { action: 'include', attributes: ['shape', ...EDGE_ATTRIBUTES] },
    },
  );
  const tracedPoints = decodePolyline(shape);
  let endIndex = range.startIndex;
  return edges.map((edge) => {
    const startIndex = endIndex;
    const estimatedIndex = Math.min(
      range.endIndex,
      startIndex + edge.end_shape_index - edge.begin_shape_index,
    );
    // `shape` can repeat or omit a point at the start of `range`, which shifts its indexes by one.
    const endPoint = tracedPoints[edge.end_shape_index];
    endIndex =
      [estimatedIndex, estimatedIndex - 1, estimatedIndex + 1].find(
        (index) =>
          points[index]?.lat === endPoint.lat &&
          points[index].lon === endPoint.lon,
      ) ?? estimatedIndex;
    return { ...convertEdge(edge), startIndex, endIndex };
  });
}

function convertEdge(edge: TracedEdge): Omit<RouteEdge, keyof ShapeRange> {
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
  };
}
