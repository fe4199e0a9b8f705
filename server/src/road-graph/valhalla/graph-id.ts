/**
 * A Valhalla graph id packs a level (3 bits, `LEVEL_RANGE`), a tile id (22 bits, up to
 * `TILE_RANGE`) and an index in that tile.
 */
const LEVEL_RANGE = 2 ** 3;
const TILE_RANGE = 2 ** 25;

/**
 * `TILE_ID_DIGIT_COUNTS` holds the number of digits of a tile id in the tile's path, indexed by
 * level.
 */
const TILE_ID_DIGIT_COUNTS = [6, 6, 9];

/** Returns the id of the edge at `index` in the same graph tile as `graphId`. */
export function replaceIndex(graphId: number, index: number): number {
  return (graphId % TILE_RANGE) + index * TILE_RANGE;
}

/** Returns `level/tileId/index`, such as `2/735834/17`. */
export function formatGraphId(graphId: number): string {
  const { level, tileId, index } = unpackGraphId(graphId);
  return `${level}/${tileId}/${index}`;
}

/** Returns the tile's relative path without an extension, such as `2/000/735/834`. */
export function getGraphTilePath(graphId: number): string {
  const { level, tileId } = unpackGraphId(graphId);
  const digits = String(tileId).padStart(TILE_ID_DIGIT_COUNTS[level], '0');
  return `${level}${digits.replace(/\d{3}/g, '/$&')}`;
}

/** Groups `records` by the id of their graph tile, which is the graph id with index 0. */
export function groupByGraphTile<Item extends { edgeId: number }>(
  records: Item[],
): Map<number, Item[]> {
  const groups = new Map<number, Item[]>();
  for (const record of records) {
    const tileId = replaceIndex(record.edgeId, 0);
    const group = groups.get(tileId) ?? [];
    group.push(record);
    groups.set(tileId, group);
  }
  return groups;
}

export function unpackGraphId(
  graphId: number,
): Record<'level' | 'tileId' | 'index', number> {
  return {
    level: graphId % LEVEL_RANGE,
    tileId: Math.floor((graphId % TILE_RANGE) / LEVEL_RANGE),
    index: Math.floor(graphId / TILE_RANGE),
  };
}
