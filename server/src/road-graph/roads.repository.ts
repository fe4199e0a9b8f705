import { Injectable } from '@nestjs/common';

import type { CountryCode } from '@rules/regions';
import { type Bounds, getBounds, type LatLon } from '@scoring';
import { DatabaseService, type Queryable } from '../database/database.service';
import type { StatementPipeline } from '../database/statement-pipeline';
import { formatBox } from '../geometry/bounds';
import { decodePolyline, encodePolyline } from '@rules/polyline';

export interface Road {
  /**
   * `wayId` is the OSM way id, and is null in a row that was imported before the column existed.
   */
  wayId: number | null;
  name: string | null;
  /** `ref` is the OSM `ref` value, such as `A406`. */
  ref: string | null;
  /** `roadClass` is the OSM `highway` value. */
  roadClass: string;
  points: LatLon[];
}

export interface NamedRoad extends Pick<Road, 'roadClass' | 'points'> {
  name: string;
}

interface RoadRow extends Omit<Road, 'points'> {
  polyline: string;
}

@Injectable()
export class RoadsRepository {
  constructor(private readonly database: DatabaseService) {}

  async deleteRoads(
    transaction: Queryable,
    countryCode: CountryCode,
  ): Promise<void> {
    await transaction.query('DELETE FROM roads WHERE country_code = $1', [
      countryCode,
    ]);
  }

  async insertRoads(
    pipeline: StatementPipeline,
    countryCode: CountryCode,
    roads: Road[],
  ): Promise<void> {
    await pipeline.send(
      `INSERT INTO roads (country_code, way_id, name, ref, road_class, polyline, bounds)
       SELECT $1, way_id, name, ref, road_class, polyline, bounds::box
       FROM unnest($2::bigint[], $3::text[], $4::text[], $5::text[], $6::text[], $7::text[])
         AS road (way_id, name, ref, road_class, polyline, bounds)`,
      [
        countryCode,
        roads.map(({ wayId }) => wayId),
        roads.map(({ name }) => name),
        roads.map(({ ref }) => ref),
        roads.map(({ roadClass }) => roadClass),
        roads.map(({ points }) => encodePolyline(points)),
        roads.map(({ points }) => formatBox(getBounds(points))),
      ],
    );
  }

  /** Decodes each `polyline` on demand, because the decoded roads of a country would exceed the heap limit. */
  async *streamRoads(
    countryCode: CountryCode,
    bounds: Bounds,
    client: Queryable = this.database,
  ): AsyncGenerator<Road> {
    const { rows } = await client.query<RoadRow>(
      `SELECT way_id::float8 AS "wayId", name, ref, road_class AS "roadClass", polyline
       FROM roads WHERE country_code = $1 AND bounds && $2::box`,
      [countryCode, formatBox(bounds)],
    );
    for (const { polyline, ...road } of rows)
      yield { ...road, points: decodePolyline(polyline) };
  }

  /** Returns, for each of `areas`, the named roads whose bounding box overlaps it. */
  async listNamedRoads(
    countryCode: CountryCode,
    areas: Bounds[],
  ): Promise<NamedRoad[][]> {
    const { rows } = await this.database.query<{
      areaIndex: number;
      name: string;
      roadClass: string;
      polyline: string;
    }>(
      `SELECT area.number::int - 1 AS "areaIndex", name, road_class AS "roadClass", polyline
       FROM unnest($2::text[]) WITH ORDINALITY AS area (bounds, number)
       JOIN roads ON roads.bounds && area.bounds::box
       WHERE country_code = $1 AND name IS NOT NULL`,
      [countryCode, areas.map(formatBox)],
    );
    const roadsByArea = areas.map((): NamedRoad[] => []);
    for (const { areaIndex, polyline, ...road } of rows) {
      roadsByArea[areaIndex].push({
        ...road,
        points: decodePolyline(polyline),
      });
    }
    return roadsByArea;
  }
}
