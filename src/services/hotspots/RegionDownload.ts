import type { ApiClient } from '@/services/api/ApiClient';
import { ApiError } from '@/services/api/ApiError';
import type { ApiSchemas } from '@/services/api/apiTypes';
import type { Database } from '@/services/database/Database';
import type { RegionCode } from '@rules/regions';

import {
  findDataset,
  isSameDataset,
  type Dataset,
  type DownloadProgress,
} from './Dataset';
import {
  activateDataset,
  insertDownloadingDataset,
  markDatasetsObsolete,
  selectDatasets,
  updateDownloadCursor,
} from './datasetTable';
import {
  countHotspots,
  insertHotspots,
  WRITE_BATCH_SIZE,
} from './hotspotTable';

type HotspotPage = ApiSchemas['HotspotPageDto'];

interface Dependencies {
  api: ApiClient;
  database: Database;
  reportProgress(): void;
}

/**
 * Downloads a region's pages into a dataset in state `downloading`, and activates
 * it when complete. `nextCursor` is persisted after each page for resumption.
 */
export class RegionDownload {
  /** `progress` is null until `run` requests the first page. */
  progress: DownloadProgress | null = null;
  private isCanceled = false;

  constructor(
    private readonly regionCode: RegionCode,
    private readonly dependencies: Dependencies,
  ) {}

  /** Prevents `run` from queueing further writes. */
  cancel(): void {
    this.isCanceled = true;
  }

  /**
   * Rejects with `dataset_changed` when the server's `datasetVersion` differs from that of the
   * `listed` dataset.
   */
  async run(): Promise<void> {
    let dataset = await this.openDataset();
    if (!dataset) return;
    this.updateProgress(dataset);

    let page = await this.fetchPage(dataset, dataset.nextCursor);
    while (page.nextCursor !== null && !this.isCanceled) {
      const storing: Promise<Dataset> = this.storePage(dataset, page);
      const fetching = this.fetchPage(dataset, page.nextCursor);
      // `allSettled` lets `storing` persist its cursor before a failure of `fetching` ends the loop.
      await Promise.allSettled([storing, fetching]);
      dataset = await storing;
      page = await fetching;
    }
    await this.storeHotspots(dataset, page.hotspots);
    await this.completeDataset(dataset);
  }

  private updateProgress({
    regionCode,
    downloadedCount,
    hotspotCount,
  }: Dataset): void {
    this.progress = { regionCode, downloadedCount, hotspotCount };
    this.dependencies.reportProgress();
  }

  /**
   * Resolves to null when the region has no `listed` dataset, or its `datasetVersion` is already
   * `active`.
   */
  private async openDataset(): Promise<Dataset | null> {
    if (this.isCanceled) return null;
    return this.dependencies.database.runTransaction(async (transaction) => {
      const datasets = await selectDatasets(transaction);
      const listed = findDataset(datasets, this.regionCode, 'listed');
      if (!listed) return null;

      const versionMatches = datasets.filter((dataset) =>
        isSameDataset(dataset, listed),
      );
      if (findDataset(versionMatches, this.regionCode, 'active')) {
        await markDatasetsObsolete(transaction, this.regionCode, [
          'downloading',
        ]);
        return null;
      }
      return (
        findDataset(versionMatches, this.regionCode, 'downloading') ??
        insertDownloadingDataset(transaction, listed)
      );
    });
  }

  private async fetchPage(
    dataset: Dataset,
    cursor: string | null,
  ): Promise<HotspotPage> {
    const page = await this.dependencies.api.request('get', '/hotspots', {
      query: {
        region: this.regionCode,
        cursor: cursor ?? undefined,
      },
    });
    if (page.datasetVersion !== dataset.datasetVersion) {
      throw new ApiError(
        'dataset_changed',
        `Expected datasetVersion ${dataset.datasetVersion}, received ${page.datasetVersion}`,
      );
    }
    return page;
  }

  private async storeHotspots(
    dataset: Dataset,
    hotspots: HotspotPage['hotspots'],
  ): Promise<void> {
    for (let start = 0; start < hotspots.length; start += WRITE_BATCH_SIZE) {
      if (this.isCanceled) return;
      const batch = hotspots.slice(start, start + WRITE_BATCH_SIZE);
      await insertHotspots(this.dependencies.database, dataset.id, batch);
    }
  }

  private async storePage(
    dataset: Dataset,
    { hotspots, nextCursor }: HotspotPage,
  ): Promise<Dataset> {
    await this.storeHotspots(dataset, hotspots);
    if (this.isCanceled) return dataset;
    const downloadedCount = dataset.downloadedCount + hotspots.length;
    const advanced = { ...dataset, nextCursor, downloadedCount };
    await updateDownloadCursor(this.dependencies.database, advanced);
    this.updateProgress(advanced);
    return advanced;
  }

  private async completeDataset(dataset: Dataset): Promise<void> {
    if (this.isCanceled) return;
    const storedCount = await this.dependencies.database.runTransaction(
      async (transaction) => {
        const rowCount = await countHotspots(transaction, dataset.id);
        if (rowCount === dataset.hotspotCount) {
          await activateDataset(transaction, dataset);
        } else {
          await markDatasetsObsolete(transaction, this.regionCode, [
            'downloading',
          ]);
        }
        return rowCount;
      },
    );
    if (storedCount !== dataset.hotspotCount) {
      throw new ApiError(
        'unexpected_response',
        `Expected ${dataset.hotspotCount} hotspots of ${this.regionCode}, received ${storedCount}`,
      );
    }
  }
}
