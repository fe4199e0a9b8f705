import { Injectable } from '@nestjs/common';

import {
  type CountryCode,
  getRegionCountry,
  type RegionCode,
} from '@rules/regions';
import { DatabaseService, type Queryable } from '../database/database.service';
import type { TrafficCount } from './risk/traffic-flows';

const COUNT_COLUMNS = `road_name AS "roadName", lat, lon, vehicles_per_day AS "vehiclesPerDay"`;

export interface DatedTrafficCount extends TrafficCount {
  year: number | null;
}

@Injectable()
export class TrafficCountsRepository {
  constructor(private readonly database: DatabaseService) {}

  async listCounts(
    countryCode: CountryCode,
    client: Queryable = this.database,
  ): Promise<TrafficCount[]> {
    const { rows } = await client.query<TrafficCount>(
      `SELECT ${COUNT_COLUMNS} FROM traffic_counts WHERE country_code = $1 ORDER BY lat, lon`,
      [countryCode],
    );
    return rows;
  }

  async listRegionCounts(regionCode: RegionCode): Promise<DatedTrafficCount[]> {
    const { rows } = await this.database.query<DatedTrafficCount>(
      `SELECT ${COUNT_COLUMNS}, year FROM traffic_counts WHERE region_code = $1`,
      [regionCode],
    );
    return rows;
  }

  /**
   * The `LOCK TABLE` statement serializes concurrent imports, whose rows would otherwise both
   * remain. It does not block reads.
   */
  async replaceCounts(
    transaction: Queryable,
    regionCode: RegionCode,
    counts: DatedTrafficCount[],
  ): Promise<void> {
    await transaction.query('LOCK TABLE traffic_counts IN EXCLUSIVE MODE');
    await transaction.query(
      'DELETE FROM traffic_counts WHERE region_code = $1',
      [regionCode],
    );
    await transaction.query(
      `INSERT INTO traffic_counts (country_code, region_code, road_name, lat, lon, vehicles_per_day, year)
       SELECT $1, $2, * FROM json_to_recordset($3) AS count_point (
         "roadName" text, lat float8, lon float8, "vehiclesPerDay" real, year int)`,
      [getRegionCountry(regionCode), regionCode, JSON.stringify(counts)],
    );
  }
}
