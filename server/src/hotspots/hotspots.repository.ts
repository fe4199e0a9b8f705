import { Injectable } from '@nestjs/common';
import type { RegionCode } from '@rules/regions';
import type { Bounds, Hotspot, RegionArea, ScoringRegion } from '@scoring';
import { DatabaseService, type Queryable } from '../database/database.service';

export interface VersionedRegion extends ScoringRegion {
  regionCode: RegionCode;
  datasetVersion: string;
}

interface HotspotRange extends Omit<VersionedRegion, keyof RegionArea> {
  hotspotCount: number;
}

export interface RegionCoverage extends Omit<VersionedRegion, 'hotspots'> {
  bounds: Bounds;
}

/**
 * `DatasetRows` holds rows that were read from the datasets that `datasetFingerprint` identifies.
 */
interface DatasetRows<Row> {
  datasetFingerprint: string;
  rows: Row[];
}

const FINGERPRINT_COLUMN = `(
  SELECT md5(coalesce(string_agg(region_code || dataset_version, ',' ORDER BY region_code), ''))
  FROM region_datasets) AS "datasetFingerprint"`;

const DATASET_COLUMNS = `region_code AS "regionCode", dataset_version AS "datasetVersion", e_ref AS "eRef"`;

const AREA_COLUMNS = `coverage_polygon AS "coveragePolygon", omitted_motorways AS "omittedMotorways"`;

/** `patterns` and `motorway_axis_deg` are NULL for most rows; `json_strip_nulls` omits their keys. */
const HOTSPOT_COLUMNS = `id, region_code AS "regionCode", lat, lon, fatal, serious, slight,
  period_years AS "periodYears", weight, road_names AS "roadNames", patterns,
  motorway_axis_deg AS "motorwayAxisDeg"`;

/**
 * Selects each dataset with those of its hotspots that meet `condition`. One statement reads
 * one snapshot, so a concurrent import never mixes two versions in a result.
 */
function selectDatasetColumns(condition: string): string {
  return `${DATASET_COLUMNS},
    (SELECT coalesce(json_strip_nulls(json_agg(hotspot)), '[]') FROM (
       SELECT ${HOTSPOT_COLUMNS}
       FROM hotspots
       WHERE hotspots.region_code = region_datasets.region_code AND ${condition}
     ) AS hotspot) AS hotspots`;
}

@Injectable()
export class HotspotsRepository {
  constructor(private readonly database: DatabaseService) {}

  async findRange(
    regionCode: RegionCode,
    firstRowIndex: number,
    rowCount: number,
  ): Promise<HotspotRange | undefined> {
    const { rows } = await this.database.query<HotspotRange>(
      `SELECT hotspot_count AS "hotspotCount",
              ${selectDatasetColumns('row_index >= $2 AND row_index < $3 ORDER BY row_index')}
       FROM region_datasets WHERE region_code = $1`,
      [regionCode, firstRowIndex, firstRowIndex + rowCount],
    );
    return rows[0];
  }

  /** Returns a fingerprint that changes whenever the dataset of any region changes. */
  async getDatasetFingerprint(): Promise<string> {
    const { rows } = await this.database.query<{ datasetFingerprint: string }>(
      `SELECT ${FINGERPRINT_COLUMN}`,
    );
    return rows[0].datasetFingerprint;
  }

  listCoverages(): Promise<DatasetRows<RegionCoverage>> {
    return this.selectWithFingerprint(
      `SELECT ${DATASET_COLUMNS}, ${AREA_COLUMNS}, json_build_object(
         'west', (coverage_bounds[1])[0], 'south', (coverage_bounds[1])[1],
         'east', (coverage_bounds[0])[0], 'north', (coverage_bounds[0])[1]
       ) AS bounds
       FROM region_datasets ORDER BY region_code`,
    );
  }

  listHotspotsInCells(cellIds: number[]): Promise<DatasetRows<Hotspot>> {
    return this.selectWithFingerprint(
      `SELECT ${HOTSPOT_COLUMNS} FROM hotspots WHERE cell_id = ANY ($1)`,
      [cellIds],
    );
  }

  async listRegions(
    regionCodes: RegionCode[],
    client: Queryable = this.database,
  ): Promise<VersionedRegion[]> {
    const { rows } = await client.query<VersionedRegion>(
      `SELECT ${AREA_COLUMNS},
              ${selectDatasetColumns('true ORDER BY row_index')}
       FROM region_datasets WHERE region_code = ANY ($1)
       ORDER BY region_code`,
      [regionCodes],
    );
    return rows;
  }

  private async selectWithFingerprint<Row>(
    sql: string,
    values?: unknown[],
  ): Promise<DatasetRows<Row>> {
    const { rows } = await this.database.query<DatasetRows<Row>>(
      `SELECT ${FINGERPRINT_COLUMN}, coalesce(json_strip_nulls(json_agg(selected)), '[]') AS rows
       FROM (${sql}) AS selected`,
      values,
    );
    return rows[0];
  }
}
