import type { LatLon } from '@scoring';
import type { OsmNode } from '../osm/osm-element';
import { findSortedIndex } from './number-list';

/** Stores the coordinates of the nodes in `sortedIds` in typed arrays, using 24 bytes per node. */
export class NodeTable {
  private readonly lats: Float64Array;
  private readonly lons: Float64Array;

  constructor(private readonly sortedIds: Float64Array) {
    this.lats = new Float64Array(sortedIds.length).fill(NaN);
    this.lons = new Float64Array(sortedIds.length);
  }

  get size(): number {
    return this.sortedIds.length;
  }

  /** Returns false when `id` is not in `sortedIds`. */
  storePosition({ id, lat, lon }: OsmNode): boolean {
    const index = this.findIndex(id);
    if (index < 0) return false;
    this.lats[index] = lat;
    this.lons[index] = lon;
    return true;
  }

  findPosition(id: number): LatLon | null {
    const index = this.findIndex(id);
    if (index < 0 || Number.isNaN(this.lats[index])) return null;
    return { lat: this.lats[index], lon: this.lons[index] };
  }

  listPositions(ids: number[]): LatLon[] {
    return ids.flatMap((id) => this.findPosition(id) ?? []);
  }

  findIndex(id: number): number {
    return findSortedIndex(this.sortedIds, id);
  }
}
