import { Injectable } from '@nestjs/common';

import type { CountryCode } from '@rules/regions';
import type { LatLon } from '@scoring';
import { DatabaseService, type Queryable } from '../database/database.service';
import type { StatementPipeline } from '../database/statement-pipeline';
import { buildCandidateSql, PLACE_COLUMNS } from './candidate-sql';
import type { PlaceKind } from './dto/place.dto';
import type { ImportedPlace, Place } from './place';
import { formatPlaceTerms, listIndexedWords } from './place-terms';
import type { PlaceQueries } from './query/term-queries';

/** `<->` measures degrees, so the nearest row in meters is selected from `NEAREST_ADDRESS_COUNT` rows. */
const NEAREST_ADDRESS_COUNT = 10;

@Injectable()
export class PlacesRepository {
  constructor(private readonly database: DatabaseService) {}

  /** Returns the nearest matches of each of `queries`, unranked and possibly with duplicates. */
  async findCandidates(
    queries: PlaceQueries,
    near: LatLon | null,
    kind?: PlaceKind,
  ): Promise<Place[]> {
    const { sql, values } = buildCandidateSql(queries, near, kind);
    const { rows } = await this.database.query<Place>(sql, values);
    return rows;
  }

  async listNearestAddresses({ lat, lon }: LatLon): Promise<Place[]> {
    const { rows } = await this.database.query<Place>(
      `SELECT ${PLACE_COLUMNS} FROM places WHERE kind IN ('address', 'junction')
       ORDER BY position <-> point($1, $2) LIMIT $3`,
      [lon, lat, NEAREST_ADDRESS_COUNT],
    );
    return rows;
  }

  async filterKnownWords(words: string[]): Promise<Set<string>> {
    const { rows } = await this.database.query<{ word: string }>(
      'SELECT word FROM place_words WHERE word = ANY ($1)',
      [words],
    );
    return new Set(rows.map(({ word }) => word));
  }

  async deletePlaces(
    transaction: Queryable,
    countryCode: CountryCode,
  ): Promise<void> {
    await transaction.query('DELETE FROM places WHERE country_code = $1', [
      countryCode,
    ]);
    await transaction.query('DELETE FROM place_words WHERE country_code = $1', [
      countryCode,
    ]);
  }

  async insertPlaces(
    pipeline: StatementPipeline,
    countryCode: CountryCode,
    places: ImportedPlace[],
  ): Promise<void> {
    const rows = places.map((place) => ({
      ...place,
      context: undefined,
      terms: formatPlaceTerms(place),
    }));
    const names = new Set(
      places.flatMap(({ name, aliases }) => [name, ...aliases]),
    );
    await pipeline.send(
      `WITH inserted_words AS (
         INSERT INTO place_words (country_code, word) SELECT $1, unnest($3::text[]) ON CONFLICT DO NOTHING)
       INSERT INTO places (country_code, id, kind, name, aliases, category, area, detail, importance, position, terms)
       SELECT $1, id, kind, name, aliases, category, area, detail, importance, point(lon, lat), terms
       FROM json_to_recordset($2) AS place (
         id text, kind text, name text, aliases text[], category text, area text, detail text,
         importance real, lat float8, lon float8, terms tsvector)`,
      [
        countryCode,
        JSON.stringify(rows),
        [...new Set(listIndexedWords([...names]))],
      ],
    );
  }

  /** `VACUUM` also flushes the pending list of `places_terms_index`, which every search would otherwise scan. */
  async updateStatistics(): Promise<void> {
    await this.database.query('VACUUM (ANALYZE) places, place_words, roads');
  }
}
