import type { Clock } from '@/platform/device';
import type { ApiClient } from '@/services/api/ApiClient';
import { ApiError } from '@/services/api/ApiError';
import type { ChangeFeed } from '@/services/ChangeFeed';
import type { Database } from '@/services/database/Database';
import type { RegionCode } from '@rules/regions';

import type { DownloadProgress } from './Dataset';
import {
  deleteDataset,
  replaceRegionList,
  markDatasetsObsolete,
  selectListFetchTime,
  selectObsoleteDatasetIds,
} from './datasetTable';
import { deleteHotspotBatch } from './hotspotTable';
import { RegionDownload } from './RegionDownload';

export interface HotspotDependencies {
  api: ApiClient;
  changes: ChangeFeed;
  clock: Clock;
  database: Database;
}

/**
 * `HotspotDownloader` downloads region data into the hotspot cache. Concurrent requests for the
 * same data share one download.
 */
export class HotspotDownloader {
  private pendingListRefresh: Promise<void> | null = null;
  private readonly downloads = new Map<
    RegionCode,
    { download: RegionDownload; completion: Promise<void> }
  >();

  constructor(private readonly dependencies: HotspotDependencies) {}

  /** Fetches the region list unless the stored one is younger than `maxAgeMs`. */
  async refreshRegionList(maxAgeMs: number): Promise<void> {
    const { clock, database } = this.dependencies;
    const fetchedAt = await selectListFetchTime(database);
    // `Math.abs` expires a list whose `fetchedAt` is in the future after a clock change.
    const ageMs = Math.abs(clock.getTime() - (fetchedAt ?? -Infinity));
    if (ageMs < maxAgeMs) return;

    this.pendingListRefresh ??= this.fetchRegionList().finally(() => {
      this.pendingListRefresh = null;
    });
    return this.pendingListRefresh;
  }

  /** Sends no request when the stored dataset version of `regionCode` equals the listed one. */
  downloadRegion(regionCode: RegionCode): Promise<void> {
    const running = this.downloads.get(regionCode);
    if (running) return running.completion;

    const { api, changes, database } = this.dependencies;
    const download = new RegionDownload(regionCode, {
      api,
      database,
      reportProgress: () => changes.publish('hotspotDownloads'),
    });
    const completion = this.runDownload(download).finally(() =>
      this.finishDownload(regionCode, download),
    );
    this.downloads.set(regionCode, { download, completion });
    return completion;
  }

  listDownloads(): DownloadProgress[] {
    return [...this.downloads.values()].flatMap(
      ({ download }) => download.progress ?? [],
    );
  }

  /**
   * Cancels the download of `regionCode` and deletes its `downloading` dataset. An `active` dataset
   * is kept.
   */
  cancelDownload(regionCode: RegionCode): Promise<void> {
    return this.discardDatasets(regionCode, ['downloading']);
  }

  removeRegion(regionCode: RegionCode): Promise<void> {
    return this.discardDatasets(regionCode, ['downloading', 'active']);
  }

  /**
   * Deletes the hotspots of obsolete datasets one batch per statement, so that other queued writes
   * can interleave.
   */
  async purgeObsoleteDatasets(): Promise<void> {
    const { database } = this.dependencies;
    for (const datasetId of await selectObsoleteDatasetIds(database)) {
      let deletedCount: number;
      do {
        deletedCount = await deleteHotspotBatch(database, datasetId);
      } while (deletedCount > 0);
      await deleteDataset(database, datasetId);
    }
  }

  private async discardDatasets(
    regionCode: RegionCode,
    states: ('downloading' | 'active')[],
  ): Promise<void> {
    this.downloads.get(regionCode)?.download.cancel();
    this.downloads.delete(regionCode);
    await markDatasetsObsolete(this.dependencies.database, regionCode, states);
    this.publishChanges();
    await this.purgeObsoleteDatasets();
  }

  private async fetchRegionList(): Promise<void> {
    const { api, changes, clock, database } = this.dependencies;
    const { regions } = await api.request('get', '/regions');
    await database.runTransaction((transaction) =>
      replaceRegionList(transaction, regions, clock.getTime()),
    );
    changes.publish('hotspots');
  }

  private async runDownload(download: RegionDownload): Promise<void> {
    try {
      await download.run();
    } catch (error) {
      if (!isRegionListOutdated(error)) throw error;
      await this.refreshRegionList(0);
      await download.run();
    }
  }

  private async finishDownload(
    regionCode: RegionCode,
    download: RegionDownload,
  ): Promise<void> {
    if (this.downloads.get(regionCode)?.download !== download) return;
    this.downloads.delete(regionCode);
    if (!download.progress) return;
    this.publishChanges();
    await this.purgeObsoleteDatasets();
  }

  private publishChanges(): void {
    this.dependencies.changes.publish('hotspots');
    this.dependencies.changes.publish('hotspotDownloads');
  }
}

function isRegionListOutdated(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.code === 'dataset_changed' || error.code === 'region_has_no_data')
  );
}
