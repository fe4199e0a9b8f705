import { Injectable } from '@nestjs/common';

import type { CountryCode } from '../../../rules/regions';
import type { LatLon } from '../../../scoring';
import { DatabaseService, type Queryable } from '../database/database.service';
import type { ImportedPlace, Place } from './place';
import {
  formatPlaceTerms,
  listIndexedWords,
  type PlaceQueries,
  type TermQuery,
} from './search-terms';

const CANDIDATES_PER_QUERY = 40;

@Injectable()
export class PlacesRepository {
  constructor(private readonly database: DatabaseService) {}

  /** The nearest matches of each query, unranked and possibly repeated. */
  async findCandidates(
    queries: PlaceQueries,
    near: LatLon | null,
  ): Promise<Place[]> {
    const values: string[] = [];
    const addValue = (value: string): string => `$${values.push(value)}`;
    const byDistance =
      near && `position <-> ${addValue(`(${near.lon},${near.lat})`)}::point`;
    const formatSelect = (
      query: TermQuery | null,
      order: string | null,
      condition = 'true',
    ): string[] =>
      query === null
        ? []
        : [
            // ts_match_vq is the function behind @@; calling it by name keeps it off the index.
            `(SELECT id, kind, name, detail, importance, position[1] AS lat, position[0] AS lon
              FROM places
              WHERE terms @@ ${addValue(query.indexed)}::tsquery
                AND ts_match_vq(terms, ${addValue(query.complete)}::tsquery) AND ${condition}
              ${order ? `ORDER BY ${order}` : ''} LIMIT ${CANDIDATES_PER_QUERY})`,
          ];
    const selects = [
      ...formatSelect(
        queries.name,
        byDistance,
        `kind NOT IN ('address', 'junction')`,
      ),
      ...formatSelect(
        queries.prominent,
        `importance DESC, ${byDistance ?? 'id'}`,
      ),
      ...formatSelect(queries.fullName, byDistance ?? 'importance DESC'),
      ...formatSelect(queries.junction, byDistance),
      ...formatSelect(queries.address, byDistance),
    ];
    const { rows } = await this.database.query<Place>(
      selects.join(' UNION ALL '),
      values,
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

  /** The planner chooses between the term index and the position index from these statistics. */
  async updateStatistics(): Promise<void> {
    await this.database.query('VACUUM (ANALYZE) places, place_words, roads');
  }
}
