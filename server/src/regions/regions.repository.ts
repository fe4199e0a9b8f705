import { Injectable } from '@nestjs/common';

import { DatabaseService } from '../database/database.service';
import type { RegionDataset } from './region-dataset';

@Injectable()
export class RegionsRepository {
  constructor(private readonly database: DatabaseService) {}

  async listDatasets(): Promise<RegionDataset[]> {
    const { rows } = await this.database.query<RegionDataset>(
      `SELECT region_code AS "regionCode", dataset_version AS "datasetVersion", e_ref AS "eRef",
              coverage_polygon AS "coveragePolygon", omitted_motorways AS "omittedMotorways",
              hotspot_count AS "hotspotCount",
              download_bytes AS "downloadBytes", imported_at AS "importedAt",
              json_build_object(
                'name', source_name, 'attribution', attribution,
                'firstYear', first_year, 'lastYear', last_year,
                'severityDetail', severity_detail, 'omitsMotorways', omits_motorways,
                'coversWholeRegion', covers_whole_region
              ) AS source
       FROM region_datasets
       ORDER BY region_code`,
    );
    return rows;
  }
}
