import type { OsmElement, OsmRelation, OsmWay } from '../osm/osm-element';
import { listOutlineWayIds } from './entrance-finder';
import { findLocality, type Locality } from './locality-index';
import { NodeTable } from './node-table';
import { findSortedIndex, NumberList } from './number-list';
import { isPoiOrAddress } from './place-tags';
import { isRoutableWay, isSearchableStreet } from './road-tags';

/**
 * `OsmScan` is the result of the first pass. Nodes precede ways in an OSM file, so `OsmExtractor`
 * needs the referenced node ids in advance.
 */
export interface OsmScan {
  roadNodes: NodeTable;
  /**
   * `anchorNodes` holds the nodes selected by `listAnchorIds`, which determine the position of a
   * street, POI or address.
   */
  anchorNodes: NodeTable;
  anchorIdsByRelation: Map<number, number[]>;
  /** `outlineWayIds` holds the outer ways of the relations in `anchorIdsByRelation`. */
  outlineWayIds: Set<number>;
  localities: Locality[];
}

/** Returns the first and middle ids of `refs`, which are on opposite sides of a closed way. */
export function listAnchorIds({ refs }: OsmWay): number[] {
  return refs.length > 0 ? [refs[0], refs[Math.floor(refs.length / 2)]] : [];
}

/**
 * Performs the first pass over `batches`. Collects node ids only, so that coordinates of
 * unreferenced nodes are never stored.
 */
export async function scanOsmElements(
  batches: AsyncIterable<OsmElement[]>,
): Promise<OsmScan> {
  const roadNodeIds = new NumberList();
  const anchorIds = new NumberList();
  const wayAnchors = new WayAnchorList();
  const anchorIdsByRelation = new Map<number, number[]>();
  const outlineWayIds = new Set<number>();
  const localities: Locality[] = [];

  const scanWay = (way: OsmWay): void => {
    const { tags = {} } = way;
    wayAnchors.add(way);
    if (isRoutableWay(tags)) way.refs.forEach((id) => roadNodeIds.add(id));
    if (isSearchableStreet(tags) || isPoiOrAddress(tags))
      listAnchorIds(way).forEach((id) => anchorIds.add(id));
  };
  const scanRelation = (relation: OsmRelation): void => {
    if (!isPoiOrAddress(relation.tags ?? {})) return;
    const ids = wayAnchors.listAnchorIds(relation);
    ids.forEach((id) => anchorIds.add(id));
    anchorIdsByRelation.set(relation.id, ids);
    listOutlineWayIds(relation).forEach((id) => outlineWayIds.add(id));
  };

  for await (const batch of batches) {
    for (const element of batch) {
      if (element.type === 'way') scanWay(element);
      else if (element.type === 'relation') scanRelation(element);
      else {
        const locality = element.tags && findLocality(element);
        if (locality) localities.push(locality);
      }
    }
  }
  return {
    roadNodes: new NodeTable(roadNodeIds.getSortedDistinctValues()),
    anchorNodes: new NodeTable(anchorIds.getSortedDistinctValues()),
    anchorIdsByRelation,
    outlineWayIds,
    localities,
  };
}

/** Stores the anchor ids of every way, because a later relation can reference any way as a member. */
class WayAnchorList {
  private readonly wayIds = new NumberList();
  private readonly anchorIdPairs = new NumberList();

  add(way: OsmWay): void {
    if (way.refs.length === 0) return;
    this.wayIds.add(way.id);
    listAnchorIds(way).forEach((id) => this.anchorIdPairs.add(id));
  }

  listAnchorIds(relation: OsmRelation): number[] {
    return listOutlineWayIds(relation)
      .map((id) => findSortedIndex(this.wayIds.getValues(), id))
      .filter((index) => index >= 0)
      .flatMap((index) => [
        ...this.anchorIdPairs.getValues().subarray(2 * index, 2 * index + 2),
      ]);
  }
}
