import { Injectable } from '@nestjs/common';
import {
  getCellId,
  getPolygonBounds,
  getRegionOutline,
  type Hotspot,
} from '@scoring';
import type { Queryable } from '../database/database.service';
import { formatBox } from '../geometry/bounds';
import type { RegionDataset } from '../regions/region-dataset';

@Injectable()
export class DatasetRepository {
  /** Upserts `dataset` and deletes its hotspots. The upsert's row lock serializes concurrent imports of a region. */
  async resetDataset(
    transaction: Queryable,
    dataset: Omit<RegionDataset, 'importedAt'>,
  ): Promise<void> {
    const { regionCode, coveragePolygon, omittedMotorways, source } = dataset;
    await transaction.query(
      `INSERT INTO region_datasets (
         region_code, dataset_version, e_ref, coverage_polygon, coverage_bounds, hotspot_count,
         download_bytes, source_name, attribution, first_year, last_year, severity_detail,
         omits_motorways, covers_whole_region, omitted_motorways)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
       ON CONFLICT (region_code) DO UPDATE SET
         dataset_version = $2, e_ref = $3, coverage_polygon = $4, coverage_bounds = $5,
         hotspot_count = $6, download_bytes = $7, source_name = $8, attribution = $9,
         first_year = $10, last_year = $11, severity_detail = $12, omits_motorways = $13,
         covers_whole_region = $14, omitted_motorways = $15, imported_at = now()`,
      [
        regionCode,
        dataset.datasetVersion,
        dataset.eRef,
        JSON.stringify(coveragePolygon),
        formatBox(getPolygonBounds(getRegionOutline(dataset))),
        dataset.hotspotCount,
        dataset.downloadBytes,
        source.name,
        source.attribution,
        source.firstYear,
        source.lastYear,
        source.severityDetail,
        source.omitsMotorways,
        source.coversWholeRegion,
        omittedMotorways ? JSON.stringify(omittedMotorways) : null,
      ],
    );
    await transaction.query('DELETE FROM hotspots WHERE region_code = $1', [
      regionCode,
    ]);
  }

  async insertHotspots(
    transaction: Queryable,
    hotspots: Hotspot[],
    firstRowIndex: number,
  ): Promise<void> {
    const rows = hotspots.map((hotspot, index) => ({
      rowIndex: firstRowIndex + index,
      cellId: getCellId(hotspot),
      ...hotspot,
    }));
    await transaction.query(
      `INSERT INTO hotspots (
         region_code, row_index, id, cell_id, lat, lon, fatal, serious, slight, period_years,
         weight, road_names, patterns, motorway_axis_deg)
       SELECT * FROM json_to_recordset($1) AS hotspot (
         "regionCode" text, "rowIndex" int, id text, "cellId" int, lat float8, lon float8,
         fatal int, serious int, slight int, "periodYears" int, weight float8, "roadNames" text[],
         patterns json, "motorwayAxisDeg" int)`,
      [JSON.stringify(rows)],
    );
  }

  /**
   * Runs `ANALYZE`, without which the query planner uses a sequential scan for a new region until
   * autovacuum runs.
   */
  async refreshStatistics(transaction: Queryable): Promise<void> {
    await transaction.query('ANALYZE hotspots');
  }
}
