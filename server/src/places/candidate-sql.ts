import type { LatLon } from '@scoring';
import type { PlaceQueries, TermQuery } from './search-terms';

const CANDIDATES_PER_QUERY = 40;
const NEARBY_PLACE_COUNT = 2_500;
const SUFFICIENT_NEARBY_MATCH_COUNT = 10;

const COLUMNS =
  'id, kind, name, detail, importance, position[1] AS lat, position[0] AS lon';

/**
 * One statement for the best candidates of each query. The plan is fixed here, since the planner
 * cannot know where a word is common: a frequent name is looked up among the nearest places, and
 * only a name that is rare among those goes through the term index, where it has few rows.
 */
export function buildCandidateSql(
  queries: PlaceQueries,
  near: LatLon | null,
): { sql: string; values: string[] } {
  const values: string[] = [];
  const addValue = (value: string): string => `$${values.push(value)}`;
  // ts_match_vq is the function behind @@. Calling it by name keeps a condition off the index.
  const formatFilter = ({ complete }: TermQuery): string =>
    `ts_match_vq(terms, ${addValue(complete)}::tsquery)`;
  const formatLookup = (
    query: TermQuery,
    order: string | null,
    condition = 'true',
  ): string =>
    `(SELECT ${COLUMNS} FROM places
      WHERE ${condition} AND terms @@ ${addValue(query.indexed)}::tsquery AND ${formatFilter(query)}
      ${order ? `ORDER BY ${order}` : ''} LIMIT ${CANDIDATES_PER_QUERY})`;

  const distance =
    near && `position <-> ${addValue(`(${near.lon},${near.lat})`)}::point`;
  const lookups = [
    formatLookup(
      queries.name,
      distance,
      `(SELECT count(*) FROM nearby_matches) < ${SUFFICIENT_NEARBY_MATCH_COUNT}`,
    ),
    formatLookup(queries.prominent, `importance DESC, ${distance ?? 'id'}`),
    formatLookup(queries.fullName, distance ?? 'importance DESC'),
    ...[queries.junction, queries.address].flatMap((query) =>
      query ? formatLookup(query, distance) : [],
    ),
  ];
  const nearbyPlaces = distance
    ? `ORDER BY ${distance} LIMIT ${NEARBY_PLACE_COUNT}`
    : 'LIMIT 0';
  const sql = `
    WITH nearby_matches AS (
      SELECT ${COLUMNS}
      FROM (SELECT * FROM places WHERE kind NOT IN ('address', 'junction') ${nearbyPlaces}) AS nearby
      WHERE ${formatFilter(queries.name)} LIMIT ${CANDIDATES_PER_QUERY}
    )
    SELECT * FROM nearby_matches UNION ALL ${lookups.join(' UNION ALL ')}`;
  return { sql, values };
}
