import KDBush from 'kdbush';

import {
  type Hotspot,
  MATCH_RADIUS_M,
  type ScoringRegion,
} from '../../../scoring';
import { getBounds } from '../regions/bounds';
import { expandBounds } from './bounds-operations';
import { getHotspotRisk, getRiskSpeeds, getUncoveredRisk } from './risk-speeds';
import {
  getMapTileAt,
  type GraphEdge,
  type MapTile,
  readGraphEdges,
} from './valhalla/read-graph-edges';
import { ValhallaEngine } from './valhalla/valhalla-engine';
import {
  type EdgeSpeeds,
  writeTrafficSpeeds,
} from './valhalla/write-traffic-speeds';

const NEIGHBOUR_OFFSETS = [-1, 0, 1];

interface TileHotspots extends MapTile {
  hotspots: Hotspot[];
}

/** Copies the tiles of `baseDirectory` to `outputDirectory` and adds the risk-adjusted speeds. */
export async function writeRiskTiles(
  baseDirectory: string,
  outputDirectory: string,
  regions: ScoringRegion[],
): Promise<void> {
  const engine = new ValhallaEngine(baseDirectory);
  try {
    await writeTrafficSpeeds(
      baseDirectory,
      outputDirectory,
      streamRiskSpeeds(engine, regions),
    );
  } finally {
    engine.close();
  }
}

async function* streamRiskSpeeds(
  engine: ValhallaEngine,
  regions: ScoringRegion[],
): AsyncGenerator<EdgeSpeeds[]> {
  // An edge that crosses map tiles gathers risk from each, so speeds wait until its row of tiles
  // and the following rows no longer list it.
  let openEdges = new Map<number, EdgeRisk>();
  for (const row of groupHotspotsByTile(regions)) {
    const rowEdges = new Map<number, EdgeRisk>();
    for (const tile of row) {
      const edges = await readGraphEdges(engine, { x: tile.x, y: tile.y });
      const risks = measureHotspotRisks(edges, tile.hotspots, regions);
      edges.forEach((edge, index) => {
        const key = Math.min(...edge.directions.map(({ id }) => id));
        const entry = rowEdges.get(key) ??
          openEdges.get(key) ?? { edge, hotspotRisk: 0 };
        entry.hotspotRisk += risks[index];
        rowEdges.set(key, entry);
        openEdges.delete(key);
      });
    }
    yield listSpeeds(openEdges, regions);
    openEdges = rowEdges;
  }
  yield listSpeeds(openEdges, regions);
}

interface EdgeRisk {
  edge: GraphEdge;
  hotspotRisk: number;
}

function listSpeeds(
  edgeRisks: Map<number, EdgeRisk>,
  regions: ScoringRegion[],
): EdgeSpeeds[] {
  return [...edgeRisks.values()].flatMap(({ edge, hotspotRisk }) =>
    getRiskSpeeds(edge, Math.max(hotspotRisk, getUncoveredRisk(edge, regions))),
  );
}

/** Rows, from north to south, of the map tiles that hold a hotspot or border on one that does. */
function groupHotspotsByTile(regions: ScoringRegion[]): TileHotspots[][] {
  const rows = new Map<number, Map<number, TileHotspots>>();
  const addTile = (x: number, y: number): TileHotspots => {
    const row = rows.get(y) ?? new Map<number, TileHotspots>();
    const tile = row.get(x) ?? { x, y, hotspots: [] };
    rows.set(y, row.set(x, tile));
    return tile;
  };
  for (const hotspot of regions.flatMap(({ hotspots }) => hotspots)) {
    const { x, y } = getMapTileAt(hotspot);
    for (const offsetX of NEIGHBOUR_OFFSETS) {
      for (const offsetY of NEIGHBOUR_OFFSETS)
        addTile(x + offsetX, y + offsetY);
    }
    addTile(x, y).hotspots.push(hotspot);
  }
  return [...rows]
    .sort(([leftY], [rightY]) => leftY - rightY)
    .map(([, row]) => [...row.values()]);
}

function measureHotspotRisks(
  edges: GraphEdge[],
  hotspots: Hotspot[],
  regions: ScoringRegion[],
): number[] {
  const eRefs = Object.fromEntries(
    regions.map(({ regionCode, eRef }) => [regionCode, eRef]),
  );
  const hotspotIndex = new KDBush(hotspots.length);
  for (const { lat, lon } of hotspots) hotspotIndex.add(lon, lat);
  hotspotIndex.finish();

  return edges.map((edge) => {
    const { west, south, east, north } = expandBounds(
      getBounds(edge.points),
      MATCH_RADIUS_M,
    );
    return hotspotIndex
      .range(west, south, east, north)
      .map((index) => hotspots[index])
      .reduce(
        (sum, hotspot) =>
          sum + getHotspotRisk(edge, hotspot, eRefs[hotspot.regionCode]),
        0,
      );
  });
}
