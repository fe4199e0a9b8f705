import { getBoundsCenter, getDistanceM, type LatLon } from '@scoring';
import { findNearest } from '../../geometry/find-nearest';
import type { OsmElement, OsmNode, OsmWay } from '../osm/osm-element';
import type { NodeTable } from './node-table';
import type { StreetCollector } from './street-collector';

/** A POI whose outline extends `MIN_LARGE_RADIUS_M` from its center is positioned at an entrance. */
const MIN_LARGE_RADIUS_M = 75;
/** `addr:street` serves a POI when a way of that name is within `STREET_MARGIN_M` of its outline radius. */
const STREET_MARGIN_M = 75;

interface OutlineEntrances {
  /** `main` holds the nodes of the outline that are tagged `entrance=main`. */
  main: LatLon[];
  /** `roadCrossings` holds the nodes that the outline shares with a road. */
  roadCrossings: LatLon[];
}

function getRadiusM(anchors: LatLon[]): number {
  const center = getBoundsCenter(anchors);
  return anchors.reduce(
    (max, anchor) => Math.max(max, getDistanceM(anchor, center)),
    0,
  );
}

export function isLargeOutline(anchors: LatLon[]): boolean {
  return getRadiusM(anchors) >= MIN_LARGE_RADIUS_M;
}

/** Finds the point to which a large POI is routed, since the road nearest to its center may not serve it. */
export class EntranceFinder {
  private readonly mainEntrancesByNodeId = new Map<number, LatLon>();
  private readonly entrancesByWayId = new Map<number, OutlineEntrances>();
  private readonly airportTerminals: LatLon[] = [];

  constructor(
    private readonly roadNodes: NodeTable,
    private readonly streets: StreetCollector,
  ) {}

  addNode({ id, lat, lon, tags }: OsmNode): void {
    if (tags?.entrance === 'main')
      this.mainEntrancesByNodeId.set(id, { lat, lon });
  }

  addOutline({ id, refs }: OsmWay): void {
    this.entrancesByWayId.set(id, {
      main: refs.flatMap((ref) => this.mainEntrancesByNodeId.get(ref) ?? []),
      roadCrossings: this.roadNodes.listPositions(refs),
    });
  }

  addAirportTerminal(position: LatLon): void {
    this.airportTerminals.push(position);
  }

  /**
   * Prefers a terminal, then a main entrance, `addr:street`, a road crossing and the center.
   * `findEntrance` must be called after the last element.
   */
  findEntrance(element: OsmElement, anchors: LatLon[]): LatLon {
    const { tags = {} } = element;
    const center = getBoundsCenter(anchors);
    const radiusM = getRadiusM(anchors);
    const outlines = listOutlineWayIds(element).flatMap(
      (id) => this.entrancesByWayId.get(id) ?? [],
    );
    const filterWithin = (points: LatLon[], maxDistanceM: number): LatLon[] =>
      points.filter((point) => getDistanceM(point, center) <= maxDistanceM);
    const candidateLists = [
      filterWithin(
        tags.aeroway === 'aerodrome' ? this.airportTerminals : [],
        radiusM,
      ),
      outlines.flatMap(({ main }) => main),
      filterWithin(
        this.streets.listWays(tags['addr:street'] ?? ''),
        radiusM + STREET_MARGIN_M,
      ),
      outlines.flatMap(({ roadCrossings }) => roadCrossings),
    ];
    const candidates = candidateLists.find((points) => points.length > 0);
    return candidates ? findNearest(candidates, center) : center;
  }
}

export function listOutlineWayIds(element: OsmElement): number[] {
  if (element.type !== 'relation') return [element.id];
  return element.members
    .filter(({ type, role }) => type === 'way' && role !== 'inner')
    .map(({ ref }) => ref);
}
