import { Injectable } from '@nestjs/common';

import type { CountryCode } from '@rules/regions';
import type { LatLon } from '@scoring';
import { DatabaseService, type Queryable } from '../database/database.service';
import { buildCandidateSql } from './candidate-sql';
import type { ImportedPlace, Place } from './place';
import {
  formatPlaceTerms,
  listIndexedWords,
  type PlaceQueries,
} from './search-terms';

@Injectable()
export class PlacesRepository {
  constructor(private readonly database: DatabaseService) {}

  /** The nearest matches of each query, unranked and possibly repeated. */
  async findCandidates(
    queries: PlaceQueries,
    near: LatLon | null,
  ): Promise<Place[]> {
    const { sql, values } = buildCandidateSql(queries, near);
    const { rows } = await this.database.query<Place>(sql, values);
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
    transaction: Queryable,
    countryCode: CountryCode,
    places: ImportedPlace[],
  ): Promise<void> {
    await transaction.query(
      `INSERT INTO places (country_code, id, kind, name, detail, importance, position, terms)
       SELECT $1, id, kind, name, detail, importance, point(lon, lat), terms::tsvector
       FROM unnest($2::text[], $3::text[], $4::text[], $5::text[], $6::real[], $7::float8[], $8::float8[], $9::text[])
         AS place (id, kind, name, detail, importance, lat, lon, terms)`,
      [
        countryCode,
        ...(
          ['id', 'kind', 'name', 'detail', 'importance', 'lat', 'lon'] as const
        ).map((field) => places.map((place) => place[field])),
        places.map(formatPlaceTerms),
      ],
    );
    const names = new Set(places.map(({ name }) => name));
    await transaction.query(
      `INSERT INTO place_words (country_code, word) SELECT $1, unnest($2::text[]) ON CONFLICT DO NOTHING`,
      [countryCode, [...new Set(listIndexedWords([...names]))]],
    );
  }

  /** Also merges the term index's pending entries, which every search would otherwise scan. */
  async updateStatistics(): Promise<void> {
    await this.database.query('VACUUM (ANALYZE) places, place_words, roads');
  }
}
