import { Injectable } from '@nestjs/common';

import type { Bounds } from '@scoring';
import { DatabaseService } from '../database/database.service';
import { formatBox } from '../geometry/bounds';
import type { City } from './name-area';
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

  /** Returns a version that changes with each `import-roads`, which replaces the `places` rows. */
  async getPlacesVersion(): Promise<string> {
    const { rows } = await this.database.query<{ version: string }>(
      `SELECT coalesce(string_agg(base_tiles_id::text, ',' ORDER BY country_code), '') AS version
       FROM road_graphs`,
    );
    return rows[0].version;
  }

  /** Returns the cities and towns in `bounds`, by descending `importance`. */
  async listCities(bounds: Bounds): Promise<City[]> {
    const { rows } = await this.database.query<City>(
      `SELECT name, importance, position[1] AS lat, position[0] AS lon
       FROM places
       WHERE kind = 'town' AND category IN ('place/city', 'place/town') AND position <@ $1::box
       ORDER BY importance DESC, name`,
      [formatBox(bounds)],
    );
    return rows;
  }
}
