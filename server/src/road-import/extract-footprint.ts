import {
  type Bounds,
  expandBounds,
  getBounds,
  isInBounds,
  type LatLon,
} from '@scoring';
import { readOsmFile } from './osm/read-osm-file';

/** `CELL_SIZE_DEG` spans about 550 m from north to south. */
const CELL_SIZE_DEG = 0.005;
const COLUMN_COUNT = 360 / CELL_SIZE_DEG;

/** `BOUNDS_MARGIN_M` tolerates outermost nodes that were moved between two downloads of an area. */
const BOUNDS_MARGIN_M = 25;

/** `MAX_OUTSIDE_SHARE` tolerates features that were deleted between two downloads of an area. */
const MAX_OUTSIDE_SHARE = 0.005;

/**
 * `ExtractFootprint` holds the grid cells that contain an extract's nodes. `bounds` alone is too
 * large, because ferry ways extend it.
 */
export class ExtractFootprint {
  private readonly cellKeys = new Set<number>();
  private corners: LatLon[] = [];

  addNodes(nodes: LatLon[]): void {
    for (const node of nodes) this.cellKeys.add(getCellKey(node));
    const { west, south, east, north } = getBounds([...this.corners, ...nodes]);
    this.corners = [
      { lat: south, lon: west },
      { lat: north, lon: east },
    ];
  }

  getBounds(): Bounds {
    return getBounds(this.corners);
  }

  /** Returns true when at most `MAX_OUTSIDE_SHARE` of the nodes in `path` are outside this footprint. */
  async containsExtract(path: string): Promise<boolean> {
    const bounds = expandBounds(this.getBounds(), BOUNDS_MARGIN_M);
    let nodeCount = 0;
    let outsideCount = 0;
    for await (const batch of readOsmFile(path)) {
      for (const node of batch.filter((element) => element.type === 'node')) {
        nodeCount++;
        if (!isInBounds(node, bounds) || !this.cellKeys.has(getCellKey(node)))
          outsideCount++;
      }
      if (batch.some(({ type }) => type !== 'node')) break;
    }
    return outsideCount <= MAX_OUTSIDE_SHARE * nodeCount;
  }
}

function getCellKey({ lat, lon }: LatLon): number {
  return (
    Math.floor(lat / CELL_SIZE_DEG) * COLUMN_COUNT +
    Math.floor(lon / CELL_SIZE_DEG)
  );
}
