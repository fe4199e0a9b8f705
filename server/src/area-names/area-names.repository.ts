import { Injectable } from '@nestjs/common';

import type { LatLon } from '@scoring';
import { DatabaseService } from '../database/database.service';

/**
 * The `<->` operator measures in degrees, so `NEAREST_AREA_COUNT` rows are read to include the
 * nearest area in meters.
 */
const NEAREST_AREA_COUNT = 16;

export interface Area extends LatLon {
  /** `positionIndex` is the index of the requested position. */
  positionIndex: number;
  name: string;
  category: string;
}

@Injectable()
export class AreaNamesRepository {
  constructor(private readonly database: DatabaseService) {}

  /**
   * Returns the nearest localities and stations, and the nearest city or town, for each of
   * `positions`.
   */
  async listNearestAreas(positions: LatLon[]): Promise<Area[]> {
    const { rows } = await this.database.query<Area>(
      `SELECT (ordinality - 1)::int AS "positionIndex", name, category,
         position[1] AS lat, position[0] AS lon
       FROM unnest($1::float8[], $2::float8[]) WITH ORDINALITY AS requested (lat, lon),
       LATERAL (
         (SELECT name, category, position FROM places
          WHERE kind = 'town' OR category = 'railway/station'
          ORDER BY position <-> point(requested.lon, requested.lat) LIMIT $3)
         UNION ALL
         (SELECT name, category, position FROM places
          WHERE kind = 'town' AND category IN ('place/city', 'place/town')
            AND position <@ circle(point(requested.lon, requested.lat), 0.25)
          ORDER BY position <-> point(requested.lon, requested.lat) LIMIT 2)
       ) AS area`,
      [
        positions.map(({ lat }) => lat),
        positions.map(({ lon }) => lon),
        NEAREST_AREA_COUNT,
      ],
    );
    return rows;
  }
}
