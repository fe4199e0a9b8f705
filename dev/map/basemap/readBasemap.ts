import type {
  OsmNode,
  OsmRelation,
  OsmTags,
  OsmWay,
} from '@server/road-import/osm/osm-element';
import { readOsmFile } from '@server/road-import/osm/read-osm-file';
import { projectPosition, type Vector } from '../mercator';
import type { Layer, MapLabel } from '../tileFormat';
import type { Basemap, Feature } from './basemap';
import { joinLines } from './joinLines';
import { listSeaRings } from './listSeaRings';

type OsmLayer = Exclude<Layer, 'border'>;

/** `LAYER_TAGS` matches the `key=value` OSM tags that belong to each layer. */
const LAYER_TAGS: Record<OsmLayer, RegExp> = {
  motorway: /^highway=motorway$/,
  ramp: /^highway=motorway_link$/,
  majorRoad: /^highway=(trunk|primary|secondary)(_link)?$/,
  minorRoad:
    /^highway=(tertiary|tertiary_link|unclassified|residential|living_street)$/,
  water: /^(natural=water|waterway=(riverbank|dock)|landuse=reservoir)$/,
  park: /^(leisure=(park|golf_course|nature_reserve|common)|landuse=(cemetery|forest|recreation_ground)|natural=wood)$/,
};
const LAYER_KEYS = ['highway', 'natural', 'waterway', 'leisure', 'landuse'];

const LABEL_KINDS_BY_PLACE: Record<string, MapLabel['kind'] | undefined> = {
  city: 'town',
  town: 'town',
  village: 'neighborhood',
  suburb: 'neighborhood',
  quarter: 'neighborhood',
  neighbourhood: 'neighborhood',
};

function findLayer(tags: OsmTags = {}): Layer | undefined {
  const pairs = LAYER_KEYS.filter((key) => tags[key]).map(
    (key) => `${key}=${tags[key]}`,
  );
  return (Object.keys(LAYER_TAGS) as OsmLayer[]).find((layer) =>
    pairs.some((pair) => LAYER_TAGS[layer].test(pair)),
  );
}

/** `BasemapBuilder` requires the standard OSM element order: nodes, ways, relations. */
class BasemapBuilder {
  private readonly features: Feature[] = [];
  private readonly labels: MapLabel[] = [];
  private readonly pointsByNodeId = new Map<number, Vector>();
  private readonly nodeIdsByWayId = new Map<number, number[]>();
  private readonly coastlines: number[][] = [];

  addNode(node: OsmNode): void {
    const point = projectPosition(node);
    this.pointsByNodeId.set(node.id, point);
    const kind = LABEL_KINDS_BY_PLACE[node.tags?.place ?? ''];
    if (kind && node.tags?.name)
      this.labels.push({ kind, text: node.tags.name, point, angleDeg: 0 });
  }

  addWay({ id, refs, tags }: OsmWay): void {
    this.nodeIdsByWayId.set(id, refs);
    if (tags?.natural === 'coastline') this.coastlines.push(refs);
    const layer = findLayer(tags);
    if (layer)
      this.features.push({
        layer,
        lines: [this.getPoints(refs)],
        name: tags?.name,
      });
  }

  addRelation({ members, tags }: OsmRelation): void {
    const layer =
      tags?.type === 'multipolygon' && !tags.highway && findLayer(tags);
    if (!layer) return;
    const ways = members
      .filter(({ type }) => type === 'way')
      .map(({ ref }) => this.nodeIdsByWayId.get(ref));
    const rings = joinLines(ways.filter((way) => way !== undefined)).filter(
      (line) => line[0] === line.at(-1),
    );
    if (rings.length > 0)
      this.features.push({
        layer,
        lines: rings.map((ring) => this.getPoints(ring)),
      });
  }

  build(): Basemap {
    const seaRings = listSeaRings(
      joinLines(this.coastlines).map((line) => this.getPoints(line)),
    );
    const sea: Feature[] =
      seaRings.length > 0 ? [{ layer: 'water', lines: seaRings }] : [];
    return { features: [...sea, ...this.features], labels: this.labels };
  }

  private getPoints(nodeIds: number[]): Vector[] {
    return nodeIds
      .map((id) => this.pointsByNodeId.get(id))
      .filter((point) => point !== undefined);
  }
}

export async function readBasemap(osmPaths: string[]): Promise<Basemap> {
  const basemaps: Basemap[] = [];
  for (const osmPath of osmPaths) {
    const builder = new BasemapBuilder();
    for await (const batch of readOsmFile(osmPath)) {
      for (const element of batch) {
        if (element.type === 'node') builder.addNode(element);
        else if (element.type === 'way') builder.addWay(element);
        else builder.addRelation(element);
      }
    }
    basemaps.push(builder.build());
  }
  return {
    features: basemaps.flatMap(({ features }) => features),
    labels: basemaps.flatMap(({ labels }) => labels),
  };
}
