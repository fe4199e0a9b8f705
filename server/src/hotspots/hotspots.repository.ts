import { Injectable } from '@nestjs/common';
import type { RegionCode } from '../../../rules/regions';
import type { Bounds, CoveragePolygon, ScoringRegion } from '../../../scoring';
import { DatabaseService, type Queryable } from '../database/database.service';

export interface VersionedRegion extends ScoringRegion {
  regionCode: RegionCode;
  datasetVersion: string;
}

interface HotspotRange extends Omit<VersionedRegion, 'coveragePolygon'> {
  hotspotCount: number;
}

interface NearbyRegion extends Omit<VersionedRegion, 'coveragePolygon'> {
  /** Null when `datasetVersion` is among `knownVersions`. */
  coveragePolygon: CoveragePolygon | null;
}

/**
 * Selects each dataset with those of its hotspots that meet `condition`. One statement reads
 * one snapshot, so a concurrent import never mixes two versions in a result.
 */
function selectDatasetColumns(condition: string): string {
  return `
    region_code AS "regionCode", dataset_version AS "datasetVersion", e_ref AS "eRef",
    (SELECT coalesce(json_agg(hotspot), '[]') FROM (
       SELECT id, region_code AS "regionCode", lat, lon, fatal, serious, slight,
              period_years AS "periodYears", weight, road_names AS "roadNames"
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

  async listNearbyRegions(
    { west, south, east, north }: Bounds,
    cellIds: number[],
    knownVersions: string[],
  ): Promise<NearbyRegion[]> {
    const { rows } = await this.database.query<NearbyRegion>(
      `SELECT CASE WHEN dataset_version <> ALL ($2) THEN coverage_polygon END AS "coveragePolygon",
              ${selectDatasetColumns('cell_id = ANY ($1)')}
       FROM region_datasets
       WHERE coverage_bounds && box(point($3, $4), point($5, $6))
       ORDER BY region_code`,
      [cellIds, knownVersions, west, south, east, north],
    );
    return rows;
  }

  async listRegions(
    regionCodes: RegionCode[],
    client: Queryable = this.database,
  ): Promise<VersionedRegion[]> {
    const { rows } = await client.query<VersionedRegion>(
      `SELECT coverage_polygon AS "coveragePolygon",
              ${selectDatasetColumns('true ORDER BY row_index')}
       FROM region_datasets WHERE region_code = ANY ($1)
       ORDER BY region_code`,
      [regionCodes],
    );
    return rows;
  }
}
