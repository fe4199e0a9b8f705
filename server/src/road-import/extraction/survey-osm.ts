import type { OsmElement, OsmRelation, OsmWay } from '../osm/osm-element';
import { findLocality, type Locality } from './locality-index';
import { NodeTable } from './node-table';
import { findSortedIndex, NumberList } from './number-list';
import { isPoiOrAddress } from './place-tags';
import { isRoutableWay, isSearchableStreet } from './road-tags';

/** What the second pass must know before it reaches the nodes, which come first in a file. */
export interface OsmSurvey {
  roadNodes: NodeTable;
  /** The few nodes of each building, park or other area that locate it. */
  anchorNodes: NodeTable;
  anchorIdsByRelation: Map<number, number[]>;
  localities: Locality[];
}

/** The first and the middle node lie on opposite sides of an outline. */
export function listAnchorIds({ refs }: OsmWay): number[] {
  return refs.length > 0 ? [refs[0], refs[Math.floor(refs.length / 2)]] : [];
}

/** The first pass. It keeps ids only, so that the positions of most nodes are never stored. */
export async function surveyOsm(
  batches: AsyncIterable<OsmElement[]>,
): Promise<OsmSurvey> {
  const roadNodeIds = new NumberList();
  const anchorIds = new NumberList();
  const outlines = new OutlineList();
  const anchorIdsByRelation = new Map<number, number[]>();
  const localities: Locality[] = [];

  const surveyWay = (way: OsmWay): void => {
    const { tags = {} } = way;
    outlines.add(way);
    if (isRoutableWay(tags)) way.refs.forEach((id) => roadNodeIds.add(id));
    if (isSearchableStreet(tags) || isPoiOrAddress(tags))
      listAnchorIds(way).forEach((id) => anchorIds.add(id));
  };
  const surveyRelation = (relation: OsmRelation): void => {
    if (!isPoiOrAddress(relation.tags ?? {})) return;
    const ids = outlines.listAnchorIds(relation);
    ids.forEach((id) => anchorIds.add(id));
    anchorIdsByRelation.set(relation.id, ids);
  };

  for await (const batch of batches) {
    for (const element of batch) {
      if (element.type === 'way') surveyWay(element);
      else if (element.type === 'relation') surveyRelation(element);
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
    localities,
  };
}

/** The anchors of every way, because any way may be the outline of a later relation. */
class OutlineList {
  private readonly wayIds = new NumberList();
  private readonly anchorIdPairs = new NumberList();

  add(way: OsmWay): void {
    if (way.refs.length === 0) return;
    this.wayIds.add(way.id);
    listAnchorIds(way).forEach((id) => this.anchorIdPairs.add(id));
  }

  listAnchorIds({ members }: OsmRelation): number[] {
    return members
      .filter(({ type, role }) => type === 'way' && role !== 'inner')
      .map(({ ref }) => findSortedIndex(this.wayIds.getValues(), ref))
      .filter((index) => index >= 0)
      .flatMap((index) => [
        ...this.anchorIdPairs.getValues().subarray(2 * index, 2 * index + 2),
      ]);
  }
}
