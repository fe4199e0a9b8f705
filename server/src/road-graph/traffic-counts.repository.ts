import { Injectable } from '@nestjs/common';

import type { CountryCode } from '@rules/regions';
import { DatabaseService, type Queryable } from '../database/database.service';
import type { TrafficCount } from './risk/traffic-flows';

@Injectable()
export class TrafficCountsRepository {
  constructor(private readonly database: DatabaseService) {}

  async listCounts(
    countryCode: CountryCode,
    client: Queryable = this.database,
  ): Promise<TrafficCount[]> {
    const { rows } = await client.query<TrafficCount>(
      `SELECT road_name AS "roadName", lat, lon, vehicles_per_day AS "vehiclesPerDay"
       FROM traffic_counts WHERE country_code = $1 ORDER BY lat, lon`,
      [countryCode],
    );
    return rows;
  }
}
