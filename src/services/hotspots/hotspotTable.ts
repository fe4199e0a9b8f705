import type { MapBounds } from '@/platform/map';
import type { SqlExecutor } from '@/services/database/Database';
import { getCellId, listCellIdsIn, type Hotspot } from '@scoring';

import type { Dataset } from './Dataset';

/**
 * `WRITE_BATCH_SIZE` bounds the time for which one statement blocks the database queue, which the
 * recorder's writes share.
 */
export const WRITE_BATCH_SIZE = 1000;

/**
 * `MAJOR_HOTSPOT_SHARE` is the share of a dataset's hotspots, by descending `weight`, that are
 * major.
 */
const MAJOR_HOTSPOT_SHARE = 0.05;

type HotspotRow = Omit<
  Hotspot,
  'regionCode' | 'roadNames' | 'patterns' | 'motorwayAxisDeg'
> & {
  roadNamesJson: string;
  patternsJson: string | null;
  motorwayAxisDeg: number | null;
};

const SELECT_IN_CELLS = `
  SELECT id, lat, lon, fatal, serious, slight, weight,
    period_years AS periodYears, road_names_json AS roadNamesJson,
    patterns_json AS patternsJson, motorway_axis_deg AS motorwayAxisDeg
  FROM hotspots
  WHERE dataset_id = ? AND cell_id IN (SELECT value FROM json_each(?))`;

/** Inserts `hotspots` idempotently, because a resumed download may repeat a page. */
export async function insertHotspots(
  sql: SqlExecutor,
  datasetId: number,
  hotspots: readonly Hotspot[],
): Promise<void> {
  const rows = hotspots.map((hotspot) => [
    getCellId(hotspot),
    hotspot.id,
    hotspot.lat,
    hotspot.lon,
    hotspot.fatal,
    hotspot.serious,
    hotspot.slight,
    hotspot.periodYears,
    hotspot.weight,
    hotspot.roadNames,
    hotspot.patterns,
    hotspot.motorwayAxisDeg,
  ]);
  // Binding `hotspots` as one JSON parameter needs one native call, instead of one per value.
  await sql.runStatement(
    `INSERT OR IGNORE INTO hotspots
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
       value ->> 5, value ->> 6, value ->> 7, value ->> 8, value -> 9,
       value ->> 10, value ->> 11
     FROM json_each(?)`,
    [datasetId, JSON.stringify(rows)],
  );
}

export async function countHotspots(
  sql: SqlExecutor,
  datasetId: number,
): Promise<number> {
  const [{ rowCount }] = await sql.selectRows<{ rowCount: number }>(
    'SELECT count(*) AS rowCount FROM hotspots WHERE dataset_id = ?',
    [datasetId],
  );
  return rowCount;
}

/** Returns the number of deleted rows, which is 0 once `datasetId` has no hotspots. */
export function deleteHotspotBatch(
  sql: SqlExecutor,
  datasetId: number,
): Promise<number> {
  return sql.runStatement(
    `DELETE FROM hotspots WHERE dataset_id = ?1 AND cell_id <= (
       SELECT max(cell_id) FROM (
         SELECT cell_id FROM hotspots WHERE dataset_id = ?1 ORDER BY cell_id LIMIT ?2))`,
    [datasetId, WRITE_BATCH_SIZE],
  );
}

export async function selectHotspotsInCells(
  sql: SqlExecutor,
  dataset: Dataset,
  cellIds: readonly number[],
): Promise<Hotspot[]> {
  const rows = await sql.selectRows<HotspotRow>(SELECT_IN_CELLS, [
    dataset.id,
    JSON.stringify(cellIds),
  ]);
  return rows.map((row) => mapHotspotRow(row, dataset));
}

export async function selectHeaviestHotspots(
  sql: SqlExecutor,
  dataset: Dataset,
  bounds: MapBounds,
  { limit = -1, minWeight = 0 }: { limit?: number; minWeight?: number },
): Promise<Hotspot[]> {
  const { south, west, north, east } = bounds;
  const cellIdsJson = JSON.stringify(listCellIdsIn(bounds));
  const rows = await sql.selectRows<HotspotRow>(
    `${SELECT_IN_CELLS} AND lat BETWEEN ? AND ? AND lon BETWEEN ? AND ?
     AND weight >= ? ORDER BY weight DESC, id LIMIT ?`,
    [dataset.id, cellIdsJson, south, north, west, east, minWeight, limit],
  );
  return rows.map((row) => mapHotspotRow(row, dataset));
}

/**
 * Returns the minimum `weight` of a major hotspot. Many hotspots have equal weights, so the result
 * is the weight whose cumulative share is nearest to `MAJOR_HOTSPOT_SHARE`. The first call stores
 * the result.
 */
export async function loadMajorWeight(
  sql: SqlExecutor,
  { id, hotspotCount }: Dataset,
): Promise<number> {
  const stored = await sql.selectRow<{ weight: number }>(
    'SELECT major_weight AS weight FROM hotspot_datasets WHERE id = ? AND major_weight IS NOT NULL',
    [id],
  );
  if (stored) return stored.weight;
  const [{ weight }] = await sql.selectRows<{ weight: number }>(
    `UPDATE hotspot_datasets SET major_weight = coalesce((
       SELECT weight FROM hotspots WHERE dataset_id = ?1 GROUP BY weight
       ORDER BY abs(sum(count(*)) OVER (ORDER BY weight DESC) - ?2) LIMIT 1), 0)
     WHERE id = ?1 RETURNING major_weight AS weight`,
    [id, MAJOR_HOTSPOT_SHARE * hotspotCount],
  );
  return weight;
}

function mapHotspotRow(row: HotspotRow, { regionCode }: Dataset): Hotspot {
  const hotspot: Hotspot = {
    id: row.id,
    regionCode,
    lat: row.lat,
    lon: row.lon,
    fatal: row.fatal,
    serious: row.serious,
    slight: row.slight,
    periodYears: row.periodYears,
    weight: row.weight,
    roadNames: JSON.parse(row.roadNamesJson),
  };
  if (row.patternsJson !== null)
    hotspot.patterns = JSON.parse(row.patternsJson);
  if (row.motorwayAxisDeg !== null)
    hotspot.motorwayAxisDeg = row.motorwayAxisDeg;
  return hotspot;
}
