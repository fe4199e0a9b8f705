import { Injectable } from '@nestjs/common';

import type { CountryCode } from '@rules/regions';
import type { Bounds } from '@scoring';
import { DatabaseService, type Queryable } from '../database/database.service';

export interface StoredExtract {
  /** `fileName` is the base name of the path passed to `import-roads`. */
  fileName: string;
  /** `storedName` is the file name of the copy under `ROUTING_DATA_DIR`. */
  storedName: string;
  bounds: Bounds;
}

export interface RoadGraph {
  countryCode: CountryCode;
  /** `extracts` is ordered by import time, descending. */
  extracts: StoredExtract[];
  /** `baseTilesId` is the directory name of the unmodified output of `valhalla_build_tiles`. */
  baseTilesId: string;
  /**
   * `servedTilesId` is the directory name of the tiles with risk-adjusted speeds. It equals
   * `baseTilesId` in a country without hotspots.
   */
  servedTilesId: string;
}

@Injectable()
export class RoadGraphRepository {
  constructor(private readonly database: DatabaseService) {}

  async findGraph(
    countryCode: CountryCode,
    client: Queryable = this.database,
  ): Promise<RoadGraph | null> {
    const { rows } = await client.query<RoadGraph>(
      `SELECT country_code AS "countryCode", extracts,
              base_tiles_id AS "baseTilesId", served_tiles_id AS "servedTilesId"
       FROM road_graphs WHERE country_code = $1`,
      [countryCode],
    );
    return rows[0] ?? null;
  }

  /** Serializes the imports of `countryCode` with an advisory lock that is held until `transaction` ends. */
  async lockGraph(
    transaction: Queryable,
    countryCode: CountryCode,
  ): Promise<void> {
    await transaction.query('SELECT pg_advisory_xact_lock(hashtext($1))', [
      `road_graphs/${countryCode}`,
    ]);
  }

  async saveGraph(transaction: Queryable, graph: RoadGraph): Promise<void> {
    await transaction.query(
      `INSERT INTO road_graphs (country_code, extracts, base_tiles_id, served_tiles_id)
       VALUES ($1, $2, $3, $4)
       ON CONFLICT (country_code) DO UPDATE
       SET extracts = $2, base_tiles_id = $3, served_tiles_id = $4`,
      [
        graph.countryCode,
        JSON.stringify(graph.extracts),
        graph.baseTilesId,
        graph.servedTilesId,
      ],
    );
  }
}
