import type { ImportedPlace } from '../../places/place';
import type { Road } from '../../road-graph/roads.repository';
import type { OsmElement, OsmTags, OsmWay } from '../osm/osm-element';
import { PlaceExtractor } from './place-extractor';
import {
  getRoadName,
  isPublicRoad,
  isRoutableWay,
  isRoutingRelation,
} from './road-tags';
import { type OsmScan } from './scan-osm';

interface Extraction {
  /** `routingElements` holds the elements passed to `valhalla_build_tiles`. */
  routingElements: OsmElement[];
  roads: Road[];
  places: ImportedPlace[];
}

/**
 * `OsmExtractor` performs the second pass over the file, and converts each batch of OSM elements to
 * an `Extraction`.
 */
export class OsmExtractor {
  /** `incompleteRoadCount` counts the routable ways that reference a node missing from the extracts. */
  incompleteRoadCount = 0;

  private readonly places: PlaceExtractor;

  constructor(private readonly scan: OsmScan) {
    this.places = new PlaceExtractor(scan);
  }

  extractBatch(batch: OsmElement[]): Extraction {
    const output: Extraction = { routingElements: [], roads: [], places: [] };
    for (const element of batch) {
      this.extractRoutingElement(element, output);
      output.places.push(...this.places.extractPlaces(element));
    }
    return output;
  }

  /** `listAggregatedPlaces` must be called after the last `extractBatch` call. */
  listAggregatedPlaces(): Iterable<ImportedPlace> {
    return this.places.listAggregatedPlaces();
  }

  private extractRoutingElement(element: OsmElement, output: Extraction): void {
    const { tags = {} } = element;
    if (element.type === 'way') {
      if (isRoutableWay(tags)) this.extractRoad(element, tags, output);
      return;
    }
    const isRoutingElement =
      element.type === 'node'
        ? this.scan.roadNodes.storePosition(element)
        : isRoutingRelation(tags);
    if (isRoutingElement) output.routingElements.push(element);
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
    if (name) output.places.push(...this.places.extractJunctions(name, refs));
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
