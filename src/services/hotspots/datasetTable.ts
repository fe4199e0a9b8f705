import type { ApiSchemas } from '@/services/api/apiTypes';
import type { SqlExecutor } from '@/services/database/Database';
import type { RegionCode } from '@rules/regions';
import { getPolygonBounds, getRegionOutline, type RegionArea } from '@scoring';

import type { Dataset } from './Dataset';

type RegionDto = ApiSchemas['RegionDto'];

const DESCRIPTION_COLUMNS = `region_code, dataset_version, e_ref, hotspot_count,
  download_bytes, source_json, names_json, format_version, south, west, north, east`;

/**
 * `FORMAT_VERSION` is incremented when the app stores additional dataset fields, so that older
 * datasets are downloaded again.
 */
const FORMAT_VERSION = 2;

/** Resolves to null until the region list has been fetched once. */
export async function selectListFetchTime(
  sql: SqlExecutor,
): Promise<number | null> {
  const row = await sql.selectRow<{ fetched_at: number }>(
    'SELECT fetched_at FROM region_list',
  );
  return row?.fetched_at ?? null;
}

/** Excludes obsolete datasets, whose stored `state` is `retired`. */
export async function selectDatasets(sql: SqlExecutor): Promise<Dataset[]> {
  const rows = await sql.selectRows<
    Omit<Dataset, 'source' | 'areaNames' | 'cityNames'> & {
      sourceJson: string;
      namesJson: string;
    }
  >(
    `SELECT id, region_code AS regionCode, state,
       dataset_version AS datasetVersion, e_ref AS eRef,
       hotspot_count AS hotspotCount, download_bytes AS downloadBytes,
       source_json AS sourceJson, names_json AS namesJson,
       format_version AS formatVersion, south, west, north, east,
       downloaded_count AS downloadedCount, next_cursor AS nextCursor
     FROM hotspot_datasets WHERE state <> 'retired' ORDER BY region_code`,
  );
  return rows.map(({ sourceJson, namesJson, ...row }) => ({
    ...row,
    ...JSON.parse(namesJson),
    source: JSON.parse(sourceJson),
  }));
}

export async function selectRegionArea(
  sql: SqlExecutor,
  datasetId: number,
): Promise<RegionArea> {
  const [row] = await sql.selectRows<{
    polygon_json: string;
    omitted_motorways_json: string | null;
  }>(
    'SELECT polygon_json, omitted_motorways_json FROM coverage_polygons WHERE dataset_id = ?',
    [datasetId],
  );
  return {
    coveragePolygon: JSON.parse(row.polygon_json),
    omittedMotorways:
      JSON.parse(row.omitted_motorways_json ?? 'null') ?? undefined,
  };
}

/** Also marks obsolete the datasets of each region that has no data in `regions`. */
export async function replaceRegionList(
  transaction: SqlExecutor,
  regions: readonly RegionDto[],
  fetchedAt: number,
): Promise<void> {
  await transaction.runStatement(
    "DELETE FROM hotspot_datasets WHERE state = 'listed'",
  );
  for (const region of regions) await insertListedDataset(transaction, region);
  await transaction.runStatement(
    `UPDATE hotspot_datasets SET state = 'retired' WHERE region_code NOT IN
       (SELECT region_code FROM hotspot_datasets WHERE state = 'listed')`,
  );
  await transaction.runStatement(
    'INSERT OR REPLACE INTO region_list VALUES (1, ?)',
    [fetchedAt],
  );
}

/** Copies the polygon and `eRef` of `listed`, because `replaceRegionList` deletes listed rows. */
export async function insertDownloadingDataset(
  transaction: SqlExecutor,
  listed: Dataset,
): Promise<Dataset> {
  await markDatasetsObsolete(transaction, listed.regionCode, ['downloading']);
  const [{ id }] = await transaction.selectRows<{ id: number }>(
    `INSERT INTO hotspot_datasets (state, ${DESCRIPTION_COLUMNS})
     SELECT 'downloading', ${DESCRIPTION_COLUMNS} FROM hotspot_datasets
     WHERE id = ? RETURNING id`,
    [listed.id],
  );
  await transaction.runStatement(
    `INSERT INTO coverage_polygons
     SELECT ?, polygon_json, omitted_motorways_json FROM coverage_polygons WHERE dataset_id = ?`,
    [id, listed.id],
  );
  return { ...listed, id, state: 'downloading' };
}

export async function updateDownloadCursor(
  sql: SqlExecutor,
  { id, nextCursor, downloadedCount }: Dataset,
): Promise<void> {
  await sql.runStatement(
    'UPDATE hotspot_datasets SET next_cursor = ?, downloaded_count = ? WHERE id = ?',
    [nextCursor, downloadedCount, id],
  );
}

export async function activateDataset(
  transaction: SqlExecutor,
  { id, regionCode }: Dataset,
): Promise<void> {
  await markDatasetsObsolete(transaction, regionCode, ['active']);
  await transaction.runStatement(
    "UPDATE hotspot_datasets SET state = 'active' WHERE id = ? AND state = 'downloading'",
    [id],
  );
}

export async function markDatasetsObsolete(
  sql: SqlExecutor,
  regionCode: RegionCode,
  states: Dataset['state'][],
): Promise<void> {
  await sql.runStatement(
    `UPDATE hotspot_datasets SET state = 'retired'
     WHERE region_code = ? AND state IN (SELECT value FROM json_each(?))`,
    [regionCode, JSON.stringify(states)],
  );
}

export async function selectObsoleteDatasetIds(
  sql: SqlExecutor,
): Promise<number[]> {
  const rows = await sql.selectRows<{ id: number }>(
    "SELECT id FROM hotspot_datasets WHERE state = 'retired'",
  );
  return rows.map(({ id }) => id);
}

export async function deleteDataset(
  sql: SqlExecutor,
  datasetId: number,
): Promise<void> {
  await sql.runStatement('DELETE FROM hotspot_datasets WHERE id = ?', [
    datasetId,
  ]);
}

async function insertListedDataset(
  transaction: SqlExecutor,
  region: RegionDto,
): Promise<void> {
  const { coveragePolygon, omittedMotorways, areaNames, cityNames } = region;
  if (!coveragePolygon) return;
  const { south, west, north, east } = getPolygonBounds(
    getRegionOutline({ coveragePolygon, omittedMotorways }),
  );
  await transaction.runStatement(
    `INSERT INTO hotspot_datasets (state, ${DESCRIPTION_COLUMNS})
     VALUES ('listed', ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      region.regionCode,
      region.datasetVersion,
      region.eRef,
      region.hotspotCount,
      region.downloadBytes,
      JSON.stringify(region.source),
      JSON.stringify({ areaNames, cityNames }),
      FORMAT_VERSION,
      south,
      west,
      north,
      east,
    ],
  );
  await transaction.runStatement(
    'INSERT INTO coverage_polygons VALUES (last_insert_rowid(), ?, ?)',
    [JSON.stringify(coveragePolygon), JSON.stringify(omittedMotorways)],
  );
}
