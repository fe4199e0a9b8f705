import type { MapBounds } from '@/platform/map';
import type { SqlExecutor } from '@/services/database/Database';
import { getCellId, listCellIdsIn, type Hotspot } from '@scoring';

import type { Dataset } from './Dataset';

/** Bounds how long one statement blocks the database queue, which the recorder's writes share. */
export const WRITE_BATCH_SIZE = 1000;

type HotspotRow = Omit<Hotspot, 'regionCode' | 'roadNames'> & {
  roadNamesJson: string;
};

const SELECT_IN_CELLS = `
  SELECT id, lat, lon, fatal, serious, slight, weight,
    period_years AS periodYears, road_names_json AS roadNamesJson
  FROM hotspots
  WHERE dataset_id = ? AND cell_id IN (SELECT value FROM json_each(?))`;

/** Idempotent, because a resumed download may repeat a page. */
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
  ]);
  // A single JSON parameter needs one native call, instead of one per bound value.
  await sql.runStatement(
    `INSERT OR IGNORE INTO hotspots
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
       value ->> 5, value ->> 6, value ->> 7, value ->> 8, value -> 9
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

/** Returns the number of deleted rows, which is 0 once the dataset is empty. */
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
  limit: number,
): Promise<Hotspot[]> {
  const { south, west, north, east } = bounds;
  const cellIdsJson = JSON.stringify(listCellIdsIn(bounds));
  const rows = await sql.selectRows<HotspotRow>(
    `${SELECT_IN_CELLS} AND lat BETWEEN ? AND ? AND lon BETWEEN ? AND ?
     ORDER BY weight DESC, id LIMIT ?`,
    [dataset.id, cellIdsJson, south, north, west, east, limit],
  );
  return rows.map((row) => mapHotspotRow(row, dataset));
}

function mapHotspotRow(row: HotspotRow, { regionCode }: Dataset): Hotspot {
  return {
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
}
