import {
  getDistanceM,
  getPointAtOffset,
  getRegionOutline,
  type Hotspot,
  isPointCovered,
  measurePath,
  METERS_PER_KM,
  type ScoringRegion,
} from '@scoring';
import {
  getMapTileAt,
  type GraphEdge,
  type MapTile,
  readGraphEdges,
} from '../valhalla/read-graph-edges';
import type { ValhallaClient } from '../valhalla/valhalla-process';
import { type CrashSite, type FlowEdge, listCrashSites } from './crash-sites';
import {
  type ClassValues,
  createClassValues,
  DEFAULT_FLOWS,
  getFlowClass,
} from './flow-classes';
import type { CountedFlows } from './traffic-flows';

const NEIGHBOR_OFFSETS = [-1, 0, 1];

/** `TILE_BATCH_SIZE` limits the number of decoded map tiles in memory. */
const TILE_BATCH_SIZE = 12;

export interface RegionSource {
  client: ValhallaClient;
  region: ScoringRegion;
  flows: CountedFlows;
}

interface RegionTile {
  mapTile: MapTile;
  hotspots: Hotspot[];
  edges: FlowEdge[];
}

export interface RegionScan {
  sites: CrashSite[];
  /** `vehicleKmPerDay` holds the daily vehicle-km on the covered edges of each class. */
  vehicleKmPerDay: ClassValues;
}

export async function scanRegion(source: RegionSource): Promise<RegionScan> {
  const sites: CrashSite[] = [];
  const vehicleKmPerDay = createClassValues(() => 0);
  for await (const { mapTile, hotspots, edges } of streamRegionTiles(source)) {
    sites.push(...listCrashSites(hotspots, edges));
    for (const edge of edges.filter(({ isCovered }) => isCovered)) {
      const lengthKm = getLengthInTileM(edge, mapTile) / METERS_PER_KM;
      vehicleKmPerDay[edge.flowClass] +=
        (lengthKm * edge.directions.length * edge.vehiclesPerDay) / 2;
    }
  }
  return { sites, vehicleKmPerDay };
}

/** Yields the map tiles that contain a hotspot of `source.region`, and their neighbors. */
export async function* streamRegionTiles(
  source: RegionSource,
): AsyncGenerator<RegionTile> {
  const tiles = groupHotspotsByTile(source.region.hotspots);
  for (let start = 0; start < tiles.length; start += TILE_BATCH_SIZE) {
    yield* await Promise.all(
      tiles.slice(start, start + TILE_BATCH_SIZE).map(async (tile) => {
        const edges = await readGraphEdges(source.client, tile.mapTile);
        return { ...tile, edges: edges.map((edge) => addFlow(edge, source)) };
      }),
    );
  }
}

function groupHotspotsByTile(hotspots: Hotspot[]): Omit<RegionTile, 'edges'>[] {
  const tiles = new Map<string, Omit<RegionTile, 'edges'>>();
  const addTile = (x: number, y: number): Omit<RegionTile, 'edges'> => {
    const tile = tiles.get(`${x}/${y}`) ?? { mapTile: { x, y }, hotspots: [] };
    tiles.set(`${x}/${y}`, tile);
    return tile;
  };
  for (const hotspot of hotspots) {
    const { x, y } = getMapTileAt(hotspot);
    if (addTile(x, y).hotspots.push(hotspot) > 1) continue;
    for (const offsetX of NEIGHBOR_OFFSETS) {
      for (const offsetY of NEIGHBOR_OFFSETS) addTile(x + offsetX, y + offsetY);
    }
  }
  return [...tiles.values()];
}

function addFlow(edge: GraphEdge, { region, flows }: RegionSource): FlowEdge {
  const flowClass = getFlowClass(edge);
  const countedFlow = flows.get(edge.wayId);
  return {
    ...edge,
    flowClass,
    vehiclesPerDay: countedFlow ?? DEFAULT_FLOWS[flowClass],
    isCounted: countedFlow !== undefined,
    isCovered: isEdgeCovered(edge, region),
  };
}

export function isEdgeCovered(edge: GraphEdge, region: ScoringRegion): boolean {
  const path = measurePath(edge.points);
  const middle = getPointAtOffset(path, path.lengthM / 2);
  const isMotorway = edge.roadClass === 'motorway' || edge.isRamp;
  return isPointCovered(
    middle,
    isMotorway ? region.coveragePolygon : getRegionOutline(region),
  );
}

/**
 * Sums the segments of `points` whose midpoint is in `mapTile`, so that an edge in several tiles
 * counts once.
 */
function getLengthInTileM({ points }: GraphEdge, mapTile: MapTile): number {
  return points.slice(1).reduce((sum, end, index) => {
    const start = points[index];
    const { x, y } = getMapTileAt({
      lat: (start.lat + end.lat) / 2,
      lon: (start.lon + end.lon) / 2,
    });
    const isInTile = x === mapTile.x && y === mapTile.y;
    return isInTile ? sum + getDistanceM(start, end) : sum;
  }, 0);
}
