import { type Bounds, getCellId, hasOverlap, type Hotspot } from '@scoring';
import type { RegionCoverage, VersionedRegion } from './hotspots.repository';

/**
 * `MAX_ENTRY_COUNT` is the limit of cached cells plus cached hotspots, which occupy about 60 MB.
 */
const MAX_ENTRY_COUNT = 200_000;

/**
 * Caches all coverage polygons and the loaded cells for one `datasetFingerprint`. Entries are never
 * evicted, so they remain valid across an `await`; `HotspotsService` replaces a stale or full instance.
 */
export class DatasetCache {
  private readonly hotspotsByCellId = new Map<number, Hotspot[]>();
  private entryCount = 0;

  constructor(
    readonly datasetFingerprint: string,
    private readonly coverages: RegionCoverage[],
  ) {}

  isFull(): boolean {
    return this.entryCount >= MAX_ENTRY_COUNT;
  }

  listMissingCellIds(cellIds: number[]): number[] {
    return cellIds.filter((cellId) => !this.hotspotsByCellId.has(cellId));
  }

  /** `hotspots` must be all the hotspots of `cellIds`. */
  addCells(cellIds: number[], hotspots: Hotspot[]): void {
    for (const cellId of cellIds) this.hotspotsByCellId.set(cellId, []);
    for (const hotspot of hotspots) {
      this.hotspotsByCellId.get(getCellId(hotspot))!.push(hotspot);
    }
    this.entryCount += cellIds.length + hotspots.length;
  }

  /**
   * Returns the regions that overlap `bounds`, each with its hotspots in `cellIds`, which must be
   * cached.
   */
  listRegions(bounds: Bounds, cellIds: number[]): VersionedRegion[] {
    const hotspots = cellIds.flatMap((id) => this.hotspotsByCellId.get(id)!);
    return this.coverages
      .filter((coverage) => hasOverlap(coverage.bounds, bounds))
      .map(
        ({
          regionCode,
          datasetVersion,
          eRef,
          coveragePolygon,
          omittedMotorways,
        }) => ({
          regionCode,
          datasetVersion,
          eRef,
          coveragePolygon,
          omittedMotorways,
          hotspots: hotspots.filter(
            (hotspot) => hotspot.regionCode === regionCode,
          ),
        }),
      );
  }
}
