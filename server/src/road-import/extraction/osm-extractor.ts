import { getBoundsCenter, type LatLon } from '@scoring';
import type { ImportedPlace } from '../../places/place';
import type { Road } from '../../road-graph/roads.repository';
import type {
  OsmElement,
  OsmNode,
  OsmRelation,
  OsmTags,
  OsmWay,
} from '../osm/osm-element';
import { JunctionFinder } from './junction-finder';
import { findLocality } from './locality-index';
import { PlaceFactory } from './place-factory';
import { findPostcode, isPoiOrAddress } from './place-tags';
import {
  getRoadName,
  getStreetImportance,
  isPublicRoad,
  isRoutableWay,
  isRoutingRelation,
  isSearchableStreet,
} from './road-tags';
import { StreetCollector } from './street-collector';
import { listAnchorIds, type OsmScan } from './scan-osm';

export interface Extraction {
  /** The elements passed to `valhalla_build_tiles`. */
  routingElements: OsmElement[];
  roads: Road[];
  places: ImportedPlace[];
}

/** Second pass over the file: converts each batch of OSM elements to an `Extraction`. */
export class OsmExtractor {
  /** Number of routable ways that reference a node missing from the extracts. */
  incompleteRoadCount = 0;

  private readonly placeFactory: PlaceFactory;
  private readonly junctions: JunctionFinder;
  private readonly streets = new StreetCollector();
  private readonly postcodeTotals = new Map<
    string,
    LatLon & { count: number }
  >();

  constructor(private readonly scan: OsmScan) {
    this.placeFactory = new PlaceFactory(scan.localities);
    this.junctions = new JunctionFinder(scan.roadNodes);
  }

  extractBatch(batch: OsmElement[]): Extraction {
    const output: Extraction = { routingElements: [], roads: [], places: [] };
    for (const element of batch) {
      if (element.type === 'node') this.extractNode(element, output);
      else if (element.type === 'way') this.extractWay(element, output);
      else this.extractRelation(element, output);
    }
    return output;
  }

  /** Yields streets and postcodes. Call it after the last `extractBatch`, since both aggregate many elements. */
  *listAggregatedPlaces(): Generator<ImportedPlace> {
    for (const street of this.streets.listStreets())
      yield this.placeFactory.createStreet(street);
    for (const [postcode, { lat, lon, count }] of this.postcodeTotals) {
      yield this.placeFactory.createPostcode(postcode, {
        lat: lat / count,
        lon: lon / count,
      });
    }
  }

  private extractNode(node: OsmNode, output: Extraction): void {
    this.scan.anchorNodes.storePosition(node);
    if (this.scan.roadNodes.storePosition(node))
      output.routingElements.push(node);
    if (!node.tags) return;
    const locality = findLocality(node);
    if (locality)
      output.places.push(this.placeFactory.createTown(node.id, locality));
    else this.extractPoiAndAddress(node, [node], output);
  }

  private extractWay(way: OsmWay, output: Extraction): void {
    const { tags = {} } = way;
    const anchors = this.scan.anchorNodes.listPositions(listAnchorIds(way));
    if (isRoutableWay(tags)) this.extractRoad(way, tags, output);
    if (!isSearchableStreet(tags))
      return this.extractPoiAndAddress(way, anchors, output);

    const name = getRoadName(tags);
    const middle = anchors.at(-1);
    if (!name || !middle) return;
    this.streets.addWay(name, {
      ...middle,
      wayId: way.id,
      importance: getStreetImportance(tags),
      ref: tags.ref,
    });
  }

  private extractRoad(way: OsmWay, tags: OsmTags, output: Extraction): void {
    const { roadNodes } = this.scan;
    const refs = findLongestRun(
      way.refs,
      (id) => roadNodes.findPosition(id) !== null,
    );
    if (refs.length < way.refs.length) this.incompleteRoadCount += 1;
    if (refs.length < 2) return;
    output.routingElements.push({ ...way, refs });
    if (!isPublicRoad(tags)) return;

    const name = getRoadName(tags);
    output.roads.push({
      wayId: way.id,
      name,
      ref: tags.ref ?? null,
      roadClass: tags.highway ?? '',
      points: roadNodes.listPositions(refs),
    });
    for (const junction of name ? this.junctions.addWay(name, refs) : []) {
      const [point] = roadNodes.listPositions([junction.nodeId]);
      output.places.push(this.placeFactory.createJunction(junction, point));
    }
  }

  private extractRelation(relation: OsmRelation, output: Extraction): void {
    if (isRoutingRelation(relation.tags ?? {}))
      output.routingElements.push(relation);
    const anchorIds = this.scan.anchorIdsByRelation.get(relation.id) ?? [];
    this.extractPoiAndAddress(
      relation,
      this.scan.anchorNodes.listPositions(anchorIds),
      output,
    );
  }

  private extractPoiAndAddress(
    element: OsmElement,
    anchors: LatLon[],
    output: Extraction,
  ): void {
    const { tags = {} } = element;
    if (anchors.length === 0 || !isPoiOrAddress(tags)) return;
    const center = getBoundsCenter(anchors);
    output.places.push(
      ...this.placeFactory.createPoiAndAddress(element, center),
    );

    const postcode = findPostcode(tags);
    if (!postcode) return;
    const { lat, lon, count } = this.postcodeTotals.get(postcode) ?? {
      lat: 0,
      lon: 0,
      count: 0,
    };
    this.postcodeTotals.set(postcode, {
      lat: lat + center.lat,
      lon: lon + center.lon,
      count: count + 1,
    });
  }
}

/** Returns the longest contiguous slice of present `ids`. Skipping a missing id would create a nonexistent segment. */
function findLongestRun(
  ids: number[],
  isPresent: (id: number) => boolean,
): number[] {
  let longestRun: number[] = [];
  let run: number[] = [];
  for (const id of ids) {
    if (isPresent(id)) run.push(id);
    else run = [];
    if (run.length > longestRun.length) longestRun = run;
  }
  return longestRun;
}
