import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { Injectable } from '@nestjs/common';
import { getRegionCountry } from '@rules/regions';
import { getCellId, type Hotspot } from '@scoring';
import { DatabaseService } from '../database/database.service';
import type { ProgressListener } from '../file-import/progress';
import type { VersionedRegion } from '../hotspots/hotspots.repository';
import {
  HOTSPOT_PAGE_SIZE,
  HotspotsService,
} from '../hotspots/hotspots.service';
import type { CrashSource } from '../regions/region-dataset';
import { RiskGraphService } from '../road-graph/risk-graph.service';
import { DatasetRepository } from './dataset.repository';
import { comparePositions } from './positions';

const VERSION_LENGTH = 16;

/** `downloadBytes` is estimated by compressing every `SIZE_SAMPLE_STRIDE`th page. */
const SIZE_SAMPLE_STRIDE = 10;

export interface NewDataset extends Omit<VersionedRegion, 'datasetVersion'> {
  source: CrashSource;
}

export interface DatasetFingerprint {
  datasetVersion: string;
  downloadBytes: number;
}

@Injectable()
export class DatasetWriterService {
  constructor(
    private readonly database: DatabaseService,
    private readonly repository: DatasetRepository,
    private readonly hotspots: HotspotsService,
    private readonly riskGraph: RiskGraphService,
  ) {}

  /** Replaces the rows of `dataset.regionCode` and rebuilds the risk tiles in one transaction. */
  async replaceDataset(
    dataset: NewDataset,
    onProgress?: ProgressListener,
  ): Promise<DatasetFingerprint> {
    const pages = paginateByCell(dataset.hotspots);
    const fingerprint = getFingerprint(dataset, pages);
    const hotspotCount = dataset.hotspots.length;
    const countryCode = getRegionCountry(dataset.regionCode);
    await this.database.runInTransaction(async (transaction) => {
      await this.repository.resetDataset(transaction, {
        ...dataset,
        ...fingerprint,
        hotspotCount,
      });
      for (const [pageIndex, page] of pages.entries()) {
        const firstRowIndex = pageIndex * HOTSPOT_PAGE_SIZE;
        onProgress?.(`Saving hotspots: ${firstRowIndex} of ${hotspotCount}`);
        await this.repository.insertHotspots(transaction, page, firstRowIndex);
      }
      await this.riskGraph.rebuildRiskTiles(transaction, countryCode, () => {
        onProgress?.('Rebuilding risk-adjusted speeds');
        return this.hotspots.loadCountryRegions(countryCode, transaction);
      });
    });
    await this.repository.refreshStatistics(this.database);
    return fingerprint;
  }
}

/** Sorts `hotspots` by `getCellId`, which reduces disk page reads per route and improves compression. */
function paginateByCell(hotspots: Hotspot[]): Hotspot[][] {
  const sorted = hotspots
    .map((hotspot) => ({ hotspot, cellId: getCellId(hotspot) }))
    .sort(
      (a, b) => a.cellId - b.cellId || comparePositions(a.hotspot, b.hotspot),
    )
    .map(({ hotspot }) => hotspot);
  return Array.from(
    { length: Math.ceil(sorted.length / HOTSPOT_PAGE_SIZE) },
    (_, pageIndex) =>
      sorted.slice(
        pageIndex * HOTSPOT_PAGE_SIZE,
        (pageIndex + 1) * HOTSPOT_PAGE_SIZE,
      ),
  );
}

/** `datasetVersion` is a content hash, so reimporting identical data does not invalidate client caches. */
function getFingerprint(
  { regionCode, eRef, coveragePolygon, omittedMotorways, source }: NewDataset,
  pages: Hotspot[][],
): DatasetFingerprint {
  const hash = createHash('sha256').update(
    JSON.stringify([
      regionCode,
      eRef,
      coveragePolygon,
      omittedMotorways,
      source,
    ]),
  );
  let downloadBytes = 0;
  let compressionRatio = 1;
  for (const [pageIndex, page] of pages.entries()) {
    const json = JSON.stringify(page);
    hash.update(json);
    if (pageIndex % SIZE_SAMPLE_STRIDE === 0)
      compressionRatio = gzipSync(json).length / json.length;
    downloadBytes += Math.round(json.length * compressionRatio);
  }
  return {
    datasetVersion: hash.digest('hex').slice(0, VERSION_LENGTH),
    downloadBytes,
  };
}
