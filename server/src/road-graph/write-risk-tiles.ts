import { getBounds, MATCH_RADIUS_M, type ScoringRegion } from '@scoring';
import { PointIndex } from '../geometry/point-index';
import {
  getEdgeRisk,
  getRiskSpeeds,
  listRiskPoints,
  type RiskPoint,
} from './risk-speeds';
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

const NEIGHBOR_OFFSETS = [-1, 0, 1];

interface RiskTile {
  mapTile: MapTile;
  riskPoints: RiskPoint[];
}

interface EdgeRisk {
  edge: GraphEdge;
  risk: number;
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

/**
 * Keeps two rows of map tiles in memory. An edge accumulates risk from each tile that it crosses,
 * so its speeds are final when it is in `previousRow` and not in `row`.
 */
async function* streamRiskSpeeds(
  engine: ValhallaEngine,
  regions: ScoringRegion[],
): AsyncGenerator<EdgeSpeeds[]> {
  const listSpeeds = (edgeRisks: Map<number, EdgeRisk>): EdgeSpeeds[] =>
    [...edgeRisks.values()].flatMap(({ edge, risk }) =>
      getRiskSpeeds(edge, risk, regions),
    );

  let previousRow = new Map<number, EdgeRisk>();
  for (const tiles of listTileRows(regions.flatMap(listRiskPoints))) {
    const row = new Map<number, EdgeRisk>();
    const risksByTile = await Promise.all(
      tiles.map((tile) => measureEdgeRisks(engine, tile)),
    );
    for (const { edge, risk } of risksByTile.flat()) {
      // Two tiles may list an edge in opposite directions.
      const key = Math.min(...edge.directions.map(({ id }) => id));
      const earlierRisk = (row.get(key) ?? previousRow.get(key))?.risk ?? 0;
      row.set(key, { edge, risk: earlierRisk + risk });
      previousRow.delete(key);
    }
    yield listSpeeds(previousRow);
    previousRow = row;
  }
  yield listSpeeds(previousRow);
}

/** Returns the map tiles that contain one of `riskPoints`, and their neighbors, in rows from north to south. */
function listTileRows(riskPoints: RiskPoint[]): RiskTile[][] {
  const rows = new Map<number, Map<number, RiskTile>>();
  const addTile = (x: number, y: number): RiskTile => {
    const row = rows.get(y) ?? new Map<number, RiskTile>();
    const tile = row.get(x) ?? { mapTile: { x, y }, riskPoints: [] };
    rows.set(y, row.set(x, tile));
    return tile;
  };
  for (const riskPoint of riskPoints) {
    const { x, y } = getMapTileAt(riskPoint);
    for (const offsetX of NEIGHBOR_OFFSETS) {
      for (const offsetY of NEIGHBOR_OFFSETS) addTile(x + offsetX, y + offsetY);
    }
    addTile(x, y).riskPoints.push(riskPoint);
  }
  return [...rows]
    .sort(([leftY], [rightY]) => leftY - rightY)
    .map(([, row]) => [...row.values()]);
}

async function measureEdgeRisks(
  engine: ValhallaEngine,
  { mapTile, riskPoints }: RiskTile,
): Promise<EdgeRisk[]> {
  const edges = await readGraphEdges(engine, mapTile);
  const pointIndex = new PointIndex(riskPoints);
  return edges.map((edge) => ({
    edge,
    risk: pointIndex
      .listNearBounds(getBounds(edge.points), MATCH_RADIUS_M)
      .reduce((sum, riskPoint) => sum + getEdgeRisk(edge, riskPoint), 0),
  }));
}
