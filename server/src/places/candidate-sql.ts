import { expandBounds, getBounds, type LatLon } from '@scoring';
import { formatBox } from '../geometry/bounds';
import type { PlaceKind } from './dto/place.dto';
import type { PlaceQueries, TermQuery } from './query/term-queries';
import { LOCAL_RADIUS_M } from './rank-places';

const CANDIDATES_PER_QUERY = 40;
const NEARBY_PLACE_COUNT = 2_500;
const SUFFICIENT_NEARBY_MATCH_COUNT = 10;

export const PLACE_COLUMNS =
  'id, kind, name, aliases, category, area, detail, importance, position[1] AS lat, position[0] AS lon';

/**
 * Builds one statement for the candidates of `queries`. `queries.common` first filters the
 * `NEARBY_PLACE_COUNT` nearest rows and uses the term index only when few of them match,
 * because the planner has no statistics on where a term is frequent.
 */
export function buildCandidateSql(
  queries: PlaceQueries,
  near: LatLon | null,
  kind?: PlaceKind,
): { sql: string; values: string[] } {
  const values: string[] = [];
  const addValue = (value: string): string => `$${values.push(value)}`;
  // `texteq` implements `=`. With the operator, the planner scans all of `places_address_position_index` by distance.
  const kindFilter = kind ? `texteq(kind, ${addValue(kind)})` : 'true';
  // `ts_match_vq` implements `@@`; the planner does not use the term index for a function call.
  const formatFilter = ({ complete }: TermQuery): string =>
    `${kindFilter} AND ts_match_vq(terms, ${addValue(complete)}::tsquery)`;
  const formatLookup = (
    query: TermQuery,
    order: string,
    condition = 'true',
  ): string =>
    `(SELECT ${PLACE_COLUMNS} FROM places
      WHERE ${condition} AND terms @@ ${addValue(query.indexed)}::tsquery AND ${formatFilter(query)}
      ${order && `ORDER BY ${order}`} LIMIT ${CANDIDATES_PER_QUERY})`;

  const distance = near
    ? `position <-> ${addValue(`(${near.lon},${near.lat})`)}::point`
    : '';
  const { common, prominent, selective, isLocal } = queries;
  const lookups = selective.map((query) =>
    formatLookup(query, distance || 'importance DESC'),
  );
  if (prominent)
    lookups.push(
      formatLookup(prominent, `importance DESC, ${distance || 'id'}`),
    );
  if (!common) return { sql: lookups.join(' UNION ALL '), values };

  const isSparse = `(SELECT count(*) FROM nearby_matches) < ${SUFFICIENT_NEARBY_MATCH_COUNT}`;
  const areaFilter =
    isLocal && near
      ? `position <@ ${addValue(formatBox(expandBounds(getBounds([near]), LOCAL_RADIUS_M)))}::box`
      : 'true';
  lookups.push(formatLookup(common, distance, `${isSparse} AND ${areaFilter}`));
  const nearbyPlaces = distance
    ? `ORDER BY ${distance} LIMIT ${NEARBY_PLACE_COUNT}`
    : 'LIMIT 0';
  const sql = `
    WITH nearby_matches AS (
      SELECT ${PLACE_COLUMNS}
      FROM (SELECT * FROM places WHERE kind NOT IN ('address', 'junction') ${nearbyPlaces}) AS nearby
      WHERE ${formatFilter(common)} LIMIT ${CANDIDATES_PER_QUERY}
    )
    SELECT * FROM nearby_matches UNION ALL ${lookups.join(' UNION ALL ')}`;
  return { sql, values };
}
