import { millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';

import type { MapBounds } from '@/platform/map';
import { REGION_CODES, type RegionCode } from '@rules/regions';
import {
  getBounds,
  type CoveragePolygon,
  type Hotspot,
  type LatLon,
} from '@scoring';

import {
  findDataset,
  type DownloadProgress,
  type RegionsAlongPath,
  type RegionStatus,
} from './Dataset';
import { selectDatasets, selectListFetchTime } from './datasetTable';
import {
  HotspotDownloader,
  type HotspotDependencies,
} from './HotspotDownloader';
import { HotspotReader } from './HotspotReader';

const REFRESH_INTERVAL_MS = millisecondsInWeek;

/**
 * `RECENT_LIST_AGE_MS` is the maximum age of the region list after a region change, or for a path
 * without coverage.
 */
const RECENT_LIST_AGE_MS = millisecondsInHour;

/**
 * `HotspotCache` is the local hotspot store, partitioned by region. Methods that use the network
 * reject with an `ApiError`.
 */
export class HotspotCache {
  private readonly reader: HotspotReader;
  private readonly downloader: HotspotDownloader;
  private enteredRegionCode: RegionCode | null = null;

  constructor(private readonly dependencies: HotspotDependencies) {
    this.reader = new HotspotReader(dependencies.database);
    this.downloader = new HotspotDownloader(dependencies);
  }

  /** Returns the regions that `points` enter, each with the hotspots of the cells along `points`. */
  loadRegionsAlong(points: readonly LatLon[]): Promise<RegionsAlongPath> {
    return this.reader.loadRegionsAlong(points);
  }

  /** Downloads the regions that `loadRegionsAlong` reports as missing. */
  async downloadRegionsAlong(points: readonly LatLon[]): Promise<void> {
    let result = await this.loadRegionsAlong(points);
    const regions =
      result.status === 'ready' ? result.regions : result.regionCodes;
    if (regions.length === 0) {
      await this.downloader.refreshRegionList(RECENT_LIST_AGE_MS);
      result = await this.loadRegionsAlong(points);
    }
    if (result.status === 'missing') {
      await this.downloadRegions(result.regionCodes);
    }
  }

  /** Downloads or refreshes the region at `point`. Never rejects; the next call retries. */
  async prefetchRegionAt(point: LatLon): Promise<void> {
    try {
      const knownCode = await this.reader.findRegionCodeAt(point);
      const isSameRegion = knownCode === this.enteredRegionCode;
      await this.downloader.refreshRegionList(
        isSameRegion ? REFRESH_INTERVAL_MS : RECENT_LIST_AGE_MS,
      );
      const regionCode = await this.reader.findRegionCodeAt(point);
      if (regionCode) await this.downloader.downloadRegion(regionCode);
      this.enteredRegionCode = regionCode;
    } catch {
      // After a failed prefetch, `loadRegionsAlong` reports the region as `missing`.
    }
  }

  /** Refreshes the region list after `REFRESH_INTERVAL_MS`, and resumes interrupted downloads. */
  async refreshStaleRegions(): Promise<void> {
    await this.downloader.refreshRegionList(REFRESH_INTERVAL_MS);
    await this.downloader.purgeObsoleteDatasets();
    const datasets = await selectDatasets(this.dependencies.database);
    await this.downloadRegions(
      datasets
        .filter(({ state }) => state !== 'listed')
        .map(({ regionCode }) => regionCode),
    );
  }

  /** Reads only downloaded regions. Returns an empty array when `bounds` spans more than 0.5°. */
  listHeaviestHotspots(bounds: MapBounds, limit: number): Promise<Hotspot[]> {
    return this.reader.listHeaviestHotspots(bounds, limit);
  }

  /**
   * Returns the downloaded hotspots in `bounds` whose `weight` is in the highest 5% of their
   * region.
   */
  listMajorHotspots(bounds: MapBounds): Promise<Hotspot[]> {
    return this.reader.listMajorHotspots(bounds);
  }

  /**
   * Returns the stored hotspot with the `id` and crash counts of `copy`; null when the dataset has
   * none.
   */
  async findStoredHotspot(copy: Hotspot): Promise<Hotspot | null> {
    const hotspots = await this.reader.listHeaviestHotspots(
      getBounds([copy]),
      Number.MAX_SAFE_INTEGER,
    );
    const keys = ['id', 'fatal', 'serious', 'slight', 'periodYears'] as const;
    return (
      hotspots.find((hotspot) =>
        keys.every((key) => hotspot[key] === copy[key]),
      ) ?? null
    );
  }

  /** Returns the outline of the dataset of `regionCode`; null when there is no dataset. */
  findOutline(regionCode: RegionCode): Promise<CoveragePolygon | null> {
    return this.reader.findOutline(regionCode);
  }

  /** Returns all regions; null until the region list has been fetched once. */
  async listRegions(): Promise<RegionStatus[] | null> {
    const { database } = this.dependencies;
    if ((await selectListFetchTime(database)) === null) return null;
    const datasets = await selectDatasets(database);
    return REGION_CODES.map((regionCode) => ({
      regionCode,
      listed: findDataset(datasets, regionCode, 'listed'),
      stored: findDataset(datasets, regionCode, 'active'),
      hasPartialDownload:
        findDataset(datasets, regionCode, 'downloading') !== null,
    }));
  }

  refreshRegionList(): Promise<void> {
    return this.downloader.refreshRegionList(0);
  }

  async downloadRegion(regionCode: RegionCode): Promise<void> {
    await this.downloader.refreshRegionList(REFRESH_INTERVAL_MS);
    await this.downloader.downloadRegion(regionCode);
  }

  listDownloads(): DownloadProgress[] {
    return this.downloader.listDownloads();
  }

  cancelDownload(regionCode: RegionCode): Promise<void> {
    return this.downloader.cancelDownload(regionCode);
  }

  removeRegion(regionCode: RegionCode): Promise<void> {
    return this.downloader.removeRegion(regionCode);
  }

  private async downloadRegions(regionCodes: RegionCode[]): Promise<void> {
    for (const regionCode of regionCodes) {
      await this.downloader.downloadRegion(regionCode);
    }
  }
}
