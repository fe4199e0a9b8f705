import { type Bounds, getCellId, hasOverlap, type Hotspot } from '@scoring';
import type { RegionCoverage, VersionedRegion } from './hotspots.repository';

/** Cells and hotspots together; about 60 MB. */
const MAX_ENTRY_COUNT = 200_000;

/**
 * The coverage of every region and the cells read so far, for one state of the datasets. It only
 * grows, so a request can rely on it across an `await`; a stale or full cache is replaced whole.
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

  /** The regions that overlap `bounds`, each with its hotspots in `cellIds`, which must be cached. */
  listRegions(bounds: Bounds, cellIds: number[]): VersionedRegion[] {
    const hotspots = cellIds.flatMap((id) => this.hotspotsByCellId.get(id)!);
    return this.coverages
      .filter((coverage) => hasOverlap(coverage.bounds, bounds))
      .map(({ regionCode, datasetVersion, eRef, coveragePolygon }) => ({
        regionCode,
        datasetVersion,
        eRef,
        coveragePolygon,
        hotspots: hotspots.filter(
          (hotspot) => hotspot.regionCode === regionCode,
        ),
      }));
  }
}
