import { Injectable } from '@nestjs/common';

import type { CountryCode } from '@rules/regions';
import type { Bounds } from '@scoring';
import { DatabaseService, type Queryable } from '../database/database.service';

export interface StoredExtract {
  /** The name of the file that the maintainer imported. */
  fileName: string;
  /** The name of its copy in the country's directory. */
  storedName: string;
  bounds: Bounds;
}

export interface RoadGraph {
  countryCode: CountryCode;
  /** Newest first. */
  extracts: StoredExtract[];
  /** The tiles as Valhalla built them. */
  baseTilesId: string;
  /** The tiles with risk-adjusted speeds; equal to `baseTilesId` in a country without hotspots. */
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

  /** Waits for the country's other imports; the lock ends with the transaction. */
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
