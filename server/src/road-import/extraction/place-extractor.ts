import { getBoundsCenter, type LatLon } from '@scoring';
import type { ImportedPlace } from '../../places/place';
import type {
  OsmElement,
  OsmNode,
  OsmRelation,
  OsmWay,
} from '../osm/osm-element';
import { EntranceFinder, isLargeOutline } from './entrance-finder';
import { JunctionFinder } from './junction-finder';
import { findLocality } from './locality-index';
import { PlaceFactory } from './place-factory';
import { findPostcode, isPoiOrAddress } from './place-tags';
import {
  getRoadName,
  getStreetImportance,
  isSearchableStreet,
} from './road-tags';
import { listAnchorIds, type OsmScan } from './scan-osm';
import { StreetCollector } from './street-collector';

/** Creates the searchable places of OSM elements, which must be passed in file order. */
export class PlaceExtractor {
  private readonly factory: PlaceFactory;
  private readonly junctions: JunctionFinder;
  private readonly entrances: EntranceFinder;
  private readonly streets = new StreetCollector();
  private readonly largePois: { element: OsmElement; anchors: LatLon[] }[] = [];
  private readonly postcodeTotals = new Map<
    string,
    LatLon & { count: number }
  >();

  constructor(private readonly scan: OsmScan) {
    this.factory = new PlaceFactory(scan.localities);
    this.junctions = new JunctionFinder(scan.roadNodes);
    this.entrances = new EntranceFinder(scan.roadNodes, this.streets);
  }

  extractPlaces(element: OsmElement): ImportedPlace[] {
    if (element.type === 'node') return this.extractNode(element);
    return element.type === 'way'
      ? this.extractWay(element)
      : this.extractRelation(element);
  }

  extractJunctions(roadName: string, nodeIds: number[]): ImportedPlace[] {
    return this.junctions.addWay(roadName, nodeIds).map((junction) => {
      const [point] = this.scan.roadNodes.listPositions([junction.nodeId]);
      return this.factory.createJunction(junction, point);
    });
  }

  /**
   * Yields streets, large POIs and postcodes. `listAggregatedPlaces` must be called after the last
   * element, because each of these places depends on many elements.
   */
  *listAggregatedPlaces(): Generator<ImportedPlace> {
    for (const street of this.streets.listStreets())
      yield this.factory.createStreet(street);
    for (const { element, anchors } of this.largePois) {
      yield* this.factory.createPoiAndAddress(
        element,
        this.entrances.findEntrance(element, anchors),
      );
    }
    for (const [postcode, { lat, lon, count }] of this.postcodeTotals) {
      yield this.factory.createPostcode(postcode, {
        lat: lat / count,
        lon: lon / count,
      });
    }
  }

  private extractNode(node: OsmNode): ImportedPlace[] {
    this.scan.anchorNodes.storePosition(node);
    if (!node.tags) return [];
    this.entrances.addNode(node);
    const locality = findLocality(node);
    return locality
      ? [this.factory.createTown(node.id, locality)]
      : this.extractPoiAndAddress(node, [node]);
  }

  private extractWay(way: OsmWay): ImportedPlace[] {
    const { tags = {} } = way;
    const anchors = this.scan.anchorNodes.listPositions(listAnchorIds(way));
    if (this.scan.outlineWayIds.has(way.id)) this.entrances.addOutline(way);
    if (!isSearchableStreet(tags))
      return this.extractPoiAndAddress(way, anchors);

    const name = getRoadName(tags);
    const midpoint = anchors.at(-1);
    if (name && midpoint) {
      this.streets.addWay(name, {
        ...midpoint,
        wayId: way.id,
        importance: getStreetImportance(tags),
        ref: tags.ref,
      });
    }
    return [];
  }

  private extractRelation(relation: OsmRelation): ImportedPlace[] {
    const anchorIds = this.scan.anchorIdsByRelation.get(relation.id) ?? [];
    return this.extractPoiAndAddress(
      relation,
      this.scan.anchorNodes.listPositions(anchorIds),
    );
  }

  private extractPoiAndAddress(
    element: OsmElement,
    anchors: LatLon[],
  ): ImportedPlace[] {
    const { tags = {} } = element;
    if (anchors.length === 0 || !isPoiOrAddress(tags)) return [];
    const center = getBoundsCenter(anchors);
    this.addPostcodePosition(findPostcode(tags), center);
    if (tags.aeroway === 'terminal') this.entrances.addAirportTerminal(center);
    if (!isLargeOutline(anchors))
      return this.factory.createPoiAndAddress(element, center);

    if (element.type === 'way') this.entrances.addOutline(element);
    this.largePois.push({ element, anchors });
    return [];
  }

  private addPostcodePosition(postcode: string | null, position: LatLon): void {
    if (!postcode) return;
    const { lat, lon, count } = this.postcodeTotals.get(postcode) ?? {
      lat: 0,
      lon: 0,
      count: 0,
    };
    this.postcodeTotals.set(postcode, {
      lat: lat + position.lat,
      lon: lon + position.lon,
      count: count + 1,
    });
  }
}
